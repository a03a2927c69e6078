import type { SensorInventory } from '@vario/types/devices'
import type { VarioSource } from '@vario/types/flight'

/** The iPhone's barometer takes a few seconds to give its first sample. */
const START_GRACE_S = 8
const REVIVE_EVERY_S = 5
/** A dead vario sounds like no lift, so its alarm repeats for as long as it is dead. */
const ALARM_EVERY_S = 15

export type SensorFault = 'imu' | 'barometer' | 'all'

export interface WatchdogVerdict {
    fault: SensorFault | null
    alarm: boolean
    revive: boolean
}

const faultOf = (
    source: VarioSource,
    has: SensorInventory,
    airborne: boolean,
): SensorFault | null => {
    // A phone without a barometer has no vario indoors, which is no fault until it flies.
    if (source === 'none') return has.barometer || airborne ? 'all' : null
    if (source === 'gnss') return has.barometer ? 'barometer' : null
    return source === 'baro' && has.imu ? 'imu' : null
}

/** Notices when the vario rests on less than the phone has. */
export class SensorWatchdog {
    private startS: number | null = null
    private fault: SensorFault | null = null
    private alarmedS = -Infinity
    private revivedS = -Infinity

    update(
        clockS: number,
        source: VarioSource,
        has: SensorInventory,
        airborne: boolean,
    ): WatchdogVerdict {
        this.startS ??= clockS
        const fault =
            clockS - this.startS < START_GRACE_S
                ? null
                : faultOf(source, has, airborne)
        const sinceAlarmS = clockS - this.alarmedS
        // Without the IMU the vario is slower but alive, so that is announced only once.
        const alarm =
            fault !== null &&
            sinceAlarmS >= ALARM_EVERY_S &&
            (fault !== 'imu' || this.fault === null)
        const revive =
            fault !== null && clockS - this.revivedS >= REVIVE_EVERY_S
        this.fault = fault
        if (alarm && fault !== 'imu') this.alarmedS = clockS
        if (revive) this.revivedS = clockS
        return { fault, alarm, revive }
    }

    reset(): void {
        this.startS = this.fault = null
        this.alarmedS = this.revivedS = -Infinity
    }
}
