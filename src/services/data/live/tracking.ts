import type { Base } from '@vario/services/data/base'
import { FixPacer } from '@vario/engine/live/fix-pacer'
import type { FlightState } from '@vario/types/flight'
import { INTERVAL_S } from '@vario/formats/live/settings'
import { IN_THE_FUTURE } from '@vario/formats/live/batch'
import type { LiveScoring } from '@vario/services/data/scoring/live-scoring'
import type { Unit } from '@vario/services/data/unit'
import { makeKeys } from '@vario/formats/live/keys'
import { observable } from '@vario/services/core/observable'
import { reportError } from '@vario/services/core/faults'
import { requireServerUrl } from '@vario/services/data/settings/server-address'
import type { LiveKeys, LiveSession, LiveState } from '@vario/types/live'
import { LiveSender, type SenderLinks } from './sender'
import { readKeys, saveKeys } from '@vario/services/local/live-keys'

const BANNER_ID = 'liveStopped'
const DROPPED_BANNER_ID = 'liveDropped'
/** Long enough for the slowest retrieve, and over by the next morning. */
const FLOWN_LASTS_MS = 8 * 3_600_000
/** With the vario off, no sample drives the retries. */
const OFF_RETRY_MS = 5000

/** Shares the pilot's position under their code, or a replay's under a throwaway one. */
export class LiveTracking implements Unit {
    readonly name = 'Live tracking'
    readonly readings = {
        session: observable<LiveSession>({
            shareCode: null,
            state: 'off',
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
    private isOnline = true
    private hasFix = false
    /** The latest real position, for as long as it is not in the queue. */
    private unsent: FlightState | null = null
    private hasToldOfDrop = false
    private offTimer: ReturnType<typeof setTimeout> | undefined

    private readonly links: SenderLinks = {
        post: async batch =>
            this.base.devices.network.postBatch(
                requireServerUrl(this.base),
                batch,
            ),
        now: () => Date.now(),
        onChange: () => this.publish(),
        onDropped: complaint => this.sayDropped(complaint),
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
        status.switchedOff.watch(off => off && this.signOff())
        devices.visibility.watch(this.retryNow)
        devices.network.watchOnline(isOnline => {
            this.isOnline = isOnline
            this.publish()
            if (isOnline) this.retryNow()
        })
        await this.openOwnCode().catch((error: unknown) => {
            reportError(error, this.name)
            if (settings.liveSwitch.get())
                this.sayStopped(
                    'your share code could not be read. Turn it on again.',
                )
        })
    }

    update(state: FlightState): void {
        const { settings, status } = this.base
        const isSure = state.position !== null && state.hasNewFix
        if (isSure && !this.isReplay && this.own?.active) this.unsent = state
        // Each time the radio wakes, it costs battery.
        this.offer(
            state,
            status.sparing.get()
                ? INTERVAL_S.max
                : settings.liveTracking.get().intervalS,
        )
        if (this.hasFix !== (state.position !== null)) {
            this.hasFix = !this.hasFix
            this.publish()
        }
        this.pump()
    }

    reset(): void {
        this.pacer.reset()
        this.hasFix = false
        this.publish()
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
        this.hasToldOfDrop = false
        this.unsent = null
        for (const sender of on ? [this.current] : [this.own, this.throwaway])
            sender?.setActive(on)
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

    /** Queues the position if one is due. */
    private offer(state: FlightState, intervalS: number): void {
        const sender = this.current
        if (!sender?.active || state.t === null) return
        // A replay's own times may be years old; to a viewer it happens now.
        const t = this.isReplay ? Date.now() : state.t
        const km = this.scoring.readings.score.get()?.openKm
        const { airborne } = this.base.status.logging.get()
        const { flown } = sender.state
        // After a restart the score is gone, and the flight that a retrieve asks about is still the same.
        const earlierKm =
            !airborne && flown && t - flown.t < FLOWN_LASTS_MS ? flown.km : null
        const fix = this.pacer.take(state, t, intervalS, km ?? earlierKm)
        if (!fix) return
        if (state === this.unsent) this.unsent = null
        sender.add(
            fix,
            km === undefined || km === flown?.km ? flown : { km, t },
        )
    }

    /** The last position before the vario went off is the one that viewers keep. */
    private signOff(): void {
        if (this.unsent && !this.isReplay) {
            this.pacer.reset()
            this.offer(this.unsent, 0)
        }
        this.retryNow()
        this.retryWhileOff()
    }

    private readonly retryWhileOff = (): void => {
        clearTimeout(this.offTimer)
        if (!this.base.status.switchedOff.get()) return
        this.pump()
        if (this.own?.active && this.own.state.pending.length > 0)
            this.offTimer = setTimeout(this.retryWhileOff, OFF_RETRY_MS)
    }

    private pump(): void {
        void this.own?.pump()
        void this.throwaway?.pump()
    }

    private get state(): LiveState {
        const sender = this.current
        if (!sender?.active) return 'off'
        const { problem, latest } = sender.state
        if (!this.isOnline) return 'offline'
        if (problem !== null || latest === 'dropped') return 'failing'
        if (!this.hasFix) return 'noFix'
        return latest === 'taken' ? 'live' : 'starting'
    }

    private readonly retryNow = (): void => {
        this.own?.retryNow()
        this.throwaway?.retryNow()
    }

    private publish(): void {
        const sender = this.current
        this.readings.session.set({
            shareCode: sender?.keys.shareCode ?? null,
            state: this.state,
            isReplay: this.isReplay,
            lastSentAt: sender?.state.lastSentAt ?? null,
            pendingCount: sender?.state.pending.length ?? 0,
            problem: sender?.state.problem ?? null,
        })
    }

    /** Once, since a wrong clock spoils every fix. The button goes on showing it. */
    private sayDropped(complaint: string): void {
        if (this.hasToldOfDrop) return
        this.hasToldOfDrop = true
        this.base.notices.raise({
            id: DROPPED_BANNER_ID,
            level: 'warning',
            text: `Live tracking: the server dropped a position. ${
                complaint.endsWith(IN_THE_FUTURE)
                    ? "Its clock is slow, or this phone's date is ahead."
                    : complaint
            }`,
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
                onChange: ({ pending, lastSentAt, flown }) => {
                    if (this.own !== sender) return
                    liveQueue
                        .set({ shareCode, pending, lastSentAt, flown })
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
