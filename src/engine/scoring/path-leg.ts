import { Departures } from './departures'
import type { FixSpace } from './fix-space'
import type { Job } from '@vario/engine/job'

/** The candidates for one point of a path, in the order in which the path is built. */
export interface Stage {
    fixes: number[]
    /** What each may add by standing in for the fixes around it. */
    bonusM: number[]
}

/** For each candidate of a stage, the longest way to it. */
export interface Arrivals {
    /** Without the candidate's own bonus; -Infinity where nothing leads to it. */
    metres: number[]
    /** Its position among the candidates of the stage before. */
    via: number[]
}

/**
 * Adds one leg to the longest paths that end in `from`. `direction` is 1 when
 * both stages run forward in time, and -1 when they run backward.
 */
export function* addLeg(
    space: FixSpace,
    from: Stage,
    soFar: Arrivals,
    to: Stage,
    direction: number,
): Job<Arrivals> {
    const arrivals: Arrivals = { metres: [], via: [] }
    const departures = new Departures(space, from.fixes, direction)
    yield* departures.prepare()
    let next = 0
    for (const fix of to.fixes) {
        while (
            next < from.fixes.length &&
            (fix - from.fixes[next]) * direction >= 0
        ) {
            departures.add(next, soFar.metres[next] + from.bonusM[next])
            next++
            if (departures.isPauseDue()) yield
        }
        arrivals.metres.push(departures.longestTo(fix))
        arrivals.via.push(departures.via)
        if (departures.isPauseDue()) yield
    }
    return arrivals
}
