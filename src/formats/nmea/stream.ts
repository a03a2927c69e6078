import { VARIO_PROTOCOLS, type VarioProtocol } from '@vario/types/external'
import { type VarioSentence, readSentence } from './sentence'

/** NMEA allows 82 characters and some varios send 120. Beyond this it is noise, such as that of a wrong baud rate. */
const MAX_LINE = 256
const CR = 13
const LF = 10

/**
 * PRS has no checksum, so a line that jumps by more than this (about 2.5 m) waits for the next ones to agree with it.
 * At its 50 lines a second no flight moves that far; a smaller error is left to the filter, like noise.
 */
const PRS_JUMP_HPA = 0.3
/** Beyond that, the next line may differ from it by as much as 10 m/s makes in a second, for a device set to send slowly. */
const PRS_SLOW_JUMP_HPA = 1.2

/** A device has stopped sending its best kind of line when this many others come in a row. */
const LINES_TO_FALL_BACK = 12

/** Puts lines together from the fragments that a link delivers, and passes on the readings that can be trusted. */
export class SentenceStream {
    lastLine: string | null = null
    droppedLines = 0

    private pending = ''
    private overlong = false
    private protocol: VarioProtocol | null = null
    private linesPassedOver = 0
    private trustedHpa = NaN
    private previousHpa = NaN
    private previousStepHpa = NaN

    constructor(
        private readonly onSentence: (sentence: VarioSentence) => void,
    ) {}

    push(bytes: Uint8Array): void {
        for (let index = 0; index < bytes.length; index++) {
            const byte = bytes[index]
            if (byte === CR || byte === LF) this.endLine()
            else if (this.pending.length >= MAX_LINE) this.overlong = true
            else
                this.pending +=
                    byte >= 32 && byte < 127 ? String.fromCharCode(byte) : '�'
        }
    }

    /** For a new connection, whose bytes do not continue the old one's. */
    restart(): void {
        this.pending = ''
        this.overlong = false
        this.protocol = null
        this.trustedHpa = this.previousHpa = this.previousStepHpa = NaN
    }

    private endLine(): void {
        const line = this.pending.trim()
        const result = this.overlong ? 'damaged' : readSentence(line)
        this.pending = ''
        this.overlong = false
        if (line !== '') this.lastLine = line
        if (result === 'other') return
        if (result === 'damaged') this.droppedLines++
        else if (
            (result.protocol !== 'PRS' || this.followsOn(result.hPa ?? NaN)) &&
            this.isInUse(result.protocol)
        )
            this.onSentence(result)
    }

    /** Two kinds of line differ by their rounding and delay, so that mixing them would read as jerks. */
    private isInUse(protocol: VarioProtocol): boolean {
        const isWorse =
            this.protocol !== null &&
            VARIO_PROTOCOLS.indexOf(protocol) >
                VARIO_PROTOCOLS.indexOf(this.protocol)
        if (isWorse && ++this.linesPassedOver < LINES_TO_FALL_BACK) return false
        this.protocol = protocol
        this.linesPassedOver = 0
        return true
    }

    private followsOn(hPa: number): boolean {
        const stepHpa = hPa - this.previousHpa
        // Three lines in a straight row are a real change, however far from the last trusted one.
        const inRow =
            Math.abs(stepHpa) <= PRS_SLOW_JUMP_HPA &&
            Math.abs(stepHpa - this.previousStepHpa) <= PRS_JUMP_HPA
        const trusted = inRow || Math.abs(hPa - this.trustedHpa) <= PRS_JUMP_HPA
        if (trusted) this.trustedHpa = hPa
        else if (!Number.isNaN(this.trustedHpa)) this.droppedLines++
        this.previousHpa = hPa
        this.previousStepHpa = stepHpa
        return trusted
    }
}
