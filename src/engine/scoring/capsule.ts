import { EARTH_RADIUS_M } from '@vario/engine/geo/sphere'
import type { FixSpace } from './fix-space'

const { sqrt } = Math

/** So many fixes tell which way a capsule points. A poor guess costs time, never accuracy. */
const AXIS_SAMPLES = 16
/** A capsule that is this much wider than long was aimed wrong. */
const WIDEST_RATIO = 1.2

/** All that is within `radiusM` of a piece of a line. */
export interface Capsule {
    /** The centre. */
    x: number
    y: number
    z: number
    /** From the centre to one end of the line. */
    halfX: number
    halfY: number
    halfZ: number
    radiusM: number
}

/** No point of `a` has a shorter chord than this to a point of `b`. It may be negative. */
export const leastChord = (a: Capsule, b: Capsule): number => {
    const dx = a.x - b.x
    const dy = a.y - b.y
    const dz = a.z - b.z
    const square = dx * dx + dy * dy + dz * dz
    if (square === 0) return -a.radiusM - b.radiusM
    const leanA = dx * a.halfX + dy * a.halfY + dz * a.halfZ
    const leanB = dx * b.halfX + dy * b.halfY + dz * b.halfZ
    const clear =
        square - (leanA < 0 ? -leanA : leanA) - (leanB < 0 ? -leanB : leanB)
    return clear / sqrt(square) - a.radiusM - b.radiusM
}

/**
 * Fits a capsule around a range of a list of fixes: `aim`, then `measure` and
 * `trim` over the whole range, in runs so that the caller can pause, then `shape`.
 */
export class CapsuleFitter {
    /** Where each fix of the list lies on the axis that it was last measured on. */
    readonly alongM: Float64Array
    /** The extent of the range on its axis. Fractions start as NaN, which keeps the engine from storing them as integers. */
    backM = NaN
    frontM = NaN

    private readonly sideM: Float64Array
    /** A fix of the range, at which the axis and the side are level. */
    private origin = 0
    private outermost = 0
    private axisX = NaN
    private axisY = NaN
    private axisZ = NaN
    private sideX = NaN
    private sideY = NaN
    private sideZ = NaN
    private rightM = NaN
    private leftM = NaN
    /** The greatest square of a chord from the origin, which gives how far the earth curves away. */
    private farthest = NaN
    /** The ends of the line, drawn in as far as the round caps allow. */
    private tailM = NaN
    private headM = NaN

    constructor(
        private readonly space: FixSpace,
        private readonly fixes: Int32Array,
    ) {
        this.alongM = new Float64Array(fixes.length)
        this.sideM = new Float64Array(fixes.length)
    }

    aim(start: number, end: number): void {
        const { fixes } = this
        const { x, y, z } = this.space
        const step = Math.ceil((end - start) / AXIS_SAMPLES)
        // Chords between samples half the range apart, each turned to point the way of their sum so far.
        const apart = (end - start) >> 1
        let sumX = 0
        let sumY = 0
        let sumZ = 0
        for (let at = start; at + apart < end; at += step) {
            const dx = x[fixes[at + apart]] - x[fixes[at]]
            const dy = y[fixes[at + apart]] - y[fixes[at]]
            const dz = z[fixes[at + apart]] - z[fixes[at]]
            const square = dx * dx + dy * dy + dz * dz
            const weight =
                dx * sumX + dy * sumY + dz * sumZ < 0 ? -square : square
            sumX += weight * dx
            sumY += weight * dy
            sumZ += weight * dz
        }
        this.origin = fixes[start + apart]
        // Samples on one spot point nowhere. The two fallbacks cannot both be upright.
        if (!this.level(sumX, sumY, sumZ) && !this.level(1, 0, 0))
            this.level(0, 1, 0)
        this.forget()
    }

    /** Samples can mislead, as when they fall on one spot of every lap. Then this aims at the farthest fix, to measure again. */
    aimsAgain(): boolean {
        if (
            this.rightM - this.leftM <=
            WIDEST_RATIO * (this.frontM - this.backM)
        )
            return false
        const { x, y, z } = this.space
        const { origin, outermost } = this
        this.level(
            x[outermost] - x[origin],
            y[outermost] - y[origin],
            z[outermost] - z[origin],
        )
        this.forget()
        return true
    }

