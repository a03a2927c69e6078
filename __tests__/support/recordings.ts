import Papa from 'papaparse'
import type { SampleSink } from '@vario/types/samples'
import { readFileSync } from 'node:fs'
import { sharedData } from '../../tools/shared-data'
import { GRAVITY, pressureAtAltitude } from '@vario/engine/geo/atmosphere'
import { iosImu, iosPressure } from '@vario/engine/vario/ios-samples'

const read = (name: string): Buffer =>
    readFileSync(sharedData('sensors/recorded', name))

const table = (name: string): Record<string, number>[] =>
    Papa.parse<Record<string, number>>(read(name).toString(), {
        header: true,
        dynamicTyping: true,
        skipEmptyLines: true,
    }).data

/** Shaken hard at one height. The recorder scaled Core Motion's units and kept its signs, which is undone here. */
export const playIphone = (sink: SampleSink): void => {
    const [user, gravity, attitude, pressures] = [
        'Accelerometer',
        'Gravity',
        'Orientation',
        'Barometer',
    ].map(name => table(`iphone13_sensorlogger/${name}.csv`))
    let next = 0
    user.forEach((row, index) => {
        const clockS = row.seconds_elapsed
        for (; pressures[next]?.seconds_elapsed <= clockS; next++) {
            const { seconds_elapsed, pressure } = pressures[next]
            iosPressure(sink, seconds_elapsed, pressure / 10)
        }
        const [x, y, z] = ['x', 'y', 'z'].map(
            axis => (row[axis] + gravity[index][axis]) / GRAVITY,
        )
        const { qx, qy, qz, qw } = attitude[index]
        iosImu(sink, clockS, x, y, z, qx, qy, qz, qw)
    })
}

/** 20 s of a resting phone's barometer, at 25 Hz. */
export const playPhyphox = (sink: SampleSink): void =>
    table('phyphox/Pressure.csv').forEach(row =>
        sink.pressure(row['Time (s)'], row['Pressure (hPa)']),
    )

/** 38 minutes of a barometer at 10 Hz, a third of whose samples repeat. */
export const playAndroid = (sink: SampleSink): void =>
    table('android_baro_10hz/Barometer.csv').forEach(row =>
        sink.pressure(row.seconds_elapsed, row.pressure),
    )

/**
 * A home-built vario's 500 Hz IMU and 50 Hz barometer: at rest, then lifted by hand.
 * It logs no attitude, so that is integrated from the gyroscope here.
 */
export const playMs5611 = (sink: SampleSink): void => {
    const log = read('harinair/ms5611_datalog.bin')
    const dt = 1 / 500
    let [x, y, z, w] = [0, 0, 0, 0]
    for (let at = 0, count = 0; at < log.length; count++) {
        const float = (index: number): number =>
            log.readFloatLE(at + 4 + 4 * index)
        const [gx, gy, gz] = [0, 1, 2].map(
            index => (float(index) * Math.PI * dt) / 360,
        )
        // It logs gravity's pull, where Android gives the force against it.
        const [ax, ay, az] = [3, 4, 5].map(
            index => (-float(index) * GRAVITY) / 1000,
        )
        if (count === 0)
            [x, y, z, w] = [ay, -ax, 0, Math.hypot(ax, ay, az) + az]
        ;[x, y, z, w] = [
            x + w * gx + y * gz - z * gy,
            y + w * gy + z * gx - x * gz,
            z + w * gz + x * gy - y * gx,
            w - x * gx - y * gy - z * gz,
        ]
        const norm = Math.hypot(x, y, z, w)
        const hasBaro = log[at + 3] !== 0
        if (hasBaro)
            sink.pressure(
                count * dt,
                pressureAtAltitude(log.readInt32LE(at + 40) / 100),
            )
        sink.imu(count * dt, ax, ay, az, x / norm, y / norm, z / norm, w / norm)
        at += hasBaro ? 44 : 40
    }
}
