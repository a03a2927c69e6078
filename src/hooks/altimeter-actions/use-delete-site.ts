import { deleteSite } from '@vario/services/data/altimeter/sites'
import { runtime } from '@vario/services/data/instance'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useDeleteSite = (): UseMutationResult<void, Error, string> =>
    useMutation({ mutationFn: id => deleteSite(runtime.settings, id) })
