import Copy from './Copy'
import React from 'react'
import { StyleSheet, View } from 'react-native'
import { type Tone, corner, usePalette } from '@vario/theme'

interface TagProps {
    label: string
    tone?: Tone
}

const styles = StyleSheet.create({
    tag: {
        flexShrink: 1,
        paddingHorizontal: 6,
        paddingVertical: 1,
        borderRadius: corner.s,
    },
})

/** A small filled badge. */
const Tag: React.FC<TagProps> = ({ label, tone = 'second' }) => (
    <View style={[styles.tag, { backgroundColor: usePalette()[tone] }]}>
        <Copy
            variant="label"
            tone="onFill"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}>
            {label}
        </Copy>
    </View>
)

export default Tag
