import type { ClimbReadings } from '@vario/engine/thermal/thermal-assistant'
import type { FlightState } from '@vario/types/flight'
import { runtime } from '@vario/services/data/instance'
import { useEffect } from 'react'
import { useOnScreen } from '@vario/hooks/use-on-screen'
import { useReading } from '@vario/hooks/use-reading'
import { type SharedValue, useSharedValue } from 'react-native-reanimated'

/** One part of the flight computer's state. */
export const useFlightState = <Part>(
    pick: (state: FlightState) => Part,
): Part => useReading(({ flight }) => pick(flight.state))

/** The climb rate for a number: a few updates a second. */
export const useClimbRate = (): number | null =>
    useReading(({ flight }) => flight.climbMs)

/** A smaller move of the needle cannot be seen. */
const VISIBLE_MS = 0.02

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
        show(runtime.status.climbMs.get())
        return runtime.status.climbMs.watch(show)
    }, [seen, signal])
    return signal
}

export const useClimbReadings = (): ClimbReadings =>
    useReading(({ thermals }) => thermals.climb)

export const useCircling = (): boolean =>
    useReading(({ thermals }) => thermals.climb.circling)
