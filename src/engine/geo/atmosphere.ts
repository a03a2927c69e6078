export const STANDARD_HPA = 1013.25
export const GRAVITY = 9.80665
export const METRES_PER_FOOT = 0.3048

const SCALE_M = 44330
const EXPONENT = 0.1903

/** Barometric altitude; against the standard pressure unless a QNH is given. */
export const altitudeAtPressure = (
    hPa: number,
    qnhHpa: number = STANDARD_HPA,
): number => SCALE_M * (1 - Math.pow(hPa / qnhHpa, EXPONENT))

/** The inverse of `altitudeAtPressure`. */
export const pressureAtAltitude = (
    altitudeM: number,
    qnhHpa: number = STANDARD_HPA,
): number => qnhHpa * Math.pow(1 - altitudeM / SCALE_M, 1 / EXPONENT)
