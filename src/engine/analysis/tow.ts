import type { FlightProfile } from '@vario/types/analysis'
import { motionBetween } from './moment'
import { wrap180 } from '@vario/engine/geo/sphere'

/** A tow lifts off within this time, before the height, which the airflow on the roll upsets, has sunk by this much. */
const ROLL_MS = 60_000
const DIP_M = 25
/** It gains this much at least, and this fast. */
const LEAST_GAIN_M = 80
const LEAST_CLIMB_MS = 1
/** It has ended when there has been no new top for this long. */
const RELEASED_MS = 20_000
/** A tug turns more gently than a glider does in lift, which comes round by this much in that time. */
const CIRCLING = { turnDeg: 220, withinMs: 20_000 }
const STEP_MS = 4000
const LONGEST_MS = 20 * 60_000

/** The fix at which a tow or winch launch ends: a steady climb from the ground, with no circles. 0 if there is none. */
export const towEnd = (profile: FlightProfile): number => {
    const { t, altM } = profile
    const headings: { at: number; deg: number }[] = []
    let top = 0
    for (let from = 0, at = 1; t[at] - t[0] < LONGEST_MS; at++) {
        if (altM[at] > altM[top]) top = at
        const isRolling = t[at] - t[0] < ROLL_MS && altM[top] - altM[0] < DIP_M
        if (altM[top] - altM[at] > DIP_M) break
        if (!isRolling && t[at] - t[top] > RELEASED_MS) break
        if (t[at] - t[from] < STEP_MS) continue

        const trackDeg = motionBetween(profile, from, at)?.trackDeg
        from = at
        if (trackDeg === undefined) continue
        const lastDeg = headings[headings.length - 1]?.deg ?? trackDeg
        const deg = lastDeg + wrap180(trackDeg - lastDeg)
        headings.push({ at, deg })
        while (t[at] - t[headings[0].at] > CIRCLING.withinMs) headings.shift()
        if (Math.abs(deg - headings[0].deg) >= CIRCLING.turnDeg) {
            top = Math.min(top, headings[0].at)
            break
        }
    }
    const gainM = altM[top] - altM[0]
    const climbMs = (gainM * 1000) / (t[top] - t[0])
    return gainM >= LEAST_GAIN_M && climbMs >= LEAST_CLIMB_MS ? top : 0
}
