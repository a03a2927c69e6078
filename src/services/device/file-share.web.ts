import type { OutputFile } from '@vario/types/files'

/** The browser gives no sign that a download has read its address. */
const ADDRESS_LIFETIME_MS = 60_000

export const shareFile = async (file: OutputFile): Promise<void> => {
    const link = document.createElement('a')
    link.download = file.name
    link.href = URL.createObjectURL(
        new Blob([file.bytes as Uint8Array<ArrayBuffer>], {
            type: file.mimeType,
        }),
    )
    link.click()
    setTimeout(() => URL.revokeObjectURL(link.href), ADDRESS_LIFETIME_MS)
}
