import { type BoundingBox, clipPolygon, clipPolyline } from 'lineclip'
import type { Bounds, LatLon } from '@vario/types/geo'
import type {
    MapFrame,
    MapView,
    RibbonShape,
    VectorShape,
} from '@vario/types/scene'
import { type Offset, boundsOfView, pointsPerDegree } from './projection'
import { boundsAround, travel, wrap180 } from '@vario/engine/geo/sphere'
import { boundsOf, boundsOverlap } from '@vario/engine/geo/bounds'

/** A step shorter than this, in points, cannot be seen. */
const MIN_STEP = 1
/** A 500 m circle is then true to half a metre. */
const CIRCLE_SIDES = 72

const knownBounds = new WeakMap<VectorShape, Bounds | null>()

export const isInFrame = (shape: VectorShape, frame: MapFrame): boolean => {
    if (!knownBounds.has(shape))
        knownBounds.set(
            shape,
            shape.kind === 'circle'
                ? boundsAround(shape.centre, shape.radiusM)
                : boundsOf(outlineOf(shape)),
        )
    const bounds = knownBounds.get(shape)
    return !!bounds && boundsOverlap(bounds, boundsOfView(frame, frame))
}

/** The points that a shape's stroke runs through. A ring ends where it began. */
export const outlineOf = (shape: VectorShape): readonly LatLon[] => {
    if (shape.kind === 'area') return shape.ring.concat(shape.ring.slice(0, 1))
    if (shape.kind !== 'circle') return shape.points
    return Array.from({ length: CIRCLE_SIDES + 1 }, (_, side) =>
        travel(shape.centre, (side * 360) / CIRCLE_SIDES, shape.radiusM),
    )
}

/** Calls `visit` with each point of a line that is visibly apart from the one before, and with its end. */
const trace = (
    points: readonly LatLon[],
    view: MapView,
    visit: (offset: Offset, index: number) => void,
): void => {
    const [east, north] = pointsPerDegree(view)
    let lastX = Infinity
    let lastY = Infinity
    let lastLon = view.centre.lon
    let x = 0
    for (let i = 0; i < points.length; i++) {
        const { lat, lon } = points[i]
        // Step by step, so that a line never jumps at the date line or on the far side of the earth.
        x += wrap180(lon - lastLon) * east
        lastLon = lon
        const y = (view.centre.lat - lat) * north
        const step = Math.abs(x - lastX) + Math.abs(y - lastY)
        if (step < MIN_STEP && i < points.length - 1) continue
        lastX = x
        lastY = y
        visit([x, y], i)
    }
}

export const project = (points: readonly LatLon[], view: MapView): Offset[] => {
    const offsets: Offset[] = []
    trace(points, view, offset => offsets.push(offset))
    return offsets
}

const tenths = (value: number): number => Math.round(value * 10) / 10

/** SVG path data. */
export const pathThrough = (offsets: readonly Offset[]): string =>
    offsets.length < 2
        ? ''
        : 'M' + offsets.map(at => `${tenths(at[0])} ${tenths(at[1])}`).join('L')

const boxOf = ({ width, height }: MapFrame): BoundingBox => [
    -width / 2,
    -height / 2,
    width / 2,
    height / 2,
]

/** Paths are cut to the frame: close up, a dashed border would otherwise be a million points long. */
export const strokePath = (offsets: Offset[], frame: MapFrame): string =>
    offsets.length < 2
        ? ''
        : clipPolyline(offsets, boxOf(frame)).map(pathThrough).join('')

export const fillPath = (offsets: Offset[], frame: MapFrame): string =>
    offsets.length < 3 ? '' : pathThrough(clipPolygon(offsets, boxOf(frame)))

export interface RibbonPath {
    color: string
    width: number
    path: string
}

/** One path for each look of a ribbon: the wider ones last, and of one width the rarest, so that short climbs are not covered. */
export const ribbonPaths = (
    {
        points,
        colors,
        width,
        widths,
    }: Pick<RibbonShape, 'points' | 'colors' | 'width' | 'widths'>,
    frame: MapFrame,
): RibbonPath[] => {
    const runs: { color: string; width: number; offsets: Offset[] }[] = []
    let last: Offset | null = null
    trace(points, frame, (offset, i) => {
        const run = runs[runs.length - 1]
        const wide = widths?.[i] ?? width
        if (run?.color === colors[i] && run.width === wide)
            run.offsets.push(offset)
        else if (last)
            runs.push({
                color: colors[i],
                width: wide,
                offsets: [last, offset],
            })
        last = offset
    })
    const paths: RibbonPath[] = []
    for (const run of runs) {
        const path = strokePath(run.offsets, frame)
        const same = paths.find(
            each => each.color === run.color && each.width === run.width,
        )
        if (same) same.path += path
        else paths.push({ color: run.color, width: run.width, path })
    }
    return paths.sort(
        (a, b) => a.width - b.width || b.path.length - a.path.length,
    )
}

/** A ribbon's stretches of one width, as ranges of its points. Each begins with the last point of the one before. */
export const evenPieces = ({
    points,
    width,
    widths,
}: RibbonShape): { from: number; to: number; width: number }[] => {
    if (!widths) return [{ from: 0, to: points.length, width }]
    const pieces: ReturnType<typeof evenPieces> = []
    for (let i = 1; i < points.length; i++) {
        const last = pieces[pieces.length - 1]
        if (last?.width === widths[i]) last.to = i + 1
        else pieces.push({ from: i - 1, to: i + 1, width: widths[i] })
    }
    return pieces
}
