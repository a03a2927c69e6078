import type { UnitChoice } from '@vario/types/units'
import { defineSetting } from '@vario/services/local/settings'
import { z } from 'zod'
import { type Units, unitsFor } from '@vario/utils/units'

export const themeSetting = defineSetting(
    'theme',
    z.enum(['dark', 'light', 'system']),
    'system',
)

export const unitsSetting = defineSetting<UnitChoice>(
    'units',
    z.object({
        altitude: z.enum(['m', 'ft']),
        distance: z.enum(['km', 'mi', 'nm']),
        speed: z.enum(['km/h', 'mph', 'kt']),
        climb: z.enum(['m/s', 'ft/min', 'kt']),
    }),
    { altitude: 'm', distance: 'km', speed: 'km/h', climb: 'm/s' },
)

export const autoStartSetting = defineSetting('autoStart', z.boolean(), true)

/** For the IGC header. */
export const pilotSetting = defineSetting(
    'pilot',
    z.object({ name: z.string(), glider: z.string() }),
    {
        name: '',
        glider: '',
    },
)

/** For services that write text; screens call `useUnits`. */
export const currentUnits = (): Units => unitsFor(unitsSetting.get())
