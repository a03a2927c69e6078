import { runtime } from '@vario/services/data/instance'
import { useWatched } from '@vario/hooks/use-watched'

/** Not through the store, which lags a little: the button must answer at once. */
export const useMute = (): [
    isMuted: boolean,
    setMuted: (isMuted: boolean) => void,
] => [useWatched(runtime.tone.speaker.muted), runtime.tone.speaker.muted.set]
