export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const
export const corner = { s: 6, m: 10, l: 16 } as const
export const typeSize = {
    caption: 13,
    body: 16,
    heading: 18,
    title: 22,
    figure: 28,
} as const
export const typeWeight = { plain: '400', strong: '700', heavy: '900' } as const

/** The smallest target on the ground, and in flight. */
export const touch = { ground: 44, flight: 56 } as const

/** An instrument's label, by the window's shorter side. */
export const labelSizeFor = (side: number): number =>
    side < 380 ? 11 : side < 600 ? 12 : 18

/** Forms and lists stop growing here on a tablet. */
export const READABLE_WIDTH = 720

/** The largest value of an instrument, as a share of the window's shorter side. The vario's number stays above both. */
export const figureShare = { usual: 0.088, leading: 0.13 } as const

/** For the content of a list that fills its screen. */
export const readableList = {
    flexGrow: 1,
    width: '100%',
    maxWidth: READABLE_WIDTH,
    alignSelf: 'center',
} as const
