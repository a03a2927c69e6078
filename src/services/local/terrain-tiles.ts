import { blockBytes } from '@vario/engine/terrain/block'
import { cutBlock } from '@vario/engine/terrain/tile-blocks'
import { defineSetting } from './settings'
import { files } from '@vario/services/device/files'
import { reportError } from '@vario/services/device/crash-reports'
import { z } from 'zod'
import { type StoredTile, tileInfoSchema } from '@vario/formats/hgt/bundle'
import type { Tile, TileInfo } from '@vario/types/terrain'

/** A block of 3 arc seconds is one piece, and one of 1 arc second is nine: no read holds the thread for long. */
export const PIECE_BYTES = blockBytes(120)

/** A tile is written to the slot that is not in use, so a failed import leaves the old one whole. */
const importedSchema = tileInfoSchema.extend({ slot: z.enum(['a', 'b']) })
type ImportedTile = z.infer<typeof importedSchema>

export const importedTiles = defineSetting<ImportedTile[]>(
    'terrainTiles',
    z.array(importedSchema),
    [],
)

const folderOf = ({ name, slot }: ImportedTile): string =>
    `terrain/v1/${name}-${slot}`

const pieceOf = (tile: ImportedTile, index: number, start: number): string =>
    `${folderOf(tile)}/${index}-${start / PIECE_BYTES}`

const erase = async (tile: ImportedTile): Promise<void> => {
    for (const { name } of await files.list(folderOf(tile)))
        await files.remove(`${folderOf(tile)}/${name}`)
}

const others = (name: string): ImportedTile[] =>
    importedTiles.get().filter(tile => tile.name !== name)

const imported = (name: string): ImportedTile | undefined =>
    importedTiles.get().find(tile => tile.name === name)

export const openImportedTiles = (): StoredTile[] =>
    importedTiles.get().map(tile => ({
        ...tile,
        readBlock: async (index, start, end) => {
            const bytes = await files.read(pieceOf(tile, index, start))
            if (bytes?.length !== end - start)
                throw new Error(`The terrain of ${tile.name} is damaged`)
            return bytes
        },
    }))

/** `onProgress` gets the share written, from 0 to 1. */
export const saveTile = async (
    tile: Tile,
    info: TileInfo,
    onProgress: (share: number) => void,
): Promise<void> => {
    const old = imported(tile.name)
    const entry: ImportedTile = { ...info, slot: old?.slot === 'a' ? 'b' : 'a' }
    try {
        for (const [done, index] of info.blocks.entries()) {
            const bytes = new Uint8Array(cutBlock(tile, index).buffer)
            for (let start = 0; start < bytes.length; start += PIECE_BYTES)
                await files.write(
                    pieceOf(entry, index, start),
                    bytes.slice(start, start + PIECE_BYTES),
                )
            onProgress((done + 1) / info.blocks.length)
        }
        await importedTiles.set([...others(tile.name), entry])
    } catch (error) {
        await erase(entry).catch(reportError)
        throw error
    }
    if (old) await erase(old).catch(reportError)
}

export const removeTile = async (name: string): Promise<void> => {
    const tile = imported(name)
    if (!tile) return
    await importedTiles.set(others(name))
    await erase(tile)
}
