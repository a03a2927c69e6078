import { runtime } from '@vario/services/data/instance'
import { useFlightState } from './flight'
import { useReading } from '@vario/hooks/use-reading'
import type { KnownPosition, Landing } from '@vario/types/whereabouts'

export const useKnownPosition = (): KnownPosition | null =>
    useReading(({ whereabouts }) => whereabouts.position)

/** False while the known position is an earlier one: with no fix, a doubtful one, or the vario off. */
export const useHasFix = (): boolean =>
    useFlightState(state => state.position !== null)

export const useLanding = (): [
    landing: Landing | null,
    dismiss: () => void,
] => [
    useReading(({ whereabouts }) => whereabouts.landing),
    runtime.whereabouts.dismissLanding,
]

/** Null unless it is fresh, and `isWanted`: it changes each second. */
export const useCurrentPosition = (isWanted: boolean): KnownPosition | null =>
    useReading(({ flight, whereabouts }) =>
        isWanted && flight.state.position ? whereabouts.position : null,
    )
