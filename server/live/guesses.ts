import { Refusal } from '../refusal'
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

/**
 * Counts a client's wrong guesses at codes, and throws once there are too many.
 * Then a right guess is refused too, or the refusal would tell the two apart.
 */
export type GuessLimit = (address: string, missed: boolean) => Promise<void>

export const limitGuesses = (store: Store, perMinute: number): GuessLimit => {
    const counter = store.counter({ points: perMinute, duration: 60 })
    return async (address, missed) => {
        const client = clientOf(address)
        const count = await (missed
            ? counter.penalty(client)
            : counter.get(client))
        if (count && count.consumedPoints > perMinute)
            throw new Refusal(429, 'Too many unknown codes: wait a minute')
    }
}
