import { Variometer } from '@vario/engine/vario/variometer'
import { decodeText } from '@vario/formats/text'
import { gunzipSync } from 'node:zlib'
import { messageOf } from '@vario/utils/errors'
import { openInputFile } from '../input-file'
import { readSensorCsv } from '@vario/formats/sensor-csv'
import {
    LEAST_HPA,
    MOST_HPA,
    pressureAltitude,
} from '@vario/engine/vario/pressure-altitude'

/** Node cannot hold a longer text. It is about 15 hours at 100 Hz. */
const LIMIT_MB = 500
const TOO_LARGE = `the limit for a sensor file is ${LIMIT_MB} MB`
/** Fewer samples than this say nothing about the file's stamps. */
const ORDER_SAMPLES = 3

/** The vario's steps as CSV rows. There are none for times at which nothing measured the climb. */
export const filterCsv = (text: string): string => {
    const rows = ['t_s,vario_ms,altitude_m']
    const vario: Variometer = new Variometer(clockS => {
        const { climbMs, baroAltM } = vario
        if (climbMs !== null && baroAltM !== null)
            rows.push(
                `${clockS.toFixed(2)},${climbMs.toFixed(3)},${baroAltM.toFixed(2)}`,
            )
    })
    const seen = { pressures: 0, usable: 0, falling: 0, lastS: NaN }
    readSensorCsv(text, {
        imu: vario.imu.bind(vario),
        gyro: vario.gyro.bind(vario),
        pressure: (clockS, hPa) => {
            seen.pressures++
            if (pressureAltitude(hPa) !== null) seen.usable++
            if (clockS < seen.lastS) seen.falling++
            seen.lastS = clockS
            vario.pressure(clockS, hPa)
        },
    })

    if (seen.pressures === 0) throw new Error('no row has a pressure')
    if (seen.usable === 0)
        throw new Error(
            `no pressure lies between ${LEAST_HPA} and ${MOST_HPA}: pressure_hpa must be in hPa`,
        )
    if (
        seen.pressures >= ORDER_SAMPLES &&
        seen.falling > 0.8 * (seen.pressures - 1)
    )
        throw new Error('t_s runs backwards: sort the rows by time')
    if (seen.pressures >= ORDER_SAMPLES && rows.length < ORDER_SAMPLES)
        throw new Error(
            't_s must be in seconds, with samples at most 2.5 s apart',
        )
    return `${rows.join('\n')}\n`
}

/** The sensor recorder's files are packed. */
const unpacked = (bytes: Uint8Array): Uint8Array => {
    if (bytes[0] !== 0x1f || bytes[1] !== 0x8b) return bytes
    try {
        return gunzipSync(bytes, { maxOutputLength: LIMIT_MB * 1e6 })
    } catch (error) {
        throw new Error(
            error instanceof RangeError
                ? TOO_LARGE
                : `it cannot be unpacked: ${messageOf(error)}`,
        )
    }
}

export const filter = async (path: string): Promise<void> => {
    const file = await openInputFile(path)
    try {
        if (file.size > LIMIT_MB * 1e6) throw new Error(TOO_LARGE)
        process.stdout.write(filterCsv(decodeText(unpacked(await file.read()))))
    } catch (error) {
        throw new Error(`${path}: ${messageOf(error)}`)
    }
}
