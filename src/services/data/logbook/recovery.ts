import type { Book } from './book'
import { findTwins } from './twins'
import { originOf } from '@vario/models/flight-id'
import { refineFlights } from './refine'
import { studyFlight } from './study'

const CANDIDATES = 5

export const closeFlight = async (
    book: Book,
    id: string,
    state: 'finished' | 'corrupt',
): Promise<void> => {
    await book.put(id, await studyFlight(book, id, { state }))
    void findTwins(book)
    void refineFlights(book)
}

/** The last log, if a crash cut it short. */
export const findInterrupted = async (
    book: Book,
    ids: readonly string[],
): Promise<string | null> => {
    const logged = ids.filter(id => originOf(id) === 'logged').sort()
    // Ids sort by time, but a log begun on a wrong date may sort after the true last one.
    for (const id of logged.slice(-CANDIDATES).reverse())
        if ((await book.readRecord(id)).state === 'recording') return id
    return null
}

/** Brings the figures of unfinished logs up to date, and takes up any matching and scoring that was cut short. */
export const studyUnfinished = async (book: Book): Promise<void> => {
    for (const { id, record } of await book.all()) {
        if (record.state !== 'recording') continue
        const change = await studyFlight(book, id)
        const now = (await book.find(id))?.record
        if (
            now?.state === 'recording' &&
            change.summary &&
            change.summary.fingerprint !== now.summary.fingerprint
        )
            await book.change(id, change)
    }
    await findTwins(book)
    await refineFlights(book)
}
