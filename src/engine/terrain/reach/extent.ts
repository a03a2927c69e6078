import type { ElevationStore } from '@vario/engine/terrain/elevation-store'
import type { Job } from '@vario/engine/job'
import { LOWEST_GROUND_M } from '@vario/engine/terrain/ground'
import { PATCHES } from '@vario/engine/terrain/block'
import type { Pilot } from '@vario/engine/terrain/glide'
import { RAD } from '@vario/engine/geo/sphere'
import type { Sink } from '@vario/engine/terrain/wing'
import { PATCH_HEIGHT_M, type Reading, blockOfPatch } from './patch'
import { blockX, blockY } from '@vario/engine/terrain/lattice'

/** A box of patches, counted as blocks are. */
export interface Extent {
    west: number
    north: number
    wide: number
    high: number
    /** How many of them a glide may enter. */
    entered: number
}

const PATCHES_PER_STEP = 400
/** Bounds the box near the poles, where patches are narrow. */
const MOST_PATCHES_ASIDE = 300

/** Where a search is worth making: the patches joined to the pilot's whose lowest ground is under a straight glide, and a rim. */
export function* extentOf(
    store: ElevationStore,
    pilot: Pilot,
    sink: Sink,
    reading: Reading,
    rangeM: number,
): Job<Extent> {
    const widthM = PATCH_HEIGHT_M * Math.cos(pilot.lat * RAD)
    const x0 = blockX(pilot.lon) * PATCHES
    const y0 = blockY(pilot.lat) * PATCHES
    const aside = Math.min(MOST_PATCHES_ASIDE, Math.ceil(rangeM / widthM))
    const along = Math.ceil(rangeM / PATCH_HEIGHT_M)
    const left = Math.floor(x0) - aside - 1
    const top = Math.floor(y0) - along - 1
    const columns = 2 * aside + 3
    const rows = 2 * along + 3

    const isEntered = (i: number, j: number): boolean => {
        if (i < 1 || j < 1 || i > columns - 2 || j > rows - 2) return false
        const x = left + i
        const y = top + j
        // To the patch's nearest point.
        const eastM = (x > x0 ? x - x0 : x + 1 < x0 ? x + 1 - x0 : 0) * widthM
        const southM =
            (y > y0 ? y - y0 : y + 1 < y0 ? y + 1 - y0 : 0) * PATCH_HEIGHT_M
        const altitudeM = pilot.altitudeM - sink(eastM, -southM)
        const { patches, floors } = blockOfPatch(store, x, y)
        if (patches !== PATCHES && reading === 'highest') return false
        const floor =
            floors[
                patches === PATCHES
                    ? (y % PATCHES) * PATCHES + (x % PATCHES)
                    : 0
            ]
        return altitudeM > floor / 2 && altitudeM > LOWEST_GROUND_M
    }

    const isSeen = new Uint8Array(columns * rows)
    const waiting = [(along + 1) * columns + aside + 1]
    const steps = [-1, 1, -columns, columns]
    const box = { west: columns, east: 0, north: rows, south: 0 }
    let entered = 0
    for (let index = 0; index < waiting.length; index++) {
        if (index % PATCHES_PER_STEP === PATCHES_PER_STEP - 1) yield
        const at = waiting[index]
        const i = at % columns
        const j = (at - i) / columns
        if (i < box.west) box.west = i
        if (i > box.east) box.east = i
        if (j < box.north) box.north = j
        if (j > box.south) box.south = j
        if (index > 0 && !isEntered(i, j)) continue
        entered++
        isSeen[at] = 1
        for (let side = 0; side < steps.length; side++) {
            const next = at + steps[side]
            if (!isSeen[next]) waiting.push(next)
            isSeen[next] = 1
        }
    }
    return {
        west: left + box.west,
        north: top + box.north,
        wide: box.east - box.west + 1,
        high: box.south - box.north + 1,
        entered,
    }
}
