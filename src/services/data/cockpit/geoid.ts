import { computer } from './computer'
import { type Geoid, loadGeoid } from '@vario/engine/geo/geoid'

/** The geoid, loaded at its first use and handed to the flight computer. */
export const ensureGeoid = async (): Promise<Geoid> =>
    (computer.geoid ??= await loadGeoid())
