import type { Asset } from 'expo-asset'
import type { InputFile } from '@vario/types/files'

export const openAsset = async (asset: Asset): Promise<InputFile> => {
    const response = await fetch(asset.uri)
    if (!response.ok)
        throw new Error(`${asset.name} did not load (${response.status})`)
    const bytes = new Uint8Array(await response.arrayBuffer())
    return {
        name: asset.name,
        size: bytes.length,
        read: async (start, end) => bytes.slice(start, end),
    }
}
