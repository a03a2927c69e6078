import type { MapSymbol } from '@vario/types/map'
import type { MarkerShape } from '@vario/types/scene'
import React from 'react'
import { SVG_FONT } from '@vario/theme/svg-font'
import { useMapColors } from '@vario/theme/map-colors'
import { G, Path, Text } from 'react-native-svg'
import {
    LABEL_GAP,
    LABEL_SIZE,
    type LabelSide,
    labelOffset,
    shortLabel,
} from '@vario/engine/map/labels'

interface MapGlyphProps {
    shape: MarkerShape
    x: number
    y: number
    /** Without it, the label is left out. */
    side?: LabelSide
}

const disc = (r: number): string =>
    `M${-r} 0a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`

/** Around the position at 0 0. A path inside another cuts a hole. */
const OUTLINES: Record<MapSymbol, string> = {
    pilot: 'M0 -13L10 11L0 6L-10 11Z',
    dot: disc(4),
    turnpoint: disc(7) + disc(3),
    start: 'M0 -8L8 6H-8Z',
    landing: 'M-6 -6H6V6H-6Z',
    target: disc(10) + disc(7) + disc(3),
    core: disc(11) + disc(7.5),
    obstacle: 'M0 -13L7 3H4L0 -5L-4 3H-7Z' + disc(1.5),
    none: '',
}

/** A marker's symbol and label, for both renderers. */
const MapGlyph: React.FC<MapGlyphProps> = ({ shape, x, y, side }) => {
    const colors = useMapColors()
    const { symbol, headingDeg, label } = shape
    // An arrow with no heading would claim north.
    const outline =
        symbol === 'pilot' && headingDeg === undefined
            ? disc(8)
            : OUTLINES[symbol]
    const isBeside = side === 'right' || side === 'left'
    const text = label &&
        side && {
            x: isBeside ? (side === 'right' ? LABEL_GAP : -LABEL_GAP) : 0,
            y: labelOffset(label, side)[1] + LABEL_SIZE / 3,
            textAnchor: isBeside
                ? side === 'right'
                    ? ('start' as const)
                    : ('end' as const)
                : ('middle' as const),
            fontSize: LABEL_SIZE,
            fontWeight: 'bold',
            fontFamily: SVG_FONT,
            children: shortLabel(label),
        }
    return (
        <G transform={`translate(${x} ${y})`}>
            {outline !== '' && (
                <Path
                    d={outline}
                    transform={`rotate(${headingDeg ?? 0})`}
                    fill={shape.color}
                    fillRule="evenodd"
                    stroke={colors.ground}
                    strokeWidth={symbol === 'pilot' ? 2 : 1}
                    strokeLinejoin="round"
                />
            )}
            {text ? (
                <>
                    <Text
                        {...text}
                        fill={colors.ground}
                        stroke={colors.ground}
                        strokeWidth={3}
                        strokeLinejoin="round"
                    />
                    <Text {...text} fill={colors.ink} />
                </>
            ) : null}
        </G>
    )
}

export default React.memo(MapGlyph)
