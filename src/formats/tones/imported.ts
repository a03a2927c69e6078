import {
    CLIMB_STEP_MS,
    MAX_POINTS,
    POINT_LIMITS,
    hundredths,
    withinLimits,
} from '@vario/engine/tone/curve'
import type { Thresholds, ToneFormat, TonePoint } from '@vario/types/sound'

/** What a tone file holds. */
export interface ImportedTones {
    format: ToneFormat
    points: TonePoint[]
    liftMs: number | null
    sinkMs: number | null
    /** What had to be changed, in words for the pilot. */
    notes: string[]
}

/** A point, and where in its file it stands. */
export interface FoundPoint extends TonePoint {
    place: string
}

const LIMITED = [
    ['freqHz', 'frequency', 'Hz'],
    ['cycleMs', 'cycle', 'ms'],
    ['dutyPct', 'duty', '%'],
] as const

/** Sorts a file's points and brings them within the limits. A repeated climb rate is a step, and becomes a steep slope. */
export const tidyPoints = (
    found: readonly FoundPoint[],
    notes: string[],
): TonePoint[] => {
    if (found.length > MAX_POINTS)
        throw new Error(
            `The file has ${found.length} tones; the limit is ${MAX_POINTS}`,
        )
    const { min, max } = POINT_LIMITS.climbMs
    const points = found
        .map(({ place, ...point }) => {
            if (point.climbMs < min || point.climbMs > max)
                throw new Error(
                    `${place}: the climb rate must be between ${min} and ${max} m/s, not ${point.climbMs}`,
                )
            for (const [key, name, unit] of LIMITED) {
                const allowed = withinLimits(key, point[key])
                if (allowed !== point[key])
                    notes.push(
                        `${place}: the ${name} of ${point[key]} ${unit} became ${allowed} ${unit}`,
                    )
                point[key] = hundredths(allowed)
            }
            return { ...point, climbMs: hundredths(point.climbMs) }
        })
        .sort((a, b) => a.climbMs - b.climbMs)
    if (points.length === 1)
        return [min, max].map(climbMs => ({ ...points[0], climbMs }))

    // The later of two stays in place, since a tone starts exactly at its threshold.
    for (let index = points.length - 2; index >= 0; index--)
        points[index].climbMs = Math.min(
            points[index].climbMs,
            hundredths(points[index + 1].climbMs - CLIMB_STEP_MS),
        )
    let floorMs: number = min
    for (const point of points) {
        point.climbMs = Math.max(point.climbMs, floorMs)
        floorMs = hundredths(point.climbMs + CLIMB_STEP_MS)
    }
    return points
}

/** The file's thresholds where it has them, else the pilot's, moved as little as keeps them in order. */
export const mergeThresholds = (
    file: ImportedTones,
    current: Thresholds,
): Thresholds => {
    const room = 2 * CLIMB_STEP_MS
    const liftMs =
        file.liftMs ??
        Math.max(current.liftMs, hundredths((file.sinkMs ?? -Infinity) + room))
    const sinkMs = Math.min(
        file.sinkMs ?? current.sinkMs,
        hundredths(liftMs - room),
    )
    const fits = sinkMs < current.preLiftMs && current.preLiftMs < liftMs
    return {
        liftMs,
        sinkMs,
        preLiftMs: fits
            ? current.preLiftMs
            : hundredths(liftMs - CLIMB_STEP_MS),
    }
}
