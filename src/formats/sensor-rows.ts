import type { Job } from '@vario/engine/job'
import { deflateInSteps } from '@vario/formats/zip/write'
import { encodeTextInSteps } from '@vario/formats/text'
import { joinPieces } from '@vario/formats/pieces'
import type { Fix, SampleSink } from '@vario/types/samples'

/** The `filter` command's columns, each with decimals finer than a phone's noise. A fix's time and height serve to check the result. */
const COLUMNS = Object.entries({
    t_s: 4,
    pressure_hpa: 4,
    gx: 4,
    gy: 4,
    gz: 4,
    ax: 3,
    ay: 3,
    az: 3,
    qx: 4,
    qy: 4,
    qz: 4,
    qw: 4,
    utc_ms: 0,
    gnss_alt_m: 1,
})
const [PRESSURE, GYRO, IMU, FIX] = ['pressure_hpa', 'gx', 'ax', 'utc_ms'].map(
    name => COLUMNS.findIndex(([each]) => each === name),
)
const EMPTY_ROW = COLUMNS.map(() => NaN)
/** Deflate, with no name and no date. */
const GZIP_HEADER = Uint8Array.of(0x1f, 0x8b, 8, 0, 0, 0, 0, 0, 0, 255)

/** Gzip members can be joined end to end, and are then one file. */
function* gzipMember(text: string): Job<Uint8Array> {
    const { packed, checksum } = yield* deflateInSteps(
        yield* encodeTextInSteps(text),
    )
    const ending = new DataView(new ArrayBuffer(8))
    ending.setUint32(0, checksum, true)
    ending.setUint32(4, text.length, true)
    return yield* joinPieces([
        GZIP_HEADER,
        packed,
        new Uint8Array(ending.buffer),
    ])
}

export const packedSensorHeader = (): Job<Uint8Array> =>
    gzipMember(`${COLUMNS.map(([name]) => name).join()}\n`)

/** Some seconds of raw samples. They are only kept as they come; the work is left to `packed`. No position is kept. */
export class SensorRows implements Omit<SampleSink, 'tick'> {
    private readonly cells: number[] = []

    get isEmpty(): boolean {
        return this.cells.length === 0
    }

    pressure(clockS: number, hPa: number): void {
        this.put(clockS, PRESSURE, [hPa])
    }

    gyro(clockS: number, ...rates: number[]): void {
        this.put(clockS, GYRO, rates)
    }

    imu(clockS: number, ...values: number[]): void {
        this.put(clockS, IMU, values)
    }

    fix(clockS: number, { t, ellM }: Fix): void {
        this.put(clockS, FIX, [t, ellM ?? NaN])
    }

    /** The rows as one gzip member. */
    *packed(): Job<Uint8Array> {
        const { cells } = this
        const lines: string[] = []
        for (let row = 0; row < cells.length; row += COLUMNS.length) {
            const texts = COLUMNS.map((column, at) =>
                Number.isFinite(cells[row + at])
                    ? cells[row + at].toFixed(column[1])
                    : '',
            )
            lines.push(`${texts.join()}\n`)
            yield
        }
        return yield* gzipMember(lines.join(''))
    }

    /** Samples of one time share a row. */
    private put(clockS: number, column: number, values: number[]): void {
        const { cells } = this
        let row = cells.length - COLUMNS.length
        if (cells[row] !== clockS || !Number.isNaN(cells[row + column])) {
            row = cells.push(...EMPTY_ROW) - COLUMNS.length
            cells[row] = clockS
        }
        for (let at = 0; at < values.length; at++)
            cells[row + column + at] = values[at]
    }
}
