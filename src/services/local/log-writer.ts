import type { LogStore } from '@vario/types/log-store'
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js'

/** A backlog goes out in pieces, so that a retry costs the same however long the disk has been full. */
const PIECE_LENGTH = 8192
/** A flush comes each second. With a second or two for the sync itself, a flat battery costs under 10 s of the log. */
const FLUSHES_A_SYNC = 7

/** Appends ASCII text to one file, in order, and keeps whatever a failed write did not take. */
export class LogWriter {
    private readonly backlog: string[] = []
    /** The file may end in part of a line. */
    private mayBeTorn: boolean
    /** Counted from the first write that no sync covers. */
    private unsyncedFlushes = 0
    private syncing: Promise<void> | null = null
    private hasSyncFailed = false

    /** `soundBytes` is how much of an existing file is whole lines. */
    constructor(
        private readonly store: LogStore,
        private readonly path: string,
        private soundBytes = 0,
    ) {
        this.mayBeTorn = soundBytes > 0
    }

    get isFlushed(): boolean {
        return this.backlog.length === 0
    }

    add(text: string): void {
        this.backlog.push(text)
    }

    /** Resolves once all that was added is in the file. After a failure, call it again; never call it twice at once. */
    async flush(): Promise<void> {
        while (!this.isFlushed) await this.writePiece()
        if (this.hasSyncFailed) return this.sync()
        if (this.unsyncedFlushes === 0) return
        // Appends do not wait for slow storage. A failure is tried again, and thrown, by the next flush.
        if (this.unsyncedFlushes++ >= FLUSHES_A_SYNC)
            this.syncing ??= Promise.allSettled([this.sync()]).then(() => {
                this.syncing = null
            })
    }

    /** Resolves once what has been flushed would survive a loss of power. */
    async sync(): Promise<void> {
        this.unsyncedFlushes = 0
        try {
            await this.store.sync(this.path)
            this.hasSyncFailed = false
        } catch (error) {
            this.hasSyncFailed = true
            throw error
        }
    }

    private async writePiece(): Promise<void> {
        const { store, path, backlog } = this
        let text = ''
        let count = 0
        while (count < backlog.length && text.length < PIECE_LENGTH)
            text += backlog[count++]
        const bytes = utf8fromStringLoose(text)
        const isRepair = this.mayBeTorn
        this.mayBeTorn = true
        await (isRepair
            ? store.writeAt(path, this.soundBytes, bytes)
            : store.append(path, bytes))
        this.mayBeTorn = false
        this.soundBytes += bytes.length
        this.unsyncedFlushes ||= 1
        backlog.splice(0, count)
    }
}
