import { defineReading } from '@vario/services/data/cockpit/readings'
import { defineSetting } from '@vario/services/local/settings'
import { z } from 'zod'
import type {
    ExternalDevice,
    FoundDevice,
    LinkStatus,
} from '@vario/types/external'

/** Null while the phone's own sensors are the source. */
export const externalDeviceSetting = defineSetting<ExternalDevice | null>(
    'externalDevice',
    z
        .object({
            id: z.string(),
            transport: z.enum(['ble', 'usb', 'standIn']),
            name: z.string(),
            protocol: z.enum(['LK8EX1', 'PRS']).nullable(),
            lastSeenAt: z.iso.datetime().nullable(),
        })
        .nullable(),
    null,
)

export const LINK_OFF: LinkStatus = {
    state: 'off',
    protocol: null,
    lastLine: null,
    droppedLines: 0,
    problem: null,
}

export const linkStatus = defineReading('linkStatus', LINK_OFF)

export const isSameDevice = (
    a: FoundDevice | null,
    b: FoundDevice | null,
): boolean => a?.id === b?.id && a?.transport === b?.transport

export const chooseDevice = async (
    device: FoundDevice | null,
): Promise<void> => {
    if (isSameDevice(device, externalDeviceSetting.get())) return
    await externalDeviceSetting.set(
        device && { ...device, protocol: null, lastSeenAt: null },
    )
}
