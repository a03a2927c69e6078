import { WING_PRESETS } from '@vario/engine/terrain/wing'
import type { Wing } from '@vario/types/terrain'
import { setting } from './spec'
import { tileInfoSchema } from '@vario/formats/hgt/bundle'
import { z } from 'zod'

export const wing = setting<Wing>({
    title: 'wing',
    owner: 'pilot',
    schema: z.object({
        kind: z.enum(['paraglider', 'hangGlider']),
        glideRatio: z.number().positive(),
        trimKmh: z.number().positive(),
        marginM: z.number().nonnegative(),
    }),
    initial: WING_PRESETS.paraglider,
})

/** A tile is written to the slot that is not in use, so a failed import leaves the old one whole. */
const importedTileSchema = tileInfoSchema.extend({ slot: z.enum(['a', 'b']) })
export type ImportedTile = z.infer<typeof importedTileSchema>

export const terrainTiles = setting({
    title: 'list of terrain tiles',
    owner: 'phone',
    schema: z.array(importedTileSchema),
    initial: [],
})
