import type { Job } from '@vario/engine/job'
import { measureFlight } from '@vario/engine/analysis/statistics'
import { timeCirclingS } from '@vario/engine/analysis/circling'
import type { FlightProfile, FlightStatistics } from '@vario/types/analysis'
import {
    findGlides,
    findThermals,
    summarisePhases,
} from '@vario/engine/analysis/phases'

/** How a flight was flown, for holding beside others. What its log cannot tell is null. */
export interface Debrief extends FlightStatistics {
    thermals: number | null
    meanClimbMs: number | null
    bestThermalMs: number | null
    circlingS: number | null
    meanRatio: number | null
    glideKmh: number | null
    longestGlideKm: number | null
}

const most = (values: number[]): number | null =>
    values.length > 0 ? Math.max(...values) : null

export function* debriefOf(profile: FlightProfile): Job<Debrief> {
    const statistics = yield* measureFlight(profile)
    const thermals = yield* findThermals(profile)
    const glides = yield* findGlides(profile, thermals)
    const { meanClimbMs, meanRatio, glideKm } = summarisePhases(
        thermals,
        glides,
    )
    const glidingS = glides.reduce((sum, each) => sum + each.durationS, 0)
    return {
        ...statistics,
        thermals: statistics.maxAltM === null ? null : thermals.length,
        meanClimbMs,
        bestThermalMs: most(thermals.map(each => each.meanClimbMs)),
        circlingS: yield* timeCirclingS(profile),
        meanRatio,
        glideKmh: glidingS > 0 ? (3600 * glideKm) / glidingS : null,
        longestGlideKm: most(glides.map(each => each.distanceKm)),
    }
}
