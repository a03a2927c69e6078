import { liveFixSchema } from './batch'
import { shareCodeSchema } from './keys'
import { z } from 'zod'

/** The most codes that one viewer follows. */
export const MAX_FOLLOWED = 30

/** The answer of `GET /live/{shareCode}`, and the payload of a `fix` event. */
export const fixMessageSchema = liveFixSchema.extend({
    shareCode: shareCodeSchema,
    t: z.iso.datetime(),
    /** By the server's clock, when it sent the message. */
    ageS: z.number().min(0),
})
export type FixMessage = z.infer<typeof fixMessageSchema>

/** What the same read would have got over HTTP. */
export interface ReadAnswer {
    status: number
    body: unknown
}

export interface ViewerEvents {
    join: (shareCode: string, answer: (answer: ReadAnswer) => void) => void
    leave: (shareCode: string) => void
}

export interface ServerEvents {
    fix: (message: FixMessage) => void
}
