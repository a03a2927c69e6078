import { heightAboveGround } from '@vario/services/data/terrain/start'
import { useReading } from './use-reading'

/** Where `certain` is false the ground is coarse or void: never show that height as a plain number. */
export const useHeightAboveGround = (): {
    heightM: number
    certain: boolean
} | null => useReading(heightAboveGround)
