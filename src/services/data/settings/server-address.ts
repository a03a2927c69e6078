import type { Base } from '@vario/services/data/base'

/** Null on a phone that has none yet. */
export const serverUrl = ({ settings, devices }: Base): string | null =>
    settings.liveTracking.get().serverUrl ?? devices.network.builtInServerUrl()

export const requireServerUrl = (base: Base): string => {
    const url = serverUrl(base)
    if (!url)
        throw new Error(
            'No server is set. Enter its address in Settings, under Live tracking.',
        )
    return url
}
