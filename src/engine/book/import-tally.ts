import { fileIdsOf } from './merge'
import { namesConflict } from './pilot-names'
import type { Flight, ImportTally } from '@vario/types/book'

/** What has become of the logs that an import added to the book. */
export const tallyOf = (
    flights: readonly Flight[],
    addedIds: readonly string[],
): ImportTally => {
    const added = new Set(addedIds)
    const fresh = flights.filter(flight =>
        fileIdsOf(flight).every(id => added.has(id)),
    )
    const flown = fresh.filter(flight => !flight.isRide)
    const names = flown.map(flight => flight.pilot).filter(Boolean)
    return {
        rides: fresh.length - flown.length,
        joined: added.size - fresh.length,
        others: flown.filter(flight => flight.isOthers).length,
        namesSeveral: names.some(name => namesConflict(name, names[0])),
    }
}
