import AsyncStorage from '@react-native-async-storage/async-storage'
import { reportError } from '@vario/services/device/crash-reports'
import { z } from 'zod'

/** A small stored value. It can be read at once after `loadSettings`. */
export interface Setting<Value> {
    get(): Value
    /** Takes effect at once. If it cannot be stored, the old value returns and this rejects. */
    set(value: Value): Promise<void>
    /** Returns the way to stop listening. */
    watch(listener: (value: Value) => void): () => void
}

const PREFIX = 'setting/'
const FORMAT_VERSION = 1

let storedTexts = new Map<string, string | null>()

export const loadSettings = async (): Promise<void> => {
    const keys = (await AsyncStorage.getAllKeys()).filter(key =>
        key.startsWith(PREFIX),
    )
    storedTexts = new Map(
        keys.length > 0 ? await AsyncStorage.multiGet(keys) : [],
    )
}

const restore = <Value>(
    key: string,
    schema: z.ZodType<Value>,
    initial: Value,
): Value => {
    const text = storedTexts.get(key)
    if (!text) return initial
    try {
        const stored: unknown = JSON.parse(text)
        return schema.parse(
            z
                .object({
                    version: z.literal(FORMAT_VERSION),
                    value: z.unknown(),
                })
                .parse(stored).value,
        )
    } catch {
        // The next save would overwrite it, so a copy is set aside.
        reportError(new Error(`${key} is unreadable`))
        AsyncStorage.setItem(`unreadable/${key}`, text).catch(reportError)
        return initial
    }
}

export const defineSetting = <Value>(
    name: string,
    schema: z.ZodType<Value>,
    initial: Value,
): Setting<Value> => {
    const key = PREFIX + name
    const listeners = new Set<(value: Value) => void>()
    let current: { value: Value } | undefined

    const get = (): Value =>
        (current ??= { value: restore(key, schema, initial) }).value
    const apply = (value: Value): void => {
        current = { value }
        listeners.forEach(listener => listener(value))
    }

    return {
        get,
        set: async wanted => {
            const previous = get()
            const value = schema.parse(wanted)
            apply(value)
            try {
                await AsyncStorage.setItem(
                    key,
                    JSON.stringify({ version: FORMAT_VERSION, value }),
                )
            } catch (error) {
                if (get() === value) apply(previous)
                throw error
            }
        },
        watch: listener => {
            listeners.add(listener)
            return () => listeners.delete(listener)
        },
    }
}
