import type { MapShape } from '@vario/types/map'
import type { ScoredRoute } from '@vario/types/score'
import { pointName } from './route-names'

/** A scored route on a map: its legs, its closing gap and its named points. */
export const routeShapes = (route: ScoredRoute, color: string): MapShape[] => {
    const { points, closing } = route
    const shapes: MapShape[] = [
        {
            id: 'score-legs',
            kind: 'line',
            points: closing ? [...points, points[0]] : points,
            stroke: { color, width: 2 },
        },
        ...points.map((at, index): MapShape => ({
            id: `score-point-${index}`,
            kind: 'marker',
            at,
            symbol: 'turnpoint',
            color,
            label: pointName(route, index),
        })),
    ]
    if (!closing) return shapes
    const ends = [closing.start, closing.finish]
    return [
        ...shapes,
        {
            id: 'score-gap',
            kind: 'line',
            points: ends,
            stroke: { color, width: 3, dash: [2, 4] },
        },
        ...ends.map((at, index): MapShape => ({
            id: `score-closing-${index}`,
            kind: 'marker',
            at,
            symbol: 'dot',
            color,
        })),
    ]
}
