import { CODE_ALPHABET } from '@vario/formats/live/keys'
import type { LiveFix } from '@vario/types/live'
import { MAX_FOLLOWED } from '@vario/formats/live/messages'
import { gzipSync } from 'node:zlib'
import { join } from 'node:path'
import { clientOf, scratchDir, testServer, until } from '../support/live-server'
import { describeWithRedis, testRedis } from '../support/redis-server'
import { keysFactory, liveFixFactory } from '../../fixtures/live'
import { readFileSync, readdirSync, statSync } from 'node:fs'

const HOUR_MS = 3_600_000
const shared = (fix: LiveFix) => ({ ...fix, t: new Date(fix.t).toISOString() })

const everythingIn = (dir: string) =>
    readdirSync(dir, { recursive: true, encoding: 'utf8' })
        .map(name => join(dir, name))
        .filter(path => statSync(path).isFile())
        .map(path => readFileSync(path, 'latin1'))
        .join()

const contract = (
    newStore: () => Promise<{ env: Record<string, string>; dir: string }>,
) => {
    const start = async (env = {}) =>
        testServer({ ...(await newStore()).env, ...env })
    const keys = keysFactory.build()
    const path = `/live/${keys.shareCode}`

    it('gives the latest fix by fix time, under the code in any case', async () => {
        const server = await start()
        const [older, old, latest] = liveFixFactory.buildList(3)
        expect((await server.get(path)).status).toBe(404)
        await server.post({ ...keys, fixes: [latest, older] })
        await server.post({ ...keys, fixes: [old] })

        const { body } = await server.get(path.toLowerCase())
        expect(body).toEqual({
            ...shared(latest),
            shareCode: keys.shareCode,
            ageS: expect.closeTo((Date.now() - latest.t) / 1000, -2),
        })
    })

    it('sends each new fix once, latest first, and only to its own room', async () => {
        const server = await start()
        const [first, second, third] = liveFixFactory.buildList(3)
        const [viewer, stranger] = [server.view(), server.view()]
        expect((await viewer.join(keys.shareCode)).status).toBe(404)
        await stranger.join('AAAAAAAA')

        const batch = { ...keys, fixes: [first, second, first] }
        expect((await server.post(batch)).body).toEqual({ stored: 2 })
        expect((await server.post(batch)).body).toEqual({ stored: 0 })
        await server.post({ ...keys, fixes: [{ ...second, lat: 1 }, third] })

        await until(() => viewer.fixes.length >= 3)
        expect(viewer.fixes).toMatchObject([second, first, third].map(shared))
        expect(await stranger.join(keys.shareCode)).toMatchObject({
            status: 200,
            body: shared(third),
        })
        expect(stranger.fixes).toEqual([])
    })

    it('gives a code to exactly one of the secrets that race for it', async () => {
        const server = await start()
        const answers = await Promise.all(
            keysFactory.buildList(8, { shareCode: keys.shareCode }).map(each =>
                server.post({
                    ...each,
                    fixes: liveFixFactory.buildList(1),
                }),
            ),
        )
        expect(answers.map(each => each.status).sort()).toEqual([
            200,
            ...Array(7).fill(403),
        ])
    })

    it('ends a track after 48 hours, and never its claim', async () => {
        const server = await start()
        const fix = liveFixFactory.build()
        await server.post({ ...keys, fixes: [fix] })
        server.clock.aheadMs = 46 * HOUR_MS
        expect((await server.get(path)).status).toBe(200)

        server.clock.aheadMs = 48 * HOUR_MS
        expect(await server.get(path)).toEqual(
            await server.get('/live/AAAAAAAA'),
        )
        const fresh = [{ ...fix, t: fix.t + 48 * HOUR_MS }]
        const viewer = keysFactory.build({ shareCode: keys.shareCode })
        expect((await server.post({ ...viewer, fixes: fresh })).status).toBe(
            403,
        )
        expect((await server.post({ ...keys, fixes: fresh })).status).toBe(200)

        // Deleted, not only hidden: with the clock put back, the old fix counts as new.
        await until(async () => {
            server.clock.aheadMs = 48 * HOUR_MS
            await new Promise(resolve => setTimeout(resolve, 1100))
            server.clock.aheadMs = 0
            return (await server.post({ ...keys, fixes: [fix] })).body.stored
        })
    })

    it('keeps fixes and claims over a restart, and only a hash of the secret', async () => {
        const { env, dir } = await newStore()
        const before = await testServer(env)
        const fixes = liveFixFactory.buildList(200)
        await before.post({ ...keys, fixes })
        await before.close()

        const server = await testServer(env)
        expect((await server.get(path)).body).toMatchObject(shared(fixes[199]))
        expect((await server.post({ ...keys, fixes })).body.stored).toBe(0)
        const other = keysFactory.build({ shareCode: keys.shareCode })
        expect((await server.post({ ...other, fixes })).status).toBe(403)
        expect(everythingIn(dir)).toContain(keys.shareCode)
        expect(everythingIn(dir)).not.toContain(keys.writeSecret)
        expect([...before.log, ...server.log]).toEqual([])
    })

    it('limits guesses over reads, writes and sockets together, for that client alone', async () => {
        const server = await start({
            GUESSES_PER_MINUTE: '4',
            TRUST_PROXY: 'loopback',
        })
        await server.post({ ...keys, fixes: liveFixFactory.buildList(1) })
        const guesser = clientOf(server.url, '192.0.2.1')
        const socket = guesser.view()
        const [followed, unseen] = [keys, keysFactory.build()]
        await server.post({ ...unseen, fixes: liveFixFactory.buildList(1) })
        const statuses = async (unknown: string, live: string) => {
            const all = []
            for (const call of [
                () => guesser.get(`/live/${unknown}AAAA`),
                () => socket.join(`${unknown}BBBB`),
                () =>
                    guesser.post({
                        ...keys,
                        writeSecret: unknown.repeat(6),
                        fixes: [],
                    }),
                () =>
                    guesser.post({
                        ...keys,
                        shareCode: `${unknown}CCCC`,
                        fixes: [],
                    }),
                () => guesser.get(`/live/${live}`),
                () => socket.join(live),
            ])
                all.push((await call()).status)
            return all
        }
        const answers = [404, 404, 403, 200, 200, 200]
        expect(await statuses('2222', followed.shareCode)).toEqual(answers)
        for (let again = 0; again < 2; again++)
            expect(await statuses('3333', unseen.shareCode)).toEqual(
                Array(6).fill(429),
            )
        // What it was told before is no guess.
        expect(await statuses('2222', followed.shareCode)).toEqual(answers)

        // A pilot behind the same address still flies, and others still watch.
        expect((await guesser.post({ ...keys, fixes: [] })).status).toBe(200)
        const other = clientOf(server.url, '192.0.2.2')
        expect((await other.get(path)).status).toBe(200)
    })

    it('by default, refuses nothing at a meet of 150 pilots and 300 viewers behind one address', async () => {
        const server = await start()
        const pilots = keysFactory.buildList(150)
        const viewers = Array.from({ length: 300 }, () => server.view())
        const statusesOfTwelveEach = async () => {
            const answers = await Promise.all(
                viewers.flatMap((viewer, first) =>
                    Array.from({ length: 12 }, (_, n) =>
                        viewer.join(pilots[(first + n) % 150].shareCode),
                    ),
                ),
            )
            return new Set(answers.map(each => each.status))
        }
        expect(await statusesOfTwelveEach()).toEqual(new Set([404]))
        const fixes = liveFixFactory.buildList(1)
        expect(
            await Promise.all(
                pilots.map(each => server.post({ ...each, fixes })),
            ),
        ).toEqual(Array(150).fill({ status: 200, body: { stored: 1 } }))
        await until(() => viewers.every(each => each.fixes.length === 12))
        expect((await server.get(`/live/${pilots[0].shareCode}`)).status).toBe(
            200,
        )
    })

    it('by default, makes a guesser wait a month on average for one of 10,000 live codes', async () => {
        const guesser = (await start()).view()
        const answers = await Promise.all(
            keysFactory
                .buildList(2000)
                .map(each => guesser.join(each.shareCode)),
        )
        const perMinute = answers.filter(each => each.status !== 429).length
        const guesses = CODE_ALPHABET.length ** 8 / 10_000
        expect(guesses / perMinute / (24 * 60)).toBeGreaterThan(31)
    })

    it('limits the codes that one client claims for ever in a day, and nothing else with them', async () => {
        const server = await start({
            CLAIMS_PER_DAY: '2',
            TRUST_PROXY: 'loopback',
        })
        const hoarder = clientOf(server.url, '192.0.2.1')
        const fixes = liveFixFactory.buildList(1)
        const [second, third] = keysFactory.buildList(2)
        for (const each of [keys, keys, second])
            expect((await hoarder.post({ ...each, fixes })).status).toBe(200)
        expect(await hoarder.post({ ...third, fixes })).toEqual({
            status: 429,
            body: { error: 'Too many new codes: wait a day' },
        })
        expect((await hoarder.post({ ...keys, fixes })).status).toBe(200)
        expect((await hoarder.get(path)).status).toBe(200)

        const { writeSecret } = keysFactory.build()
        const other = clientOf(server.url, '192.0.2.2')
        expect(
            (await other.post({ ...third, writeSecret, fixes })).status,
        ).toBe(200)
    })

    it('drops only the bad fixes of a batch, and names them', async () => {
        const server = await start()
        const fixes = liveFixFactory.buildList(42)
        fixes[3].t = Date.now() + HOUR_MS
        fixes[20].lat = 91
        expect(await server.post({ ...keys, fixes })).toEqual({
            status: 200,
            body: {
                stored: 40,
                dropped: [
                    'fixes[3].t: lies in the future',
                    expect.stringMatching(/^fixes\[20\]\.lat/),
                ],
            },
        })
        expect((await server.get(path)).body).toMatchObject(shared(fixes[41]))
    })

    it('limits the fixes of one client over all of its codes, and stores none past that', async () => {
        const server = await start({
            FIXES_PER_MINUTE: '200',
            TRUST_PROXY: 'loopback',
        })
        const fixes = liveFixFactory.buildList(101)
        const flooder = clientOf(server.url, '192.0.2.1')
        const first = await flooder.post({ ...keysFactory.build(), fixes })
        expect(first.body).toEqual({ stored: 101 })
        expect(await flooder.post({ ...keys, fixes })).toEqual({
            status: 429,
            body: { error: 'Too many fixes: wait a minute' },
        })
        expect((await flooder.get(path)).status).toBe(404)
        const other = clientOf(server.url, '192.0.2.2')
        expect((await other.post({ ...keys, fixes })).body).toEqual(first.body)
    })

    it('limits the rooms of one socket, and survives malformed events', async () => {
        const viewer = (await start()).view()
        viewer.socket.emit('join')
        viewer.socket.emit('leave', { code: 1 })
        expect((await viewer.join(['AAAAAAAA'])).status).toBe(400)
        const codes = keysFactory.buildList(MAX_FOLLOWED)
        await Promise.all(codes.map(each => viewer.join(each.shareCode)))
        expect((await viewer.join('AAAAAAAA')).status).toBe(413)
        viewer.socket.emit('leave', codes[0].shareCode)
        expect((await viewer.join('AAAAAAAA')).status).toBe(404)
    })

    it('refuses bad batches with the cause, and claims nothing for them', async () => {
        const server = await start()
        const fix = liveFixFactory.build()
        const good = { version: 1, ...keys, t: [fix.t / 1000] }
        const columns = { lat: [0], lon: [0], altM: [null], distKm: [null] }
        const json = (change: object) =>
            gzipSync(JSON.stringify({ ...good, ...columns, ...change }))
        const cases: [Uint8Array | string, number, RegExp][] = [
            ['', 400, /gzip/],
            ['{}', 400, /gzip/],
            [json({}).subarray(0, 40), 400, /gzip/],
            [gzipSync('{'), 400, /JSON/],
            [gzipSync('null'), 400, /object/],
            [json({ version: 2 }), 400, /^version/],
            [json({ shareCode: '../x' }), 400, /^shareCode/],
            [json({ writeSecret: 'short' }), 400, /^writeSecret/],
            [json({ lat: [900_001] }), 400, /^fixes\[0\]\.lat/],
            [json({ lon: [null] }), 400, /^fixes\[0\]\.lon/],
            [json({ altM: [] }), 400, /^fixes\[0\]\.altM/],
            [json({ distKm: [-1] }), 400, /^fixes\[0\]\.distKm/],
            [json({ t: ['1'] }), 400, /^t\[0\]/],
            [json({ t: [fix.t] }), 400, /future/],
            [json({ t: Array(201).fill(1) }), 413, /limit is 200/],
            [new Uint8Array(64_001), 413, /64 kB/],
            [gzipSync(Buffer.alloc(20e6)), 413, /256 kB/],
        ]
        for (const [body, status, cause] of cases) {
            expect(await server.postRaw(body)).toEqual({
                status,
                body: { error: expect.stringMatching(cause) },
            })
        }
        const { writeSecret } = keysFactory.build()
        expect((await server.postRaw(json({ writeSecret }))).status).toBe(200)
        expect((await server.get('/live/short')).status).toBe(400)
        expect((await server.get('/live')).status).toBe(404)
        expect(server.log).toEqual([])
    })
}

