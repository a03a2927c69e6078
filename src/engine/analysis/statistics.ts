import type { Job } from '@vario/engine/job'
import { kmhOf } from '@vario/engine/geo/speed'
import type { FlightProfile, FlightStatistics } from '@vario/types/analysis'
import {
    GAP_MS,
    MAX_SPEED_MS,
    eachIndex,
    medianAround,
    metresAcross,
} from './series'

/** A rise counts towards the total climb once it exceeds the wander of a GNSS height. */
const CLIMB_NOISE_M = 5
/** The top speed is a median of nine steps, which a stray fix cannot raise. */
const SPEED_REACH = 4

const known = (value: number | undefined): number | null =>
    value !== undefined && Number.isFinite(value) ? value : null

/** Metres a second over the step that leads to each fix. NaN across a gap or a leap. */
function* stepSpeeds(profile: FlightProfile): Job<Float64Array> {
    const { t, valid } = profile
    const speeds = new Float64Array(t.length).fill(NaN)
    yield* eachIndex(t.length - 1, i => {
        if (valid?.[i] === 0 || valid?.[i + 1] === 0) return
        const stepMs = t[i + 1] - t[i]
        const speed = (metresAcross(profile, i, i + 1) * 1000) / stepMs
        if (stepMs <= GAP_MS && speed <= MAX_SPEED_MS) speeds[i + 1] = speed
    })
    return speeds
}

export function* measureFlight(profile: FlightProfile): Job<FlightStatistics> {
    const { t, altM, varioMs } = profile
    const speeds = yield* stepSpeeds(profile)
    let maxAltM = -Infinity
    let minAltM = Infinity
    let maxClimbMs = -Infinity
    let minSinkMs = Infinity
    let maxGainM = -Infinity
    let maxSpeedMs = -Infinity
    let totalClimbM = 0
    let levelM = altM[0]
    let trackM = 0
    let movingS = 0
    let movingM = 0

    yield* eachIndex(t.length, i => {
        if (altM[i] > maxAltM) maxAltM = altM[i]
        if (altM[i] < minAltM) minAltM = altM[i]
        if (altM[i] - minAltM > maxGainM) maxGainM = altM[i] - minAltM
        if (varioMs[i] > maxClimbMs) maxClimbMs = varioMs[i]
        if (varioMs[i] < minSinkMs) minSinkMs = varioMs[i]
        if (altM[i] > levelM) {
            totalClimbM += altM[i] - levelM
            levelM = altM[i]
        } else levelM = Math.min(levelM, altM[i] + CLIMB_NOISE_M)
        if (i === 0) return

        const stepS = (t[i] - t[i - 1]) / 1000
        if (Number.isNaN(speeds[i])) {
            // Across a gap the pilot flew at least the straight line; a leap was not flown.
            const gapM = metresAcross(profile, i - 1, i)
            if (gapM <= MAX_SPEED_MS * stepS) trackM += gapM
            return
        }
        movingM += speeds[i] * stepS
        movingS += stepS
        if (speeds[i] > maxSpeedMs)
            maxSpeedMs = Math.max(
                maxSpeedMs,
                medianAround(speeds, i, SPEED_REACH),
            )
    })

    return {
        durationS: t.length > 0 ? (t[t.length - 1] - t[0]) / 1000 : 0,
        maxAltM: known(maxAltM),
        minAltM: known(minAltM),
        takeoffAltM: known(altM[0]),
        landingAltM: known(altM[t.length - 1]),
        maxClimbMs: known(maxClimbMs),
        minSinkMs: known(minSinkMs),
        maxGainM: known(maxGainM),
        totalClimbM: known(altM[0]) === null ? null : totalClimbM,
        trackKm: (trackM + movingM) / 1000,
        meanSpeedKmh: known(kmhOf(movingM / movingS)),
        maxSpeedKmh: known(kmhOf(maxSpeedMs)),
    }
}
