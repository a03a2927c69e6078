import {
    type ToneImport,
    importToneFile,
} from '@vario/services/data/sound/tone-files'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useImportTones = (): UseMutationResult<
    ToneImport | null,
    Error,
    void
> => useMutation({ mutationFn: importToneFile })
