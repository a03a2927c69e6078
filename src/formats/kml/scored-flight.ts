import type { Job } from '@vario/engine/job'
import type { Score } from '@vario/types/score'
import { routeName } from '@vario/utils/route-names'
import { type KmlFlight, writeKml } from './write'

/** A flight with the route that earns its points. */
export const scoredFlightKml = (
    flight: Omit<KmlFlight, 'route'>,
    score: Score | null,
): Job<string> => {
    const best = score?.best ? score.routes[score.best] : null
    return writeKml({
        ...flight,
        route: best && {
            name: `${routeName(best)}, ${best.distanceKm.toFixed(2)} km`,
            points: best.points,
            closed: best.closing !== null,
        },
    })
}
