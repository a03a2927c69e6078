import type { GlideSection } from '@vario/engine/terrain/outlook'
import type { Size } from '@vario/types/scene'

/** Where things lie in the drawing of a profile. */
export interface ProfileScale {
    left: number
    right: number
    top: number
    bottom: number
    lowM: number
    highM: number
    x(atM: number): number
    y(altitudeM: number): number
}

/** The limits move in steps, so that the ground does not swim as the pilot sinks. */
const STEP_M = 250
/** Airspace within one good climb is kept in the picture. */
const OVERHEAD_M = 1000

export const scaleFor = (
    section: GlideSection & { airspaces: readonly { floorsM: number[] }[] },
    { width, height }: Size,
): ProfileScale => {
    const known = [
        section.pilot.altitudeM,
        ...section.elevM.filter(Number.isFinite),
    ]
    const lowest = Math.min(...known, section.glide?.targetElevM ?? Infinity)
    const lowM = Math.floor((lowest - 100) / STEP_M) * STEP_M
    const floors = section.airspaces
        .map(({ floorsM }) => Math.min(...floorsM))
        .filter(floorM => floorM < section.pilot.altitudeM + OVERHEAD_M)
    const highest = Math.max(...known, ...floors)
    // The room above is for labels.
    const highM =
        Math.ceil((highest + 0.15 * (highest - lowM) + 50) / STEP_M) * STEP_M
    const [left, right, top, bottom] = [14, width, 0, height - 20]
    return {
        left,
        right,
        top,
        bottom,
        lowM,
        highM,
        x: atM => left + ((right - left) * atM) / section.lengthM,
        y: altitudeM =>
            bottom - ((bottom - top) * (altitudeM - lowM)) / (highM - lowM),
    }
}
