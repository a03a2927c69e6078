import type { InputFile } from '@vario/types/files'
import type { TileInfo } from '@vario/types/terrain'
import { blockBytes } from '@vario/engine/terrain/block'
import { z } from 'zod'
import { inflateSync, strFromU8, strToU8 } from 'fflate'

/**
 * The terrain that ships inside the app. A bundle is the length of its header
 * (4 bytes, little-endian), the header as JSON, and then the pieces that the
 * header lists, each of which can be read by itself.
 */
const VERSION = 1

export const tileInfoSchema = z.object({
    name: z.string().regex(/^[NS]\d\d[EW]\d\d\d$/),
    cells: z.int().positive(),
    blocks: z.array(z.int().min(0).max(99)),
    voidShare: z.number(),
})

const headerSchema = z.object({
    version: z.literal(VERSION),
    /** Each is followed by its blocks, as little-endian 16-bit metres. */
    tiles: z.array(tileInfoSchema),
    /** The length of each deflated sheet of the coarse layer. They follow the tiles. */
    sheets: z.array(z.number()),
})

/** A tile that is kept in blocks, in the app's files or in a bundle. */
export interface StoredTile extends TileInfo {
    /** The bytes of a block, from `start` up to `end`. */
    readBlock(index: number, start: number, end: number): Promise<Uint8Array>
}

export interface Bundle {
    tiles: StoredTile[]
    readSheet(sheet: number): Promise<Uint8Array>
}

/** What precedes the pieces. */
export const bundleHeader = (
    tiles: TileInfo[],
    sheets: number[],
): Uint8Array => {
    const json = strToU8(JSON.stringify({ version: VERSION, tiles, sheets }))
    const header = new Uint8Array(4 + json.length)
    new DataView(header.buffer).setUint32(0, json.length, true)
    header.set(json, 4)
    return header
}

export const openBundle = async (file: InputFile): Promise<Bundle> => {
    const lead = await file.read(0, 4)
    let offset =
        4 + new DataView(lead.buffer, lead.byteOffset).getUint32(0, true)
    const header = headerSchema.parse(
        JSON.parse(strFromU8(await file.read(4, offset), true)),
    )
    const tiles = header.tiles.map((info): StoredTile => {
        const first = offset
        const bytes = blockBytes(info.cells)
        offset += info.blocks.length * bytes
        return {
            ...info,
            readBlock: (index, start, end) => {
                const at = first + info.blocks.indexOf(index) * bytes
                return file.read(at + start, at + end)
            },
        }
    })
    const ends = header.sheets.map(length => (offset += length))
    return {
        tiles,
        readSheet: async sheet =>
            inflateSync(
                await file.read(
                    ends[sheet] - header.sheets[sheet],
                    ends[sheet],
                ),
            ),
    }
}
