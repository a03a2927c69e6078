import type { PackedTile } from '@vario/formats/hgt/read'
import type { TileInfo } from '@vario/types/terrain'
import { bundleHeader } from '@vario/formats/hgt/bundle'
import { finishJob } from '@vario/engine/job'
import { cutBlock, describeTile } from '@vario/engine/terrain/tile-blocks'
import { rename, writeFile } from 'node:fs/promises'

/** Writes tiles, and deflated sheets of the coarse layer, as a bundle. A failure leaves the old bundle. */
export const writeBundle = async (
    path: string,
    tiles: readonly PackedTile[],
    sheets: readonly Uint8Array[] = [],
): Promise<TileInfo[]> => {
    const infos: TileInfo[] = []
    const blocks: Uint8Array[] = []
    for (const packed of tiles) {
        const tile = await packed.read()
        const info = finishJob(describeTile(tile))
        infos.push(info)
        blocks.push(
            ...info.blocks.map(
                index => new Uint8Array(cutBlock(tile, index).buffer),
            ),
        )
    }
    const header = bundleHeader(
        infos,
        sheets.map(sheet => sheet.length),
    )
    await writeFile(`${path}.new`, [header, ...blocks, ...sheets])
    await rename(`${path}.new`, path)
    return infos
}
