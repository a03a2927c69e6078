// PLACEHOLDER
import type { MapShape, MapWindow } from '@vario/types/map'

const NONE: MapShape[] = []

export const useRouteLayer = (_window: MapWindow | null): readonly MapShape[] =>
    NONE
