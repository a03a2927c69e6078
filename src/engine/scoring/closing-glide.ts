import type { ClosingAdvice } from '@vario/types/score'
import type { ElevationStore } from '@vario/engine/terrain/elevation-store'
import type { Job } from '@vario/engine/job'
import { travel } from '@vario/engine/geo/sphere'
import { type Conditions, judgeGlide } from '@vario/engine/terrain/verdict'

export type ClosingGlide = 'in glide' | 'out of glide' | 'glide unsure'

/** Whether the wing makes the nearest point of the next closing circle, judged like a target there. */
export function* judgeClosing(
    store: ElevationStore,
    conditions: Conditions | null,
    advice: Pick<ClosingAdvice, 'bearingDeg' | 'next'> | null,
): Job<ClosingGlide> {
    if (!conditions || !advice?.next) return 'glide unsure'
    const { bearingDeg, next } = advice
    const edge = travel(conditions.pilot, bearingDeg, 1000 * next.toGoKm)
    const { verdict } = yield* judgeGlide(store, conditions, edge)
    if (verdict === 'clear') return 'in glide'
    return verdict === 'short' || verdict === 'ridge'
        ? 'out of glide'
        : 'glide unsure'
}
