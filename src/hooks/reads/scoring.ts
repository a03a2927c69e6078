import { useReading } from '@vario/hooks/use-reading'
import type { ClosingAdvice, Prospect, Score } from '@vario/types/score'
import {
    closingAdvice,
    liveScore,
    prospect,
} from '@vario/services/data/scoring/readings'

export const useLiveScore = (): Score | null => useReading(liveScore)

export const useProspect = (): Prospect | null => useReading(prospect)

export const useClosingAdvice = (): ClosingAdvice | null =>
    useReading(closingAdvice)
