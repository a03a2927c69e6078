import * as fs from '@dr.pogodin/react-native-fs'
import Share from 'react-native-share'
import anyAscii from 'any-ascii'
import { appendBytes } from './disk'
import type { OutputFile, StreamedFile } from '@vario/types/files'

/** The share sheet on a phone, a download in the browser. */
export const shareFile = async (
    file: OutputFile | StreamedFile,
): Promise<void> => {
    // Android shares only from the cache. The other app may read late, so a copy stays until the next share.
    const folder = `${fs.CachesDirectoryPath}/shared`
    if (await fs.exists(folder)) await fs.unlink(folder)
    await fs.mkdir(folder)
    // The name may hold the pilot's text, and becomes part of a path and an address.
    const path = `${folder}/${anyAscii(file.name).replace(/[^\w.-]+/g, '_')}`
    const append = (bytes: Uint8Array): Promise<void> =>
        appendBytes(path, bytes)
    await ('bytes' in file ? append(file.bytes) : file.writeTo(append))
    await Share.open({
        url: `file://${path}`,
        type: file.mimeType,
        failOnCancel: false,
    })
}
