import type { Track } from '@vario/types/flight'

/** Loggers step by up to 20 s; a longer silence is a gap. */
export const LONGEST_STEP_S = 30
/** About a millisecond of cleaning on the phone's engine. */
export const ROWS_PER_STEP = 200

/** The same for a pass that only looks whether all is ordinary. */
export const ROWS_PER_GLANCE = 2000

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

/** The index of the first of some rising times that is at or after `t`, or else `high`. */
export const indexFrom = (
    times: ArrayLike<number>,
    t: number,
    low = 0,
    high = times.length,
): number => {
    while (low < high) {
        const middle = (low + high) >> 1
        if (times[middle] < t) low = middle + 1
        else high = middle
    }
    return low
}

export const DAY_MS = 86_400_000

/** The same track, on another day. */
export const daysLater = (track: Track, days: number): Track =>
    days === 0 ? track : { ...track, t: track.t.map(t => t + days * DAY_MS) }

/** The next record from `row` on that is no fix, or that no ordinary step leads to. It gives up after a step's worth of work. */
export const nextOddRow = ({ t, valid }: Track, row: number): number => {
    const end = Math.min(t.length - 1, row + ROWS_PER_GLANCE)
    for (; row < end; row++) {
        const stepMs = t[row] - t[row - 1]
        if (!(stepMs > 0 && stepMs <= LONGEST_STEP_S * 1000 && valid[row]))
            break
    }
    return row
}

/** The fixes of a clean track from one time to another, both included. */
export const trackBetween = (track: Track, fromT: number, toT: number): Track =>
    sliceTrack(track, indexFrom(track.t, fromT), indexFrom(track.t, toT + 1))
