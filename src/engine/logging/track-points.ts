import type { Geoid } from '@vario/engine/geo/geoid'
import type { Job } from '@vario/engine/job'
import { speedKmhAt } from './find-flights'
import type { Track, TrackPoint } from '@vario/types/flight'
import { gnssHeights, orNull } from './heights'

const POINTS_PER_STEP = 40

const climbMsAt = (track: Track, index: number): number | null => {
    const { t, baroAltM, gnssAltM } = track
    const from = Math.max(0, index - 1)
    const to = Math.min(t.length - 1, index + 1)
    const metres =
        orNull(baroAltM[to] - baroAltM[from]) ??
        orNull(gnssAltM[to] - gnssAltM[from])
    return metres !== null && t[to] > t[from]
        ? (metres * 1000) / (t[to] - t[from])
        : null
}

/** The valid fixes of a log, in the form that the logger gives them in flight. */
export function* trackPoints(
    track: Track & { satCount?: Float32Array },
    geoid: Geoid,
): Job<TrackPoint[]> {
    const points: TrackPoint[] = []
    for (let index = 0; index < track.t.length; index++) {
        if (index % POINTS_PER_STEP === 0) yield
        if (!track.valid[index]) continue
        const { mslM, ellM } = gnssHeights(track, index, geoid)
        const besideValid =
            track.valid[index - 1] !== 0 && track.valid[index + 1] !== 0
        points.push({
            t: track.t[index],
            lat: track.lat[index],
            lon: track.lon[index],
            gnssMslM: orNull(mslM),
            gnssEllM: orNull(ellM),
            baroAltM: orNull(track.baroAltM[index]),
            varioMs: besideValid ? climbMsAt(track, index) : null,
            speedKmh: besideValid ? speedKmhAt(track, index) : null,
            // No fix comes from 0 satellites: it stands for "not known".
            satCount: track.satCount?.[index] || null,
        })
    }
    return points
}
