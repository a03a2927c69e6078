import { Asset } from 'expo-asset'
import { openAsset } from './asset-file'

/** The geoid's grid. As a file it arrives in pieces, between sensor samples; as a module it would stop the vario while it is unpacked. */
export const readGeoidGrid = async (): Promise<Uint8Array> => {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro finds assets by `require`.
    const asset = Asset.fromModule(require('../../../assets/geoid/egm96.bin'))
    return (await openAsset(asset)).read()
}
