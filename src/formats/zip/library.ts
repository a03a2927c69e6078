import type * as Zip from '@zip.js/zip.js'
import { PIECE_BYTES } from '@vario/formats/pieces'

export type ZipLibrary = typeof Zip

/**
 * zip.js reads and writes the archive's structure, and is loaded at the first zip. Entries pass through it
 * packed, since its own codecs cannot pause between sensor samples.
 */
export const zipLibrary = async (): Promise<ZipLibrary> => {
    const zip = await import('@zip.js/zip.js/lib/zip-core.js')
    zip.configure({ useWebWorkers: false, chunkSize: PIECE_BYTES })
    return zip
}
