import type { LiveKeys } from '@vario/types/live'
import { z } from 'zod'

/** Without 0, O, 1, I and L, which are misread on a screen. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ'
export const CODE_LENGTH = 8
/** 158 bits. */
const SECRET_LENGTH = 32

export const shareCodeSchema = z
    .string()
    .regex(/^[a-z0-9]{8}$/i, 'a share code has 8 letters and digits')
    .toUpperCase()

export const keysSchema = z.object({
    shareCode: shareCodeSchema,
    writeSecret: z
        .string()
        .regex(/^[\w-]{22,128}$/, 'must be 22 to 128 letters and digits'),
})

type RandomBytes = (count: number) => Uint8Array

const randomText = (length: number, randomBytes: RandomBytes): string => {
    const size = CODE_ALPHABET.length
    let text = ''
    while (text.length < length) {
        for (const byte of randomBytes(length - text.length)) {
            // The last, partial round of the alphabet would favour its first characters.
            if (byte < 256 - (256 % size)) text += CODE_ALPHABET[byte % size]
        }
    }
    return text
}

export const makeKeys = (randomBytes: RandomBytes): LiveKeys => ({
    shareCode: randomText(CODE_LENGTH, randomBytes),
    writeSecret: randomText(SECRET_LENGTH, randomBytes),
})
