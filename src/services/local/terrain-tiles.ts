import type { FileStore } from '@vario/types/files'
import type { ImportedTile } from '@vario/models/settings'
import type { Setting } from './settings'
import type { StoredTile } from '@vario/formats/hgt/bundle'
import { blockBytes } from '@vario/engine/terrain/block'
import { cutBlock } from '@vario/engine/terrain/tile-blocks'
import { reportError } from '@vario/services/core/faults'
import type { Tile, TileInfo } from '@vario/types/terrain'

/** A block of 3 arc seconds is one piece, and one of 1 arc second is nine: no read holds the thread for long. */
export const PIECE_BYTES = blockBytes(120)

const folderOf = ({ name, slot }: ImportedTile): string =>
    `terrain/v1/${name}-${slot}`

const pieceOf = (tile: ImportedTile, index: number, start: number): string =>
    `${folderOf(tile)}/${index}-${start / PIECE_BYTES}`

/** The tiles that the pilot has imported, in pieces that are read as they are needed. */
export class ImportedTiles {
    constructor(
        private readonly files: FileStore,
        readonly list: Setting<ImportedTile[]>,
    ) {}

    open(): StoredTile[] {
        return this.list.get().map(tile => ({
            ...tile,
            readBlock: async (index, start, end) => {
                const bytes = await this.files.read(pieceOf(tile, index, start))
                if (bytes?.length !== end - start)
                    throw new Error(`The terrain of ${tile.name} is damaged`)
                return bytes
            },
        }))
    }

    /** `onProgress` gets the share written, from 0 to 1. */
    async save(
        tile: Tile,
        info: TileInfo,
        onProgress: (share: number) => void,
    ): Promise<void> {
        const old = this.find(tile.name)
        const entry: ImportedTile = {
            ...info,
            slot: old?.slot === 'a' ? 'b' : 'a',
        }
        try {
            for (const [done, index] of info.blocks.entries()) {
                const bytes = new Uint8Array(cutBlock(tile, index).buffer)
                for (let start = 0; start < bytes.length; start += PIECE_BYTES)
                    await this.files.write(
                        pieceOf(entry, index, start),
                        bytes.slice(start, start + PIECE_BYTES),
                    )
                onProgress((done + 1) / info.blocks.length)
            }
            await this.list.set([...this.others(tile.name), entry])
        } catch (error) {
            await this.erase(entry).catch(reportError)
            throw error
        }
        if (old) await this.erase(old).catch(reportError)
    }

    async remove(name: string): Promise<void> {
        const tile = this.find(name)
        if (!tile) return
        await this.list.set(this.others(name))
        await this.erase(tile)
    }

    private find(name: string): ImportedTile | undefined {
        return this.list.get().find(tile => tile.name === name)
    }

    private others(name: string): ImportedTile[] {
        return this.list.get().filter(tile => tile.name !== name)
    }

    private async erase(tile: ImportedTile): Promise<void> {
        for (const { name } of await this.files.list(folderOf(tile)))
            await this.files.remove(`${folderOf(tile)}/${name}`)
    }
}
