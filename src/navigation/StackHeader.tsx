import Copy from '@vario/components/atoms/Copy'
import GlyphButton from '@vario/components/atoms/GlyphButton'
import type { NativeStackHeaderProps } from '@react-navigation/native-stack'
import React from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { space, themedStyles, touch } from '@vario/theme'

interface StackHeaderProps {
    options: Pick<NativeStackHeaderProps['options'], 'title' | 'headerRight'>
    onBack?: () => void
}

const useStyles = themedStyles(palette => ({
    ground: { backgroundColor: palette.ground },
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: touch.flight,
        paddingRight: space.xs,
    },
    title: { flex: 1 },
    indented: { paddingLeft: space.l },
}))

/** One header for every stack and platform. A screen adds buttons with the `headerRight` option. */
const StackHeader: React.FC<StackHeaderProps> = ({ options, onBack }) => {
    const styles = useStyles()
    const { top, left, right } = useSafeAreaInsets()
    return (
        <View
            style={[
                styles.ground,
                { paddingTop: top, paddingLeft: left, paddingRight: right },
            ]}>
            <View style={styles.bar}>
                {onBack ? (
                    <GlyphButton
                        icon="arrow-left"
                        label="Back"
                        size="flight"
                        onPress={onBack}
                    />
                ) : null}
                <Copy
                    variant="title"
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.2}
                    style={[styles.title, !onBack && styles.indented]}>
                    {options.title}
                </Copy>
                {options.headerRight?.({})}
            </View>
        </View>
    )
}

export default StackHeader
