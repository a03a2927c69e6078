// Paper's own list lacks its themes, and one unlisted import brings in the whole library.
const paper = require('react-native-paper/lib/mappings.json')

const path = 'lib/module/styles/themes'

module.exports = {
    ...paper,
    mappings: {
        ...paper.mappings,
        MD3DarkTheme: { path, name: 'MD3DarkTheme' },
        MD3LightTheme: { path, name: 'MD3LightTheme' },
    },
}
