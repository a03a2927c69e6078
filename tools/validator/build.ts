import { existsSync } from 'node:fs'
import { messageOf } from '@vario/utils/errors'
import { readSignatory } from '@vario/formats/igc/signing/key'
import { WINDOWS_32, compileValidator } from './compile'

try {
    if (existsSync('.env')) process.loadEnvFile('.env')
    const signatory = readSignatory({
        key: process.env.EXPO_PUBLIC_SIGNING_KEY,
        maker: process.env.EXPO_PUBLIC_IGC_MAKER,
    })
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
