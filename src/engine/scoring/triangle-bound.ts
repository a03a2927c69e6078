import type { Capsule } from './capsule'
import { EARTH_RADIUS_M } from '@vario/engine/geo/sphere'
import { arcOver } from './fix-space'
import { FAI_LEG_SHARE, TIE_M } from './rules'

// Looked up once, since the phone's engine would do so at every call.
const { abs, max, min, sqrt } = Math

/** For each leg, the chord between each pair of ends of two capsules. */
const ENDS = new Float64Array(12)
/** Three of those added up, for each choice of one end of each capsule. */
const SUMS = new Float64Array(8)

/** Fills four places of `ENDS`, and returns the greatest chord between the capsules. */
const measureLeg = (a: Capsule, b: Capsule, at: number): number => {
    const dx = a.x - b.x
    const dy = a.y - b.y
    const dz = a.z - b.z
    const { halfX: ax, halfY: ay, halfZ: az } = a
    const { halfX: bx, halfY: by, halfZ: bz } = b
    const lessX = ax - bx
    const lessY = ay - by
    const lessZ = az - bz
    const moreX = ax + bx
    const moreY = ay + by
    const moreZ = az + bz
    // A hair more, or rounding could take a square of nothing below zero.
    const square = (dx * dx + dy * dy + dz * dz) * (1 + 1e-13)
    const alike = square + lessX * lessX + lessY * lessY + lessZ * lessZ
    const unlike = square + moreX * moreX + moreY * moreY + moreZ * moreZ
    const alikeShift = 2 * (dx * lessX + dy * lessY + dz * lessZ)
    const unlikeShift = 2 * (dx * moreX + dy * moreY + dz * moreZ)
    return (
        max(
            (ENDS[at] = sqrt(alike - alikeShift)),
            (ENDS[at + 1] = sqrt(unlike - unlikeShift)),
            (ENDS[at + 2] = sqrt(unlike + unlikeShift)),
            (ENDS[at + 3] = sqrt(alike + alikeShift)),
        ) +
        a.radiusM +
        b.radiusM
    )
}

/**
 * The greatest sum of three chords, after `measureLeg`. It is convex in each
 * corner, so it is greatest at one of the eight choices of capsule ends. There a
 * radius adds twice itself at a sharp corner, and next to nothing at a flat one.
 */
const greatestSum = (
    aM: number,
    bM: number,
    cM: number,
    floorM: number,
): number => {
    const sharpM = 2 * (aM + bM + cM)
    // The widest choice goes first, which rules most of the others out.
    let widest = 0
    let widestM = 0
    for (let ends = 0; ends < 8; ends++) {
        const sumM = (SUMS[ends] =
            ENDS[ends >> 1] +
            ENDS[4 + (ends & 3)] +
            ENDS[8 + ((ends & 1) << 1) + (ends >> 2)])
        if (sumM <= widestM) continue
        widest = ends
        widestM = sumM
    }
    if (widestM + sharpM <= floorM) return widestM + sharpM
    let mostM = 0
    for (let flips = 0; flips < 8; flips++) {
        const ends = widest ^ flips
        const sumM = SUMS[ends]
        let boundM = sumM + sharpM
        if (boundM <= mostM) continue
        if (boundM > floorM) {
            const ab = ENDS[ends >> 1]
            const bc = ENDS[4 + (ends & 3)]
            const ca = ENDS[8 + ((ends & 1) << 1) + (ends >> 2)]
            // The slope at each corner, by the half-angle rule, and the most that the legs' turning adds to that.
            const gainM =
                aM * sqrt(abs(sumM * (sumM - 2 * bc)) / (ab * ca)) +
                bM * sqrt(abs(sumM * (sumM - 2 * ca)) / (ab * bc)) +
                cM * sqrt(abs(sumM * (sumM - 2 * ab)) / (bc * ca)) +
                (((aM + bM) * (aM + bM)) / ab +
                    ((bM + cM) * (bM + cM)) / bc +
                    ((cM + aM) * (cM + aM)) / ca) /
                    2
            if (gainM < sharpM) boundM = sumM + gainM
        }
        if (boundM > mostM) mostM = boundM
    }
    return mostM
}

/** The flattest FAI triangle, with legs of 28, 28 and 44 %, is this share of its perimeter wide. */
const FAI_WIDTH_SHARE = sqrt(FAI_LEG_SHARE ** 2 - (0.5 - FAI_LEG_SHARE) ** 2)

