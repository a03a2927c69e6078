import { useReading } from '@vario/hooks/use-reading'
import { useSetting } from '@vario/hooks/use-setting'
import type { ExternalDevice, LinkStatus } from '@vario/types/external'
import {
    externalDeviceSetting,
    linkStatus,
} from '@vario/services/data/external/device'

export const useExternalDevice = (): ExternalDevice | null =>
    useSetting(externalDeviceSetting)

export const useLinkStatus = (): LinkStatus => useReading(linkStatus)
