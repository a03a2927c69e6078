import type { Geoid } from '@vario/engine/geo/geoid'
import type { Track } from '@vario/types/flight'

/**
 * Both GNSS heights of a fix; NaN when it has none. A file that declares no
 * datum counts as sea level, which is what nearly all such instruments write.
 */
export const gnssHeights = (
    track: Track,
    index: number,
    geoid: Geoid,
): { mslM: number; ellM: number } => {
    const logged = track.gnssAltM[index]
    const separation = geoid(track.lat[index], track.lon[index])
    return track.gnssDatum === 'ellipsoid'
        ? { mslM: logged - separation, ellM: logged }
        : { mslM: logged, ellM: logged + separation }
}

export const orNull = (value: number): number | null =>
    Number.isNaN(value) ? null : value
