import type { Thresholds, ToneZone } from '@vario/types/sound'

/** Keeps a climb that hovers at a threshold from switching its tone on and off. */
export const HYSTERESIS_MS = 0.05

/** A tone starts exactly at its threshold. One that is sounding (`before`) stops just past it. */
export const toneZone = (
    { liftMs, preLiftMs, sinkMs }: Thresholds,
    climbMs: number | null,
    before: ToneZone = 'silence',
): ToneZone => {
    if (climbMs === null || !Number.isFinite(climbMs)) return 'silence'
    if (climbMs >= liftMs) return 'lift'
    if (climbMs <= sinkMs) return 'sink'
    if (before === 'lift' && climbMs > liftMs - HYSTERESIS_MS) return 'lift'
    if (climbMs >= preLiftMs) return 'preLift'
    if (before === 'preLift' && climbMs > preLiftMs - HYSTERESIS_MS)
        return 'preLift'
    if (before === 'sink' && climbMs < sinkMs + HYSTERESIS_MS) return 'sink'
    return 'silence'
}
