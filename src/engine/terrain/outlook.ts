import type { ElevationStore } from './elevation-store'
import type { Job } from '@vario/engine/job'
import type { Target } from '@vario/types/geo'
import type { Wind } from '@vario/types/flight'
import { bearingDeg } from '@vario/engine/geo/sphere'
import {
    type Basis,
    type Conditions,
    type Glide,
    judgeGlide,
    ratioOn,
} from './verdict'
import { type GroundProfile, profileGround } from './profile'
import { type Pilot, RANGE_M, traceGlide } from './glide'

/** What the terrain view works from. */
export interface Situation extends Conditions {
    /** Null while standing still. */
    trackDeg: number | null
    wind: Wind | null
    /** The glide being flown over the ground. Null while climbing, level or circling. */
    flownRatio: number | null
    target: Target | null
}

export interface Touchdown {
    atM: number
    /** All the ground up to it is surveyed. */
    certain: boolean
}

export interface Outlook {
    /** Where the glide being flown meets the ground. */
    touchdown: Touchdown | null
    glide: Glide | null
}

function* findTouchdown(
    store: ElevationStore,
    pilot: Pilot,
    bearing: number,
    ratio: number,
): Job<Touchdown | null> {
    const { hitM, doubtM } = yield* traceGlide(
        store,
        pilot,
        bearing,
        ratio,
        RANGE_M,
    )
    return hitM === null ? null : { atM: hitM, certain: doubtM === null }
}

/** The two answers: where the present glide ends, and whether a straight glide makes the target. */
export function* findOutlook(
    store: ElevationStore,
    situation: Situation,
): Job<Outlook> {
    const { pilot, trackDeg, flownRatio, target } = situation
    return {
        touchdown:
            trackDeg === null || flownRatio === null
                ? null
                : yield* findTouchdown(store, pilot, trackDeg, flownRatio),
        glide: target && (yield* judgeGlide(store, situation, target)),
    }
}

export interface GlideSection extends GroundProfile {
    pilot: Pilot
    bearingDeg: number
    /** Over the ground on this bearing. */
    ratio: number
    basis: Basis
    /** Where the wing's glide meets the ground. */
    end: Touchdown | null
    /** Along the track, the glide being flown, up to the ground or the profile's end. */
    flown: { ratio: number; lengthM: number } | null
    /** Only on the way to the target. */
    glide: Glide | null
}

/** Lengths that the profile snaps to, so that its scale does not creep with every fix. */
const LENGTHS_M = [1, 2, 3, 5, 7.5, 10, 15, 20, 30, 40, 50].map(km => km * 1000)

/** The profile to the target, or along the track. Null when there is no such line. */
export function* cutSection(
    store: ElevationStore,
    situation: Situation,
    along: 'track' | 'target',
): Job<GlideSection | null> {
    const { pilot } = situation
    const target = along === 'target' ? situation.target : null
    const bearing = target
        ? bearingDeg(pilot, target)
        : along === 'track'
          ? situation.trackDeg
          : null
    if (bearing === null) return null
    // Along the track, the glide being flown has a line of its own.
    const { ratio, basis } = ratioOn(
        target ? situation : { ...situation, held: null },
        bearing,
    )
    const glide = target && (yield* judgeGlide(store, situation, target))
    const end = yield* findTouchdown(store, pilot, bearing, ratio)
    const flownRatio = target ? null : situation.flownRatio
    const flownEnd =
        flownRatio === null
            ? null
            : yield* findTouchdown(store, pilot, bearing, flownRatio)
    const endM = end?.atM ?? 10_000
    const wantedM = glide
        ? glide.distanceM * 1.1
        : Math.max(
              3000,
              1.3 * endM,
              Math.min(2.5 * endM, 1.1 * (flownEnd?.atM ?? 0)),
          )
    const lengthM = LENGTHS_M.find(each => each >= wantedM) ?? RANGE_M
    return {
        ...(yield* profileGround(
            store,
            pilot,
            bearing,
            lengthM,
            ratio,
            glide?.distanceM,
        )),
        pilot,
        bearingDeg: bearing,
        ratio,
        basis,
        end,
        flown:
            flownRatio === null
                ? null
                : {
                      ratio: flownRatio,
                      lengthM: Math.min(lengthM, flownEnd?.atM ?? Infinity),
                  },
        glide,
    }
}
