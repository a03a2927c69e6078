import type { Book } from './book'
import type { Flight } from '@vario/types/book'
import type { Logging } from './logging'
import type { RecordChange } from '@vario/models/flight-record'
import { closeFlight } from './recovery'
import { listFlights } from './flights'
import { fileIdsOf, flightWithFile } from '@vario/engine/book/merge'

/** Finishes a flight or marks it corrupt, whether or not it is still being logged. */
export const setFlightState = async (
    logging: Logging,
    id: string,
    state: 'finished' | 'corrupt',
): Promise<void> => {
    const { book } = logging
    await logging.end(id, 'release')
    const { record } = await book.require(id)
    if (record.state === 'recording') await closeFlight(book, id, state)
    else if (record.state !== state) await book.change(id, { state })
}

export type FlightEdit = Pick<
    RecordChange,
    'notes' | 'site' | 'glider' | 'isOthers'
>

/** Each of the flight's logs gets it, and keeps it if they are parted. */
export const editFlight = async (
    book: Book,
    flight: Flight,
    edit: FlightEdit,
): Promise<void> => {
    await book.require(flight.id)
    for (const id of fileIdsOf(flight)) await book.change(id, edit)
}

/** Makes this log the one that counts for its flight. */
export const countLog = async (book: Book, id: string): Promise<void> =>
    book.change(id, {
        preference:
            1 + (flightWithFile(await listFlights(book), id)?.preference ?? 0),
    })

/** Parts a log from the others of its flight, or lets it join them again. */
export const setApart = (
    book: Book,
    id: string,
    isApart: boolean,
): Promise<void> => book.change(id, { isApart })

/** Makes one flight of two logs whose tracks were not found to agree. */
export const joinLogs = async (
    book: Book,
    id: string,
    otherId: string,
): Promise<void> => {
    const { joinedWith } = (await book.require(id)).record
    await setApart(book, otherId, false)
    await book.change(id, {
        isApart: false,
        joinedWith: [...new Set([...(joinedWith ?? []), otherId])],
    })
}

export const makeRideAFlight = (book: Book, id: string): Promise<void> =>
    book.change(id, { isConfirmedFlight: true })

/** With all of its logs. The one that counts goes last, so that a failure leaves the flight as it looked. */
export const deleteFlight = async (
    logging: Logging,
    id: string,
): Promise<void> => {
    await logging.end(id, 'discard')
    const flight = flightWithFile(await listFlights(logging.book), id)
    for (const each of flight ? fileIdsOf(flight).reverse() : [id])
        await logging.book.remove(each)
}
