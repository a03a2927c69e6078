import type { MapRendererProps } from '@vario/types/scene'
import MapTouches from './MapTouches'
import SvgLayer from './SvgLayer'
import SvgMarkers from './SvgMarkers'
import { gridPath } from '@vario/engine/map/grid'
import { offsetOf } from '@vario/engine/map/projection'
import { placeLabels } from '@vario/engine/map/labels'
import { useMapColors } from '@vario/theme/map-colors'
import { useSteady } from '@vario/hooks/map-view/use-steady'
import React, { useMemo, useRef } from 'react'
import Svg, { G, Path } from 'react-native-svg'
import { isSettled, layersOf } from '@vario/engine/map/scene'

const tenths = (value: number): number => Math.round(value * 10) / 10

/** Draws each layer once for a frame. While the view stays inside it, only two transforms change. */
const SvgMap: React.FC<MapRendererProps> = props => {
    const { shapes, view, frame, size, hidden, interactive, onPress } = props
    const latest = useRef(props)
    latest.current = props
    const colors = useMapColors()
    const grid = useMemo(
        () => <Path d={gridPath(frame)} stroke={colors.grid} fill="none" />,
        [frame, colors],
    )
    const layers = useMemo(() => layersOf(shapes), [shapes])

    const { metresPerPoint, upDeg = 0 } = view
    const origin = useMemo(
        () => ({ centre: frame.centre, metresPerPoint, upDeg }),
        [frame, metresPerPoint, upDeg],
    )
    const settled = useSteady(view, kept => isSettled(kept, view))
    const named = layers.flatMap(layer => layer.labelled)
    const labelled = useSteady(
        named,
        kept =>
            kept.length === named.length &&
            kept.every((shape, i) => shape === named[i]),
    )
    const sides = useMemo(
        () =>
            placeLabels(
                labelled.map(shape => ({
                    shape,
                    offset: offsetOf(settled, shape.at),
                })),
                size,
                hidden,
            ),
        [labelled, settled, size, hidden],
    )

    const at = offsetOf(origin, view.centre)
    const shift = `translate(${tenths(size.width / 2 - at[0])} ${tenths(size.height / 2 - at[1])})`
    const stretch = frame.metresPerPoint / metresPerPoint
    return (
        <>
            <Svg {...size} pointerEvents="none">
                <G transform={`${shift} rotate(${-upDeg}) scale(${stretch})`}>
                    {grid}
                    {layers.map(
                        ({ id, drawn }) =>
                            drawn.length > 0 && (
                                <SvgLayer
                                    key={id}
                                    drawn={drawn}
                                    frame={frame}
                                />
                            ),
                    )}
                </G>
                <G transform={shift}>
                    {layers.map(
                        ({ id, markers }) =>
                            markers.length > 0 && (
                                <SvgMarkers
                                    key={id}
                                    markers={markers}
                                    origin={origin}
                                    settled={settled}
                                    size={size}
                                    sides={sides}
                                />
                            ),
                    )}
                </G>
            </Svg>
            {interactive || onPress ? (
                <MapTouches
                    latest={latest}
                    interactive={interactive}
                    takesTaps={onPress !== undefined}
                />
            ) : null}
        </>
    )
}

export default SvgMap
