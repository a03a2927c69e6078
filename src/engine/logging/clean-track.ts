import type { Job } from '@vario/engine/job'
import { PositionJudge } from '@vario/engine/flight/position-judge'
import { cleanHeights } from './clean-heights'
import { heightJumpM } from '@vario/engine/flight/height-jumps'
import { mendClock } from './mend-clock'
import { wrap180 } from '@vario/engine/geo/sphere'
import type { Fault, Track } from '@vario/types/flight'
import {
    LONGEST_STEP_S,
    ROWS_PER_STEP,
    blankTrack,
    indexFrom,
    sliceTrack,
} from './track'

export interface CleanTrack extends Track {
    /** What was left out or mended. */
    faults: Fault[]
}

/** Notes a fault at one record, as part of the last of its kind if that reaches the record before. */
const note = (
    faults: Fault[],
    kind: Fault['kind'],
    beforeT: number,
    t: number,
): void => {
    const last = faults[faults.length - 1]
    if (last?.kind === kind && last.toT >= beforeT) last.toT = t
    else faults.push({ kind, fromT: t, toT: t })
}

/** Copies the records that `keeps`, which may be into the same track, and gives those. */
function* copyRows(
    from: Track,
    to: Track,
    keeps: (row: number) => boolean,
): Job<Track> {
    const { length } = from.t
    const columns = [
        't',
        'lat',
        'lon',
        'baroAltM',
        'gnssAltM',
        'valid',
    ] as const
    let count = 0
    for (let row = 0, start = 0; row <= length; row++) {
        if (row % (2 * ROWS_PER_STEP) === 0) yield
        if (row < length && keeps(row)) continue
        if (row > start)
            for (const column of columns)
                to[column].set(from[column].subarray(start, row), count)
        count += row - start
        start = row + 1
    }
    return sliceTrack(to, 0, count)
}

/** Heights that jump are blanked and noted. Returns whether the rest ever change. */
function* believeHeights(
    t: Float64Array,
    heights: Float64Array,
    faults: Fault[],
): Job<boolean> {
    const logged = heights.slice()
    const changes = yield* cleanHeights(t, heights)
    for (let row = 0; row < t.length; row++) {
        if (row % (10 * ROWS_PER_STEP) === 0) yield
        if (heights[row] !== logged[row] && !Number.isNaN(logged[row]))
            note(faults, 'height', t[row - 1], t[row])
    }
    return changes
}

/** A log with its true times, which only rise, and its true pressure heights. Its positions are still the receiver's. */
export function* timedTrack(raw: Track): Job<CleanTrack> {
    const faults: Fault[] = []
    const times = yield* mendClock(raw)
    let lastT = -Infinity
    const track = yield* copyRows(
        { ...raw, t: times },
        blankTrack(times.length, raw.gnssDatum),
        row => {
            const t = times[row]
            if (!(t > lastT)) return false
            if (t !== raw.t[row]) note(faults, 'clock', lastT, t)
            lastT = t
            return true
        },
    )
    const baroChanges = yield* believeHeights(track.t, track.baroAltM, faults)
    // Some loggers write one constant value for a height that they cannot measure.
    const firstM = track.gnssAltM.find(Number.isFinite) ?? NaN
    if (baroChanges !== track.gnssAltM.some(m => Math.abs(m - firstM) > 0))
        (baroChanges ? track.gnssAltM : track.baroAltM).fill(NaN)
    return { ...track, faults }
}

/** Marks the fixes that were not flown as invalid, and notes why. */
export function* believePositions(track: Track, faults: Fault[]): Job<void> {
    const { t, lat, lon, gnssAltM, baroAltM, valid } = track
    const judge = new PositionJudge()
    for (let row = 0; row < t.length; row++) {
        if (row % (ROWS_PER_STEP / 2) === 0) yield
        if (valid[row])
            judge.push(t[row], lat[row], lon[row], gnssAltM[row], baroAltM[row])
    }
    let row = 0
    const end = { fromT: Infinity, toT: Infinity }
    for (const { fromT, toT } of [...judge.believed, end]) {
        const last = row - 1
        let frozenTo = row
        for (; t[row] < fromT; row++) {
            if (row % ROWS_PER_STEP === 0) yield
            if (!valid[row]) continue
            const isFrozen = lat[row] === lat[last] && lon[row] === lon[last]
            if (
                isFrozen &&
                baroAltM[row] === baroAltM[last] &&
                frozenTo === row
            )
                frozenTo++
            note(faults, isFrozen ? 'frozen' : 'position', t[row - 1], t[row])
            valid[row] = 0
        }
        // A barometer that stood still with the receiver, and then leaps, was frozen too.
        const stepS = (t[frozenTo] - t[frozenTo - 1]) / 1000
        if (heightJumpM(baroAltM[frozenTo] - baroAltM[last], stepS, 0) > 0)
            baroAltM.fill(NaN, last + 1, frozenTo)
        row = indexFrom(t, toT + 1)
    }
}

/** Puts the records without a fix on the straight line between the fixes either side, or at the only one. */
function* estimatePositions(track: Track): Job<void> {
    const { t, lat, lon, gnssAltM, valid } = track
    for (let row = valid.indexOf(0); row >= 0; row = valid.indexOf(0, row)) {
        const next = valid.indexOf(1, row)
        const from = row > 0 ? row - 1 : next
        const to = next >= 0 ? next : from
        if (from < 0) return
        for (; valid[row] === 0; row++) {
            if (row % ROWS_PER_STEP === 0) yield
            const share = to > from ? (t[row] - t[from]) / (t[to] - t[from]) : 0
            lat[row] = lat[from] + (lat[to] - lat[from]) * share
            lon[row] = wrap180(lon[from] + wrap180(lon[to] - lon[from]) * share)
            gnssAltM[row] = NaN
        }
    }
}

/** Notes each time in which the receiver gave no fix, unless the log is that sparse anyway. */
function* noteOutages({ t, valid }: Track, faults: Fault[]): Job<void> {
    let lastT = t[0]
    let lastStepMs = 0
    for (let row = 1; row < t.length; row++) {
        if (row % (10 * ROWS_PER_STEP) === 0) yield
        if (!valid[row] && row < t.length - 1) continue
        const stepMs = t[row] - lastT
        if (stepMs > LONGEST_STEP_S * 1000 && stepMs > 3 * lastStepMs)
            faults.push({ kind: 'outage', fromT: lastT, toT: t[row] })
        lastT = t[row]
        lastStepMs = stepMs
    }
}

/**
 * What can be believed of a log. Times only rise. Where the position is
 * missing or false but the barometer went on, the record stays, marked invalid.
 */
export function* cleanTrack(raw: Track): Job<CleanTrack> {
    const { faults, ...timed } = yield* timedTrack(raw)
    yield* noteOutages(timed, faults)
    yield* believePositions(timed, faults)
    const { valid, baroAltM } = timed
    const track = valid.includes(0)
        ? yield* copyRows(
              timed,
              timed,
              row => valid[row] === 1 || !Number.isNaN(baroAltM[row]),
          )
        : timed
    yield* estimatePositions(track)
    yield* believeHeights(track.t, track.gnssAltM, faults)
    return { ...track, faults }
}
