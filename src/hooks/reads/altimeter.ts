import type { Site } from '@vario/types/geo'
import { altimeterSetting } from '@vario/services/data/altimeter/setting'
import { shownAltitudeReading } from '@vario/services/data/altimeter/shown'
import { sitesSetting } from '@vario/services/data/altimeter/sites'
import { useReading } from '@vario/hooks/use-reading'
import { useSetting } from '@vario/hooks/use-setting'
import type { AltimeterSetting, ShownAltitude } from '@vario/types/altimeter'

/** The altitude in the pilot's chosen mode. */
export const useShownAltitude = (): ShownAltitude =>
    useReading(shownAltitudeReading)

/** In order of name. */
export const useSites = (): Site[] => useSetting(sitesSetting)

export const useAltimeter = (): AltimeterSetting => useSetting(altimeterSetting)
