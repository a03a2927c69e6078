import type { Job } from '@vario/engine/job'
import type { Track } from '@vario/types/flight'
import { metresBetween } from '@vario/engine/geo/sphere'
import { heightFilter, positionFilter } from '@vario/engine/flight/jump-filter'

/** Loggers step by up to 20 s; a longer silence is a gap. */
export const LONGEST_STEP_S = 30

const LONGEST_STEP_MS = LONGEST_STEP_S * 1000
/** Faster than a walk, so that standing through a gap is not taken for a clock jump. */
const MOVING_MS = 4
/** A smaller step back is a fix that was written late or twice. */
const STEP_BACK_MS = 3000
const FIXES_PER_STEP = 200

const isOutOfStep = (stepMs: number): boolean =>
    stepMs > LONGEST_STEP_MS || stepMs < -STEP_BACK_MS

export const blankTrack = (
    length: number,
    gnssDatum: Track['gnssDatum'],
): Track => ({
    t: new Float64Array(length),
    lat: new Float64Array(length),
    lon: new Float64Array(length),
    baroAltM: new Float64Array(length),
    gnssAltM: new Float64Array(length),
    valid: new Uint8Array(length).fill(1),
    gnssDatum,
})

/** The fixes from `from` up to, and without, `to`. It shares the memory of `track`. */
export const sliceTrack = (track: Track, from: number, to: number): Track => ({
    t: track.t.subarray(from, to),
    lat: track.lat.subarray(from, to),
    lon: track.lon.subarray(from, to),
    baroAltM: track.baroAltM.subarray(from, to),
    gnssAltM: track.gnssAltM.subarray(from, to),
    valid: track.valid.subarray(from, to),
    gnssDatum: track.gnssDatum,
})

/** Passes heights through, with NaN for a spike. */
const heightCleaner = (): ((timeS: number, metres: number) => number) => {
    const filter = heightFilter()
    let last = NaN
    return (timeS, metres) =>
        !Number.isNaN(metres) && filter.accepts(timeS, Math.abs(metres - last))
            ? (last = metres)
            : NaN
}

/** Some loggers write one constant value for a height that they cannot measure. */
function* isConstant(heights: Float64Array): Job<boolean> {
    let first = NaN
    for (let i = 0; i < heights.length; i++) {
        if (Number.isNaN(first)) first = heights[i]
        else if (Math.abs(heights[i] - first) > 0) return false
        if (i % (10 * FIXES_PER_STEP) === 0) yield
    }
    return true
}

/** The valid fixes of a log, with times that only rise, clock jumps mended, and no spikes. */
export function* cleanTrack(raw: Track): Job<Track> {
    const { length } = raw.t
    const clean = blankTrack(length, raw.gnssDatum)
    const { t, lat, lon } = clean
    const positions = positionFilter()
    const cleanBaro = heightCleaner()
    const cleanGnss = heightCleaner()
    let count = 0
    let shiftMs = 0
    let lastStepMs = 1000
    let lastStepM = 0

    for (let i = 0; i < length; i++) {
        if (i % FIXES_PER_STEP === 0) yield
        if (!raw.valid[i]) continue
        const last = count - 1
        const movedM = metresBetween(
            lat[last],
            lon[last],
            raw.lat[i],
            raw.lon[i],
        )
        let stepMs = raw.t[i] + shiftMs - t[last]
        if (isOutOfStep(stepMs)) {
            // A time stamp that is wrong on its own is left out.
            if (
                i + 1 < length &&
                !isOutOfStep(raw.t[i + 1] + shiftMs - t[last])
            )
                continue
            // In a true gap a glider gets somewhere; here it has only made its usual step.
            const flewOn =
                raw.valid[i - 1] === 1 &&
                raw.t[i - 1] + shiftMs === t[last] &&
                !(
                    Math.abs(raw.gnssAltM[i] - raw.gnssAltM[i - 1]) > lastStepM
                ) &&
                lastStepMs <= LONGEST_STEP_MS &&
                lastStepM > (MOVING_MS * lastStepMs) / 1000 &&
                movedM < 2 * lastStepM
            if (stepMs < -LONGEST_STEP_MS || flewOn) {
                shiftMs += Math.min(lastStepMs, LONGEST_STEP_MS) - stepMs
                stepMs = raw.t[i] + shiftMs - t[last]
            }
        }
        const timeS = (raw.t[i] + shiftMs) / 1000
        if (stepMs <= 0 || !positions.accepts(timeS, movedM)) continue
        t[count] = raw.t[i] + shiftMs
        lat[count] = raw.lat[i]
        lon[count] = raw.lon[i]
        clean.baroAltM[count] = cleanBaro(timeS, raw.baroAltM[i])
        clean.gnssAltM[count] = cleanGnss(timeS, raw.gnssAltM[i])
        if (count++ > 0) {
            lastStepMs = stepMs
            lastStepM = movedM
        }
    }
    const track = sliceTrack(clean, 0, count)
    const isBaroStuck = yield* isConstant(track.baroAltM)
    if (isBaroStuck !== (yield* isConstant(track.gnssAltM))) {
        const stuck = isBaroStuck ? track.baroAltM : track.gnssAltM
        stuck.fill(NaN)
    }
    return track
}
