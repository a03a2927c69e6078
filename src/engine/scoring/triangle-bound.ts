import { EARTH_RADIUS_M } from '@vario/engine/geo/sphere'
import { FAI_LEG_SHARE } from './rules'
import { arcOver } from './fix-space'
import { type Capsule, leastChord } from './capsule'

// Looked up once, since the phone's engine would do so at every call.
const { abs, max, min, sqrt } = Math

/** For each leg, the chord between each pair of ends of two capsules. */
const ENDS = new Float64Array(12)

/** Fills four places of `ENDS`, and returns the greatest chord between the capsules. */
const measureLeg = (a: Capsule, b: Capsule, at: number): number => {
    const dx = a.x - b.x
    const dy = a.y - b.y
    const dz = a.z - b.z
    const lessX = a.halfX - b.halfX
    const lessY = a.halfY - b.halfY
    const lessZ = a.halfZ - b.halfZ
    const moreX = a.halfX + b.halfX
    const moreY = a.halfY + b.halfY
    const moreZ = a.halfZ + b.halfZ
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
    let mostM = 0
    for (let ends = 0; ends < 8; ends++) {
        const ab = ENDS[ends >> 1]
        const bc = ENDS[4 + (ends & 3)]
        const ca = ENDS[8 + ((ends & 1) << 1) + (ends >> 2)]
        const sumM = ab + bc + ca
        let boundM = sumM + sharpM
        if (boundM <= mostM) continue
        if (boundM > floorM) {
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

const leastLeg = (a: Capsule, b: Capsule): number => {
    const chordM = leastChord(a, b)
    return chordM > 0 ? arcOver(chordM) : 0
}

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
    const limitM = isFai ? min(ab, bc, ca) / FAI_LEG_SHARE : ab + bc + ca
    if (limitM <= floorM) return limitM
    const curveM = ab + bc + ca - chordAb - chordBc - chordCa
    const perimeterM = min(
        limitM,
        curveM + greatestSum(a.radiusM, b.radiusM, c.radiusM, floorM - curveM),
    )
    if (!isFai || perimeterM <= floorM) return perimeterM

    const marginM = ab + bc + ca
    let acrossM = 0
    if (ab >= bc && ab >= ca) acrossM = widthAcross(a, b, c)
    else acrossM = bc >= ca ? widthAcross(b, c, a) : widthAcross(c, a, b)
    // The margin covers the earth's curvature.
    let widthLimitM =
        (acrossM / FAI_WIDTH_SHARE) * (1 + (marginM / EARTH_RADIUS_M) ** 2)
    if (marginM > EARTH_RADIUS_M) widthLimitM = Infinity
    if (widthLimitM <= floorM) return widthLimitM

    const leastAb = leastLeg(a, b)
    const leastBc = leastLeg(b, c)
    const leastCa = leastLeg(c, a)
    const others = (1 - FAI_LEG_SHARE) / FAI_LEG_SHARE
    const canBeFai =
        others * ab >= leastBc + leastCa &&
        others * bc >= leastCa + leastAb &&
        others * ca >= leastAb + leastBc
    return canBeFai ? min(perimeterM, widthLimitM) : 0
}
