import type { ZoneOff } from '@vario/models/settings/airspace'
import { runtime } from '@vario/services/data/instance'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'
import {
    type ZoneSwitch,
    switchZone,
} from '@vario/services/data/airspace/switches'

export const useSwitchZone = (): UseMutationResult<
    void,
    Error,
    { zone: Omit<ZoneOff, 'untilT'>; to: ZoneSwitch }
> =>
    useMutation({
        mutationFn: ({ zone, to }) => switchZone(runtime.settings, zone, to),
    })
