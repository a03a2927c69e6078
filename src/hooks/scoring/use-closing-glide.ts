import { runJob } from '@vario/services/core/jobs'
import { runtime } from '@vario/services/data/instance'
import { useLiveResult } from '@vario/hooks/terrain-view/use-live-result'
import { useReading } from '@vario/hooks/use-reading'
import {
    type ClosingGlide,
    judgeClosing,
} from '@vario/engine/scoring/closing-glide'

const REFRESH_MS = 5000

const judge = (signal: AbortSignal): Promise<ClosingGlide> =>
    runJob(
        judgeClosing(
            runtime.elevation.store,
            runtime.glides.conditions(),
            runtime.scoring.readings.advice.get(),
        ),
        signal,
    )

/** Null with no closing circle to reach. */
export const useClosingGlide = (): ClosingGlide | null => {
    const circle = useReading(({ scoring }) => scoring.advice?.next?.share)
    return useLiveResult(circle === undefined ? null : judge, {
        subject: circle,
        everyMs: REFRESH_MS,
    })
}