describe('the live API on SQLite', () =>
    contract(async () => {
        const dir = scratchDir()
        return { env: { DATA_DIR: dir }, dir }
    }))

describeWithRedis('the live API on Redis', () => {
    contract(async () => {
        const { url, dir } = await testRedis()
        return { env: { REDIS_URL: url }, dir }
    })

    it('delivers a fix posted to one instance to a viewer on another, also after an outage', async () => {
        const redis = await testRedis()
        const one = await testServer({ REDIS_URL: redis.url })
        const other = await testServer({ REDIS_URL: redis.url })
        const keys = keysFactory.build()
        const post = () =>
            one.post({ ...keys, fixes: liveFixFactory.buildList(1) })
        const viewer = other.view()
        await viewer.join(keys.shareCode)
        await post()
        await until(() => viewer.fixes.length === 1)

        await redis.kill()
        expect((await post()).status).toBe(503)
        expect((await viewer.join(keys.shareCode)).status).toBe(503)

        await redis.start()
        const read = () => other.get(`/live/${keys.shareCode}`)
        await until(async () => (await read()).status !== 503)
        expect((await read()).body.t).toBe(viewer.fixes[0].t)
        await until(async () => (await post()) && viewer.fixes.length > 1)
        const log = [...one.log, ...other.log].join()
        expect(log).toContain('Redis')
        expect(log).not.toContain(keys.shareCode)
    })
})
