import type { FixMessage } from '@vario/formats/live/messages'
import type { LiveBatch } from '@vario/types/live'
import { io } from 'socket.io-client'
import { join } from 'node:path'
import { packBatch } from '@vario/formats/live/batch'
import { readConfig } from '../../server/config'
import { startServer } from '../../server'
import { tmpdir } from 'node:os'
import { mkdtempSync, rmSync } from 'node:fs'

const cleanUps: (() => unknown)[] = []

afterEach(async () => {
    for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp()
})

export const afterThisTest = (cleanUp: () => unknown) => cleanUps.push(cleanUp)

export const scratchDir = () => {
    const dir = mkdtempSync(join(tmpdir(), 'vario-server-'))
    afterThisTest(() => rmSync(dir, { recursive: true }))
    return dir
}

/** Waits for a condition, for as long as the test may take. */
export const until = async (isMet: () => unknown) => {
    const deadline = Date.now() + 30_000
    while (!(await isMet())) {
        if (Date.now() > deadline) throw new Error(`Never met: ${isMet}`)
        await new Promise(resolve => setTimeout(resolve, 10))
    }
}

/** A client of a server's API. `from` is the address that a proxy would forward. */
export const clientOf = (url: string, from?: string) => {
    const headers: Record<string, string> = from
        ? { 'X-Forwarded-For': from }
        : {}
    const call = async (path: string, init?: RequestInit) => {
        const response = await fetch(url + path, { headers, ...init })
        return { status: response.status, body: await response.json() }
    }
    const postRaw = (body: Uint8Array | string) =>
        call('/live/fixes', {
            method: 'POST',
            headers: { ...headers, 'Content-Type': 'application/octet-stream' },
            body: body as BodyInit,
        })
    return {
        get: (path: string) => call(path),
        postRaw,
        post: (batch: LiveBatch) => postRaw(packBatch(batch)),
        view: () => {
            const socket = io(url, {
                transports: ['websocket'],
                forceNew: true,
                extraHeaders: headers,
            })
            afterThisTest(() => socket.close())
            const fixes: FixMessage[] = []
            socket.on('fix', fix => fixes.push(fix))
            const join = (code: unknown) => socket.emitWithAck('join', code)
            return { socket, fixes, join }
        },
    }
}

/** The real server on a free loopback port, with a clock that the test can move. */
export const testServer = async (
    env: Record<string, string> = {},
    webRoot?: string,
) => {
    const clock = { aheadMs: 0 }
    const log: string[] = []
    const server = await startServer(
        readConfig({ PORT: '0', DATA_DIR: scratchDir(), ...env }),
        {
            webRoot,
            now: () => Date.now() + clock.aheadMs,
            log: line => log.push(line),
        },
    )
    let closing: Promise<void> | undefined
    const close = () => (closing ??= server.close())
    afterThisTest(close)
    return { ...clientOf(server.url), url: server.url, close, clock, log }
}
