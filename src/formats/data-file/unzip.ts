import { messageOf } from '@vario/utils/errors'
import { Unzip, UnzipInflate } from 'fflate'

export const isZip = (head: Uint8Array): boolean =>
    head[0] === 0x50 && head[1] === 0x4b && head[2] < 8

/**
 * Streams the first KML file out of a KMZ: the result takes each piece of the
 * archive, and gives what that unpacked. `checkSize` gets the size that the archive declares.
 */
export const kmzUnpacker = (
    checkSize: (bytes: number) => void,
): ((piece: Uint8Array, isLast: boolean) => Uint8Array[]) => {
    const unpacked: Uint8Array[] = []
    let state: 'seeking' | 'reading' | 'done' = 'seeking'
    let declaredBytes = 0
    const unzip = new Unzip(entry => {
        const wanted =
            state === 'seeking' &&
            /\.kml$/i.test(entry.name) &&
            !entry.name.startsWith('__MACOSX')
        if (!wanted) return
        state = 'reading'
        declaredBytes = entry.originalSize ?? 0
        entry.ondata = (error, bytes, final) => {
            if (error) throw error
            unpacked.push(bytes)
            if (final) state = 'done'
        }
        entry.start()
    })
    unzip.register(UnzipInflate)

    return (piece, isLast) => {
        try {
            if (state !== 'done') unzip.push(piece, isLast)
        } catch (error) {
            throw new Error(
                `the archive is damaged or cut short (${messageOf(error)})`,
            )
        }
        checkSize(declaredBytes)
        if (isLast && state !== 'done')
            throw new Error(
                state === 'seeking'
                    ? 'the archive holds no KML file; unpack it, and import the file inside'
                    : 'the archive is cut short',
            )
        return unpacked.splice(0)
    }
}
