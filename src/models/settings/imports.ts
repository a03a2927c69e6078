import type { ImportedFile } from '@vario/types/aero'
import { setting } from './spec'
import { z } from 'zod'

/** Saving this list is what makes an import count, so one that fails or is killed before then changes nothing. */
export const importedFiles = setting<ImportedFile[]>({
    title: 'list of imported files',
    owner: 'phone',
    schema: z.array(
        z.object({
            id: z.string(),
            copy: z.string(),
            name: z.string(),
            kind: z.enum(['airspace', 'waypoints', 'obstacles']),
            importedAt: z.string(),
            count: z.number(),
            routeCount: z.number(),
            problemCount: z.number(),
        }),
    ),
    initial: [],
})
