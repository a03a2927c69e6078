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

const importedTileSchema = tileInfoSchema.extend({
    /** A tile is written to the slot that is not in use, so a failed import leaves the old one whole. */
    slot: z.enum(['a', 'b']),
    /** Of its pieces. Those of version 1 have no checksum. */
    version: z.literal([1, 2]),
})
export type ImportedTile = z.infer<typeof importedTileSchema>

export const terrainTiles = setting({
    title: 'list of terrain tiles',
    owner: 'phone',
    schema: z.array(importedTileSchema),
    initial: [],
    migrations: [
        tiles => (tiles as object[]).map(tile => ({ ...tile, version: 1 })),
    ],
})
