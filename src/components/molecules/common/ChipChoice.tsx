import Copy from '@vario/components/atoms/Copy'
import React from 'react'
import Tappable from '@vario/components/atoms/Tappable'
import { View } from 'react-native'
import { corner, space, themedStyles, touch } from '@vario/theme'

interface ChipChoiceProps {
    /** Names the group for a screen reader. */
    label: string
    options: readonly { id: string; name: string }[]
    chosenId: string | null
    onChoose: (id: string) => void
}

const useStyles = themedStyles(palette => ({
    group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
    chip: {
        flexGrow: 1,
        minWidth: '30%',
        maxWidth: '100%',
        minHeight: touch.ground,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: space.m,
        borderRadius: corner.m,
        borderWidth: 1,
        borderColor: palette.inkSoft,
    },
    chosen: { backgroundColor: palette.accent, borderColor: palette.accent },
}))

/** One of a list of named things, too many to stand side by side. */
const ChipChoice: React.FC<ChipChoiceProps> = ({
    label,
    options,
    chosenId,
    onChoose,
}) => {
    const styles = useStyles()
    return (
        <View role="radiogroup" aria-label={label} style={styles.group}>
            {options.map(({ id, name }) => (
                <Tappable
                    key={id}
                    role="radio"
                    aria-checked={id === chosenId}
                    style={[styles.chip, id === chosenId && styles.chosen]}
                    onPress={() => onChoose(id)}>
                    <Copy
                        variant="strong"
                        tone={id === chosenId ? 'onFill' : 'ink'}
                        numberOfLines={1}>
                        {name}
                    </Copy>
                </Tappable>
            ))}
        </View>
    )
}

export default ChipChoice
