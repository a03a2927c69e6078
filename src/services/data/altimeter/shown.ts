import type { ShownAltitude } from '@vario/types/altimeter'
import { defineReading } from '@vario/services/data/cockpit/readings'

export const shownAltitudeReading = defineReading<ShownAltitude>(
    'shownAltitude',
    {
        altitudeM: null,
        label: 'GNSS',
        gapM: null,
    },
)
