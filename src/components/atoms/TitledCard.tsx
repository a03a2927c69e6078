import Copy from './Copy'
import React from 'react'
import { View } from 'react-native'
import { corner, space, themedStyles } from '@vario/theme'

interface TitledCardProps extends React.PropsWithChildren {
    title?: string
    hint?: string
    /** For a card of rows, which bring their own padding. */
    flush?: boolean
}

const useStyles = themedStyles(palette => ({
    section: { gap: space.s },
    card: {
        borderRadius: corner.m,
        backgroundColor: palette.panel,
        overflow: 'hidden',
    },
    padded: { padding: space.m, gap: space.m },
}))

/** A titled card. */
const TitledCard: React.FC<TitledCardProps> = ({
    title,
    hint,
    flush,
    children,
}) => {
    const styles = useStyles()
    return (
        <View style={styles.section}>
            {title ? <Copy variant="heading">{title}</Copy> : null}
            <View style={[styles.card, !flush && styles.padded]}>
                {children}
            </View>
            {hint ? <Copy variant="caption">{hint}</Copy> : null}
        </View>
    )
}

export default TitledCard
