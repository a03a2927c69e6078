import type { FlightState } from '@vario/types/flight'

/** Slower than this, a receiver's track is noise. */
export const MIN_TRACK_KMH = 2

/** The ground track; null while the pilot stands still. */
export const steadyTrack = ({
    speedKmh,
    trackDeg,
}: Pick<FlightState, 'speedKmh' | 'trackDeg'>): number | null =>
    speedKmh !== null && speedKmh >= MIN_TRACK_KMH ? trackDeg : null
