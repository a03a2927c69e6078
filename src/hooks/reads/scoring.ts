import { RULE_SETS } from '@vario/engine/scoring/rules'
import { runtime } from '@vario/services/data/instance'
import { useReading } from '@vario/hooks/use-reading'
import { useWatched } from '@vario/hooks/use-watched'
import type {
    ClosingAdvice,
    Prospect,
    RuleSet,
    RuleSetId,
    Score,
} from '@vario/types/score'
import { type Preference, usePreference } from './preferences'

export const useRules = (): RuleSet =>
    RULE_SETS[useWatched(runtime.settings.scoringRules)]

export const useRulesChoice = (): Preference<RuleSetId> =>
    usePreference(runtime.settings.scoringRules)

export const useLiveScore = (): Score | null =>
    useReading(({ scoring }) => scoring.score)

export const useProspect = (): Prospect | null =>
    useReading(({ scoring }) => scoring.prospect)

export const useClosingAdvice = (): ClosingAdvice | null =>
    useReading(({ scoring }) => scoring.advice)
