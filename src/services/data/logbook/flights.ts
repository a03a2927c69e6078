import type { Book } from './book'
import type { Flight } from '@vario/types/book'
import type { IndexEntry } from '@vario/services/local/flight-index'
import type { Job } from '@vario/engine/job'
import type { LatLon } from '@vario/types/geo'
import { compareText } from '@vario/engine/book/text'
import { eachIndex } from '@vario/engine/analysis/series'
import { mergeTwins } from '@vario/engine/book/merge'
import { namesConflict } from '@vario/engine/book/pilot-names'
import { originOf } from '@vario/models/flight-id'
import { reportError } from '@vario/services/core/faults'
import { runJob } from '@vario/services/core/jobs'
import { igcPathOf, kmlPathOf } from '@vario/services/local/flight-files'
import { launchNameAt, siteAt } from '@vario/engine/book/sites'

const NONE = [] as const
const FLIGHTS_PER_STEP = 20
const FIRST_ROWS = 10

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
        joinedWith: record.joinedWith ?? NONE,
        preference: record.preference,
        otherFiles: NONE,
        igcPath: igcPathOf(id),
        kmlPath: record.hasKml ? kmlPathOf(id) : null,
    }
    book.listed.set(entry, { sites, launches, ownName, rules, flight })
    return flight
}

const takeoffsOf = (entries: readonly IndexEntry[]): LatLon[] =>
    entries.flatMap(({ record }) => record.summary.takeoff ?? [])

/** Before `flightOf`, which names a flight only after a town that has been looked up. */
export const learnTowns = (
    book: Book,
    entries: readonly IndexEntry[],
): Promise<void> => book.base.towns.learn(takeoffsOf(entries))

function* flightsOf(book: Book, entries: readonly IndexEntry[]): Job<Flight[]> {
    const logs: Flight[] = []
    yield* eachIndex(
        entries.length,
        i => logs.push(flightOf(book, entries[i])),
        FLIGHTS_PER_STEP,
    )
    return mergeTwins(logs)
}

/** The entries come mostly oldest first, and the phone's engine sorts them that way seven times as fast. */
const newestFirst = async (book: Book): Promise<IndexEntry[]> =>
    (await book.all())
        .sort(({ record: a }, { record: b }) =>
            compareText(a.summary.startedAt, b.summary.startedAt),
        )
        .reverse()

/** Each flight once and the newest first, with replays, rides and unfinished logs. */
export const listFlights = async (book: Book): Promise<Flight[]> => {
    const entries = await newestFirst(book)
    await learnTowns(book, entries)
    return runJob(flightsOf(book, entries))
}

/** The same for a screen. It waits only for the first rows' towns: the rest may take seconds, and come as a change of the book. */
export const glanceAtFlights = async (book: Book): Promise<Flight[]> => {
    const entries = await newestFirst(book)
    await learnTowns(book, entries.slice(0, FIRST_ROWS))
    const flights = await runJob(flightsOf(book, entries))
    book.base.towns.learnInTurn(takeoffsOf(entries)).then(isNews => {
        if (isNews) book.revision.set(book.revision.get() + 1)
    }, reportError)
    return flights
}
