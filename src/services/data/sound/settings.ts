import { MAX_POINTS } from '@vario/engine/tone/curve'
import { PRESETS } from '@vario/engine/tone/presets'
import { defineSetting } from '@vario/services/local/settings'
import { nanoid } from '@reduxjs/toolkit'
import { z } from 'zod'
import type { ProfileDraft, SoundProfile, Volumes } from '@vario/types/sound'

export interface SoundLibrary {
    activeId: string
    /** The pilot's own profiles. */
    own: SoundProfile[]
}

const volume = z.number().int().min(0).max(100)

export const volumesSetting = defineSetting<Volumes>(
    'volumes',
    z.object({ varioVol: volume, generalVol: volume }),
    { varioVol: 80, generalVol: 90 },
)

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

export const soundSetting = defineSetting<SoundLibrary>(
    'sound',
    z.object({ activeId: z.string(), own: z.array(profileSchema) }),
    { activeId: PRESETS[0].id, own: [] },
)

export const profilesOf = ({ own }: SoundLibrary): SoundProfile[] => [
    ...PRESETS,
    ...own,
]

export const activeProfileOf = (library: SoundLibrary): SoundProfile =>
    profilesOf(library).find(({ id }) => id === library.activeId) ?? PRESETS[0]

export const chooseProfile = (activeId: string): Promise<void> =>
    soundSetting.set({ ...soundSetting.get(), activeId })

/** Stores a profile and makes it the one that plays. Without the id of an own profile, it is added. */
export const saveProfile = async ({
    id,
    name,
    ...rule
}: ProfileDraft): Promise<SoundProfile> => {
    const library = soundSetting.get()
    const old = library.own.find(profile => profile.id === id)
    const taken = new Set(
        profilesOf(library)
            .filter(profile => profile !== old)
            .map(profile => profile.name),
    )
    let freeName = name
    for (let count = 2; taken.has(freeName); count++)
        freeName = `${name} ${count}`

    const saved = {
        ...rule,
        id: old?.id ?? nanoid(),
        name: freeName,
        preset: false,
    }
    await soundSetting.set({
        activeId: saved.id,
        own: old
            ? library.own.map(profile => (profile === old ? saved : profile))
            : [...library.own, saved],
    })
    return saved
}

export const deleteProfile = (id: string): Promise<void> => {
    const { activeId, own } = soundSetting.get()
    return soundSetting.set({
        activeId: activeId === id ? PRESETS[0].id : activeId,
        own: own.filter(profile => profile.id !== id),
    })
}
