import type { SampleSink } from '@vario/types/samples'
import type { SensorBatch } from '@vario/specs/NativeFlightSensors'
import { iosImu, iosPressure } from '@vario/engine/vario/ios-samples'

const IMU_FIELDS = 8
const PRESSURE_FIELDS = 2
/** A sample is never from the future. */
const LEAST_AGE_S = -0.05
/** Under the age at which the vario takes the IMU for lost. */
const MOST_IMU_AGE_S = 0.4
/** The iPhone's pressure can be 4 s old, and the vario drops it at 5 s. */
const MOST_PRESSURE_AGE_S = 4.8

/** Some Android sensors stamp their samples on a clock of their own. This moves such stamps onto the batch's. */
class SensorClock {
    private offsetS = 0

    constructor(private readonly mostAgeS: number) {}

    align(newestStampS: number, nowS: number): number {
        const ageS = nowS - (newestStampS + this.offsetS)
        if (ageS < LEAST_AGE_S || ageS > this.mostAgeS)
            this.offsetS = nowS - newestStampS
        return this.offsetS
    }
}

/** Makes the function that hands each native batch to `sink`: in time order, in Android's conventions, and then a tick. */
export const batchReader = (
    platform: 'android' | 'ios',
    sink: SampleSink,
): ((batch: SensorBatch) => void) => {
    const imuClock = new SensorClock(MOST_IMU_AGE_S)
    const pressureClock = new SensorClock(MOST_PRESSURE_AGE_S)
    const converted: Pick<SampleSink, 'imu' | 'pressure'> =
        platform === 'ios'
            ? {
                  imu: iosImu.bind(null, sink),
                  pressure: iosPressure.bind(null, sink),
              }
            : sink

    return ({ nowS, imu, pressure }) => {
        const imuOffsetS =
            imu.length > 0
                ? imuClock.align(imu[imu.length - IMU_FIELDS], nowS)
                : 0
        const pressureOffsetS =
            pressure.length > 0
                ? pressureClock.align(
                      pressure[pressure.length - PRESSURE_FIELDS],
                      nowS,
                  )
                : 0
        let i = 0
        let p = 0
        while (i < imu.length || p < pressure.length) {
            if (
                p === pressure.length ||
                (i < imu.length &&
                    imu[i] + imuOffsetS <= pressure[p] + pressureOffsetS)
            ) {
                converted.imu(
                    imu[i] + imuOffsetS,
                    imu[i + 1],
                    imu[i + 2],
                    imu[i + 3],
                    imu[i + 4],
                    imu[i + 5],
                    imu[i + 6],
                    imu[i + 7],
                )
                i += IMU_FIELDS
            } else {
                converted.pressure(
                    pressure[p] + pressureOffsetS,
                    pressure[p + 1],
                )
                p += PRESSURE_FIELDS
            }
        }
        sink.tick(nowS)
    }
}
