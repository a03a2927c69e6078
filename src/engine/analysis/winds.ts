import type { Job } from '@vario/engine/job'
import { WindEstimator } from '@vario/engine/wind/wind-estimator'
import { motionBetween } from './moment'
import type {
    FlightProfile,
    WindLayer,
    WindSample,
} from '@vario/types/analysis'
import { RAD, wrap360 } from '@vario/engine/geo/sphere'
import { eachIndex, indexAtTime } from './series'

/** The estimator looks back a minute, so samples this far apart rest on different circles. */
const SAMPLE_MS = 60_000
/** Ten steps a circle are enough. Longer steps than a log's also halve the noise of its rounded positions. */
const STEP_MS = 2000
/** The fits are most of the work, so a circle is fitted only after this much more turning: within a turn, and as it ends. */
const FIT_AFTER_MS = { turning: 6000, ended: 2000 }
/** They hold a few fits at most. */
const FIXES_PER_STEP = 12

/** The wind as the flight computer would have measured it: the best estimate of each minute that has one. */
export function* findWinds(profile: FlightProfile): Job<WindSample[]> {
    const { t, altM } = profile
    const estimator = new WindEstimator()
    const byMinute = new Map<number, WindSample>()
    let from = 0
    let turnedMs = 0
    const visit = (i: number): void => {
        const stepMs = t[i] - t[from]
        if (stepMs < STEP_MS) return
        const motion = motionBetween(profile, from, i)
        from = i
        if (motion?.trackDeg === undefined) return
        const before = estimator.wind
        const minute = Math.floor((t[i] - t[0]) / SAMPLE_MS)
        const isKnown = byMinute.get(minute)?.quality === 'fullCircle'
        const isTurning = estimator.add(t[i], motion.speedKmh, motion.trackDeg)
        if (isTurning) turnedMs += stepMs
        if (isKnown) return
        if (turnedMs >= FIT_AFTER_MS[isTurning ? 'turning' : 'ended']) {
            estimator.estimate()
            turnedMs = 0
        }
        const { wind } = estimator
        if (wind && wind !== before)
            byMinute.set(minute, {
                ...wind,
                altM: altM[indexAtTime(t, t[i] - SAMPLE_MS / 2)],
            })
    }
    yield* eachIndex(t.length, visit, FIXES_PER_STEP)
    return Array.from(byMinute.values())
}

/** The mean wind in layers of `depthM`, highest first. A layer with full circles leaves its partial ones out. */
export const windLayers = (
    samples: readonly WindSample[],
    depthM: number,
): WindLayer[] => {
    const layers = new Map<number, WindSample[]>()
    for (const sample of samples) {
        if (Number.isNaN(sample.altM)) continue
        const level = Math.floor(sample.altM / depthM)
        const layer = layers.get(level)
        if (layer) layer.push(sample)
        else layers.set(level, [sample])
    }
    return Array.from(layers, ([level, all]): WindLayer => {
        const full = all.filter(each => each.quality === 'fullCircle')
        const used = full.length > 0 ? full : all
        const mean = (part: (rad: number) => number): number =>
            used.reduce(
                (sum, each) => sum + each.speedKmh * part(each.dirDeg * RAD),
                0,
            ) / used.length
        const east = mean(Math.sin)
        const north = mean(Math.cos)
        return {
            fromM: level * depthM,
            toM: (level + 1) * depthM,
            dirDeg: wrap360(Math.atan2(east, north) / RAD),
            speedKmh: Math.hypot(east, north),
            quality: used[0].quality,
            samples: used.length,
        }
    }).sort((a, b) => b.fromM - a.fromM)
}
