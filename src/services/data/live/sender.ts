import { ServerError } from '@vario/services/network/server-error'
import { messageOf } from '@vario/utils/errors'
import type { LiveBatch, LiveFix, LiveKeys } from '@vario/types/live'

const QUEUE_LIMIT = 200
/** About 500 bytes: one packet on a weak link, and packed well within the time that a vario sample may wait. */
export const FIXES_A_BATCH = 50
/** The wait doubles after each failure. Coverage in the air comes and goes quickly, so it stays short. */
const RETRY_MS = { first: 2000, longest: 30_000 }

export interface SenderState {
    /** Oldest first. */
    pending: readonly LiveFix[]
    lastSentAt: string | null
    problem: string | null
}

export interface SenderLinks {
    post(batch: LiveBatch): Promise<void>
    /** The wall clock: a network does not run faster in a replay. */
    now(): number
    onChange(state: SenderState): void
    /** The server has answered 401 or 403, and the sender has switched itself off. */
    onRefused(status: number): void
}

/** The queue of one share code. It has no timer: whoever owns it calls `pump`. */
export class LiveSender {
    active = false
    state: SenderState

    private sending = false
    private claimed = false
    private waitMs = 0
    private failedAt = 0

    constructor(
        readonly keys: LiveKeys,
        private readonly links: SenderLinks,
        saved?: Omit<SenderState, 'problem'>,
    ) {
        this.state = { pending: [], lastSentAt: null, problem: null, ...saved }
    }

    add(fix: LiveFix): void {
        this.update({
            pending: [...this.state.pending, fix].slice(-QUEUE_LIMIT),
        })
    }

    /** Sends what waits, latest first, unless a failure is too recent. With nothing waiting, it claims the code once. */
    async pump(): Promise<void> {
        if (this.sending) return
        this.sending = true
        while (this.isDue()) await this.send()
        this.sending = false
    }

    /** Ends the wait after a failure, since its cause may be gone. */
    retryNow(): void {
        this.waitMs = 0
        void this.pump()
    }

    private isDue(): boolean {
        return (
            this.active &&
            (this.state.pending.length > 0 || !this.claimed) &&
            // Either way, for a clock that has been set back.
            Math.abs(this.links.now() - this.failedAt) >= this.waitMs
        )
    }

    private async send(): Promise<void> {
        const fixes = this.state.pending.slice(-FIXES_A_BATCH).reverse()
        const rest = () => this.state.pending.filter(f => !fixes.includes(f))
        try {
            await this.links.post({ ...this.keys, fixes })
        } catch (error) {
            const status = error instanceof ServerError ? error.status : null
            this.failedAt = this.links.now()
            this.waitMs = Math.min(
                RETRY_MS.longest,
                this.waitMs * 2 || RETRY_MS.first,
            )
            // A batch that is turned down as malformed would block the queue for ever.
            const hopeless = status === 400 || status === 413
            const refused = status === 401 || status === 403
            if (refused) this.active = false
            this.update({
                problem: messageOf(error),
                pending: hopeless ? rest() : this.state.pending,
            })
            if (refused) this.links.onRefused(status)
            return
        }
        this.claimed = true
        this.waitMs = 0
        this.update({
            problem: null,
            pending: rest(),
            lastSentAt:
                fixes.length > 0
                    ? new Date(this.links.now()).toISOString()
                    : this.state.lastSentAt,
        })
    }

    private update(change: Partial<SenderState>): void {
        this.state = { ...this.state, ...change }
        this.links.onChange(this.state)
    }
}
