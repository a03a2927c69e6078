import type { Setting } from '@vario/services/local/settings'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

/** Saves a setting. Like every mutation, it shows its failure in the snackbar. */
export const useSaveSetting = <Value>(
    setting: Setting<Value>,
): UseMutationResult<void, Error, Value> =>
    useMutation({ mutationFn: (value: Value) => setting.set(value) })
