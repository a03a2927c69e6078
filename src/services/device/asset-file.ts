import type { Asset } from 'expo-asset'
import type { InputFile } from '@vario/types/files'
import { readRange } from './disk'
import { stat } from '@dr.pogodin/react-native-fs'

/** A file that ships inside the app. No network is used: on Android, "download" copies it out of the APK. */
export const openAsset = async (asset: Asset): Promise<InputFile> => {
    const { localUri, uri } = await asset.downloadAsync()
    const path = decodeURIComponent((localUri ?? uri).replace(/^file:\/\//, ''))
    const { size } = await stat(path)
    return {
        name: asset.name,
        size,
        read: (start = 0, end = size) => readRange(path, start, end),
    }
}
