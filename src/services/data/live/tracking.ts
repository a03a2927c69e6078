import { FixPacer } from '@vario/engine/live/fix-pacer'
import type { FlightState } from '@vario/types/flight'
import { defineReading } from '@vario/services/data/cockpit/readings'
import { makeKeys } from '@vario/formats/live/keys'
import { postBatch } from '@vario/services/network/live'
import { randomBytes } from '@vario/services/device/secrets'
import { reportError } from '@vario/services/device/crash-reports'
import { requireServerUrl } from './server-address'
import type { LiveKeys, LiveSession } from '@vario/types/live'
import { LiveSender, type SenderLinks } from './sender'
import { clearBanner, raiseBanner } from '@vario/services/data/cockpit/notices'
import {
    liveQueue,
    liveSettings,
    liveSwitch,
    readKeys,
    saveKeys,
} from '@vario/services/local/live'

const BANNER_ID = 'liveStopped'

const sayStopped = (why: string): void =>
    raiseBanner({
        id: BANNER_ID,
        level: 'warning',
        text: `Live tracking stopped: ${why}`,
        actionLabel: 'Dismiss',
    })

export const liveSession = defineReading<LiveSession>('liveSession', {
    shareCode: null,
    active: false,
    isReplay: false,
    lastSentAt: null,
    pendingCount: 0,
    problem: null,
})

const pacer = new FixPacer()
/** The pilot's real code. Null until its keys are read. */
let own: LiveSender | null = null
/** The last replay's code, in memory only. It outlives the replay, to empty its queue. */
let throwaway: LiveSender | null = null
let isReplay = false

const current = () => (isReplay ? throwaway : own)

const publish = (): void => {
    const sender = current()
    liveSession.set({
        shareCode: sender?.keys.shareCode ?? null,
        active: sender?.active ?? false,
        isReplay,
        lastSentAt: sender?.state.lastSentAt ?? null,
        pendingCount: sender?.state.pending.length ?? 0,
        problem: sender?.state.problem ?? null,
    })
}

const links: SenderLinks = {
    post: async batch => postBatch(requireServerUrl(), batch),
    now: () => Date.now(),
    onChange: publish,
    onRefused: status =>
        sayStopped(
            status === 403
                ? 'the server refused your share code. Get a new code in Settings.'
                : 'the server refused access. Check its address in Settings.',
        ),
}

const adopt = (keys: LiveKeys): void => {
    const { shareCode } = keys
    const saved = liveQueue.get()
    const sender = new LiveSender(
        keys,
        {
            ...links,
            // An answer for an old code may still arrive after the pilot has taken a new one.
            onChange: ({ pending, lastSentAt }) => {
                if (own !== sender) return
                liveQueue
                    .set({ shareCode, pending, lastSentAt })
                    .catch(reportError)
                publish()
            },
            onRefused: status => {
                if (own !== sender) return
                liveSwitch.set(false).catch(reportError)
                links.onRefused(status)
            },
        },
        saved?.shareCode === shareCode ? saved : undefined,
    )
    if (own) own.active = false
    own = sender
    sender.active = liveSwitch.get()
    pacer.reset()
    publish()
}

const startThrowaway = (active: boolean): void => {
    if (throwaway) throwaway.active = false
    throwaway = new LiveSender(makeKeys(randomBytes), links)
    throwaway.active = active
    pacer.reset()
}

const renewOwnKeys = async (): Promise<void> => {
    const keys = makeKeys(randomBytes)
    await saveKeys(keys)
    adopt(keys)
}

/** Reads the pilot's keys, or makes them on the first run. */
const openOwnCode = async (): Promise<void> => {
    const keys = await readKeys()
    if (keys) adopt(keys)
    else await renewOwnKeys()
}

/** At start-up. Tracking that was on goes on. */
export const resumeTracking = (): Promise<void> =>
    openOwnCode().catch(error => {
        reportError(error)
        if (liveSwitch.get())
            sayStopped('your share code could not be read. Turn it on again.')
    })

export const retryNow = (): void => {
    own?.retryNow()
    throwaway?.retryNow()
}

/** Off always stops everything. On during a replay starts only the replay's code. */
export const setLiveTracking = async (on: boolean): Promise<void> => {
    if (on) {
        requireServerUrl()
        if (!current()) await openOwnCode()
        clearBanner(BANNER_ID)
    }
    for (const sender of on ? [current()] : [own, throwaway])
        if (sender) sender.active = on
    pacer.reset()
    publish()
    retryNow()
    if (!on || !isReplay) await liveSwitch.set(on)
}

/** Whoever holds the old code sees no more fixes. Those that wait are dropped with it. */
export const renewShareCode = async (): Promise<void> => {
    if (isReplay) startThrowaway(throwaway?.active ?? false)
    else await renewOwnKeys()
    clearBanner(BANNER_ID)
    publish()
    retryNow()
}

/** Claims the code before it is handed out, so that no viewer can. Without a network, the first fix does. */
export const claimShareCode = async (): Promise<void> => {
    const sender = current()
    if (sender)
        await links.post({ ...sender.keys, fixes: [] }).catch(reportError)
}

export const setReplaying = (replaying: boolean): void => {
    if (replaying === isReplay) return
    isReplay = replaying
    if (replaying) startThrowaway(own?.active ?? false)
    publish()
}

export const shareNextFix = (): void => pacer.reset()

/** Called once a second of sample time. */
export const track = (state: FlightState, distKm: number | null): void => {
    const sender = current()
    if (sender?.active && state.t !== null) {
        // A replay's own times may be years old; to a viewer it happens now.
        const t = isReplay ? Date.now() : state.t
        const fix = pacer.take(state, t, liveSettings.get().intervalS, distKm)
        if (fix) sender.add(fix)
    }
    void own?.pump()
    void throwaway?.pump()
}
