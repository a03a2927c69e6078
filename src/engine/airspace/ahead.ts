import type { Airspace } from '@vario/types/aero'
import type { GlideLeg } from '@vario/engine/terrain/verdict'
import type { Job } from '@vario/engine/job'
import type { Pilot } from '@vario/engine/terrain/glide'
import { airspacesAlong } from './section'
import { airspacesAt } from './airspace-index'
import { travel } from '@vario/engine/geo/sphere'
import {
    type Clearance,
    clearanceFrom,
    followsGround,
    heightsByRef,
} from './limits'
import { type Sky, standingOf } from './standing'

export interface AirspaceGap {
    airspace: Airspace
    /** At least. */
    gapM: number
    /** It rests on ground or a height that is only known as a range. */
    isRough: boolean
}

const STEP_M = 100

const clearanceAt = (
    { ground, pressureOffsetM }: Sky,
    airspace: Airspace,
    { lat, lon, altitudeM }: Pilot,
): Clearance =>
    clearanceFrom(
        airspace,
        heightsByRef(
            {
                altitudeM,
                baroAltM:
                    pressureOffsetM === null
                        ? null
                        : altitudeM - pressureOffsetM,
            },
            followsGround(airspace) ? ground.groundAt(lat, lon) : null,
        ),
    )

export const pointOnLeg = (
    { from, bearingDeg, ratio }: GlideLeg,
    atM: number,
): Pilot => ({
    ...travel(from, bearingDeg, atM),
    altitudeM: from.altitudeM - atM / ratio,
})

const isInForce = ({ rules, t }: Sky, airspace: Airspace): boolean =>
    standingOf(airspace, rules, t) === 'inForce'

/** The first airspace that a leg enters, or may. One that it starts in is left to the alert, or to the leg before. */
export function* airspaceOnLeg(
    sky: Sky,
    leg: GlideLeg,
): Job<AirspaceGap | null> {
    let first: AirspaceGap | null = null
    for (const { airspace, fromM, toM } of yield* airspacesAlong(
        sky.index,
        leg.from,
        pointOnLeg(leg, leg.lengthM),
    )) {
        if (!isInForce(sky, airspace)) continue
        const endM: number = Math.min(toM, first?.gapM ?? Infinity)
        const isLevel = !followsGround(airspace)
        for (let atM = fromM; atM <= endM;) {
            const { verticalM, unsureRef } = clearanceAt(
                sky,
                airspace,
                pointOnLeg(leg, atM),
            )
            if (verticalM === 0) {
                if (atM > 0 || unsureRef)
                    first = { airspace, gapM: atM, isRough: unsureRef !== null }
                break
            }
            // A level limit is met no sooner than the glide sinks to it.
            if (isLevel && verticalM > 0) break
            atM += isLevel ? 1 - verticalM * leg.ratio : STEP_M
            yield
        }
    }
    return first
}

/** The lowest airspace over the pilot that the pilot is not sure to be in. */
export function* airspaceAbove(
    sky: Sky,
    pilot: Pilot,
): Job<AirspaceGap | null> {
    let lowest: AirspaceGap | null = null
    for (const airspace of airspacesAt(sky.index, pilot)) {
        if (!isInForce(sky, airspace)) continue
        const { verticalM, unsureRef, mayBeAbove } = clearanceAt(
            sky,
            airspace,
            pilot,
        )
        if (mayBeAbove && verticalM < (lowest?.gapM ?? Infinity))
            lowest = { airspace, gapM: verticalM, isRough: unsureRef !== null }
        yield
    }
    return lowest
}
