import type { Job } from '@vario/engine/job'
import { GAP_MS, eachIndex, fillHoles, medianAround, medianOf } from './series'

/** Pressure heights are used when at least this share of the fixes has one. */
const MIN_BARO_SHARE = 0.9
/** GNSS corrects the barometer by a median over five such blocks: slow enough to shed its noise. */
const OFFSET_BLOCK_MS = 30_000
/** Climb is the mean over ten seconds, since logs give heights in whole metres. */
const HALF_WINDOW_MS = 5000
/** No wing changes its climb by this many m/s between two fixes: the receiver is correcting itself. */
const JOLT_MS = 15
/** Real logs show such a correction fading out over eight to ten seconds. */
const SETTLE_MS = 10_000

/** A barometer that is absent is often logged as one constant value. */
export function* isAlive(heights: Float64Array): Job<boolean> {
    let known = 0
    let first = NaN
    let varies = false
    yield* eachIndex(heights.length, i => {
        if (Number.isNaN(heights[i])) return
        if (known++ === 0) first = heights[i]
        else if (heights[i] !== first) varies = true
    })
    return varies && known >= heights.length * MIN_BARO_SHARE
}

/** What to add to the pressure height for the height above sea level. Zero with no GNSS heights. */
function* seaLevelOffsets(
    t: Float64Array,
    baro: Float64Array,
    gnss: Float64Array,
): Job<Float64Array> {
    const middles: number[] = []
    const medians: number[] = []
    let start = 0
    let block: number[] = []
    yield* eachIndex(t.length, i => {
        if (!Number.isNaN(gnss[i] - baro[i])) block.push(gnss[i] - baro[i])
        if (t[i] - t[start] < OFFSET_BLOCK_MS && i < t.length - 1) return
        if (block.length > 0) {
            middles.push((start + i) >> 1)
            medians.push(medianOf(block))
        }
        start = i + 1
        block = []
    })
    const offsets = new Float64Array(t.length)
    if (medians.length === 0) return offsets
    offsets.fill(NaN)
    yield* eachIndex(medians.length, i => {
        offsets[middles[i]] = medianAround(medians, i, 2)
    })
    yield* fillHoles(t, offsets)
    return offsets
}

/** The heights with NaN where they jolt, and while they settle from that. */
function* steady(t: Float64Array, heights: Float64Array): Job<Float64Array> {
    const kept = heights.slice()
    let last = -1
    let lastRateMs = NaN
    let settledAt = -Infinity
    yield* eachIndex(t.length, i => {
        if (Number.isNaN(heights[i])) return
        const rateMs = ((heights[i] - heights[last]) * 1000) / (t[i] - t[last])
        if (Math.abs(rateMs - lastRateMs) > JOLT_MS)
            settledAt = t[i] + SETTLE_MS
        if (t[i] < settledAt) kept[i] = NaN
        last = i
        lastRateMs = rateMs
    })
    return kept
}

/** No window reaches across a gap or a dropped height, so neither reads as a climb. */
function* climbRates(
    t: Float64Array,
    heights: Float64Array,
): Job<Float64Array> {
    const rates = new Float64Array(t.length)
    const joins = (i: number): boolean =>
        t[i + 1] - t[i] <= GAP_MS && !Number.isNaN(heights[i + 1] - heights[i])
    let from = 0
    let to = 0
    yield* eachIndex(t.length, i => {
        if (i > 0 && !joins(i - 1)) from = i
        while (from < i && t[i] - t[from + 1] >= HALF_WINDOW_MS) from++
        to = Math.max(to, i)
        while (to < t.length - 1 && t[to] - t[i] < HALF_WINDOW_MS && joins(to))
            to++
        const spanMs = t[to] - t[from]
        rates[i] =
            spanMs >= 2 * HALF_WINDOW_MS
                ? ((heights[to] - heights[from]) * 1000) / spanMs
                : NaN
    })
    return rates
}

/** Heights above sea level and climb rates: from the barometer where there is one, with GNSS giving the level. */
export function* soundHeights(
    t: Float64Array,
    baroAltM: Float64Array,
    gnssMslM: Float64Array,
): Job<{ altM: Float64Array; varioMs: Float64Array }> {
    const hasBaro = yield* isAlive(baroAltM)
    const altM = (hasBaro ? baroAltM : gnssMslM).slice()
    const varioMs = yield* climbRates(t, yield* steady(t, altM))
    if (hasBaro) {
        const offsets = yield* seaLevelOffsets(t, altM, gnssMslM)
        yield* eachIndex(t.length, i => {
            altM[i] += offsets[i]
        })
    }
    yield* fillHoles(t, altM)
    return { altM, varioMs }
}
