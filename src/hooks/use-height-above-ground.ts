// PLACEHOLDER
export const useHeightAboveGround = (): {
    heightM: number
    certain: boolean
} | null => null
