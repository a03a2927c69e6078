import type { Flight } from '@vario/types/book'
import { searchFlights } from '@vario/utils/flight-search'
import { useUnits } from '@vario/hooks/reads/preferences'
import { useDeferredValue, useMemo, useState } from 'react'

interface FlightSearch {
    typed: string
    setTyped: (text: string) => void
    /** What `found` answers, which may lag behind the typing. */
    wanted: string
    found: readonly Flight[]
}

export const useFlightSearch = (flights: readonly Flight[]): FlightSearch => {
    const units = useUnits()
    const [typed, setTyped] = useState('')
    const wanted = useDeferredValue(typed).trim()
    const found = useMemo(
        () => (wanted ? searchFlights(flights, wanted, units) : flights),
        [flights, wanted, units],
    )
    return { typed, setTyped, wanted, found }
}
