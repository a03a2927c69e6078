import { hexToBytes } from '@noble/hashes/utils.js'
import { makerOf } from '@vario/formats/igc/write'
import { messageOf } from '@vario/utils/errors'
import { openInputFile } from '../cli/input-file'
import { readWithinLimit } from '@vario/formats/limits'
import { signatureFault } from '@vario/formats/igc/signing/verify'

/** The bundler puts these in. */
declare const MAKER: string
declare const KEY_HEX: string

/** The states and codes of CIVL's "IGC Vali changes". */
const STATUS = {
    passed: 'PASSED,1',
    failed: 'FAILED,2',
    cannotOpen: 'ERROR,100',
    notOurs: 'ERROR,101',
    aborted: 'ERROR,102',
    crashed: 'ERROR,200',
}

type Verdict = [status: keyof typeof STATUS, message: string]

const validate = async (paths: string[]): Promise<Verdict> => {
    if (paths.length !== 1)
        return ['cannotOpen', `Usage: vali-${MAKER.toLowerCase()} FILE.igc`]
    let file: Uint8Array
    try {
        file = await readWithinLimit(
            await openInputFile(paths[0]),
            'an IGC file',
        )
    } catch (error) {
        return ['cannotOpen', messageOf(error)]
    }
    if (makerOf(file) !== MAKER)
        return ['notOurs', `This is not an IGC file of ${MAKER}`]
    const fault = signatureFault(file, hexToBytes(KEY_HEX))
    return fault
        ? ['failed', `Validation check failed: ${fault}`]
        : ['passed', 'Validation check passed, data indicated as correct']
}

/** The server reads the last line. The exit status is for people's own scripts. */
const report = ([status, message]: Verdict): void => {
    if (process.exitCode !== undefined) return
    process.exitCode = status === 'passed' ? 0 : 1
    console.log(`${message}\nIGCVALI:${STATUS[status]}`)
}

process.once('SIGINT', () => report(['aborted', 'Aborted']))
validate(process.argv.slice(2)).then(report, (error: unknown) =>
    report(['crashed', messageOf(error)]),
)
