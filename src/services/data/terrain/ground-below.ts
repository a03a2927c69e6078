import type { Base } from '@vario/services/data/base'
import type { Elevation } from '@vario/services/data/terrain/elevation'
import type { FlightState } from '@vario/types/flight'
import type { LatLon } from '@vario/types/geo'
import { RANGE_M } from '@vario/engine/terrain/glide'
import type { Unit } from '@vario/services/data/unit'
import { distanceM } from '@vario/engine/geo/sphere'
import { lacksTile } from '@vario/engine/terrain/ground'
import { observable } from '@vario/services/core/observable'
import { reportError } from '@vario/services/core/faults'
import { tileNameAt } from '@vario/engine/terrain/lattice'

/** The terrain is loaded this much farther than the views look, and again after a move of this length. */
const SLACK_M = 3000

/** Where `certain` is false the ground is coarse or void: never show that height as a plain number. */
export interface HeightAboveGround {
    heightM: number
    certain: boolean
    /** Then what is not certain is a void. */
    hasTile: boolean
}

/** Keeps the terrain around the pilot in memory, and the height above it. Nothing is read before the first fix. */
export class GroundBelow implements Unit {
    readonly name = 'Height above ground'
    readonly readings = {
        heightAboveGround: observable<HeightAboveGround | null>(null),
        /** The tile under the pilot, when only coarse terrain covers that place. */
        missingTile: observable<string | null>(null),
    }
    private held: { centre: LatLon; loading: AbortController } | null = null
    /** Until the nearest terrain has loaded, coarse ground does not mean that a tile is missing. */
    private isLoaded = false

    constructor(
        private readonly base: Base,
        private readonly elevation: Elevation,
    ) {}

    start(): void {
        this.elevation.revision.watch(() => this.forget())
        this.elevation.imported.damaged.watch(names => {
            const id = 'terrain damaged'
            if (names.length === 0) return this.base.notices.clear(id)
            this.base.notices.raise({
                id,
                level: 'warning',
                text: `Damaged terrain, so it is coarse in places: ${names.join(', ')}. Import it again.`,
                actionLabel: 'OK',
            })
        })
        this.readings.missingTile.watch(name =>
            this.base.notices.setPreflight(
                'terrain',
                name === null
                    ? null
                    : {
                          label: `Coarse terrain (${name})`,
                          detail: `Only coarse terrain covers this place, so glides are not checked for ridges and height above ground is a rough guess. Import the tile ${name}.`,
                          screen: 'TerrainData',
                      },
            ),
        )
    }

    update({ position, altitudeM }: FlightState): void {
        const { held, readings } = this
        if (position && (!held || distanceM(held.centre, position) > SLACK_M))
            this.hold(position)
        const ground =
            position && this.elevation.groundAt(position.lat, position.lon)
        readings.heightAboveGround.set(
            ground && altitudeM !== null
                ? {
                      heightM: Math.max(0, altitudeM - ground.elevM),
                      certain: ground.certain,
                      hasTile: !lacksTile(ground),
                  }
                : null,
        )
        if (!position) return
        readings.missingTile.set(
            lacksTile(ground) && this.isLoaded ? tileNameAt(position) : null,
        )
    }

    reset(): void {
        this.forget()
        this.readings.heightAboveGround.set(null)
    }

    private hold(centre: LatLon): void {
        const { held } = this
        if (!held || distanceM(held.centre, centre) > RANGE_M)
            this.isLoaded = false
        held?.loading.abort()
        const loading = new AbortController()
        this.held = { centre, loading }
        this.elevation
            .holdAround(centre, RANGE_M + SLACK_M, loading.signal)
            .catch(reportError)
            .finally(() => (this.isLoaded ||= !loading.signal.aborted))
    }

    private forget(): void {
        this.held?.loading.abort()
        this.held = null
        this.isLoaded = false
        this.readings.missingTile.set(null)
    }
}
