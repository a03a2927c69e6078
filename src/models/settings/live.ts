import { MAX_FOLLOWED } from '@vario/formats/live/messages'
import { liveFixSchema } from '@vario/formats/live/batch'
import { setting } from './spec'
import { shareCodeSchema } from '@vario/formats/live/keys'
import { z } from 'zod'
import { INTERVAL_S, type LiveSettings } from '@vario/formats/live/settings'

export const liveTracking = setting<LiveSettings>({
    title: 'live tracking settings',
    owner: 'pilot',
    schema: z.object({
        intervalS: z.number().min(INTERVAL_S.min).max(INTERVAL_S.max),
        serverUrl: z.string().nullable(),
    }),
    initial: { intervalS: INTERVAL_S.usual, serverUrl: null },
})

export const liveSwitch = setting({
    title: 'live tracking switch',
    owner: 'phone',
    schema: z.boolean(),
    initial: false,
})

/** The fixes that the server has not acknowledged, oldest first. */
export const liveQueue = setting({
    title: 'unsent live positions',
    owner: 'phone',
    schema: z
        .object({
            shareCode: shareCodeSchema,
            pending: z.array(liveFixSchema).readonly(),
            lastSentAt: z.iso.datetime().nullable(),
            flown: z.object({ km: z.number(), t: z.number() }).optional(),
        })
        .nullable(),
    initial: null,
})

export const followedPilots = setting({
    title: 'followed pilots',
    owner: 'pilot',
    schema: z.array(
        z.object({
            shareCode: shareCodeSchema,
            nickname: z.string().optional(),
            serverUrl: z.string().optional(),
            fix: liveFixSchema.extend({ localT: z.number() }).nullable(),
        }),
    ),
    initial: [],
    forBackup: pilots => pilots.map(pilot => ({ ...pilot, fix: null })),
    merge: (here, restored) =>
        [
            ...here,
            ...restored.filter(
                ({ shareCode }) =>
                    !here.some(each => each.shareCode === shareCode),
            ),
        ].slice(0, MAX_FOLLOWED),
})
