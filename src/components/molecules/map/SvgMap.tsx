import { GestureDetector } from 'react-native-gesture-handler'
import MapGlyph from './MapGlyph'
import type { MapRendererProps } from '@vario/types/scene'
import SvgShape from './SvgShape'
import { gridPath } from '@vario/engine/map/grid'
import { offsetOf } from '@vario/engine/map/projection'
import { useMapColors } from '@vario/theme/map-colors'
import { useMapGestures } from '@vario/hooks/map-view/use-map-gestures'
import { useWheelZoom } from '@vario/hooks/map-view/use-wheel-zoom'
import React, { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { G, Path } from 'react-native-svg'
import { markersInView, splitScene } from '@vario/engine/map/scene'

/** Draws the shapes once for a frame. While the view stays inside it, only two transforms change. */
const SvgMap: React.FC<MapRendererProps> = props => {
    const { shapes, view, frame, size, interactive } = props
    const colors = useMapColors()
    const { gesture, zoomAt } = useMapGestures(props)
    const surface = useWheelZoom(interactive ? zoomAt : null)

    const { drawn, markers } = useMemo(() => splitScene(shapes), [shapes])
    const grid = useMemo(
        () => <Path d={gridPath(frame)} stroke={colors.grid} fill="none" />,
        [frame, colors],
    )
    const layers = useMemo(
        () =>
            drawn.map(shape => (
                <SvgShape key={shape.id} shape={shape} frame={frame} />
            )),
        [drawn, frame],
    )

    const stretch = frame.metresPerPoint / view.metresPerPoint
    const [x, y] = offsetOf(frame, view.centre)
    const shift = `translate(${size.width / 2 - x * stretch} ${size.height / 2 - y * stretch})`
    return (
        <GestureDetector
            gesture={gesture}
            touchAction={interactive ? 'none' : 'auto'}>
            <View
                ref={surface}
                collapsable={false}
                style={StyleSheet.absoluteFill}>
                <Svg {...size} pointerEvents="none">
                    <G transform={`${shift} scale(${stretch})`}>
                        {grid}
                        {layers}
                    </G>
                    <G transform={shift}>
                        {markersInView(markers, view, size).map(marker => {
                            const at = offsetOf(frame, marker.shape.at)
                            return (
                                <MapGlyph
                                    key={marker.shape.id}
                                    {...marker}
                                    x={at[0] * stretch}
                                    y={at[1] * stretch}
                                />
                            )
                        })}
                    </G>
                </Svg>
            </View>
        </GestureDetector>
    )
}

export default SvgMap
