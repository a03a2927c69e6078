import type { Book } from './book'
import type { Flight } from '@vario/types/book'
import type { IndexEntry } from '@vario/services/local/flight-index'
import { compareText } from '@vario/engine/book/text'
import { mergeTwins } from '@vario/engine/book/merge'
import { namesConflict } from '@vario/engine/book/pilot-names'
import { originOf } from '@vario/models/flight-id'
import { igcPathOf, kmlPathOf } from '@vario/services/local/flight-files'
import { launchNameAt, siteAt } from '@vario/engine/book/sites'

const NONE = [] as const

/** One log as a flight. Sites and the pilot's name are matched each time, so that a change holds for older flights too. */
export const flightOf = (book: Book, entry: IndexEntry): Flight => {
    const sites = book.base.settings.sites.get()
    const { launches } = book.library.contents.get()
    const ownName = book.base.settings.pilot.get().name
    const rules = book.base.settings.scoringRules.get()
    const { takeoff } = entry.record.summary
    const nearTown = takeoff && book.base.towns.nameNear(takeoff)
    const known = book.listed.get(entry)
    if (
        known?.sites === sites &&
        known.launches === launches &&
        known.ownName === ownName &&
        known.rules === rules &&
        known.flight.nearTown === nearTown
    )
        return known.flight

    const { id, record, utcOffsetMin } = entry
    const { summary, state } = record
    const origin = originOf(id)
    const site = summary.takeoff && siteAt(summary.takeoff, sites)
    // What this app logged is the pilot's own, under whatever name.
    const isOthers = record.isOthers ?? (origin === 'imported' ? null : false)
    const flight: Flight = {
        ...summary,
        rules: 'xcontest',
        points: summary.xcontestPoints,
        ...(summary.league?.rules === rules && summary.league),
        id,
        state,
        origin,
        utcOffsetMin,
        endedAt: state === 'recording' ? null : summary.endedAt,
        // An unfinished log stays in plain sight until the pilot has dealt with it.
        isRide:
            summary.looksLikeRide &&
            !record.isConfirmedFlight &&
            state !== 'recording',
        isOthers: isOthers ?? namesConflict(summary.pilot, ownName),
        notes: record.notes,
        damage: record.isIgcDamaged
            ? 'log'
            : record.mayLackMarks
              ? 'marks'
              : null,
        siteId: site?.id ?? null,
        siteName:
            record.site ??
            site?.name ??
            (takeoff && launchNameAt(takeoff, launches)) ??
            (summary.headerSite || null),
        nearTown,
        glider: record.glider ?? summary.glider,
        edits: { site: record.site, glider: record.glider, isOthers },
        fileName: record.fileName,
        twins: record.twins ?? NONE,
        isApart: record.isApart,
        preference: record.preference,
        otherFiles: NONE,
        igcPath: igcPathOf(id),
        kmlPath: record.hasKml ? kmlPathOf(id) : null,
    }
    book.listed.set(entry, { sites, launches, ownName, rules, flight })
    return flight
}

/** Before `flightOf`, which names a flight only after a town that has been looked up. */
export const learnTowns = (
    book: Book,
    entries: readonly IndexEntry[],
): Promise<void> =>
    book.base.towns.learn(
        entries.flatMap(({ record }) => record.summary.takeoff ?? []),
    )

/** Each flight once and the newest first, with replays, rides and unfinished logs. */
export const listFlights = async (book: Book): Promise<Flight[]> => {
    const entries = await book.all()
    await learnTowns(book, entries)
    return mergeTwins(entries.map(entry => flightOf(book, entry))).sort(
        (a, b) => compareText(b.startedAt, a.startedAt),
    )
}
