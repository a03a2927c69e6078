import Copy from '@vario/components/atoms/Copy'
import { FIELDS } from './fields'
import Glyph from '@vario/components/atoms/Glyph'
import ListRow from '@vario/components/atoms/ListRow'
import Popup from '@vario/components/atoms/Popup'
import Tappable from '@vario/components/atoms/Tappable'
import { View } from 'react-native'
import React, { useState } from 'react'
import { corner, space, themedStyles, touch } from '@vario/theme'

interface FieldSlotProps {
    /** Says where it is: "Map page, field 2". */
    place: string
    id: string
    onChoose: (id: string) => void
}

const EMPTY = {
    name: 'Empty',
    about: 'Leaves its room to the fields beside it',
}
const OPTIONS = [...Object.entries(FIELDS), ['', EMPTY] as const]

const useStyles = themedStyles(palette => ({
    slot: {
        flexGrow: 1,
        flexBasis: '40%',
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: touch.flight,
        paddingLeft: space.m,
        paddingRight: space.xs,
        borderWidth: 1,
        borderRadius: corner.m,
        borderColor: palette.inkSoft,
    },
    name: { flex: 1, fontSize: 15 },
}))

/** One place for an extra field, which a tap fills from the table. */
const FieldSlot: React.FC<FieldSlotProps> = ({ place, id, onChoose }) => {
    const styles = useStyles()
    const [isOpen, setOpen] = useState(false)
    const { name } = OPTIONS.find(([key]) => key === id)?.[1] ?? EMPTY
    return (
        <>
            <Tappable
                aria-label={`${place}: ${name}`}
                style={styles.slot}
                onPress={() => setOpen(true)}>
                <Copy
                    variant="strong"
                    tone={name === EMPTY.name ? 'inkSoft' : 'ink'}
                    style={styles.name}>
                    {name}
                </Copy>
                <Glyph name="menu-down" />
            </Tappable>
            <Popup
                visible={isOpen}
                title={place}
                onClose={() => setOpen(false)}>
                <View role="radiogroup" aria-label={place}>
                    {OPTIONS.map(([key, option]) => (
                        <Tappable
                            key={key}
                            role="radio"
                            aria-label={option.name}
                            aria-checked={option.name === name}
                            onPress={() => {
                                setOpen(false)
                                onChoose(key)
                            }}>
                            <ListRow
                                icon={
                                    option.name === name
                                        ? 'radiobox-marked'
                                        : 'radiobox-blank'
                                }
                                title={option.name}
                                detail={option.about}
                            />
                        </Tappable>
                    ))}
                </View>
            </Popup>
        </>
    )
}

export default FieldSlot
