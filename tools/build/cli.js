const { isStale } = require('./stale')
const { install, root } = require('./install')

/** Bundles the command line and the server into dist/cli, a chunk a command. */
const buildCli = () => {
    install()
    if (!isStale('dist/cli/index.mjs', ['src', 'server', 'tools'])) return
    require('node:fs').rmSync(`${root}/dist/cli`, {
        recursive: true,
        force: true,
    })
    require('esbuild').buildSync({
        absWorkingDir: root,
        entryPoints: ['tools/cli/index.ts'],
        outdir: 'dist/cli',
        outExtension: { '.js': '.mjs' },
        bundle: true,
        splitting: true,
        format: 'esm',
        platform: 'node',
        mainFields: ['module', 'main'],
        target: 'node20',
        // Only the server's libraries are installed with the package. The rest are bundled, which also starts faster.
        external: Object.keys(require('../../package.json').dependencies),
        banner: {
            js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
        },
        logLevel: 'error',
    })
}

if (require.main === module) buildCli()

module.exports = { buildCli }
