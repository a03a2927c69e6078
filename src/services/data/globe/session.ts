import type { Elevation } from '@vario/services/data/terrain/elevation'
import type { Job } from '@vario/engine/job'
import { messageOf } from '@vario/utils/errors'
import { openingMessages } from '@vario/formats/globe/opening'
import { runJob } from '@vario/services/core/jobs'
import { takeTurns } from '@vario/services/core/promises'
import type {
    FromGlobe,
    GlobeView,
    ToGlobe,
} from '@vario/formats/globe/messages'
import { type GlobeContent, readSheet } from './content'

/** An iframe does not say when its page fails to load. Even a slow phone needs only seconds. */
const READY_WITHIN_MS = 60_000

export type GlobeEvent = Exclude<FromGlobe, { type: 'ready' | 'heights' }>

/** The app's side of the talk with one loaded page: it hands over the flight, and serves heights. */
export class GlobeSession {
    private readonly closing = new AbortController()
    /** One thing at a time, so that the first sheets arrive early and the store is not churned. */
    private readonly inTurn = takeTurns()
    private isReady = false
    private readonly patience = setTimeout(
        () => this.fail('Its page did not load.'),
        READY_WITHIN_MS,
    )

    constructor(
        private readonly elevation: Elevation,
        private readonly content: GlobeContent,
        private view: GlobeView,
        private readonly post: (text: string) => void,
        private readonly onEvent: (event: GlobeEvent) => void,
    ) {}

    show(view: GlobeView): void {
        this.view = view
        if (this.isReady) this.send({ type: 'view', view })
    }

    receive(text: string): void {
        clearTimeout(this.patience)
        const { signal } = this.closing
        const message: FromGlobe = JSON.parse(text)
        if (message.type === 'ready')
            this.enqueue(() => runJob(this.open(), signal))
        else if (message.type === 'heights')
            this.enqueue(async () => {
                const samples = await readSheet(
                    this.elevation,
                    message.sheet,
                    signal,
                )
                this.send({ type: 'heights', id: message.id, samples })
            })
        else this.onEvent(message)
    }

    close(): void {
        clearTimeout(this.patience)
        this.closing.abort()
    }

    private fail(message: string): void {
        this.onEvent({ type: 'fault', fault: 'error', message })
    }

    private *open(): Job<void> {
        const { flights, surveys, places } = this.content
        this.isReady = true
        for (const message of openingMessages(
            this.view,
            flights,
            surveys,
            places,
        )) {
            this.send(message)
            yield
        }
    }

    private send(message: ToGlobe): void {
        this.post(JSON.stringify(message))
    }

    private enqueue(work: () => Promise<void>): void {
        const { signal } = this.closing
        this.inTurn(async () => (signal.aborted ? undefined : work())).catch(
            error => {
                if (!signal.aborted) this.fail(messageOf(error))
            },
        )
    }
}
