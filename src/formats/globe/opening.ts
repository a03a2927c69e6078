import type { GlobeView, Survey, ToGlobe } from './messages'

/** A WebView takes each message as a script to evaluate, so they are kept small. */
const PIECE_LENGTH = 128_000

/** What the app answers when the page is ready. */
export function* openingMessages(
    view: GlobeView,
    kml: string,
    surveys: Survey[],
): Generator<ToGlobe> {
    yield { type: 'view', view }
    for (let at = 0; at < kml.length; at += PIECE_LENGTH)
        yield { type: 'kml', piece: kml.slice(at, at + PIECE_LENGTH) }
    yield { type: 'open', surveys }
}
