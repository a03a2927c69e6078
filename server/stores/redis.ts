import type { LiveFix } from '@vario/types/live'
import { RateLimiterRedis } from 'rate-limiter-flexible'
import { createAdapter } from '@socket.io/redis-adapter'
import { messageOf } from '@vario/utils/errors'
import { Redis, type RedisOptions } from 'ioredis'
import { type Store, type Surroundings, TRACK_LIFETIME_MS } from './store'

const PREFIX = 'vario:1'
/** Shorter than the app's own time-out, so that it hears of a failure. */
const TIMEOUT_MS = 5000

/**
 * A track is a sorted set scored by fix time, which lives as long as its latest fix.
 * ARGV: the time up to which fixes have expired, then the time and the text of each fix.
 */
const ADD_FIXES = `
    redis.call('ZREMRANGEBYSCORE', KEYS[1], '-inf', ARGV[1])
    local added = {}
    for i = 2, #ARGV, 2 do
        if redis.call('ZCOUNT', KEYS[1], ARGV[i], ARGV[i]) == 0 then
            redis.call('ZADD', KEYS[1], ARGV[i], ARGV[i + 1])
            added[#added + 1] = ARGV[i + 1]
        end
    end
    local latest = redis.call('ZRANGE', KEYS[1], -1, -1, 'WITHSCORES')[2]
    if latest then redis.call('PEXPIRE', KEYS[1], math.floor(latest - ARGV[1])) end
    return added
`

const connectAll = async (clients: Redis[], host: string): Promise<void> => {
    let cause: NodeJS.ErrnoException | undefined
    for (const client of clients) client.on('error', error => (cause ??= error))
    try {
        await Promise.all(clients.map(client => client.connect()))
    } catch (error) {
        for (const client of clients) client.disconnect()
        throw new Error(
            `Cannot reach Redis at ${host}: ${cause?.code ?? messageOf(cause ?? error)}`,
        )
    }
}

export const openRedisStore = async (
    url: string,
    { now, log }: Surroundings,
): Promise<Store> => {
    const client = (options: RedisOptions) =>
        new Redis(url, {
            lazyConnect: true,
            connectTimeout: TIMEOUT_MS,
            disconnectTimeout: 0,
            ...options,
        })
    // In an outage a request fails at once, and the pilot's app keeps its fixes.
    const redis = client({
        enableOfflineQueue: false,
        commandTimeout: TIMEOUT_MS,
    })
    // The adapter catches no failure of its commands, so these wait an outage out.
    const publisher = client({ maxRetriesPerRequest: null })
    const subscriber = client({ maxRetriesPerRequest: null })
    const clients = [redis, publisher, subscriber]
    // Not the whole URL, which may hold a password.
    const { host } = new URL(url)
    await connectAll(clients, host)
    redis.on('reconnecting', () => log(`Lost Redis at ${host}; trying again`))

    const claimKey = (code: string) => `${PREFIX}:claim:${code}`
    const trackKey = (code: string) => `${PREFIX}:track:${code}`
    const parse = (text: string) => JSON.parse(text) as LiveFix

    return {
        claimOf: code => redis.get(claimKey(code)),
        claim: async (code, secretHash) => {
            await redis.set(claimKey(code), secretHash, 'NX')
            return (await redis.get(claimKey(code))) ?? secretHash
        },
        addFixes: async (code, fixes) => {
            const added = await redis.eval(
                ADD_FIXES,
                1,
                trackKey(code),
                now() - TRACK_LIFETIME_MS,
                ...fixes.flatMap(fix => [fix.t, JSON.stringify(fix)]),
            )
            return (added as string[]).map(parse)
        },
        latestFix: async code => {
            const [latest] = await redis.zrange(trackKey(code), -1, -1)
            return latest ? parse(latest) : null
        },
        counter: options =>
            new RateLimiterRedis({
                ...options,
                storeClient: redis,
                keyPrefix: `${PREFIX}:limit:${options.keyPrefix}`,
            }),
        adapter: createAdapter(publisher, subscriber, { key: PREFIX }),
        close: async () => {
            await Promise.all(
                clients.map(each =>
                    each.status === 'ready' ? each.quit() : each.disconnect(),
                ),
            )
        },
    }
}
