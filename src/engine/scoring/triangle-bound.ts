import { EARTH_RADIUS_M } from '@vario/engine/geo/sphere'
import { FAI_LEG_SHARE } from './rules'
import { arcOver } from './fix-space'
import { type Capsule, leastChord } from './capsule'

// Looked up once, since the phone's engine would do so at every call.
const { abs, max, min, sqrt } = Math

/** For each leg, its greatest length between each pair of ends of two capsules. */
const ENDS = new Float64Array(12)

/** Fills four places of `ENDS`, and returns the greatest of them. */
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
    const widthM = a.radiusM + b.radiusM
    const backBack = sqrt(alike - alikeShift) + widthM
    const backFront = sqrt(unlike - unlikeShift) + widthM
    const frontBack = sqrt(unlike + unlikeShift) + widthM
    const frontFront = sqrt(alike + alikeShift) + widthM
    const chordM = max(backBack, backFront, frontBack, frontFront)
    const arcM = arcOver(chordM)
    const scale = arcM > chordM ? arcM / chordM : 1
    ENDS[at] = backBack * scale
    ENDS[at + 1] = backFront * scale
    ENDS[at + 2] = frontBack * scale
    ENDS[at + 3] = frontFront * scale
    return arcM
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
 * It is 0 if none can be FAI as asked. Once it is clear that none beats `floorM`, any lesser value is returned.
 * The perimeter is convex in
 * each corner, so it is greatest at one of the eight choices of capsule ends.
 */
export const greatestPerimeter = (
    a: Capsule,
    b: Capsule,
    c: Capsule,
    isFai: boolean,
    floorM: number,
): number => {
    const ab = measureLeg(a, b, 0)
    if (isFai && ab <= floorM * FAI_LEG_SHARE) return 0
    const bc = measureLeg(b, c, 4)
    if (isFai && bc <= floorM * FAI_LEG_SHARE) return 0
    const ca = measureLeg(c, a, 8)
    const limitM = isFai ? min(ab, bc, ca) / FAI_LEG_SHARE : ab + bc + ca
    if (limitM <= floorM) return limitM
    const perimeterM = min(
        limitM,
        max(
            ENDS[0] + ENDS[4] + ENDS[8],
            ENDS[0] + ENDS[5] + ENDS[10],
            ENDS[1] + ENDS[6] + ENDS[8],
            ENDS[1] + ENDS[7] + ENDS[10],
            ENDS[2] + ENDS[4] + ENDS[9],
            ENDS[2] + ENDS[5] + ENDS[11],
            ENDS[3] + ENDS[6] + ENDS[9],
            ENDS[3] + ENDS[7] + ENDS[11],
        ),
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
