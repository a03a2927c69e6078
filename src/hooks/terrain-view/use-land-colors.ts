import type { LandColors } from '@vario/engine/terrain/tints'
import { useMapColors } from '@vario/theme/map-colors'
import { DAY_LAND, DUSK_LAND } from '@vario/theme/land-colors'

export const useLandColors = (): LandColors =>
    useMapColors().isDark ? DUSK_LAND : DAY_LAND
