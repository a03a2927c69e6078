import type { Score } from '@vario/types/score'
import { airborneTracks } from '@vario/engine/logging/find-flights'
import { finishJob } from '@vario/engine/job'
import { messageOf } from '@vario/utils/errors'
import { openInputFile } from '../input-file'
import { readIgc } from '@vario/formats/igc/read'
import { readWithinLimit } from '@vario/formats/limits'
import { scoreFlight } from '@vario/engine/scoring/solve'
import { validFixes } from '@vario/engine/scoring/valid-fixes'

const NO_FIXES = { t: [], lat: [], lon: [] }

const rounded = (value: number): number => Number(value.toFixed(3))

const figuresOf = (score: Score) => ({
    openKm: rounded(score.openKm),
    straightKm: rounded(score.straightKm),
    threeTpKm: rounded(score.threeTpKm),
    freeTriangleKm: rounded(score.freeTriangleKm),
    faiTriangleKm: rounded(score.faiTriangleKm),
    triangleKm: rounded(score.triangleKm),
    triangleType: score.triangleType,
    xcontestPoints: rounded(score.xcontestPoints),
})

/** Of several flights in one log, the one with most points counts. */
const scoreLog = (bytes: Uint8Array, whole: boolean) => {
    const { track } = finishJob(readIgc(bytes))
    const startMs = performance.now()
    const flights = whole
        ? [validFixes(track)]
        : finishJob(airborneTracks(track))
    const best = (flights.length > 0 ? flights : [NO_FIXES])
        .map(fixes => ({
            fixes: fixes.t.length,
            score: finishJob(scoreFlight(fixes)),
        }))
        .reduce((most, each) =>
            each.score.xcontestPoints > most.score.xcontestPoints ? each : most,
        )
    const solveMs = rounded(performance.now() - startMs)
    return { fixes: best.fixes, ...figuresOf(best.score), solveMs }
}

/** Scores every file that can be read, and then names those that could not. */
export const score = async (
    paths: string[],
    { whole = false }: { whole?: boolean },
): Promise<void> => {
    const failures: string[] = []
    for (const file of paths) {
        try {
            const bytes = await readWithinLimit(
                await openInputFile(file),
                'an IGC file',
            )
            console.log(JSON.stringify({ file, ...scoreLog(bytes, whole) }))
        } catch (error) {
            const message = messageOf(error)
            failures.push(
                message.startsWith(file) ? message : `${file}: ${message}`,
            )
        }
    }
    if (failures.length > 0) throw new Error(failures.join('; '))
}
