import type { UnitChoice } from '@vario/types/units'
import { setting } from './spec'
import { z } from 'zod'

export const theme = setting({
    title: 'theme',
    owner: 'pilot',
    schema: z.enum(['dark', 'light', 'system']),
    initial: 'system',
})

export const units = setting<UnitChoice>({
    title: 'units',
    owner: 'pilot',
    schema: z.object({
        altitude: z.enum(['m', 'ft']),
        distance: z.enum(['km', 'mi', 'nm']),
        speed: z.enum(['km/h', 'mph', 'kt']),
        climb: z.enum(['m/s', 'ft/min', 'kt']),
    }),
    initial: { altitude: 'm', distance: 'km', speed: 'km/h', climb: 'm/s' },
})

export const autoStart = setting({
    title: 'auto-start setting',
    owner: 'pilot',
    schema: z.boolean(),
    initial: true,
})

/** For the IGC header. */
export const pilot = setting({
    title: 'name and glider',
    owner: 'pilot',
    schema: z.object({ name: z.string(), glider: z.string() }),
    initial: { name: '', glider: '' },
    merge: (here, restored) => ({
        name: here.name || restored.name,
        glider: here.glider || restored.glider,
    }),
})

export const permissionsAsked = setting({
    title: 'permission setting',
    owner: 'phone',
    schema: z.boolean(),
    initial: false,
})

/** How far the pilot is with the checklist, where no other setting tells. */
export const firstStart = setting({
    title: 'checklist',
    owner: 'phone',
    schema: z.object({ isClosed: z.boolean(), hasHeardSound: z.boolean() }),
    initial: { isClosed: false, hasHeardSound: false },
})
