// PLACEHOLDER
import type { Bounds, GroundSource } from '@vario/types/geo'

/** The app's one elevation store. `load` resolves once the tiles for `bounds` are in memory. */
export const elevation: GroundSource & { load(bounds: Bounds): Promise<void> } =
    { groundAt: () => null, load: async () => {} }
