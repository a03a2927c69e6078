import { hexToBytes } from '@noble/hashes/utils.js'
import { hmac } from '@noble/hashes/hmac.js'
import { sha256 } from '@noble/hashes/sha2.js'

/** What a publisher signs logs with. */
export interface Signatory {
    /** The three letters under which CIVL lists the publisher's validator. */
    maker: string
    key: Uint8Array
}

export type Mac = ReturnType<typeof hmac.create>

export const startMac = (key: Uint8Array): Mac => hmac.create(sha256, key)

/** `name` is the setting's, for the message, which never quotes the key. */
export const readKey = (text: string | undefined, name: string): Uint8Array => {
    const hex = text?.trim()
    if (!hex) throw new Error(`${name} is not set`)
    if (!/^[0-9a-f]{64}$/i.test(hex))
        throw new Error(`${name} must be 64 hex digits`)
    return hexToBytes(hex)
}

const readMaker = (text: string | undefined, name: string): string => {
    const maker = text?.trim().toUpperCase() ?? ''
    // XXX stands for every maker that has no code, so no validator can be listed under it.
    if (!/^X[0-9A-Z]{2}$/.test(maker) || maker === 'XXX')
        throw new Error(
            `${name} must be X and two letters or digits, other than XXX`,
        )
    return maker
}

/** From the two settings in the publisher's `.env`. */
export const readSignatory = ({
    key,
    maker,
}: {
    key?: string
    maker?: string
}): Signatory => ({
    key: readKey(key, 'EXPO_PUBLIC_SIGNING_KEY'),
    maker: readMaker(maker, 'EXPO_PUBLIC_IGC_MAKER'),
})
