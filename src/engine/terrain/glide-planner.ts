import type { ElevationStore } from './elevation-store'
import type { Hazard } from './hazards'
import type { Job } from '@vario/engine/job'
import type { ReachField } from './reach/field'
import { distanceM } from '@vario/engine/geo/sphere'
import { findReach } from './reach/find'
import {
    type Conditions,
    type Glide,
    type GlideLeg,
    VERDICTS,
    judgeGlide,
    turnsOf,
} from './verdict'
import type { Pilot, Place } from './glide'

export type HazardFinder = (legs: readonly GlideLeg[]) => Job<Hazard | null>

export interface GlidePlan extends Glide {
    /** The first, for a glide that may arrive. */
    hazard: Hazard | null
}

/** A reach only suggests the ways around, and each is checked from where the pilot is. So it serves for this long. */
const REACH_MOVE_M = 300
const REACH_CLIMB_M = 40
/** A field at the foot of a slope shares its cell with higher ground, and is tried from the cells beside it. */
const RIM_CELLS = 2

export const mayArrive = ({ verdict, arrivalM }: Glide): boolean =>
    verdict !== 'ridge' && verdict !== 'short' && arrivalM !== null

/** Best first: by verdict, then with nothing in the way, then by the height in hand. */
export const byPromise = (one: GlidePlan, other: GlidePlan): number =>
    VERDICTS.indexOf(one.verdict) - VERDICTS.indexOf(other.verdict) ||
    Number(!!one.hazard) - Number(!!other.hazard) ||
    (other.arrivalM ?? -1e6) - (one.arrivalM ?? -1e6)

/** Finds the best glide to a place: straight, or around what stands in the way. */
export class GlidePlanner {
    private known: { from: Pilot; reach: ReachField } | null = null

    constructor(
        private readonly store: ElevationStore,
        private readonly hazardOn: HazardFinder,
    ) {}

    /** The terrain or the wing has changed. */
    forget(): void {
        this.known = null
    }

    *plan(conditions: Conditions, place: Place): Job<GlidePlan> {
        const straight = yield* judgeGlide(this.store, conditions, place)
        const isObstructed =
            (straight.verdict === 'ridge' || straight.verdict === 'tight') &&
            (straight.arrivalM ?? 0) > conditions.wing.marginM
        const around = isObstructed
            ? yield* this.around(conditions, place)
            : null
        const glide =
            around &&
            VERDICTS.indexOf(around.verdict) <
                VERDICTS.indexOf(straight.verdict)
                ? around
                : straight
        return {
            ...glide,
            hazard: mayArrive(glide) ? yield* this.hazardOn(glide.legs) : null,
        }
    }

    private *around(conditions: Conditions, place: Place): Job<Glide | null> {
        const { store, known } = this
        const { pilot, wing, wind } = conditions
        let reach = known?.reach
        if (
            !known ||
            !reach ||
            distanceM(known.from, pilot) > REACH_MOVE_M ||
            Math.abs(known.from.altitudeM - pilot.altitudeM) > REACH_CLIMB_M
        ) {
            reach = yield* findReach(store, pilot, wing, wind)
            this.known = { from: pilot, reach }
        }
        const way = reach.wayTo(place, RIM_CELLS)
        if (!way) return null
        return yield* judgeGlide(
            store,
            conditions,
            place,
            yield* turnsOf(store, conditions, [...way, place]),
        )
    }
}
