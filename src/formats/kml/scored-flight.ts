import type { FlightProfile } from '@vario/types/analysis'
import type { Job } from '@vario/engine/job'
import type { Score } from '@vario/types/score'
import { writeKml } from './write'

const ROUTE_NAMES = {
    open: 'Open distance',
    straight: 'Straight line',
    threeTp: '3-turnpoint distance',
    freeTriangle: 'Free triangle',
    faiTriangle: 'FAI triangle',
    closedTriangle: 'Closed triangle',
}

/** A flight with the route that earns its points. */
export const scoredFlightKml = (
    flight: { name: string; description?: string; profile: FlightProfile },
    score: Score | null,
): Job<string> => {
    const best = score?.best ? score.routes[score.best] : null
    return writeKml({
        ...flight,
        route: best && {
            name: `${ROUTE_NAMES[best.kind]}, ${best.distanceKm.toFixed(2)} km`,
            points: best.points,
            closed: best.closing !== null,
        },
    })
}
