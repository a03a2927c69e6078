import type { Job } from '@vario/engine/job'
import { VOID } from '@vario/engine/terrain/block'

/** How an image's samples lie along one side of its tile. */
export interface Axis {
    count: number
    /** The first sample's distance from the tile's west or north edge, and the next one's from that, in degrees. */
    firstDeg: number
    stepDeg: number
}

/** For each of `size` points from edge to edge: the sample before it, and how far it is towards the next, from 0 to 1. */
const placesOn = (
    { count, firstDeg, stepDeg }: Axis,
    size: number,
): { before: Uint16Array; share: Float32Array } => {
    const before = new Uint16Array(size)
    const share = new Float32Array(size)
    for (let point = 0; point < size; point++) {
        const exact = (point / (size - 1) - firstDeg) / stepDeg
        // Copernicus leaves out the edges that the next tiles have, so the last samples stand in.
        const place = Math.min(
            count - 1,
            Math.max(0, Math.round(exact * 1000) / 1000),
        )
        before[point] = Math.floor(place)
        share[point] = place - before[point]
    }
    return { before, share }
}

const between = (from: number, to: number, share: number): number =>
    from === VOID || to === VOID ? VOID : Math.round(from + (to - from) * share)

/** Brings an image onto the square grid of a tile. Towards the poles, images have fewer columns than rows. */
export function* onSquareGrid(
    samples: Int16Array,
    across: Axis,
    down: Axis,
    size: number,
): Job<Int16Array> {
    const heights = new Int16Array(size * size)
    const columns = placesOn(across, size)
    const rows = placesOn(down, size)
    const isAligned = columns.before.every(
        (before, point) =>
            before === Math.min(point, across.count - 1) &&
            columns.share[point] === 0,
    )
    const rowAt = (row: number): Int16Array =>
        samples.subarray(row * across.count, (row + 1) * across.count)

    for (let row = 0; row < size; row++) {
        let line = rowAt(rows.before[row])
        if (rows.share[row] > 0) {
            const next = rowAt(rows.before[row] + 1)
            line = line.map((from, at) =>
                between(from, next[at], rows.share[row]),
            )
        }
        const output = heights.subarray(row * size, (row + 1) * size)
        if (isAligned) {
            output.set(line.subarray(0, size))
            output.fill(line[line.length - 1], line.length)
        } else
            for (let point = 0; point < size; point++) {
                const at = columns.before[point]
                const share = columns.share[point]
                output[point] =
                    share === 0
                        ? line[at]
                        : between(line[at], line[at + 1], share)
            }
        yield
    }
    return heights
}
