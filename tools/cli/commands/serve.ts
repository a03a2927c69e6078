// PLACEHOLDER
import Fastify from 'fastify'
import fastifyStatic from '@fastify/static'
import { fileURLToPath } from 'node:url'

export const serve = async (_options: { withApp: boolean }): Promise<void> => {
    const app = Fastify()
    await app.register(fastifyStatic, {
        root: fileURLToPath(new URL('../web', import.meta.url)),
    })
    app.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'))
    console.log(
        await app.listen({
            port: Number(process.env.PORT ?? 8080),
            host: '127.0.0.1',
        }),
    )
}
