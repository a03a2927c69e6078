import { defineReading } from '@vario/services/data/cockpit/readings'
import type { ClosingAdvice, Prospect, Score } from '@vario/types/score'

/** Of the flight in progress, or of the one that has just ended. */
export const liveScore = defineReading<Score | null>('liveScore', null)

/** Its open distance, which live tracking sends. */
export const distanceFlownKm = defineReading<number | null>(
    'distanceFlownKm',
    null,
)

/** The triangle in the making. Null on the ground. */
export const prospect = defineReading<Prospect | null>('prospect', null)

/** Null on the ground, and while the position is unknown. */
export const closingAdvice = defineReading<ClosingAdvice | null>(
    'closingAdvice',
    null,
)
