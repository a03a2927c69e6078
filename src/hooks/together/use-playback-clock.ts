import type { Playback } from '@vario/hooks/globe-view/use-playback'
import { useEffect, useEffectEvent } from 'react'

const STEP_MS = 100
/** After a stall, playback goes on from where it was. */
const LONGEST_STEP_MS = 1000

/** Runs a playback's clock while the globe, which otherwise does, is not on show. */
export const usePlaybackClock = (
    { t, serial, speed }: Playback,
    isRunning: boolean,
    onTime: (t: number, serial: number) => void,
): void => {
    const advance = useEffectEvent((ms: number) =>
        onTime(t + ms * speed, serial),
    )
    useEffect(() => {
        if (!isRunning) return
        let lastMs = performance.now()
        const timer = setInterval(() => {
            const nowMs = performance.now()
            advance(Math.min(LONGEST_STEP_MS, nowMs - lastMs))
            lastMs = nowMs
        }, STEP_MS)
        return () => clearInterval(timer)
        // eslint-disable-next-line react-hooks/exhaustive-deps -- effect events are no dependencies.
    }, [isRunning])
}
