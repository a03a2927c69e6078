import type { LatLon } from '@vario/types/geo'
import zoneAt from '@photostructure/tz-lookup'

/** Making one takes milliseconds. */
const clocks = new Map<string, Intl.DateTimeFormat>()

const clockOf = (timeZone: string): Intl.DateTimeFormat => {
    const clock =
        clocks.get(timeZone) ??
        new Intl.DateTimeFormat('en-US', {
            timeZone,
            hour12: false,
            year: 'numeric',
            month: 'numeric',
            day: 'numeric',
            hour: 'numeric',
            minute: 'numeric',
        })
    clocks.set(timeZone, clock)
    return clock
}

/**
 * How far the clocks at a place were ahead of UTC at a moment. For a zone that is newer than
 * the phone's system it is 0, so that its times are shown as UTC, and marked so.
 */
export const utcOffsetMinAt = ({ lat, lon }: LatLon, t: number): number => {
    let shown: string
    try {
        shown = clockOf(zoneAt(lat, lon)).format(t)
    } catch (error) {
        if (error instanceof RangeError) return 0
        throw error
    }
    const [month, day, year, hour, minute] = shown.split(/\D+/).map(Number)
    const wallT = Date.UTC(year, month - 1, day, hour % 24, minute)
    return Math.round(wallT / 60_000 - Math.floor(t / 60_000))
}
