import { FlightDetector } from './flight-detector'
import { FlownPoints } from './flown-points'
import type { Geoid } from '@vario/engine/geo/geoid'
import type { Job } from '@vario/engine/job'
import type { Track } from '@vario/types/flight'
import { cleanTrack } from './clean-track'
import { detectOver } from './find-flights'
import { eachIndex } from '@vario/engine/analysis/series'
import { trackBetween } from './track'
import { trackPoints } from './track-points'

const POINTS_PER_STEP = 100

/** What the logger knew when it was killed. */
export interface InterruptedLog {
    firstT: number
    /** Of the last record, valid or not. */
    lastT: number
    lastFixT: number
    detector: FlightDetector
    /** Since take-off; none on the ground. */
    flown: FlownPoints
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
    const points = yield* trackPoints(airborne, geoid)
    const flown = new FlownPoints()
    yield* eachIndex(
        points.length,
        at => flown.add(points[at]),
        POINTS_PER_STEP,
    )
    return {
        firstT: logged.t[0],
        lastT: logged.t[logged.t.length - 1],
        lastFixT: logged.t[logged.valid.lastIndexOf(1)],
        detector,
        flown,
    }
}
