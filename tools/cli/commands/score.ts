import { airborneTracks } from '@vario/engine/logging/find-flights'
import { finishJob } from '@vario/engine/job'
import { messageOf } from '@vario/utils/errors'
import { openInputFile } from '../input-file'
import { readIgc } from '@vario/formats/igc/read'
import { readWithinLimit } from '@vario/formats/limits'
import { resultOf } from '@vario/engine/scoring/score-of'
import { scoreFlight } from '@vario/engine/scoring/solve'
import { validFixes } from '@vario/engine/scoring/valid-fixes'
import type { FixColumns, RuleSet, RuleSetId, Score } from '@vario/types/score'
import { RULE_SETS, XCONTEST } from '@vario/engine/scoring/rules'

const NO_FIXES = { t: [], lat: [], lon: [] }

const rounded = (value: number): number => Number(value.toFixed(3))

/** Of several flights in one log, the one with most points counts. */
const bestOf = (
    flights: FixColumns[],
    rules: RuleSet,
): { flight: FixColumns; score: Score } =>
    flights
        .map(flight => ({
            flight,
            score: finishJob(scoreFlight(flight, rules)),
        }))
        .reduce((most, each) =>
            each.score.points > most.score.points ? each : most,
        )

/** The distances are XContest's under any rules, so that a column always means the same. */
const scoreLog = (bytes: Uint8Array, whole: boolean, rules: RuleSet) => {
    const { track } = finishJob(readIgc(bytes))
    const startMs = performance.now()
    const found = whole
        ? [validFixes(track)]
        : finishJob(airborneTracks(track)).map(validFixes)
    const flights = found.length > 0 ? found : [NO_FIXES]
    const { flight, score } = bestOf(flights, XCONTEST)
    const chosen = rules === XCONTEST ? score : bestOf(flights, rules).score
    const { scoredAs, scoredKm } = resultOf(chosen)
    const solveMs = rounded(performance.now() - startMs)
    return {
        fixes: flight.t.length,
        openKm: rounded(score.openKm),
        straightKm: rounded(score.straightKm),
        threeTpKm: rounded(score.threeTpKm),
        freeTriangleKm: rounded(score.freeTriangleKm),
        faiTriangleKm: rounded(score.faiTriangleKm),
        triangleKm: rounded(score.triangleKm),
        triangleType: score.triangleType,
        xcontestPoints: rounded(score.points),
        rules: rules.id,
        points: rounded(chosen.points),
        scoredAs,
        scoredKm: rounded(scoredKm),
        solveMs,
    }
}

/** Scores every file that can be read, and then names those that could not. */
export const score = async (
    paths: string[],
    { whole = false, rules }: { whole?: boolean; rules: RuleSetId },
): Promise<void> => {
    const failures: string[] = []
    for (const file of paths) {
        try {
            const bytes = await readWithinLimit(
                await openInputFile(file),
                'an IGC file',
            )
            console.log(
                JSON.stringify({
                    file,
                    ...scoreLog(bytes, whole, RULE_SETS[rules]),
                }),
            )
        } catch (error) {
            const message = messageOf(error)
            failures.push(
                message.startsWith(file) ? message : `${file}: ${message}`,
            )
        }
    }
    if (failures.length > 0) throw new Error(failures.join('; '))
}
