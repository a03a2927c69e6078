import type { FieldChoice } from '@vario/types/cockpit'

export const FIELD_PRESETS = {
    Beginner: {
        first: ['aboveGround', 'average', 'thermalGain', 'flightTime', 'clock'],
        map: ['speed', 'flightTime', 'aboveGround'],
        hasLargeField: true,
    },
    'Cross-country': {
        first: ['average', 'aboveGround', 'glideRatio', 'thermalGain', 'clock'],
        map: ['speed', 'aboveGround', 'toClose'],
        hasLargeField: false,
    },
    'Hang glider': {
        first: ['glideRatio', 'average', 'aboveGround', 'flightLevel', 'clock'],
        map: ['aboveGround', 'flightLevel', 'speed'],
        hasLargeField: true,
    },
} satisfies Record<string, FieldChoice>
