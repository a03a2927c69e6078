import type { LiveBatch } from '@vario/types/live'
import { callServer } from './client'
import { packBatch } from '@vario/formats/live/batch'
import { z } from 'zod'
import {
    type FixMessage,
    type ServerEvents,
    type ViewerEvents,
    fixMessageSchema,
} from '@vario/formats/live/messages'
import { type Socket, io } from 'socket.io-client'

const receiptSchema = z.object({
    stored: z.number(),
    dropped: z.array(z.string().max(200)).default([]),
})

export const postBatch = async (
    baseURL: string,
    batch: LiveBatch,
): Promise<string[]> => {
    const { dropped } = await callServer(
        {
            baseURL,
            url: '/live/fixes',
            method: 'POST',
            // No Content-Encoding: with it, iOS packs the body again and Android drops the header.
            headers: { 'Content-Type': 'application/octet-stream' },
            data: packBatch(batch).slice().buffer,
        },
        receiptSchema,
    )
    return dropped
}

export const getLatestFix = (
    baseURL: string,
    shareCode: string,
): Promise<FixMessage> =>
    callServer({ baseURL, url: `/live/${shareCode}` }, fixMessageSchema)

export type ViewerSocket = Socket<ServerEvents, ViewerEvents>

export const openViewerSocket = (baseURL: string): ViewerSocket => {
    const { origin, pathname } = new URL(baseURL)
    return io(origin, {
        path: `${pathname.replace(/\/$/, '')}/socket.io`,
        // The fallback is our own polling, which needs no sticky sessions.
        transports: ['websocket'],
        forceNew: true,
        // The wait doubles from the first to the second, with jitter.
        reconnectionDelay: 1000,
        reconnectionDelayMax: 30_000,
    })
}
