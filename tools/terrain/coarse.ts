import type { Bounds } from '@vario/types/geo'
import type { ElevationStore } from '@vario/engine/terrain/elevation-store'
import { fileURLToPath } from 'node:url'
import { openBundle } from '@vario/formats/hgt/bundle'
import { openInputFile } from '../cli/input-file'
import { sheetsIn } from '@vario/engine/terrain/coarse-layer'

/** The same from here and from dist/cli. */
const BASE = '../../assets/terrain/base.bin'

/** Lays the app's worldwide coarse layer under a store's tiles, within `bounds`. */
export const addCoarseLayer = async (
    store: ElevationStore,
    bounds: Bounds,
): Promise<void> => {
    const base = await openBundle(
        await openInputFile(fileURLToPath(new URL(BASE, import.meta.url))),
    )
    for (const sheet of sheetsIn(bounds))
        store.addSheet(sheet, await base.readSheet(sheet))
}
