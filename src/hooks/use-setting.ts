import type { Setting } from '@vario/services/local/settings'
import { useSyncExternalStore } from 'react'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useSetting = <Value>(setting: Setting<Value>): Value =>
    useSyncExternalStore(setting.watch, setting.get)

/** Saves a setting. Like every mutation, it shows its failure in the snackbar. */
export const useSaveSetting = <Value>(
    setting: Setting<Value>,
): UseMutationResult<void, Error, Value> =>
    useMutation({ mutationFn: (value: Value) => setting.set(value) })
