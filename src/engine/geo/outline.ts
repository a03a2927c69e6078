import type { Vertex } from '@vario/types/aero'
import type { Bounds, LatLon } from '@vario/types/geo'
import { METRES_PER_DEGREE, RAD, wrap180 } from './sphere'

/** A path or ring with its box. Edges are straight in latitude and longitude, as charts draw them. */
export interface Outline extends Bounds {
    /** Longitudes run on past 180 rather than jump. */
    vertices: readonly Vertex[]
}

export const outlineOf = (given: readonly Vertex[]): Outline => {
    let vertices = given
    let [south, west] = given[0]
    let north = south
    let east = west
    let lon = west
    for (let i = 1; i < given.length; i++) {
        const lat = given[i][0]
        const written = given[i][1]
        lon =
            Math.abs(written - lon) > 180
                ? lon + wrap180(written - lon)
                : written
        if (lon !== written) {
            const copy =
                vertices === given ? given.slice() : (vertices as Vertex[])
            copy[i] = [lat, lon]
            vertices = copy
        }
        if (lat < south) south = lat
        if (lat > north) north = lat
        if (lon < west) west = lon
        if (lon > east) east = lon
    }
    return { south, west, north, east, vertices }
}

/** A longitude, counted on the same side of the date line as the box. */
export const lonBeside = (box: Bounds, lon: number): number => {
    const middle = (box.west + box.east) / 2
    return Math.abs(lon - middle) <= 180 ? lon : middle + wrap180(lon - middle)
}

export interface Nearness {
    /** To the nearest edge; `reachM` when none is nearer than that. */
    distanceM: number
    /** From the point to that edge. */
    eastM: number
    northM: number
    /** For a ring. Where it overlaps itself, as hand-drawn rings do, the overlap is inside. */
    inside: boolean
}

/** Measures on a flat map centred on `at`, which is exact to centimetres within the few kilometres asked for. */
export const nearnessTo = (
    outline: Outline,
    closed: boolean,
    at: LatLon,
    reachM: number,
): Nearness => {
    const { vertices } = outline
    const { lat } = at
    const lon = lonBeside(outline, at.lon)
    const squeeze = Math.cos(lat * RAD)
    const reach = reachM / METRES_PER_DEGREE
    let best = reach * reach
    let bestX = 0
    let bestY = 0
    let winding = 0
    let from = vertices[closed ? vertices.length - 1 : 0]
    let y1 = from[0] - lat
    for (let i = 0; i < vertices.length; i++) {
        const to = vertices[i]
        const y2 = to[0] - lat
        if ((y1 < reach || y2 < reach) && (y1 > -reach || y2 > -reach)) {
            const x1 = (from[1] - lon) * squeeze
            const dx = (to[1] - from[1]) * squeeze
            const dy = y2 - y1
            if (y1 > 0 !== y2 > 0 && x1 - (y1 / dy) * dx > 0)
                winding += dy > 0 ? 1 : -1
            const along = -(x1 * dx + y1 * dy) / (dx * dx + dy * dy)
            const share = along > 1 ? 1 : along > 0 ? along : 0
            const x = x1 + share * dx
            const y = y1 + share * dy
            if (x * x + y * y < best) {
                best = x * x + y * y
                bestX = x
                bestY = y
            }
        }
        from = to
        y1 = y2
    }
    return {
        distanceM: Math.sqrt(best) * METRES_PER_DEGREE,
        eastM: bestX * METRES_PER_DEGREE,
        northM: bestY * METRES_PER_DEGREE,
        inside: closed && winding !== 0,
    }
}
