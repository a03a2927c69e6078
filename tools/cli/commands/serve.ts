import { fileURLToPath } from 'node:url'
import { readConfig } from '../../../server/config'
import { startServer } from '../../../server'

export const serve = async (options: { withApp: boolean }): Promise<void> => {
    const server = await startServer(readConfig(process.env), {
        // This file runs from dist/cli, beside dist/web.
        webRoot: options.withApp
            ? fileURLToPath(new URL('../web', import.meta.url))
            : undefined,
    })
    console.log(server.url)
    for (const signal of ['SIGINT', 'SIGTERM'])
        process.once(
            signal,
            () => void server.close().finally(() => process.exit()),
        )
}
