import type { LatLon } from '@vario/types/geo'
import type { TrackPoint } from '@vario/types/flight'
import { runtime } from '@vario/services/data/instance'
import { useReading } from '@vario/hooks/use-reading'
import { useWatched } from '@vario/hooks/use-watched'
import type { FieldChoice, MapChoice } from '@vario/types/cockpit'
import { type Preference, usePreference } from './preferences'

export const useFieldChoice = (): Preference<FieldChoice> =>
    usePreference(runtime.settings.fields)

export const useMapChoice = (): Preference<MapChoice> =>
    usePreference(runtime.settings.mapPage)

export const useTrackUp = (): boolean =>
    useWatched(runtime.settings.mapPage).trackUp

/** The first point of the flight in progress. */
export const useTakeoff = (): TrackPoint | null =>
    useReading(({ trail }) => trail.takeoff)

/** It outlasts a loss of GNSS. */
export const useLastPosition = (): LatLon | null =>
    useReading(({ trail }) => trail.lastPosition)
