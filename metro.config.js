const { execFileSync } = require('node:child_process')
const { getDefaultConfig } = require('expo/metro-config')

// The globe's page is an asset of every bundle, so it is built wherever Metro starts.
execFileSync(process.execPath, [require.resolve('./tools/build/globe')], {
    stdio: ['ignore', 2, 2],
})

const config = getDefaultConfig(__dirname)
// `wasm` is the browser's SQLite; `bin` is bundled data such as terrain, and `md` its licences.
config.resolver.assetExts.push('wasm', 'bin', 'md')

module.exports = config
