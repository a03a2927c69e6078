import type { Bounds, LatLon } from './geo'

/** Colours are `#rrggbb` or `#rrggbbaa`; widths and dashes are in points. */
export interface MapStroke {
    color: string
    width: number
    dash?: [number, number]
}

export type MapSymbol =
    | 'pilot'
    | 'dot'
    | 'turnpoint'
    | 'start'
    | 'landing'
    | 'target'
    | 'core'
    | 'obstacle'
    | 'danger'
    | 'town'
    | 'peak'
    | 'waypoint'
    | 'none'

/** One thing on a map. A renderer redraws a shape only when the object is a new one. */
export type MapShape = { id: string } & (
    | { kind: 'line'; points: readonly LatLon[]; stroke: MapStroke }
    | {
          kind: 'area'
          ring: readonly LatLon[]
          stroke?: MapStroke
          fill?: string
      }
    | {
          kind: 'circle'
          centre: LatLon
          radiusM: number
          stroke?: MapStroke
          fill?: string
      }
    | {
          kind: 'marker'
          at: LatLon
          symbol: MapSymbol
          color: string
          /** The colour of its outline, where the map's own would not do. */
          rim?: string
          label?: string
          headingDeg?: number
          /** It only helps to find the way: its label is as faint as it is. */
          isBackground?: boolean
          /** A finger moves it, on a map with `onDrag`. */
          draggable?: boolean
      }
    /** A PNG `data:` URI, north row first. */
    | { kind: 'raster'; bounds: Bounds; uri: string }
)

/** Looks at a place, which may move. */
export interface FollowingCamera {
    centre: LatLon
    /** Metres across the map's shorter side. */
    spanM: number
    /** The bearing that points up. Without it, north does. */
    upDeg?: number
    /** Where `centre` stands: points right of and below the map's middle. */
    anchor?: [x: number, y: number]
}

/** `clearRight` is the width, in points, that a fitted view leaves free at its right edge. */
export type MapCamera = FollowingCamera | { fit: Bounds; clearRight?: number }

/** What a map shows, with a margin. It changes only after a real move or zoom, so layers can cull by it. */
export interface MapWindow {
    bounds: Bounds
    metresPerPoint: number
}
