import fastifyCompress from '@fastify/compress'
import fastifyStatic from '@fastify/static'
import type { FastifyInstance, FastifyRequest } from 'fastify'

/** The bundler puts a hash of the content into these names. */
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/

/** Whether a path that is no file is one of the app's screens. A missing script or picture is not. */
export const isDeepLink = ({ method, url, headers }: FastifyRequest): boolean =>
    (method === 'GET' || method === 'HEAD') &&
    !/^\/(live|metar)\b/.test(url) &&
    (Boolean(headers.accept?.includes('text/html')) ||
        !/\.\w+$/.test(url.split('?')[0]))

/** Serves the exported browser app from `root`. */
export const addWebApp = async (
    app: FastifyInstance,
    root: string,
): Promise<void> => {
    await app.register(fastifyCompress, {
        // Files are packed on each request, so speed counts for more than size.
        encodings: ['gzip'],
        zlibOptions: { level: 1 },
        customTypes: /^text\/|javascript|json|wasm|font\/ttf/,
        globalDecompression: false,
    })
    await app.register(fastifyStatic, {
        root,
        cacheControl: false,
        setHeaders: (response, path) =>
            response.setHeader(
                'Cache-Control',
                HASHED_NAME.test(path)
                    ? 'public, max-age=31536000, immutable'
                    : 'no-cache',
            ),
    })
}
