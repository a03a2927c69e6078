import { Refusal } from '../refusal'
import type { ServerConfig } from '../config'
import type { Store } from '../stores/store'
import ipaddr from 'ipaddr.js'

/** One subscriber holds a whole IPv6 /64, so that counts as one client. */
export const clientOf = (address: string): string => {
    if (!ipaddr.isValid(address)) return 'unknown'
    const ip = ipaddr.process(address)
    return ip instanceof ipaddr.IPv6
        ? ip.parts.slice(0, 4).join(':')
        : ip.toString()
}

/** What one client may do. Each call counts, and throws once that client has done too much. */
export interface ClientLimits {
    /**
     * Past the limit a right guess is refused too, or the refusal would tell the two apart. What the client has lately
     * been told about is no guess, so everyone at a meet may ask for the same codes as often as they like.
     */
    guess(address: string, subject: string, missed: boolean): Promise<void>
    /** Anyone can claim a code and write to it, so only these two keep one client from filling the disk. */
    claim(address: string, codes: number): Promise<void>
    write(address: string, fixes: number): Promise<void>
}

/** Short beside a track's life, so that watching old guesses for a new pilot gains a guesser next to nothing. */
const REMEMBERED_S = 600
const PERIOD_S = { minute: 60, day: 86_400 }

export const limitClients = (
    store: Store,
    { guessesPerMinute, claimsPerDay, fixesPerMinute }: ServerConfig,
): ClientLimits => {
    const limit = (name: string, most: number, per: keyof typeof PERIOD_S) => {
        const counter = store.counter({
            keyPrefix: name,
            points: most,
            duration: PERIOD_S[per],
        })
        return async (address: string, points: number) => {
            const client = clientOf(address)
            const count = await (points > 0
                ? counter.penalty(client, points)
                : counter.get(client))
            if (count && count.consumedPoints > most)
                throw new Refusal(
                    429,
                    `Too many ${name}: wait a ${per}`,
                    Math.ceil(count.msBeforeNext / 1000),
                )
        }
    }
    const countGuess = limit('unknown codes', guessesPerMinute, 'minute')
    const answered = store.counter({
        keyPrefix: 'answered',
        points: 1,
        duration: REMEMBERED_S,
    })
    const admit = async (address: string, key: string, missed: boolean) => {
        if (await answered.get(key)) return
        await countGuess(address, missed ? 1 : 0)
        await answered.penalty(key)
    }
    /** Repeats that arrive together share one verdict. */
    const admitting = new Map<string, Promise<void>>()
    return {
        guess: (address, subject, missed) => {
            const key = `${clientOf(address)} ${subject}`
            const verdict =
                admitting.get(key) ??
                admit(address, key, missed).finally(() => admitting.delete(key))
            admitting.set(key, verdict)
            return verdict
        },
        claim: limit('new codes', claimsPerDay, 'day'),
        write: limit('fixes', fixesPerMinute, 'minute'),
    }
}
