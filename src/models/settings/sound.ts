import { MAX_POINTS } from '@vario/engine/tone/curve'
import { PRESETS } from '@vario/engine/tone/presets'
import { z } from 'zod'
import type { SilentWhen, SoundProfile, Volumes } from '@vario/types/sound'
import { joinById, setting } from './spec'

export interface SoundLibrary {
    activeId: string
    /** The pilot's own profiles. */
    own: SoundProfile[]
}

const volume = z.number().int().min(0).max(100)

export const volumes = setting<Volumes>({
    title: 'volumes',
    owner: 'pilot',
    schema: z.object({ varioVol: volume, generalVol: volume }),
    initial: { varioVol: 80, generalVol: 90 },
})

const profileSchema = z
    .object({
        id: z.string(),
        name: z.string(),
        preset: z.boolean(),
        liftMs: z.number(),
        preLiftMs: z.number(),
        sinkMs: z.number(),
        points: z
            .array(
                z.object({
                    climbMs: z.number(),
                    freqHz: z.number().positive(),
                    cycleMs: z.number().positive(),
                    dutyPct: z.number(),
                }),
            )
            .min(2)
            .max(MAX_POINTS),
    })
    .refine(
        ({ sinkMs, preLiftMs, liftMs }) =>
            sinkMs < preLiftMs && preLiftMs < liftMs,
    )

export const sound = setting<SoundLibrary>({
    title: 'sounds',
    owner: 'pilot',
    schema: z.object({ activeId: z.string(), own: z.array(profileSchema) }),
    initial: { activeId: PRESETS[0].id, own: [] },
    merge: (here, restored) => ({
        ...here,
        own: joinById(here.own, restored.own),
    }),
})

export const silentUntilTakeoff = setting<SilentWhen>({
    title: 'silent-until-take-off setting',
    owner: 'pilot',
    schema: z.enum(['never', 'inBackupMode', 'always']),
    initial: 'never',
    // Version 1 was a switch for backup mode alone.
    migrations: [
        wasOn => (z.boolean().parse(wasOn) ? 'inBackupMode' : 'never'),
    ],
})

export const alertsOnly = setting({
    title: 'alerts-only setting',
    owner: 'pilot',
    schema: z.boolean(),
    initial: false,
})
