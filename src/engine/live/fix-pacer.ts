import type { FlightState } from '@vario/types/flight'
import type { LiveFix } from '@vario/types/live'
import { altitudeSchema, distanceSchema } from '@vario/formats/live/batch'

/** Fixes come a little early as often as late; without this, every other interval would be a second too long. */
const JITTER_S = 0.5

/** Picks the fixes to share: one an interval, by sample time. */
export class FixPacer {
    private lastS = -Infinity
    private lastSecond: number | null = null

    /** Makes the next fix due at once. */
    reset(): void {
        this.lastS = -Infinity
    }

    /** The fix to share now, stamped with `t`, if one is due. */
    take(
        state: FlightState,
        t: number,
        intervalS: number,
        distKm: number | null,
    ): LiveFix | null {
        const second = Math.floor(t / 1000)
        if (!state.position || !state.hasNewFix) return null
        if (state.clockS - this.lastS < intervalS - JITTER_S) return null
        // A track has one fix a second, also in a fast replay.
        if (second === this.lastSecond) return null
        this.lastS = state.clockS
        this.lastSecond = second
        return {
            t: second * 1000,
            ...state.position,
            // A wild value must not make the server refuse the position with it.
            altM: altitudeSchema.safeParse(state.altitudeM).data ?? null,
            distKm: distanceSchema.safeParse(distKm).data ?? null,
        }
    }
}
