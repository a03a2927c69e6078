import type { LiveSettings } from '@vario/formats/live/settings'
import type { UseMutationResult } from '@tanstack/react-query'
import { Viewer } from '@vario/services/data/live/viewer'
import { builtInServerUrl } from '@vario/services/device/connectivity'
import { noteFix } from '@vario/services/data/live/followed'
import { reportError } from '@vario/services/core/faults'
import { runtime } from '@vario/services/data/instance'
import { serverUrl } from '@vario/services/data/settings/server-address'
import { useReading } from '@vario/hooks/use-reading'
import { useSaveSetting } from '@vario/hooks/use-save-setting'
import { useWatched } from '@vario/hooks/use-watched'
import type { FollowedPilot, LiveSession, ReadOutcome } from '@vario/types/live'
import { useEffect, useState, useSyncExternalStore } from 'react'

export const useLiveSession = (): LiveSession =>
    useReading(({ live }) => live.session)

/** The server in use. Null on a phone that has none yet. */
export const useServerUrl = (): string | null =>
    useSyncExternalStore(runtime.settings.liveTracking.watch, () =>
        serverUrl(runtime),
    )

export const useLiveSettings = (): {
    settings: LiveSettings
    builtInUrl: string | null
    save: UseMutationResult<void, Error, LiveSettings>
} => ({
    settings: useWatched(runtime.settings.liveTracking),
    builtInUrl: builtInServerUrl(),
    save: useSaveSetting(runtime.settings.liveTracking),
})

/** The followed pilots with their last known fixes. The socket is open only while `watching`. */
export const useFollowedPilots = (watching: boolean): FollowedPilot[] => {
    const pilots = useWatched(runtime.settings.followedPilots)
    const serverUrl = useServerUrl()
    const [outcomes, setOutcomes] = useState<Record<string, ReadOutcome>>({})
    const wanted = watching && pilots.length > 0

    useEffect(() => {
        if (!wanted || !serverUrl) return
        const viewer = new Viewer(serverUrl, {
            onFix: message =>
                void noteFix(runtime.settings, message).catch(reportError),
            onOutcome: (code, outcome) =>
                setOutcomes(all => ({ ...all, [code]: outcome })),
        })
        const follow = () =>
            viewer.follow(
                runtime.settings.followedPilots
                    .get()
                    .map(pilot => pilot.shareCode),
            )
        follow()
        const unwatch = runtime.settings.followedPilots.watch(follow)
        return () => {
            unwatch()
            viewer.close()
        }
    }, [wanted, serverUrl])

    return pilots.map(pilot => ({
        ...pilot,
        outcome: outcomes[pilot.shareCode] ?? null,
    }))
}
