import React from 'react'
import { space } from '@vario/theme'
import { StyleSheet, View } from 'react-native'

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m },
    cell: { flexGrow: 1, flexBasis: 130 },
})

/** Fields or buttons side by side in equal widths, on more lines where they do not fit. */
const FieldRow: React.FC<React.PropsWithChildren> = ({ children }) => (
    <View style={styles.row}>
        {React.Children.map(
            children,
            child => child && <View style={styles.cell}>{child}</View>,
        )}
    </View>
)

export default FieldRow
