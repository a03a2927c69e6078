import type { Devices } from '@vario/types/runtime'

/** The bundler puts these in from the publisher's `.env`. */
export const signingSettings: Devices['signingSettings'] = {
    key: process.env.EXPO_PUBLIC_SIGNING_KEY,
    maker: process.env.EXPO_PUBLIC_IGC_MAKER,
}
