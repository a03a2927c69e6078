import type { LatLon } from '@vario/types/geo'
import { coordinatePair } from '@vario/utils/position-text'
import { copyText } from '@vario/services/device/text-share'
import { namePilot } from '@vario/services/data/live/followed'
import { openInMaps } from '@vario/services/device/maps-app'
import { runtime } from '@vario/services/data/instance'
import { useMutation } from '@tanstack/react-query'
import { useSnackbar } from '@vario/hooks/use-snackbar'

interface PilotActions {
    name: (nickname: string) => void
    copy: (at: LatLon) => void
    openInMaps: (at: LatLon) => void
}

/** What a viewer can do with one followed pilot. */
export const usePilotActions = (shareCode: string): PilotActions => {
    const confirm = useSnackbar()
    return {
        name: useMutation({
            mutationFn: (nickname: string) =>
                namePilot(runtime.settings, shareCode, nickname),
        }).mutate,
        copy: useMutation({
            mutationFn: (at: LatLon) => copyText(coordinatePair(at)),
            onSuccess: () => confirm('Position copied'),
        }).mutate,
        openInMaps: useMutation({ mutationFn: openInMaps }).mutate,
    }
}
