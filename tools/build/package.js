// npm's "prepare": builds what an installed package ships, for `npm pack` and for an install from a git URL.
const { buildCli } = require('./cli')
const { buildWeb } = require('./web')
const { existsSync } = require('node:fs')
const { markInstalled, root } = require('./install')

// After an install, npm itself has just put the packages in place, unless it left out the development ones.
const installing = ['ci', 'install'].includes(process.env.npm_command)
if (installing && existsSync(`${root}/node_modules/esbuild`)) markInstalled()
buildCli()
buildWeb()
