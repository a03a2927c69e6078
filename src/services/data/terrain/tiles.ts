import type { Elevation } from './elevation'
import type { InputFile } from '@vario/types/files'
import { messageOf } from '@vario/utils/errors'
import { runJob } from '@vario/services/core/jobs'
import { type PackedTile, findTiles } from '@vario/formats/hgt/read'
import { cutBlock, describeTile } from '@vario/engine/terrain/tile-blocks'

export interface TileProgress {
    name: string
    /** Counted from 1. */
    number: number
    count: number
    /** Of the whole import, from 0 to 1. */
    share: number
}

export interface TileReport {
    imported: string[]
    /** One for each file or tile that was refused, with the cause. */
    refusals: string[]
}

/** Unpacking takes about this share of a tile's time, and writing the rest. */
const READ_SHARE = 0.6

/** Imports each tile whole or not at all. One that is refused does not stop the others. */
export const importTiles = async (
    elevation: Elevation,
    files: readonly InputFile[],
    onProgress: (progress: TileProgress) => void,
    signal?: AbortSignal,
): Promise<TileReport> => {
    const report: TileReport = { imported: [], refusals: [] }
    const refuse = (error: unknown): void => {
        if (!signal?.aborted) report.refusals.push(messageOf(error))
    }
    const found: PackedTile[] = []
    for (const file of files)
        await findTiles(file, job => runJob(job, signal)).then(
            tiles => found.push(...tiles),
            refuse,
        )

    for (const [done, { name, read }] of found.entries()) {
        if (signal?.aborted) break
        const advance = (shareOfTile: number): void => {
            const share = (done + shareOfTile) / found.length
            onProgress({ name, number: done + 1, count: found.length, share })
        }
        try {
            advance(0)
            const tile = await read(share => advance(READ_SHARE * share))
            const info = await runJob(describeTile(tile))
            await elevation.imported
                .save(
                    info,
                    index => new Uint8Array(cutBlock(tile, index).buffer),
                    share => advance(READ_SHARE + (1 - READ_SHARE) * share),
                )
                .catch(error => {
                    throw new Error(
                        `${name} could not be stored: ${messageOf(error)}`,
                    )
                })
            elevation.forgetTile(tile.name)
            report.imported.push(tile.name)
        } catch (error) {
            refuse(error)
        }
    }
    return report
}

export const deleteTile = (elevation: Elevation, name: string): Promise<void> =>
    elevation.imported.remove(name).finally(() => elevation.forgetTile(name))
