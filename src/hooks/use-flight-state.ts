import type { FlightState } from '@vario/types/flight'
import { flightState } from '@vario/services/data/cockpit/status'
import { useReading } from './use-reading'

/** One part of the flight computer's state. */
export const useFlightState = <Part>(
    pick: (state: FlightState) => Part,
): Part => useReading(flightState, pick)
