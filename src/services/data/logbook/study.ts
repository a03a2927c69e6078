import type { Book } from './book'
import type { FlightOrigin } from '@vario/types/book'
import type { FoundFlight } from '@vario/engine/logging/find-flights'
import { buildProfile } from '@vario/engine/analysis/profile'
import { estimateScore } from '@vario/engine/scoring/solve'
import { nullIfNoFlight } from '@vario/formats/igc/read'
import { runJob } from '@vario/services/core/jobs'
import { summarise } from '@vario/engine/book/summary'
import { validFixes } from '@vario/engine/scoring/valid-fixes'
import {
    JUDGING,
    type RecordChange,
    blankRecord,
} from '@vario/models/flight-record'
import { type LogContents, readLog } from '@vario/engine/book/log-contents'
import { daysLater, trackBetween } from '@vario/engine/logging/track'
import { originOf, startTOf } from '@vario/models/flight-id'

/** The flights of a log that get an entry each. The rides in one of the app's own logs get none beside a flight. */
export const partsOf = (
    origin: FlightOrigin,
    log: LogContents,
): FoundFlight[] => {
    if (origin === 'imported') return log.flights
    const flights = log.flights.filter(each => !each.looksLikeRide)
    return flights.length > 0 ? flights : [log.main]
}

/** The part that an entry stands for: the one nearest to the time in its id. */
export const partFor = (id: string, log: LogContents): FoundFlight => {
    const offMs = ({ track: { t } }: FoundFlight): number =>
        Math.max(t[0] - startTOf(id), startTOf(id) - t[t.length - 1], 0)
    return partsOf(originOf(id), log).reduce((nearest, each) =>
        offMs(each) < offMs(nearest) ? each : nearest,
    )
}

/** That part, with the take-off, landing and date that the pilot has set. */
export const flightFor = (
    id: string,
    log: LogContents,
    { trim, shiftDays = 0, state }: RecordChange,
): FoundFlight => {
    const trimmed = trim && trackBetween(log.track, trim.fromT, trim.toT)
    // Until a log is closed, its one entry stands for all of it.
    const { track, looksLikeRide } = trimmed?.t.length
        ? { track: trimmed, looksLikeRide: false }
        : state === 'recording'
          ? log.main
          : partFor(id, log)
    return { track: daysLater(track, shiftDays), looksLikeRide }
}

/** The figures of a flight, with a provisional score. */
export const studyPart = async (
    book: Book,
    log: LogContents,
    flight: FoundFlight,
): Promise<RecordChange> => {
    const profile = await runJob(
        buildProfile(flight.track, await book.base.loadGeoid()),
    )
    const score = await runJob(estimateScore(validFixes(flight.track)))
    const summary = await runJob(summarise(log, flight, profile, score))
    return { stage: 'provisional', summary, score }
}

/** Null for a file with no fix, and for a damaged one, whose figures would be wrong. */
export const readLogOf = async (
    book: Book,
    id: string,
): Promise<LogContents | null> => {
    const bytes = await book.readIgc(id)
    if ((await book.find(id))?.record.isIgcDamaged) return null
    return runJob(readLog(bytes)).catch(nullIfNoFlight)
}

/** The same, from an entry's IGC file as it is now, and with `change` made to its record. */
export const studyFlight = async (
    book: Book,
    id: string,
    change: RecordChange = {},
): Promise<RecordChange> => {
    const log = await readLogOf(book, id)
    if (!log) return { ...change, stage: 'provisional' }
    const record = (await book.find(id))?.record ?? blankRecord(id)
    const flight = flightFor(id, log, { ...record, ...change })
    const figures = { ...change, ...(await studyPart(book, log, flight)) }
    if (record.state !== 'recording') return figures
    const isAll = partsOf(originOf(id), log).length === 1
    return { ...figures, judgedBy: isAll ? JUDGING : 0 }
}
