import type { FlightProfile } from '@vario/types/analysis'
import type { Job } from '@vario/engine/job'
import { eachIndex } from './series'
import { motionBetween } from './moment'
import { wrap180 } from '@vario/engine/geo/sphere'

/** Steps this long have a direction even where positions are rounded to two metres. */
const STEP_MS = 2000
/** With longer steps, a circle of 20 s cannot be told from a zigzag. */
const LONGEST_STEP_MS = 8000
/** A circle in a minute and a half. Slower turns are corrections of course. */
const MIN_TURN_DEG_S = 4
/** Centring a thermal straightens a turn for up to this long. */
const STRAIGHT_MS = 10_000
/** Turning back by this much is a change of direction. */
const REVERSED_DEG = 45
/** A beat along a ridge turns by half a circle, and a little more in wind. */
const CIRCLE_DEG = 330

/** The time spent in turns of a whole circle or more. Null where the log's fixes are mostly too far apart to tell. */
export function* timeCirclingS(profile: FlightProfile): Job<number | null> {
    const { t } = profile
    let from = 0
    let lastDeg: number | undefined
    let readableMs = 0
    let circlingMs = 0
    let turnedDeg = 0
    let turn = { way: 0, fromT: t[0], fromDeg: 0, toT: t[0], toDeg: 0 }
    const endTurn = (nowT: number): void => {
        if (Math.abs(turn.toDeg - turn.fromDeg) >= CIRCLE_DEG)
            circlingMs += turn.toT - turn.fromT
        turn = {
            way: 0,
            fromT: nowT,
            fromDeg: turnedDeg,
            toT: nowT,
            toDeg: turnedDeg,
        }
    }
    yield* eachIndex(t.length, i => {
        const stepMs = t[i] - t[from]
        if (stepMs < STEP_MS) return
        const isReadable = stepMs <= LONGEST_STEP_MS
        if (isReadable) readableMs += stepMs
        const deg = isReadable
            ? motionBetween(profile, from, i)?.trackDeg
            : undefined
        if (deg !== undefined && lastDeg !== undefined)
            turnedDeg += wrap180(deg - lastDeg)
        lastDeg = deg
        from = i

        const gainedDeg = turnedDeg - turn.toDeg
        const sinceMs = t[i] - turn.toT
        const way = turn.way || Math.sign(gainedDeg)
        if (way * gainedDeg >= (MIN_TURN_DEG_S * sinceMs) / 1000)
            Object.assign(turn, { way, toT: t[i], toDeg: turnedDeg })
        else if (
            turn.way === 0 ||
            sinceMs > STRAIGHT_MS ||
            way * gainedDeg < -REVERSED_DEG
        )
            endTurn(t[i])
    })
    endTurn(0)
    return readableMs > (t[t.length - 1] - t[0]) / 2 ? circlingMs / 1000 : null
}
