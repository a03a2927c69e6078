import { COARSE_RESOLUTION_M } from '@vario/engine/terrain/coarse-layer'
import type { FlightState } from '@vario/types/flight'
import type { LatLon } from '@vario/types/geo'
import { RANGE_M } from '@vario/engine/terrain/glide'
import { computer } from '@vario/services/data/cockpit/computer'
import { defineReading } from '@vario/services/data/cockpit/readings'
import { distanceM } from '@vario/engine/geo/sphere'
import { reportError } from '@vario/services/device/crash-reports'
import { setPreflightItem } from '@vario/services/data/cockpit/notices'
import { tileNameAt } from '@vario/engine/terrain/lattice'
import { elevation, holdAround, terrainRevision } from './elevation'

export const heightAboveGround = defineReading<{
    heightM: number
    certain: boolean
} | null>('heightAboveGround', null)

/** The tile under the pilot, when only coarse terrain covers that place. */
export const missingTile = defineReading<string | null>('missingTile', null)

/** The terrain is loaded this much farther than the views look, and again after a move of this length. */
const SLACK_M = 3000

let held: { centre: LatLon; loading: AbortController } | null = null
/** Until the nearest terrain has loaded, coarse ground does not mean that a tile is missing. */
let settled = false

const hold = (centre: LatLon): void => {
    if (!held || distanceM(held.centre, centre) > RANGE_M) settled = false
    held?.loading.abort()
    const loading = new AbortController()
    held = { centre, loading }
    holdAround(centre, RANGE_M + SLACK_M, loading.signal)
        .catch(reportError)
        .finally(() => (settled ||= !loading.signal.aborted))
}

const follow = ({ position, altitudeM }: FlightState): void => {
    if (position && (!held || distanceM(held.centre, position) > SLACK_M))
        hold(position)
    const ground = position && elevation.groundAt(position.lat, position.lon)
    heightAboveGround.set(
        ground && altitudeM !== null
            ? { heightM: altitudeM - ground.elevM, certain: ground.certain }
            : null,
    )
    if (!position) return
    const isCoarse = !ground || ground.resolutionM >= COARSE_RESOLUTION_M
    missingTile.set(isCoarse && settled ? tileNameAt(position) : null)
}

const forget = (): void => {
    held?.loading.abort()
    held = null
    settled = false
    missingTile.set(null)
}

/** Keeps the terrain around the pilot in memory. Nothing is read before the first fix. */
export const startTerrain = async (): Promise<void> => {
    computer.on('second', follow)
    computer.on('reset', () => {
        forget()
        heightAboveGround.set(null)
    })
    terrainRevision.watch(forget)
    missingTile.watch(name =>
        setPreflightItem(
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
