const mappings = require.resolve('./tools/build/paper-mappings')

module.exports = {
    presets: ['babel-preset-expo'],
    // Without it, start-up would run the code of every Paper component, used or not.
    env: {
        production: { plugins: [['react-native-paper/babel', { mappings }]] },
    },
}