    measure(from: number, to: number): void {
        const {
            fixes,
            alongM,
            sideM,
            axisX,
            axisY,
            axisZ,
            sideX,
            sideY,
            sideZ,
        } = this
        const { x, y, z } = this.space
        const ox = x[this.origin]
        const oy = y[this.origin]
        const oz = z[this.origin]
        let { backM, frontM, leftM, rightM, farthest } = this
        for (let at = from; at < to; at++) {
            const fix = fixes[at]
            const dx = x[fix] - ox
            const dy = y[fix] - oy
            const dz = z[fix] - oz
            const along = (alongM[at] = dx * axisX + dy * axisY + dz * axisZ)
            const side = (sideM[at] = dx * sideX + dy * sideY + dz * sideZ)
            const square = dx * dx + dy * dy + dz * dz
            if (along < backM) backM = along
            if (along > frontM) frontM = along
            if (side < leftM) leftM = side
            if (side > rightM) rightM = side
            if (square > farthest) {
                farthest = square
                this.outermost = fix
            }
        }
        this.backM = backM
        this.frontM = frontM
        this.leftM = leftM
        this.rightM = rightM
        this.farthest = farthest
    }

    trim(from: number, to: number): void {
        const { alongM, sideM } = this
        const halfWidthM = (this.rightM - this.leftM) / 2
        const middleM = this.leftM + halfWidthM
        let tailM = Math.min(this.tailM, this.backM + halfWidthM)
        let headM = Math.max(this.headM, this.frontM - halfWidthM)
        for (let at = from; at < to; at++) {
            const along = alongM[at]
            if (along >= tailM && along <= headM) continue
            const side = sideM[at] - middleM
            const square = halfWidthM * halfWidthM - side * side
            const capM = square > 0 ? sqrt(square) : 0
            if (along + capM < tailM) tailM = along + capM
            if (along - capM > headM) headM = along - capM
        }
        this.tailM = tailM
        this.headM = headM
    }

    /** Writes the result into `capsule`, and returns how far it reaches from its centre. */
    shape(capsule: Capsule): number {
        const { x, y, z } = this.space
        const halfWidthM = (this.rightM - this.leftM) / 2
        const halfDropM = this.farthest / (4 * EARTH_RADIUS_M)
        const halfM = Math.max(0, this.headM - this.tailM) / 2
        const along = (this.headM + this.tailM) / 2
        const side = this.leftM + halfWidthM
        const up = 1 - halfDropM / EARTH_RADIUS_M
        capsule.x = up * x[this.origin] + along * this.axisX + side * this.sideX
        capsule.y = up * y[this.origin] + along * this.axisY + side * this.sideY
        capsule.z = up * z[this.origin] + along * this.axisZ + side * this.sideZ
        capsule.halfX = halfM * this.axisX
        capsule.halfY = halfM * this.axisY
        capsule.halfZ = halfM * this.axisZ
        capsule.radiusM = sqrt(halfWidthM * halfWidthM + halfDropM * halfDropM)
        return halfM + capsule.radiusM
    }

    private forget(): void {
        this.backM = this.frontM = this.leftM = this.rightM = this.farthest = 0
        this.tailM = Infinity
        this.headM = -Infinity
    }

    /** Lays the axis level, towards a direction. False if that is upright or nothing. */
    private level(
        towardsX: number,
        towardsY: number,
        towardsZ: number,
    ): boolean {
        const upX = this.space.x[this.origin] / EARTH_RADIUS_M
        const upY = this.space.y[this.origin] / EARTH_RADIUS_M
        const upZ = this.space.z[this.origin] / EARTH_RADIUS_M
        const crossX = towardsY * upZ - towardsZ * upY
        const crossY = towardsZ * upX - towardsX * upZ
        const crossZ = towardsX * upY - towardsY * upX
        const length = sqrt(crossX * crossX + crossY * crossY + crossZ * crossZ)
        if (length < 1e-3) return false
        this.sideX = crossX / length
        this.sideY = crossY / length
        this.sideZ = crossZ / length
        this.axisX = upY * this.sideZ - upZ * this.sideY
        this.axisY = upZ * this.sideX - upX * this.sideZ
        this.axisZ = upX * this.sideY - upY * this.sideX
        return true
    }
}
