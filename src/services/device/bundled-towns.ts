import { Asset } from 'expo-asset'
import type { InputFile } from '@vario/types/files'
import { openAsset } from './asset-file'

export const openBundledTowns = (): Promise<InputFile> =>
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro finds assets by `require`.
    openAsset(Asset.fromModule(require('../../../assets/towns/towns.bin')))
