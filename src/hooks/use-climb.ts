import { climbRate } from '@vario/services/data/cockpit/status'
import { useEffect } from 'react'
import { useOnScreen } from './use-on-screen'
import { useReading } from './use-reading'
import { type SharedValue, useSharedValue } from 'react-native-reanimated'

/** The climb rate for a number: a few updates a second. */
export const useClimbRate = (): number | null => useReading(climbRate)

/** A smaller move of the needle cannot be seen. */
const VISIBLE_MS = 0.01

/** The climb rate at the filter's full rate, for the needle. It causes no render. */
export const useClimbSignal = (): SharedValue<number> => {
    const signal = useSharedValue(0)
    const seen = useOnScreen()
    useEffect(() => {
        if (!seen) return
        let shown = Infinity
        const show = (climbMs: number | null): void => {
            if (climbMs === null || Math.abs(climbMs - shown) < VISIBLE_MS)
                return
            shown = climbMs
            signal.set(climbMs)
        }
        show(climbRate.get())
        return climbRate.watch(show)
    }, [seen, signal])
    return signal
}
