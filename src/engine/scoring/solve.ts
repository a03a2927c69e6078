import { FixSpace } from './fix-space'
import type { Job } from '@vario/engine/job'
import type { Tolerance } from './pace'
import { TriangleOptimiser } from './triangle-optimiser'
import { longestPaths } from './longest-path'
import { scoreOf } from './score-of'
import type { FixColumns, RuleSet, Score } from '@vario/types/score'
import { TIE_M, XCONTEST } from './rules'

/** Real flights need under half as many steps for any one search. */
const PATIENCE_STEPS = 5000
/** From then on a tie is a metre, and doubles in so many steps. */
const DOUBLING_STEPS = 500
const WIDEST_TIE_M = 8
/** Smaller triangles are turns in a thermal. Hours of like circles hold more of them than can be told apart. */
const CIRCLING_M = 2000

/** A drawn figure, such as a perfect spiral, has countless near ties: there a tie widens as the search goes on. */
const tieM: Tolerance = (metres, steps) => {
    if (steps < PATIENCE_STEPS) return TIE_M
    const widenedM = 2 ** ((steps - PATIENCE_STEPS) / DOUBLING_STEPS)
    return metres < CIRCLING_M ? widenedM : Math.min(widenedM, WIDEST_TIE_M)
}

/** A provisional score rests on so many fixes: within a few per cent, in a few frames. */
const ESTIMATE_FIXES = 400

function* solve(fixes: FixColumns, rules: RuleSet, exact: boolean): Job<Score> {
    const space = new FixSpace(fixes)
    yield* space.catchUp()
    const paths = yield* longestPaths(space)
    const triangles = new TriangleOptimiser(space, rules, tieM)
    yield* triangles.update()
    return scoreOf(space, rules, paths, triangles.best, exact)
}

/** Every distance of a flight, optimal over all its fixes. */
export const scoreFlight = (
    fixes: FixColumns,
    rules: RuleSet = XCONTEST,
): Job<Score> => solve(fixes, rules, true)

/** A score to show at once. It is made of real fixes, so it never exceeds the exact one. */
export const estimateScore = (
    fixes: FixColumns,
    rules: RuleSet = XCONTEST,
): Job<Score> => {
    const last = fixes.t.length - 1
    if (last < ESTIMATE_FIXES) return scoreFlight(fixes, rules)
    const thin = (column: ArrayLike<number>): number[] =>
        Array.from(
            { length: ESTIMATE_FIXES },
            (_, at) => column[Math.round((at * last) / (ESTIMATE_FIXES - 1))],
        )
    return solve(
        { t: thin(fixes.t), lat: thin(fixes.lat), lon: thin(fixes.lon) },
        rules,
        false,
    )
}
