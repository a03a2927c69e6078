import type { LandColors, Rgb } from '@vario/engine/terrain/tints'

/** Meadow, forest, pasture, rock and snow, as on a topographic map. */
export const DAY_LAND: LandColors = {
    tints: [
        [0, [176, 204, 146]],
        [400, [158, 192, 124]],
        [900, [118, 164, 102]],
        [1500, [150, 168, 108]],
        [2000, [186, 178, 134]],
        [2500, [178, 170, 160]],
        [3000, [208, 206, 206]],
        [3400, [244, 246, 250]],
    ],
    water: [140, 186, 220],
    haze: [196, 216, 234],
    shadow: [30, 48, 72],
    above: [222, 96, 82],
    near: [246, 190, 70],
}

/** The same land at dusk, dark enough for the bright lines and numbers drawn over it. */
export const DUSK_LAND: LandColors = {
    tints: [
        [0, [58, 84, 60]],
        [400, [54, 86, 56]],
        [900, [48, 80, 56]],
        [1500, [78, 96, 62]],
        [2000, [110, 104, 78]],
        [2500, [112, 108, 104]],
        [3000, [138, 138, 144]],
        [3400, [176, 182, 196]],
    ],
    water: [28, 58, 88],
    haze: [66, 88, 120],
    shadow: [4, 8, 18],
    above: [168, 56, 50],
    near: [190, 136, 30],
}

export const cssColor = (color: Rgb): string =>
    `rgb(${color.map(Math.round).join(',')})`

/** From the top of the view down to the horizon. */
export const skyColors = (
    isDark: boolean,
): [zenith: string, horizon: string] =>
    isDark ? ['#0a1426', '#5a7096'] : ['#6aa9e4', '#e2eef8']
