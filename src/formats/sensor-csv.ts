import type { MotionSink } from '@vario/types/samples'
import Papa from 'papaparse'

const TIME = 't_s'
const PRESSURE = 'pressure_hpa'
const IMU = ['ax', 'ay', 'az', 'qx', 'qy', 'qz', 'qw']
const GYRO = ['gx', 'gy', 'gz']
const COLUMNS = [TIME, PRESSURE, ...GYRO, ...IMU]

/** The first line with a `t_s` cell; a title may stand above it. */
const HEADER = /^(?:.*[,;\t|])?[ "]*t[_ -]s[ "]*(?:[,;\t|].*)?$/im
/** What recorders and spreadsheets write for a sample that failed. */
const NO_VALUE = /^([+-]?(nan|inf(inity)?)|null|none|#?n\/?a|-)?$/i
/** The accelerometer and the attitude may come in rows of their own, this far apart at most. */
const ATTITUDE_LASTS_S = 0.25
const CHUNK_CHARACTERS = 1 << 20

const numberIn = (cell: string, column: string, line: number): number => {
    if (cell === '') return NaN
    const plain = Number(cell)
    // A cell of spaces would count as 0.
    if (plain || (plain === 0 && cell.trim() !== '')) return plain
    const text = cell.trim().replace(',', '.').replace('−', '-')
    if (NO_VALUE.test(text)) return NaN
    if (!Number.isNaN(Number(text))) return Number(text)
    throw new Error(
        `line ${line}: ${column} is "${cell.slice(0, 40)}", which is not a plain number`,
    )
}

const findColumns = (names: string[]): number[] => {
    const known = names.map(name =>
        name.replace(/"/g, '').trim().toLowerCase().replace(/[ -]/g, '_'),
    )
    const twice = COLUMNS.find(
        name => known.indexOf(name) !== known.lastIndexOf(name),
    )
    if (twice) throw new Error(`the header has two ${twice} columns`)
    const begun = [IMU, GYRO].filter(group =>
        group.some(name => known.includes(name)),
    )
    const missing = [TIME, PRESSURE, ...begun.flat()].filter(
        name => !known.includes(name),
    )
    if (missing.length > 0)
        throw new Error(`the header lacks ${missing.join(', ')}`)
    return COLUMNS.map(name => known.indexOf(name))
}

/** Gives a CSV of sensor samples to `sink`, in file order. Without the IMU's columns it is pressure alone. */
export const readSensorCsv = (saved: string, sink: MotionSink): void => {
    const text = saved.replace(/\r\n?/g, '\n')
    const header = HEADER.exec(text)
    if (!header)
        throw new Error(
            `no header with the columns ${[TIME, ...IMU, PRESSURE].join(',')}`,
        )
    const { data, meta } = Papa.parse<string[]>(header[0])
    const columns = findColumns(data[0])
    let line = text.slice(0, header.index).split('\n').length - 1
    let attitude = [NaN]
    let attitudeS = NaN

    const readRow = (cells: string[]): void => {
        line++
        const time = cells[columns[0]] ?? ''
        if (cells[0].startsWith('#') || /^[ "]*t[_ -]s/i.test(time)) return
        if (cells.slice(data[0].length).some(cell => cell.trim() !== ''))
            throw new Error(`line ${line} has more cells than the header`)
        const [t, hPa, gx, gy, gz, ax, ay, az, ...turned] = columns.map(
            (column, index) =>
                numberIn(cells[column] ?? '', COLUMNS[index], line),
        )
        if (!turned.some(Number.isNaN)) [attitude, attitudeS] = [turned, t]
        if (!Number.isNaN(hPa)) sink.pressure(t, hPa)
        if (!Number.isNaN(gx)) sink.gyro?.(t, gx, gy, gz)
        const [qx, qy, qz, qw] = attitude
        if (!Number.isNaN(ax) && Math.abs(t - attitudeS) <= ATTITUDE_LASTS_S)
            sink.imu(t, ax, ay, az, qx, qy, qz, qw)
    }
    Papa.parse<string[]>(text.slice(header.index), {
        delimiter: meta.delimiter,
        chunkSize: CHUNK_CHARACTERS,
        chunk: ({ data: rows }: Papa.ParseResult<string[]>) =>
            rows.forEach(readRow),
        complete: () => {},
    })
}
