import type { Site } from '@vario/types/geo'
import { defineSetting } from '@vario/services/local/settings'
import { nanoid } from '@reduxjs/toolkit'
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

export type SiteDraft = Omit<Site, 'id'> & { id?: string }

/** Adds a site, or replaces the one with its id. The list stays in order of name. */
export const saveSite = ({
    id = nanoid(),
    ...fields
}: SiteDraft): Promise<void> =>
    sitesSetting.set(
        [
            ...sitesSetting.get().filter(site => site.id !== id),
            { id, ...fields },
        ].sort((a, b) => a.name.localeCompare(b.name)),
    )

export const deleteSite = (id: string): Promise<void> =>
    sitesSetting.set(sitesSetting.get().filter(site => site.id !== id))
