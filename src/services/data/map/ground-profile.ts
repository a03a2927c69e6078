import type { Elevation } from '@vario/services/data/terrain/elevation'
import { boundsOf } from '@vario/engine/geo/bounds'
import type { FlightProfile, GroundSample } from '@vario/types/analysis'
import { positionOf, spreadIndices } from '@vario/engine/analysis/series'

/** About one for each point of a graph's width. */
const SAMPLES = 400
/** The terrain under a long flight would not fit in memory at once, so it is read a piece at a time. */
const SAMPLES_PER_PIECE = 20

/** The ground under the fixes from `from` to `to`. */
export const groundUnder = async (
    elevation: Elevation,
    profile: FlightProfile,
    from: number,
    to: number,
): Promise<GroundSample[]> => {
    const fixes = spreadIndices(to - from + 1, SAMPLES).map(i => ({
        ...positionOf(profile, from + i),
        t: profile.t[from + i],
    }))
    const samples: GroundSample[] = []
    for (let i = 0; i < fixes.length; i += SAMPLES_PER_PIECE) {
        const piece = fixes.slice(i, i + SAMPLES_PER_PIECE)
        const bounds = boundsOf(piece)
        if (bounds) await elevation.load(bounds)
        for (const { t, lat, lon } of piece)
            samples.push({ t, ground: elevation.groundAt(lat, lon) })
    }
    return samples
}
