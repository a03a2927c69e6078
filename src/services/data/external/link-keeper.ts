import type { ExternalSample } from '@vario/types/samples'
import { SentenceStream } from '@vario/formats/nmea/stream'
import { messageOf } from '@vario/utils/errors'
import type {
    LinkConnection,
    LinkStatus,
    VarioLink,
    VarioProtocol,
} from '@vario/types/external'

const LOST_AFTER_S = 5
/** Time enough to connect and find the services of a slow Bluetooth module; a link silent for longer is made anew. */
const PATIENCE_S = 12
const RETRY_S = 2

/**
 * Keeps one device connected for as long as it is chosen. It goes by data, not by the link's state: a vario that was
 * switched off can stay "connected". Ticks of sample time are its only timer.
 */
export class LinkKeeper {
    private state: LinkStatus['state'] = 'connecting'
    private protocol: VarioProtocol | null = null
    private problem: string | null = null
    private connection: LinkConnection | null = null
    /** Tells the callbacks of a connection that was given up from those of the present one. */
    private attempt = 0
    private silentAttempts = 0
    private clockS: number | null = null
    private silentS = 0
    /** Until the present connection is given up or, with none, until the next is made. */
    private waitS = 0

    private readonly stream = new SentenceStream(sentence => {
        this.state = 'receiving'
        this.protocol = sentence.protocol
        this.problem = null
        this.silentS = 0
        this.waitS = PATIENCE_S
        this.onSample(sentence)
    })

    constructor(
        private readonly link: VarioLink,
        private readonly deviceId: string,
        private readonly onSample: (sample: ExternalSample) => void,
    ) {}

    get status(): LinkStatus {
        const { state, protocol, problem, stream } = this
        return {
            state,
            protocol,
            problem,
            lastLine: stream.lastLine,
            droppedLines: stream.droppedLines,
        }
    }

    tick(clockS: number): void {
        // Sample time starts anew with each source, so only short steps forward count as time passing.
        const stepS = Math.min(Math.max(clockS - (this.clockS ?? clockS), 0), 1)
        this.clockS = clockS
        this.silentS += stepS
        this.waitS -= stepS
        this.connection?.tick?.(clockS)
        if (this.state === 'receiving' && this.silentS >= LOST_AFTER_S)
            this.state = 'lost'
        if (this.waitS > 0) return
        if (!this.connection) return this.connect()
        if (this.protocol === null) this.silentAttempts++
        this.drop('No vario readings are arriving')
    }

    close(): void {
        this.drop(null)
    }

    private connect(): void {
        const attempt = ++this.attempt
        this.waitS = PATIENCE_S
        this.stream.restart()
        try {
            this.connection = this.link.connect(
                this.deviceId,
                {
                    data: bytes => {
                        if (attempt === this.attempt) this.stream.push(bytes)
                    },
                    failed: reason => {
                        if (attempt === this.attempt) this.drop(reason)
                    },
                },
                this.silentAttempts,
            )
        } catch (error) {
            this.drop(messageOf(error))
        }
    }

    private drop(problem: string | null): void {
        this.attempt++
        this.problem = problem
        this.waitS = RETRY_S
        this.connection?.close()
        this.connection = null
    }
}
