import type { AirspaceAlerts } from '@vario/services/data/airspace/alerts'
import type { Base } from '@vario/services/data/base'
import type { Conditions } from '@vario/engine/terrain/verdict'
import type { Elevation } from '@vario/services/data/terrain/elevation'
import type { FlightState } from '@vario/types/flight'
import type { Job } from '@vario/engine/job'
import type { Library } from '@vario/services/data/imports/library'
import { RANGE_M } from '@vario/engine/terrain/glide'
import type { Unit } from '@vario/services/data/unit'
import { findHazard } from '@vario/engine/terrain/hazards'
import { nanoid } from '@reduxjs/toolkit'
import { standingElevationOf } from '@vario/engine/terrain/ground'
import {
    type Area,
    type Field,
    type Landing,
    fieldsNear,
    rankLandings,
} from '@vario/engine/terrain/landings'
import { GlideMeter, type HeldGlide } from '@vario/engine/terrain/held-glide'
import {
    type GlidePlan,
    GlidePlanner,
} from '@vario/engine/terrain/glide-planner'
import type { LatLon, Site } from '@vario/types/geo'
import { boundsAround, distanceM } from '@vario/engine/geo/sphere'

/** Of each kind. */
const SITES_ON_OFFER = 8

/** Follows the glide being flown, and plans glides when a screen asks. A plan is null without a position and a height. */
export class Glides implements Unit {
    readonly name = 'The final glide'
    held: HeldGlide | null = null
    private readonly meter = new GlideMeter()
    private readonly planner: GlidePlanner

    constructor(
        private readonly base: Base,
        private readonly library: Library,
        private readonly elevation: Elevation,
        airspace: AirspaceAlerts,
    ) {
        this.planner = new GlidePlanner(elevation.store, legs =>
            findHazard(airspace.sky(), library.contents.get().obstacles, legs),
        )
    }

    start(): void {
        this.elevation.revision.watch(() => this.planner.forget())
        this.base.settings.wing.watch(() => this.planner.forget())
    }

    update(state: FlightState): void {
        this.held = this.meter.update(state)
    }

    reset(): void {
        this.meter.reset()
        this.planner.forget()
        this.held = null
    }

    conditions(): Conditions | null {
        const { position, altitudeM, wind } = this.base.status.state.get()
        if (!position || altitudeM === null) return null
        return {
            pilot: { ...position, altitudeM },
            wing: this.base.settings.wing.get(),
            wind,
            held: this.held,
        }
    }

    *planToTarget(): Job<GlidePlan | null> {
        const conditions = this.conditions()
        const target = this.base.status.target.get()
        return (
            conditions &&
            target &&
            (yield* this.planner.plan(conditions, target))
        )
    }

    fields(kind: Field['kind'], area: Area): Job<Field[]> {
        return fieldsNear(
            this.base.settings.sites.get(),
            this.library.contents.get().waypoints,
            kind,
            area,
        )
    }

    /** The nearest launches and landings of waypoint files that are not yet among the pilot's sites, if their elevation is known. */
    *sitesOnOffer(centre: LatLon): Job<Site[]> {
        const area = {
            centre,
            bounds: boundsAround(centre, RANGE_M),
            count: SITES_ON_OFFER,
        }
        return [
            ...(yield* this.fields('start', area)),
            ...(yield* this.fields('landing', area)),
        ]
            .flatMap(({ kind, target: { name, lat, lon, ...listed } }) => {
                const elevM = standingElevationOf(
                    listed.elevM,
                    this.elevation.groundAt(lat, lon),
                )
                return listed.kind === 'waypoint' && elevM !== null
                    ? [{ id: nanoid(), name, lat, lon, elevM, kind }]
                    : []
            })
            .sort(
                (one, other) =>
                    distanceM(centre, one) - distanceM(centre, other),
            )
    }

    /** The best first. */
    *landings(area: Area): Job<Landing[]> {
        const fields = yield* this.fields('landing', area)
        const conditions = this.conditions()
        return conditions
            ? yield* rankLandings(this.planner, conditions, fields)
            : fields.map(field => ({ ...field, plan: null }))
    }
}
