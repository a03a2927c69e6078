// PLACEHOLDER
import type { MapShape, MapWindow } from '@vario/types/map'

const NONE: MapShape[] = []

export const useScoringLayer = (
    _window: MapWindow | null,
): readonly MapShape[] => NONE
