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
    let usable = 0
    for (const fix of to.fixes) {
        while (
            usable < from.fixes.length &&
            (fix - from.fixes[usable]) * direction >= 0
        )
            usable++
        let best = -Infinity
        let via = 0
        for (let at = 0; at < usable; at++) {
            const metres =
                soFar.metres[at] +
                from.bonusM[at] +
                space.metres(from.fixes[at], fix)
            if (metres > best) {
                best = metres
                via = at
            }
        }
        arrivals.metres.push(best)
        arrivals.via.push(via)
        if (space.pace.spend(usable + 2)) yield
    }
    return arrivals
}
