import type { LatLon } from '@vario/types/geo'
import type { Plan } from '@vario/hooks/routes/use-plan'
import SceneMap from '@vario/components/organisms/map/SceneMap'
import type { SceneShape } from '@vario/types/scene'
import { distanceM } from '@vario/engine/geo/sphere'
import { useAirspaceLayer } from '@vario/hooks/map-layers/use-airspace-layer'
import { usePlaceLayer } from '@vario/hooks/map-layers/use-place-layer'
import { useReliefLayer } from '@vario/hooks/map-layers/use-relief-layer'
import { useSiteLayer } from '@vario/hooks/map-layers/use-site-layer'
import type { MapCamera, MapWindow } from '@vario/types/map'
import React, { useMemo, useState } from 'react'
import {
    TURNPOINT_IDS,
    usePlanLayer,
} from '@vario/hooks/map-layers/use-plan-layer'

interface PlanMapProps {
    plan: Plan
    camera: MapCamera
}

/** A plan over terrain and airspace. A tap chooses a turnpoint or places the chosen one, and a finger drags any. */
const PlanMap: React.FC<PlanMapProps> = ({ plan, camera }) => {
    const [window, setWindow] = useState<MapWindow | null>(null)
    const relief = useReliefLayer(window)
    const airspace = useAirspaceLayer(window)
    const places = usePlaceLayer(window)
    const sites = useSiteLayer()
    const chart = useMemo<SceneShape>(
        () => ({
            id: 'chart',
            kind: 'group',
            shapes: [...relief, ...airspace, ...places, ...sites],
        }),
        [relief, airspace, places, sites],
    )

    const tap = (at: LatLon, reachM: number): void => {
        const under = plan.turnpoints.findIndex(
            point => distanceM(point, at) < reachM,
        )
        if (under >= 0) plan.choose(under)
        else plan.place(plan.chosen, at)
    }
    const drag = (id: string, at: LatLon, isDone: boolean): void => {
        const index = TURNPOINT_IDS.indexOf(id)
        if (isDone) plan.place(index, at)
        plan.held.set(isDone ? null : { index, at })
    }

    return (
        <SceneMap
            // A map that the pilot has moved would not follow a new camera.
            key={JSON.stringify(camera)}
            interactive
            shapes={[chart, ...usePlanLayer(plan)]}
            camera={camera}
            onPress={tap}
            onDrag={drag}
            onWindowChange={setWindow}
        />
    )
}

export default PlanMap
