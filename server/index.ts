import type { AddressInfo } from 'node:net'
import Fastify from 'fastify'
import { Server } from 'socket.io'
import type { ServerConfig } from './config'
import type { Surroundings } from './stores/store'
import { Tracks } from './live/tracks'
import type { ZodType } from 'zod'
import { addLiveRoutes } from './live/routes'
import { addMetarRoutes } from './metar/routes'
import { addRooms } from './live/rooms'
import fastifyCors from '@fastify/cors'
import { limitClients } from './live/limits'
import { messageOf } from '@vario/utils/errors'
import { openRedisStore } from './stores/redis'
import { openSqliteStore } from './stores/sqlite'
import { setTimeout } from 'node:timers'
import { watchMetarFolder } from './metar/folder'
import { Refusal, answerFor } from './refusal'
import type { ServerEvents, ViewerEvents } from '@vario/formats/live/messages'
import { addWebApp, isDeepLink } from './web-app'

export interface RunningServer {
    url: string
    close(): Promise<void>
}

interface Options extends Partial<Surroundings> {
    /** The exported browser app. Without it, only the API is served. */
    webRoot?: string
}

const listenFailure = (error: unknown, { host, port }: ServerConfig): Error =>
    new Error(
        (error as NodeJS.ErrnoException).code === 'EADDRINUSE'
            ? `Port ${port} is in use: set PORT to another`
            : `Cannot listen on HOST ${host}, PORT ${port}: ${messageOf(error)}`,
    )

/** Prints a line at most once a minute, since an outage fails every request in the same way. */
const quietLog = (): Surroundings['log'] => {
    const recent = new Set<string>()
    return line => {
        if (recent.has(line)) return
        recent.add(line)
        setTimeout(() => recent.delete(line), 60_000).unref()
        console.error(line)
    }
}

export const startServer = async (
    config: ServerConfig,
    { webRoot, now = Date.now, log = quietLog() }: Options = {},
): Promise<RunningServer> => {
    const store = config.redisUrl
        ? await openRedisStore(config.redisUrl, { now, log })
        : openSqliteStore(config.dataDir, { now, log })
    const tracks = new Tracks(store, limitClients(store, config), now)

    // No request log: paths hold share codes and positions.
    const app = Fastify({
        trustProxy: config.isProxy,
        requestTimeout: 30_000,
        forceCloseConnections: true,
    })
    app.setValidatorCompiler<ZodType>(({ schema }) => input => {
        const { data, error } = schema.safeParse(input)
        return error ? { error } : { value: data }
    })
    app.setErrorHandler((error, _request, reply) => {
        const { status, body } = answerFor(error, log)
        if (error instanceof Refusal && error.waitS)
            reply.header('Retry-After', error.waitS)
        return reply.status(status).send(body)
    })
    app.setNotFoundHandler((request, reply) =>
        webRoot && isDeepLink(request)
            ? reply.sendFile('index.html')
            : reply.status(404).send({ error: 'Not found' }),
    )
    // There are no cookies or accounts, so a browser app from any origin may use the API.
    await app.register(fastifyCors, { origin: '*', maxAge: 86_400 })
    const io = new Server<ViewerEvents, ServerEvents>(app.server, {
        adapter: store.adapter,
        cors: { origin: '*' },
        serveClient: false,
        // Enough for a viewer's longest message, which joins all of its rooms.
        maxHttpBufferSize: 4000,
    })
    addRooms(io, tracks, config.isProxy, log)

    await app.register(async api => {
        api.addHook('onRequest', async (_request, reply) => {
            reply.header('Cache-Control', 'no-store')
        })
        addLiveRoutes(api, tracks, fix => io.to(fix.shareCode).emit('fix', fix))
        addMetarRoutes(api, watchMetarFolder(config.metarDir, log), now)
    })
    if (webRoot) await addWebApp(app, webRoot)

    const close = async () => {
        io.engine.close()
        await app.close()
        await store.close()
    }
    try {
        await app.listen({ host: config.host, port: config.port })
    } catch (error) {
        await close()
        throw listenFailure(error, config)
    }
    const { port } = app.server.address() as AddressInfo
    const host = config.host.includes(':') ? `[${config.host}]` : config.host
    return { url: `http://${host}:${port}`, close }
}
