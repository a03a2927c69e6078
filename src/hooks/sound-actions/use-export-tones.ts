import { shareFile } from '@vario/services/device/file-share'
import {
    type ToneExport,
    toneFile,
} from '@vario/services/data/sound/tone-files'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useExportTones = (): UseMutationResult<void, Error, ToneExport> =>
    useMutation({ mutationFn: wanted => shareFile(toneFile(wanted)) })
