// PLACEHOLDER
export const useClimbReadings = (): {
    averageMs: number | null
    thermalGainM: number | null
    glideRatio: number | null
    circling: boolean
} => ({
    averageMs: null,
    thermalGainM: null,
    glideRatio: null,
    circling: false,
})
