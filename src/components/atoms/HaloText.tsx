import React from 'react'
import { SVG_FONT } from '@vario/theme/svg-font'
import { Text } from 'react-native-svg'

interface HaloTextProps {
    x: number
    y: number
    text: string
    color: string
    halo?: string
    size?: number
    anchor?: 'start' | 'middle' | 'end'
    /** The drawing's width: centred text is moved in to stay within it. */
    within?: number
}

/** A bold digit's width, in font sizes, in the widest of the system typefaces. */
const LETTER_WIDTH = 0.68

/** Text in a drawing, with an outline that lifts it off whatever is behind. */
const HaloText: React.FC<HaloTextProps> = ({
    x,
    y,
    text,
    color,
    halo,
    size = 14,
    anchor = 'middle',
    within,
}) => {
    const half = (text.length * size * LETTER_WIDTH) / 2 + 2
    const common = {
        x: within ? Math.max(half, Math.min(within - half, x)) : x,
        y,
        fontSize: size,
        fontFamily: SVG_FONT,
        fontWeight: '700',
        textAnchor: anchor,
    } as const
    return (
        <>
            {halo && (
                <Text
                    {...common}
                    fill={halo}
                    stroke={halo}
                    strokeWidth={3.5}
                    strokeLinejoin="round">
                    {text}
                </Text>
            )}
            <Text {...common} fill={color}>
                {text}
            </Text>
        </>
    )
}

export default HaloText
