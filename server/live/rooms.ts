import type { Server } from 'socket.io'
import type { ServerConfig } from '../config'
import type { Surroundings } from '../stores/store'
import proxyAddr from '@fastify/proxy-addr'
import { shareCodeSchema } from '@vario/formats/live/keys'
import {
    MAX_FOLLOWED,
    type ServerEvents,
    type ViewerEvents,
} from '@vario/formats/live/messages'
import { Refusal, answerFor } from '../refusal'
import { type Tracks, orUnknown } from './tracks'

/** A room for each share code. A viewer may wait in one for the pilot's first fix, which counts as a guess. */
export const addRooms = (
    io: Server<ViewerEvents, ServerEvents>,
    tracks: Tracks,
    isProxy: ServerConfig['isProxy'],
    log: Surroundings['log'],
): void => {
    io.on('connection', socket => {
        const address = proxyAddr(socket.request, isProxy)

        const join = async (sent: unknown) => {
            const code = shareCodeSchema.parse(sent)
            await tracks.read(code, address)
            // A socket also has a room of its own.
            if (!socket.rooms.has(code) && socket.rooms.size > MAX_FOLLOWED)
                throw new Refusal(413, `The limit is ${MAX_FOLLOWED} codes`)
            await socket.join(code)
            // Read again, since a fix from just before joining was not delivered.
            return { status: 200, body: orUnknown(await tracks.latest(code)) }
        }

        socket.on('join', async (code, respond) => {
            const answer = await join(code).catch(error =>
                answerFor(error, log),
            )
            if (typeof respond === 'function') respond(answer)
        })
        socket.on('leave', sent => {
            const { data: code } = shareCodeSchema.safeParse(sent)
            if (code) void socket.leave(code)
        })
    })
}
