import { bytesToHex } from '@noble/hashes/utils.js'
import { makerOf } from '@vario/formats/igc/write'
import { startMac } from './key'
import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js'

/** Class, number, club, site and time zone: what a league may fill in after the flight. No log of ours has them. */
const ADDED_HEADER = /^H[OP](CCL|CID|CLB|SIT|TZN)/

/**
 * Why a file's signature does not hold, or null if it does. The G record is the HMAC-SHA256 of
 * every protected line, each ended with CRLF.
 */
export const signatureFault = (
    file: Uint8Array,
    key: Uint8Array,
): string | null => {
    const maker = makerOf(file)
    if (!maker)
        return 'not a signed IGC file: it does not begin with an A record'
    const lines = latin1toString(file)
        .split(/[\r\n]+/)
        .filter(line =>
            line.startsWith('L')
                ? line.startsWith(`L${maker}`)
                : line !== '' && !ADDED_HEADER.test(line),
        )
    const signature = lines.findIndex(line => line.startsWith('G'))
    if (signature < 0) return 'the file is not signed: it has no G record'
    if (lines.slice(signature).some(line => !line.startsWith('G')))
        return 'the signature does not hold: records follow the G record'
    const signed = lines.slice(0, signature).join('\r\n') + '\r\n'
    const digest = startMac(key).update(latin1fromString(signed)).digest()
    return lines.slice(signature).join() ===
        `G${bytesToHex(digest).toUpperCase()}`
        ? null
        : 'the signature does not hold: the file was changed, or signed with another key'
}
