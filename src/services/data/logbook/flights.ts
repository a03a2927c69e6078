import type { Book } from './book'
import type { Flight } from '@vario/types/book'
import type { IndexEntry } from '@vario/services/local/flight-index'
import { originOf } from '@vario/models/flight-id'
import { siteAt } from '@vario/engine/book/sites'
import { igcPathOf, kmlPathOf } from '@vario/services/local/flight-files'

/** The site is matched each time, so that one added later names the older flights too. */
export const flightOf = (book: Book, entry: IndexEntry): Flight => {
    const sites = book.base.settings.sites.get()
    const known = book.listed.get(entry)
    if (known?.sites === sites) return known.flight

    const { id, record } = entry
    const { summary, state } = record
    const site = summary.takeoff && siteAt(summary.takeoff, sites)
    const flight: Flight = {
        ...summary,
        id,
        state,
        endedAt: state === 'recording' ? null : summary.endedAt,
        origin: originOf(id),
        // An unfinished log stays in plain sight until the pilot has dealt with it.
        isRide:
            summary.looksLikeRide &&
            !record.isConfirmedFlight &&
            state !== 'recording',
        notes: record.notes,
        siteId: site?.id ?? null,
        siteName: site?.name ?? (summary.headerSite || null),
        igcPath: igcPathOf(id),
        kmlPath: record.hasKml ? kmlPathOf(id) : null,
    }
    book.listed.set(entry, { sites, flight })
    return flight
}

/** Newest first, with replays, rides and unfinished logs. */
export const listFlights = async (book: Book): Promise<Flight[]> =>
    (await book.all())
        .map(entry => flightOf(book, entry))
        .sort(
            (a, b) =>
                Number(a.startedAt < b.startedAt) -
                Number(a.startedAt > b.startedAt),
        )
