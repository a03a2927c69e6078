import type { ElevationStore } from './elevation-store'
import type { Job } from '@vario/engine/job'
import type { LatLon } from '@vario/types/geo'
import { elevationOf } from './ground'
import { type GroundVisitor, walkGround } from './walk'
import { bearingDeg, distanceM } from '@vario/engine/geo/sphere'

/** How far reach and the view ahead look. The terrain within it fits in memory even at 1 arc second. */
export const RANGE_M = 50_000

/** A pilot near the slope is inside the margin already; the glide has this far to leave it. */
const MARGIN_RAMP_M = 1000

export interface Pilot extends LatLon {
    /** Above sea level. */
    altitudeM: number
}

/** Somewhere to glide to. */
export type Place = LatLon & { elevM?: number | null; kind?: string }

export interface Margin {
    startM: number
    fullM: number
    /** How far out the full margin applies. */
    rampM: number
}

const NO_MARGIN: Margin = { startM: 0, fullM: 0, rampM: 0 }

export const marginAt = (
    { startM, fullM, rampM }: Margin,
    atM: number,
): number => (atM < rampM ? startM + ((fullM - startM) * atM) / rampM : fullM)

/** The margin for a leg that begins `flownM` along the way. */
export const marginAfter = (margin: Margin, flownM: number): Margin => ({
    startM: marginAt(margin, flownM),
    fullM: margin.fullM,
    rampM: Math.max(0, margin.rampM - flownM),
})

export const marginFor = (
    store: ElevationStore,
    pilot: Pilot,
    fullM: number,
): Margin => {
    const heightM =
        pilot.altitudeM -
        (store.groundAt(pilot.lat, pilot.lon)?.elevM ?? -Infinity)
    return {
        startM: Math.max(0, Math.min(fullM, heightM / 2)),
        fullM,
        rampM: MARGIN_RAMP_M,
    }
}

export interface Trace {
    /** Where the glide first meets the ground, surveyed or estimated. */
    hitM: number | null
    /** Whether the ground that it meets is surveyed. */
    hitSurveyed: boolean
    /** Where it first passes over ground that is not surveyed, if that comes first. */
    doubtM: number | null
}

class GlideTracer implements GroundVisitor, Trace {
    hitM: number | null = null
    hitSurveyed = false
    doubtM: number | null = null

    constructor(
        private readonly altitudeM: number,
        private readonly ratio: number,
        private readonly margin: Margin,
    ) {}

    private floorAt(atM: number): number {
        return this.altitudeM - atM / this.ratio - marginAt(this.margin, atM)
    }

    skips(
        _fromM: number,
        toM: number,
        peakM: number,
        certain: boolean,
    ): boolean {
        return (
            (certain || this.doubtM !== null) && this.floorAt(toM) > peakM + 1
        )
    }

    slope(
        fromM: number,
        toM: number,
        fromElevM: number,
        toElevM: number,
        certain: boolean,
    ): boolean {
        const { rampM } = this.margin
        if (fromM < rampM && toM > rampM) {
            const elevM =
                fromElevM +
                ((toElevM - fromElevM) * (rampM - fromM)) / (toM - fromM)
            return (
                this.slope(fromM, rampM, fromElevM, elevM, certain) ||
                this.slope(rampM, toM, elevM, toElevM, certain)
            )
        }
        if (!certain) this.doubtM ??= fromM
        const before = this.floorAt(fromM) - fromElevM
        const after = this.floorAt(toM) - toElevM
        if (before < 0) this.hitM = fromM
        else if (after < 0)
            this.hitM = fromM + ((toM - fromM) * before) / (before - after)
        else return false
        this.hitSurveyed = certain
        return true
    }
}

/** Follows a straight glide of `ratio` over the ground, for at most `lengthM`. */
export function* traceGlide(
    store: ElevationStore,
    pilot: Pilot,
    bearing: number,
    ratio: number,
    lengthM: number,
    margin = NO_MARGIN,
): Job<Trace> {
    if (!(ratio > 0)) return { hitM: 0, hitSurveyed: true, doubtM: null }
    const tracer = new GlideTracer(pilot.altitudeM, ratio, margin)
    yield* walkGround(store, pilot, bearing, lengthM, tracer)
    const { hitM, hitSurveyed, doubtM } = tracer
    return { hitM, hitSurveyed, doubtM }
}

/**
 * - `clear`: over surveyed ground all the way, and outside the margin.
 * - `tight`: it arrives, but inside the margin somewhere.
 * - `ridge`: there is height for the distance, but ground stands in the way.
 * - `short`: there is not height for the distance.
 * - `unchecked`: nothing known stands in the way, but not all is known.
 * - `calmOnly`: clear in still air, but the wind is not known and could undo it.
 */
export type Verdict =
    'clear' | 'tight' | 'ridge' | 'short' | 'unchecked' | 'calmOnly'

export interface GlideCheck {
    verdict: Verdict
    distanceM: number
    bearingDeg: number
    /** Over the ground; 0 when the wind forbids the track. */
    ratio: number
    /** Null when the target's elevation is not known for certain. */
    targetElevM: number | null
    /** Above the target. */
    arrivalM: number | null
    /** Where the glide meets the ground before the target. */
    blockedAtM: number | null
    /** All the ground up to the target is surveyed. */
    certain: boolean
}

export function* checkGlide(
    store: ElevationStore,
    pilot: Pilot,
    target: Place,
    ratio: number,
    margin = NO_MARGIN,
): Job<GlideCheck> {
    const lengthM = distanceM(pilot, target)
    const bearing = bearingDeg(pilot, target)
    const ground = store.groundAt(target.lat, target.lon)
    const targetElevM = elevationOf(target, ground)
    const arrivalM =
        targetElevM === null || !(ratio > 0)
            ? null
            : pilot.altitudeM - lengthM / ratio - targetElevM

    let certain = ground?.certain ?? false
    if (certain) {
        yield* walkGround(store, pilot, bearing, lengthM, {
            skips: (_fromM, _toM, _peakM, surveyed) => surveyed,
            slope: (_fromM, _toM, _fromElevM, _toElevM, surveyed) =>
                !(certain = surveyed),
        })
    }
    const bare = yield* traceGlide(store, pilot, bearing, ratio, lengthM)
    const blockedAtM = bare.hitM
    let meetsSurveyed = bare.hitSurveyed
    if (blockedAtM !== null && !meetsSurveyed) {
        // A guess in the way must not hide a ridge behind it that is known.
        const tracer = new GlideTracer(pilot.altitudeM, ratio, NO_MARGIN)
        yield* walkGround(store, pilot, bearing, lengthM, {
            skips: tracer.skips.bind(tracer),
            slope: (fromM, toM, fromElevM, toElevM, surveyed) =>
                surveyed && tracer.slope(fromM, toM, fromElevM, toElevM, true),
        })
        meetsSurveyed = tracer.hitSurveyed
    }
    const kept = yield* traceGlide(
        store,
        pilot,
        bearing,
        ratio,
        lengthM,
        margin,
    )

    const judge = (): Verdict => {
        if (!(ratio > 0) || (arrivalM !== null && arrivalM < 0)) return 'short'
        if (meetsSurveyed) return arrivalM === null ? 'short' : 'ridge'
        if (!certain || arrivalM === null) return 'unchecked'
        return kept.hitM !== null || arrivalM < margin.fullM ? 'tight' : 'clear'
    }
    return {
        verdict: judge(),
        distanceM: lengthM,
        bearingDeg: bearing,
        ratio,
        targetElevM,
        arrivalM,
        blockedAtM,
        certain,
    }
}
