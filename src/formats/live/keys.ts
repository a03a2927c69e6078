import type { LiveKeys } from '@vario/types/live'
import { z } from 'zod'

/** Without 0, O, 1, I and L, which are misread on a screen. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ'
const CODE_LENGTH = 8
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

/** What the pilot sends to those who are to follow. */
export const invitation = (
    shareCode: string,
    serverUrl: string | null,
): string =>
    `Follow my flight in Vario Flight, under Tracking. Code: ${shareCode}` +
    (serverUrl ? `\nServer: ${serverUrl}` : '')

export const makeKeys = (randomBytes: RandomBytes): LiveKeys => ({
    shareCode: randomText(CODE_LENGTH, randomBytes),
    writeSecret: randomText(SECRET_LENGTH, randomBytes),
})

const faultOf = (code: string): string | null => {
    if (code.length !== CODE_LENGTH)
        return `A share code has ${CODE_LENGTH} characters; ${code} has ${code.length}`
    const stranger = [...code].find(each => !CODE_ALPHABET.includes(each))
    return stranger
        ? `Check ${code}: a share code never contains "${stranger}"`
        : null
}

/** One or more codes as people type or paste them: in any case, and perhaps in two groups of four. */
export const typedCodesSchema = z
    .string()
    .transform(text => [
        ...new Set(
            text
                .toUpperCase()
                // The whole invitation may have been pasted.
                .replace(/^.*CODE: (\w+)[^]*$/, '$1')
                .replace(/\b(\w{4})[\s-]+(\w{4})\b/g, '$1$2')
                .split(/[\s,;.]+/)
                .filter(Boolean),
        ),
    ])
    .superRefine((codes, context) => {
        const fault =
            codes.length === 0
                ? 'Enter a share code'
                : codes.map(faultOf).find(Boolean)
        if (fault) context.addIssue(fault)
    })
