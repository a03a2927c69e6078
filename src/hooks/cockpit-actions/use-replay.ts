import type { ReplayStatus } from '@vario/services/data/status'
import { pickFiles } from '@vario/services/device/file-picker'
import { runtime } from '@vario/services/data/instance'
import { useReading } from '@vario/hooks/use-reading'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'
import { replayDemo, replayFile } from '@vario/services/data/cockpit/replay'

export const REPLAY_SPEEDS = [1, 3, 10, 30, 100].map(value => ({
    value,
    label: `${value}×`,
}))

export const useReplay = (): {
    status: ReplayStatus | null
    setSpeed: (speed: number) => void
    end: () => void
} => ({
    status: useReading(({ flight }) => flight.replay),
    setSpeed: runtime.source.setReplaySpeed,
    end: runtime.source.endReplay,
})

/** Resolves to whether a replay began. */
export const useStartReplay = (): UseMutationResult<
    boolean,
    Error,
    { from: 'demo' | 'file'; speed: number }
> =>
    useMutation({
        mutationFn: async ({ from, speed }) => {
            if (from === 'demo')
                return replayDemo(runtime, speed).then(() => true)
            const [file] = await pickFiles({ multiple: false })
            if (file) await replayFile(runtime, file, speed)
            return file !== undefined
        },
        meta: { showsError: true },
    })
