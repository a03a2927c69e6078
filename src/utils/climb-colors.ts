export interface ClimbBand {
    /** The band starts here, in m/s. */
    fromMs: number
    color: string
}

/**
 * The one colour scale for climb, from strong sink to strong lift: cool below
 * zero and warm above, with no green for red to be mistaken for. All are middle
 * tones, which stand out on a light map and on a dark one. A wing in still air
 * sinks at about 1.1 m/s, so an ordinary glide stays in one band.
 */
export const CLIMB_BANDS: readonly ClimbBand[] = [
    { fromMs: -Infinity, color: '#6a5cf0' },
    { fromMs: -2.5, color: '#2380e8' },
    { fromMs: -0.6, color: '#1ba3b0' },
    { fromMs: 0.2, color: '#c99a00' },
    { fromMs: 1, color: '#ee7411' },
    { fromMs: 2, color: '#e8352b' },
    { fromMs: 3.5, color: '#d926b0' },
]

/** An unknown climb is drawn like level flight. */
const LEVEL_BAND = 2

/** The index in `CLIMB_BANDS` of a climb rate. */
export const climbBand = (climbMs: number | null): number => {
    if (climbMs === null || Number.isNaN(climbMs)) return LEVEL_BAND
    let band = CLIMB_BANDS.length - 1
    while (climbMs < CLIMB_BANDS[band].fromMs) band--
    return band
}

/** As `#rrggbb`. */
export const climbColor = (climbMs: number | null): string =>
    CLIMB_BANDS[climbBand(climbMs)].color
