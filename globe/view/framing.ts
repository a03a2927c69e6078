import type { Place } from '../flight/read-kml'
import { boundsOf, centreOf } from '@vario/engine/geo/bounds'
import { eastOf, northOf, shift } from '@vario/engine/geo/local-plane'

/** A camera that looks at `target` along `heading`, from `tilt` above level. Angles are in radians. */
export interface Orbit {
    target: Place
    heading: number
    tilt: number
    rangeM: number
}

const TILT = 0.6
const MIN_RANGE_M = 1500
/** The share of the view that the flight fills, which leaves room for labels. */
const FILL = 0.8
/** Roughly northwards, so that the picture reads like the map, but turned to suit the flight's shape. */
const HEADINGS = [0, -0.4, 0.4, -0.8, 0.8, -1.2, 1.2, -1.57]
/** Another heading must bring the camera this much closer. */
const WORTH_TURNING = 0.9

/** The closest view that holds all `places`. `spread` is half the view's size at a distance of one. */
export const frameAll = (
    places: readonly Place[],
    spread: { x: number; y: number },
): Orbit => {
    const centre = centreOf(boundsOf(places)!)
    const heights = places.map(({ altM }) => altM)
    const altM = (Math.min(...heights) + Math.max(...heights)) / 2

    const frame = (heading: number): Orbit => {
        const sin = Math.sin(heading)
        const cos = Math.cos(heading)
        // The nearest places of the camera, along its own axes, that keep each edge of the view clear.
        let [left, right, low, high] = [
            Infinity,
            -Infinity,
            Infinity,
            -Infinity,
        ]
        for (const place of places) {
            const east = eastOf(centre, place)
            const north = northOf(centre, place)
            const ahead = east * sin + north * cos
            const up = place.altM - altM
            const x = east * cos - north * sin
            const y = ahead * Math.sin(TILT) + up * Math.cos(TILT)
            const depth = ahead * Math.cos(TILT) - up * Math.sin(TILT)
            left = Math.min(left, x + FILL * spread.x * depth)
            right = Math.max(right, x - FILL * spread.x * depth)
            low = Math.min(low, y + FILL * spread.y * depth)
            high = Math.max(high, y - FILL * spread.y * depth)
        }
        const backM = Math.max(
            (right - left) / (2 * FILL * spread.x),
            (high - low) / (2 * FILL * spread.y),
        )
        const x = (left + right) / 2
        const ahead = (low + high) / 2 / Math.sin(TILT)
        const target = { ...centre, altM }
        shift(target, x * cos + ahead * sin, ahead * cos - x * sin)
        const rangeM = Math.max(MIN_RANGE_M, backM + ahead * Math.cos(TILT))
        return { target, heading, tilt: TILT, rangeM }
    }
    return HEADINGS.map(frame).reduce((best, orbit) =>
        orbit.rangeM < WORTH_TURNING * best.rangeM ? orbit : best,
    )
}
