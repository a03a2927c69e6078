import { offsetOf } from './projection'
import { type LabelSide, placeLabels } from './labels'
import type {
    MapView,
    MarkerShape,
    RasterShape,
    SceneShape,
    Size,
    VectorShape,
} from '@vario/types/scene'

/** A symbol whose position is this far outside the map, in points, still reaches into it. */
const SYMBOL_REACH = 16

/** Rasters lie lowest and markers on top; otherwise the given order holds. */
export const splitScene = (
    shapes: readonly SceneShape[],
): { drawn: (RasterShape | VectorShape)[]; markers: MarkerShape[] } => ({
    drawn: [
        ...shapes.filter(shape => shape.kind === 'raster'),
        ...shapes.filter(
            shape => shape.kind !== 'raster' && shape.kind !== 'marker',
        ),
    ],
    markers: shapes.filter(shape => shape.kind === 'marker'),
})

/** The markers that can be seen, each with the side for its label if that has room. */
export const markersInView = (
    markers: readonly MarkerShape[],
    view: MapView,
    size: Size,
): { shape: MarkerShape; side?: LabelSide }[] => {
    const seen = markers
        .map(shape => ({ shape, offset: offsetOf(view, shape.at) }))
        .filter(
            ({ offset }) =>
                Math.abs(offset[0]) <= size.width / 2 + SYMBOL_REACH &&
                Math.abs(offset[1]) <= size.height / 2 + SYMBOL_REACH,
        )
    const sides = placeLabels(seen, size)
    return seen.map(({ shape }) => ({ shape, side: sides.get(shape) }))
}
