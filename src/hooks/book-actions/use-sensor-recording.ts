import { runtime } from '@vario/services/data/instance'
import { shareFile } from '@vario/services/device/file-share'
import { useSnackbar } from '@vario/hooks/use-snackbar'
import { useWatched } from '@vario/hooks/use-watched'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

/** The bytes of each flight's recording. */
export const useSensorRecordings = (): ReadonlyMap<string, number> =>
    useWatched(runtime.sensorRecorder.sizes)

export const useShareSensorRecording = (): UseMutationResult<
    void,
    Error,
    string
> =>
    useMutation({
        mutationFn: (id: string) =>
            shareFile(runtime.sensorRecorder.fileOf(id)),
    })

export const useDeleteSensorRecording = (): UseMutationResult<
    void,
    Error,
    string
> => {
    const confirm = useSnackbar()
    return useMutation({
        mutationFn: runtime.sensorRecorder.remove,
        onSuccess: () => confirm('Recording deleted'),
    })
}
