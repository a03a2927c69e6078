import type { Devices } from '@vario/types/runtime'
import type { FileStore } from '@vario/types/files'
import { decodeText } from '@vario/formats/text'
import { observable } from '@vario/services/core/observable'
import { takeTurns } from '@vario/services/core/promises'
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js'
import { z } from 'zod'
import { type FaultSink, reportError } from '@vario/services/core/faults'

const PATH = 'faults.json'
/** Together they fit in a mail. */
const MOST_FAULTS = 20
const MOST_FRAMES = 4

const faultSchema = z.object({
    at: z.iso.datetime(),
    text: z.string(),
})
const fileSchema = z.object({
    version: z.literal(1),
    faults: z.array(faultSchema),
})

export type LoggedFault = z.infer<typeof faultSchema>

/** The latest faults, each once, for the pilot to send with feedback. They hold places in the code and nothing else. */
export class FaultLog {
    /** Oldest first. */
    readonly faults = observable<readonly LoggedFault[]>([])
    private readonly seen = new Set<string>()
    private readonly inTurn = takeTurns()
    private send: ((fault: Error) => void) | null = null

    constructor(private readonly files: FileStore) {}

    /** Reads the faults of earlier runs. From then on, new ones also go to the publisher, where the build allows it. */
    async open(openCrashReports: Devices['openCrashReports']): Promise<void> {
        await Promise.all([
            this.inTurn(() => this.load()).catch(reportError),
            this.inTurn(
                async () => (this.send = await openCrashReports()),
            ).catch(reportError),
        ])
    }

    readonly add: FaultSink = (fault, part) => {
        const lines = (fault.stack ?? '').split('\n').slice(0, 1 + MOST_FRAMES)
        if (!this.note((part ? `${part}: ` : '') + lines.join('\n'))) return
        this.inTurn(async () => {
            this.send?.(fault)
            const file = { version: 1, faults: this.faults.get() }
            await this.files.write(
                PATH,
                utf8fromStringLoose(JSON.stringify(file)),
            )
        }).catch(() => this.note('The fault log could not be saved'))
    }

    /** False for one that this run has had before. */
    private note(text: string): boolean {
        if (this.seen.has(text)) return false
        this.seen.add(text)
        this.keep([
            ...this.faults.get(),
            { at: new Date().toISOString(), text },
        ])
        return true
    }

    private async load(): Promise<void> {
        const bytes = await this.files.read(PATH)
        if (!bytes) return
        const { faults } = fileSchema.parse(JSON.parse(decodeText(bytes)))
        this.keep([...faults, ...this.faults.get()])
    }

    private keep(faults: readonly LoggedFault[]): void {
        this.faults.set(faults.slice(-MOST_FAULTS))
    }
}
