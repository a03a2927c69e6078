import type { MapWindow } from '@vario/types/map'
import type { SingleShape } from '@vario/types/scene'
import { useAirspaceLayer } from './use-airspace-layer'
import { useDangerLayer } from './use-danger-layer'
import { useDetourLayer } from './use-detour-layer'
import { useFieldLayer } from './use-field-layer'
import { useObstacleLayer } from './use-obstacle-layer'
import { usePilotLayer } from './use-pilot-layer'
import { usePlaceLayer } from './use-place-layer'
import { useReachLayer } from './use-reach-layer'
import { useRouteLayer } from './use-route-layer'
import { useScoringLayer } from './use-scoring-layer'
import { useTerrainLayer } from './use-terrain-layer'
import { useThermalLayer } from './use-thermal-layer'
import { useTailLayer, useTrackLayer } from './use-track-layer'

export interface FlightLayer {
    id: string
    /** Gives the same array for as long as nothing has changed. */
    useShapes: (window: MapWindow | null) => readonly SingleShape[]
    /** Left out of a thermal's close-up, whose trail drifts with the air across lines that are fixed to the ground. */
    cruiseOnly?: boolean
}

/** The layers of the map in flight, the lowest first. Where labels collide, the higher layer's stays. */
export const FLIGHT_LAYERS: readonly FlightLayer[] = [
    { id: 'terrain', useShapes: useTerrainLayer },
    { id: 'reach', useShapes: useReachLayer, cruiseOnly: true },
    { id: 'places', useShapes: usePlaceLayer, cruiseOnly: true },
    { id: 'airspace', useShapes: useAirspaceLayer },
    { id: 'obstacles', useShapes: useObstacleLayer },
    { id: 'scoring', useShapes: useScoringLayer, cruiseOnly: true },
    { id: 'detour', useShapes: useDetourLayer, cruiseOnly: true },
    { id: 'sites', useShapes: useFieldLayer },
    { id: 'route', useShapes: useRouteLayer },
    { id: 'track', useShapes: useTrackLayer, cruiseOnly: true },
    { id: 'tail', useShapes: useTailLayer, cruiseOnly: true },
    { id: 'thermal', useShapes: useThermalLayer },
    { id: 'dangers', useShapes: useDangerLayer },
    { id: 'pilot', useShapes: usePilotLayer },
]
