import type { Bounds } from '@vario/types/geo'
import type { GroundedPlace } from '@vario/types/places'

/** An area that an elevation tile covers. */
export interface Survey {
    bounds: Bounds
    /** Samples in a degree: 1200 or 3600. */
    perDegree: number
}

/** A square of height samples. Columns count east from the date line, and rows south from the pole. */
export interface SheetAddress {
    perDegree: number
    column: number
    row: number
}

export type CameraMode = 'overview' | 'follow'

/** All that the app decides about the picture. */
export interface GlobeView {
    dark: boolean
    /** The colours of the labels. */
    ground: string
    ink: string
    camera: CameraMode
    /** A new number returns the camera to its usual place. */
    framing: number
    /** Seconds of flight in a second; 0 when paused. */
    speed: number
    /** A new `serial` moves the page's clock to `t`, in epoch milliseconds. */
    seek: { serial: number; t: number }
    /** For several flights. */
    lineUp?: LineUp
}

export interface LineUp {
    /** What is added to the clock to give each flight's own time. */
    shiftsMs: readonly number[]
    /** The flight that the camera follows. */
    leader: number
}

/** One flight as its KML, or several as `encodeParty` writes them. */
export interface GlobeFlights {
    format: 'kml' | 'party'
    text: string
}

/** After `ready` come a `view`, the flights in pieces, and `open`. */
export type ToGlobe =
    | { type: 'view'; view: GlobeView }
    | { type: 'piece'; text: string }
    | {
          type: 'open'
          format: GlobeFlights['format']
          surveys: Survey[]
          places: GroundedPlace[]
      }
    | { type: 'heights'; id: number; samples: string }

export type GlobeFault = 'no-webgl' | 'lost' | 'error'

export type FromGlobe =
    | { type: 'ready' }
    | { type: 'heights'; id: number; sheet: SheetAddress }
    /** The first frame with the track over ground. */
    | { type: 'drawn' }
    | { type: 'time'; t: number; serial: number }
    | { type: 'fault'; fault: GlobeFault; message: string }
