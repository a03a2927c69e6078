import type { Book } from './book'
import type { Flight } from '@vario/types/book'
import type { FlightProfile } from '@vario/types/analysis'
import type { Score } from '@vario/types/score'
import type { Track } from '@vario/types/flight'
import { buildProfile } from '@vario/engine/analysis/profile'
import { cleanTrack } from '@vario/engine/logging/clean-track'
import { flightOf } from './flights'
import { runJob } from '@vario/services/core/jobs'
import { studyFlight } from './study'
import { blankTrack, trackBetween } from '@vario/engine/logging/track'
import { nullIfNoFlight, readIgc } from '@vario/formats/igc/read'

export interface LoadedFlight {
    flight: Flight
    /** Clean, from take-off to landing. Empty for a log with no fix. */
    track: Track
    profile: FlightProfile
    /** Provisional until it has been refined, which changes `bookRevision`. */
    score: Score | null
}

export const loadFlight = async (
    book: Book,
    id: string,
): Promise<LoadedFlight> => {
    const entry = await book.require(id)
    const [stored, bytes, geoid] = await Promise.all([
        book.readRecord(id),
        book.readIgc(id),
        book.base.loadGeoid(),
    ])
    // The figures of a log that may still be growing are out of date.
    const isClosed = stored.state !== 'recording' && stored.stage !== 'unread'
    const record = isClosed
        ? stored
        : { ...stored, ...(await studyFlight(book, id)) }
    const { startedAt, endedAt } = record.summary

    const file = await runJob(readIgc(bytes)).catch(nullIfNoFlight)
    const track =
        file && endedAt
            ? trackBetween(
                  await runJob(cleanTrack(file.track)),
                  Date.parse(startedAt),
                  Date.parse(endedAt),
              )
            : blankTrack(0, 'unknown')
    return {
        flight: flightOf(book, { ...entry, record }),
        track,
        profile: await runJob(buildProfile(track, geoid)),
        score: record.score,
    }
}
