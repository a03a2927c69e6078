const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)
// `wasm` is the browser's SQLite; `bin` is bundled data such as terrain.
config.resolver.assetExts.push('wasm', 'bin')

module.exports = config
