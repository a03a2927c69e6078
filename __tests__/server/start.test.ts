import { freePort } from '../support/redis-server'
import { join } from 'node:path'
import { clientOf as keyOf } from '../../server/live/limits'
import { readConfig } from '../../server/config'
import { writeFileSync } from 'node:fs'
import { clientOf, scratchDir, testServer } from '../support/live-server'

describe('settings', () => {
    it('stays on loopback, and out of the package folder, unless told otherwise', () => {
        const config = readConfig({ PORT: '', HOST: ' ' })
        expect(config).toMatchObject({ host: '127.0.0.1', port: 8080 })
        expect(config.dataDir.startsWith(process.cwd())).toBe(false)
    })

    it('lets one client claim 5,000 codes a day, or a raised limit of guesses', () => {
        const claimsWith = (GUESSES_PER_MINUTE?: string) =>
            readConfig({ GUESSES_PER_MINUTE }).claimsPerDay
        expect([undefined, '60', '90000'].map(claimsWith)).toEqual([
            5000, 5000, 90_000,
        ])
    })

    it.each([
        ['PORT', 'abc'],
        ['PORT', '65536'],
        ['PORT', '80.5'],
        ['REDIS_URL', 'localhost:6379'],
        ['TRUST_PROXY', 'true'],
        ['TRUST_PROXY', '1'],
        ['GUESSES_PER_MINUTE', '0'],
    ])('names %s when it is %s', (name, value) => {
        expect(() => readConfig({ [name]: value })).toThrow(
            new RegExp(`^${name}: must .*$`),
        )
    })

    it('names a port in use, an unusable folder and an unreachable Redis', async () => {
        const PORT = new URL((await testServer()).url).port
        await expect(testServer({ PORT })).rejects.toThrow(
            `Port ${PORT} is in use`,
        )
        const file = join(scratchDir(), 'file')
        writeFileSync(file, '')
        await expect(testServer({ DATA_DIR: file })).rejects.toThrow(
            'Cannot use DATA_DIR',
        )
        const host = `127.0.0.1:${await freePort()}`
        await expect(
            testServer({ REDIS_URL: `redis://:password@${host}` }),
        ).rejects.toThrow(
            new Error(`Cannot reach Redis at ${host}: ECONNREFUSED`),
        )
    })
})

describe('clients', () => {
    it('believes no forwarded address by default', async () => {
        const { url } = await testServer({ GUESSES_PER_MINUTE: '1' })
        await clientOf(url, '192.0.2.1').get('/live/AAAAAAAA')
        const next = clientOf(url, '192.0.2.2')
        expect((await next.get('/live/BBBBBBBB')).status).toBe(429)
        expect((await next.view().join('BBBBBBBB')).status).toBe(429)
    })

    it('counts an IPv6 /64 as one, and a mapped IPv4 address as itself', () => {
        expect(keyOf('2001:db8::1')).toBe(keyOf('2001:db8:0:0:ffff::2'))
        expect(keyOf('2001:db8::1')).not.toBe(keyOf('2001:db8:0:1::1'))
        expect(keyOf('::ffff:192.0.2.1')).toBe('192.0.2.1')
    })
})

describe('the browser app', () => {
    const script = `/index-${'a1'.repeat(16)}.js`
    const start = async () => {
        const root = scratchDir()
        writeFileSync(join(root, 'index.html'), '<p>app</p>')
        writeFileSync(join(root, script), 'run();'.repeat(1000))
        const { url } = await testServer({}, root)
        return (path: string, headers = {}) => fetch(url + path, { headers })
    }

    it('answers deep links with its page, and nothing else', async () => {
        const get = await start()
        for (const path of ['/', '/book', '/settings/live?a=b.c']) {
            const page = await get(path)
            expect([page.status, await page.text()]).toEqual([
                200,
                '<p>app</p>',
            ])
            expect(page.headers.get('cache-control')).toBe('no-cache')
        }
        const asPage = { Accept: 'text/html' }
        expect((await get('/globe/a.igc', asPage)).status).toBe(200)
        expect((await get('/live', asPage)).status).toBe(404)
        expect((await get('/missing.js')).status).toBe(404)
    })

    it('compresses its script, and lets it be cached for good', async () => {
        const response = await (await start())(script)
        expect(response.headers.get('content-encoding')).toBe('gzip')
        expect(response.headers.get('cache-control')).toContain('immutable')
        expect(await response.text()).toBe('run();'.repeat(1000))
    })
})
