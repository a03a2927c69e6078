import type { Volumes } from '@vario/types/sound'
import { playCue } from '@vario/services/data/sound/cues'
import { volumesSetting } from '@vario/services/data/sound/settings'
import { useSaveSetting, useSetting } from '@vario/hooks/use-setting'

export const useVolumes = (): {
    volumes: Volumes
    change: (part: Partial<Volumes>) => void
    playAlert: () => void
} => {
    const volumes = useSetting(volumesSetting)
    const save = useSaveSetting(volumesSetting)
    return {
        volumes,
        change: part => save.mutate({ ...volumesSetting.get(), ...part }),
        playAlert: () => playCue('airspaceNear'),
    }
}
