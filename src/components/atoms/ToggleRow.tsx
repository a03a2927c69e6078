import ListRow from './ListRow'
import React from 'react'
import Tappable from './Tappable'
import { View } from 'react-native'
import { themedStyles } from '@vario/theme'

interface ToggleRowProps {
    title: string
    detail?: string
    icon?: string
    value: boolean
    onChange: (value: boolean) => void
}

// Material's switch, drawn and not mounted: a control inside the row would be a second stop for a screen reader.
const useStyles = themedStyles(palette => ({
    track: {
        width: 52,
        height: 32,
        justifyContent: 'center',
        padding: 2,
        borderRadius: 16,
        borderWidth: 2,
        borderColor: palette.inkSoft,
    },
    trackOn: {
        alignItems: 'flex-end',
        borderColor: palette.accent,
        backgroundColor: palette.accent,
    },
    thumb: {
        width: 16,
        height: 16,
        margin: 4,
        borderRadius: 8,
        backgroundColor: palette.inkSoft,
    },
    thumbOn: {
        width: 24,
        height: 24,
        borderRadius: 12,
        backgroundColor: palette.onFill,
    },
}))

/** An on/off setting. The whole row is its target. */
const ToggleRow: React.FC<ToggleRowProps> = ({ value, onChange, ...row }) => {
    const styles = useStyles()
    return (
        <Tappable
            role="switch"
            aria-label={row.title}
            aria-checked={value}
            onPress={() => onChange(!value)}>
            <ListRow
                {...row}
                end={
                    <View style={[styles.track, value && styles.trackOn]}>
                        <View style={value ? styles.thumbOn : styles.thumb} />
                    </View>
                }
            />
        </Tappable>
    )
}

export default ToggleRow
