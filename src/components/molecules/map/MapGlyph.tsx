import HaloText from '@vario/components/atoms/HaloText'
import type { MapSymbol } from '@vario/types/map'
import type { MarkerShape } from '@vario/types/scene'
import React from 'react'
import { useMapColors } from '@vario/theme/map-colors'
import { G, Path } from 'react-native-svg'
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
    /** The bearing that points up on the map. */
    upDeg?: number
}

const disc = (r: number): string =>
    `M${-r} 0a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`

/** Around the position at 0 0. A path inside another cuts a hole. */
const OUTLINES: Record<MapSymbol, string> = {
    pilot: 'M0 -16L12 13L0 7L-12 13Z',
    dot: disc(4),
    turnpoint: disc(7) + disc(3),
    start: 'M0 -8L8 6H-8Z',
    landing: 'M-6 -6H6V6H-6Z',
    target: disc(10) + disc(7) + disc(3),
    core: disc(15) + disc(11) + disc(3.5),
    obstacle: 'M0 -13L7 3H4L0 -5L-4 3H-7Z' + disc(1.5),
    danger: 'M0 -13L13 10H-13ZM-1.5 -5H1.5V3H-1.5ZM-1.5 5H1.5V8H-1.5Z',
    town: disc(3),
    peak: 'M0 -5L5 3H-5Z',
    waypoint: 'M0 -4L4 0L0 4L-4 0Z',
    none: '',
}

/** A label beside its symbol hangs from the nearer end, since its width is only estimated. */
const BESIDE: Partial<
    Record<LabelSide, { x: number; anchor: 'start' | 'end' }>
> = {
    right: { x: LABEL_GAP, anchor: 'start' },
    left: { x: -LABEL_GAP, anchor: 'end' },
}

/** A marker's symbol and label, for both renderers. */
const MapGlyph: React.FC<MapGlyphProps> = ({
    shape,
    x,
    y,
    side,
    upDeg = 0,
}) => {
    const colors = useMapColors()
    const { symbol, headingDeg, label } = shape
    // An arrow with no heading would claim north.
    const outline =
        symbol === 'pilot' && headingDeg === undefined
            ? disc(8)
            : OUTLINES[symbol]
    const place = `translate(${x} ${y})`
    return (
        <>
            {outline !== '' && (
                <Path
                    d={outline}
                    transform={`${place} rotate(${(headingDeg ?? 0) - upDeg})`}
                    fill={shape.color}
                    fillRule="evenodd"
                    stroke={shape.rim ?? colors.ground}
                    strokeWidth={symbol === 'pilot' ? 2 : 1}
                    strokeLinejoin="round"
                />
            )}
            {label && side ? (
                <G transform={place}>
                    <HaloText
                        {...(BESIDE[side] ?? { x: 0 })}
                        y={labelOffset(label, side)[1] + LABEL_SIZE / 3}
                        text={shortLabel(label)}
                        size={LABEL_SIZE}
                        color={shape.isBackground ? shape.color : colors.ink}
                        halo={colors.ground}
                    />
                </G>
            ) : null}
        </>
    )
}

export default React.memo(MapGlyph)
