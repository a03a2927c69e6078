import Glyph from './Glyph'
import GlyphButton from './GlyphButton'
import React from 'react'
import { TextInput, View } from 'react-native'
import {
    corner,
    space,
    themedStyles,
    touch,
    typeSize,
    usePalette,
} from '@vario/theme'

interface SearchFieldProps {
    label: string
    value: string
    onChange: (text: string) => void
}

const useStyles = themedStyles(palette => ({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.s,
        paddingLeft: space.m,
        borderRadius: corner.m,
        borderWidth: 1,
        borderColor: palette.inkSoft,
        backgroundColor: palette.panel,
    },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: touch.flight,
        paddingHorizontal: space.xs,
        fontSize: typeSize.body,
        color: palette.ink,
    },
}))

/** Paper's Searchbar has two buttons of 40 points, one of them unseen: too small for the waypoint dialog in flight. */
const SearchField: React.FC<SearchFieldProps> = ({
    label,
    value,
    onChange,
}) => {
    const styles = useStyles()
    return (
        <View style={styles.bar}>
            <Glyph name="magnify" />
            <TextInput
                role="searchbox"
                aria-label={label}
                placeholder={label}
                placeholderTextColor={usePalette().inkSoft}
                value={value}
                onChangeText={onChange}
                autoCorrect={false}
                enterKeyHint="search"
                maxFontSizeMultiplier={1.5}
                style={styles.input}
            />
            {value ? (
                <GlyphButton
                    icon="close"
                    label="Clear the search"
                    size="flight"
                    onPress={() => onChange('')}
                />
            ) : null}
        </View>
    )
}

export default SearchField
