import type { Job } from '@vario/engine/job'
import { type FixSpace, arcOver } from './fix-space'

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

/** Adds to `arrivals` the longest way to a fix from the first `count` of `fixes`, which are `waysM` into their paths. */
const arrive = (
    { x, y, z, arcGrowth }: FixSpace,
    fixes: readonly number[],
    waysM: readonly number[],
    count: number,
    fix: number,
    arrivals: Arrivals,
): void => {
    const toX = x[fix]
    const toY = y[fix]
    const toZ = z[fix]
    let longestM = -Infinity
    let via = 0
    for (let at = count - 1; at >= 0; at--) {
        const from = fixes[at]
        const dx = x[from] - toX
        const dy = y[from] - toY
        const dz = z[from] - toZ
        const square = dx * dx + dy * dy + dz * dz
        // Most candidates fall short, which shows without a square root.
        const neededM = (longestM - waysM[at]) / arcGrowth
        if (neededM > 0 && square <= neededM * neededM) continue
        const totalM = waysM[at] + arcOver(Math.sqrt(square))
        if (totalM <= longestM) continue
        longestM = totalM
        via = at
    }
    arrivals.metres.push(longestM)
    arrivals.via.push(via)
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
    const waysM = soFar.metres.map((metres, at) => metres + from.bonusM[at])
    let count = 0
    for (const fix of to.fixes) {
        while (
            count < waysM.length &&
            (fix - from.fixes[count]) * direction >= 0
        )
            count++
        arrive(space, from.fixes, waysM, count, fix, arrivals)
        if (space.pace.spend(5 + (count >> 1))) yield
    }
    return arrivals
}
