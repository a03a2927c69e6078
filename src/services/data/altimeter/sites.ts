import type { Site } from '@vario/types/geo'
import { defineSetting } from '@vario/services/local/settings'
import { z } from 'zod'

export const sitesSetting = defineSetting<Site[]>(
    'sites',
    z.array(
        z.object({
            id: z.string(),
            name: z.string(),
            lat: z.number(),
            lon: z.number(),
            elevM: z.number(),
            kind: z.enum(['start', 'landing']),
        }),
    ),
    [],
)
