import type { ClosingAdvice } from '@vario/types/score'
import { findOutlook } from '@vario/engine/terrain/outlook'
import { runJob } from '@vario/services/core/jobs'
import { runtime } from '@vario/services/data/instance'
import { travel } from '@vario/engine/geo/sphere'
import { useLiveResult } from '@vario/hooks/terrain-view/use-live-result'
import { useSituation } from '@vario/hooks/terrain-view/use-situation'

export type ClosingGlide = 'in glide' | 'out of glide' | 'glide unsure'

const REFRESH_MS = 5000

/** Whether the wing makes the nearest point of the next closing circle, judged like a target there. Null with no circle to reach. */
export const useClosingGlide = (
    advice: ClosingAdvice | null,
): ClosingGlide | null => {
    const situation = useSituation()
    const next = advice?.next
    const judge = async (signal: AbortSignal): Promise<ClosingGlide> => {
        if (!situation || !next) return 'glide unsure'
        const edge = travel(
            situation.pilot,
            advice.bearingDeg,
            1000 * next.toGoKm,
        )
        const { glide } = await runJob(
            findOutlook(runtime.elevation.store, {
                ...situation,
                flownRatio: null,
                target: { ...edge, name: '', elevM: null, kind: 'point' },
            }),
            signal,
        )
        if (glide?.verdict === 'clear') return 'in glide'
        return glide?.verdict === 'short' || glide?.verdict === 'ridge'
            ? 'out of glide'
            : 'glide unsure'
    }
    return useLiveResult(next ? judge : null, {
        subject: next?.share,
        everyMs: REFRESH_MS,
    })
}
