import type { Flight } from '@vario/types/book'
import { createContext } from 'react'

/** What all the parts that show a flight need to know of it: whose clocks to go by, and whether it has ended. */
export const ShownFlightContext = createContext<
    Pick<Flight, 'utcOffsetMin' | 'state'>
>({ utcOffsetMin: null, state: 'finished' })
