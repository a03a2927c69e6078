import {
    type ToneExport,
    exportToneFile,
} from '@vario/services/data/sound/tone-files'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useExportTones = (): UseMutationResult<void, Error, ToneExport> =>
    useMutation({ mutationFn: exportToneFile })
