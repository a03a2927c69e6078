import type { Book } from './book'
import type { FoundFlight } from '@vario/engine/logging/find-flights'
import type { RecordChange } from '@vario/models/flight-record'
import { buildProfile } from '@vario/engine/analysis/profile'
import { estimateScore } from '@vario/engine/scoring/solve'
import { nullIfNoFlight } from '@vario/formats/igc/read'
import { runJob } from '@vario/services/core/jobs'
import { summarise } from '@vario/engine/book/summary'
import { validFixes } from '@vario/engine/scoring/valid-fixes'
import { type LogContents, readLog } from '@vario/engine/book/log-contents'
import { originOf, startTOf } from '@vario/models/flight-id'

/** The flight of a log that an entry stands for. An imported file has an entry for each, named after its take-off. */
export const partFor = (id: string, log: LogContents): FoundFlight => {
    if (originOf(id) !== 'imported') return log.main
    const offMs = (flight: FoundFlight): number =>
        Math.abs(flight.track.t[0] - startTOf(id))
    return log.flights.reduce((nearest, each) =>
        offMs(each) < offMs(nearest) ? each : nearest,
    )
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

/** The same, from an entry's IGC file as it is now. */
export const studyFlight = async (
    book: Book,
    id: string,
): Promise<RecordChange> => {
    const log = await runJob(readLog(await book.readIgc(id))).catch(
        nullIfNoFlight,
    )
    return log
        ? studyPart(book, log, partFor(id, log))
        : { stage: 'provisional' }
}
