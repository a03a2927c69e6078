import type { Geoid } from '@vario/engine/geo/geoid'
import type { Track } from '@vario/types/flight'
import { finishJob } from '@vario/engine/job'
import { pressureAtAltitude } from '@vario/engine/geo/atmosphere'
import type { Fix, SampleFeed } from '@vario/types/samples'
import { LONGEST_STEP_S, cleanTrack } from '@vario/engine/logging/clean-track'
import { bearingDeg, distanceM, wrap180 } from '@vario/engine/geo/sphere'
import { gnssHeights, orNull } from '@vario/engine/logging/heights'

const SAMPLES_PER_S = 10
/** No working barometer repeats itself exactly, and the vario takes one that does for stuck. */
const RIPPLE_M = 0.002
/** A gap is flown as a loss of every sensor, but nobody has to sit through more of it than this. */
const LONGEST_GAP_S = 60
const SPARSEST_STEP_S = 120

interface Second {
    t: number
    lat: number
    lon: number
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

/** The track second by second, with null in gaps. Straight lines between fixes add nothing to a score. */
function* secondsOf(
    track: Track,
    geoid: Geoid,
): Generator<Second | null, null> {
    const hasGnssHeight = track.gnssAltM.some(Number.isFinite)
    const fixAt = (index: number): Second => {
        const { ellM } = gnssHeights(track, index, geoid)
        return {
            t: track.t[index],
            lat: track.lat[index],
            lon: track.lon[index],
            // Fixes without a height would all be logged as invalid.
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
            const between = (key: keyof Second): number =>
                from[key] + (to[key] - from[key]) * share
            yield isGap(track, index)
                ? null
                : {
                      t: from.t + second * 1000,
                      lat: between('lat'),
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
const fixOf = (before: Second, now: Second, after: Second): Fix => {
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
 * Flies a logged track again, as pressure samples, fixes and ticks. A file
 * without pressure altitude flies like a phone without a barometer.
 */
export const trackFeed = (logged: Track, geoid: Geoid): SampleFeed => {
    const track = finishJob(cleanTrack(logged))
    let durationS = 0
    for (let index = 0; index + 1 < track.t.length; index++)
        durationS += stepSeconds(track, index)

    const seconds = secondsOf(track, geoid)
    /** The second before this one, this one, and the next two. */
    const window = [null, null, seconds.next().value, seconds.next().value]
    let heights: number[] = []
    let sample = 0

    const nextSecond = (): Fix | null => {
        window.shift()
        window.push(seconds.next().value)
        const [before, now, after] = window
        const known = window.map(each => orNull(each?.pressureAltM ?? NaN))
        const here = known[1] ?? NaN
        const next = known[2] ?? here
        heights = [
            known[0] ?? 2 * here - next,
            here,
            next,
            known[3] ?? 2 * next - here,
        ]
        return now && fixOf(before ?? now, now, after ?? now)
    }

    return {
        durationS,
        advance: (untilS, sink) => {
            const last = Math.min(untilS, durationS) * SAMPLES_PER_S
            for (; sample <= last; sample++) {
                const clockS = sample / SAMPLES_PER_S
                const part = sample % SAMPLES_PER_S
                const fix = part === 0 ? nextSecond() : null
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
