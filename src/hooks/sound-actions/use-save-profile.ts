import { saveProfile } from '@vario/services/data/sound/settings'
import type { ProfileDraft, SoundProfile } from '@vario/types/sound'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useSaveProfile = (): UseMutationResult<
    SoundProfile,
    Error,
    ProfileDraft
> => useMutation({ mutationFn: saveProfile })
