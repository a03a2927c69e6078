import { deleteSite } from '@vario/services/data/altimeter/sites'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useDeleteSite = (): UseMutationResult<void, Error, string> =>
    useMutation({ mutationFn: deleteSite })
