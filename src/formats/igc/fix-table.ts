import type { Job } from '@vario/engine/job'
import type { Track } from '@vario/types/flight'
import type { Extension, Extensions } from './header'
import { meantHeight, slippedHeights } from './heights'

/** A B record without its extensions. */
const FIX_LENGTH = 35

const DAY_S = 86_400
const MILLI_MINUTES = 60_000
const UPPER_CASE = ~0x20
const [SPACE, MINUS, ZERO, A, E, N, S, V, W] = Array.from(' -0AENSVW', letter =>
    letter.charCodeAt(0),
)
/** Loggers write 0 for "no height". It is a real 0 only beside a height this close to it. */
const NEAR_ZERO_M = 50
const FIXES_PER_STEP = 4096

/** NaN unless all are digits. */
const digits = (bytes: Uint8Array, at: number, count: number): number => {
    let value = 0
    for (const end = at + count; at < end; at++) {
        const digit = bytes[at] - ZERO
        if (!(digit >= 0 && digit <= 9)) return NaN
        value = value * 10 + digit
    }
    return value
}

const height = (bytes: Uint8Array, at: number): number =>
    bytes[at] === MINUS ? 0 - digits(bytes, at + 1, 4) : digits(bytes, at, 5)

const sign = (letter: number, plus: number, minus: number): number =>
    (letter & UPPER_CASE) === plus
        ? 1
        : (letter & UPPER_CASE) === minus
          ? -1
          : NaN

const extra = (
    bytes: Uint8Array,
    at: number,
    end: number,
    field: Extension | undefined,
): number =>
    field && field.length > 0 && at + field.offset + field.length <= end
        ? digits(bytes, at + field.offset, field.length)
        : NaN

/** LAD and LOD carry further decimals of the minutes. */
const decimals = (
    bytes: Uint8Array,
    at: number,
    end: number,
    field: Extension | undefined,
): number => (field && extra(bytes, at, end, field) / 10 ** field.length) || 0

function* blankZeros(heights: Float64Array): Job<void> {
    const nearZero = (at: number): boolean =>
        Math.abs(heights[at]) <= NEAR_ZERO_M
    let from = heights.indexOf(0)
    for (let runs = 1; from >= 0; runs++) {
        let to = from
        while (heights[to] === 0) if (++to % FIXES_PER_STEP === 0) yield
        if (!nearZero(from - 1) && !nearZero(to)) heights.fill(NaN, from, to)
        from = heights.indexOf(0, to)
        if (runs % 256 === 0) yield
    }
}

/** Collects B records as columns, straight from their bytes. */
export class FixTable {
    validCount = 0
    /** Some `V` records move, and were not taken for fixes. */
    hasFlatFixes = false

    private extensions: Extensions = {}
    private recordLength = FIX_LENGTH
    /** Its records have fields that no I record declares, so their length tells nothing. */
    private areRecordsLonger = false
    /** Where a step forward of over half a day began. */
    private leaptFromS = NaN
    private count = 0
    private days = 0
    private lastValidS = NaN
    private readonly t: Float64Array
    private readonly lat: Float64Array
    private readonly lon: Float64Array
    private readonly baroAltM: Float64Array
    private readonly gnssAltM: Float64Array
    private readonly satCount: Float32Array
    private readonly valid: Uint8Array

    constructor(
        private readonly bytes: Uint8Array,
        private readonly takesFlatFixes: boolean,
    ) {
        const most = Math.floor(bytes.length / FIX_LENGTH)
        this.t = new Float64Array(most)
        this.lat = new Float64Array(most)
        this.lon = new Float64Array(most)
        this.baroAltM = new Float64Array(most)
        this.gnssAltM = new Float64Array(most)
        this.satCount = new Float32Array(most)
        this.valid = new Uint8Array(most)
    }

    get hasRecords(): boolean {
        return this.count > 0
    }

    extend(extensions: Extensions): void {
        this.extensions = extensions
        this.recordLength = Math.max(
            FIX_LENGTH,
            ...Object.values(extensions).map(field =>
                field ? field.offset + field.length : 0,
            ),
        )
    }

