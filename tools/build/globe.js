const fs = require('node:fs')
const path = require('node:path')
const { isStale } = require('./stale')
const { root } = require('./install')

const PAGE = 'dist/globe/page.html'
const INPUTS = [
    'globe',
    'assets/globe',
    'src/engine',
    'src/formats/globe',
    'src/utils',
    'tools/build/globe.js',
]

const DEBUG_CHECKS =
    /\/\/>>includeStart\('debug'[^]*?\/\/>>includeEnd\('debug'\);?/g

/** Decoders for 3D models, which the globe never shows. Some would start WebAssembly on import. */
const UNUSED_DECODERS =
    /^(meshoptimizer|lerc|draco3d|@spz-loader|@cesium\/wasm-splats)/

/** Fits Cesium into one file that starts no worker. */
const cesiumInOnePage = {
    name: 'cesium-in-one-page',
    setup: build => {
        const swap = (filter, file) =>
            build.onResolve({ filter }, () => ({
                path: path.join(root, 'globe/cesium', file),
            }))
        swap(/\/TaskProcessor\.js$/, 'task-processor.js')
        swap(/\/createTaskProcessorWorker\.js$/, 'plain-task.js')
        build.onResolve({ filter: UNUSED_DECODERS }, args => ({
            path: args.path,
            namespace: 'unused',
        }))
        build.onLoad({ filter: /./, namespace: 'unused' }, () => ({
            contents: 'module.exports = {}',
        }))
        // Cesium's own release build drops these too.
        build.onLoad({ filter: /@cesium.engine.Source.*\.js$/ }, args => ({
            contents: fs
                .readFileSync(args.path, 'utf8')
                .replace(DEBUG_CHECKS, ''),
        }))
    },
}

/** Builds the globe's page, with its script and its imagery inside. */
const buildGlobe = async () => {
    if (!isStale(PAGE, INPUTS)) return
    const { outputFiles } = await require('esbuild').build({
        absWorkingDir: root,
        entryPoints: ['globe/main.ts'],
        bundle: true,
        minify: true,
        write: false,
        format: 'iife',
        target: ['chrome90', 'safari16'],
        loader: { '.jpg': 'dataurl' },
        // Cesium works out its files' addresses even where it loads none.
        define: { CESIUM_BASE_URL: '"file:///"', 'import.meta': '{}' },
        plugins: [cesiumInOnePage],
        logLevel: 'error',
    })
    const read = file => fs.readFileSync(path.join(root, file), 'utf8')
    // esbuild escapes `</script`, but not the other text that confuses an HTML parser.
    const script = outputFiles[0].text.replaceAll('<!--', '\\x3c!--')
    const licences = ['node_modules/cesium', 'assets/globe']
        .map(folder => read(`${folder}/LICENSE.md`))
        .join('\n')
        .replaceAll('<', '‹')
    fs.mkdirSync(path.dirname(path.join(root, PAGE)), { recursive: true })
    fs.writeFileSync(
        path.join(root, PAGE),
        read('globe/page.html').replace(
            '<script></script>',
            () =>
                `<script type="text/plain">${licences}</script><script>${script}</script>`,
        ),
    )
}

buildGlobe().catch(error => {
    console.error(error.message)
    process.exitCode = 1
})
