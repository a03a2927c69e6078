import { defineReading } from '@vario/services/data/cockpit/readings'
import {
    NO_CLIMB_READINGS,
    type ThermalPicture,
} from '@vario/engine/thermal/thermal-assistant'

export const climbReadings = defineReading('climbReadings', NO_CLIMB_READINGS)

/** Null unless circling. */
export const thermalPicture = defineReading<ThermalPicture | null>(
    'thermalPicture',
    null,
)
