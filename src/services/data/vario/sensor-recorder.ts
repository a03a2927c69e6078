import type { Base } from '@vario/services/data/base'
import type { Book } from '@vario/services/data/logbook/book'
import { SENSOR_SPACE_MB } from '@vario/formats/limits'
import { SensorFiles } from '@vario/services/local/sensor-files'
import type { StreamedFile } from '@vario/types/files'
import type { Unit } from '@vario/services/data/unit'
import { observable } from '@vario/services/core/observable'
import { reportError } from '@vario/services/core/faults'
import { runJob } from '@vario/services/core/jobs'
import { takeTurns } from '@vario/services/core/promises'
import { SensorRows, packedSensorHeader } from '@vario/formats/sensor-rows'

/** A kill loses this much at most. */
const CHUNK_S = 5
/** A minute: what is kept from before the log opens, as the log does, and all that may wait for slow storage. */
const MOST_CHUNKS = 12
const BANNER = 'sensor recorder'

/**
 * While it is switched on, keeps the raw samples of each logged flight. It gives way to everything: samples are only
 * copied on arrival, are dropped when storage lags, and recordings are deleted when the log cannot be saved.
 */
export class SensorRecorder implements Unit {
    readonly name = 'The sensor recorder'
    /** The bytes of each flight that has a recording. */
    readonly sizes = observable<ReadonlyMap<string, number>>(new Map())
    /** Where the phone's own samples go; null while none are wanted. */
    rows: SensorRows | null = null

    private readonly files: SensorFiles
    private readonly inTurn = takeTurns()
    private chunks: SensorRows[] = []
    private unwritten = 0
    private chunkStartS = -Infinity
    private flightId: string | null = null
    /** Nothing more is recorded of this flight. */
    private stoppedId: string | null = null

    constructor(
        private readonly base: Base,
        private readonly book: Book,
        private readonly limitBytes = SENSOR_SPACE_MB * 1e6,
    ) {
        this.files = new SensorFiles(base.stores.files)
    }

    async start(): Promise<void> {
        const { status } = this.base
        const follow = (): void => {
            const { flightId } = status.logging.get()
            if (flightId === this.flightId) return
            this.endChunk()
            this.flightId = flightId
        }
        status.logging.watch(follow)
        follow()
        this.book.revision.watch(this.dropOrphans)
        await this.change(() => this.files.load())
    }

    tick(clockS: number): void {
        // Also when the clock jumps back, or the samples would fill the memory.
        if (Math.abs(clockS - this.chunkStartS) < CHUNK_S) return
        this.chunkStartS = clockS
        this.endChunk()
        if (
            this.base.status.logging.get().isFailing &&
            this.sizes.get().size > 0
        ) {
            this.stop(
                'the flight log needs the space, so the oldest recording has been deleted',
            )
            this.change(() => this.removeOldest()).catch(reportError)
        }
    }

    reset(): void {
        this.chunkStartS = -Infinity
        this.chunks = []
        this.rows = null
    }

    /** What has been recorded so far, in the format of the `filter` command. */
    fileOf(id: string): StreamedFile {
        return {
            name: `${id}-sensors.csv.gz`,
            mimeType: 'application/gzip',
            writeTo: async write => {
                await write(await runJob(packedSensorHeader()))
                await this.inTurn(() => this.files.read(id, write))
            },
        }
    }

    readonly remove = (id: string): Promise<void> => {
        if (id === this.flightId) this.stoppedId = id
        return this.change(() => this.files.remove(id))
    }

    /** Resolves when all that is due has been written. */
    idle(): Promise<void> {
        return this.inTurn(async () => {})
    }

    private endChunk(): void {
        const { settings, status } = this.base
        const { rows, flightId } = this
        const isOn =
            settings.recordSensors.get() &&
            !status.replay.get() &&
            !status.sparing.get()
        this.rows = isOn ? new SensorRows() : null
        if (rows && !rows.isEmpty) this.chunks.push(rows)
        if (flightId === null)
            this.chunks = isOn ? this.chunks.slice(-MOST_CHUNKS) : []
        else
            for (const chunk of this.chunks.splice(0))
                if (this.unwritten <= MOST_CHUNKS) this.write(flightId, chunk)
    }

    private write(id: string, chunk: SensorRows): void {
        this.unwritten++
        this.change(async () => {
            if (id === this.stoppedId) return
            const member = await runJob(chunk.packed())
            while (this.usedBytes + member.length > this.limitBytes) {
                if (this.files.sizes.size <= 1 && this.files.sizes.has(id))
                    return this.stop(
                        `it has filled its ${SENSOR_SPACE_MB} MB`,
                        id,
                    )
                await this.removeOldest(id)
            }
            await this.files.add(id, member)
        })
            .catch((error: unknown) => {
                reportError(error, this.name)
                this.stop('its file cannot be written', id)
            })
            .finally(() => this.unwritten--)
    }

    private get usedBytes(): number {
        return [...this.files.sizes.values()].reduce(
            (sum, size) => sum + size,
            0,
        )
    }

    private async removeOldest(exceptId?: string): Promise<void> {
        const oldest = [...this.files.sizes.keys()].find(id => id !== exceptId)
        if (oldest) await this.files.remove(oldest)
    }

    private stop(why: string, id = this.flightId): void {
        this.stoppedId = id
        this.base.notices.raise({
            id: BANNER,
            level: 'info',
            text: `The sensor recorder has stopped: ${why}.`,
        })
    }

    /** A recording goes with its flight. */
    private readonly dropOrphans = (): void => {
        if (this.sizes.get().size === 0 && this.unwritten === 0) return
        this.change(async () => {
            for (const id of this.files.sizes.keys())
                if (id !== this.flightId && !(await this.book.find(id)))
                    await this.files.remove(id)
        }).catch(reportError)
    }

    private change(work: () => Promise<void>): Promise<void> {
        return this.inTurn(() =>
            work().finally(() => this.sizes.set(this.files.sizes)),
        )
    }
}
