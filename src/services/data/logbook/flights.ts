import type { Flight } from '@vario/types/book'
import type { IndexEntry } from '@vario/services/local/flight-index'
import type { Site } from '@vario/types/geo'
import { allEntries } from './entries'
import { originOf } from '@vario/models/flight-id'
import { siteAt } from '@vario/engine/book/sites'
import { sitesSetting } from '@vario/services/data/altimeter/sites'
import { igcPathOf, kmlPathOf } from '@vario/services/local/flight-files'

/** An unchanged flight stays the same object, so that its row is not drawn again. */
const made = new WeakMap<IndexEntry, { sites: Site[]; flight: Flight }>()

/** The site is matched each time, so that one added later names the older flights too. */
export const flightOf = (entry: IndexEntry): Flight => {
    const sites = sitesSetting.get()
    const known = made.get(entry)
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
    made.set(entry, { sites, flight })
    return flight
}

/** Newest first, with replays, rides and unfinished logs. */
export const listFlights = async (): Promise<Flight[]> =>
    (await allEntries())
        .map(flightOf)
        .sort(
            (a, b) =>
                Number(a.startedAt < b.startedAt) -
                Number(a.startedAt > b.startedAt),
        )
