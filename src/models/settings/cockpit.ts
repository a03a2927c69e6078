import { FIELD_PRESETS } from '@vario/utils/field-presets'
import { setting } from './spec'
import { z } from 'zod'
import type { FieldChoice, MapChoice } from '@vario/types/cockpit'

export const fields = setting<FieldChoice>({
    title: 'choice of fields',
    owner: 'pilot',
    schema: z.object({
        first: z.array(z.string()).length(5),
        map: z.array(z.string()).length(4),
        hasLargeField: z.boolean(),
    }),
    initial: FIELD_PRESETS['Cross-country'],
})

export const mapPage = setting<MapChoice>({
    title: 'map’s direction and scale',
    owner: 'pilot',
    schema: z.object({ trackUp: z.boolean(), spanM: z.number().positive() }),
    initial: { trackUp: false, spanM: 8000 },
})
