import { resample } from './resample'

const SIDE = 256
/** The tile levels at which a texel of the pattern is one of the picture: about 150, 20 and 2.5 m. */
const LEVELS = [9, 12, 15]

/** A fixed number from −1 to 1 for each lattice point. */
const hash = (x: number, y: number, salt: number): number => {
    let bits = Math.imul(x, 0x27d4eb2d) ^ Math.imul(y + salt, 0x165667b1)
    bits = Math.imul(bits ^ (bits >>> 15), 0x85ebca6b)
    return Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35) / 2 ** 31
}

/** Noise with features of 2 to 16 texels, which repeats without a seam. */
const PATTERN = [16, 32, 64, 128].reduce(
    (sum, cells) => {
        const width = cells + 3
        const span = { first: 1, step: cells / SIDE, count: SIDE }
        const lattice = new Float32Array(width * width).map((_, at) =>
            hash((at % width) % cells, Math.floor(at / width) % cells, cells),
        )
        const octave = resample(lattice, width, span, span)
        const weight = 1.5 / cells ** 0.33
        return sum.map((value, at) => value + weight * octave[at])
    },
    new Float32Array(SIDE * SIDE),
)

/**
 * Texture for ground seen from closer than its survey resolves. It is fixed to the
 * world, so tiles agree with their neighbours and their parents. `left` and `top`
 * count texels at `level`.
 */
export const grainOf = (
    left: number,
    top: number,
    level: number,
    side: number,
): Float32Array => {
    const grain = new Float32Array(side * side)
    for (const native of LEVELS) {
        const step = 2 ** (native - level)
        // Much finer than a texel it would only flicker, and much wider it is flat.
        if (step > 4 || step < 1 / 32) continue
        const weight = (step > 2 ? 0.3 : 0.6) * (step < 1 / 8 ? 0.5 : 1)
        const x0 = (((left + 0.5) * step) % SIDE) + SIDE
        const y0 = (((top + 0.5) * step) % SIDE) + SIDE
        for (let row = 0, at = 0; row < side; row++) {
            const y = y0 + row * step
            const south = y - (y | 0)
            const upper = (y & (SIDE - 1)) * SIDE
            const lower = ((y + 1) & (SIDE - 1)) * SIDE
            for (let column = 0; column < side; column++, at++) {
                const x = x0 + column * step
                const east = x - (x | 0)
                const a = x & (SIDE - 1)
                const b = (x + 1) & (SIDE - 1)
                const above =
                    PATTERN[upper + a] * (1 - east) + PATTERN[upper + b] * east
                const below =
                    PATTERN[lower + a] * (1 - east) + PATTERN[lower + b] * east
                grain[at] += weight * (above + (below - above) * south)
            }
        }
    }
    return grain
}
