import type { ImportedFile } from '@vario/types/aero'
import { removeDataFile } from '@vario/services/data/airspace/imports'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useRemoveDataFile = (): UseMutationResult<
    void,
    Error,
    ImportedFile
> => useMutation({ mutationFn: removeDataFile })
