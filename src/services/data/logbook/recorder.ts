import type { FlightLogger } from '@vario/engine/logging/flight-logger'
import type { Geoid } from '@vario/engine/geo/geoid'
import type { Job } from '@vario/engine/job'
import type { LogStore } from '@vario/types/log-store'
import { LogWriter } from '@vario/services/local/log-writer'
import { igcPathOf } from '@vario/services/local/flight-files'
import { recallLog } from '@vario/engine/logging/interrupted-log'
import { runJob } from '@vario/services/core/jobs'
import { LogSigner, endsSigned } from '@vario/formats/igc/signing/signer'
import { igcFixLine, wholeLines } from '@vario/formats/igc/write'
import { nullIfNoFlight, readIgc } from '@vario/formats/igc/read'

export interface RecorderHost {
    /** Names a new log, and gives the lines that it begins with, and the key if it is to be signed. */
    begin(firstT: number): { id: string; heading: string; key?: Uint8Array }
    /** The log has ended, and all of it is on disk. If this fails, it is called again. */
    conclude(id: string): Promise<void>
    /** A write has failed. It is tried again at each `flush`. */
    failed(error: unknown): void
    /** After a failure, everything has been written. */
    recovered(): void
}

interface Recording {
    id: string
    writer: LogWriter
    signer: LogSigner | null
    /** Fixes that wait for their seals. */
    unsealed: string[]
    isFailing?: boolean
    saving?: Promise<void>
}

/** A log opens with a minute of fixes or more, and sealing those at once would hold up the tone. */
function* seal(recording: Recording, hasEnded: boolean): Job<void> {
    const { signer, unsealed, writer } = recording
    if (!signer) return
    for (let line; (line = unsealed.shift());) {
        writer.add(signer.seal(line))
        if (unsealed.length > 0) yield
    }
    if (!hasEnded) return
    writer.add(signer.signature())
    recording.signer = null
}

/** Writes what the logger decides to files. A failed write loses nothing, and never reaches the flight computer. */
export class Recorder {
    private open: Recording | null = null
    private offered: Recording | null = null
    /** The open log, and those that have ended but are not yet safe. */
    private readonly unsaved = new Map<string, Recording>()

    constructor(
        private readonly logger: FlightLogger,
        private readonly store: LogStore,
        private readonly host: RecorderHost,
    ) {
        logger.on('opened', firstT => {
            const { id, heading, key } = host.begin(firstT)
            const writer = new LogWriter(store, igcPathOf(id))
            writer.add(heading)
            const signer = key ? LogSigner.begin(heading, key) : null
            this.use({ id, writer, signer, unsealed: [] })
        })
        logger.on('resumed', () => this.offered && this.use(this.offered))
        logger.on('records', records => {
            const lines = records.map(igcFixLine)
            if (this.open?.signer) this.open.unsealed.push(...lines)
            else this.open?.writer.add(lines.join(''))
        })
        logger.on('closed', () => (this.open = null))
    }

    get openId(): string | null {
        return this.open?.id ?? null
    }

    get isFailing(): boolean {
        return [...this.unsaved.values()].some(each => each.isFailing)
    }

    /** Lets the logger go on with a log that a crash cut short. Without `key`, it will not be signed. */
    async offerResume(
        id: string,
        geoid: Geoid,
        key: Uint8Array | null = null,
    ): Promise<void> {
        const bytes = wholeLines(
            (await this.store.read(igcPathOf(id))) ?? new Uint8Array(),
        )
        const file = await runJob(readIgc(bytes)).catch(nullIfNoFlight)
        if (!file || endsSigned(bytes)) return
        this.offered = {
            id,
            writer: new LogWriter(this.store, igcPathOf(id), bytes.length),
            signer: await runJob(LogSigner.resume(bytes, key)),
            unsealed: [],
        }
        this.logger.offerResume(await runJob(recallLog(file.track, geoid)))
    }

    /** Call it each second. It never rejects. */
    async flush(): Promise<void> {
        await Promise.allSettled(
            [...this.unsaved.values()].map(each => this.save(each)),
        )
    }

    /** Stops writing to this log, if that is going on or could resume. Rejects while some of it cannot be saved. */
    async release(id: string): Promise<void> {
        if (this.offered?.id === id) this.logger.offerResume(null)
        if (this.openId === id) this.logger.stop()
        for (let left; (left = this.unsaved.get(id));) await this.save(left)
    }

    /** The same for a log that is being deleted: what cannot be saved is dropped. */
    async discard(id: string): Promise<void> {
        await Promise.allSettled([this.release(id)])
        const dropped = this.unsaved.get(id)
        this.unsaved.delete(id)
        if (dropped) this.markSound(dropped)
    }

    private use(recording: Recording): void {
        this.open = recording
        this.unsaved.set(recording.id, recording)
    }

    private save(recording: Recording): Promise<void> {
        return (recording.saving ??= this.write(recording).finally(
            () => (recording.saving = undefined),
        ))
    }

    private async write(recording: Recording): Promise<void> {
        try {
            let hasEnded
            do {
                hasEnded = recording !== this.open
                if (recording.signer) await runJob(seal(recording, hasEnded))
                await recording.writer.flush()
                // More fixes, or the end, may have come meanwhile.
            } while (
                recording.unsealed.length > 0 ||
                hasEnded !== (recording !== this.open)
            )
            if (hasEnded) {
                await recording.writer.sync()
                await this.host.conclude(recording.id)
                this.unsaved.delete(recording.id)
            }
        } catch (error) {
            if (!recording.isFailing) this.host.failed(error)
            recording.isFailing = true
            throw error
        }
        this.markSound(recording)
    }

    private markSound(recording: Recording): void {
        if (!recording.isFailing) return
        recording.isFailing = false
        if (!this.isFailing) this.host.recovered()
    }
}
