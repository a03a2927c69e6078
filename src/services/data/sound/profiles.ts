import { PRESETS } from '@vario/engine/tone/presets'
import type { Settings } from '@vario/services/local/settings'
import type { SoundLibrary } from '@vario/models/settings'
import { nanoid } from '@reduxjs/toolkit'
import type { ProfileDraft, SoundProfile } from '@vario/types/sound'

export const profilesOf = ({ own }: SoundLibrary): SoundProfile[] => [
    ...PRESETS,
    ...own,
]

export const activeProfileOf = (library: SoundLibrary): SoundProfile =>
    profilesOf(library).find(({ id }) => id === library.activeId) ?? PRESETS[0]

export const chooseProfile = (
    { sound }: Settings,
    activeId: string,
): Promise<void> => sound.set({ ...sound.get(), activeId })

/** Stores a profile and makes it the one that plays. Without the id of an own profile, it is added. */
export const saveProfile = async (
    { sound }: Settings,
    { id, name, ...rule }: ProfileDraft,
): Promise<SoundProfile> => {
    const library = sound.get()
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
    await sound.set({
        activeId: saved.id,
        own: old
            ? library.own.map(profile => (profile === old ? saved : profile))
            : [...library.own, saved],
    })
    return saved
}

export const deleteProfile = (
    { sound }: Settings,
    id: string,
): Promise<void> => {
    const { activeId, own } = sound.get()
    return sound.set({
        activeId: activeId === id ? PRESETS[0].id : activeId,
        own: own.filter(profile => profile.id !== id),
    })
}
