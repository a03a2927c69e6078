import type { Job } from '@vario/engine/job'
import { PositionJudge } from '@vario/engine/flight/position-judge'
import { cleanHeights } from './clean-heights'
import { eachIndex } from '@vario/engine/analysis/series'
import { mendClock } from './mend-clock'
import { wrap180 } from '@vario/engine/geo/sphere'
import type { Fault, Track } from '@vario/types/flight'
import {
    LONGEST_STEP_S,
    ROWS_PER_GLANCE,
    ROWS_PER_STEP,
    indexFrom,
    nextOddRow,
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

const COLUMNS = ['t', 'lat', 'lon', 'baroAltM', 'gnssAltM', 'valid'] as const

/** Takes the records whose time is NaN out of a track. */
function* closeUp(track: Track): Job<Track> {
    const { t } = track
    if (!t.includes(NaN)) return track
    let count = 0
    for (let start = 0; start < t.length;) {
        let end = start
        const limit = Math.min(t.length, start + ROWS_PER_GLANCE)
        while (end < limit && !Number.isNaN(t[end])) end++
        for (const column of COLUMNS)
            track[column].copyWithin(count, start, end)
        count += end - start
        for (start = end; start < limit && Number.isNaN(t[start]);) start++
        yield
    }
    return sliceTrack(track, 0, count)
}

/** Some loggers write one constant value for a height that they cannot measure. */
function* changes(heights: Float64Array): Job<boolean> {
    let firstM = NaN
    for (let row = 0; row < heights.length; row++) {
        if (Math.abs(heights[row] - firstM) > 0) return true
        if (Number.isNaN(firstM)) firstM = heights[row]
        if (row % ROWS_PER_GLANCE === 0) yield
    }
    return false
}

/** A log with its true times, which only rise, and its true pressure heights. Its positions are still the receiver's. */
export function* timedTrack(raw: Track): Job<CleanTrack> {
    const faults: Fault[] = []
    const { t, hasJumped } = yield* mendClock(raw)
    let lastT = -Infinity
    if (hasJumped)
        yield* eachIndex(t.length, row => {
            if (!(t[row] > lastT)) return void (t[row] = NaN)
            if (t[row] !== raw.t[row]) note(faults, 'clock', lastT, t[row])
            lastT = t[row]
        })
    const track = yield* closeUp({
        t,
        lat: raw.lat.slice(),
        lon: raw.lon.slice(),
        baroAltM: raw.baroAltM.slice(),
        gnssAltM: raw.gnssAltM.slice(),
        valid: raw.valid.slice(),
        gnssDatum: raw.gnssDatum,
    })
    yield* cleanHeights(track.t, track.baroAltM, faults)
    const baroChanges = yield* changes(track.baroAltM)
    if (baroChanges !== (yield* changes(track.gnssAltM)))
        (baroChanges ? track.gnssAltM : track.baroAltM).fill(NaN)
    return { ...track, faults }
}

/** Marks the fixes that were not flown as invalid, and notes why. */
export function* believePositions(track: Track, faults: Fault[]): Job<void> {
    const { t, lat, lon, gnssAltM, baroAltM, valid } = track
    const judge = new PositionJudge()
    // A jump or a gap is as much work as a step's worth of ordinary fixes.
    const judgeFrom = (at: number): number => {
        for (
            const end = Math.min(t.length, at + ROWS_PER_STEP);
            at < end;
            at++
        ) {
            if (!valid[at]) continue
            judge.push(t[at], lat[at], lon[at], gnssAltM[at], baroAltM[at])
            if (!judge.goesOn) return at + 1
        }
        return at
    }
    for (let at = 0; at < t.length; at = judgeFrom(at)) yield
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
        // A barometer that stood dead still for as long as the receiver was frozen too.
        if (frozenTo === row && row < t.length)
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
function* noteOutages(track: Track, faults: Fault[]): Job<void> {
    const { t, valid } = track
    let lastStepMs = 0
    for (let last = 0; last < t.length - 1;) {
        const odd = valid[last] ? nextOddRow(track, last + 1) : last + 1
        if (odd > last + 1) lastStepMs = t[odd - 1] - t[odd - 2]
        const next = valid.indexOf(1, odd)
        last = next < 0 ? t.length - 1 : next
        const stepMs = t[last] - t[odd - 1]
        if (stepMs > LONGEST_STEP_S * 1000 && stepMs > 3 * lastStepMs)
            faults.push({ kind: 'outage', fromT: t[odd - 1], toT: t[last] })
        lastStepMs = stepMs
        yield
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
    const { t, valid, baroAltM } = timed
    if (valid.includes(0))
        yield* eachIndex(
            t.length,
            row => {
                if (!valid[row] && Number.isNaN(baroAltM[row])) t[row] = NaN
            },
            ROWS_PER_GLANCE,
        )
    const track = yield* closeUp(timed)
    yield* estimatePositions(track)
    yield* cleanHeights(track.t, track.gnssAltM, faults)
    return { ...track, faults }
}
