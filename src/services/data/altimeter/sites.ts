import type { Settings } from '@vario/services/local/settings'
import type { Site } from '@vario/types/geo'
import { nanoid } from '@reduxjs/toolkit'

export type SiteDraft = Omit<Site, 'id'> & { id?: string }

/** Adds a site, or replaces the one with its id. */
export const saveSite = (
    { sites }: Settings,
    { id = nanoid(), ...fields }: SiteDraft,
): Promise<void> =>
    sites.set([
        ...sites.get().filter(site => site.id !== id),
        { id, ...fields },
    ])

export const deleteSite = ({ sites }: Settings, id: string): Promise<void> =>
    sites.set(sites.get().filter(site => site.id !== id))
