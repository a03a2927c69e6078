import type { SoundProfile } from '@vario/types/sound'
import { useSetting } from '@vario/hooks/use-setting'
import {
    activeProfileOf,
    profilesOf,
    soundSetting,
} from '@vario/services/data/sound/settings'

export const useSoundProfiles = (): {
    profiles: SoundProfile[]
    active: SoundProfile
} => {
    const library = useSetting(soundSetting)
    return { profiles: profilesOf(library), active: activeProfileOf(library) }
}
