/** Evenly spaced places along one axis of a grid, counted in its samples. */
export interface Span {
    first: number
    step: number
    count: number
}

/** Catmull-Rom weights: the curve passes through the samples, and shows no facets in the light. */
const weigh = ({ first, step, count }: Span): [Int32Array, Float32Array] => {
    const starts = new Int32Array(count)
    const weights = new Float32Array(4 * count)
    for (let i = 0; i < count; i++) {
        const place = first + i * step
        const f = place - Math.floor(place)
        starts[i] = Math.floor(place) - 1
        weights[4 * i] = f * (f * (1 - 0.5 * f) - 0.5)
        weights[4 * i + 1] = f * f * (1.5 * f - 2.5) + 1
        weights[4 * i + 2] = f * (f * (2 - 1.5 * f) + 0.5)
        weights[4 * i + 3] = 0.5 * f * f * (f - 1)
    }
    return [starts, weights]
}

/** A smooth copy of part of a grid, which must reach one sample before and two past the spans. */
export const resample = (
    grid: Float32Array,
    width: number,
    across: Span,
    down: Span,
): Float32Array => {
    const columns = across.count
    const rows = grid.length / width
    const [lefts, u] = weigh(across)
    const wide = new Float32Array(columns * rows)
    for (let row = 0, to = 0; row < rows; row++) {
        for (let i = 0; i < columns; i++, to++) {
            const at = row * width + lefts[i]
            wide[to] =
                grid[at] * u[4 * i] +
                grid[at + 1] * u[4 * i + 1] +
                grid[at + 2] * u[4 * i + 2] +
                grid[at + 3] * u[4 * i + 3]
        }
    }
    const [tops, v] = weigh(down)
    const result = new Float32Array(columns * down.count)
    for (let j = 0, to = 0; j < down.count; j++) {
        for (let i = 0, at = tops[j] * columns; i < columns; i++, at++, to++) {
            result[to] =
                wide[at] * v[4 * j] +
                wide[at + columns] * v[4 * j + 1] +
                wide[at + 2 * columns] * v[4 * j + 2] +
                wide[at + 3 * columns] * v[4 * j + 3]
        }
    }
    return result
}
