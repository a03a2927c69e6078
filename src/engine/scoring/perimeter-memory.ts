import type { Cluster } from './cluster'

/** 1.3 MB. A newer bound takes the place of an older one, so nothing is ever allocated or cleared. */
const SLOTS = 2 ** 16

const { imul, max, min } = Math

/**
 * The greatest perimeters that searches have proved for three clusters. They
 * hold wherever the pilot flies next, so an update need not prove them again.
 */
export class PerimeterMemory {
    private readonly ids = new Int32Array(3 * SLOTS)
    private readonly metres = new Float64Array(SLOTS)

    /** Infinity where nothing is remembered. */
    recall({ id: a }: Cluster, { id: b }: Cluster, { id: c }: Cluster): number {
        const { ids } = this
        const slot = slotOf(a, b, c)
        return ids[3 * slot] === a + b + c &&
            ids[3 * slot + 1] === min(a, b, c) &&
            ids[3 * slot + 2] === max(a, b, c)
            ? this.metres[slot]
            : Infinity
    }

    keep(
        { id: a }: Cluster,
        { id: b }: Cluster,
        { id: c }: Cluster,
        perimeterM: number,
    ): void {
        const slot = slotOf(a, b, c)
        this.ids[3 * slot] = a + b + c
        this.ids[3 * slot + 1] = min(a, b, c)
        this.ids[3 * slot + 2] = max(a, b, c)
        this.metres[slot] = perimeterM
    }
}

/** A multiplicative hash that is the same in any order. */
const slotOf = (a: number, b: number, c: number): number =>
    imul(a * a + b * b + c * c, 0x9e3779b1) >>> 16
