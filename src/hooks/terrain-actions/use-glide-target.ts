import type { Target } from '@vario/types/geo'
import { glideTarget } from '@vario/services/data/cockpit/status'
import { useReading } from '@vario/hooks/use-reading'

export const useGlideTarget = (): [
    Target | null,
    (target: Target | null) => void,
] => [useReading(glideTarget), glideTarget.set]
