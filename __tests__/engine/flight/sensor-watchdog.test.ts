import { SensorWatchdog } from '@vario/engine/flight/sensor-watchdog'

const BOTH = { imu: true, barometer: true }
const NONE = { imu: false, barometer: false }

const minuteOf = (source, has, airborne) => {
    const watchdog = new SensorWatchdog()
    return Array.from({ length: 60 }, (_, second) =>
        watchdog.update(second, source, has, airborne),
    )
}

it.each([
    ['fused', BOTH, true, null, 0],
    ['external', BOTH, true, null, 0],
    ['baro', { imu: false, barometer: true }, true, null, 0],
    ['gnss', NONE, true, null, 0],
    ['none', NONE, false, null, 0],
    ['baro', BOTH, true, 'imu', 1],
    ['gnss', BOTH, true, 'barometer', 4],
    ['none', BOTH, false, 'all', 4],
    ['none', NONE, true, 'all', 4],
])(
    '%s on a phone with %j, airborne %s: fault %s, %d alarms a minute',
    (source, has, airborne, fault, alarms) => {
        const verdicts = minuteOf(source, has, airborne)
        expect(verdicts[0].fault).toBeNull()
        expect(verdicts[59].fault).toBe(fault)
        expect(verdicts.filter(verdict => verdict.alarm)).toHaveLength(alarms)
    },
)
