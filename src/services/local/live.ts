import type { LiveKeys } from '@vario/types/live'
import { defineSetting } from './settings'
import { liveFixSchema } from '@vario/formats/live/batch'
import { z } from 'zod'
import { INTERVAL_S, type LiveSettings } from '@vario/formats/live/settings'
import { keysSchema, shareCodeSchema } from '@vario/formats/live/keys'
import { readSecret, writeSecret } from '@vario/services/device/secrets'

export const liveSettings = defineSetting<LiveSettings>(
    'liveTracking',
    z.object({
        intervalS: z.number().min(INTERVAL_S.min).max(INTERVAL_S.max),
        serverUrl: z.string().nullable(),
    }),
    { intervalS: INTERVAL_S.usual, serverUrl: null },
)

export const liveSwitch = defineSetting('liveSwitch', z.boolean(), false)

/** The fixes that the server has not acknowledged, oldest first. */
export const liveQueue = defineSetting(
    'liveQueue',
    z
        .object({
            shareCode: shareCodeSchema,
            pending: z.array(liveFixSchema).readonly(),
            lastSentAt: z.iso.datetime().nullable(),
        })
        .nullable(),
    null,
)

export const followedPilots = defineSetting(
    'followedPilots',
    z.array(
        z.object({
            shareCode: shareCodeSchema,
            fix: liveFixSchema.extend({ localT: z.number() }).nullable(),
        }),
    ),
    [],
)

const KEYS_NAME = 'live-keys'
const storedKeysSchema = z.object({ version: z.literal(1), keys: keysSchema })

/** Rejects where they cannot be read now, as on a locked iPhone, so that they are never replaced by mistake. */
export const readKeys = async (): Promise<LiveKeys | null> => {
    const text = await readSecret(KEYS_NAME)
    return text ? storedKeysSchema.parse(JSON.parse(text)).keys : null
}

export const saveKeys = (keys: LiveKeys): Promise<void> =>
    writeSecret(KEYS_NAME, JSON.stringify({ version: 1, keys }))
