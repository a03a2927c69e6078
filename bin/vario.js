#!/usr/bin/env node
const { existsSync, readFileSync } = require('node:fs')
const { basename, join } = require('node:path')
const { Script } = require('node:vm')

const BUNDLES = join(__dirname, '../dist/cli')

// A checkout builds what the command needs; an installed package ships it built.
if (existsSync(join(__dirname, '../tools/build'))) {
    require('../tools/build/cli').buildCli(process.argv[2])
    if (process.argv[2] === 'server')
        require('../tools/build/install').install()
    if (process.argv[2] === 'serve') require('../tools/build/web').buildWeb()
}

/** Runs a bundle of tools/build/cli.js from its bytecode. Another version of Node passes that over, and compiles the source. */
const load = name => {
    const filename = join(BUNDLES, `${name}.js`)
    const cache = join(BUNDLES, `${name}.cache`)
    const module = { exports: {} }
    new Script(readFileSync(filename, 'utf8'), {
        filename,
        cachedData: existsSync(cache) ? readFileSync(cache) : undefined,
    }).runInThisContext()(
        module,
        module.exports,
        id => (id.startsWith('./commands/') ? load(basename(id)) : require(id)),
        filename,
    )
    return module.exports
}

load('index')
