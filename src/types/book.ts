import type { LatLon } from './geo'
import type { LeagueResult } from './score'

/** `recording` is also the state of a log that a crash cut short, until the pilot decides. */
export type RecordState = 'recording' | 'finished' | 'corrupt'

export type FlightOrigin = 'logged' | 'imported' | 'replay'

/** What is worked out from the IGC file. All of it covers the airborne part only. */
export interface FlightSummary {
    /** ISO, UTC: the take-off. */
    startedAt: string
    /** ISO, UTC: the landing, or the last fix. Null while the logger is writing. */
    endedAt: string | null
    durationS: number
    /** Above sea level. */
    maxAltM: number | null
    maxClimbMs: number | null
    minSinkMs: number | null
    openKm: number
    threeTpKm: number
    triangleKm: number
    triangleType: 'none' | 'flat' | 'fai'
    /** The distance that is worth the most XContest points. */
    scoredKm: number
    scoredAs: 'threeTp' | 'flat' | 'fai'
    xcontestPoints: number
    /** Under the other rules that the pilot last chose, once that has been worked out. */
    league?: LeagueResult
    takeoff: LatLon | null
    /** The track as an SVG path, centred in a 100 by 100 box with north up. Empty without a track. */
    thumbnail: string
    /** From the IGC header; empty when absent. */
    pilot: string
    glider: string
    headerSite: string
    looksLikeRide: boolean
    /** The same for every copy of one recording, however it was saved. */
    fingerprint: string
}

/** What the pilot has said in place of what was found. Null where nothing was said. */
export interface FlightEdits {
    site: string | null
    glider: string | null
    isOthers: boolean | null
}

/** An entry of the flight book: one log, or the one that counts among several of a flight. Its result is by XContest's rules until it has one by the chosen rules. */
export interface Flight extends FlightSummary, LeagueResult {
    id: string
    state: RecordState
    origin: FlightOrigin
    /** A car, a cable car, or a log that never left the ground; false once the pilot has made it a flight. */
    isRide: boolean
    /** Another pilot's: as marked, or else as the name in its file suggests. */
    isOthers: boolean
    /** How far the clocks at the take-off were ahead of UTC. Null without a position. */
    utcOffsetMin: number | null
    notes: string
    /** Which of its stored files was found damaged. */
    damage: 'log' | 'marks' | null
    edits: FlightEdits
    /** The pilot's start site at the take-off, if there is one. */
    siteId: string | null
    /** As edited, or that site's name, or else the one in the IGC header. */
    siteName: string | null
    /** The town nearest to the take-off. */
    nearTown: string | null
    /** Of an imported file. */
    fileName: string | null
    /** The ids of logs that were found to be of the same flight. */
    twins: readonly string[]
    /** The ids of logs that the pilot has said are of the same flight. */
    joinedWith: readonly string[]
    /** The pilot has parted it from its twins. */
    isApart: boolean
    /** Among twins, the highest counts. */
    preference: number
    /** The logs of this flight that do not count. */
    otherFiles: readonly Flight[]
    igcPath: string
    kmlPath: string | null
}

export interface ImportProgress {
    done: number
    total: number
    /** The file now being read. */
    name: string
}

/** Of the logs that an import added. */
export interface ImportTally {
    rides: number
    /** Those that are one more log of a flight. */
    joined: number
    /** Flights of other pilots. */
    others: number
    namesSeveral: boolean
}

export interface ImportReport extends ImportTally {
    /** Ids. A file with several flights adds one for each. */
    added: string[]
    /** Names of the files that were in the book already. */
    duplicates: string[]
    /** Of those that added notes or marks to a flight in the book. */
    merged: string[]
    /** Of those that replaced a damaged file. */
    repaired: string[]
    /** Of those with a mark that the pilot has set otherwise here. */
    kept: string[]
    /** Of those that were not reached, since the pilot stopped it. */
    left: string[]
    failed: { name: string; message: string }[]
}
