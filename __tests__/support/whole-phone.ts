import { Phone } from './phone'
import type { StreamedFile } from '@vario/types/files'
import { namedFile } from '../../fixtures/files'
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate'

const INDEX = 'flight-index.db'

/** A phone whose whole store can be packed and unpacked, as those in fixtures/stores are. */
export class WholePhone extends Phone {
    static async from(store: Uint8Array): Promise<WholePhone> {
        const phone = new WholePhone()
        const {
            [INDEX]: index,
            'values.json': values,
            ...files
        } = unzipSync(store)
        phone.sqlite.databases.set(INDEX, index)
        for (const [key, text] of JSON.parse(strFromU8(values)))
            await (
                key.includes('setting/') ? phone.settings : phone.secrets
            ).setItem(key, text)
        for (const [path, bytes] of Object.entries(files))
            await phone.files.write(path.slice('files/'.length), bytes)
        return phone
    }

    pack(): Uint8Array {
        const index = this.sqlite.databases.get(INDEX)!
        return zipSync({
            ...Object.fromEntries(
                this.files.paths.map(path => [
                    `files/${path}`,
                    this.files.peek(path)!,
                ]),
            ),
            [INDEX]: 'export' in index ? index.export() : index,
            'values.json': strToU8(
                JSON.stringify([...this.settings.texts, ...this.secrets.texts]),
            ),
        })
    }
}

/** What was shared, as the file that the pilot would later pick. */
export const picked = async ({ name, writeTo }: StreamedFile) => {
    const pieces: Uint8Array[] = []
    await writeTo(async piece => void pieces.push(piece.slice()))
    const bytes = Buffer.concat(pieces)
    return { ...namedFile(name, bytes), bytes }
}
