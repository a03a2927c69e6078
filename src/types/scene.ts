import type { LatLon } from './geo'
import type { MapShape } from './map'

/** A line that changes colour along the way: `colors[i]` leads up to `points[i]`. */
export interface RibbonShape {
    id: string
    kind: 'ribbon'
    points: readonly LatLon[]
    colors: readonly string[]
    width: number
    /** The colour of the outline that lifts it off the hills. */
    casing: string
}

export type SceneShape = MapShape | RibbonShape
export type MarkerShape = Extract<MapShape, { kind: 'marker' }>
export type RasterShape = Extract<MapShape, { kind: 'raster' }>
export type VectorShape = Exclude<SceneShape, MarkerShape | RasterShape>

/** In points. */
export interface Size {
    width: number
    height: number
}

/** Where a map looks. North is always up. */
export interface MapView {
    centre: LatLon
    metresPerPoint: number
}

/** A view with the extent that is drawn around it. */
export interface MapFrame extends MapView, Size {}

/** What each of the two renderers is given. */
export interface MapRendererProps {
    shapes: readonly SceneShape[]
    view: MapView
    frame: MapFrame
    size: Size
    interactive: boolean
    onMove: (view: MapView) => void
    onPress?: (at: LatLon) => void
}
