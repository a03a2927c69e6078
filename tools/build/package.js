// npm's "prepare": builds what an installed package ships, for `npm pack` and for an install from a git URL.
const { buildCli } = require('./cli')
const { buildWeb } = require('./web')
const { markInstalled } = require('./install')

// After an install, npm itself has just put the packages in place.
if (['ci', 'install'].includes(process.env.npm_command)) markInstalled()
buildCli()
buildWeb()
