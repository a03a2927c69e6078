import type { LiveFix } from '@vario/types/live'
import type { RateLimiterAbstract } from 'rate-limiter-flexible'
import type { ServerOptions } from 'socket.io'

export const TRACK_LIFETIME_MS = 48 * 3_600_000

/** What one instance keeps for itself, or many share. A write is stored by the time its promise resolves. */
export interface Store {
    /** The hash of the secret that has claimed a code. */
    claimOf(shareCode: string): Promise<string | null>
    /** Claims a code for ever unless it is taken, and gives the hash that holds it now. */
    claim(shareCode: string, secretHash: string): Promise<string>
    /** Stores and gives back the fixes whose time the track does not have yet. */
    addFixes(shareCode: string, fixes: readonly LiveFix[]): Promise<LiveFix[]>
    /** By fix time. It may be past its lifetime, and not yet deleted. */
    latestFix(shareCode: string): Promise<LiveFix | null>
    counter(options: {
        keyPrefix: string
        points: number
        duration: number
    }): RateLimiterAbstract
    /** Carries socket events between instances. */
    adapter?: ServerOptions['adapter']
    close(): Promise<void>
}

export interface Surroundings {
    now: () => number
    log: (line: string) => void
}
