import type { FlightState } from '@vario/types/flight'

/** Faster over the ground, or up or down, than a pilot with a rucksack walks. */
const SPEED_KMH = 15
const CLIMB_MS = 0.8
/** Outlasts lifting the phone, and a stray fix. */
const LASTING_S = 3

/**
 * Senses a launch for the tone. It is quicker than the logger and needs no fix and no log, since a beep on the ground
 * costs nothing, and a silent vario in the air does.
 */
export class LaunchSense {
    private movingSinceS: number | null = null

    /** Whether the phone moves like a glider. */
    update({
        clockS,
        speedKmh,
        varioMs,
    }: Pick<FlightState, 'clockS' | 'speedKmh' | 'varioMs'>): boolean {
        if ((speedKmh ?? 0) > SPEED_KMH || Math.abs(varioMs ?? 0) > CLIMB_MS)
            this.movingSinceS ??= clockS
        else this.reset()
        return clockS - (this.movingSinceS ?? Infinity) >= LASTING_S
    }

    reset(): void {
        this.movingSinceS = null
    }
}
