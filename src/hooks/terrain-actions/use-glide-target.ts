import type { Target } from '@vario/types/geo'
import { runtime } from '@vario/services/data/instance'
import { useReading } from '@vario/hooks/use-reading'

export const useGlideTarget = (): [
    Target | null,
    (target: Target | null) => void,
] => [useReading(({ flight }) => flight.target), runtime.status.target.set]
