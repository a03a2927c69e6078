import { serverAddressSchema } from './settings'
import { z } from 'zod'
import { CODE_ALPHABET, CODE_LENGTH } from './keys'

/** A pilot to follow. Without a server, it is the viewer's own. */
export interface Invited {
    shareCode: string
    serverUrl?: string
}

const OPENING = 'Follow my flight in Vario Flight, under Tracking.'
/** A field of one line turns the line break into a space, or drops it. */
const CODE_AND_SERVER = /Code: *(\w+?)(?:\s*Server: *(\S+)|\b)/gi

/** What the pilot sends to those who are to follow. */
export const invitation = (
    shareCode: string,
    serverUrl: string | null,
): string =>
    `${OPENING} Code: ${shareCode}` +
    (serverUrl ? `\nServer: ${serverUrl}` : '')

const faultOf = (code: string): string | null => {
    if (code.length !== CODE_LENGTH)
        return `A share code has ${CODE_LENGTH} characters; ${code} has ${code.length}`
    const stranger = [...code].find(each => !CODE_ALPHABET.includes(each))
    return stranger
        ? `Check ${code}: a share code never contains "${stranger}"`
        : null
}

const bareCodes = (text: string): string[] =>
    text
        .toUpperCase()
        .replace(/\b(\w{4})[\s-]+(\w{4})\b/g, '$1$2')
        .split(/[\s,;.]+/)
        .filter(Boolean)

/** Codes as people type or paste them: in any case, perhaps in two groups of four, or in whole invitations. */
export const typedCodesSchema = z
    .string()
    .transform((typed, context): Invited[] => {
        const invited: Invited[] = []
        const faults: (string | null)[] = []
        const rest = typed
            .replaceAll(OPENING, ' ')
            .replace(CODE_AND_SERVER, (_, code: string, address = '') => {
                const { data: serverUrl, error } =
                    serverAddressSchema.safeParse(
                        address.replace(/[.,;]+$/, ''),
                    )
                if (error)
                    faults.push(
                        `The server of ${code} cannot be used. ${error.issues[0].message}`,
                    )
                invited.push({
                    shareCode: code.toUpperCase(),
                    ...(serverUrl && { serverUrl }),
                })
                return ' '
            })
        const bare = bareCodes(rest)
        // Beside an invitation there may be the rest of a chat.
        const isChat = invited.length > 0 && bare.some(faultOf)
        const all = [
            ...(isChat ? [] : bare).map(shareCode => ({ shareCode })),
            ...invited,
        ]
        faults.push(...all.map(each => faultOf(each.shareCode)))
        const fault =
            all.length === 0 ? 'Enter a share code' : faults.find(Boolean)
        if (fault) context.addIssue(fault)
        return [...new Map(all.map(each => [each.shareCode, each])).values()]
    })
