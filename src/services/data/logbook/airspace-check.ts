import type { AeroLibrary } from '@vario/services/data/imports/library'
import type { Elevation } from '@vario/services/data/terrain/elevation'
import type { LoadedFlight } from './detail'
import { boundsAround } from '@vario/engine/geo/sphere'
import { boundsOf } from '@vario/engine/geo/bounds'
import { runJob } from '@vario/services/core/jobs'
import {
    AirspaceCheck,
    type Encounter,
    heightsOfLog,
} from '@vario/engine/book/airspace-check'
import { GAP_MS, positionOf } from '@vario/engine/analysis/series'

/** The terrain under a long flight would not fit in memory at once, so it is read a piece at a time. */
const FIXES_PER_PIECE = 300
/** With no airspace this near any part of a flight, the files are of another country. */
const COVERED_M = 50_000
/** Beyond the margin of an alert. */
const NEAR_DEG = 0.02

export interface AirspaceReport {
    encounters: Encounter[]
    isCovered: boolean
    hiddenClasses: readonly string[]
    unreadFiles: number
    unloggedS: number
}

/** Checks a flight against the airspace that is imported now. A zone that is only silenced today is checked too. */
export const checkAirspace = async (
    elevation: Elevation,
    { airspaces, faults }: AeroLibrary,
    hiddenClasses: readonly string[],
    { track, profile }: Pick<LoadedFlight, 'track' | 'profile'>,
    signal?: AbortSignal,
): Promise<AirspaceReport> => {
    const { t } = profile
    const heights = await runJob(heightsOfLog(track, profile), signal)
    const check = new AirspaceCheck(
        profile,
        heights,
        elevation,
        airspaces,
        hiddenClasses,
    )
    let isCovered = false
    let unloggedS = 0
    for (let from = 0; from < t.length; from += FIXES_PER_PIECE) {
        const count = Math.min(FIXES_PER_PIECE, t.length - from)
        const places = Array.from({ length: count }, (_, i) =>
            positionOf(profile, from + i),
        )
        for (let i = from; i < from + count; i++)
            if (t[i + 1] - t[i] > GAP_MS) unloggedS += (t[i + 1] - t[i]) / 1000
        isCovered ||=
            airspaces.search(boundsAround(places[0], COVERED_M)).length > 0
        const bounds = boundsOf(places)
        const needsGround =
            bounds &&
            airspaces.search({
                south: bounds.south - NEAR_DEG,
                north: bounds.north + NEAR_DEG,
                west: bounds.west - NEAR_DEG,
                east: bounds.east + NEAR_DEG,
            }).length > 0
        if (needsGround) await elevation.load(bounds)
        await runJob(check.follow(from, count), signal)
    }
    return {
        encounters: check.encounters,
        isCovered: isCovered || check.encounters.length > 0,
        hiddenClasses,
        unreadFiles: Object.keys(faults).length,
        unloggedS,
    }
}
