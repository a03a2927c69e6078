import { openInputFile } from '../input-file'
import { readKey } from '@vario/formats/igc/signing/key'
import { readWithinLimit } from '@vario/formats/limits'
import { signatureFault } from '@vario/formats/igc/signing/verify'

export const verify = async (path: string): Promise<void> => {
    const key = readKey(process.env.VARIO_SIGNING_KEY, 'VARIO_SIGNING_KEY')
    const file = await readWithinLimit(await openInputFile(path), 'an IGC file')
    const fault = signatureFault(file, key)
    if (fault) throw new Error(`${path}: ${fault}`)
    console.log(`${path}: the signature holds`)
}
