import type { Track } from '@vario/types/flight'
import { simplifyTo } from '@vario/engine/geo/simplify'
import { spreadIndices } from '@vario/engine/analysis/series'
import { RAD, wrap180 } from '@vario/engine/geo/sphere'

const BOX = 100
const POINTS = 48
const CANDIDATES = 4 * POINTS

/** An SVG path, centred in a 100 by 100 box with north up. */
export const thumbnailOf = ({ lat, lon }: Track): string => {
    const points = simplifyTo(
        spreadIndices(lat.length, CANDIDATES).map(i => ({
            lat: lat[i],
            lon: lon[i],
        })),
        POINTS,
    )
    const xs = points.map(
        point => wrap180(point.lon - lon[0]) * Math.cos(lat[0] * RAD),
    )
    const ys = points.map(point => -point.lat)
    const span = Math.max(
        ...[xs, ys].map(values => Math.max(...values) - Math.min(...values)),
    )
    if (!(span > 0)) return ''
    const fit = (values: number[]): number[] => {
        const middle = (Math.max(...values) + Math.min(...values)) / 2
        return values.map(value =>
            Math.round(BOX * (0.5 + (value - middle) / span)),
        )
    }
    const downs = fit(ys)
    return fit(xs)
        .map((x, i) => `${i === 0 ? 'M' : 'L'}${x} ${downs[i]}`)
        .join('')
}
