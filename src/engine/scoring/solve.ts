import { FixSpace } from './fix-space'
import type { Job } from '@vario/engine/job'
import { Optimiser } from './optimiser'
import { scoreOf } from './score-of'
import type { FixColumns, Score } from '@vario/types/score'

/** Routes within a centimetre are a tie; an IGC file holds positions to 1.85 m. */
export const TIE_M = 0.01
/** A provisional score rests on so many fixes: within a few per cent, in a few frames. */
const ESTIMATE_FIXES = 400

function* solve(fixes: FixColumns, exact: boolean): Job<Score> {
    const optimiser = new Optimiser(new FixSpace(fixes), () => TIE_M)
    yield* optimiser.update()
    return scoreOf(optimiser.space, optimiser.optimum, exact)
}

/** Every distance of a flight, optimal over all its fixes. */
export const scoreFlight = (fixes: FixColumns): Job<Score> => solve(fixes, true)

/** A score to show at once. It is made of real fixes, so it never exceeds the exact one. */
export const estimateScore = (fixes: FixColumns): Job<Score> => {
    const last = fixes.t.length - 1
    if (last < ESTIMATE_FIXES) return scoreFlight(fixes)
    const thin = (column: ArrayLike<number>): number[] =>
        Array.from(
            { length: ESTIMATE_FIXES },
            (_, at) => column[Math.round((at * last) / (ESTIMATE_FIXES - 1))],
        )
    return solve(
        { t: thin(fixes.t), lat: thin(fixes.lat), lon: thin(fixes.lon) },
        false,
    )
}
