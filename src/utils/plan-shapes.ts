import type { MapShape } from '@vario/types/map'
import type { Waypoint } from '@vario/types/aero'
import { sectorsFor } from '@vario/engine/scoring/plan'

export const TURNPOINT_IDS = ['plan-0', 'plan-1', 'plan-2']

/** A plan on a map: each turnpoint's FAI sector, the chosen one's boldly, the legs, and turnpoints to drag. */
export const planShapes = (
    turnpoints: readonly Waypoint[],
    chosen: number,
    colors: { legs: string; sector: string; chosen: string },
): MapShape[] => [
    ...TURNPOINT_IDS.flatMap((id, at) =>
        sectorsFor(turnpoints, at).map((ring, side): MapShape => ({
            id: `${id}-sector-${side}`,
            kind: 'area',
            ring,
            fill: `${colors.sector}${at === chosen ? '44' : '14'}`,
            stroke: { color: colors.sector, width: at === chosen ? 2 : 1 },
        })),
    ),
    {
        id: 'plan-legs',
        kind: 'line',
        points: [...turnpoints, ...turnpoints.slice(0, 1)],
        stroke: { color: colors.legs, width: 3 },
    },
    ...turnpoints.map((at, index): MapShape => ({
        id: TURNPOINT_IDS[index],
        kind: 'marker',
        at,
        symbol: index === chosen ? 'target' : 'turnpoint',
        color: index === chosen ? colors.chosen : colors.legs,
        label: at.name,
        draggable: true,
    })),
]
