import type { FixSpace } from './fix-space'
import type { Paths } from './longest-path'
import type { Triangle } from './triangle-search'
import type { Triangles } from './triangle-optimiser'
import { triangleMultiplier } from './rules'
import type {
    LeagueResult,
    PathKind,
    RouteKind,
    RuleSet,
    Score,
    ScoreFigures,
    ScoredRoute,
    TriangleKind,
} from '@vario/types/score'

const legsKmOf = (space: FixSpace, fixes: readonly number[]): number[] =>
    fixes.slice(1).map((fix, at) => space.metres(fixes[at], fix) / 1000)

const pathRoute = (
    space: FixSpace,
    rules: RuleSet,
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
        multiplier: rules.path,
        worth: kind === 'threeTp' ? distanceKm * rules.path : null,
    }
}

const triangleRoute = (
    space: FixSpace,
    rules: RuleSet,
    kind: TriangleKind,
    triangle: Triangle | null,
): ScoredRoute | null => {
    if (!triangle) return null
    const { fixes, gap, isFai, perimeterM, metres } = triangle
    const multiplier = triangleMultiplier(rules, isFai, perimeterM, gap.metres)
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
        worth: (metres / 1000) * multiplier,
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
    rules: RuleSet,
    { open, threeTp }: Paths,
    { free, fai, richest }: Triangles,
    exact: boolean,
): Score => {
    const closed = richest === free || richest === fai ? null : richest
    const routes = {
        open: pathRoute(space, rules, 'open', open.fixes),
        straight: pathRoute(space, rules, 'straight', [0, space.farthest]),
        threeTp: pathRoute(space, rules, 'threeTp', threeTp.fixes),
        freeTriangle: triangleRoute(space, rules, 'freeTriangle', free),
        faiTriangle: triangleRoute(space, rules, 'faiTriangle', fai),
        closedTriangle: triangleRoute(space, rules, 'closedTriangle', closed),
    }
    const km = (kind: RouteKind): number => routes[kind]?.distanceKm ?? 0

    let best: RouteKind | null = null
    let points = 0
    for (const kind of CONTENDERS) {
        const worth = routes[kind]?.worth ?? 0
        if (worth <= points) continue
        best = kind
        points = worth
    }

    let triangleType: ScoreFigures['triangleType'] = 'none'
    if (richest) triangleType = richest.isFai ? 'fai' : 'flat'
    return {
        rules: rules.id,
        openKm: km('open'),
        straightKm: km('straight'),
        threeTpKm: km('threeTp'),
        freeTriangleKm: km('freeTriangle'),
        faiTriangleKm: km('faiTriangle'),
        triangleKm: km(richest?.isFai ? 'faiTriangle' : 'freeTriangle'),
        triangleType,
        points,
        routes,
        best,
        exact,
    }
}

export const resultOf = ({
    rules,
    points,
    best,
    routes,
}: Score): LeagueResult => {
    const route = best && routes[best]
    const shape = route?.isFai ? 'fai' : 'flat'
    return {
        rules,
        points,
        scoredAs: route?.closing ? shape : 'threeTp',
        scoredKm: route?.distanceKm ?? 0,
    }
}
