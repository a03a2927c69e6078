import type { LiveSettings } from '@vario/formats/live/settings'
import type { UseMutationResult } from '@tanstack/react-query'
import { builtInServerUrl } from '@vario/services/device/connectivity'
import { liveSettings } from '@vario/services/local/live'
import { serverUrl } from '@vario/services/data/live/server-address'
import { useSyncExternalStore } from 'react'
import { useSaveSetting, useSetting } from './use-setting'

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
