import type { Staged } from './stage'
import { sceneryOf } from './scenery'
import { type Leg, trackOfLegs } from '../../fixtures/profiles'
import { makeTile, mountains } from '../../fixtures/terrain'

/** Ten minutes, half of them circling, as on a real cross-country day. */
const CLIMB_AND_GLIDE: Leg[] = [
    { seconds: 100, climbMs: 1.5, circling: true },
    { seconds: 200, climbMs: 2.25, circling: true },
    { seconds: 300, climbMs: -2 },
]

/** 39,600 fixes and 200 km, above the crests of three made-up tiles. */
export const elevenHoursOverMountains = (name?: string): Promise<Staged> => {
    const legs = Array.from({ length: 65 }, () => CLIMB_AND_GLIDE).flat()
    return sceneryOf(
        trackOfLegs(
            [{ seconds: 600, climbMs: 3, circling: true }, ...legs],
            { lat: 45.3, lon: 6.2 },
            1,
        ),
        ['N45E006', 'N45E007', 'N45E008'].map(tile =>
            makeTile(tile, mountains),
        ),
        name,
    )
}
