import { WING_PRESETS } from '@vario/engine/terrain/wing'
import type { Wing } from '@vario/types/terrain'
import { defineSetting } from '@vario/services/local/settings'
import { z } from 'zod'

export const wingSetting = defineSetting<Wing>(
    'wing',
    z.object({
        kind: z.enum(['paraglider', 'hangGlider']),
        glideRatio: z.number().positive(),
        trimKmh: z.number().positive(),
        marginM: z.number().nonnegative(),
    }),
    WING_PRESETS.paraglider,
)
