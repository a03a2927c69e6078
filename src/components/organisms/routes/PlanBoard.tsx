import Copy from '@vario/components/atoms/Copy'
import type { LatLon } from '@vario/types/geo'
import MapSplit from '@vario/components/molecules/map/MapSplit'
import PlanLegs from '@vario/components/molecules/routes/PlanLegs'
import SceneMap from '@vario/components/organisms/map/SceneMap'
import type { SceneShape } from '@vario/types/scene'
import type { Waypoint } from '@vario/types/aero'
import { distanceM } from '@vario/engine/geo/sphere'
import { measurePlan } from '@vario/engine/scoring/plan'
import { useAirspaceLayer } from '@vario/hooks/map-layers/use-airspace-layer'
import { useMapColors } from '@vario/theme/map-colors'
import { useReliefLayer } from '@vario/hooks/map-layers/use-relief-layer'
import { useRules } from '@vario/hooks/reads/scoring'
import { useSiteLayer } from '@vario/hooks/map-layers/use-site-layer'
import type { MapCamera, MapWindow } from '@vario/types/map'
import { type Plan, withTurnpoint } from '@vario/hooks/routes/use-plan'
import React, { useMemo, useState } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { TURNPOINT_IDS, planShapes } from '@vario/utils/plan-shapes'
import { space, usePalette } from '@vario/theme'

interface PlanBoardProps extends React.PropsWithChildren {
    plan: Plan
    camera: MapCamera
}

const HINTS = [
    'Tap the map to place the first turnpoint.',
    'Tap the map to place the second turnpoint.',
    'Tap the map to place the third. In a green sector it makes an FAI triangle.',
    'Drag the turnpoints apart.',
]

const styles = StyleSheet.create({
    panel: { padding: space.s, gap: space.s },
})

/** A plan's map and figures. A drag renders only these; the children, below them, wait for its end. */
const PlanBoard: React.FC<PlanBoardProps> = ({ plan, camera, children }) => {
    const rules = useRules()
    const { lift, accent } = usePalette()
    const { route } = useMapColors()
    const [window, setWindow] = useState<MapWindow | null>(null)
    const [dragged, setDragged] = useState<{
        index: number
        turnpoints: Waypoint[]
    } | null>(null)

    const relief = useReliefLayer(window)
    const airspace = useAirspaceLayer(window)
    const sites = useSiteLayer()
    const chart = useMemo<SceneShape>(
        () => ({
            id: 'chart',
            kind: 'group',
            shapes: [...relief, ...airspace, ...sites],
        }),
        [relief, airspace, sites],
    )

    const tap = (at: LatLon, reachM: number): void => {
        const under = plan.turnpoints.findIndex(
            point => distanceM(point, at) < reachM,
        )
        if (under >= 0) plan.choose(under)
        else plan.place(plan.chosen, at)
    }
    const drag = (id: string, to: LatLon, isDone: boolean): void => {
        const index = TURNPOINT_IDS.indexOf(id)
        if (isDone) plan.place(index, to)
        setDragged(
            isDone
                ? null
                : {
                      index,
                      turnpoints: withTurnpoint(plan.turnpoints, index, to),
                  },
        )
    }

    const { turnpoints } = dragged ?? plan
    const figures = measurePlan(turnpoints, rules)
    const shapes = planShapes(turnpoints, dragged?.index ?? plan.chosen, {
        legs: route,
        sector: lift,
        chosen: accent,
    })
    return (
        <MapSplit
            share={0.64}
            map={
                <SceneMap
                    // A map that the pilot has moved would not follow a new camera.
                    key={JSON.stringify(camera)}
                    interactive
                    shapes={[chart, ...shapes]}
                    camera={camera}
                    onPress={tap}
                    onDrag={drag}
                    onWindowChange={setWindow}
                />
            }>
            <ScrollView
                contentContainerStyle={styles.panel}
                keyboardShouldPersistTaps="handled">
                {figures ? (
                    <PlanLegs {...figures} rulesName={rules.name} />
                ) : (
                    <Copy>{HINTS[turnpoints.length]}</Copy>
                )}
                {children}
            </ScrollView>
        </MapSplit>
    )
}

export default PlanBoard
