import type { Job } from '@vario/engine/job'
import type { Track } from '@vario/types/flight'
import { metresBetween } from '@vario/engine/geo/sphere'
import { BestChain, partsOf } from '@vario/engine/flight/best-chain'
import { LONGEST_STEP_S, ROWS_PER_STEP, indexFrom, nextOddRow } from './track'

const LONGEST_STEP_MS = LONGEST_STEP_S * 1000
/** A smaller step back is a fix that was written late or twice. */
const SLACK_MS = 3000
/** Faster than a walk, so that standing through a gap is not taken for a clock jump. */
const MOVING_MS = 4
const USUAL_NOISE_M = 10
/** A receiver that is jammed before its clock is led astray is silent for no longer than this. */
const LONGEST_JAM_MS = 600_000
/** Without fixes, a flight shows in a barometer that changes by this much over this many records. */
const AIRBORNE = { climbM: 4, rows: 10 }

/** Records whose times run on evenly. */
interface ClockRun {
    from: number
    /** Its last record. */
    to: number
    weight: number
    /** The step into it cannot be true. */
    isFault: boolean
    /** The track shows that the step into it took no longer than any other. */
    isSeamless: boolean
    usualMs: number
    movedM: number
    /** How long the way into it took, going by the speed before. */
    likelyMs: number
    /** Totals over the runs before it: their time with every gap closed, and the gaps up to its own. */
    packedMs: number
    gaps: number
}

const metresAt = ({ lat, lon }: Track, from: number, to: number): number =>
    metresBetween(lat[from], lon[from], lat[to], lon[to])

/** What the track says of the step from one record to the next that is kept. */
const stepInto = (
    track: Track,
    last: number,
    row: number,
): Pick<ClockRun, 'isSeamless' | 'usualMs' | 'movedM' | 'likelyMs'> => {
    const { t, valid, baroAltM, gnssAltM } = track
    const beforeMs = t[last] - t[last - 1]
    const isUsual = beforeMs > 0 && beforeMs <= LONGEST_STEP_MS
    const usualMs = isUsual ? beforeMs : 1000
    const climbsFrom = (at: number): boolean =>
        Math.abs(baroAltM[at + AIRBORNE.rows] - baroAltM[at]) >= AIRBORNE.climbM
    if (!valid[last] || !valid[row]) {
        const isSeamless =
            t[row] - t[last] > LONGEST_JAM_MS &&
            Math.abs(baroAltM[row] - baroAltM[last]) <= AIRBORNE.climbM &&
            climbsFrom(last - AIRBORNE.rows) &&
            climbsFrom(row)
        return { isSeamless, usualMs, movedM: 0, likelyMs: usualMs }
    }
    const movedM = metresAt(track, last, row)
    const usualM =
        isUsual && valid[last - 1] ? metresAt(track, last - 1, last) : 0
    const wayMs = (movedM / usualM) * usualMs
    const leaps = (heights: Float64Array): boolean =>
        Math.abs(heights[row] - heights[last]) >
        2 * Math.abs(heights[last] - heights[last - 1]) + USUAL_NOISE_M
    // In a true gap a glider gets somewhere; here it has only made its usual step.
    const isSeamless =
        usualM > (MOVING_MS * usualMs) / 1000 &&
        movedM < 2 * usualM &&
        !leaps(Number.isNaN(baroAltM[last]) ? gnssAltM : baroAltM)
    const isGap = !isSeamless && wayMs > usualMs && wayMs < LONGEST_JAM_MS
    const likelyMs = isGap ? Math.round(wayMs / 1000) * 1000 : usualMs
    return { isSeamless, usualMs, movedM, likelyMs }
}

/** Blanks the times of records that were written late or twice. Returns the smallest jump of the clock, if it ever jumps. */
function* findJumps(track: Track, times: Float64Array): Job<number> {
    const { t, lat, lon, valid } = track
    let lastFix = valid[0] ? 0 : -1
    let smallestMs = Infinity
    let runFrom = 0
    for (let row = 1, last = 0, pauseAt = 0; row < t.length; row++) {
        if (last === row - 1 && valid[last]) {
            row = nextOddRow(track, row)
            lastFix = last = row - 1
        }
        if (row >= pauseAt) {
            pauseAt = row + ROWS_PER_STEP
            yield
        }
        // Records without a fix give way to a fix that comes late.
        if (valid[row] && t[row] > t[lastFix])
            for (; !valid[last] && !(times[last] < t[row]); last--)
                times[last] = NaN
        const stepMs = t[row] - t[last]
        if (stepMs <= 0) {
            const twin = indexFrom(t, t[row], runFrom, last)
            const isRepeat =
                t[twin] === t[row] &&
                lat[twin] === lat[row] &&
                lon[twin] === lon[row] &&
                lat[last] !== lat[row]
            if (stepMs >= -SLACK_MS || isRepeat) {
                times[row] = NaN
                continue
            }
            runFrom = row
            smallestMs = Math.min(smallestMs, -stepMs)
        } else if (
            stepMs > LONGEST_STEP_MS &&
            stepInto(track, last, row).isSeamless
        )
            smallestMs = Math.min(smallestMs, stepMs)
        last = row
        if (valid[row]) lastFix = row
    }
    return smallestMs
}

