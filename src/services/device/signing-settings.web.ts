import type { Devices } from '@vario/types/runtime'

/** A browser records no real flight, and its bundle is served to anyone, so it never holds the key. */
export const signingSettings: Devices['signingSettings'] = {}
