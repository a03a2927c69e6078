import type { Bounds } from '@vario/types/geo'
import type { Patch } from './relief'
import type { Rgb } from '@vario/engine/terrain/tints'
import { METRES_PER_DEGREE, RAD } from '@vario/engine/geo/sphere'

const VALLEY: Rgb = [154, 172, 118]
const FOREST: Rgb = [92, 128, 84]
const PASTURE: Rgb = [140, 156, 104]
const ROCK: Rgb = [158, 153, 148]
const SNOW: Rgb = [240, 242, 246]
const WATER: Rgb = [70, 136, 168]
/** Shade is lit by the sky alone, so it is blue. */
const SKYLIGHT: Rgb = [0.36, 0.42, 0.52]
const SUNLIGHT: Rgb = [1.02, 0.93, 0.76]
/** Towards the sun: an afternoon's, in the west-south-west and 37° high, whose side light shows the most shape. */
const SUN = { east: -0.72, north: -0.35, up: 0.6 }
const SNOW_ABOVE_TREES_M = 1100
/** Over the coarse layer's 9 km, a mountain range slopes by a few per cent. */
const COARSE_BOOST = 7

const ramp = (value: number, from: number, to: number): number => {
    const share = (value - from) / (to - from)
    return share < 0 ? 0 : share > 1 ? 1 : share
}

/** About 3,900 m in the tropics, 1,900 m in the Alps and 900 m in southern Norway. */
const treeLineM = (lat: number): number =>
    1900 * ramp(Math.abs(lat), 73, 46) + 2000 * ramp(Math.abs(lat), 46, 29)

export interface Land extends Patch {
    grain: Float32Array
}

/**
 * Turns a tile of the world picture into shaded ground, in place. `land` has one
 * more sample on each side. `share` is how much of the picture's colour gives way.
 */
export const paintLand = (
    pixels: Uint8ClampedArray,
    side: number,
    bounds: Bounds,
    { heights, water, coarse, grain }: Land,
    share: number,
): void => {
    const stepDeg = (bounds.north - bounds.south) / side
    const rowM = stepDeg * METRES_PER_DEGREE
    // Slopes flatten when they are measured over a longer base.
    const boost = Math.max(1, (rowM / 100) ** 0.45)
    const stride = side + 2
    for (let row = 0, to = 0; row < side; row++) {
        const lat = bounds.north - (row + 0.5) * stepDeg
        const perEast = 1 / (2 * rowM * Math.max(0.1, Math.cos(lat * RAD)))
        const perNorth = 1 / (2 * rowM)
        const treesM = treeLineM(lat)
        const end = (row + 2) * stride - 1
        for (let at = end - side; at < end; at++, to += 4) {
            const noise = grain[at]
            const gain =
                coarse[at] > 0.999 ? Math.max(boost, COARSE_BOOST) : boost
            let east = (heights[at + 1] - heights[at - 1]) * perEast * gain
            let north =
                (heights[at - stride] - heights[at + stride]) * perNorth * gain
            // Only part of the boost counts towards cliffs, or whole ranges would turn to rock from afar.
            const slope = Math.sqrt(
                (east * east + north * north) / Math.sqrt(gain),
            )
            const overTreesM = heights[at] - treesM + 170 * noise

            const forest = ramp(slope + 0.22 * noise, 0.1, 0.34)
            const pasture = ramp(overTreesM, -260, -60)
            const rock = Math.max(
                ramp(slope + 0.2 * noise, 0.85 - 0.25 * pasture, 1.1),
                ramp(overTreesM, 450, 850),
            )
            const snow =
                ramp(overTreesM - SNOW_ABOVE_TREES_M, -120, 120) *
                ramp(slope + 0.2 * noise, 1.25, 0.85)
            const wet = ramp(water[at], 0.3, 0.5)
            // Where the world picture is brown, so are the plants.
            const dry = 0.85 * ramp(pixels[to] - pixels[to + 1], 2, 22)

            const rough = 0.06 + 0.22 * forest + 0.5 * rock * (1 - snow)
            east += rough * (grain[at + 1] - grain[at - 1])
            north += rough * (grain[at - stride] - grain[at + stride])
            const up = 1 / Math.sqrt(1 + east * east + north * north)
            const facing = (SUN.up - east * SUN.east - north * SUN.north) * up
            // The light wraps round into the shade, so that slopes there keep their shape.
            const sun = facing > 0.3 ? facing : 0.3 + 0.5 * (facing - 0.3)
            const sky = 0.6 + 0.4 * up
            const mottle = 1 + 0.06 * noise * (1 - snow)

            for (let channel = 0; channel < 3; channel++) {
                const world = pixels[to + channel]
                let color = VALLEY[channel]
                color += (FOREST[channel] - color) * forest
                color += (PASTURE[channel] - color) * pasture
                color += (world - color) * dry
                color += (ROCK[channel] - color) * rock * (1 - 0.5 * dry)
                color += (SNOW[channel] - color) * snow
                color = world + (color * mottle - world) * share
                color *= SKYLIGHT[channel] * sky + SUNLIGHT[channel] * sun
                const sea = world + (WATER[channel] - world) * share
                pixels[to + channel] = color + (sea - color) * wet
            }
        }
    }
}
