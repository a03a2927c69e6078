/** WGS84 degrees. */
export interface LatLon {
    lat: number
    lon: number
}

/** A box in degrees. Across the date line, `east` goes on past 180. */
export interface Bounds {
    south: number
    west: number
    north: number
    east: number
}

/** A height that is known to lie between two others. */
export interface HeightRange {
    lowM: number
    highM: number
}

/** The range is nil on surveyed ground, as wide as its rim suggests in a void, and as wide as the region is rough on the coarse layer. */
export interface Ground extends HeightRange {
    /** The best estimate, in metres above sea level. */
    elevM: number
    resolutionM: number
    /** False for coarse terrain and beside voids: never show it as a plain number, nor a glide as clear. */
    certain: boolean
}

export interface GroundSource {
    /** From the tiles in memory, at once. Null where the ground is unknown. */
    groundAt(lat: number, lon: number): Ground | null
}

export interface Site extends LatLon {
    id: string
    name: string
    elevM: number
    kind: 'start' | 'landing'
}

/** Where the pilot wants to glide to. */
export interface Target extends LatLon {
    name: string
    elevM: number | null
    kind: 'site' | 'point' | 'waypoint'
}
