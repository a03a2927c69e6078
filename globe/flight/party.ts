import type { GlobeFlight } from './read-kml'
import { decodeParty } from '@vario/formats/globe/party'

/** Each pilot's flight in a colour of its own, with no route. */
export const readParty = (text: string): GlobeFlight[] =>
    decodeParty(text).map(({ name, color, hasHeights, fixes }) => {
        const tint = parseInt(color.replace(/#(..)(..)(..)/, 'ff$3$2$1'), 16)
        return {
            fixes: fixes.map(fix => Object.assign(fix, { color: tint })),
            hasHeights,
            route: [],
            routeColor: tint,
            marks: [],
            pilot: { ...fixes[0], name, color },
        }
    })
