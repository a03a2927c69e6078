import type { Tone, TonePoint } from '@vario/types/sound'

/** What a point may hold: the widest that the two editors allow, less pitches too low to hear. */
export const POINT_LIMITS = {
    climbMs: { min: -10, max: 10 },
    freqHz: { min: 100, max: 2000 },
    cycleMs: { min: 10, max: 4000 },
    dutyPct: { min: 0, max: 100 },
} as const satisfies Record<keyof TonePoint, { min: number; max: number }>

export const MAX_POINTS = 64
/** Tone files give climb rates in hundredths. */
export const CLIMB_STEP_MS = 0.01

export const hundredths = (value: number): number =>
    Math.round(value * 100) / 100 + 0

export const withinLimits = (key: keyof TonePoint, value: number): number =>
    Math.min(Math.max(value, POINT_LIMITS[key].min), POINT_LIMITS[key].max)

/** Interpolates linearly, and holds the end values. It writes into `tone`, so that 50 Hz allocates nothing. */
export const readCurve = (
    points: readonly TonePoint[],
    climbMs: number,
    tone: Tone,
): void => {
    let index = 1
    while (index < points.length - 1 && points[index].climbMs < climbMs) index++
    const low = points[index - 1]
    const high = points[index]
    const share =
        climbMs >= high.climbMs
            ? 1
            : climbMs <= low.climbMs
              ? 0
              : (climbMs - low.climbMs) / (high.climbMs - low.climbMs)
    tone.freqHz = low.freqHz + share * (high.freqHz - low.freqHz)
    tone.cycleMs = low.cycleMs + share * (high.cycleMs - low.cycleMs)
    tone.dutyPct = low.dutyPct + share * (high.dutyPct - low.dutyPct)
}

export const pointAt = (
    points: readonly TonePoint[],
    climbMs: number,
): TonePoint => {
    const point = { climbMs, freqHz: 0, cycleMs: 0, dutyPct: 0 }
    readCurve(points, climbMs, point)
    return point
}

/** The index of the point that ends the widest gap. */
export const widestGap = (points: readonly TonePoint[]): number => {
    const gaps = points.map((point, index) =>
        index === 0 ? -1 : point.climbMs - points[index - 1].climbMs,
    )
    return gaps.indexOf(Math.max(...gaps))
}

/** The same curve with one more point, midway between the point at `index` and the one before. */
export const withPointBefore = (
    points: readonly TonePoint[],
    index: number,
): TonePoint[] => {
    const added = pointAt(
        points,
        hundredths((points[index - 1].climbMs + points[index].climbMs) / 2),
    )
    return [
        ...points.slice(0, index),
        {
            ...added,
            freqHz: Math.round(added.freqHz),
            cycleMs: Math.round(added.cycleMs),
            dutyPct: Math.round(added.dutyPct),
        },
        ...points.slice(index),
    ]
}
