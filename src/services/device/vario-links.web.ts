import { standInLink } from './stand-in-link'
import type { VarioLink, VarioTransport } from '@vario/types/external'

export const varioLinks: Partial<Record<VarioTransport, VarioLink>> = {
    standIn: standInLink,
}
