import type { Book } from './book'
import type { Logging } from './logging'
import { closeFlight } from './recovery'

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

export const saveNotes = async (
    book: Book,
    id: string,
    notes: string,
): Promise<void> => {
    const { record } = await book.require(id)
    if (notes !== record.notes) await book.change(id, { notes })
}

export const makeRideAFlight = (book: Book, id: string): Promise<void> =>
    book.change(id, { isConfirmedFlight: true })

export const deleteFlight = async (
    logging: Logging,
    id: string,
): Promise<void> => {
    await logging.end(id, 'discard')
    await logging.book.remove(id)
}
