import { runtime } from '@vario/services/data/instance'
import { useReading } from '@vario/hooks/use-reading'
import { useWatched } from '@vario/hooks/use-watched'
import type { ExternalDevice, LinkStatus } from '@vario/types/external'

export const useExternalDevice = (): ExternalDevice | null =>
    useWatched(runtime.settings.externalDevice)

export const useLinkStatus = (): LinkStatus =>
    useReading(({ external }) => external.link)
