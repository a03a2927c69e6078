import type { FlightState } from '@vario/types/flight'
import type { AltimeterMode, ShownAltitude } from '@vario/types/altimeter'
import {
    METRES_PER_FOOT,
    STANDARD_HPA,
    altitudeAtPressure,
    pressureAtAltitude,
} from '@vario/engine/geo/atmosphere'

export const MIN_QNH_HPA = 900
export const MAX_QNH_HPA = 1100
/** From below the Dead Sea to above Everest. */
export const MIN_ELEVATION_M = -500
export const MAX_ELEVATION_M = 9000

const FLAGGED_GAP_M = 100

/** `baroAltM` is pressure altitude against 1013.25 hPa, here and below. */
export const qnhAltitude = (baroAltM: number, qnhHpa: number): number =>
    altitudeAtPressure(pressureAtAltitude(baroAltM), qnhHpa)

/** The QNH at which the altimeter reads `knownM`. */
export const qnhForAltitude = (baroAltM: number, knownM: number): number =>
    (STANDARD_HPA * pressureAtAltitude(baroAltM)) / pressureAtAltitude(knownM)

export const flightLevel = (baroAltM: number): number =>
    baroAltM / METRES_PER_FOOT / 100

export interface AltimeterDial {
    mode: AltimeterMode
    qnhHpa: number | null
    qfeElevM: number | null
}

/** The altitude for the pilot's eyes. Glide, airspace and obstacles never use it. */
export const shownAltitude = (
    {
        baroAltM,
        gnssMslM,
        altitudeM,
    }: Pick<FlightState, 'baroAltM' | 'gnssMslM' | 'altitudeM'>,
    { mode, qnhHpa, qfeElevM }: AltimeterDial,
): ShownAltitude => {
    const onQnhM =
        baroAltM !== null && qnhHpa !== null
            ? qnhAltitude(baroAltM, qnhHpa)
            : null
    const aboveSeaM = onQnhM ?? altitudeM
    if (mode === 'QNE' || (aboveSeaM === null && baroAltM !== null))
        return { altitudeM: baroAltM, label: 'QNE', gapM: null }

    // Against the corrected height, not the single fix, so that the flag does not flicker.
    const gapM =
        onQnhM !== null && gnssMslM !== null && altitudeM !== null
            ? onQnhM - altitudeM
            : 0
    const flagged = Math.abs(gapM) > FLAGGED_GAP_M ? gapM : null
    if (mode === 'QFE' && qfeElevM !== null)
        return {
            altitudeM: aboveSeaM === null ? null : aboveSeaM - qfeElevM,
            label: 'QFE',
            gapM: flagged,
        }
    return {
        altitudeM: aboveSeaM,
        label: onQnhM === null ? 'GNSS' : 'QNH',
        gapM: flagged,
    }
}
