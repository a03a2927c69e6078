import { join } from 'node:path'
import { run } from './run'
import { statSync } from 'node:fs'

const HERMESC = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`

/** Bundles the app as a release build does, and compiles it for the phone's engine. */
export const checkBundle = (
    platform: 'android' | 'ios',
    scratch: string,
): string => {
    const bundle = join(scratch, `${platform}.js`)
    const bytecode = join(scratch, `${platform}.hbc`)
    run(
        'npx',
        'expo',
        'export:embed',
        '--platform',
        platform,
        '--dev',
        'false',
        '--minify',
        'false',
        '--entry-file',
        'index.js',
        '--bundle-output',
        bundle,
        '--assets-dest',
        join(scratch, platform),
    )
    run(HERMESC, '-O', '-w', '-emit-binary', '-out', bytecode, bundle)
    return `${(statSync(bytecode).size / 1e6).toFixed(1)} MB of bytecode`
}
