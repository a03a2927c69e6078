import Copy from './Copy'
import Glyph from './Glyph'
import React from 'react'
import Tappable from './Tappable'
import { StyleSheet, View } from 'react-native'
import { space, touch } from '@vario/theme'

interface ListRowProps {
    title: string
    detail?: string
    icon?: string
    /** At the row's end, outside its own target: a value or a button. Without it, a row that can be pressed has a chevron. */
    end?: React.ReactNode
    onPress?: () => void
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.m },
    main: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.m,
        minHeight: touch.flight,
        paddingLeft: space.m,
        paddingVertical: space.s,
    },
    texts: { flex: 1, paddingRight: space.s },
})

const ListRow: React.FC<ListRowProps> = ({
    title,
    detail,
    icon,
    end,
    onPress,
}) => {
    const Main = onPress ? Tappable : View
    return (
        <View style={styles.row}>
            <Main style={styles.main} onPress={onPress && (() => onPress())}>
                {icon ? <Glyph name={icon} tone="emblem" /> : null}
                <View style={styles.texts}>
                    <Copy variant="strong" numberOfLines={3}>
                        {title}
                    </Copy>
                    {detail ? <Copy variant="caption">{detail}</Copy> : null}
                </View>
                {onPress && !end ? <Glyph name="chevron-right" /> : null}
            </Main>
            {end}
        </View>
    )
}

export default ListRow
