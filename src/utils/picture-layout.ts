import type { FlightProfile } from '@vario/types/analysis'
import type { LatLon } from '@vario/types/geo'
import type { Offset } from '@vario/engine/map/projection'
import type { ScoredRoute } from '@vario/types/score'
import { climbColor } from './climb-colors'
import { graphColumns } from '@vario/engine/analysis/graph-columns'
import { pathThrough } from '@vario/engine/map/paths'
import { eastOf, northOf } from '@vario/engine/geo/local-plane'
import { positionOf, spreadIndices } from '@vario/engine/analysis/series'

/** Four to five, the tallest shape that messengers show whole. */
export const PICTURE = { width: 360, height: 450, margin: 20, figuresY: 390 }

const TRACK = { top: 92, bottom: 334 }
const HEIGHTS = 44
const MAX_POINTS = 4000

/** As SVG paths. */
export interface PictureLayout {
    track: { color: string; path: string }[]
    route: string
    takeoff: Offset
    heights: string
}

/** Gives the function that fits `points` into the track's box, north up. */
const fitting = (points: readonly LatLon[]): ((at: LatLon) => Offset) => {
    const origin = points[points.length >> 1]
    const [[west, east], [south, north]] = [eastOf, northOf].map(measure => {
        const metres = points.map(at => measure(origin, at))
        return [Math.min(...metres), Math.max(...metres)]
    })
    const metresPerPoint = Math.max(
        (east - west) / (PICTURE.width - 2 * PICTURE.margin),
        (north - south) / (TRACK.bottom - TRACK.top),
        1,
    )
    return at => [
        PICTURE.width / 2 +
            (eastOf(origin, at) - (west + east) / 2) / metresPerPoint,
        (TRACK.top + TRACK.bottom) / 2 -
            (northOf(origin, at) - (south + north) / 2) / metresPerPoint,
    ]
}

const heightsPath = (profile: FlightProfile): string => {
    const { t, altM } = profile
    if (Number.isNaN(altM[0])) return ''
    const columns = graphColumns(profile, 0, t.length - 1, PICTURE.width)
    const lowM = Math.min(...columns.map(column => column.lowM))
    const spanM = Math.max(...columns.map(column => column.highM - lowM), 1)
    return pathThrough([
        [0, PICTURE.figuresY],
        ...columns.map((column): Offset => [
            (PICTURE.width * (column.t - t[0])) / (t[t.length - 1] - t[0]),
            PICTURE.figuresY - (HEIGHTS * (column.highM - lowM)) / spanM,
        ]),
        [PICTURE.width, PICTURE.figuresY],
    ])
}

export const layOutPicture = (
    profile: FlightProfile,
    route: ScoredRoute | null,
): PictureLayout => {
    const fixes = spreadIndices(profile.t.length, MAX_POINTS)
    const points = fixes.map(fix => positionOf(profile, fix))
    const place = fitting(points)
    const byColor = new Map<string, string>()
    for (let i = 1; i < fixes.length; i++) {
        const color = climbColor(profile.varioMs[fixes[i]])
        byColor.set(
            color,
            (byColor.get(color) ?? '') +
                pathThrough([points[i - 1], points[i]].map(place)),
        )
    }
    const corners = route
        ? [...route.points, ...(route.closing ? [route.points[0]] : [])]
        : []
    return {
        track: Array.from(byColor, ([color, path]) => ({ color, path })),
        route: pathThrough(corners.map(place)),
        takeoff: place(points[0]),
        heights: heightsPath(profile),
    }
}
