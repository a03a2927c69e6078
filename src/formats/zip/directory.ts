import type { InputFile } from '@vario/types/files'
import { strFromU8 } from 'fflate'

export interface ZipEntry {
    name: string
    /** 0 is stored, 8 is deflated. */
    method: number
    encrypted: boolean
    crc: number
    packedBytes: number
    bytes: number
    headerAt: number
}

const END_MARK = 0x06054b50
const END_BYTES = 22
const LONGEST_COMMENT = 0xffff

const viewOf = (bytes: Uint8Array): DataView =>
    new DataView(bytes.buffer, bytes.byteOffset, bytes.length)

/**
 * Lists a zip file. fflate's readers do not give the checksums, and without
 * them a damaged download would be read as mountains of the wrong height.
 */
export const listZip = async (file: InputFile): Promise<ZipEntry[]> => {
    const damaged = new Error('the zip file is damaged or cut short')
    const tail = viewOf(
        await file.read(Math.max(0, file.size - END_BYTES - LONGEST_COMMENT)),
    )
    let end = tail.byteLength - END_BYTES
    while (end >= 0 && tail.getUint32(end, true) !== END_MARK) end--
    if (end < 0) throw damaged
    const start = tail.getUint32(end + 16, true)
    const stop = start + tail.getUint32(end + 12, true)
    if (stop > file.size) throw damaged

    const bytes = await file.read(start, stop)
    const view = viewOf(bytes)
    const entries: ZipEntry[] = []
    for (let at = 0; at + 46 <= bytes.length;) {
        const short = (offset: number): number =>
            view.getUint16(at + offset, true)
        const nameEnd = at + 46 + short(28)
        entries.push({
            name: strFromU8(bytes.subarray(at + 46, nameEnd), true),
            encrypted: (short(8) & 1) === 1,
            method: short(10),
            crc: view.getInt32(at + 16, true),
            packedBytes: view.getUint32(at + 20, true),
            bytes: view.getUint32(at + 24, true),
            headerAt: view.getUint32(at + 42, true),
        })
        at = nameEnd + short(30) + short(32)
    }
    return entries
}

/** Where the entry's packed bytes begin. */
export const dataStart = async (
    file: InputFile,
    { headerAt }: ZipEntry,
): Promise<number> => {
    if (headerAt + 30 > file.size) throw new Error('the zip file is damaged')
    const header = viewOf(await file.read(headerAt, headerAt + 30))
    return (
        headerAt + 30 + header.getUint16(26, true) + header.getUint16(28, true)
    )
}
