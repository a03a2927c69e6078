import type { KnownPosition } from '@vario/types/whereabouts'
import { positionMessage } from '@vario/utils/position-text'
import { useMutation } from '@tanstack/react-query'
import { useUnits } from '@vario/hooks/reads/preferences'
import {
    canShareText,
    copyText,
    shareText,
} from '@vario/services/device/text-share'

/** Through the share sheet, or where there is none the clipboard. */
export const useSendPosition = (): {
    start: (at: KnownPosition) => void
    isCopied: boolean
} => {
    const { altitude } = useUnits()
    const { mutate, isSuccess } = useMutation({
        mutationFn: (at: KnownPosition) =>
            (canShareText ? shareText : copyText)(
                positionMessage(at, altitude),
            ),
    })
    return { start: mutate, isCopied: isSuccess && !canShareText }
}
