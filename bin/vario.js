#!/usr/bin/env node
const { existsSync } = require('node:fs')
const { join } = require('node:path')

// A checkout builds what the command needs; an installed package ships it built.
if (existsSync(join(__dirname, '../tools/build'))) {
    require('../tools/build/cli').buildCli()
    if (process.argv[2] === 'serve') require('../tools/build/web').buildWeb()
}

import('../dist/cli/index.mjs')
