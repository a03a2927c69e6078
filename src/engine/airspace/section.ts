import type { AirspaceIndex } from './airspace-index'
import type { Job } from '@vario/engine/job'
import { groundRange } from '@vario/engine/terrain/ground'
import { startsAtSurface } from './limits'
import type { Airspace, LimitRef } from '@vario/types/aero'
import type { Ground, LatLon } from '@vario/types/geo'
import { distanceM, wrap180 } from '@vario/engine/geo/sphere'
import { lonBeside, outlineOf } from '@vario/engine/geo/outline'

/** A stretch of a line that lies in an airspace, in metres from the line's start. */
export interface AirspaceCut {
    airspace: Airspace
    fromM: number
    toM: number
}

/** The airspaces that the line from `from` to `to` passes through, over or under. */
export function* airspacesAlong(
    index: AirspaceIndex,
    from: LatLon,
    to: LatLon,
): Job<AirspaceCut[]> {
    const lengthM = distanceM(from, to)
    const dy = to.lat - from.lat
    const dx = wrap180(to.lon - from.lon)
    const cuts: AirspaceCut[] = []
    for (const placed of index.search(
        outlineOf([
            [from.lat, from.lon],
            [to.lat, to.lon],
        ]),
    )) {
        const { vertices, airspace } = placed
        const lon = lonBeside(placed, from.lon)
        // Where the ring crosses the endless line, as shares of the way, and in which direction.
        const crossings: [share: number, turn: number][] = []
        let last = vertices[vertices.length - 1]
        let lastSide = (last[1] - lon) * dy - (last[0] - from.lat) * dx
        for (let i = 0; i < vertices.length; i++) {
            const next = vertices[i]
            const side = (next[1] - lon) * dy - (next[0] - from.lat) * dx
            if (side > 0 !== lastSide > 0) {
                const part = lastSide / (lastSide - side)
                const x = last[1] + part * (next[1] - last[1]) - lon
                const y = last[0] + part * (next[0] - last[0]) - from.lat
                crossings.push([
                    (x * dx + y * dy) / (dx * dx + dy * dy),
                    side > 0 ? 1 : -1,
                ])
            }
            last = next
            lastSide = side
        }
        let winding = 0
        let entered = 0
        for (const [share, turn] of crossings.sort((a, b) => a[0] - b[0])) {
            if (winding === 0) entered = Math.max(0, share)
            winding += turn
            const left = Math.min(1, share)
            if (winding === 0 && left > entered)
                cuts.push({
                    airspace,
                    fromM: entered * lengthM,
                    toM: left * lengthM,
                })
        }
        yield
    }
    return cuts.sort((a, b) => a.fromM - b.fromM)
}

/**
 * An airspace's limits above sea level at one place, widened as the alert widens them where the ground is unsure.
 * `flightLevelOffsetM` is height above sea level less pressure altitude. A floor at the surface is -Infinity.
 */
export const limitsAboveSea = (
    airspace: Airspace,
    ground: Ground | null,
    flightLevelOffsetM = 0,
): { floorM: number; ceilingM: number } => {
    const { lowM, highM } = groundRange(ground)
    const base = (ref: LimitRef, groundM: number): number =>
        ref === 'AGL' ? groundM : ref === 'FL' ? flightLevelOffsetM : 0
    return {
        floorM: startsAtSurface(airspace)
            ? -Infinity
            : airspace.floorM + base(airspace.floorRef, lowM),
        ceilingM: airspace.ceilingM + base(airspace.ceilingRef, highM),
    }
}
