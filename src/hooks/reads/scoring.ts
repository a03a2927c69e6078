import { useReading } from '@vario/hooks/use-reading'
import type { ClosingAdvice, Prospect, Score } from '@vario/types/score'

export const useLiveScore = (): Score | null =>
    useReading(({ scoring }) => scoring.score)

export const useProspect = (): Prospect | null =>
    useReading(({ scoring }) => scoring.prospect)

export const useClosingAdvice = (): ClosingAdvice | null =>
    useReading(({ scoring }) => scoring.advice)
