import type { TrackPoint } from '@vario/types/flight'

type Heights = Pick<TrackPoint, 'baroAltM' | 'gnssMslM'>

/** How far `now` is above `then`: by pressure, which is steadier, or else by GNSS. The two are never mixed. */
export const heightAbove = (then: Heights, now: Heights): number | null => {
    for (const kind of ['baroAltM', 'gnssMslM'] as const) {
        const [from, to] = [then[kind], now[kind]]
        if (from !== null && to !== null) return to - from
    }
    return null
}
