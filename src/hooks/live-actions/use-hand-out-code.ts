import { invitation } from '@vario/formats/live/invitation'
import { runtime } from '@vario/services/data/instance'
import { serverUrl } from '@vario/services/data/settings/server-address'
import { useMutation } from '@tanstack/react-query'
import { useSnackbar } from '@vario/hooks/use-snackbar'
import {
    canShareText,
    copyText,
    shareText,
} from '@vario/services/device/text-share'

type HandOut = (shareCode: string) => void

/** `share` is null where there is no share sheet. */
export const useHandOutCode = (): { copy: HandOut; share: HandOut | null } => {
    const confirm = useSnackbar()
    const onMutate = () => void runtime.live.claimCode()
    const copy = useMutation({
        onMutate,
        mutationFn: copyText,
        onSuccess: () => confirm('Code copied'),
    })
    const share = useMutation({
        onMutate,
        mutationFn: (code: string) =>
            shareText(invitation(code, serverUrl(runtime))),
    })
    return { copy: copy.mutate, share: canShareText ? share.mutate : null }
}
