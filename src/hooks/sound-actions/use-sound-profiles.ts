import type { SoundProfile } from '@vario/types/sound'
import { runtime } from '@vario/services/data/instance'
import { useWatched } from '@vario/hooks/use-watched'
import {
    activeProfileOf,
    profilesOf,
} from '@vario/services/data/sound/profiles'

export const useSoundProfiles = (): {
    profiles: SoundProfile[]
    active: SoundProfile
} => {
    const library = useWatched(runtime.settings.sound)
    return { profiles: profilesOf(library), active: activeProfileOf(library) }
}
