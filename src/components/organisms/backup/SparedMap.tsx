import ActionButton from '@vario/components/atoms/ActionButton'
import Copy from '@vario/components/atoms/Copy'
import React from 'react'
import { View } from 'react-native'
import { useSparing } from '@vario/hooks/reads/backup'
import { space, themedStyles } from '@vario/theme'

const useStyles = themedStyles(palette => ({
    notice: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.xs,
        padding: space.xs,
        backgroundColor: palette.panel,
    },
    text: { textAlign: 'center' },
}))

/** Shows its children, unless the battery is nearly flat: then they are not even mounted. */
const SparedMap: React.FC<React.PropsWithChildren> = ({ children }) => {
    const styles = useStyles()
    const [isSparing, stop] = useSparing()
    if (!isSparing) return children
    return (
        <View style={styles.notice}>
            <Copy
                variant="caption"
                tone="ink"
                maxFontSizeMultiplier={1.2}
                style={styles.text}>
                Map off, to spare the battery
            </Copy>
            <ActionButton
                kind="outline"
                size="flight"
                label="Show it"
                onPress={stop}
            />
        </View>
    )
}

export default SparedMap
