import type { GroundedPlace } from '@vario/types/places'
import type { GlobeFlights, GlobeView, Survey, ToGlobe } from './messages'

/** A WebView takes each message as a script to evaluate, so they are kept small. */
const PIECE_LENGTH = 128_000

/** What the app answers when the page is ready. */
export function* openingMessages(
    view: GlobeView,
    { format, text }: GlobeFlights,
    surveys: Survey[],
    places: GroundedPlace[] = [],
): Generator<ToGlobe> {
    yield { type: 'view', view }
    for (let at = 0; at < text.length; at += PIECE_LENGTH)
        yield { type: 'piece', text: text.slice(at, at + PIECE_LENGTH) }
    yield { type: 'open', format, surveys, places }
}
