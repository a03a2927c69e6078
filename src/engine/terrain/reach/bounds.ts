import type { Bounds } from '@vario/types/geo'
import type { ElevationStore } from '@vario/engine/terrain/elevation-store'
import type { Job } from '@vario/engine/job'
import { LOWEST_GROUND_M } from '@vario/engine/terrain/ground'
import type { Pilot } from '@vario/engine/terrain/glide'
import type { Sink } from '@vario/engine/terrain/wing'
import { METRES_PER_DEGREE, RAD } from '@vario/engine/geo/sphere'

/** Along a side of the box. Each round closes the box in, so the next probes more finely. */
const PROBES = 20
const ROUNDS = 3

/** The box of the ground that is low enough to glide to, whatever stands in the way. */
export function* boundsToSearch(
    store: ElevationStore,
    pilot: Pilot,
    sink: Sink,
    rangeM: number,
): Job<Bounds> {
    const perLon = METRES_PER_DEGREE * Math.cos(pilot.lat * RAD)
    // In metres from the pilot.
    let box = { west: -rangeM, east: rangeM, south: -rangeM, north: rangeM }
    for (let round = 0; round < ROUNDS; round++) {
        const stepX = (box.east - box.west) / PROBES
        const stepY = (box.north - box.south) / PROBES
        const low = { west: 0, east: 0, south: 0, north: 0 }
        for (let row = 0; row <= PROBES; row++) {
            const y = box.south + row * stepY
            for (let column = 0; column <= PROBES; column++) {
                const x = box.west + column * stepX
                if (
                    x >= low.west &&
                    x <= low.east &&
                    y >= low.south &&
                    y <= low.north
                )
                    continue
                const altitudeM = pilot.altitudeM - sink(x, y)
                if (altitudeM < LOWEST_GROUND_M) continue
                const ground = store.surfaceAt(
                    pilot.lat + y / METRES_PER_DEGREE,
                    pilot.lon + x / perLon,
                )
                if (!ground || ground.elevM > altitudeM) continue
                low.west = Math.min(low.west, x)
                low.east = Math.max(low.east, x)
                low.south = Math.min(low.south, y)
                low.north = Math.max(low.north, y)
            }
            yield
        }
        box = {
            west: Math.max(box.west, low.west - stepX),
            east: Math.min(box.east, low.east + stepX),
            south: Math.max(box.south, low.south - stepY),
            north: Math.min(box.north, low.north + stepY),
        }
    }
    return {
        west: pilot.lon + box.west / perLon,
        east: pilot.lon + box.east / perLon,
        south: Math.max(-90, pilot.lat + box.south / METRES_PER_DEGREE),
        north: Math.min(90, pilot.lat + box.north / METRES_PER_DEGREE),
    }
}