/** Cuts the log at each step back, and at each step forward that might be the other half of a jump. */
function* cutIntoRuns(
    track: Track,
    times: Float64Array,
    smallestMs: number,
): Job<ClockRun[]> {
    const runs: ClockRun[] = []
    let run: ClockRun | undefined
    for (let row = 0; row < times.length; row++) {
        if (row % ROWS_PER_STEP === 0) yield
        if (Number.isNaN(times[row])) continue
        const stepMs = run ? times[row] - times[run.to] : 0
        if (!run || stepMs < 0 || stepMs > smallestMs / 2) {
            const step = stepInto(track, run?.to ?? row, row)
            if (!run || stepMs < 0 || stepMs > step.usualMs + SLACK_MS / 2) {
                const isFault =
                    stepMs < 0 || (step.isSeamless && stepMs > LONGEST_STEP_MS)
                run = {
                    ...step,
                    from: row,
                    to: row,
                    weight: 1,
                    isFault,
                    packedMs: run
                        ? run.packedMs +
                          times[run.to] -
                          times[run.from] +
                          step.usualMs
                        : 0,
                    gaps:
                        (run?.gaps ?? 0) +
                        Number(!(isFault && step.isSeamless)),
                }
                runs.push(run)
            }
        }
        run.to = row
        // The clock that a log begins with is the likelier one.
        run.weight += track.valid[row] * (runs.length === 1 ? 2 : 1)
    }
    return runs
}

/** The time between two runs beyond what the records between them took. */
const spareMs = (t: Float64Array, from: ClockRun, to: ClockRun): number =>
    t[to.from] - t[from.from] - (to.packedMs - from.packedMs)

const linkOver =
    (t: Float64Array) =>
    (from: ClockRun, to: ClockRun, bridge: number): number => {
        const spare = spareMs(t, from, to)
        const slackMs = Math.max(SLACK_MS, to.usualMs)
        if (t[to.from] <= t[from.to]) return -Infinity
        if (spare > slackMs && to.gaps === from.gaps) return -Infinity
        // A clock that comes back to where it would have been was right before, however long it strayed.
        return spare >= -slackMs && spare <= LONGEST_JAM_MS ? bridge : 0
    }

/** What to add to each run's times. NaN for a run that has no room between its neighbours. */
function* shiftsOf(t: Float64Array, runs: readonly ClockRun[]): Job<number[]> {
    const chain = new BestChain(linkOver(t))
    for (const run of runs) yield chain.add(run)
    const right = new Set(partsOf(chain.best))
    const shifts = runs.map(run => (right.has(run) ? 0 : NaN))
    const stepMs = (at: number): number => t[runs[at].from] - t[runs[at - 1].to]
    const excessMs = (at: number): number =>
        runs[at].isFault ? stepMs(at) - runs[at].likelyMs : 0

    let last = shifts.indexOf(0)
    for (let at = last; at > 0; at--) shifts[at - 1] = shifts[at] + excessMs(at)
    for (let next; (next = shifts.indexOf(0, last + 1)) > 0; last = next) {
        const spare = spareMs(t, runs[last], runs[next])
        if (spare < -SLACK_MS) continue
        // The spare time passed where the pilot got furthest.
        const shareOf = (run: ClockRun): number =>
            run.isSeamless ? 1e-6 : run.movedM + 1
        const shares = runs
            .slice(last + 1, next + 1)
            .reduce((sum, run) => sum + shareOf(run), 0)
        for (let at = last + 1; at < next; at++) {
            const gapS = Math.round((spare * shareOf(runs[at])) / shares / 1000)
            shifts[at] =
                shifts[at - 1] + runs[at].usualMs + gapS * 1000 - stepMs(at)
        }
    }
    for (let at = last + 1; at < runs.length; at++)
        shifts[at] = shifts[at - 1] - excessMs(at)
    return shifts
}

/** The true time of each record, or NaN for one that has none. Where the clock was right, it is kept. */
export function* mendClock(
    track: Track,
): Job<{ t: Float64Array; hasJumped: boolean }> {
    const times = track.t.slice()
    const smallestMs = yield* findJumps(track, times)
    if (smallestMs === Infinity) return { t: times, hasJumped: false }
    const runs = yield* cutIntoRuns(track, times, smallestMs)
    const shifts = yield* shiftsOf(track.t, runs)
    for (const [at, { from, to }] of runs.entries()) {
        if (shifts[at] === 0) continue
        for (let row = from; row <= to; row++) {
            if (row % ROWS_PER_STEP === 0) yield
            times[row] += shifts[at]
        }
    }
    return { t: times, hasJumped: true }
}
