import type { Job } from '@vario/engine/job'
import { bytesToHex } from '@noble/hashes/utils.js'
import { LINE_END, SEAL_FIELD, wholeLines } from '@vario/formats/igc/write'
import { type Mac, startMac } from './key'
import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js'

const [CODE, DIGITS] = SEAL_FIELD
const NO_SEAL = '0'.repeat(DIGITS)
const DECLARES_SEAL = new RegExp(`^I\\d\\d.*${CODE}\r\n`, 'm')
/** A change to any line before these last fixes would need all of their seals guessed. */
const SEALS_CHECKED = 4
/** More than any heading, and than the last fixes. */
const END_BYTES = 2048
/** About a millisecond on the phone's engine. */
const BYTES_PER_STEP = 512

/** Whether one of our logs has been closed with its signature. */
export const endsSigned = (log: Uint8Array): boolean =>
    /\nG.*\r\n$/.test(latin1toString(log.subarray(-END_BYTES)))

/**
 * Signs a log while it is written, so that the signature covers what was recorded and not what
 * is on disk. Each fix ends in a seal: a few digits of the HMAC of everything up to it. Wherever
 * a crash cuts the file, what is left therefore shows whether it is still what the app wrote.
 */
export class LogSigner {
    /** Without `mac`, fixes keep the length that the heading declares, and there is no signature. */
    private constructor(private readonly mac: Mac | null) {}

    static begin(heading: string, key: Uint8Array): LogSigner {
        return new LogSigner(startMac(key).update(latin1fromString(heading)))
    }

    /** For the whole lines of a log that was cut short. Null if it was begun unsigned. */
    static *resume(
        log: Uint8Array,
        key: Uint8Array | null,
    ): Job<LogSigner | null> {
        if (!DECLARES_SEAL.test(latin1toString(log.subarray(0, END_BYTES))))
            return null
        const lastFixes = /(\nB.*\r)+\n$/
            .exec(latin1toString(log.subarray(-END_BYTES)))?.[0]
            .match(/B.*\r\n/g)
            ?.slice(-SEALS_CHECKED)
        if (!key || !lastFixes) return new LogSigner(null)

        const mac = startMac(key)
        const before = log.subarray(0, -lastFixes.join('').length)
        for (let at = 0; at < before.length; at += BYTES_PER_STEP) {
            mac.update(before.subarray(at, at + BYTES_PER_STEP))
            yield
        }
        const signer = new LogSigner(mac)
        const isIntact = lastFixes.every(
            line =>
                line ===
                signer.seal(
                    line.slice(0, -DIGITS - LINE_END.length) + LINE_END,
                ),
        )
        return isIntact ? signer : new LogSigner(null)
    }

    /** Gives a B record its seal. */
    seal(line: string): string {
        const fix = line.slice(0, -LINE_END.length)
        if (!this.mac) return fix + NO_SEAL + LINE_END
        // What a seal covers ends within a line, so it gives away no part of any file's signature.
        const digest = this.mac.update(latin1fromString(fix)).clone().digest()
        const number = parseInt(bytesToHex(digest.subarray(0, 4)), 16)
        const end = (NO_SEAL + number).slice(-DIGITS) + LINE_END
        this.mac.update(latin1fromString(end))
        return fix + end
    }

    /** The G record that ends the log; nothing for one that cannot be vouched for. */
    signature(): string {
        return this.mac
            ? `G${bytesToHex(this.mac.clone().digest()).toUpperCase()}${LINE_END}`
            : ''
    }
}

/** For one of our own logs, byte for byte as it was written. */
export function* signatureHolds(
    log: Uint8Array,
    key: Uint8Array,
): Job<boolean> {
    const signed = wholeLines(log.subarray(0, -1))
    const signer = yield* LogSigner.resume(signed, key)
    return signer?.signature() === latin1toString(log.subarray(signed.length))
}
