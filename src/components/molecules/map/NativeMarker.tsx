import MapGlyph from './MapGlyph'
import type { MarkerShape } from '@vario/types/scene'
import Svg from 'react-native-svg'
import { toLatLng } from './NativeShape'
import { useMapColors } from '@vario/theme/map-colors'
import {
    LABEL_GAP,
    LABEL_SIZE,
    type LabelSide,
    labelWidth,
} from '@vario/engine/map/labels'
import { type MapMarker, Marker } from 'react-native-maps'
import React, { useEffect, useRef } from 'react'

interface NativeMarkerProps {
    shape: MarkerShape
    side?: LabelSide
    zIndex: number
}

const MIDDLE = { x: 0.5, y: 0.5 }
const HALF_SYMBOL = 16
const HEADING_STEP = 10

/** The position is the middle of the picture, which is the one anchor that both map providers share. */
const NativeMarker: React.FC<NativeMarkerProps> = ({ shape, side, zIndex }) => {
    const { isDark } = useMapColors()
    const label = side && shape.label
    const x = label ? LABEL_GAP + labelWidth(label) + LABEL_SIZE : HALF_SYMBOL
    const y = label ? LABEL_GAP + 2 * LABEL_SIZE : HALF_SYMBOL
    const turn = Math.round((shape.headingDeg ?? -HEADING_STEP) / HEADING_STEP)
    const look = [shape.symbol, shape.color, label, side, turn, isDark].join()
    const marker = useRef<MapMarker>(null)
    // Android keeps a picture of a marker and does not notice when the drawing changes.
    useEffect(() => marker.current?.redraw(), [look])
    return (
        <Marker
            ref={marker}
            coordinate={toLatLng(shape.at)}
            anchor={MIDDLE}
            tappable={false}
            zIndex={zIndex}>
            <Svg width={2 * x} height={2 * y}>
                <MapGlyph shape={shape} x={x} y={y} side={side} />
            </Svg>
        </Marker>
    )
}

export default React.memo(NativeMarker)
