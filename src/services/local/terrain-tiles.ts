import type { FileStore } from '@vario/types/files'
import type { ImportedTile } from '@vario/models/settings'
import type { Setting } from './settings'
import type { TileInfo } from '@vario/types/terrain'
import crc32 from 'crc-32'
import { joinPieces } from '@vario/formats/pieces'
import { observable } from '@vario/services/core/observable'
import { reportError } from '@vario/services/core/faults'
import { runJob } from '@vario/services/core/jobs'
import {
    type StoredTile,
    bundleHeader,
    tileInfoSchema,
} from '@vario/formats/hgt/bundle'
import { VOID, blockBytes } from '@vario/engine/terrain/block'

/** A block of 3 arc seconds is one piece, and one of 1 arc second is nine: no read holds the thread for long. */
export const PIECE_BYTES = blockBytes(120)

const folderOf = ({ name, slot, version }: ImportedTile): string =>
    `terrain/v${version}/${name}-${slot}`

const pieceOf = (tile: ImportedTile, index: number, start: number): string =>
    `${folderOf(tile)}/${index}-${start / PIECE_BYTES}`

export const readWholeBlock = async (
    tile: StoredTile,
    index: number,
): Promise<Uint8Array> => {
    const bytes = new Uint8Array(blockBytes(tile.cells))
    for (let start = 0; start < bytes.length; start += PIECE_BYTES)
        bytes.set(
            await tile.readBlock(
                index,
                start,
                Math.min(bytes.length, start + PIECE_BYTES),
            ),
            start,
        )
    return bytes
}

const SUM_BYTES = 4
/** The bounds of what an import lets through. */
const HEIGHTS_M = { lowest: -500, highest: 9000 }

const withSum = (piece: Uint8Array): Uint8Array => {
    const stored = new Uint8Array(piece.length + SUM_BYTES)
    stored.set(piece)
    new DataView(stored.buffer).setInt32(piece.length, crc32.buf(piece), true)
    return stored
}

/** Null for a piece that is not as it was written. Without a checksum, only impossible heights tell that. */
const soundPiece = (
    stored: Uint8Array | null,
    length: number,
    version: 1 | 2,
): Uint8Array | null => {
    if (stored?.length !== length + (version === 1 ? 0 : SUM_BYTES)) return null
    const piece = stored.subarray(0, length)
    const view = new DataView(stored.buffer, stored.byteOffset)
    if (version === 2)
        return view.getInt32(length, true) === crc32.buf(piece) ? piece : null
    for (let at = 0; at < length; at += 2) {
        const heightM = view.getInt16(at, true)
        if (
            heightM !== VOID &&
            (heightM < HEIGHTS_M.lowest || heightM > HEIGHTS_M.highest)
        )
            return null
    }
    return piece
}

/** The tiles that the pilot has imported, in pieces that are read as they are needed. */
export class ImportedTiles {
    /** The names of those in which a damaged piece has been met, until they are imported again or removed. */
    readonly damaged = observable<readonly string[]>([])

    constructor(
        private readonly files: FileStore,
        readonly list: Setting<ImportedTile[]>,
    ) {}

    open(): StoredTile[] {
        return this.list.get().map(tile => ({
            ...tile,
            readBlock: async (index, start, end) => {
                const stored = await this.files.read(
                    pieceOf(tile, index, start),
                )
                const piece = soundPiece(stored, end - start, tile.version)
                if (piece) return piece
                // One that has just been replaced is only gone.
                if (this.find(tile.name)?.slot === tile.slot)
                    this.markDamaged(tile.name, true)
                throw new Error(`The terrain of ${tile.name} is damaged`)
            },
        }))
    }

    /** A tile's sound blocks as a bundle. Damaged ones are left out, and so stay coarse. */
    async pack(tile: StoredTile): Promise<Uint8Array> {
        const blocks: number[] = []
        const pieces: Uint8Array[] = []
        for (const index of tile.blocks) {
            const block = await readWholeBlock(tile, index).catch(reportError)
            if (!block) continue
            blocks.push(index)
            pieces.push(block)
        }
        return runJob(
            joinPieces([
                bundleHeader([tileInfoSchema.parse({ ...tile, blocks })], []),
                ...pieces,
            ]),
        )
    }

    /** Reads all of it, to find out. */
    async isSound(name: string): Promise<boolean> {
        for (const tile of this.open())
            if (tile.name === name)
                for (const index of tile.blocks)
                    await readWholeBlock(tile, index).catch(reportError)
        return !this.damaged.get().includes(name)
    }

    /** `onProgress` gets the share written, from 0 to 1. */
    async save(
        info: TileInfo,
        blockAt: (index: number) => Uint8Array | Promise<Uint8Array>,
        onProgress: (share: number) => void,
    ): Promise<void> {
        const old = this.find(info.name)
        const entry: ImportedTile = {
            ...info,
            slot: old?.slot === 'a' ? 'b' : 'a',
            version: 2,
        }
        try {
            for (const [done, index] of info.blocks.entries()) {
                const bytes = await blockAt(index)
                for (let start = 0; start < bytes.length; start += PIECE_BYTES)
                    await this.files.write(
                        pieceOf(entry, index, start),
                        withSum(bytes.subarray(start, start + PIECE_BYTES)),
                    )
                onProgress((done + 1) / info.blocks.length)
            }
            await this.list.set([...this.others(info.name), entry])
        } catch (error) {
            await this.erase(entry).catch(reportError)
            throw error
        }
        this.markDamaged(info.name, false)
        if (old) await this.erase(old).catch(reportError)
    }

    async remove(name: string): Promise<void> {
        const tile = this.find(name)
        if (!tile) return
        await this.list.set(this.others(name))
        this.markDamaged(name, false)
        await this.erase(tile)
    }

    private markDamaged(name: string, isDamaged: boolean): void {
        const names = this.damaged.get()
        if (names.includes(name) !== isDamaged)
            this.damaged.set(
                isDamaged
                    ? [...names, name]
                    : names.filter(each => each !== name),
            )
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
