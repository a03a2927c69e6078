import { builtInServerUrl } from '@vario/services/device/connectivity'
import { liveSettings } from '@vario/services/local/live'

const NO_SERVER =
    'No server is set. Enter its address in Settings, under Live tracking.'

export const serverUrl = (): string | null =>
    liveSettings.get().serverUrl ?? builtInServerUrl()

export const requireServerUrl = (): string => {
    const url = serverUrl()
    if (!url) throw new Error(NO_SERVER)
    return url
}
