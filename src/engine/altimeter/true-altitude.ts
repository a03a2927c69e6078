// PLACEHOLDER
export class TrueAltitude {
    /** Learns from a fix. */
    update(
        _clockS: number,
        _baroAltM: number | null,
        _gnssMslM: number | null,
    ): void {}
    altitudeM(baroAltM: number | null, gnssMslM: number | null): number | null {
        return gnssMslM ?? baroAltM
    }
    reset(): void {}
}
