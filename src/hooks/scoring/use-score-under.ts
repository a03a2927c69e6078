import type { FlightProfile } from '@vario/types/analysis'
import { RULE_SETS } from '@vario/engine/scoring/rules'
import { scoreFlight } from '@vario/engine/scoring/solve'
import { useCallback } from 'react'
import { useJobResult } from '@vario/hooks/use-job-result'
import { validFixes } from '@vario/engine/scoring/valid-fixes'
import type { RuleSetId, Score } from '@vario/types/score'

/** A flight's score under any rules: the stored one, or else worked out now. Undefined until it is. */
export const useScoreUnder = (
    rules: RuleSetId,
    profile: FlightProfile,
    stored: Score | null,
): Score | null | undefined => {
    const isStored = !stored || stored.rules === rules
    const solved = useJobResult(
        useCallback(
            function* () {
                if (isStored) return null
                const fixes = validFixes(profile)
                const score = yield* scoreFlight(fixes, RULE_SETS[rules])
                return { profile, score }
            },
            [isStored, profile, rules],
        ),
    )
    if (isStored) return stored
    return solved?.profile === profile && solved.score.rules === rules
        ? solved.score
        : undefined
}
