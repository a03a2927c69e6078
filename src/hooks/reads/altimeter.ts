import type { Site } from '@vario/types/geo'
import { runtime } from '@vario/services/data/instance'
import { useReading } from '@vario/hooks/use-reading'
import { useWatched } from '@vario/hooks/use-watched'
import type { AltimeterSetting, ShownAltitude } from '@vario/types/altimeter'

/** The altitude in the pilot's chosen mode. */
export const useShownAltitude = (): ShownAltitude =>
    useReading(({ altimeter }) => altimeter.shown)

/** In order of name. */
export const useSites = (): Site[] => useWatched(runtime.settings.sites)

export const useAltimeter = (): AltimeterSetting =>
    useWatched(runtime.altimeter.setting)
