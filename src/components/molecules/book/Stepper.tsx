import GlyphButton from '@vario/components/atoms/GlyphButton'
import React from 'react'
import { StyleSheet, View } from 'react-native'

interface StepperProps extends React.PropsWithChildren {
    /** What is stepped through, for a screen reader: "year". */
    noun: string
    /** How far back from the latest. */
    back: number
    count: number
    onChange: (back: number) => void
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
    },
    middle: { flex: 1, alignItems: 'center' },
})

/** Goes back and forth through years or seasons, whose name is its child. */
const Stepper: React.FC<StepperProps> = ({
    noun,
    back,
    count,
    onChange,
    children,
}) => (
    <View style={styles.row}>
        <GlyphButton
            icon="chevron-left"
            label={`Earlier ${noun}`}
            disabled={back === count - 1}
            onPress={() => onChange(back + 1)}
        />
        <View style={styles.middle}>{children}</View>
        <GlyphButton
            icon="chevron-right"
            label={`Later ${noun}`}
            disabled={back === 0}
            onPress={() => onChange(back - 1)}
        />
    </View>
)

export default Stepper
