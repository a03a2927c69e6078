import type { Volumes } from '@vario/types/sound'
import { runtime } from '@vario/services/data/instance'
import { useSaveSetting } from '@vario/hooks/use-save-setting'
import { useWatched } from '@vario/hooks/use-watched'

export const useVolumes = (): {
    volumes: Volumes
    change: (part: Partial<Volumes>) => void
    playAlert: () => void
} => {
    const volumes = useWatched(runtime.settings.volumes)
    const save = useSaveSetting(runtime.settings.volumes)
    return {
        volumes,
        change: part =>
            save.mutate({ ...runtime.settings.volumes.get(), ...part }),
        playAlert: () => runtime.cues.play('airspaceNear'),
    }
}
