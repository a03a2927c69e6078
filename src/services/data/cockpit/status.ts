import type { FlightState } from '@vario/types/flight'
import type { Target } from '@vario/types/geo'
import { computer } from './computer'
import { defineReading } from './readings'

export interface ReplayStatus {
    name: string
    speed: number
    /** From 0 to 1. */
    progress: number
}

/** The flight computer's state, for the screens. */
export const flightState = defineReading<FlightState>(
    'flightState',
    computer.state,
)

/** Null while the phone's own sensors feed the computer. It changes just after the computer's `reset` event. */
export const replayStatus = defineReading<ReplayStatus | null>(
    'replayStatus',
    null,
)

export const glideTarget = defineReading<Target | null>('glideTarget', null)

/** False when location is denied: the vario works, and logging is disabled. */
export const locationAllowed = defineReading('locationAllowed', true)

/** The climb rate for the large number, which is fresher than `flightState`'s. */
export const climbRate = defineReading<number | null>('climbRate', null)

export const publishStatus = (): void => {
    computer.on('second', flightState.set)
    computer.on('vario', (_clockS, climbMs) => climbRate.set(climbMs))
    computer.on('reset', () => {
        flightState.set(computer.state)
        climbRate.set(null)
    })
}
