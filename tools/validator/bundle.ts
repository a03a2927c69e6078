import type { Signatory } from '@vario/formats/igc/signing/key'
import { buildSync } from 'esbuild'
import { bytesToHex } from '@noble/hashes/utils.js'
import { join } from 'node:path'
import { writeFileSync } from 'node:fs'

/**
 * Writes the validator into `folder` as one script with the key inside, and beside it the
 * settings that make a single executable application of it. Returns the script's path.
 */
export const bundleValidator = (
    { maker, key }: Signatory,
    folder: string,
): string => {
    const main = `vali-${maker.toLowerCase()}.cjs`
    buildSync({
        entryPoints: [join(__dirname, 'vali.ts')],
        outfile: join(folder, main),
        bundle: true,
        // The only kind of script that a single executable application of Node 20 runs.
        format: 'cjs',
        platform: 'node',
        target: 'node20',
        define: {
            MAKER: JSON.stringify(maker),
            KEY_HEX: JSON.stringify(bytesToHex(key)),
        },
        logLevel: 'silent',
    })
    writeFileSync(
        join(folder, 'sea-config.json'),
        JSON.stringify({
            main,
            output: 'sea-prep.blob',
            // It would be printed after the verdict, which must be the last line.
            disableExperimentalSEAWarning: true,
        }),
    )
    return join(folder, main)
}
