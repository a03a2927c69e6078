import type { LiveKeys } from '@vario/types/live'
import type { TextStore } from '@vario/types/runtime'
import { keysSchema } from '@vario/formats/live/keys'
import { z } from 'zod'

const KEYS_NAME = 'live-keys'
const storedKeysSchema = z.object({ version: z.literal(1), keys: keysSchema })

/** Rejects where they cannot be read now, as on a locked iPhone, so that they are never replaced by mistake. */
export const readKeys = async (
    secrets: TextStore,
): Promise<LiveKeys | null> => {
    const text = await secrets.getItem(KEYS_NAME)
    return text === null ? null : storedKeysSchema.parse(JSON.parse(text)).keys
}

export const saveKeys = (secrets: TextStore, keys: LiveKeys): Promise<void> =>
    secrets.setItem(KEYS_NAME, JSON.stringify({ version: 1, keys }))
