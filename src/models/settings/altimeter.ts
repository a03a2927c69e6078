import type { AltimeterSetting } from '@vario/types/altimeter'
import type { Site } from '@vario/types/geo'
import { z } from 'zod'
import { MAX_QNH_HPA, MIN_QNH_HPA } from '@vario/engine/altimeter/altimeter'
import { joinById, setting } from './spec'

export const altimeter = setting<AltimeterSetting>({
    title: 'altimeter setting',
    owner: 'pilot',
    schema: z.object({
        mode: z.enum(['QNH', 'QNE', 'QFE']),
        qfeSiteId: z.string().nullable(),
        qnh: z
            .object({
                qnhHpa: z.number().min(MIN_QNH_HPA).max(MAX_QNH_HPA),
                source: z.enum(['manual', 'knownAlt', 'site', 'metar']),
                metarStation: z.string().nullable(),
                setAt: z.iso.datetime(),
                fromReplay: z.boolean(),
            })
            .nullable(),
    }),
    initial: { mode: 'QNH', qfeSiteId: null, qnh: null },
    // A QNH is one day's, and may hold one barometer's error.
    forBackup: value => ({ ...value, qnh: null }),
    merge: (here, restored) =>
        here.mode === 'QNH' && here.qfeSiteId === null
            ? { ...restored, qnh: here.qnh }
            : here,
})

/** In order of name. */
export const sites = setting<Site[]>({
    title: 'sites',
    owner: 'pilot',
    schema: z
        .array(
            z.object({
                id: z.string(),
                name: z.string(),
                lat: z.number(),
                lon: z.number(),
                elevM: z.number(),
                kind: z.enum(['start', 'landing']),
            }),
        )
        .overwrite(all =>
            [...all].sort((a, b) => a.name.localeCompare(b.name)),
        ),
    initial: [],
    merge: joinById,
})
