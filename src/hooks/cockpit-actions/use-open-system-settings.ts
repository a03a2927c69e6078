import { phone } from '@vario/services/device/phone'
import { useMutation } from '@tanstack/react-query'

export const useOpenSystemSettings = (): (() => void) =>
    useMutation({ mutationFn: () => phone.openSystemSettings() }).mutate
