import type { PhoneTraits } from '@vario/engine/vario/phone-traits'
import { setting } from './spec'
import { z } from 'zod'
import { type ExternalDevice, VARIO_PROTOCOLS } from '@vario/types/external'

export const phoneTraits = setting<PhoneTraits | null>({
    title: 'barometer timing',
    owner: 'phone',
    schema: z.object({ baroDelayS: z.number() }).nullable(),
    migrations: [
        // Version 1 kept the smoothing apart from the delay.
        old => {
            const traits = z
                .object({ baroDelayS: z.number(), baroSmoothingS: z.number() })
                .nullable()
                .parse(old)
            return (
                traits && {
                    baroDelayS: traits.baroDelayS + traits.baroSmoothingS,
                }
            )
        },
    ],
    initial: null,
})

export const recordSensors = setting({
    title: 'sensor recorder’s switch',
    owner: 'phone',
    schema: z.boolean(),
    initial: false,
})

/** Null while the phone's own sensors are the source. */
export const externalDevice = setting<ExternalDevice | null>({
    title: 'choice of external vario',
    owner: 'phone',
    schema: z
        .object({
            id: z.string(),
            transport: z.enum(['ble', 'usb', 'standIn']),
            name: z.string(),
            protocol: z.enum(VARIO_PROTOCOLS).nullable(),
            lastSeenAt: z.iso.datetime().nullable(),
        })
        .nullable(),
    initial: null,
})
