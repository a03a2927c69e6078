import { z } from 'zod'
import type { Score, ScoredRoute } from '@vario/types/score'

/** As release 0.1.0 wrote it, which knew only XContest's rules. */
interface FirstScore extends Omit<Score, 'rules' | 'points' | 'routes'> {
    xcontestPoints: number
    routes: Record<
        string,
        (Omit<ScoredRoute, 'worth'> & { xcontestPoints: number | null }) | null
    >
}

const upgradeRoute = (
    route: FirstScore['routes'][string],
): ScoredRoute | null => {
    if (!route) return null
    const { xcontestPoints, ...rest } = route
    return { ...rest, worth: xcontestPoints }
}

const upgrade = ({ xcontestPoints, routes, ...rest }: FirstScore): Score => ({
    ...rest,
    rules: 'xcontest',
    points: xcontestPoints,
    routes: Object.fromEntries(
        Object.entries(routes).map(([kind, route]) => [
            kind,
            upgradeRoute(route),
        ]),
    ) as Score['routes'],
})

/** A flight's score in its record. It is our own solver's output, so only its outline is checked. */
export const storedScoreSchema = z
    .custom<Score | FirstScore>(
        value => typeof value === 'object' && !!value && 'routes' in value,
    )
    .transform(score => ('rules' in score ? score : upgrade(score)))
