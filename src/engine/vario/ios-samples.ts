import { GRAVITY } from '@vario/engine/geo/atmosphere'
import type { SampleSink } from '@vario/types/samples'

/** Core Motion gives g, and reads −1 on z when the phone lies face up; Android gives m/s², and reads +9.81. */
const FROM_IOS_G = -GRAVITY
const HPA_PER_KPA = 10

/**
 * Passes on a `CMDeviceMotion` in Android's conventions. The acceleration is
 * `userAcceleration + gravity`, in g, and the quaternion is `attitude.quaternion`,
 * which already takes device axes to a frame whose z is up.
 */
export const iosImu = (
    sink: Pick<SampleSink, 'imu'>,
    clockS: number,
    axG: number,
    ayG: number,
    azG: number,
    qx: number,
    qy: number,
    qz: number,
    qw: number,
): void =>
    sink.imu(
        clockS,
        axG * FROM_IOS_G,
        ayG * FROM_IOS_G,
        azG * FROM_IOS_G,
        qx,
        qy,
        qz,
        qw,
    )

/** Passes on a `CMAltitudeData.pressure`, which is in kPa. */
export const iosPressure = (
    sink: Pick<SampleSink, 'pressure'>,
    clockS: number,
    kPa: number,
): void => sink.pressure(clockS, kPa * HPA_PER_KPA)
