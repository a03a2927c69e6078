import type { MapCamera } from '@vario/types/map'
import { centreOf } from '@vario/engine/geo/bounds'
import type { Bounds, LatLon } from '@vario/types/geo'
import { METRES_PER_DEGREE, RAD, wrap180 } from '@vario/engine/geo/sphere'
import type { MapFrame, MapView, Size } from '@vario/types/scene'

/** Points from the centre of a view; y grows downwards. */
export type Offset = [x: number, y: number]

/** From a single thermal's circle to a continent. */
const MIN_METRES_PER_POINT = 0.25
const MAX_METRES_PER_POINT = 30_000
const MAX_LAT = 85
/** Keeps markers and their labels inside a fitted view. */
const FIT_PADDING = 28
/** A fitted view of one spot, or of a short hop, still shows this much around it. */
const MIN_FIT_SPAN_M = 400
/** What is drawn beyond each edge, as a share of the map's shorter side. */
const FRAME_MARGIN = 0.4
/** How far, in points, a gloved finger may miss. */
export const FINGER_REACH = 28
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

/** An offset, turned clockwise about the centre. */
const turned = (offset: Offset, deg: number): Offset => {
    if (deg === 0) return offset
    const sin = Math.sin(deg * RAD)
    const cos = Math.cos(deg * RAD)
    return [
        offset[0] * cos - offset[1] * sin,
        offset[0] * sin + offset[1] * cos,
    ]
}

export const offsetOf = (view: MapView, at: LatLon): Offset => {
    const scale = pointsPerDegree(view)
    return turned(
        [
            wrap180(at.lon - view.centre.lon) * scale[0],
            (view.centre.lat - at.lat) * scale[1],
        ],
        -(view.upDeg ?? 0),
    )
}

const clampLat = (lat: number): number =>
    Math.max(-MAX_LAT, Math.min(MAX_LAT, lat))

export const positionAt = (view: MapView, offset: Offset): LatLon => {
    const [x, y] = turned(offset, view.upDeg ?? 0)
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
    if (!focus) return { ...view, metresPerPoint }
    const centre = positionAt(view, focus)
    return panned({ ...view, centre, metresPerPoint }, focus)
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

/** What a camera sees, at its own scale unless another is given. */
export const viewOf = (
    camera: MapCamera,
    size: Size,
    chosenScale?: number,
): MapView => {
    const clearRight = ('fit' in camera && camera.clearRight) || 0
    const { centre, metresPerPoint } =
        'fit' in camera
            ? viewFitting(
                  camera.fit,
                  { ...size, width: size.width - clearRight },
                  FIT_PADDING,
              )
            : {
                  centre: camera.centre,
                  metresPerPoint:
                      camera.spanM / Math.min(size.width, size.height),
              }
    const view: MapView = {
        centre: { lat: clampLat(centre.lat), lon: centre.lon },
        metresPerPoint: clampScale(chosenScale ?? metresPerPoint),
    }
    if ('fit' in camera) return panned(view, [-clearRight / 2, 0])
    if (camera.upDeg !== undefined) view.upDeg = camera.upDeg
    return camera.anchor ? panned(view, camera.anchor) : view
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

/** What a view covers from west to east and from south to north. One that turns covers its whole circle. */
const extentOf = ({ upDeg }: MapView, size: Size): Size => {
    if (upDeg === undefined) return size
    const diagonal = Math.hypot(size.width, size.height)
    return { width: diagonal, height: diagonal }
}

export const frameAround = (view: MapView, size: Size): MapFrame => {
    const { width, height } = extentOf(view, size)
    const margins = 2 * FRAME_MARGIN * Math.min(size.width, size.height)
    return {
        centre: view.centre,
        metresPerPoint: view.metresPerPoint,
        width: width + margins,
        height: height + margins,
    }
}

/** Whether what was drawn for `frame` only needs to be moved and turned to show `view`. */
export const frameServes = (
    frame: MapFrame,
    view: MapView,
    size: Size,
): boolean => {
    const shrink = view.metresPerPoint / frame.metresPerPoint
    const [x, y] = offsetOf(frame, view.centre)
    const { width, height } = extentOf(view, size)
    return (
        Math.max(shrink, 1 / shrink) <= MAX_STRETCH &&
        Math.abs(x) + (width / 2) * shrink <= frame.width / 2 &&
        Math.abs(y) + (height / 2) * shrink <= frame.height / 2
    )
}
