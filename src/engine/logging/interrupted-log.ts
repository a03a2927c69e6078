import { FlightDetector } from './flight-detector'
import type { Geoid } from '@vario/engine/geo/geoid'
import type { Job } from '@vario/engine/job'
import { cleanTrack } from './clean-track'
import { trackPoints } from './track-points'
import type { Track, TrackPoint } from '@vario/types/flight'
import { detectOver, trackBetween } from './find-flights'

/** What the logger knew when it was killed. */
export interface InterruptedLog {
    firstT: number
    /** Of the last record, valid or not. */
    lastT: number
    lastFixT: number
    detector: FlightDetector
    /** Since take-off; none on the ground. */
    points: TrackPoint[]
}

export function* recallLog(logged: Track, geoid: Geoid): Job<InterruptedLog> {
    const track = yield* cleanTrack(logged)
    const detector = new FlightDetector()
    yield* detectOver(track, detector)
    const airborne = trackBetween(
        track,
        detector.takeoffT ?? Infinity,
        Infinity,
    )
    return {
        firstT: logged.t[0],
        lastT: logged.t[logged.t.length - 1],
        lastFixT: logged.t[logged.valid.lastIndexOf(1)],
        detector,
        points: yield* trackPoints(airborne, geoid),
    }
}
