import type { Signatory } from '@vario/formats/igc/signing/key'
import { bytesToHex } from '@noble/hashes/utils.js'
import { join } from 'node:path'
import { spawnSync } from 'node:child_process'

/** The only kind of program that CIVL's server runs. */
export const WINDOWS_32 = { GOOS: 'windows', GOARCH: '386' }

/** Compiles the validator with the key inside, for this machine or for `target`. */
export const compileValidator = (
    { maker, key }: Signatory,
    outFile: string,
    target = {},
): void => {
    const { error, status, stderr } = spawnSync(
        'go',
        [
            'build',
            '-trimpath',
            `-ldflags=-s -w -X main.maker=${maker} -X main.keyHex=${bytesToHex(key)}`,
            `-o=${outFile}`,
            join(__dirname, 'vali.go'),
        ],
        { env: { ...process.env, CGO_ENABLED: '0', ...target } },
    )
    if (error) throw new Error(`Go could not be run: ${error.message}`)
    if (status !== 0) throw new Error(`Go failed: ${stderr}`)
}
