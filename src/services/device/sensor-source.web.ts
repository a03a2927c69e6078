import type { SensorSource } from '@vario/types/devices'

const TICK_MS = 20

let timer: ReturnType<typeof setInterval> | undefined

/** A browser has no barometer, so it only keeps time: for replays, and for the stand-in external vario. */
export const sensorSource: SensorSource = {
    start: async sink => {
        clearInterval(timer)
        timer = setInterval(() => sink.tick(performance.now() / 1000), TICK_MS)
        return { imu: false, barometer: false }
    },
    revive: () => {},
    setLogging: () => {},
    showStatus: () => {},
    stop: async () => clearInterval(timer),
}
