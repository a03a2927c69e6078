import { useReading } from '@vario/hooks/use-reading'
import {
    type ReplayStatus,
    replayStatus,
} from '@vario/services/data/cockpit/status'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'
import { endReplay, setReplaySpeed } from '@vario/services/data/cockpit/source'
import {
    replayDemo,
    replayPickedFile,
} from '@vario/services/data/cockpit/replay'

export const REPLAY_SPEEDS = [1, 3, 10, 30, 100].map(value => ({
    value,
    label: `${value}×`,
}))

export const useReplay = (): {
    status: ReplayStatus | null
    setSpeed: (speed: number) => void
    end: () => void
} => ({
    status: useReading(replayStatus),
    setSpeed: setReplaySpeed,
    end: endReplay,
})

/** Resolves to whether a replay began. */
export const useStartReplay = (): UseMutationResult<
    boolean,
    Error,
    { from: 'demo' | 'file'; speed: number }
> =>
    useMutation({
        mutationFn: ({ from, speed }) =>
            from === 'file'
                ? replayPickedFile(speed)
                : replayDemo(speed).then(() => true),
        meta: { showsError: true },
    })