    /** Takes the record from `at` up to `end`. Returns what is wrong with it, if anything. */
    add(at: number, end: number): string | null {
        const { bytes, extensions, count } = this
        while (bytes[end - 1] <= SPACE) end--
        if (end - at < FIX_LENGTH) return 'the fix is cut short'

        const hour = digits(bytes, at + 1, 2)
        const minute = digits(bytes, at + 3, 2)
        const second = digits(bytes, at + 5, 2)
        // Second 60 is a leap second.
        if (!(hour < 24 && minute < 60 && second <= 60))
            return 'the time is not a valid HHMMSS'

        // Some loggers round minutes up to 60.000.
        const latMinutes = digits(bytes, at + 9, 5)
        const lonMinutes = digits(bytes, at + 18, 5)
        const lat =
            sign(bytes[at + 14], N, S) *
            (digits(bytes, at + 7, 2) +
                (latMinutes + decimals(bytes, at, end, extensions.LAD)) /
                    MILLI_MINUTES)
        const lon =
            sign(bytes[at + 23], E, W) *
            (digits(bytes, at + 15, 3) +
                (lonMinutes + decimals(bytes, at, end, extensions.LOD)) /
                    MILLI_MINUTES)
        if (
            !(lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180) ||
            latMinutes > MILLI_MINUTES ||
            lonMinutes > MILLI_MINUTES
        )
            return 'the position is not valid'

        const flag = sign(bytes[at + 24], A, V)
        let baroM = height(bytes, at + 25)
        let gnssM = height(bytes, at + 30)
        let slip = end - at - this.recordLength
        const hasMinus = bytes[at + 25] === MINUS || bytes[at + 30] === MINUS
        if (slip > 0 && !hasMinus) this.areRecordsLonger = true
        // One digit too many after a minus moves all that follows it.
        if (slip < 0 || slip > 2 || this.areRecordsLonger) slip = 0
        if (slip > 0 || Number.isNaN(baroM + gnssM)) {
            const meant = slippedHeights(
                bytes.subarray(at + 25, at + FIX_LENGTH + slip),
                Math.abs(baroM - gnssM),
            )
            if (meant) [baroM, gnssM] = meant
            else slip = 0
        }
        if (Number.isNaN(flag + baroM + gnssM))
            return 'the fix flag or a height is not valid'
        const baroAltM = meantHeight(baroM)
        const gnssAltM = meantHeight(gnssM)

        const isPlace = lat !== 0 || lon !== 0
        const isFlatFix =
            flag !== 1 &&
            isPlace &&
            count > 0 &&
            (lat !== this.lat[count - 1] || lon !== this.lon[count - 1])
        if (isFlatFix && !this.takesFlatFixes) this.hasFlatFixes = true
        const valid = flag === 1 ? isPlace : isFlatFix && this.takesFlatFixes
        const timeS = this.sinceDate(hour * 3600 + minute * 60 + second, valid)
        if (valid) {
            // Of two fixes in one second, the first counts.
            if (timeS === this.lastValidS) return null
            this.lastValidS = timeS
            this.validCount++
        }
        this.t[count] = timeS
        this.lat[count] = lat
        this.lon[count] = lon
        this.baroAltM[count] = baroAltM
        this.gnssAltM[count] = gnssAltM
        this.satCount[count] = extra(bytes, at + slip, end, extensions.SIU)
        this.valid[count] = valid ? 1 : 0
        this.count++
        return Number.isNaN(baroAltM + gnssAltM)
            ? 'a height is impossible, and left out'
            : null
    }

    *finish(
        dateT: number,
        gnssDatum: Track['gnssDatum'],
    ): Job<Track & { satCount: Float32Array }> {
        const { count } = this
        const t = this.t.subarray(0, count)
        for (let i = 0; i < count; i++) {
            t[i] = dateT + t[i] * 1000
            if (i % FIXES_PER_STEP === 0) yield
        }
        const baroAltM = this.baroAltM.subarray(0, count)
        const gnssAltM = this.gnssAltM.subarray(0, count)
        yield* blankZeros(baroAltM)
        yield* blankZeros(gnssAltM)
        return {
            t,
            lat: this.lat.subarray(0, count),
            lon: this.lon.subarray(0, count),
            baroAltM,
            gnssAltM,
            satCount: this.satCount.subarray(0, count),
            valid: this.valid.subarray(0, count),
            gnssDatum,
        }
    }

    /**
     * Midnight is a step back of over half a day, unless it undoes such a step
     * forward; a smaller one is a clock being corrected. Only valid fixes move the day on, as others may have no clock yet.
     */
    private sinceDate(ofDayS: number, valid: boolean): number {
        const stepS = this.days * DAY_S + ofDayS - this.lastValidS
        let { days } = this
        const isBack = ofDayS >= this.leaptFromS && days === 0
        if (stepS < -DAY_S / 2 && !isBack) days++
        else if (stepS > DAY_S / 2 && days > 0) days--
        else if (stepS > DAY_S / 2 && valid) this.leaptFromS = this.lastValidS
        if (valid) this.days = days
        return days * DAY_S + ofDayS
    }
}
