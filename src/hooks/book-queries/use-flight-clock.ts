import { ShownFlightContext } from '@vario/context/shown-flight-context'
import { localTime } from '@vario/utils/time-text'
import { useContext } from 'react'

/** Writes a moment of the flight on show as the clocks at its take-off read. */
export const useFlightClock = (format = 'HH:mm'): ((t: number) => string) => {
    const { utcOffsetMin } = useContext(ShownFlightContext)
    return t => localTime(t, utcOffsetMin).format(format)
}
