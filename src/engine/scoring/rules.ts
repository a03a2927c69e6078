import type {
    ClosingCircle,
    ClosingRule,
    RuleSet,
    RuleSetId,
} from '@vario/types/score'

export const XCONTEST: RuleSet = {
    id: 'xcontest',
    name: 'XContest',
    path: 1,
    closings: [
        { share: 0.2, flat: 1.2, fai: 1.4 },
        { share: 0.05, flat: 1.4, fai: 1.6 },
    ],
    freeGapM: 0,
}

export const FFVL: RuleSet = {
    id: 'ffvl',
    name: 'FFVL',
    path: 1,
    closings: [{ share: 0.05, flat: 1.2, fai: 1.4 }],
    freeGapM: 3000,
}

export const RULE_SETS: Record<RuleSetId, RuleSet> = {
    xcontest: XCONTEST,
    ffvl: FFVL,
}

export const RULE_SET_IDS = Object.keys(RULE_SETS) as RuleSetId[]

/** The least share of the perimeter that each leg of an FAI triangle has. */
export const FAI_LEG_SHARE = 0.28

/** Routes within a centimetre are a tie; an IGC file holds positions to 1.85 m. */
export const TIE_M = 0.01

export const hasFaiShape = (ab: number, bc: number, ca: number): boolean =>
    Math.min(ab, bc, ca) >= FAI_LEG_SHARE * (ab + bc + ca)

export const multiplierUnder = (
    closing: ClosingRule,
    isFai: boolean,
): number => (isFai ? closing.fai : closing.flat)

/** The points per kilometre of a triangle; 0 if it is not closed. */
export const triangleMultiplier = (
    { closings, freeGapM }: RuleSet,
    isFai: boolean,
    perimeterM: number,
    gapM: number,
): number =>
    closings.reduce(
        (most, closing) =>
            gapM <= Math.max(freeGapM, closing.share * perimeterM)
                ? multiplierUnder(closing, isFai)
                : most,
        0,
    )

/** With no gap, these are the most points that a triangle can earn. */
export const trianglePoints = (
    rules: RuleSet,
    isFai: boolean,
    perimeterM: number,
    gapM = 0,
): number =>
    ((perimeterM - (gapM <= rules.freeGapM ? 0 : gapM)) / 1000) *
    triangleMultiplier(rules, isFai, perimeterM, gapM)

/** The gaps at which a triangle's points step up, the widest first. */
export const closingCircles = (
    { closings, freeGapM }: RuleSet,
    perimeterKm: number,
): ClosingCircle[] => {
    const free = { share: null, radiusKm: freeGapM / 1000 }
    const circles = closings
        .map(({ share }) => ({ share, radiusKm: share * perimeterKm }))
        .filter(({ radiusKm }) => radiusKm > free.radiusKm)
    return freeGapM > 0 ? [...circles, free] : circles
}
