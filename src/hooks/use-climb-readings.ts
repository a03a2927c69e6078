import type { ClimbReadings } from '@vario/engine/thermal/thermal-assistant'
import { climbReadings } from '@vario/services/data/vario/readings'
import { useReading } from './use-reading'

export const useClimbReadings = (): ClimbReadings => useReading(climbReadings)
