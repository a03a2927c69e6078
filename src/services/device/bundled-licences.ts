/* eslint-disable @typescript-eslint/no-require-imports -- Metro finds assets by `require`. */
import { Asset } from 'expo-asset'
import { decodeText } from '@vario/formats/text'
import { openAsset } from './asset-file'

const FILES = {
    geoid: () => require('../../../assets/geoid/LICENSE.md'),
    terrain: () => require('../../../assets/terrain/LICENSE.md'),
    towns: () => require('../../../assets/towns/LICENSE.md'),
    imagery: () => require('../../../assets/globe/LICENSE.md'),
    globe: () => require('../../../node_modules/cesium/LICENSE.md'),
}

export type LicenceName = keyof typeof FILES

/** The credits and licence of something that ships inside the app, as Markdown. */
export const readLicence = async (name: LicenceName): Promise<string> => {
    const file = await openAsset(Asset.fromModule(FILES[name]()))
    return decodeText(await file.read())
}
