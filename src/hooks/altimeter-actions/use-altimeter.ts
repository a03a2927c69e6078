import type { AltimeterSetting } from '@vario/types/altimeter'
import { altimeterSetting } from '@vario/services/data/altimeter/setting'
import { useSetting } from '@vario/hooks/use-setting'

export const useAltimeter = (): AltimeterSetting => useSetting(altimeterSetting)
