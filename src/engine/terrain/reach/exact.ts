import type { ElevationStore } from '@vario/engine/terrain/elevation-store'
import type { Job } from '@vario/engine/job'
import type { ReachField } from './field'
import { groundRange } from '@vario/engine/terrain/ground'
import {
    type Pilot,
    marginAfter,
    marginAt,
    traceGlide,
} from '@vario/engine/terrain/glide'
import { RAD, distanceM, travel } from '@vario/engine/geo/sphere'

const VOID_STEP_M = 50

/** Whether a short, straight glide keeps its margin over the true ground, where the cells are too coarse to tell. */
export function* getsThrough(
    store: ElevationStore,
    field: ReachField,
    from: Pilot,
    eastM: number,
    northM: number,
): Job<boolean> {
    const margin = marginAfter(field.margin, distanceM(field.pilot, from))
    const lengthM = Math.hypot(eastM, northM)
    const ratio = lengthM / field.sink(eastM, northM)
    const bearing = Math.atan2(eastM, northM) / RAD
    const { hitM, doubtM } = yield* traceGlide(
        store,
        from,
        bearing,
        ratio,
        lengthM,
        margin,
    )
    if (hitM !== null) return false
    if (doubtM === null || field.grid.reading === 'estimate') return true
    for (let atM = lengthM; atM > doubtM; atM -= VOID_STEP_M) {
        const { lat, lon } = travel(from, bearing, atM)
        const floorM = from.altitudeM - atM / ratio - marginAt(margin, atM)
        if (floorM < groundRange(store.groundAt(lat, lon)).highM) return false
    }
    return true
}
