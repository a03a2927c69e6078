import { bundleValidator } from './bundle'
import { existsSync } from 'node:fs'
import { messageOf } from '@vario/utils/errors'
import { readSignatory } from '@vario/formats/igc/signing/key'

try {
    if (existsSync('.env')) process.loadEnvFile('.env')
    const signatory = readSignatory({
        key: process.env.EXPO_PUBLIC_SIGNING_KEY,
        maker: process.env.EXPO_PUBLIC_IGC_MAKER,
    })
    console.log(bundleValidator(signatory, 'dist/validator'))
} catch (error) {
    console.error(`error: ${messageOf(error)}`)
    process.exitCode = 1
}
