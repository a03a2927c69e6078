import type { Job } from '@vario/engine/job'
import type { LatLon } from '@vario/types/geo'
import type { NamedPlace } from '@vario/types/places'
import type { Pilot } from '@vario/engine/terrain/glide'
import { isInSight } from './sight'
import { labelWidth } from '@vario/engine/map/labels'
import { type Lens, project } from '@vario/engine/terrain/lens'

export interface PlaceAhead {
    place: NamedPlace
    x: number
    y: number
}

const MAX_LABELS = 7
/** A label with its stem. */
const LABEL_HEIGHT = 24
/** The pilot's altitude stands at the left end of the horizon. */
const ALTITUDE_WIDTH = 70
/** The compass runs along the top. */
const TOP_MARGIN = 70

/** The places that the pilot can see in the view ahead, in their order, less those whose names would overlap. */
export function* placesAhead(
    places: readonly NamedPlace[],
    groundM: (at: LatLon) => number | undefined,
    { pilot, facingDeg, lens }: { pilot: Pilot; facingDeg: number; lens: Lens },
): Job<PlaceAhead[]> {
    const shown: PlaceAhead[] = []
    for (const place of places) {
        if (shown.length === MAX_LABELS) break
        yield
        const altM = groundM(place)
        if (altM === undefined) continue
        const { x, y } = project(lens, pilot, facingDeg, place, altM)
        const half = labelWidth(place.name) / 2
        const isFree =
            x >= half &&
            x <= lens.width - half &&
            y >= TOP_MARGIN &&
            y <= lens.height &&
            (x - half > ALTITUDE_WIDTH ||
                Math.abs(y - lens.horizonY - 5) > LABEL_HEIGHT) &&
            shown.every(
                other =>
                    Math.abs(other.y - y) > LABEL_HEIGHT ||
                    Math.abs(other.x - x) >
                        half + labelWidth(other.place.name) / 2,
            )
        if (
            isFree &&
            isInSight(
                { ...pilot, altM: pilot.altitudeM },
                { ...place, altM },
                groundM,
            )
        )
            shown.push({ place, x, y })
    }
    return shown
}
