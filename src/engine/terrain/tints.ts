export type Rgb = readonly [red: number, green: number, blue: number]

/** The colours of the land in one theme. */
export interface LandColors {
    /** By rising elevation in metres. */
    tints: readonly (readonly [elevM: number, color: Rgb])[]
    water: Rgb
    /** What far ground fades into. */
    haze: Rgb
    /** What a slope turned from the sun darkens towards. */
    shadow: Rgb
    /** Ground above the pilot, and ground within the margin below. */
    above: Rgb
    near: Rgb
}

export const mix = (from: Rgb, to: Rgb, share: number): Rgb => [
    from[0] + (to[0] - from[0]) * share,
    from[1] + (to[1] - from[1]) * share,
    from[2] + (to[2] - from[2]) * share,
]

export const tintAt = ({ tints }: LandColors, elevM: number): Rgb => {
    const next = tints.findIndex(([stopM]) => stopM > elevM)
    if (next <= 0) return tints[next === 0 ? 0 : tints.length - 1][1]
    const [lowM, low] = tints[next - 1]
    const [highM, high] = tints[next]
    return mix(low, high, (elevM - lowM) / (highM - lowM))
}

/** The light on level ground, which leaves room for slopes that face the sun. */
const LEVEL_LIGHT = 0.68
const HIGHLIGHT: Rgb = [255, 250, 232]

/** A colour under `light`, from 0 (turned from the sun) to 1 (facing it). */
export const lit = (colors: LandColors, color: Rgb, light: number): Rgb =>
    light < LEVEL_LIGHT
        ? mix(color, colors.shadow, 0.85 * (1 - light / LEVEL_LIGHT))
        : mix(
              color,
              HIGHLIGHT,
              (0.3 * (light - LEVEL_LIGHT)) / (1 - LEVEL_LIGHT),
          )

/** The light on a slope that rises by `toSun` towards the sun, and whose steepest rise is √`steepness`. */
export const lightOn = (toSun: number, steepness: number): number => {
    const facing = (LEVEL_LIGHT - 0.73 * toSun) / Math.sqrt(1 + steepness)
    if (facing >= LEVEL_LIGHT) return facing < 0.999 ? facing : 0.999
    // The shade deepens on past the sun's edge, so that a north face keeps its shape.
    const share = facing > -1 ? (1 + facing) / (1 + LEVEL_LIGHT) : 0
    return LEVEL_LIGHT * share * share
}
