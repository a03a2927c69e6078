import type { FlightProfile } from '@vario/types/analysis'
import type { FlightSummary } from '@vario/types/book'
import type { FoundFlight } from '@vario/engine/logging/find-flights'
import type { IgcHeader } from '@vario/formats/igc/header'
import type { Job } from '@vario/engine/job'
import type { Score } from '@vario/types/score'
import { measureFlight } from '@vario/engine/analysis/statistics'
import { resultOf } from '@vario/engine/scoring/score-of'
import { thumbnailOf } from './thumbnail'

/** For a log that has not been read yet, or holds no fix. */
export const blankSummary = (startT: number): FlightSummary => ({
    startedAt: new Date(startT).toISOString(),
    endedAt: null,
    durationS: 0,
    maxAltM: null,
    maxClimbMs: null,
    minSinkMs: null,
    openKm: 0,
    threeTpKm: 0,
    triangleKm: 0,
    triangleType: 'none',
    scoredKm: 0,
    scoredAs: 'threeTp',
    xcontestPoints: 0,
    takeoff: null,
    thumbnail: '',
    pilot: '',
    glider: '',
    headerSite: '',
    looksLikeRide: false,
    fingerprint: '',
})

export const scoreSummary = (
    score: Score,
): Pick<
    FlightSummary,
    | 'openKm'
    | 'threeTpKm'
    | 'triangleKm'
    | 'triangleType'
    | 'scoredKm'
    | 'scoredAs'
    | 'xcontestPoints'
> => {
    const { openKm, threeTpKm, triangleKm, triangleType } = score
    const { scoredAs, scoredKm } = resultOf(score)
    return {
        openKm,
        threeTpKm,
        triangleKm,
        triangleType,
        xcontestPoints: score.points,
        scoredAs,
        scoredKm,
    }
}

/** `flight` must hold a fix. */
export function* summarise(
    log: { header: IgcHeader; fingerprint: string },
    flight: FoundFlight,
    profile: FlightProfile,
    score: Score,
): Job<FlightSummary> {
    const { t, lat, lon } = flight.track
    const { durationS, maxAltM, maxClimbMs, minSinkMs } =
        yield* measureFlight(profile)
    return {
        startedAt: new Date(t[0]).toISOString(),
        endedAt: new Date(t[t.length - 1]).toISOString(),
        durationS: Math.round(durationS),
        maxAltM,
        maxClimbMs,
        minSinkMs,
        ...scoreSummary(score),
        takeoff: { lat: lat[0], lon: lon[0] },
        thumbnail: thumbnailOf(flight.track),
        pilot: log.header.pilot,
        glider: log.header.glider,
        headerSite: log.header.site,
        looksLikeRide: flight.looksLikeRide,
        fingerprint: log.fingerprint,
    }
}
