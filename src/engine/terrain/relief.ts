import type { HeightGrid } from '@vario/types/terrain'
import type { Job } from '@vario/engine/job'
import type { Picture } from './picture'
import { type LandColors, type Rgb, lightOn, lit, mix, tintAt } from './tints'
import { METRES_PER_DEGREE, RAD } from '@vario/engine/geo/sphere'

const LIGHTS = 15
/** The elevations at which the tint changes; with the three kinds below they fill a palette of 255. */
const BANDS_M = [
    150, 300, 450, 600, 800, 1000, 1250, 1500, 1800, 2100, 2500, 2900, 3300,
]
const NEAR = BANDS_M.length + 1
const ABOVE = NEAR + 1
const WATER = ABOVE + 1
const NOTHING = 255

const HATCH_PIXELS = 5
const HATCH_LIGHTS = 2
const SLOPE_BASE_M = 50
const BAND_STEP_M = 50
const BAND_OF = new Uint8Array(9000 / BAND_STEP_M + 1).map(
    (_, step) => BANDS_M.filter(bandM => bandM <= step * BAND_STEP_M).length,
)

/** Lets the base map's roads and towns show through. */
const OPACITY = 225

export interface Relief {
    grid: HeightGrid
    /** A palette entry for each sample: its tint and its light. */
    pixels: Uint8Array
    highestM: number
}

/** Shades a grid as maps do, with the sun in the north-west. */
export function* shadeRelief(grid: HeightGrid): Job<Relief> {
    const { bounds, columns, rows, heights, water } = grid
    const rowM =
        ((bounds.north - bounds.south) * METRES_PER_DEGREE) / (rows - 1)
    const columnM =
        ((bounds.east - bounds.west) *
            METRES_PER_DEGREE *
            Math.cos(((bounds.north + bounds.south) / 2) * RAD)) /
        (columns - 1)
    // Slopes flatten when they are measured over a longer base, so a wider map exaggerates more.
    const boost = Math.max(1.2, Math.sqrt(rowM / 70))
    // Over less than a cell, the light would show each cell as a facet.
    const base = Math.max(1, Math.round(SLOPE_BASE_M / rowM))
    const pixels = new Uint8Array(columns * rows)
    let highestM = 0
    for (let row = 0; row < rows; row++) {
        const up = Math.min(base, row)
        const down = Math.min(base, rows - 1 - row)
        for (
            let column = 0, at = row * columns;
            column < columns;
            column++, at++
        ) {
            const heightM = heights[at]
            if (heightM > highestM) highestM = heightM
            const left = column < base ? column : base
            const right = column + base < columns ? base : columns - 1 - column
            const east =
                (boost * (heights[at + right] - heights[at - left])) /
                    ((left + right) * columnM) || 0
            const north =
                (boost *
                    (heights[at - up * columns] -
                        heights[at + down * columns])) /
                    ((up + down) * rowM) || 0
            const light = lightOn(
                (north - east) * Math.SQRT1_2,
                east * east + north * north,
            )

            const kind = water[at]
                ? WATER
                : BAND_OF[heightM > 0 ? (heightM / BAND_STEP_M) | 0 : 0]
            pixels[at] =
                heightM >= -Infinity
                    ? kind * LIGHTS + ((light * LIGHTS) | 0)
                    : NOTHING
        }
        yield
    }
    return { grid, pixels, highestM }
}

const HEIGHT_STEP_M = 10

/** The pilot's height to paint with, rounded down. Clear of all the ground, every height gives the same picture, and so the same answer. */
export const paintedHeightM = (
    { highestM }: Relief,
    { altitudeM, marginM }: { altitudeM: number; marginM: number },
): number =>
    HEIGHT_STEP_M *
    Math.min(
        Math.floor(altitudeM / HEIGHT_STEP_M),
        Math.ceil((highestM + marginM) / HEIGHT_STEP_M),
    )

const paletteOf = (colors: LandColors): Picture['palette'] => {
    const kinds: Rgb[] = [0, ...BANDS_M].map(bandM =>
        tintAt(colors, bandM + 100),
    )
    kinds[NEAR] = colors.near
    kinds[ABOVE] = colors.above
    kinds[WATER] = colors.water
    const entries = new Uint8Array(3 * 256)
    kinds.forEach((color, kind) => {
        for (let light = 0; light < LIGHTS; light++) {
            const shaded = lit(colors, color, (light + 0.5) / LIGHTS)
            // A warning keeps its colour in the shade.
            entries.set(
                kind >= NEAR ? mix(shaded, color, 0.25) : shaded,
                3 * (kind * LIGHTS + light),
            )
        }
    })
    const opacities = new Uint8Array(256).fill(OPACITY)
    opacities[NOTHING] = 0
    return { colors: entries, opacities }
}

/** The relief as a picture. With a pilot's height, ground above it or within the margin stands out, and ground that is not surveyed is hatched and never more than near. */
export function* paintRelief(
    { grid, pixels: plain }: Relief,
    colors: LandColors,
    pilot: { altitudeM: number; marginM: number } | null,
): Job<Picture> {
    const { columns, rows, heights, certain } = grid
    const pixels = pilot ? plain.slice() : plain
    if (pilot) {
        const { altitudeM } = pilot
        const nearM = altitudeM - pilot.marginM
        for (let row = 0; row < rows; row++) {
            for (let at = row * columns, end = at + columns; at < end; at++) {
                const heightM = heights[at]
                if (heightM > nearM)
                    pixels[at] =
                        (heightM > altitudeM && certain[at] ? ABOVE : NEAR) *
                            LIGHTS +
                        (pixels[at] % LIGHTS)
                if (
                    !certain[at] &&
                    (at - row * columns + row) % HATCH_PIXELS === 0 &&
                    pixels[at] !== NOTHING
                )
                    pixels[at] -= Math.min(HATCH_LIGHTS, pixels[at] % LIGHTS)
            }
            if (row % 8 === 0) yield
        }
    }
    return { width: columns, height: rows, pixels, palette: paletteOf(colors) }
}
