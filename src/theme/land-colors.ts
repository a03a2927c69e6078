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
    water: [104, 168, 218],
    haze: [196, 216, 234],
    shadow: [30, 48, 72],
    above: [158, 108, 62],
    near: [244, 212, 96],
}

/** The same land at dusk, dark enough for the bright lines and numbers drawn over it. */
export const DUSK_LAND: LandColors = {
    tints: [
        [0, [76, 106, 72]],
        [400, [70, 106, 66]],
        [900, [60, 98, 64]],
        [1500, [94, 114, 70]],
        [2000, [128, 120, 88]],
        [2500, [128, 122, 116]],
        [3000, [152, 152, 158]],
        [3400, [190, 196, 208]],
    ],
    water: [38, 84, 130],
    haze: [66, 88, 120],
    shadow: [4, 8, 18],
    above: [122, 70, 26],
    near: [184, 156, 40],
}

export const cssColor = (color: Rgb): string =>
    `rgb(${color.map(Math.round).join(',')})`

/** From the top of the view down to the horizon. */
export const skyColors = (
    isDark: boolean,
): [zenith: string, horizon: string] =>
    isDark ? ['#0a1426', '#5a7096'] : ['#6aa9e4', '#e2eef8']
