import type { ElevationStore } from './elevation-store'
import type { Job } from '@vario/engine/job'
import type { LatLon } from '@vario/types/geo'
import { UNKNOWN } from './block'
import { blockKey, blockX, blockY } from './lattice'
import { travel, wrap180 } from '@vario/engine/geo/sphere'

/** What to do with the ground under a ray. Distances are metres from the ray's start. */
export interface GroundVisitor {
    /** True when a stretch whose ground is nowhere above `peakM` is of no interest. */
    skips(fromM: number, toM: number, peakM: number, certain: boolean): boolean
    /** A stretch of evenly sloping ground; its heights are NaN where unknown. True ends the walk. */
    slope(
        fromM: number,
        toM: number,
        fromElevM: number,
        toElevM: number,
        certain: boolean,
    ): boolean
}

/** Over this length a straight line on the grid strays under 15 cm from the great circle, up to 60° of latitude. */
const LEG_M = 2000
/** Looks just past a border, to tell which cell the ray enters. */
const NUDGE_M = 1e-4

/** About a centimetre: far more than rounding moves a point. */
const EDGE_DEG = 1e-7

const sidesOf = (deg: number): number[] =>
    Math.abs(deg - Math.round(deg)) < EDGE_DEG
        ? [Math.round(deg) + EDGE_DEG, Math.round(deg) - EDGE_DEG]
        : [deg]

/** A point on the edge of a tile belongs to the side that is surveyed. */
const offEdge = (store: ElevationStore, point: LatLon): LatLon => {
    const lats = sidesOf(point.lat)
    const lons = sidesOf(point.lon)
    if (lats.length + lons.length === 2) return point
    return (
        lats
            .flatMap(lat => lons.map(lon => ({ lat, lon })))
            .find(({ lat, lon }) => store.groundAt(lat, lon)?.certain) ?? point
    )
}

const walkLeg = (
    store: ElevationStore,
    from: LatLon,
    to: LatLon,
    startM: number,
    endM: number,
    visitor: GroundVisitor,
): boolean => {
    // In blocks, and blocks a metre. A ray along a grid line gets a tiny slant in place of a division by zero.
    const x0 = blockX(from.lon)
    const y0 = blockY(from.lat)
    const dx =
        (blockX(from.lon + wrap180(to.lon - from.lon)) - x0) /
            (endM - startM) || 1e-18
    const dy = (blockY(to.lat) - y0) / (endM - startM) || 1e-18
    const aheadX = dx > 0 ? 1 : 0
    const aheadY = dy > 0 ? 1 : 0
    let key = -1
    let block = store.blockAt(0)
    let patchEndM = startM

    for (let atM = startM; atM < endM;) {
        const probeM = atM + NUDGE_M
        const x = x0 + dx * (probeM - startM)
        const y = y0 + dy * (probeM - startM)
        const column = x | 0
        const row = y | 0
        const here = blockKey(column, row)
        if (here !== key) block = store.blockAt((key = here))

        if (probeM >= patchEndM) {
            const { patches } = block
            const u = (x - column) * patches
            const v = (y - row) * patches
            const i = u | 0
            const j = v | 0
            const toSide = (i + aheadX - u) / patches / dx
            const toEnd = (j + aheadY - v) / patches / dy
            patchEndM = probeM + (toSide < toEnd ? toSide : toEnd)
            if (patchEndM > endM) patchEndM = endM
            const peak = block.peaks[j * patches + i]
            if (visitor.skips(atM, patchEndM, peak >> 1, (peak & 1) === 0)) {
                atM = patchEndM
                continue
            }
        }

        const { cells, samples } = block
        const i = ((x - column) * cells) | 0
        const j = ((y - row) * cells) | 0
        const du = dx * cells
        const dv = dy * cells
        const u = (x - column) * cells - i - du * NUDGE_M
        const v = (y - row) * cells - j - dv * NUDGE_M
        const toSide = (aheadX - u) / du
        const toEnd = (aheadY - v) / dv
        let span = toSide < toEnd ? toSide : toEnd
        if (span < NUDGE_M) span = NUDGE_M
        const toM = atM + span < endM ? atM + span : endM
        span = toM - atM

        const at = j * (cells + 1) + i
        let a = samples[at]
        let b = samples[at + 1]
        let c = samples[at + cells + 1]
        let d = samples[at + cells + 2]
        const certain = ((a | b | c | d) & 1) === 0
        if (!certain && Math.min(a, b, c, d) === UNKNOWN) a = b = c = d = NaN

        // The cell is a roof of two planes that meet on its higher diagonal.
        // Bilinear heights would sag by half where a thin ridge runs corner to corner.
        const falling = a + d >= b + c
        const first = falling
            ? a + (b - a) * u + (d - b) * v
            : a + (b - a) * u + (c - a) * v
        const firstRate = (b - a) * du + (falling ? d - b : c - a) * dv
        const second = falling
            ? a + (d - c) * u + (c - a) * v
            : d + (c - d) * (1 - u) + (b - d) * (1 - v)
        const secondRate = (d - c) * du + (falling ? c - a : d - b) * dv
        const firstEnd = first + firstRate * span
        const secondEnd = second + secondRate * span
        let fromElevM = (first < second ? first : second) / 2
        const crest = (second - first) / (firstRate - secondRate)
        if (crest > 0 && crest < span) {
            const crestElevM = (first + firstRate * crest) / 2
            if (visitor.slope(atM, atM + crest, fromElevM, crestElevM, certain))
                return true
            atM += crest
            fromElevM = crestElevM
        }
        const toElevM = (firstEnd < secondEnd ? firstEnd : secondEnd) / 2
        if (visitor.slope(atM, toM, fromElevM, toElevM, certain)) return true
        atM = toM
    }
    return false
}

/**
 * Shows `visitor` the ground under a great circle. It goes from cell border to
 * cell border and not in steps of a length, so no ridge is too thin for it.
 */
export function* walkGround(
    store: ElevationStore,
    from: LatLon,
    bearing: number,
    lengthM: number,
    visitor: GroundVisitor,
): Job<void> {
    let legStart = offEdge(store, from)
    for (let startM = 0; startM < lengthM; startM += LEG_M) {
        const endM = Math.min(lengthM, startM + LEG_M)
        const legEnd = offEdge(store, travel(from, bearing, endM))
        if (walkLeg(store, legStart, legEnd, startM, endM, visitor)) return
        legStart = legEnd
        yield
    }
}
