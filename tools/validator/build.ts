import { existsSync } from 'node:fs'
import { messageOf } from '@vario/utils/errors'
import { WINDOWS_32, compileValidator } from './compile'
import { readKey, readMaker } from '@vario/formats/igc/signing/key'

const KEY = 'EXPO_PUBLIC_SIGNING_KEY'
const MAKER = 'EXPO_PUBLIC_IGC_MAKER'

try {
    if (existsSync('.env')) process.loadEnvFile('.env')
    const signatory = {
        key: readKey(process.env[KEY], KEY),
        maker: readMaker(process.env[MAKER], MAKER),
    }
    const path = `dist/validator/vali-${signatory.maker.toLowerCase()}`
    compileValidator(signatory, `${path}.exe`, WINDOWS_32)
    console.log(`${path}.exe`)
    if (process.platform !== 'win32') {
        compileValidator(signatory, path)
        console.log(path)
    }
} catch (error) {
    console.error(`error: ${messageOf(error)}`)
    process.exitCode = 1
}
