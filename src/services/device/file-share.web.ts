import type { OutputFile, StreamedFile } from '@vario/types/files'

/** The browser gives no sign that a download has read its address. */
const ADDRESS_LIFETIME_MS = 60_000

export const shareFile = async (
    file: OutputFile | StreamedFile,
): Promise<void> => {
    // A browser moves blobs to disk when they are many.
    const parts: Blob[] = []
    const append = async (bytes: Uint8Array): Promise<void> =>
        void parts.push(new Blob([bytes as Uint8Array<ArrayBuffer>]))
    await ('bytes' in file ? append(file.bytes) : file.writeTo(append))
    const link = document.createElement('a')
    link.download = file.name
    link.href = URL.createObjectURL(new Blob(parts, { type: file.mimeType }))
    link.click()
    setTimeout(() => URL.revokeObjectURL(link.href), ADDRESS_LIFETIME_MS)
}
