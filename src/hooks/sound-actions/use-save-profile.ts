import { runtime } from '@vario/services/data/instance'
import { saveProfile } from '@vario/services/data/sound/profiles'
import type { ProfileDraft, SoundProfile } from '@vario/types/sound'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useSaveProfile = (): UseMutationResult<
    SoundProfile,
    Error,
    ProfileDraft
> => useMutation({ mutationFn: draft => saveProfile(runtime.settings, draft) })
