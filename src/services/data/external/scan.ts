import { varioLinks } from '@vario/services/device/vario-links'
import type { FoundDevice, VarioTransport } from '@vario/types/external'

/** The ways to an external vario that this phone or browser has. */
export const transports = Object.keys(varioLinks) as VarioTransport[]

/** Reports devices until `signal` aborts or there are no more to find. */
export const scanFor = async (
    transport: VarioTransport,
    found: (device: FoundDevice) => void,
    signal: AbortSignal,
): Promise<void> => varioLinks[transport]?.scan(found, signal)
