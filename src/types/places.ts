import type { LatLon } from './geo'

/** Something with a name that helps a pilot to find their way. */
export interface NamedPlace extends LatLon {
    name: string
    /** A `site` is an imported launch or landing. */
    kind: 'town' | 'peak' | 'site' | 'waypoint'
    /** Where names crowd, the higher stays. A town's is the logarithm of its population, to base 2. */
    rank: number
}

/** A place on the ground, with its height above sea level. */
export interface GroundedPlace extends NamedPlace {
    altM: number
}
