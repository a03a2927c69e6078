import type { QuietReason } from '@vario/services/data/sound/quiet'
import type { SilentWhen } from '@vario/types/sound'
import { runtime } from '@vario/services/data/instance'
import { useWatched } from '@vario/hooks/use-watched'
import { type Preference, usePreference } from '@vario/hooks/reads/preferences'

export const QUIET_LABELS: Record<
    QuietReason,
    { short: string; full: string }
> = {
    alertsOnly: { short: 'Alerts only', full: 'Alerts only' },
    untilTakeoff: { short: 'Silent', full: 'Silent until take-off' },
}

export const useSilentUntilTakeoff = (): Preference<SilentWhen> =>
    usePreference(runtime.settings.silentUntilTakeoff)

export const useAlertsOnly = (): Preference<boolean> =>
    usePreference(runtime.settings.alertsOnly)

/** Why a setting holds the tone back now, and the way to hear it all the same. */
export const useQuiet = (): [
    reason: QuietReason | null,
    release: () => void,
] => [useWatched(runtime.quiet.reason), runtime.quiet.release]
