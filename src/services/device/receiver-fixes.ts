import type { ReceiverFix } from '@vario/specs/NativeFlightSensors'
import type { SampleSink } from '@vario/types/samples'
import { mendWeekRollover } from '@vario/engine/flight/gps-week'

/** A position less exact than this comes from cell towers or Wi-Fi, or from too few satellites. */
const WORST_ACCURACY_M = 60
/** An iPhone begins with the last position that it knew, which may be yesterday's. */
const OLDEST_S = 30

/** Makes the function that hands each usable native fix to `sink`. `nowS` is sample time, and `systemT` the system clock. */
export const fixReader = (
    sink: Pick<SampleSink, 'fix'>,
): ((fix: ReceiverFix, nowS: number, systemT: number) => void) => {
    let lastS = -Infinity
    return (fix, nowS, systemT) => {
        const { clockS, accuracyM = 0 } = fix
        if (accuracyM < 0 || accuracyM > WORST_ACCURACY_M) return
        if (clockS <= lastS || nowS - clockS > OLDEST_S) return
        lastS = clockS
        sink.fix(clockS, {
            t: mendWeekRollover(Math.round(fix.t), systemT),
            lat: fix.lat,
            lon: fix.lon,
            ellM: fix.ellM ?? null,
            speedMs: fix.speedMs ?? null,
            trackDeg: fix.trackDeg ?? null,
            satCount: fix.satCount ?? null,
            accuracyM: fix.accuracyM,
        })
    }
}
