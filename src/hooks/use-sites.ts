import type { Site } from '@vario/types/geo'
import { sitesSetting } from '@vario/services/data/altimeter/sites'
import { useSetting } from './use-setting'

/** In order of name. */
export const useSites = (): Site[] => useSetting(sitesSetting)
