import type { LatLon } from './geo'
import type { MapShape } from './map'

/** A line that changes colour along the way: `colors[i]` leads up to `points[i]`. */
export interface RibbonShape {
    id: string
    kind: 'ribbon'
    points: readonly LatLon[]
    colors: readonly string[]
    width: number
    /** In its place, a width for each point, like the colours. */
    widths?: readonly number[]
    /** The colour of the outline that lifts it off the hills. */
    casing: string
}

export type SingleShape = MapShape | RibbonShape

/** A layer's shapes. While it is the same object, the drawn map does not look at them again. */
export interface ShapeGroup {
    id: string
    kind: 'group'
    shapes: readonly SingleShape[]
}

export type SceneShape = SingleShape | ShapeGroup
export type MarkerShape = Extract<MapShape, { kind: 'marker' }>
export type RasterShape = Extract<MapShape, { kind: 'raster' }>
export type VectorShape = Exclude<SingleShape, MarkerShape | RasterShape>

/** In points. */
export interface Size {
    width: number
    height: number
}

/** What lies over a map along each edge, in points. */
export interface Insets {
    top: number
    right: number
    bottom: number
    left: number
}

/** A part of a map, by its middle from the map's centre, in points. */
export interface Patch extends Size {
    x: number
    y: number
}

/** Where a map looks. */
export interface MapView {
    centre: LatLon
    metresPerPoint: number
    /** The bearing that points up. Without it, north does. */
    upDeg?: number
}

/** The extent that is drawn around a view, north up. */
export interface MapFrame extends Omit<MapView, 'upDeg'>, Size {}

/** What each of the two renderers is given. */
export interface MapRendererProps {
    shapes: readonly SceneShape[]
    view: MapView
    frame: MapFrame
    size: Size
    /** What lies over the map, where no label is put. */
    hidden?: readonly Patch[]
    interactive: boolean
    onMove: (view: MapView) => void
    onPress?: (at: LatLon) => void
    /** Called as a draggable marker moves, and once more when it is let go. */
    onDrag?: (id: string, to: LatLon, isDone: boolean) => void
}
