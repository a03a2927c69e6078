import type { AirspaceIndex } from './airspace-index'
import type { Job } from '@vario/engine/job'
import type { LatLon } from '@vario/types/geo'
import type { Airspace, LimitRef } from '@vario/types/aero'
import { LOWEST_GROUND_M, groundRange } from '@vario/engine/terrain/ground'
import { type Sky, standingOf } from './standing'
import { distanceM, travel, wrap180 } from '@vario/engine/geo/sphere'
import { followsGround, startsAtSurface } from './limits'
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

/** An airspace in a side view: metres along the line, and above sea level at even steps from `fromM` to `toM`. */
export interface AirspaceSlab extends AirspaceCut {
    floorsM: number[]
    ceilingsM: number[]
    /** It gives no alert. */
    isSilent: boolean
    /** A limit is drawn at the edge of the ground's range. */
    isRough: boolean
}

/** As many as a profile has points for. */
const STEPS_PER_LINE = 150

/** The airspaces along a bearing, widened as the alert widens them where the ground is unsure. */
export function* airspaceSlabs(
    { index, rules, ground, t, pressureOffsetM }: Sky,
    from: LatLon,
    bearingDeg: number,
    lengthM: number,
): Job<AirspaceSlab[]> {
    const slabs: AirspaceSlab[] = []
    for (const cut of yield* airspacesAlong(
        index,
        from,
        travel(from, bearingDeg, lengthM),
    )) {
        const { airspace, fromM, toM } = cut
        const standing = standingOf(airspace, rules, t)
        if (standing === 'hidden') continue
        const slab: AirspaceSlab = {
            ...cut,
            floorsM: [],
            ceilingsM: [],
            isSilent: standing !== 'inForce',
            isRough: false,
        }
        const isLevel = !followsGround(airspace)
        const steps = isLevel
            ? 1
            : Math.ceil((STEPS_PER_LINE * (toM - fromM)) / lengthM)
        const baseOf = (ref: LimitRef, groundM: number): number =>
            ref === 'AGL' ? groundM : ref === 'FL' ? (pressureOffsetM ?? 0) : 0
        for (let step = 0; step <= steps; step++) {
            const { lat, lon } = travel(
                from,
                bearingDeg,
                fromM + ((toM - fromM) * step) / steps,
            )
            const { lowM, highM } = groundRange(ground.groundAt(lat, lon))
            slab.floorsM.push(
                startsAtSurface(airspace)
                    ? LOWEST_GROUND_M
                    : airspace.floorM + baseOf(airspace.floorRef, lowM),
            )
            slab.ceilingsM.push(
                airspace.ceilingM + baseOf(airspace.ceilingRef, highM),
            )
            slab.isRough ||= !isLevel && highM > lowM
            if (step % 20 === 0) yield
        }
        slabs.push(slab)
    }
    return slabs
}
