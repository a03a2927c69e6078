import type { FlightProfile } from '@vario/types/analysis'
import type { Job } from '@vario/engine/job'
import { compareText } from './text'
import {
    GAP_MS,
    eachIndex,
    indexAtTime,
    medianOf,
    spreadIndices,
} from '@vario/engine/analysis/series'
import { metresBetween, wrap180 } from '@vario/engine/geo/sphere'

/** A flight with a fix every few seconds, small enough to hold a competition's field at once. */
export type Trail = Omit<FlightProfile, 'varioMs'>

const TRAIL_STEP_MS = 4000
const SAMPLES = 120
/** Receivers stamp and smooth their fixes differently. */
export const RECEIVER_LAG_S = 2
/** Enough for an instrument that logs GPS time, 18 s ahead of UTC. */
export const WRONG_CLOCK_S = 30
/** Two receivers on one harness stay this close, and two wings in a thermal do not. */
const SAME_PLACE_M = 20
/** Beyond their constant difference, which a wrong datum or a missing GNSS height gives. */
const SAME_HEIGHT_M = 30
/** The rest is left to a phone in a pocket that loses its satellites. */
const AGREEING_SHARE = 0.8
/** A straight line between two fixes cuts a circle's corner: by the turn's acceleration, and at most its width. */
const TURN_MS2 = 3.5
const CIRCLE_M = 80
/** Two logs that share less than this, and less than half of the shorter, may be two pilots who met. */
const LONG_OVERLAP_MS = 5 * 60_000
const MIN_SAMPLES = 5

export function* trailOf(profile: FlightProfile): Job<Trail> {
    const kept: number[] = []
    let dueT = -Infinity
    yield* eachIndex(profile.t.length, i => {
        if (profile.t[i] < dueT) return
        kept.push(i)
        dueT = profile.t[i] + TRAIL_STEP_MS
    })
    const trail = { ...profile }
    for (const name of ['t', 'lat', 'lon', 'altM'] as const) {
        const column = (trail[name] = new Float64Array(kept.length))
        yield* eachIndex(kept.length, i => (column[i] = profile[name][kept[i]]))
    }
    return { t: trail.t, lat: trail.lat, lon: trail.lon, altM: trail.altM }
}

const spanOf = ({ t }: Trail): number => t[t.length - 1] - t[0]

/** Whether `fine`, `lagMs` later, is where `coarse` has these fixes. */
const agrees = (
    coarse: Trail,
    fixes: readonly number[],
    fine: Trail,
    lagMs: number,
): boolean => {
    const risesM: number[] = []
    let compared = 0
    for (const i of fixes) {
        const t = coarse.t[i] + lagMs
        const nearest = indexAtTime(fine.t, t)
        const from = fine.t[nearest] <= t ? nearest : nearest - 1
        const stepMs = fine.t[from + 1] - fine.t[from]
        if (!(stepMs <= GAP_MS)) continue
        compared++
        const share = (t - fine.t[from]) / stepMs
        const along = (values: Float64Array): number =>
            values[from] + share * (values[from + 1] - values[from])
        const lon =
            fine.lon[from] +
            share * wrap180(fine.lon[from + 1] - fine.lon[from])
        const cutM = (TURN_MS2 / 2) * share * (1 - share) * (stepMs / 1000) ** 2
        if (
            metresBetween(coarse.lat[i], coarse.lon[i], along(fine.lat), lon) <=
            SAME_PLACE_M + Math.min(CIRCLE_M, cutM)
        )
            risesM.push(coarse.altM[i] - along(fine.altM) || 0)
    }
    const usualM = medianOf(risesM)
    const agreeing = risesM.filter(m => Math.abs(m - usualM) <= SAME_HEIGHT_M)
    return (
        compared >= MIN_SAMPLES && agreeing.length >= AGREEING_SHARE * compared
    )
}

/** Whether two logs were made on one harness: in one place at one time, for as long as both were logging. */
export function* isSameFlight(
    a: Trail,
    b: Trail,
    maxLagS = RECEIVER_LAG_S,
): Job<boolean> {
    const fromT = Math.max(a.t[0], b.t[0])
    const toT = Math.min(a.t[a.t.length - 1], b.t[b.t.length - 1])
    const neededMs = Math.min(LONG_OVERLAP_MS, spanOf(a) / 2, spanOf(b) / 2)
    if (!(toT - fromT >= neededMs)) return false

    const [coarse, fine] =
        spanOf(a) / a.t.length > spanOf(b) / b.t.length ? [a, b] : [b, a]
    const first = indexAtTime(coarse.t, fromT)
    const count = indexAtTime(coarse.t, toT) - first + 1
    const fixes = spreadIndices(count, SAMPLES).map(i => first + i)
    for (let lagS = 0; lagS <= maxLagS; lagS = lagS > 0 ? -lagS : 1 - lagS) {
        if (agrees(coarse, fixes, fine, 1000 * lagS)) return true
        yield
    }
    return false
}

export interface Timed {
    startedAt: string
    endedAt: string | null
}

/** Each log that shares time with others, and those others. */
export const overlapsAmong = <Log>(
    logs: readonly Log[],
    timesOf: (log: Log) => Timed,
): Map<Log, Log[]> => {
    const spans = logs
        .map(log => ({ log, ...timesOf(log) }))
        .sort((a, b) => compareText(a.startedAt, b.startedAt))
    const overlaps = new Map<Log, Log[]>()
    const add = (log: Log, other: Log): void =>
        void (overlaps.get(log)?.push(other) ?? overlaps.set(log, [other]))
    spans.forEach(({ log, endedAt }, i) => {
        for (let j = i + 1; spans[j]?.startedAt < (endedAt ?? ''); j++) {
            add(log, spans[j].log)
            add(spans[j].log, log)
        }
    })
    return overlaps
}
