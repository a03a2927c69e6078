import type { FixSpace } from './fix-space'
import type { Paths } from './longest-path'
import type { Triangle } from './triangle-search'
import type {
    PathKind,
    RouteKind,
    Score,
    ScoreFigures,
    ScoredRoute,
    TriangleKind,
} from '@vario/types/score'
import { type Triangles, multiplierOf } from './triangle-optimiser'

const legsKmOf = (space: FixSpace, fixes: readonly number[]): number[] =>
    fixes.slice(1).map((fix, at) => space.metres(fixes[at], fix) / 1000)

const pathRoute = (
    space: FixSpace,
    kind: PathKind,
    stops: readonly number[],
): ScoredRoute | null => {
    const fixes = [...new Set(stops)]
    if (fixes.length < 2) return null
    const legsKm = legsKmOf(space, fixes)
    const distanceKm = legsKm.reduce((sum, km) => sum + km)
    return {
        kind,
        points: fixes.map(fix => space.pointAt(fix)),
        legsKm,
        closing: null,
        isFai: false,
        distanceKm,
        multiplier: 1,
        xcontestPoints: kind === 'threeTp' ? distanceKm : null,
    }
}

const triangleRoute = (
    space: FixSpace,
    kind: TriangleKind,
    triangle: Triangle | null,
): ScoredRoute | null => {
    if (!triangle) return null
    const { fixes, gap, isFai, metres } = triangle
    const multiplier = multiplierOf(triangle)
    return {
        kind,
        points: fixes.map(fix => space.pointAt(fix)),
        legsKm: legsKmOf(space, [...fixes, fixes[0]]),
        closing: {
            start: space.pointAt(gap.start),
            finish: space.pointAt(gap.finish),
            gapKm: gap.metres / 1000,
        },
        isFai,
        distanceKm: metres / 1000,
        multiplier,
        xcontestPoints: (metres / 1000) * multiplier,
    }
}

/** Of routes that are worth the same, the first counts. */
const CONTENDERS: readonly RouteKind[] = [
    'threeTp',
    'faiTriangle',
    'freeTriangle',
    'closedTriangle',
]

/** Turns the fixes of the best routes into plain data. */
export const scoreOf = (
    space: FixSpace,
    { open, threeTp }: Paths,
    { free, fai, richest }: Triangles,
    exact: boolean,
): Score => {
    const closed = richest === free || richest === fai ? null : richest
    const routes = {
        open: pathRoute(space, 'open', open.fixes),
        straight: pathRoute(space, 'straight', [0, space.farthest]),
        threeTp: pathRoute(space, 'threeTp', threeTp.fixes),
        freeTriangle: triangleRoute(space, 'freeTriangle', free),
        faiTriangle: triangleRoute(space, 'faiTriangle', fai),
        closedTriangle: triangleRoute(space, 'closedTriangle', closed),
    }
    const km = (kind: RouteKind): number => routes[kind]?.distanceKm ?? 0

    let best: RouteKind | null = null
    let xcontestPoints = 0
    for (const kind of CONTENDERS) {
        const points = routes[kind]?.xcontestPoints ?? 0
        if (points <= xcontestPoints) continue
        best = kind
        xcontestPoints = points
    }

    let triangleType: ScoreFigures['triangleType'] = 'none'
    if (richest) triangleType = richest.isFai ? 'fai' : 'flat'
    return {
        openKm: km('open'),
        straightKm: km('straight'),
        threeTpKm: km('threeTp'),
        freeTriangleKm: km('freeTriangle'),
        faiTriangleKm: km('faiTriangle'),
        triangleKm: km(richest?.isFai ? 'faiTriangle' : 'freeTriangle'),
        triangleType,
        xcontestPoints,
        routes,
        best,
        exact,
    }
}
