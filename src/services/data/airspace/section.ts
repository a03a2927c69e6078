import type { Base } from '@vario/services/data/base'
import type { Elevation } from '@vario/services/data/terrain/elevation'
import type { Job } from '@vario/engine/job'
import { LOWEST_GROUND_M } from '@vario/engine/terrain/ground'
import type { LatLon } from '@vario/types/geo'
import type { Library } from '@vario/services/data/imports/library'
import { travel } from '@vario/engine/geo/sphere'
import { airspacesAlong, limitsAboveSea } from '@vario/engine/airspace/section'

/** An airspace in a side view: metres along the line, and above sea level. */
export interface AirspaceSlab {
    id: string
    name: string
    class: string
    fromM: number
    toM: number
    floorM: number
    ceilingM: number
}

/** About the spacing of detailed terrain. */
const GROUND_STEP_M = 100

/** The switched-on airspaces along a bearing. An AGL floor is taken at its lowest, and an AGL ceiling at its highest. */
export function* airspaceSection(
    {
        computer,
        settings,
        library,
        elevation,
    }: Base & { library: Library; elevation: Elevation },
    from: LatLon,
    bearingDeg: number,
    lengthM: number,
): Job<AirspaceSlab[]> {
    const { altitudeM, baroAltM } = computer.state
    const offsetM =
        altitudeM === null || baroAltM === null ? 0 : altitudeM - baroAltM
    const slabs: AirspaceSlab[] = []
    for (const { airspace, fromM, toM } of yield* airspacesAlong(
        library.contents.get().airspaces,
        from,
        travel(from, bearingDeg, lengthM),
    )) {
        if (settings.hiddenAirspaceClasses.get().includes(airspace.class))
            continue
        const followsGround =
            airspace.ceilingRef === 'AGL' ||
            (airspace.floorRef === 'AGL' && airspace.floorM > 0)
        const steps = followsGround
            ? Math.ceil((toM - fromM) / GROUND_STEP_M)
            : 0
        let floorM = Infinity
        let ceilingM = -Infinity
        for (let step = 0; step <= steps; step++) {
            const { lat, lon } = travel(
                from,
                bearingDeg,
                Math.min(toM, fromM + step * GROUND_STEP_M),
            )
            const limits = limitsAboveSea(
                airspace,
                elevation.groundAt(lat, lon),
                offsetM,
            )
            floorM = Math.min(floorM, limits.floorM)
            ceilingM = Math.max(ceilingM, limits.ceilingM)
            yield
        }
        slabs.push({
            id: `airspace-${slabs.length}`,
            name: airspace.name,
            class: airspace.class,
            fromM,
            toM,
            floorM: Math.max(LOWEST_GROUND_M, floorM),
            ceilingM,
        })
    }
    return slabs
}
