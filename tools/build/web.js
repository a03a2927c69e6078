const { execSync } = require('node:child_process')
const { isStale } = require('./stale')
const { install, root } = require('./install')

/** Exports the browser app into dist/web. */
const buildWeb = () => {
    install()
    const inputs = [
        'App.tsx',
        'index.js',
        'app.json',
        'babel.config.js',
        'src',
        'globe',
        'assets',
        'public',
    ]
    if (!isStale('dist/web/index.html', inputs)) return
    execSync('npx expo export -p web --output-dir dist/web', {
        cwd: root,
        stdio: ['ignore', 2, 2],
        env: {
            ...process.env,
            EXPO_OFFLINE: '1',
            EXPO_NO_TELEMETRY: '1',
            CI: '1',
        },
    })
}

if (require.main === module) buildWeb()

module.exports = { buildWeb }
