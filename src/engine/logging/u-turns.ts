import type { LatLon } from '@vario/types/geo'
import { distanceM } from '@vario/engine/geo/sphere'

/** A turn by this much, with older bends fading over this far, is more than any street corner. */
const U_TURN_DEG = 115
const BEND_MEMORY_M = 200
/** Two U-turns on, a beat is back within this share of the way flown, and within this share of it in height. */
const BEAT_RETURN = 0.25
const BEAT_SLOPE = 0.03

/** Between hairpins, a road is no steeper than this, and a driver brakes for each to this share of the speed between. */
const STEEPEST_RAMP = 0.12
const BRAKED_SHARE = 0.65

interface UTurn {
    at: LatLon
    t: number
    pathM: number
    heightM: number
    /** Positive to the right. */
    side: number
}

/** Tells the beats of a ridge, which come back to one place and height, from the hairpins of a road, which do not. */
export class UTurns {
    /** The way that was covered in beats. */
    beatenM = 0
    /** The way that was covered between hairpins to left and right in turn. */
    windedM = 0

    private pathM = 0
    private bendDeg = 0
    private lastMs = Infinity
    private turns: UTurn[] = []

    /** Takes the way to `at`, the turn that led into it, and the height on arrival. */
    stride(
        at: LatLon & { t: number },
        metres: number,
        seconds: number,
        turnDeg: number,
        heightM: number,
    ): void {
        const pathM = (this.pathM += metres)
        this.bendDeg =
            this.bendDeg * Math.exp(-metres / BEND_MEMORY_M) + turnDeg
        const speedMs = Math.min(metres / seconds, this.lastMs)
        this.lastMs = metres / seconds
        if (Math.abs(this.bendDeg) < U_TURN_DEG) return
        const side = Math.sign(this.bendDeg)
        this.bendDeg = 0
        const [last, before] = this.turns
        this.turns = [
            { at, t: at.t, pathM, heightM, side },
            ...this.turns.slice(0, 1),
        ]
        if (!before) return

        const wayM = pathM - before.pathM
        const isBack = distanceM(before.at, at) < BEAT_RETURN * wayM
        const rampM = pathM - last.pathM
        const slope = (last.heightM - heightM) / rampM
        const isHairpin =
            last.side !== side &&
            slope < STEEPEST_RAMP &&
            speedMs < (BRAKED_SHARE * rampM * 1000) / (at.t - last.t)
        if (isBack && Math.abs(heightM - before.heightM) < BEAT_SLOPE * wayM)
            this.beatenM += rampM
        else if (isHairpin) this.windedM += rampM
    }
}
