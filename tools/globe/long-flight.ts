import type { Staged } from './stage'
import { longFlight } from '../../fixtures/profiles'
import { sceneryOf } from './scenery'
import { makeTile, mountains } from '../../fixtures/terrain'

/** 39,600 fixes and 200 km, above the crests of three made-up tiles. */
export const elevenHoursOverMountains = (name?: string): Promise<Staged> =>
    sceneryOf(
        longFlight(11),
        ['N45E006', 'N45E007', 'N45E008'].map(tile =>
            makeTile(tile, mountains),
        ),
        name,
    )
