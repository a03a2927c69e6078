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

/** What one client may do in a minute. Each call counts, and throws once that client has done too much. */
export interface ClientLimits {
    /** Past the limit a right guess is refused too, or the refusal would tell the two apart. */
    guess(address: string, missed: boolean): Promise<void>
    /** Anyone can claim a code, so only this keeps one client from filling the disk. */
    write(address: string, fixes: number): Promise<void>
}

export const limitClients = (
    store: Store,
    { guessesPerMinute, fixesPerMinute }: ServerConfig,
): ClientLimits => {
    const limit = (name: string, perMinute: number) => {
        const counter = store.counter({
            keyPrefix: name,
            points: perMinute,
            duration: 60,
        })
        return async (address: string, points: number) => {
            const client = clientOf(address)
            const count = await (points > 0
                ? counter.penalty(client, points)
                : counter.get(client))
            if (count && count.consumedPoints > perMinute)
                throw new Refusal(429, `Too many ${name}: wait a minute`)
        }
    }
    const guess = limit('unknown codes', guessesPerMinute)
    return {
        guess: (address, missed) => guess(address, missed ? 1 : 0),
        write: limit('fixes', fixesPerMinute),
    }
}
