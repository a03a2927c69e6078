import type { LiveSettings } from '@vario/formats/live/settings'
import type { UseMutationResult } from '@tanstack/react-query'
import { builtInServerUrl } from '@vario/services/device/connectivity'
import { runtime } from '@vario/services/data/instance'
import { serverUrl } from '@vario/services/data/settings/server-address'
import { useReading } from '@vario/hooks/use-reading'
import { useSaveSetting } from '@vario/hooks/use-save-setting'
import { useWatched } from '@vario/hooks/use-watched'
import { watchFollowed } from '@vario/services/data/live/viewers'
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
    const [outcomes, setOutcomes] = useState<Record<string, ReadOutcome>>({})
    useEffect(() => {
        if (!watching) return
        return watchFollowed(runtime, (code, outcome) =>
            setOutcomes(all => ({ ...all, [code]: outcome })),
        )
    }, [watching])

    return pilots.map(pilot => ({
        ...pilot,
        outcome: outcomes[pilot.shareCode] ?? null,
    }))
}
