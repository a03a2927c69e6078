import type { FastifyInstance } from 'fastify'
import type { FixMessage } from '@vario/formats/live/messages'
import { Refusal } from '../refusal'
import { gunzipSync } from 'node:zlib'
import { shareCodeSchema } from '@vario/formats/live/keys'
import { z } from 'zod'
import { BATCH_LIMITS, readBatch } from '@vario/formats/live/batch'
import { type Tracks, orUnknown } from './tracks'

const unpack = (body: Buffer = Buffer.alloc(0)): unknown => {
    try {
        // zlib stops at the limit, so a bomb is never unpacked in full.
        const maxOutputLength = BATCH_LIMITS.unpackedBytes
        return JSON.parse(gunzipSync(body, { maxOutputLength }).toString())
    } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ERR_BUFFER_TOO_LARGE') {
            throw new Refusal(
                413,
                `The batch is over the limit of ${BATCH_LIMITS.unpackedBytes / 1000} kB unpacked`,
            )
        }
        throw new Refusal(
            400,
            (error as Error).name === 'SyntaxError'
                ? 'The unpacked batch is not JSON'
                : 'The body is not complete gzip data',
        )
    }
}

const paramsSchema = z.object({ shareCode: shareCodeSchema })

export const addLiveRoutes = (
    api: FastifyInstance,
    tracks: Tracks,
    broadcast: (message: FixMessage) => void,
): void => {
    api.removeAllContentTypeParsers()
    api.addContentTypeParser('*', { parseAs: 'buffer' }, (_, body, done) =>
        done(null, body),
    )

    api.post<{ Body?: Buffer }>(
        '/live/fixes',
        { bodyLimit: BATCH_LIMITS.sentBytes },
        async ({ body, ip }) => {
            const { dropped, ...batch } = readBatch(
                unpack(body),
                tracks.latestAllowedT,
            )
            if (dropped.length > 0 && batch.fixes.length === 0)
                throw new Refusal(400, dropped[0])
            const added = await tracks.write(batch, ip)
            added.forEach(broadcast)
            return {
                stored: added.length,
                ...(dropped.length > 0 && { dropped }),
            }
        },
    )

    api.get<{ Params: z.infer<typeof paramsSchema> }>(
        '/live/:shareCode',
        { schema: { params: paramsSchema } },
        async ({ params, ip }) =>
            orUnknown(await tracks.read(params.shareCode, ip)),
    )
}
