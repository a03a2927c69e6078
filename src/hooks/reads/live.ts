import type { LiveSettings } from '@vario/formats/live/settings'
import type { UseMutationResult } from '@tanstack/react-query'
import { Viewer } from '@vario/services/data/live/viewer'
import { builtInServerUrl } from '@vario/services/device/connectivity'
import { liveSession } from '@vario/services/data/live/tracking'
import { noteFix } from '@vario/services/data/live/followed'
import { reportError } from '@vario/services/device/crash-reports'
import { serverUrl } from '@vario/services/data/live/server-address'
import { useReading } from '@vario/hooks/use-reading'
import type { FollowedPilot, LiveSession, ReadOutcome } from '@vario/types/live'
import { followedPilots, liveSettings } from '@vario/services/local/live'
import { useEffect, useState, useSyncExternalStore } from 'react'
import { useSaveSetting, useSetting } from '@vario/hooks/use-setting'

export const useLiveSession = (): LiveSession => useReading(liveSession)

/** The server in use. Null on a phone that has none yet. */
export const useServerUrl = (): string | null =>
    useSyncExternalStore(liveSettings.watch, serverUrl)

export const useLiveSettings = (): {
    settings: LiveSettings
    builtInUrl: string | null
    save: UseMutationResult<void, Error, LiveSettings>
} => ({
    settings: useSetting(liveSettings),
    builtInUrl: builtInServerUrl(),
    save: useSaveSetting(liveSettings),
})

/** The followed pilots with their last known fixes. The socket is open only while `watching`. */
export const useFollowedPilots = (watching: boolean): FollowedPilot[] => {
    const pilots = useSetting(followedPilots)
    const serverUrl = useServerUrl()
    const [outcomes, setOutcomes] = useState<Record<string, ReadOutcome>>({})
    const wanted = watching && pilots.length > 0

    useEffect(() => {
        if (!wanted || !serverUrl) return
        const viewer = new Viewer(serverUrl, {
            onFix: message => void noteFix(message).catch(reportError),
            onOutcome: (code, outcome) =>
                setOutcomes(all => ({ ...all, [code]: outcome })),
        })
        const follow = () =>
            viewer.follow(followedPilots.get().map(pilot => pilot.shareCode))
        follow()
        const unwatch = followedPilots.watch(follow)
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
