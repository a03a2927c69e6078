import { altitudeAtPressure } from '@vario/engine/geo/atmosphere'

/** From above 13 km down to below the Dead Sea. */
export const LEAST_HPA = 150
export const MOST_HPA = 1150

/** Null for what cannot be the air's pressure in hPa, such as NaN or a failed sensor's 0. */
export const pressureAltitude = (hPa: number): number | null =>
    hPa >= LEAST_HPA && hPa <= MOST_HPA ? altitudeAtPressure(hPa) : null
