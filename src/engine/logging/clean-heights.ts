import type { Fault } from '@vario/types/flight'
import type { Job } from '@vario/engine/job'
import { ROWS_PER_GLANCE } from './track'
import { BestChain, partsOf } from '@vario/engine/flight/best-chain'
import { HEIGHT_NOISE_M, heightJumpM } from '@vario/engine/flight/height-jumps'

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

/** The last of the heights from `row` on that each follow gently on the one before. It gives up after a step's worth of work. */
const gentleUntil = (heights: Float64Array, row: number): number => {
    const end = Math.min(heights.length - 1, row + ROWS_PER_GLANCE)
    while (
        row < end &&
        Math.abs(heights[row + 1] - heights[row]) <= HEIGHT_NOISE_M
    )
        row++
    return row
}

const knownFrom = (heights: Float64Array, row: number): number => {
    while (Number.isNaN(heights[row])) row++
    return row
}

/** Blanks the heights that do not fit the rest, however long they last, and notes them. */
export function* cleanHeights(
    t: Float64Array,
    heights: Float64Array,
    faults: Fault[],
): Job<void> {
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
    const rateInto = (from: number, to: number): number =>
        (Math.abs(heights[to] - heights[from]) * 1000) / (t[to] - t[from])
    for (let from = knownFrom(heights, 0), inM = 0; from < t.length;) {
        const run = { from, to: from, weight: 1, inM, outM: 0, stuckS: 0 }
        for (let rateMs = UNKNOWN_RATE_MS; ; run.to = from) {
            const to = gentleUntil(heights, run.to)
            if (to > run.to) rateMs = rateInto(to - 1, to)
            run.weight += (t[to] - t[run.to]) / 1000
            run.to = to
            from = knownFrom(heights, to + 1)
            inM = heights[from] - heights[to]
            yield
            if (!(heightJumpM(inM, (t[from] - t[to]) / 1000, rateMs) <= 0))
                break
            rateMs = rateInto(to, from)
            run.weight++
        }
        let stuck = run.to
        while (stuck > run.from && heights[stuck - 1] === heights[run.to])
            stuck--
        chain.add({ ...run, outM: inM, stuckS: (t[run.to] - t[stuck]) / 1000 })
    }
    let next = knownFrom(heights, 0)
    for (const { from, to } of [
        ...partsOf(chain.best),
        { from: t.length, to: t.length },
    ]) {
        if (next < from)
            faults.push({ kind: 'height', fromT: t[next], toT: t[from - 1] })
        heights.fill(NaN, next, from)
        next = knownFrom(heights, to + 1)
    }
}