/** How wide three clusters are together, measured across the line from `a` to `b`. */
const widthAcross = (a: Capsule, b: Capsule, c: Capsule): number => {
    const dx = a === b ? a.halfX : b.x - a.x
    const dy = a === b ? a.halfY : b.y - a.y
    const dz = a === b ? a.halfZ : b.z - a.z
    let nx = dy * a.z - dz * a.y
    let ny = dz * a.x - dx * a.z
    let nz = dx * a.y - dy * a.x
    const length = sqrt(nx * nx + ny * ny + nz * nz)
    // Under a millimetre apart, they point nowhere.
    if (length < 1e-3 * EARTH_RADIUS_M) return Infinity
    nx /= length
    ny /= length
    nz /= length
    const reachA = abs(nx * a.halfX + ny * a.halfY + nz * a.halfZ) + a.radiusM
    const reachB = abs(nx * b.halfX + ny * b.halfY + nz * b.halfZ) + b.radiusM
    const reachC = abs(nx * c.halfX + ny * c.halfY + nz * c.halfZ) + c.radiusM
    const offsetC = abs(nx * c.x + ny * c.y + nz * c.z)
    return max(reachA + reachB, max(reachA, reachB) + offsetC + reachC)
}

/** The other two legs of an FAI triangle are at most this many times any one. */
const OTHER_LEGS = (1 - FAI_LEG_SHARE) / FAI_LEG_SHARE

/**
 * Whether the leg from `a` to `b`, which `measureLeg` put at `at`, can be long
 * enough for FAI. The other two are no shorter than their shadows on the lines
 * between the centres, so each corner takes one place for all three legs.
 */
const canHoldShare = (
    a: Capsule,
    b: Capsule,
    c: Capsule,
    at: number,
    curveM: number,
): boolean => {
    const { x, y, z } = c
    const ax = x - a.x
    const ay = y - a.y
    const az = z - a.z
    const bx = x - b.x
    const by = y - b.y
    const bz = z - b.z
    const fromA = sqrt(ax * ax + ay * ay + az * az)
    const fromB = sqrt(bx * bx + by * by + bz * bz)
    if (fromA === 0 || fromB === 0) return true
    const leanA = (ax * a.halfX + ay * a.halfY + az * a.halfZ) / fromA
    const leanB = (bx * b.halfX + by * b.halfY + bz * b.halfZ) / fromB
    const cx = ax / fromA + bx / fromB
    const cy = ay / fromA + by / fromB
    const cz = az / fromA + bz / fromB
    const radiiM = a.radiusM + b.radiusM
    const allowedM = max(
        OTHER_LEGS * ENDS[at] - leanA - leanB,
        OTHER_LEGS * ENDS[at + 1] - leanA + leanB,
        OTHER_LEGS * ENDS[at + 2] + leanA - leanB,
        OTHER_LEGS * ENDS[at + 3] + leanA + leanB,
    )
    const sparedM =
        radiiM +
        abs(cx * c.halfX + cy * c.halfY + cz * c.halfZ) +
        c.radiusM * sqrt(cx * cx + cy * cy + cz * cz)
    return (
        allowedM + OTHER_LEGS * (radiiM + curveM) + TIE_M >=
        fromA + fromB - sparedM
    )
}

/** Where the shortest leg limits an FAI triangle to this share of its legs' sum, `greatestSum` has nothing to add. */
const LOPSIDED_SHARE = 0.9

/**
 * No triangle with a corner in each cluster has a longer perimeter than this.
 * It is 0 if none can be FAI as asked. A bound under `floorM` is not tightened further.
 */
export const greatestPerimeter = (
    a: Capsule,
    b: Capsule,
    c: Capsule,
    isFai: boolean,
    floorM: number,
): number => {
    const chordAb = measureLeg(a, b, 0)
    const ab = arcOver(chordAb)
    if (isFai && ab <= floorM * FAI_LEG_SHARE) return ab / FAI_LEG_SHARE
    const chordBc = measureLeg(b, c, 4)
    const bc = arcOver(chordBc)
    if (isFai && bc <= floorM * FAI_LEG_SHARE) return bc / FAI_LEG_SHARE
    const chordCa = measureLeg(c, a, 8)
    const ca = arcOver(chordCa)
    let limitM = isFai ? min(ab, bc, ca) / FAI_LEG_SHARE : ab + bc + ca
    if (limitM <= floorM) return limitM
    const sumM = ab + bc + ca
    if (isFai) {
        const isPossible =
            ab <= bc && ab <= ca
                ? canHoldShare(a, b, c, 0, ab - chordAb)
                : bc <= ca
                  ? canHoldShare(b, c, a, 4, bc - chordBc)
                  : canHoldShare(c, a, b, 8, ca - chordCa)
        if (!isPossible) return 0
    }
    if (isFai && sumM <= EARTH_RADIUS_M) {
        let acrossM = 0
        if (ab >= bc && ab >= ca) acrossM = widthAcross(a, b, c)
        else acrossM = bc >= ca ? widthAcross(b, c, a) : widthAcross(c, a, b)
        // The margin covers the earth's curvature.
        const margin = 1 + (sumM / EARTH_RADIUS_M) ** 2
        limitM = min(limitM, (margin * acrossM) / FAI_WIDTH_SHARE)
        if (limitM <= floorM) return limitM
    }
    if (isFai && limitM < LOPSIDED_SHARE * sumM) return limitM
    const curveM = sumM - chordAb - chordBc - chordCa
    return min(
        limitM,
        curveM + greatestSum(a.radiusM, b.radiusM, c.radiusM, floorM - curveM),
    )
}
