import { ServerError } from '@vario/services/network/server-error'
import { faultyIndex } from '@vario/formats/live/batch'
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
    /** The distance of the last flight, and when it last grew. */
    flown?: { km: number; t: number }
    problem: string | null
    /** What became of the fix that was added last. Null until the server has answered for one. */
    latest: 'taken' | 'dropped' | null
}

export interface SenderLinks {
    /** Gives the server's complaint about each fix that it dropped. */
    post(batch: LiveBatch): Promise<string[]>
    /** The wall clock: a network does not run faster in a replay. */
    now(): number
    onChange(state: SenderState): void
    /** The server has answered 401 or 403, and the sender has switched itself off. */
    onRefused(status: number): void
    onDropped(complaint: string): void
}

/** The queue of one share code. It has no timer: whoever owns it calls `pump`. */
export class LiveSender {
    active = false
    state: SenderState

    private newest: LiveFix | undefined
    private sending = false
    private claimed = false
    private waitMs = 0
    private failedAt = 0

    constructor(
        readonly keys: LiveKeys,
        private readonly links: SenderLinks,
        saved?: Pick<SenderState, 'pending' | 'lastSentAt' | 'flown'>,
    ) {
        this.state = {
            pending: [],
            lastSentAt: null,
            problem: null,
            latest: null,
            ...saved,
        }
        this.newest = saved?.pending[saved.pending.length - 1]
    }

    add(fix: LiveFix, flown = this.state.flown): void {
        this.newest = fix
        this.update({
            flown,
            pending: [...this.state.pending, fix].slice(-QUEUE_LIMIT),
        })
    }

    /** Off keeps the queue. Either way, what viewers saw before says nothing of now. */
    setActive(active: boolean): void {
        this.active = active
        this.update({ latest: null })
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
        try {
            const complaints = await this.links.post({ ...this.keys, fixes })
            this.claimed = true
            this.noteAnswer(fixes, fixes, complaints)
        } catch (error) {
            const status = error instanceof ServerError ? error.status : null
            const problem = messageOf(error)
            // A batch that is turned down names one bad fix. The others go again at once.
            const faulty = status === 400 && fixes[faultyIndex(problem) ?? -1]
            if (faulty) this.noteAnswer(fixes, [faulty], [problem])
            else this.fail(status, problem)
        }
    }

    /** Takes the `answered` fixes of a batch off the queue. */
    private noteAnswer(
        batch: LiveFix[],
        answered: LiveFix[],
        complaints: string[],
    ): void {
        const { pending, lastSentAt, latest } = this.state
        const dropped = complaints.flatMap(
            each => batch[faultyIndex(each) ?? -1] ?? [],
        )
        const taken = answered.filter(fix => !dropped.includes(fix))
        const { newest } = this
        this.waitMs = 0
        this.update({
            problem: null,
            pending: pending.filter(fix => !answered.includes(fix)),
            lastSentAt:
                taken.length > 0
                    ? new Date(this.links.now()).toISOString()
                    : lastSentAt,
            latest:
                !newest || !answered.includes(newest)
                    ? latest
                    : taken.includes(newest)
                      ? 'taken'
                      : 'dropped',
        })
        if (complaints.length > 0) this.links.onDropped(complaints[0])
    }

    private fail(status: number | null, problem: string): void {
        this.failedAt = this.links.now()
        this.waitMs = Math.min(
            RETRY_MS.longest,
            this.waitMs * 2 || RETRY_MS.first,
        )
        const isRefused = status === 401 || status === 403
        if (isRefused) this.active = false
        this.update({ problem })
        if (isRefused) this.links.onRefused(status)
    }

    private update(change: Partial<SenderState>): void {
        this.state = { ...this.state, ...change }
        this.links.onChange(this.state)
    }
}
