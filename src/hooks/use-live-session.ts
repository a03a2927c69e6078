import type { LiveSession } from '@vario/types/live'
import { liveSession } from '@vario/services/data/live/tracking'
import { useReading } from './use-reading'

export const useLiveSession = (): LiveSession => useReading(liveSession)
