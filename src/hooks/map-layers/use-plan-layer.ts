import type { MapShape } from '@vario/types/map'
import { sectorsFor } from '@vario/engine/scoring/plan'
import { useMapColors } from '@vario/theme/map-colors'
import { useMemo } from 'react'
import { usePalette } from '@vario/theme'
import { type Plan, useShownPlan } from '@vario/hooks/routes/use-plan'

export const TURNPOINT_IDS = ['plan-0', 'plan-1', 'plan-2']

/** A plan on a map: each turnpoint's FAI sector, the chosen one's boldly, the legs, and turnpoints to drag. */
export const usePlanLayer = (plan: Plan): MapShape[] => {
    const { lift, accent } = usePalette()
    const { route } = useMapColors()
    const { turnpoints, chosen, isHeld } = useShownPlan(plan)
    const markers = useMemo(
        () =>
            plan.turnpoints.map((at, index) => ({
                id: TURNPOINT_IDS[index],
                kind: 'marker' as const,
                at,
                symbol:
                    index === chosen
                        ? ('target' as const)
                        : ('turnpoint' as const),
                color: index === chosen ? accent : route,
                label: at.name,
                draggable: true,
            })),
        [plan.turnpoints, chosen, accent, route],
    )
    return [
        ...TURNPOINT_IDS.flatMap((id, index) =>
            sectorsFor(turnpoints, index).map((ring, side): MapShape => ({
                id: `${id}-sector-${side}`,
                kind: 'area',
                ring,
                fill: `${lift}${index === chosen ? '44' : '14'}`,
                stroke: { color: lift, width: index === chosen ? 2 : 1 },
            })),
        ),
        {
            id: 'plan-legs',
            kind: 'line',
            points: [...turnpoints, ...turnpoints.slice(0, 1)],
            stroke: { color: route, width: 3 },
        },
        // A name that moved would have all the map's names placed anew.
        ...markers.map((marker, index) =>
            isHeld && index === chosen
                ? { ...marker, at: turnpoints[index], label: undefined }
                : marker,
        ),
    ]
}
