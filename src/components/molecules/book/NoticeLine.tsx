import ActionButton from '@vario/components/atoms/ActionButton'
import Copy from '@vario/components/atoms/Copy'
import React from 'react'
import { space } from '@vario/theme'
import { StyleSheet, View } from 'react-native'

interface NoticeLineProps {
    text: string
    actionLabel: string
    busy?: boolean
    onPress: () => void
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.s,
        paddingHorizontal: space.l,
    },
    text: { flex: 1 },
})

/** What is amiss with a flight, and the one thing to do about it. */
const NoticeLine: React.FC<NoticeLineProps> = ({
    text,
    actionLabel,
    ...action
}) => (
    <View style={styles.row}>
        <Copy variant="caption" style={styles.text}>
            {text}
        </Copy>
        <ActionButton kind="plain" label={actionLabel} {...action} />
    </View>
)

export default NoticeLine
