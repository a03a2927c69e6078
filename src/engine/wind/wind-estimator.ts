// PLACEHOLDER
import type { Wind } from '@vario/types/flight'

export class WindEstimator {
    /** A new object whenever there is a new estimate. */
    wind: Wind | null = null
    update(_t: number, _speedKmh: number, _trackDeg: number): void {}
    reset(): void {}
}
