import type { FieldChoice } from '@vario/types/cockpit'

export const FIELD_PRESETS = {
    Beginner: {
        first: [
            'aboveGround',
            'average',
            'aboveTakeoff',
            'flightTime',
            'clock',
        ],
        map: ['speed', 'flightTime', 'aboveGround', 'bestLanding'],
        hasLargeField: true,
    },
    'Cross-country': {
        first: ['average', 'aboveGround', 'glideRatio', 'thermalGain', 'clock'],
        map: ['speed', 'aboveGround', 'toFai', 'toClose'],
        hasLargeField: false,
    },
    'Hang glider': {
        first: ['glideRatio', 'average', 'aboveGround', 'flightLevel', 'clock'],
        map: ['speed', 'aboveGround', 'airspaceAbove', 'arrival'],
        hasLargeField: true,
    },
} satisfies Record<string, FieldChoice>
