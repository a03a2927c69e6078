import { Icon } from 'react-native-paper'
import React from 'react'
import { type Tone, usePalette } from '@vario/theme'

interface GlyphProps {
    /** A Material Design icon's name. */
    name: string
    size?: number
    tone?: Tone
}

/** A decorative icon: what it stands beside carries the label. */
const Glyph: React.FC<GlyphProps> = ({ name, size = 24, tone = 'inkSoft' }) => (
    <Icon source={name} size={size} color={usePalette()[tone]} />
)

export default Glyph
