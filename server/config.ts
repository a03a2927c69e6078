import { BATCH_LIMITS } from '@vario/formats/live/batch'
import { causeOf } from './refusal'
import envPaths from 'env-paths'
import { join } from 'node:path'
import proxyAddr from '@fastify/proxy-addr'
import { z } from 'zod'

export interface ServerConfig {
    host: string
    port: number
    dataDir: string
    metarDir: string
    redisUrl?: string
    /** Whether an address is a proxy whose X-Forwarded-For is to be believed. */
    isProxy: (address: string, hop: number) => boolean
    guessesPerMinute: number
    claimsPerDay: number
    fixesPerMinute: number
}

/** A pilot claims a code once, so this is thirty large meets, and 0.3 MB that never expire. */
const CLAIMS_PER_DAY = 5000

const wholeNumber = (min: number, max: number) => {
    const message = `must be a whole number from ${min} to ${max}`
    return z
        .string()
        .regex(/^\d+$/, message)
        .transform(Number)
        .pipe(z.number().min(min, message).max(max, message))
}

const envSchema = z.object({
    HOST: z.string().default('127.0.0.1'),
    PORT: wholeNumber(0, 65_535).default(8080),
    DATA_DIR: z.string().default(envPaths('vario-flight', { suffix: '' }).data),
    METAR_DIR: z.string().optional(),
    REDIS_URL: z
        .url({
            protocol: /^rediss?$/,
            error: 'must start with redis:// or rediss://',
        })
        .optional(),
    TRUST_PROXY: z
        .string()
        .default('')
        .transform((list, context) => {
            const proxies = list.split(/[\s,]+/).filter(Boolean)
            try {
                // "1" would pass as the address 0.0.0.1, and trust nobody without a word.
                if (!proxies.some(proxy => /^\d+$/.test(proxy)))
                    return proxyAddr.compile(proxies)
            } catch {
                // Named below.
            }
            context.addIssue('must be "loopback", or addresses and subnets')
            return z.NEVER
        }),
    // At this rate it takes 33 days on average to hit one of 10,000 live codes, among 31^8.
    GUESSES_PER_MINUTE: wholeNumber(1, 1_000_000).default(1800),
    CLAIMS_PER_DAY: wholeNumber(1, 100_000_000).optional(),
    // 2,000 pilots at the shortest interval behind one carrier's address, or 60 full offline queues.
    FIXES_PER_MINUTE: wholeNumber(BATCH_LIMITS.fixes, 100_000_000).default(
        12_000,
    ),
})

/** An empty variable counts as unset. */
export const readConfig = (
    env: Record<string, string | undefined>,
): ServerConfig => {
    const { data, error } = envSchema.safeParse(
        Object.fromEntries(
            Object.entries(env).map(([name, value]) => [
                name,
                value?.trim() || undefined,
            ]),
        ),
    )
    if (error) throw new Error(causeOf(error))
    return {
        host: data.HOST,
        port: data.PORT,
        dataDir: data.DATA_DIR,
        metarDir: data.METAR_DIR ?? join(data.DATA_DIR, 'metar'),
        redisUrl: data.REDIS_URL,
        isProxy: data.TRUST_PROXY,
        guessesPerMinute: data.GUESSES_PER_MINUTE,
        // Whoever has raised the guesses for a crowd has raised its claims too.
        claimsPerDay:
            data.CLAIMS_PER_DAY ??
            Math.max(CLAIMS_PER_DAY, data.GUESSES_PER_MINUTE),
        fixesPerMinute: data.FIXES_PER_MINUTE,
    }
}
