import type { ImportedTones } from './imported'
import { decodeText } from '@vario/formats/text'
import { readSkyDrop } from './skydrop'
import { readXcTracer } from './xctracer'

/** Reads either tone format, told apart by its content. Throws an error that names what is wrong. */
export const readTones = (bytes: Uint8Array): ImportedTones => {
    const text = decodeText(bytes)
    return /^\s*\{|"freq"\s*:/.test(text)
        ? readSkyDrop(text)
        : readXcTracer(text)
}
