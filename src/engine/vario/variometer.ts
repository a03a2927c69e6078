// PLACEHOLDER
import type { ExternalSample } from '@vario/types/samples'
import type { VarioSource } from '@vario/types/flight'
import { altitudeAtPressure } from '@vario/engine/geo/atmosphere'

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
    private lastS = -Infinity
    private stepS = -Infinity
    pressure(clockS: number, hPa: number): void {
        const metres = altitudeAtPressure(hPa)
        const dt = clockS - this.lastS
        if (!(dt > 0) || !Number.isFinite(metres)) return
        this.lastS = clockS
        this.source = 'baro'
        if (this.baroAltM === null || this.climbMs === null || dt > 3) {
            this.baroAltM = metres
            this.climbMs = 0
            return
        }
        const kept = Math.exp(-dt * 1.5)
        const miss = metres - this.baroAltM - this.climbMs * dt
        this.baroAltM = metres - kept * kept * miss
        this.climbMs += ((1 - kept) ** 2 * miss) / dt
    }
    gnssAltitude(_clockS: number, _metres: number): void {}
    /** Takes precedence until it has been silent for 5 s; both hand-overs are free of steps. */
    external(_clockS: number, _sample: ExternalSample): void {}
    tick(clockS: number): void {
        if (clockS - this.stepS > 1) this.stepS = clockS
        for (; this.stepS <= clockS; this.stepS += 0.02) this.onStep(this.stepS)
    }
    reset(): void {
        this.lastS = this.stepS = -Infinity
        this.climbMs = this.baroAltM = null
        this.source = 'none'
    }
}
