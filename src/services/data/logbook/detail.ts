import type { Flight } from '@vario/types/book'
import type { FlightProfile } from '@vario/types/analysis'
import type { Score } from '@vario/types/score'
import type { Track } from '@vario/types/flight'
import { buildProfile } from '@vario/engine/analysis/profile'
import { ensureGeoid } from '@vario/services/data/cockpit/geoid'
import { flightOf } from './flights'
import { runJob } from '@vario/services/core/jobs'
import { trackBetween } from '@vario/engine/logging/find-flights'
import { blankTrack, cleanTrack } from '@vario/engine/logging/clean-track'
import { nullIfNoFlight, readIgc } from '@vario/formats/igc/read'
import { readIgcOf, studyFlight } from './study'
import { readRecord, requireEntry } from './entries'

export interface LoadedFlight {
    flight: Flight
    /** Clean, from take-off to landing. Empty for a log with no fix. */
    track: Track
    profile: FlightProfile
    /** Provisional until it has been refined, which changes `bookRevision`. */
    score: Score | null
}

export const loadFlight = async (id: string): Promise<LoadedFlight> => {
    const entry = await requireEntry(id)
    const [stored, bytes, geoid] = await Promise.all([
        readRecord(id),
        readIgcOf(id),
        ensureGeoid(),
    ])
    // The figures of a log that may still be growing are out of date.
    const isSettled = stored.state !== 'recording' && stored.stage !== 'unread'
    const record = isSettled
        ? stored
        : { ...stored, ...(await studyFlight(id)) }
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
        flight: flightOf({ ...entry, record }),
        track,
        profile: await runJob(buildProfile(track, geoid)),
        score: record.score,
    }
}
