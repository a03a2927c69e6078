import { Asset } from 'expo-asset'
import { Platform } from 'react-native'

/** Where the globe's page lies. No network is used: on Android, "download" copies it out of the APK. */
export const locateGlobePage = async (): Promise<string> => {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro finds assets by `require`.
    const asset = Asset.fromModule(require('../../../dist/globe/page.html'))
    if (Platform.OS !== 'web') await asset.downloadAsync()
    return asset.localUri ?? asset.uri
}
