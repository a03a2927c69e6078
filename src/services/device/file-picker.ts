import type { InputFile } from '@vario/types/files'
import { readRange } from './disk'
import { stat } from '@dr.pogodin/react-native-fs'
import {
    type DocumentPickerResponse,
    errorCodes,
    isErrorWithCode,
    keepLocalCopy,
    pick,
} from '@react-native-documents/picker'

const pathOf = (fileUri: string): string =>
    decodeURIComponent(fileUri.replace(/^file:(\/\/)?/, ''))

const localPath = async (uri: string): Promise<string> => {
    const [copy] = await keepLocalCopy({
        files: [{ uri, fileName: 'picked' }],
        destination: 'cachesDirectory',
    })
    if (copy.status === 'error') throw new Error(copy.copyError)
    return pathOf(copy.localUri)
}

const inputFile = async (
    picked: DocumentPickerResponse,
): Promise<InputFile> => {
    let copying: Promise<string> | undefined
    const path = (): Promise<string> => (copying ??= localPath(picked.uri))
    // iOS soon clears the folder that it hands files over in, and moving one out takes no time. A failure shows at
    // the read. Android's content address lasts: there the copy waits, so that a file past its limit is refused at once.
    if (picked.uri.startsWith('file:')) await Promise.allSettled([path()])
    const size = picked.size ?? (await stat(await path())).size
    return {
        name: picked.name ?? 'file',
        size,
        read: async (start = 0, end = size) =>
            readRange(await path(), start, Math.min(end, size)),
    }
}

/** Empty when the pilot cancels. Any type is offered, since phones know none of the formats of flying. */
export const pickFiles = async (options: {
    multiple: boolean
}): Promise<InputFile[]> => {
    try {
        const picked = await pick({ allowMultiSelection: options.multiple })
        return await Promise.all(picked.map(inputFile))
    } catch (error) {
        if (
            isErrorWithCode(error) &&
            error.code === errorCodes.OPERATION_CANCELED
        )
            return []
        throw error
    }
}
