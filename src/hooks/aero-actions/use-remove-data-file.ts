import type { ImportedFile } from '@vario/types/aero'
import { runtime } from '@vario/services/data/instance'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useRemoveDataFile = (): UseMutationResult<
    void,
    Error,
    ImportedFile
> => useMutation({ mutationFn: runtime.dataFiles.remove })
