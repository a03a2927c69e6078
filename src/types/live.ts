import type { LatLon } from './geo'

export interface LiveFix extends LatLon {
    /** UTC, in epoch milliseconds. Only whole seconds travel. */
    t: number
    /** Above sea level. */
    altM: number | null
    /** Null before take-off. */
    distKm: number | null
}

/** The code lets anyone read a track; the secret lets its pilot write it. */
export interface LiveKeys {
    shareCode: string
    writeSecret: string
}

export interface LiveBatch extends LiveKeys {
    fixes: readonly LiveFix[]
}

/** Only `live` means that viewers see where the pilot is now. */
export type LiveState =
    'off' | 'starting' | 'noFix' | 'offline' | 'failing' | 'live'

export interface LiveSession {
    /** Null until the keys have been read from the phone's encrypted storage. */
    shareCode: string | null
    state: LiveState
    /** True while a replay is tracked, under a throwaway code. */
    isReplay: boolean
    /** ISO. */
    lastSentAt: string | null
    pendingCount: number
    /** Why the last attempt to send failed. */
    problem: string | null
}

/** A followed pilot's fix, as a viewer keeps it. */
export interface SeenFix extends LiveFix {
    /** The fix's time on this phone's clock, so that a wrong clock does not falsify the age. */
    localT: number
}

/** How the last read of a followed code went. */
export type ReadOutcome = 'found' | 'unknown' | 'refused' | 'unreachable'

export interface FollowedPilot {
    shareCode: string
    /** The viewer's own name for the pilot. */
    nickname?: string
    /** That of the pilot's invitation. Without it, the viewer's own. */
    serverUrl?: string
    fix: SeenFix | null
    /** Null until the first answer. */
    outcome: ReadOutcome | null
}
