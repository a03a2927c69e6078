import { Asset } from 'expo-asset'
import type { InputFile } from '@vario/types/files'
import { openAsset } from './asset-file'

/** The terrain inside the app: the publisher's region, then the coarse layer with the demo flight's area. */
export const openBundledTerrain = (): Promise<
    [region: InputFile, base: InputFile]
> =>
    Promise.all([
        /* eslint-disable @typescript-eslint/no-require-imports -- Metro finds assets by `require`. */
        openAsset(
            Asset.fromModule(require('../../../assets/terrain/region.bin')),
        ),
        openAsset(
            Asset.fromModule(require('../../../assets/terrain/base.bin')),
        ),
        /* eslint-enable @typescript-eslint/no-require-imports */
    ])
