import ActionButton from '@vario/components/atoms/ActionButton'
import Copy from '@vario/components/atoms/Copy'
import React from 'react'
import { space } from '@vario/theme'
import { useFinishFlight } from '@vario/hooks/book-actions/use-finish-flight'
import { StyleSheet, View } from 'react-native'

interface CorruptNoticeProps {
    flightId: string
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

/** The way back from Mark corrupt. */
const CorruptNotice: React.FC<CorruptNoticeProps> = ({ flightId }) => {
    const finish = useFinishFlight()
    return (
        <View style={styles.row}>
            <Copy variant="caption" style={styles.text}>
                Marked corrupt, so it does not count.
            </Copy>
            <ActionButton
                kind="plain"
                label="Not corrupt"
                busy={finish.isPending}
                onPress={() => finish.mutate(flightId)}
            />
        </View>
    )
}

export default CorruptNotice
