import { z } from 'zod'
import { joinById, setting } from './spec'

/** Classes that are neither drawn nor alerted. A class that is new to the app starts switched on. */
export const hiddenAirspaceClasses = setting({
    title: 'airspace classes',
    owner: 'pilot',
    schema: z.array(z.string()),
    initial: [],
})

const zoneOffSchema = z.object({
    /** Its `zoneKey`. */
    id: z.string(),
    name: z.string(),
    class: z.string(),
    /** In epoch ms; null for always. */
    untilT: z.number().nullable(),
})
export type ZoneOff = z.infer<typeof zoneOffSchema>

/** Single airspaces that are drawn but give no alert. */
export const airspaceZonesOff = setting({
    title: 'airspaces switched off',
    owner: 'pilot',
    schema: z.array(zoneOffSchema),
    initial: [],
    merge: joinById,
})
