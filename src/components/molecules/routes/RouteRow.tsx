import Glyph from '@vario/components/atoms/Glyph'
import GlyphButton from '@vario/components/atoms/GlyphButton'
import ListRow from '@vario/components/atoms/ListRow'
import React from 'react'
import Tappable from '@vario/components/atoms/Tappable'
import { View } from 'react-native'
import { corner, space, themedStyles } from '@vario/theme'

interface RouteRowProps {
    name: string
    detail: string
    active: boolean
    onChoose: () => void
    onEdit?: () => void
}

const useStyles = themedStyles(palette => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        borderRadius: corner.m,
        backgroundColor: palette.panel,
    },
    choice: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: space.m,
    },
    texts: { flex: 1 },
}))

/** One choice of the active route. */
const RouteRow: React.FC<RouteRowProps> = ({
    name,
    detail,
    active,
    onChoose,
    onEdit,
}) => {
    const styles = useStyles()
    return (
        <View style={styles.row}>
            <Tappable
                role="radio"
                aria-label={name}
                aria-checked={active}
                style={styles.choice}
                onPress={onChoose}>
                <Glyph
                    name={active ? 'radiobox-marked' : 'radiobox-blank'}
                    tone={active ? 'accent' : 'inkSoft'}
                />
                <View style={styles.texts}>
                    <ListRow title={name} detail={detail} />
                </View>
            </Tappable>
            {onEdit ? (
                <GlyphButton
                    icon="pencil"
                    label={`Edit ${name}`}
                    onPress={onEdit}
                />
            ) : null}
        </View>
    )
}

export default RouteRow
