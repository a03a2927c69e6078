import type { SampleSink } from '@vario/types/samples'
import type { SensorBatch } from '@vario/specs/NativeFlightSensors'
import { iosImu, iosPressure } from '@vario/engine/vario/ios-samples'

const IMU_FIELDS = 8
const GYRO_FIELDS = 4
const PRESSURE_FIELDS = 2
/** A sample is never from the future. */
const LEAST_AGE_S = -0.05
/** Under the age at which the vario takes the IMU for lost. */
const MOST_IMU_AGE_S = 0.4
/** The iPhone's pressure can be 4 s old, and the vario drops it at 5 s. */
const MOST_PRESSURE_AGE_S = 4.8

/** One sensor's samples in a batch. Some Android sensors stamp theirs on a clock of their own, which this moves onto the batch's. */
class SensorRows {
    /** The time of the next sample; infinite after the last. */
    nextS = Infinity
    private values: readonly number[] = []
    private at = 0
    private offsetS = 0

    constructor(
        private readonly fields: number,
        private readonly mostAgeS: number,
        private readonly pass: (
            clockS: number,
            values: readonly number[],
            at: number,
        ) => void,
    ) {}

    load(values: readonly number[], nowS: number): void {
        const newestS = values[values.length - this.fields]
        const ageS = nowS - (newestS + this.offsetS)
        if (ageS < LEAST_AGE_S || ageS > this.mostAgeS)
            this.offsetS = nowS - newestS
        this.values = values
        this.moveTo(0)
    }

    passNext(): void {
        this.pass(this.nextS, this.values, this.at)
        this.moveTo(this.at + this.fields)
    }

    private moveTo(at: number): void {
        this.at = at
        // A stamp that is no number goes first, and the vario drops it.
        const stampS =
            at < this.values.length ? this.values[at] + this.offsetS : Infinity
        this.nextS = Number.isNaN(stampS) ? -Infinity : stampS
    }
}

/** Makes the function that hands each native batch to `sink`: in time order, in Android's conventions, and then a tick. */
export const batchReader = (
    platform: 'android' | 'ios',
    sink: SampleSink,
): ((batch: SensorBatch) => void) => {
    const converted: Pick<SampleSink, 'imu' | 'pressure'> =
        platform === 'ios'
            ? {
                  imu: iosImu.bind(null, sink),
                  pressure: iosPressure.bind(null, sink),
              }
            : sink
    // Both systems give the rate of turn alike.
    const gyro = new SensorRows(GYRO_FIELDS, MOST_IMU_AGE_S, (clockS, v, at) =>
        sink.gyro?.(clockS, v[at + 1], v[at + 2], v[at + 3]),
    )
    const imu = new SensorRows(IMU_FIELDS, MOST_IMU_AGE_S, (clockS, v, at) =>
        converted.imu(
            clockS,
            v[at + 1],
            v[at + 2],
            v[at + 3],
            v[at + 4],
            v[at + 5],
            v[at + 6],
            v[at + 7],
        ),
    )
    const pressure = new SensorRows(
        PRESSURE_FIELDS,
        MOST_PRESSURE_AGE_S,
        (clockS, v, at) => converted.pressure(clockS, v[at + 1]),
    )

    return batch => {
        gyro.load(batch.gyro ?? [], batch.nowS)
        imu.load(batch.imu, batch.nowS)
        pressure.load(batch.pressure, batch.nowS)
        for (;;) {
            let first = gyro
            if (imu.nextS < first.nextS) first = imu
            if (pressure.nextS < first.nextS) first = pressure
            if (first.nextS === Infinity) break
            first.passNext()
        }
        sink.tick(batch.nowS)
    }
}
