import Copy from './Copy'
import React from 'react'
import Tappable from './Tappable'
import { View } from 'react-native'
import { corner, space, themedStyles, touch } from '@vario/theme'

interface ChoiceProps<Value> {
    /** Names the group for a screen reader. */
    label: string
    options: readonly { value: Value; label: string }[]
    value: Value
    onChange: (value: Value) => void
    size?: keyof typeof touch
}

const useStyles = themedStyles(palette => ({
    group: {
        flexDirection: 'row',
        borderRadius: corner.m,
        borderWidth: 1,
        borderColor: palette.inkSoft,
        overflow: 'hidden',
    },
    option: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: space.xs,
    },
    later: { borderLeftWidth: 1, borderLeftColor: palette.rule },
    chosen: { backgroundColor: palette.accent },
    label: { textAlign: 'center' },
}))

/** One of a few options, side by side. */
const Choice = <Value extends string | number>({
    label,
    options,
    value,
    onChange,
    size = 'ground',
}: ChoiceProps<Value>): React.ReactElement => {
    const styles = useStyles()
    return (
        <View role="radiogroup" aria-label={label} style={styles.group}>
            {options.map((option, index) => (
                <Tappable
                    key={option.value}
                    role="radio"
                    aria-checked={option.value === value}
                    style={[
                        styles.option,
                        { minHeight: touch[size] },
                        index > 0 && styles.later,
                        option.value === value && styles.chosen,
                    ]}
                    onPress={() => onChange(option.value)}>
                    <Copy
                        variant="strong"
                        tone={option.value === value ? 'onFill' : 'ink'}
                        style={styles.label}
                        maxFontSizeMultiplier={1.2}>
                        {option.label}
                    </Copy>
                </Tappable>
            ))}
        </View>
    )
}

export default Choice
