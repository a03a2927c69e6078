import type { FlightProfile } from '@vario/types/analysis'
import type { Job } from '@vario/engine/job'
import type { LatLon } from '@vario/types/geo'
import { RAD, metresBetween, wrap180 } from '@vario/engine/geo/sphere'

/** Some loggers write a fix a minute. A longer silence is a gap, across which nothing is measured. */
export const GAP_MS = 65_000
/** 360 km/h: beyond a sailplane with a tailwind, so only a false position moves this fast. */
export const MAX_SPEED_MS = 100

/** Visits 0 to `count` − 1, pausing after each `perStep`. The default suits a few dozen operations a visit. */
export function* eachIndex(
    count: number,
    visit: (index: number) => void,
    perStep = 200,
): Job<void> {
    for (let start = 0; start < count; start += perStep) {
        const end = Math.min(count, start + perStep)
        for (let i = start; i < end; i++) visit(i)
        yield
    }
}

/** Sorts `values`. NaN for none. */
export const medianOf = (values: number[]): number =>
    values.sort((a, b) => a - b)[values.length >> 1] ?? NaN

/** The median of the known values within `reach` places of `index`. */
export const medianAround = (
    values: ArrayLike<number>,
    index: number,
    reach: number,
): number => {
    const known: number[] = []
    const last = Math.min(values.length - 1, index + reach)
    for (let i = Math.max(0, index - reach); i <= last; i++)
        if (!Number.isNaN(values[i])) known.push(values[i])
    return medianOf(known)
}

/** Draws straight lines in time across the NaNs, and level ones to both ends. */
export function* fillHoles(t: Float64Array, values: Float64Array): Job<void> {
    let last = -1
    yield* eachIndex(values.length, i => {
        if (Number.isNaN(values[i])) return
        if (last < 0) values.fill(values[i], 0, i)
        else
            for (let hole = last + 1; hole < i; hole++)
                values[hole] =
                    values[last] +
                    ((values[i] - values[last]) * (t[hole] - t[last])) /
                        (t[i] - t[last])
        last = i
    })
    if (last >= 0) values.fill(values[last], last)
}

/** The index of the time nearest to `time`. */
export const indexAtTime = (t: Float64Array, time: number): number => {
    let low = 0
    let high = t.length - 1
    while (high - low > 1) {
        const middle = (low + high) >> 1
        if (t[middle] <= time) low = middle
        else high = middle
    }
    return time - t[low] <= t[high] - time ? low : high
}

type Positions = Pick<FlightProfile, 'lat' | 'lon'>

export const positionOf = ({ lat, lon }: Positions, index: number): LatLon => ({
    lat: lat[index],
    lon: lon[index],
})

export const metresAcross = (
    { lat, lon }: Positions,
    from: number,
    to: number,
): number => metresBetween(lat[from], lon[from], lat[to], lon[to])

/** At most `count` indices below `length`, evenly spread, with both ends. */
export const spreadIndices = (length: number, count: number): number[] => {
    const kept = Math.min(length, count)
    return Array.from({ length: kept }, (_, i) =>
        Math.round((i * (length - 1)) / Math.max(1, kept - 1)),
    )
}

/** The fix from `from` to `to` that lies nearest to a place. */
export const nearestFix = (
    { lat, lon }: Positions,
    place: LatLon,
    from: number,
    to: number,
): number => {
    const shrink = Math.cos(place.lat * RAD)
    let nearest = from
    let least = Infinity
    for (let i = from; i <= to; i++) {
        const east = wrap180(lon[i] - place.lon) * shrink
        const north = lat[i] - place.lat
        if (east * east + north * north >= least) continue
        least = east * east + north * north
        nearest = i
    }
    return nearest
}
