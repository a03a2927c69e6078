import type { FlightProfile } from '@vario/types/analysis'
import type { Geoid } from '@vario/engine/geo/geoid'
import type { Job } from '@vario/engine/job'
import type { Track } from '@vario/types/flight'
import { eachIndex } from './series'
import { gnssHeights } from '@vario/engine/logging/heights'
import { soundHeights } from './heights'

/** The geoid changes by centimetres over this many fixes. */
const FIXES_PER_GEOID = 60

/** Gives a track that `cleanTrack` has passed one height and one climb rate for each fix. */
export function* buildProfile(track: Track, geoid: Geoid): Job<FlightProfile> {
    const { t, lat, lon, valid, baroAltM, gnssAltM } = track
    const gnssMslM = new Float64Array(t.length)
    let toSeaLevelM = NaN
    yield* eachIndex(t.length, i => {
        if (i % FIXES_PER_GEOID === 0 || Number.isNaN(toSeaLevelM))
            toSeaLevelM = Number.isNaN(gnssAltM[i])
                ? NaN
                : gnssHeights(track, i, geoid).mslM - gnssAltM[i]
        gnssMslM[i] = gnssAltM[i] + toSeaLevelM
    })
    return {
        t,
        lat,
        lon,
        valid,
        ...(yield* soundHeights(t, baroAltM, gnssMslM)),
    }
}
