import type { MapCamera } from '@vario/types/map'
import { centreOf } from '@vario/engine/geo/bounds'
import type { Bounds, LatLon } from '@vario/types/geo'
import { METRES_PER_DEGREE, RAD, wrap180 } from '@vario/engine/geo/sphere'
import type { MapFrame, MapView, Size } from '@vario/types/scene'

/** Points from the centre of a view; y grows southwards. */
export type Offset = [x: number, y: number]

/** From a single thermal's circle to a continent. */
const MIN_METRES_PER_POINT = 0.25
const MAX_METRES_PER_POINT = 30_000
const MAX_LAT = 85
/** Keeps markers and their labels inside a fitted view. */
const FIT_PADDING = 28
/** A fitted view of one spot, or of a short hop, still shows this much around it. */
const MIN_FIT_SPAN_M = 400
/** What is drawn beyond each edge, as a share of the map's size. */
const FRAME_MARGIN = 0.4
/** Lines grow or shrink with a pinch up to this factor before they are drawn anew. */
const MAX_STRETCH = 1.2

/**
 * The map is equirectangular about its centre: true to scale over the distances
 * of a flight, cheap on a phone's engine, and exact for terrain grids.
 */
export const pointsPerDegree = (view: MapView): Offset => {
    const north = METRES_PER_DEGREE / view.metresPerPoint
    return [north * Math.cos(view.centre.lat * RAD), north]
}

export const offsetOf = (view: MapView, at: LatLon): Offset => {
    const [east, north] = pointsPerDegree(view)
    return [
        wrap180(at.lon - view.centre.lon) * east,
        (view.centre.lat - at.lat) * north,
    ]
}

const clampLat = (lat: number): number =>
    Math.max(-MAX_LAT, Math.min(MAX_LAT, lat))

export const positionAt = (view: MapView, [x, y]: Offset): LatLon => {
    const [east, north] = pointsPerDegree(view)
    return {
        lat: clampLat(view.centre.lat - y / north),
        lon: wrap180(view.centre.lon + x / east),
    }
}

const clampScale = (metresPerPoint: number): number =>
    Math.max(
        MIN_METRES_PER_POINT,
        Math.min(MAX_METRES_PER_POINT, metresPerPoint),
    )

/** The view after the map was dragged by an offset. */
export const panned = (view: MapView, [x, y]: Offset): MapView => ({
    ...view,
    centre: positionAt(view, [-x, -y]),
})

/** The view after zooming in by `factor`, with the place under `focus` staying put. */
export const zoomed = (
    view: MapView,
    factor: number,
    focus?: Offset,
): MapView => {
    const metresPerPoint = clampScale(view.metresPerPoint / factor)
    if (!focus) return { centre: view.centre, metresPerPoint }
    return panned({ centre: positionAt(view, focus), metresPerPoint }, focus)
}

/** The closest view that shows all of `bounds`. */
const viewFitting = (bounds: Bounds, size: Size, padding: number): MapView => {
    const centre = centreOf(bounds)
    const [east, north] = pointsPerDegree({ centre, metresPerPoint: 1 })
    const room = (side: number): number =>
        Math.max(side / 2, side - 2 * padding)
    return {
        centre,
        metresPerPoint: Math.max(
            ((bounds.east - bounds.west) * east) / room(size.width),
            ((bounds.north - bounds.south) * north) / room(size.height),
            MIN_FIT_SPAN_M / Math.min(size.width, size.height),
        ),
    }
}

/** A camera's `spanM` lies across the shorter side of the map. */
export const viewOf = (camera: MapCamera, size: Size): MapView => {
    const { centre, metresPerPoint } =
        'fit' in camera
            ? viewFitting(camera.fit, size, FIT_PADDING)
            : {
                  centre: camera.centre,
                  metresPerPoint:
                      camera.spanM / Math.min(size.width, size.height),
              }
    return {
        centre: { lat: clampLat(centre.lat), lon: centre.lon },
        metresPerPoint: clampScale(metresPerPoint),
    }
}

export const boundsOfView = (view: MapView, size: Size): Bounds => {
    const [east, north] = pointsPerDegree(view)
    const dLon = Math.min(180, size.width / 2 / east)
    const dLat = size.height / 2 / north
    const west = wrap180(view.centre.lon - dLon)
    return {
        south: Math.max(-90, view.centre.lat - dLat),
        north: Math.min(90, view.centre.lat + dLat),
        west,
        east: west + 2 * dLon,
    }
}

export const frameAround = (view: MapView, size: Size): MapFrame => ({
    ...view,
    width: size.width * (1 + 2 * FRAME_MARGIN),
    height: size.height * (1 + 2 * FRAME_MARGIN),
})

/** Whether what was drawn for `frame` only needs to be moved to show `view`. */
export const frameServes = (
    frame: MapFrame,
    view: MapView,
    size: Size,
): boolean => {
    const shrink = view.metresPerPoint / frame.metresPerPoint
    const [x, y] = offsetOf(frame, view.centre)
    return (
        Math.max(shrink, 1 / shrink) <= MAX_STRETCH &&
        Math.abs(x) + (size.width / 2) * shrink <= frame.width / 2 &&
        Math.abs(y) + (size.height / 2) * shrink <= frame.height / 2
    )
}
