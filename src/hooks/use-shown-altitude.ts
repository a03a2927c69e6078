import type { ShownAltitude } from '@vario/types/altimeter'
import { shownAltitudeReading } from '@vario/services/data/altimeter/shown'
import { useReading } from './use-reading'

/** The altitude in the pilot's chosen mode. */
export const useShownAltitude = (): ShownAltitude =>
    useReading(shownAltitudeReading)
