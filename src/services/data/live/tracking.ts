import type { Base } from '@vario/services/data/base'
import { FixPacer } from '@vario/engine/live/fix-pacer'
import type { FlightState } from '@vario/types/flight'
import type { LiveScoring } from '@vario/services/data/scoring/live-scoring'
import type { Unit } from '@vario/services/data/unit'
import { makeKeys } from '@vario/formats/live/keys'
import { observable } from '@vario/services/core/observable'
import { reportError } from '@vario/services/core/faults'
import { requireServerUrl } from '@vario/services/data/settings/server-address'
import type { LiveKeys, LiveSession } from '@vario/types/live'
import { LiveSender, type SenderLinks } from './sender'
import { readKeys, saveKeys } from '@vario/services/local/live-keys'

const BANNER_ID = 'liveStopped'

/** Shares the pilot's position under their code, or a replay's under a throwaway one. */
export class LiveTracking implements Unit {
    readonly name = 'Live tracking'
    readonly readings = {
        session: observable<LiveSession>({
            shareCode: null,
            active: false,
            isReplay: false,
            lastSentAt: null,
            pendingCount: 0,
            problem: null,
        }),
    }
    private readonly pacer = new FixPacer()
    /** The pilot's real code. Null until its keys are read. */
    private own: LiveSender | null = null
    /** The last replay's code, in memory only. It outlives the replay, to empty its queue. */
    private throwaway: LiveSender | null = null
    private isReplay = false

    private readonly links: SenderLinks = {
        post: async batch =>
            this.base.devices.network.postBatch(
                requireServerUrl(this.base),
                batch,
            ),
        now: () => Date.now(),
        onChange: () => this.publish(),
        onRefused: status =>
            this.sayStopped(
                status === 403
                    ? 'the server refused your share code. Get a new code in Settings.'
                    : 'the server refused access. Check its address in Settings.',
            ),
    }

    constructor(
        private readonly base: Base,
        private readonly scoring: LiveScoring,
    ) {}

    /** Tracking that was on goes on. */
    async start(): Promise<void> {
        const { settings, status, devices } = this.base
        status.replay.watch(replay => this.setReplaying(replay !== null))
        settings.liveTracking.watch(this.retryNow)
        devices.network.watchBackOnline(this.retryNow)
        await this.openOwnCode().catch((error: unknown) => {
            reportError(error, this.name)
            if (settings.liveSwitch.get())
                this.sayStopped(
                    'your share code could not be read. Turn it on again.',
                )
        })
    }

    update(state: FlightState): void {
        const sender = this.current
        if (sender?.active && state.t !== null) {
            const fix = this.pacer.take(
                state,
                // A replay's own times may be years old; to a viewer it happens now.
                this.isReplay ? Date.now() : state.t,
                this.base.settings.liveTracking.get().intervalS,
                this.scoring.readings.score.get()?.openKm ?? null,
            )
            if (fix) sender.add(fix)
        }
        void this.own?.pump()
        void this.throwaway?.pump()
    }

    reset(): void {
        this.pacer.reset()
    }

    /** Where the pilot landed is the fix that a retrieve needs most. */
    flightEnded(): void {
        this.pacer.reset()
    }

    /** Off always stops everything. On during a replay starts only the replay's code. */
    readonly setOn = async (on: boolean): Promise<void> => {
        if (on) {
            requireServerUrl(this.base)
            if (!this.current) await this.openOwnCode()
            this.base.notices.clear(BANNER_ID)
        }
        for (const sender of on ? [this.current] : [this.own, this.throwaway])
            if (sender) sender.active = on
        this.pacer.reset()
        this.publish()
        this.retryNow()
        if (!on || !this.isReplay) await this.base.settings.liveSwitch.set(on)
    }

    /** Whoever holds the old code sees no more fixes. Those that wait are dropped with it. */
    readonly renewCode = async (): Promise<void> => {
        if (this.isReplay) this.startThrowaway(this.throwaway?.active ?? false)
        else await this.renewOwnKeys()
        this.base.notices.clear(BANNER_ID)
        this.publish()
        this.retryNow()
    }

    /** Claims the code before it is handed out, so that no viewer can. Without a network, the first fix does. */
    async claimCode(): Promise<void> {
        const sender = this.current
        if (sender)
            await this.links
                .post({ ...sender.keys, fixes: [] })
                .catch(reportError)
    }

    private get current(): LiveSender | null {
        return this.isReplay ? this.throwaway : this.own
    }

    private readonly retryNow = (): void => {
        this.own?.retryNow()
        this.throwaway?.retryNow()
    }

    private publish(): void {
        const sender = this.current
        this.readings.session.set({
            shareCode: sender?.keys.shareCode ?? null,
            active: sender?.active ?? false,
            isReplay: this.isReplay,
            lastSentAt: sender?.state.lastSentAt ?? null,
            pendingCount: sender?.state.pending.length ?? 0,
            problem: sender?.state.problem ?? null,
        })
    }

    private sayStopped(why: string): void {
        this.base.notices.raise({
            id: BANNER_ID,
            level: 'warning',
            text: `Live tracking stopped: ${why}`,
            actionLabel: 'Dismiss',
        })
    }

    /** Reads the pilot's keys, or makes them on the first run. */
    private async openOwnCode(): Promise<void> {
        const keys = await readKeys(this.base.stores.secrets)
        if (keys) this.adopt(keys)
        else await this.renewOwnKeys()
    }

    private async renewOwnKeys(): Promise<void> {
        const keys = makeKeys(this.base.devices.randomBytes)
        await saveKeys(this.base.stores.secrets, keys)
        this.adopt(keys)
    }

    private adopt(keys: LiveKeys): void {
        const { liveQueue, liveSwitch } = this.base.settings
        const { shareCode } = keys
        const saved = liveQueue.get()
        const sender = new LiveSender(
            keys,
            {
                ...this.links,
                // An answer for an old code may still arrive after the pilot has taken a new one.
                onChange: ({ pending, lastSentAt }) => {
                    if (this.own !== sender) return
                    liveQueue
                        .set({ shareCode, pending, lastSentAt })
                        .catch(reportError)
                    this.publish()
                },
                onRefused: status => {
                    if (this.own !== sender) return
                    liveSwitch.set(false).catch(reportError)
                    this.links.onRefused(status)
                },
            },
            saved?.shareCode === shareCode ? saved : undefined,
        )
        if (this.own) this.own.active = false
        this.own = sender
        sender.active = liveSwitch.get()
        this.pacer.reset()
        this.publish()
    }

    private setReplaying(isReplay: boolean): void {
        if (isReplay === this.isReplay) return
        this.isReplay = isReplay
        if (isReplay) this.startThrowaway(this.own?.active ?? false)
        this.publish()
    }

    private startThrowaway(active: boolean): void {
        if (this.throwaway) this.throwaway.active = false
        this.throwaway = new LiveSender(
            makeKeys(this.base.devices.randomBytes),
            this.links,
        )
        this.throwaway.active = active
        this.pacer.reset()
    }
}
