import type { IgcHeader } from '@vario/formats/igc/header'
import type { Job } from '@vario/engine/job'
import { fingerprintOf } from './fingerprint'
import { readIgc } from '@vario/formats/igc/read'
import { type CleanTrack, cleanTrack } from '@vario/engine/logging/clean-track'
import {
    type FoundFlight,
    findFlights,
    mainFlight,
} from '@vario/engine/logging/find-flights'

/** Each entry keeps a copy of the file. A day of more hops than this, as on a training hill, is one entry. */
const MOST_ENTRIES = 12
/** A ride this long may be a flight that was misjudged, so the pilot gets to see it. */
const LONG_RIDE_MS = 5 * 60_000

export interface LogContents {
    header: IgcHeader
    fingerprint: string
    /** All of it, on the ground too. */
    track: CleanTrack
    /** The log as one entry. */
    main: FoundFlight
    /** Each flight and long ride as an entry of its own; a log without a flight is still one entry. */
    flights: FoundFlight[]
}

export function* readLog(bytes: Uint8Array): Job<LogContents> {
    const { header, track: logged } = yield* readIgc(bytes)
    const track = yield* cleanTrack(logged)
    const found = yield* findFlights(track)
    const main = mainFlight(track, found)
    const entries = found.filter(
        ({ track: { t }, looksLikeRide }) =>
            !looksLikeRide || t[t.length - 1] - t[0] >= LONG_RIDE_MS,
    )
    const flights = [entries, found.filter(each => !each.looksLikeRide)].find(
        ({ length }) => length > 0 && length <= MOST_ENTRIES,
    )
    return {
        header,
        fingerprint: fingerprintOf(logged),
        track,
        main,
        flights: flights ?? [main],
    }
}
