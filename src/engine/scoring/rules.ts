/** A triangle counts once its gap is within this share of its perimeter. */
export const CLOSING_SHARE = 0.2
/** Within this share, it earns XContest's higher multiplier. */
export const TIGHT_CLOSING_SHARE = 0.05
/** The least share of the perimeter that each leg of an FAI triangle has. */
export const FAI_LEG_SHARE = 0.28

/** XContest's points per kilometre of a triangle. */
export const triangleMultiplier = (
    isFai: boolean,
    isTight: boolean,
): number => {
    if (isFai) return isTight ? 1.6 : 1.4
    return isTight ? 1.4 : 1.2
}

export const hasFaiShape = (ab: number, bc: number, ca: number): boolean =>
    Math.min(ab, bc, ca) >= FAI_LEG_SHARE * (ab + bc + ca)

/** Routes within a centimetre are a tie; an IGC file holds positions to 1.85 m. */
export const TIE_M = 0.01
