import type { ElevationStore } from './elevation-store'
import type { HeldGlide } from './held-glide'
import type { Job } from '@vario/engine/job'
import type { LatLon } from '@vario/types/geo'
import type { Wing } from '@vario/types/terrain'
import { type Air, ratioOverGround } from './wing'
import {
    type GlideCheck,
    type Pilot,
    type Place,
    type Verdict,
    checkGlide,
    marginAfter,
    marginFor,
    traceGlide,
} from './glide'
import { bearingDeg, distanceM, wrap180 } from '@vario/engine/geo/sphere'

/** What a glide depends on, beside the ground. */
export interface Conditions {
    pilot: Pilot
    wing: Wing
    wind: Air
    held?: HeldGlide | null
}

/** While the wind is unknown, a glide is clear only if it holds against this on the nose. */
export const CAUTIOUS_WIND_KMH = 20
/** Within this of its track, the pilot is flying at a place. */
const AIMED_DEG = 25

/** The wing as it would glide into the cautious wind, whichever way it turns. */
export const cautiousWing = (wing: Wing): Wing => ({
    ...wing,
    glideRatio: ratioOverGround(
        wing,
        { dirDeg: 0, speedKmh: CAUTIOUS_WIND_KMH },
        0,
    ),
})

/** What a glide ratio rests on: the wing in the known wind, the glide being flown, or the wing in still air. */
export type Basis = 'wind' | 'flown' | 'calm'

/** The wing's ratio on a bearing, or that of the glide being flown there if it is worse. */
export const ratioOn = (
    { wing, wind, held }: Conditions,
    bearing: number,
): { ratio: number; basis: Basis } => {
    const ratio = ratioOverGround(wing, wind, bearing)
    if (!held || Math.abs(wrap180(held.trackDeg - bearing)) > AIMED_DEG)
        return { ratio, basis: wind ? 'wind' : 'calm' }
    if (wind)
        return held.ratio < ratio
            ? { ratio: held.ratio, basis: 'flown' }
            : { ratio, basis: 'wind' }
    // Lift can hide a headwind from the ratio, but not from the speed.
    const share = Math.min(1, held.speedKmh / wing.trimKmh)
    return { ratio: Math.min(held.ratio, share * ratio), basis: 'flown' }
}

/** One straight part of a glide. */
export interface GlideLeg {
    from: Pilot
    bearingDeg: number
    lengthM: number
    ratio: number
}

/** The distance is that of all legs; the bearing, ratio and basis are those of the first. */
export interface Glide extends GlideCheck {
    basis: Basis
    legs: GlideLeg[]
}

/** From the best to the worst. */
export const VERDICTS: readonly Verdict[] = [
    'clear',
    'calmOnly',
    'tight',
    'unchecked',
    'ridge',
    'short',
]

const worseOf = (one: Verdict, other: Verdict): Verdict =>
    VERDICTS.indexOf(one) > VERDICTS.indexOf(other) ? one : other

function* checkLegs(
    store: ElevationStore,
    conditions: Conditions,
    turns: readonly LatLon[],
    place: Place,
): Job<Glide & { restsOnCalm: boolean }> {
    const { pilot, wing } = conditions
    const margin = marginFor(store, pilot, wing.marginM)
    const legs: GlideLeg[] = []
    const checks: (GlideCheck & { basis: Basis })[] = []
    let from = pilot
    let flownM = 0
    let blockedAtM: number | null = null
    for (const to of [...turns, place]) {
        const { ratio, basis } = ratioOn(conditions, bearingDeg(from, to))
        const check = yield* checkGlide(
            store,
            from,
            to,
            ratio,
            marginAfter(margin, flownM),
        )
        checks.push({ ...check, basis })
        legs.push({
            from,
            bearingDeg: check.bearingDeg,
            lengthM: check.distanceM,
            ratio,
        })
        if (check.blockedAtM !== null) blockedAtM ??= flownM + check.blockedAtM
        flownM += check.distanceM
        from = {
            lat: to.lat,
            lon: to.lon,
            altitudeM: from.altitudeM - check.distanceM / ratio,
        }
    }
    const { targetElevM, arrivalM } = checks[turns.length]
    return {
        ...checks[0],
        verdict: checks.map(({ verdict }) => verdict).reduce(worseOf),
        distanceM: flownM,
        targetElevM,
        arrivalM,
        blockedAtM,
        certain: checks.every(({ certain }) => certain),
        legs,
        restsOnCalm: checks.some(({ basis }) => basis === 'calm'),
    }
}

/** How the glide to a place would end, by way of `turns`. */
export function* judgeGlide(
    store: ElevationStore,
    conditions: Conditions,
    place: Place,
    turns: readonly LatLon[] = [],
): Job<Glide> {
    const { restsOnCalm, ...glide } = yield* checkLegs(
        store,
        conditions,
        turns,
        place,
    )
    if (glide.verdict !== 'clear' || !restsOnCalm) return glide
    const { pilot, wing } = conditions
    const { verdict } = yield* checkLegs(
        store,
        { pilot, wing: cautiousWing(wing), wind: null },
        turns,
        place,
    )
    return verdict === 'clear' ? glide : { ...glide, verdict: 'calmOnly' }
}

/** The few points of a winding way at which a pilot must turn. The way ends at the place, which is no turn. */
export function* turnsOf(
    store: ElevationStore,
    conditions: Conditions,
    way: readonly LatLon[],
): Job<LatLon[]> {
    const margin = marginFor(store, conditions.pilot, conditions.wing.marginM)
    const turns: LatLon[] = []
    let from = conditions.pilot
    let flownM = 0
    for (let next = 0; ; next++) {
        // The farthest point that a straight glide gets to, found by halving.
        for (
            let beyond = way.length, tried = beyond - 1;
            tried > next;
            tried = (next + beyond) >> 1
        ) {
            const bearing = bearingDeg(from, way[tried])
            const { ratio } = ratioOn(conditions, bearing)
            const { hitM } = yield* traceGlide(
                store,
                from,
                bearing,
                ratio,
                distanceM(from, way[tried]),
                marginAfter(margin, flownM),
            )
            if (hitM === null) next = tried
            else beyond = tried
            yield
        }
        if (next >= way.length - 1) return turns
        const turn = way[next]
        const legM = distanceM(from, turn)
        from = {
            ...turn,
            altitudeM:
                from.altitudeM -
                legM / ratioOn(conditions, bearingDeg(from, turn)).ratio,
        }
        flownM += legM
        turns.push(turn)
    }
}
