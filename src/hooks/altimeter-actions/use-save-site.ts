import { runtime } from '@vario/services/data/instance'
import { type SiteDraft, saveSite } from '@vario/services/data/altimeter/sites'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useSaveSite = (): UseMutationResult<void, Error, SiteDraft> =>
    useMutation({ mutationFn: site => saveSite(runtime.settings, site) })
