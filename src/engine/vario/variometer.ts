// PLACEHOLDER
import type { ExternalSample } from '@vario/types/samples'
import type { VarioSource } from '@vario/types/flight'

export class Variometer {
    climbMs: number | null = null
    /** Filtered pressure altitude against 1013.25 hPa; null without pressure. */
    baroAltM: number | null = null
    source: VarioSource = 'none'
    /** `onStep` runs 50 times a second of sample time. */
    constructor(private readonly onStep: (clockS: number) => void) {}
    imu(
        _clockS: number,
        _ax: number,
        _ay: number,
        _az: number,
        _qx: number,
        _qy: number,
        _qz: number,
        _qw: number,
    ): void {}
    pressure(_clockS: number, _hPa: number): void {}
    gnssAltitude(_clockS: number, _metres: number): void {}
    /** Takes precedence until it has been silent for 5 s; both hand-overs are free of steps. */
    external(_clockS: number, _sample: ExternalSample): void {}
    tick(clockS: number): void {
        this.onStep(clockS)
    }
    reset(): void {}
}
