import React from 'react'
import { Searchbar } from 'react-native-paper'
import { corner, themedStyles } from '@vario/theme'

interface SearchFieldProps {
    label: string
    value: string
    onChange: (text: string) => void
}

const useStyles = themedStyles(palette => ({
    bar: {
        borderRadius: corner.m,
        borderWidth: 1,
        borderColor: palette.rule,
        backgroundColor: palette.panel,
    },
    input: { minWidth: 0 },
}))

const SearchField: React.FC<SearchFieldProps> = ({
    label,
    value,
    onChange,
}) => {
    const styles = useStyles()
    return (
        <Searchbar
            placeholder={label}
            accessibilityLabel={label}
            value={value}
            onChangeText={onChange}
            autoCorrect={false}
            style={styles.bar}
            inputStyle={styles.input}
        />
    )
}

export default SearchField
