import type { ClientLimits } from './limits'
import type { FixMessage } from '@vario/formats/live/messages'
import { Refusal } from '../refusal'
import { createHash } from 'node:crypto'
import type { LiveBatch, LiveFix } from '@vario/types/live'
import { type Store, TRACK_LIFETIME_MS } from '../stores/store'

/** Clocks differ a little. A fix further ahead would stay the latest, and hide the real ones. */
const FUTURE_SLACK_MS = 5 * 60_000

/** The rules of live tracking, the same over HTTP and socket and on every store. */
export class Tracks {
    constructor(
        private readonly store: Store,
        private readonly limits: ClientLimits,
        private readonly now: () => number,
    ) {}

    /** No fix may be dated later. */
    get latestAllowedT(): number {
        return this.now() + FUTURE_SLACK_MS
    }

    /** Stores a batch, and gives its new fixes, latest first. An empty batch only claims the code. */
    async write(batch: LiveBatch, address: string): Promise<FixMessage[]> {
        await this.authorise(batch, address)
        await this.limits.write(address, batch.fixes.length)
        const added = await this.store.addFixes(
            batch.shareCode,
            batch.fixes.filter(fix => this.isCurrent(fix)),
        )
        return added
            .sort((a, b) => b.t - a.t)
            .map(fix => this.message(batch.shareCode, fix))
    }

    /** Like `latest`, for a client that may be guessing. */
    async read(shareCode: string, address: string): Promise<FixMessage | null> {
        const latest = await this.latest(shareCode)
        await this.limits.guess(address, shareCode, !latest)
        return latest
    }

    async latest(shareCode: string): Promise<FixMessage | null> {
        const fix = await this.store.latestFix(shareCode)
        return fix && this.isCurrent(fix) ? this.message(shareCode, fix) : null
    }

    private async authorise(
        { shareCode, writeSecret }: LiveBatch,
        address: string,
    ): Promise<void> {
        // The secret is long and random, so a fast hash will do, and timing a comparison of hashes tells nothing.
        const hash = createHash('sha256')
            .update(`${shareCode}:${writeSecret}`)
            .digest('base64url')
        const holder = await this.store.claimOf(shareCode)
        if (holder === hash) return
        // Any other write shows whether the code is taken, so it is a guess.
        await this.limits.guess(address, hash, true)
        if (holder === null) await this.limits.claim(address, 1)
        if ((await this.store.claim(shareCode, hash)) !== hash)
            throw new Refusal(403, 'This share code belongs to another secret')
    }

    private isCurrent(fix: LiveFix): boolean {
        return fix.t > this.now() - TRACK_LIFETIME_MS
    }

    private message(shareCode: string, fix: LiveFix): FixMessage {
        return {
            shareCode,
            ...fix,
            t: new Date(fix.t).toISOString(),
            ageS: Math.max(0, Math.round((this.now() - fix.t) / 1000)),
        }
    }
}

/** The same for a code that was never used and one whose track has expired. */
export const orUnknown = (latest: FixMessage | null): FixMessage => {
    if (!latest) throw new Refusal(404, 'No position under this share code')
    return latest
}
