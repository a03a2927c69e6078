import React from 'react'
import { StyleSheet, Text, type TextProps } from 'react-native'
import { type Tone, typeSize, typeWeight, usePalette } from '@vario/theme'

interface CopyProps extends TextProps {
    variant?: keyof typeof styles
    tone?: Tone
}

const styles = StyleSheet.create({
    caption: { fontSize: typeSize.caption, fontVariant: ['tabular-nums'] },
    label: { fontSize: typeSize.caption, fontWeight: typeWeight.strong },
    body: { fontSize: typeSize.body, fontVariant: ['tabular-nums'] },
    strong: {
        fontSize: typeSize.body,
        fontWeight: typeWeight.strong,
        fontVariant: ['tabular-nums'],
    },
    heading: { fontSize: typeSize.heading, fontWeight: typeWeight.strong },
    title: { fontSize: typeSize.title, fontWeight: typeWeight.heavy },
    figure: {
        fontSize: typeSize.figure,
        fontWeight: typeWeight.strong,
        fontVariant: ['tabular-nums'],
    },
})

const USUAL_TONE: Partial<Record<keyof typeof styles, Tone>> = {
    caption: 'inkSoft',
    label: 'inkSoft',
    heading: 'accent',
    title: 'accent',
}

/** All text outside the instruments. */
const Copy: React.FC<CopyProps> = ({
    variant = 'body',
    tone = USUAL_TONE[variant] ?? 'ink',
    style,
    ...text
}) => {
    const palette = usePalette()
    const role =
        variant === 'heading' || variant === 'title' ? 'heading' : undefined
    return (
        <Text
            role={role}
            {...text}
            style={[styles[variant], { color: palette[tone] }, style]}
        />
    )
}

export default Copy
