import type { FoundDevice } from '@vario/types/external'
import type { Settings } from '@vario/services/local/settings'

export const isSameDevice = (
    a: FoundDevice | null,
    b: FoundDevice | null,
): boolean => a?.id === b?.id && a?.transport === b?.transport

export const chooseDevice = async (
    { externalDevice }: Settings,
    device: FoundDevice | null,
): Promise<void> => {
    if (isSameDevice(device, externalDevice.get())) return
    await externalDevice.set(
        device && { ...device, protocol: null, lastSeenAt: null },
    )
}
