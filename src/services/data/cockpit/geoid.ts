import type { Geoid } from '@vario/engine/geo/geoid'
import { computer } from './computer'
import { geoidOfGrid } from '@vario/engine/geo/geoid-grid'
import { readGeoidGrid } from '@vario/services/device/bundled-geoid'

let loading: Promise<Geoid> | undefined

/** The geoid, loaded at its first use and handed to the flight computer. After a failure, the next use tries again. */
export const ensureGeoid = async (): Promise<Geoid> =>
    (computer.geoid ??= await (loading ??= readGeoidGrid()
        .then(geoidOfGrid)
        .finally(() => (loading = undefined))))
