import { FlightDetector } from './flight-detector'
import type { Job } from '@vario/engine/job'
import { LIMITS } from './limits'
import type { Motion } from './motion'
import { RecentMotion } from './recent-motion'
import type { Track } from '@vario/types/flight'
import { cleanTrack } from './clean-track'
import { orNull } from './heights'
import { LONGEST_STEP_S, ROWS_PER_GLANCE, trackBetween } from './track'
import {
    METRES_PER_DEGREE,
    RAD,
    metresBetween,
    wrap180,
} from '@vario/engine/geo/sphere'

const FIXES_PER_STEP = 40

export interface FoundFlight {
    /** Clean, from take-off to landing. */
    track: Track
    looksLikeRide: boolean
}

/** Over the fixes either side, which halves the noise of the file's 2 m grid, but never across a gap. */
export const speedKmhAt = (track: Track, index: number): number | null => {
    const { t, lat, lon, valid } = track
    if (!valid[index]) return null
    const beside = (other: number): number =>
        valid[other] && Math.abs(t[other] - t[index]) <= LONGEST_STEP_S * 1000
            ? other
            : index
    let from = beside(index - 1)
    const to = beside(index + 1)
    // A log of nothing but long steps has no better measure.
    if (from === to && valid[index - 1]) from = index - 1
    const metres = metresBetween(lat[from], lon[from], lat[to], lon[to])
    return t[to] > t[from] ? (metres / (t[to] - t[from])) * 3600 : null
}

const motionAt = (track: Track, index: number): Motion => {
    const isBarometric = !Number.isNaN(track.baroAltM[index])
    return {
        t: track.t[index],
        position: track.valid[index]
            ? { lat: track.lat[index], lon: track.lon[index] }
            : null,
        speedKmh: speedKmhAt(track, index),
        heightM: orNull(
            (isBarometric ? track.baroAltM : track.gnssAltM)[index],
        ),
        isBarometric,
    }
}

/** Far enough back for all that the detector remembers of the air. */
const LEAD_IN_ROWS = LIMITS.soaringS

/** From `row` on, the first record at which the pilot may be as slow as on foot. It gives up after a step's worth of work. */
const nextSlowRow = ({ t, lat, lon, valid }: Track, row: number): number => {
    const limit = Math.min(t.length - 1, row + ROWS_PER_GLANCE)
    const shrink = Math.cos(lat[row] * RAD)
    for (let to = row + 1; to <= limit && valid[row] && valid[to]; to++) {
        const spanMs = t[to] - t[row]
        if (spanMs < LIMITS.burstS * 1000) continue
        const north = lat[to] - lat[row]
        const east = wrap180(lon[to] - lon[row]) * shrink
        const metres =
            METRES_PER_DEGREE * Math.sqrt(north * north + east * east)
        if ((metres / spanMs) * 3600 <= LIMITS.briskKmh) break
        row = to
    }
    return row
}

/** Where the height is least and greatest. */
const extremesOf = (
    heights: Float64Array,
    from: number,
    to: number,
): number[] => {
    let [low, high] = [from, from]
    for (let row = from; row < to; row++) {
        if (heights[row] < heights[low]) low = row
        if (heights[row] > heights[high]) high = row
    }
    return [low, high]
}

/** Most of a long flight is far from any slow moment, and can change no verdict, so the detector is spared it. */
export function* detectOver(track: Track, detector: FlightDetector): Job<void> {
    for (let row = 0, slow = 0; row < track.t.length; row++) {
        if (row >= slow && detector.isSurelyFlying) {
            let reached = (slow = row)
            while ((slow = nextSlowRow(track, reached)) > reached) {
                reached = slow
                yield
            }
            const heights = Number.isNaN(track.baroAltM[row])
                ? track.gnssAltM
                : track.baroAltM
            for (const end = slow - LEAD_IN_ROWS; row < end;) {
                const from = row
                row = Math.min(end, row + ROWS_PER_GLANCE)
                for (const at of extremesOf(heights, from, row))
                    detector.passOver(motionAt(track, at))
                yield
            }
        }
        detector.push(motionAt(track, row))
        if (row % FIXES_PER_STEP === 0) yield
    }
}

/** The flights and rides in a clean track, in order. */
export function* findFlights(track: Track): Job<FoundFlight[]> {
    const detector = new FlightDetector()
    yield* detectOver(track, detector)
    detector.end()
    return detector.outings.map(({ fromT, toT, looksLikeRide }) => ({
        track: trackBetween(track, fromT, toT),
        looksLikeRide,
    }))
}

/** False for a flight that is slow soaring throughout. */
export function* meetsStartRule(track: Track): Job<boolean> {
    const recent = new RecentMotion()
    for (let row = 0; row < track.t.length; row++) {
        recent.push(motionAt(track, row))
        if (recent.ruleMetT() !== null) return true
        if (row % FIXES_PER_STEP === 0) yield
    }
    return false
}

const preferFlights = (
    found: readonly FoundFlight[],
): readonly FoundFlight[] => {
    const flights = found.filter(each => !each.looksLikeRide)
    return flights.length > 0 ? flights : found
}

/** What there is to score in a log: its flights, or its rides if it has no flight. */
export function* airborneTracks(logged: Track): Job<Track[]> {
    const found = yield* findFlights(yield* cleanTrack(logged))
    return preferFlights(found).map(each => each.track)
}

/** One log as one entry: from its first take-off to its last landing. All of it, if it never left the ground. */
export const mainFlight = (
    track: Track,
    found: readonly FoundFlight[],
): FoundFlight => {
    const parts = preferFlights(found)
    if (parts.length === 0) return { track, looksLikeRide: true }
    const { t } = parts[parts.length - 1].track
    return {
        track: trackBetween(track, parts[0].track.t[0], t[t.length - 1]),
        looksLikeRide: parts[0].looksLikeRide,
    }
}
