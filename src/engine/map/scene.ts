import { FINGER_REACH, type Offset, offsetOf } from './projection'
import { type LabelSide, placeLabels } from './labels'
import type {
    MapView,
    MarkerShape,
    Patch,
    RasterShape,
    SceneShape,
    ShapeGroup,
    SingleShape,
    Size,
    VectorShape,
} from '@vario/types/scene'

/** A symbol whose position is this far outside the map, in points, still reaches into it. */
const SYMBOL_REACH = 16

const singleShapes = (shapes: readonly SceneShape[]): SingleShape[] =>
    shapes.flatMap(shape => (shape.kind === 'group' ? shape.shapes : shape))

/** Rasters lie lowest and markers on top; otherwise the given order holds. */
export const splitScene = (
    scene: readonly SceneShape[],
): { drawn: (RasterShape | VectorShape)[]; markers: MarkerShape[] } => {
    const shapes = singleShapes(scene)
    return {
        drawn: [
            ...shapes.filter(shape => shape.kind === 'raster'),
            ...shapes.filter(
                shape => shape.kind !== 'raster' && shape.kind !== 'marker',
            ),
        ],
        markers: shapes.filter(shape => shape.kind === 'marker'),
    }
}

/** Whether a marker that is `offset` from the map's centre reaches into it, or would after a move of `slack`. */
export const isInSight = (offset: Offset, size: Size, slack = 0): boolean =>
    Math.abs(offset[0]) <= size.width / 2 + SYMBOL_REACH + slack &&
    Math.abs(offset[1]) <= size.height / 2 + SYMBOL_REACH + slack

/** The markers that can be seen, each with the side for its label if that has room. */
export const markersInView = (
    markers: readonly MarkerShape[],
    view: MapView,
    size: Size,
    hidden?: readonly Patch[],
): { shape: MarkerShape; side?: LabelSide }[] => {
    const seen = markers
        .map(shape => ({ shape, offset: offsetOf(view, shape.at) }))
        .filter(({ offset }) => isInSight(offset, size))
    const sides = placeLabels(seen, size, hidden)
    return seen.map(({ shape }) => ({ shape, side: sides.get(shape) }))
}

/** The draggable marker nearest to a finger, if any is within its reach. */
export const markerUnder = (
    shapes: readonly SceneShape[],
    view: MapView,
    finger: Offset,
): MarkerShape | null => {
    let nearest: MarkerShape | null = null
    let least = FINGER_REACH
    for (const shape of splitScene(shapes).markers) {
        if (!shape.draggable) continue
        const [x, y] = offsetOf(view, shape.at)
        const gap = Math.hypot(x - finger[0], y - finger[1])
        if (gap > least) continue
        nearest = shape
        least = gap
    }
    return nearest
}

export interface SceneLayer {
    id: string
    drawn: (RasterShape | VectorShape)[]
    markers: MarkerShape[]
    labelled: MarkerShape[]
}

const layerOf = (id: string, shapes: readonly SceneShape[]): SceneLayer => {
    const { drawn, markers } = splitScene(shapes)
    return {
        id,
        drawn,
        markers,
        labelled: markers.filter(({ label }) => label),
    }
}

const knownLayers = new WeakMap<ShapeGroup, SceneLayer>()

/** A layer for each group, the same object for the same group, and above them one for the shapes that are in none. */
export const layersOf = (scene: readonly SceneShape[]): SceneLayer[] => {
    const layers: SceneLayer[] = []
    const loose: SceneShape[] = []
    for (const shape of scene) {
        if (shape.kind !== 'group') {
            loose.push(shape)
            continue
        }
        const layer = knownLayers.get(shape) ?? layerOf(shape.id, shape.shapes)
        knownLayers.set(shape, layer)
        layers.push(layer)
    }
    if (loose.length > 0) layers.push(layerOf('', loose))
    return layers
}

/** A map may move this far, in points, before its labels are placed anew. */
export const SETTLED_WITHIN = 10

export const isSettled = (last: MapView, view: MapView): boolean =>
    last.metresPerPoint === view.metresPerPoint &&
    last.upDeg === view.upDeg &&
    Math.hypot(...offsetOf(last, view.centre)) <= SETTLED_WITHIN
