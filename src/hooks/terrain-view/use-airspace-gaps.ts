import type { Job } from '@vario/engine/job'
import { runtime } from '@vario/services/data/instance'
import { steadyTrack } from '@vario/engine/flight/steady-track'
import { useAeroLibrary } from '@vario/hooks/reads/aero'
import { useLiveJob } from './use-live-job'
import {
    type AirspaceGap,
    airspaceAbove,
    airspaceOnLeg,
} from '@vario/engine/airspace/ahead'

/** `none` is known. Null stands for no airspace file, position, height or track. */
export type Gap = { gapM: number; isRough: boolean } | 'none'

const GAP_MS = 1000
/** About half an hour of glide. */
const AHEAD_M = 20_000

const gapOf = (found: AirspaceGap | null): Gap =>
    found
        ? {
              gapM: Math.floor(found.gapM),
              isRough: found.isRough,
          }
        : 'none'

function* findAhead(): Job<Gap | null> {
    const from = runtime.glides.conditions()?.pilot
    const bearingDeg = steadyTrack(runtime.status.state.get())
    if (!from || bearingDeg === null) return null
    const leg = { from, bearingDeg, lengthM: AHEAD_M, ratio: Infinity }
    return gapOf(yield* airspaceOnLeg(runtime.airspaceAlerts.sky(), leg))
}

function* findAbove(): Job<Gap | null> {
    const pilot = runtime.glides.conditions()?.pilot
    return pilot
        ? gapOf(yield* airspaceAbove(runtime.airspaceAlerts.sky(), pilot))
        : null
}

const useGap = (find: () => Job<Gap | null>): Gap | null =>
    useLiveJob(useAeroLibrary().classCounts.size > 0 ? find : null, GAP_MS)

export const useAirspaceAhead = (): Gap | null => useGap(findAhead)
export const useAirspaceAbove = (): Gap | null => useGap(findAbove)
