import type { Geoid } from '@vario/engine/geo/geoid'
import { LONGEST_STEP_S } from '@vario/engine/logging/track'
import { MAX_SPEED_MS } from '@vario/engine/analysis/series'
import type { Track } from '@vario/types/flight'
import { finishJob } from '@vario/engine/job'
import { pressureAtAltitude } from '@vario/engine/geo/atmosphere'
import type { Fix, SampleFeed } from '@vario/types/samples'
import { bearingDeg, distanceM, wrap180 } from '@vario/engine/geo/sphere'
import { believePositions, timedTrack } from '@vario/engine/logging/clean-track'
import { gnssHeights, orNull } from '@vario/engine/logging/heights'

const SAMPLES_PER_S = 10
/** No working barometer repeats itself exactly, and the vario takes one that does for stuck. */
const RIPPLE_M = 0.002
/** A gap is flown as a loss of every sensor, but nobody has to sit through more of it than this. */
const LONGEST_GAP_S = 60
const SPARSEST_STEP_S = 120

interface Second {
    t: number
    /** NaN where the receiver gave no fix. */
    lat: number
    lon: number
    /** Hindsight shows that the pilot was not there. */
    isFalse: boolean
    ellM: number
    pressureAltM: number
}

const secondsAfter = ({ t }: Track, index: number): number =>
    Math.round((t[index + 1] - t[index]) / 1000)

/** A long step is a gap, unless the steps beside it are long too, as in a live tracker's log. */
const isGap = (track: Track, index: number): boolean => {
    const seconds = secondsAfter(track, index)
    if (seconds <= LONGEST_STEP_S) return false
    const isOrdinary = [index - 1, index + 1].some(
        other => secondsAfter(track, other) * 2 >= seconds,
    )
    return seconds > SPARSEST_STEP_S || !isOrdinary
}

const stepSeconds = (track: Track, index: number): number =>
    Math.min(
        isGap(track, index) ? LONGEST_GAP_S : Infinity,
        secondsAfter(track, index),
    )

/** One receiver went from one fix to the other. A line across a jump would make it look flown. */
const isOneWay = (from: Second, to: Second): boolean =>
    from.isFalse === to.isFalse &&
    distanceM(from, to) <= (2 * MAX_SPEED_MS * (to.t - from.t)) / 1000

/** The track second by second, with null in gaps. Straight lines between fixes add nothing to a score. */
function* secondsOf(
    track: Track,
    reported: Uint8Array,
    geoid: Geoid,
): Generator<Second | null, null> {
    const hasGnssHeight = track.gnssAltM.some(Number.isFinite)
    const fixAt = (index: number): Second => {
        const { ellM } = gnssHeights(track, index, geoid)
        return {
            t: track.t[index],
            lat: reported[index] ? track.lat[index] : NaN,
            lon: track.lon[index],
            isFalse: !track.valid[index],
            // The alerts need a height above sea level, and the barometer's is the best there is.
            ellM: hasGnssHeight
                ? ellM
                : track.baroAltM[index] +
                  geoid(track.lat[index], track.lon[index]),
            pressureAltM: track.baroAltM[index],
        }
    }
    if (track.t.length === 0) return null
    let from = fixAt(0)
    for (let index = 0; index + 1 < track.t.length; index++) {
        yield from
        const to = fixAt(index + 1)
        const seconds = stepSeconds(track, index)
        for (let second = 1; second < seconds; second++) {
            const share = second / seconds
            const between = (key: 'lat' | 'ellM' | 'pressureAltM'): number =>
                from[key] + (to[key] - from[key]) * share
            yield isGap(track, index)
                ? null
                : {
                      t: from.t + second * 1000,
                      lat: isOneWay(from, to) ? between('lat') : NaN,
                      isFalse: from.isFalse,
                      lon: wrap180(
                          from.lon + wrap180(to.lon - from.lon) * share,
                      ),
                      ellM: between('ellM'),
                      pressureAltM: between('pressureAltM'),
                  }
        }
        from = to
    }
    yield from
    return null
}

/** Speed and track span the seconds either side, which halves the noise of the file's 2 m grid. */
const fixOf = ([
    earlier,
    now,
    later,
]: readonly (Second | null)[]): Fix | null => {
    if (!now || Number.isNaN(now.lat)) return null
    const before = earlier && isOneWay(earlier, now) ? earlier : now
    const after = later && isOneWay(now, later) ? later : now
    const spanS = (after.t - before.t) / 1000
    const movedM = distanceM(before, after)
    return {
        t: now.t,
        lat: now.lat,
        lon: now.lon,
        ellM: orNull(now.ellM),
        speedMs: spanS > 0 ? movedM / spanS : null,
        trackDeg: movedM > 0 ? bearingDeg(before, after) : null,
        satCount: null,
    }
}

/** A cubic B-spline between the middle two of four heights: it smooths whole-metre steps, and never overshoots. */
const smoothHeight = (heights: number[], share: number): number => {
    const [a, b, c, d] = heights
    const cubic = d - a + 3 * (b - c)
    const square = 3 * (a + c) - 6 * b
    return (
        (((cubic * share + square) * share + 3 * (c - a)) * share +
            a +
            4 * b +
            c) /
        6
    )
}

/**
 * Flies a logged track again, as pressure samples, fixes and ticks, with its
 * false positions too. A file without pressure altitude flies like a phone
 * without a barometer.
 */
export const trackFeed = (logged: Track, geoid: Geoid): SampleFeed => {
    const track = finishJob(timedTrack(logged))
    const reported = track.valid.slice()
    finishJob(believePositions(track, []))
    let durationS = 0
    for (let index = 0; index + 1 < track.t.length; index++)
        durationS += stepSeconds(track, index)

    const seconds = secondsOf(track, reported, geoid)
    /** The second before this one, this one, and the next two. */
    const window = [null, null, seconds.next().value, seconds.next().value]
    let heights: number[] = []
    let sample = 0
    let lastFix: Fix | null = null
    /** Sample time leaps over what is cut from a gap, so that it keeps step with the fixes' clock. */
    let skippedS = 0

    const nextSecond = (): Fix | null => {
        window.shift()
        window.push(seconds.next().value)
        const known = window.map(each => orNull(each?.pressureAltM ?? NaN))
        const here = known[1] ?? NaN
        const next = known[2] ?? here
        heights = [
            known[0] ?? 2 * here - next,
            here,
            next,
            known[3] ?? 2 * next - here,
        ]
        const fix = fixOf(window)
        if (!fix) return null
        // A frozen receiver repeats all of its last fix.
        const last = window[1]?.isFalse ? lastFix : null
        const isFrozen = last?.lat === fix.lat && last.lon === fix.lon
        return (lastFix = isFrozen ? { ...last, t: fix.t } : fix)
    }

    return {
        durationS,
        advance: (untilS, sink) => {
            const last = Math.min(untilS, durationS) * SAMPLES_PER_S
            for (; sample <= last; sample++) {
                const part = sample % SAMPLES_PER_S
                const fix = part === 0 ? nextSecond() : null
                if (part === 0 && window[1])
                    skippedS =
                        (window[1].t - track.t[0]) / 1000 -
                        sample / SAMPLES_PER_S
                const clockS = sample / SAMPLES_PER_S + skippedS
                const metres = smoothHeight(heights, part / SAMPLES_PER_S)
                if (!Number.isNaN(metres))
                    sink.pressure(
                        clockS,
                        pressureAtAltitude(metres + RIPPLE_M * (sample % 2)),
                    )
                if (fix) sink.fix(clockS, fix)
                sink.tick(clockS)
            }
        },
    }
}
