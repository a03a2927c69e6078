import type { Branch } from './branch-queue'
import type { Cluster } from './cluster'
import { Gap } from './gaps'

const { abs, sqrt } = Math

/**
 * A capsule's width loosens the bound on a perimeter, and its length hardly does.
 * It counts for more where the legs' shares are in question. Tuned on real flights.
 */
const LENGTH_WEIGHT = 0.1
const FAI_LENGTH_WEIGHT = 0.5
/** A cluster that is large beside its legs can make a sharp corner of one that looks flat. Tuned likewise. */
const SWING_WEIGHT = 0.3

const apartM = (p: Cluster, q: Cluster): number => {
    const dx = p.x - q.x
    const dy = p.y - q.y
    const dz = p.z - q.z
    return sqrt(dx * dx + dy * dy + dz * dz)
}

/** From 0 for a corner that is flown straight through, to 1 for a turn straight back. */
const sharpness = (
    sizeM: number,
    inM: number,
    outM: number,
    oppositeM: number,
): number => {
    const bothM = inM + outM
    const share =
        sqrt(abs(bothM * bothM - oppositeM * oppositeM) / (4 * inM * outM)) +
        (SWING_WEIGHT * sizeM) / (inM < outM ? inM : outM)
    return share < 1 ? share : 1
}

const vagueness = (
    { first, last, sizeM, radiusM }: Cluster,
    gap: Gap,
    lengthWeight: number,
    share: number,
): number => {
    // A single fix is not vague at all, and fixes beyond the gap's ends blur the gap too.
    if (sizeM < 0 || (gap !== Gap.NONE && !gap.closes(first, last)))
        return sizeM
    return share * (radiusM + lengthWeight * (sizeM - radiusM))
}

/** The cluster that leaves a branch's bound loosest, which is the one to split. */
export const vaguestOf = (
    { a, b, c, gap }: Branch,
    isFai: boolean,
): Cluster => {
    let ofA: number, ofB: number, ofC: number
    if (isFai) {
        ofA = vagueness(a, gap, FAI_LENGTH_WEIGHT, 1)
        ofB = vagueness(b, gap, FAI_LENGTH_WEIGHT, 1)
        ofC = vagueness(c, gap, FAI_LENGTH_WEIGHT, 1)
    } else {
        const ab = apartM(a, b)
        const bc = apartM(b, c)
        const ca = apartM(c, a)
        ofA = vagueness(a, gap, LENGTH_WEIGHT, sharpness(a.sizeM, ca, ab, bc))
        ofB = vagueness(b, gap, LENGTH_WEIGHT, sharpness(b.sizeM, ab, bc, ca))
        ofC = vagueness(c, gap, LENGTH_WEIGHT, sharpness(c.sizeM, bc, ca, ab))
    }
    if (ofA >= ofB && ofA >= ofC) return a
    return ofB >= ofC ? b : c
}
