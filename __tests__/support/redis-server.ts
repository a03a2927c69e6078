import { once } from 'node:events'
import { type AddressInfo, createServer } from 'node:net'
import { afterThisTest, scratchDir, until } from './live-server'
import { spawn, spawnSync } from 'node:child_process'

const hasRedis = !spawnSync('redis-server', ['--version']).error

/** Skipped without the program, except in CI, where its absence is a failure. */
export const describeWithRedis = (name: string, body: () => void) =>
    hasRedis || process.env.CI === 'true'
        ? describe(name, body)
        : it.skip(`${name} (skipped: redis-server is not installed)`, () => {})

export const freePort = async () => {
    const probe = createServer().listen(0, '127.0.0.1')
    await once(probe, 'listening')
    const { port } = probe.address() as AddressInfo
    await once(probe.close(), 'close')
    return port
}

/** A Redis of the test's own on a free loopback port, set up as the docs advise. */
export const testRedis = async () => {
    if (!hasRedis) throw new Error('redis-server is not installed')
    const port = await freePort()
    const dir = scratchDir()
    const settings = `--bind 127.0.0.1 --port ${port} --appendonly yes --appendfsync always`
    let kill = async () => {}
    const start = async () => {
        const child = spawn('redis-server', settings.split(' '), { cwd: dir })
        const exited = once(child, 'exit')
        kill = async () => {
            child.kill('SIGKILL')
            await exited
        }
        let output = ''
        child.stdout.on('data', chunk => (output += chunk))
        await until(() => output.includes('Ready to accept'))
    }
    afterThisTest(() => kill())
    await start()
    return { url: `redis://127.0.0.1:${port}`, dir, start, kill: () => kill() }
}
