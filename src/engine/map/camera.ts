import type { FollowingCamera } from '@vario/types/map'
import type { LatLon } from '@vario/types/geo'
import { distanceM } from '@vario/engine/geo/sphere'

/** A danger stands this far towards the map's edge at most, which leaves room for its boundary around it. */
const DANGER_SHARE = 0.8
/** Beyond the range of every alert. The way out of a large airspace may lie further off, and is no reason to lose the thermal. */
const NEAR_M = 800
/** The span grows in steps of this factor, so that the map does not breathe. */
const SPAN_STEP = 1.5

/** The camera, widened until it shows the dangers that are near. */
export const showing = (
    camera: FollowingCamera,
    dangers: readonly LatLon[],
): FollowingCamera => {
    let { spanM } = camera
    for (const danger of dangers) {
        const awayM = distanceM(camera.centre, danger)
        while (awayM < NEAR_M && awayM > (DANGER_SHARE * spanM) / 2)
            spanM *= SPAN_STEP
    }
    return { ...camera, spanM }
}
