import type { Job } from '@vario/engine/job'
import { ROWS_PER_STEP } from './track'
import { heightJumpM } from '@vario/engine/flight/height-jumps'
import { BestChain, partsOf } from '@vario/engine/flight/best-chain'

/** Receivers correct their height, and pilots their altimeter, by up to this much. */
const CORRECTION_M = 300
/** A correction is believed once it has lasted a second for each so many metres. */
const METRES_A_SECOND = 10
/** While an instrument was stuck at one value, the glider may have climbed or sunk this fast. */
const STUCK_MS = 2
/** Assumed where the climb before is not known. */
const UNKNOWN_RATE_MS = 10

/** Heights that follow one another without a jump. */
interface HeightRun {
    from: number
    to: number
    weight: number
    /** The jumps into it and out of it. */
    inM: number
    outM: number
    /** How long its last value has not changed. */
    stuckS: number
}

/** Blanks the heights that do not fit the rest, however long they last. Returns whether those left ever change. */
export function* cleanHeights(
    t: Float64Array,
    heights: Float64Array,
): Job<boolean> {
    const chain = new BestChain<HeightRun>((from, to, bridge) => {
        const gapS = (t[to.from] - t[from.to]) / 1000
        const changeM = heights[to.from] - heights[from.to]
        const jumpM = heightJumpM(changeM, gapS, 0) - STUCK_MS * from.stuckS
        if (jumpM > 0)
            return jumpM > CORRECTION_M ? -Infinity : -jumpM / METRES_A_SECOND
        const leapM = Math.min(Math.abs(from.outM), Math.abs(to.inM))
        const comesBack = leapM > CORRECTION_M && from.outM * to.inM < 0
        return comesBack && from.weight > 1 && to.weight > 1 ? bridge : 0
    })
    let run: HeightRun | null = null
    let rateMs = UNKNOWN_RATE_MS
    let changes = false
    for (let row = 0; row < t.length; row++) {
        if (row % (2 * ROWS_PER_STEP) === 0) yield
        if (Number.isNaN(heights[row])) continue
        const changeM: number = run ? heights[row] - heights[run.to] : 0
        const stepS = run ? (t[row] - t[run.to]) / 1000 : 0
        if (run && heightJumpM(changeM, stepS, rateMs) <= 0) {
            if (changeM !== 0) changes = true
            run.stuckS = changeM === 0 ? run.stuckS + stepS : 0
            rateMs = Math.abs(changeM) / stepS
            run.weight += Math.min(stepS, 10)
            run.to = row
            continue
        }
        if (run) {
            run.outM = changeM
            chain.add(run)
            yield
        }
        run = {
            from: row,
            to: row,
            weight: 1,
            inM: changeM,
            outM: 0,
            stuckS: 0,
        }
        rateMs = UNKNOWN_RATE_MS
    }
    let next = 0
    for (const { from, to } of partsOf(run && chain.bestWith(run))) {
        heights.fill(NaN, next, from)
        next = to + 1
    }
    heights.fill(NaN, next)
    return changes
}
