import { STILL, type Velocity, airspeedKmh, meanOf } from './velocity'

/** The two ways of a beat differ in track by more than this: its cosine, for 120°. */
const REVERSED = -0.5
/** From the end of one turn to that of the next, at the other end of the ridge. */
const LONGEST_BEAT_MS = 300_000
/** A paraglider's speed at a ridge. A turn alone shows it poorly, since pilots slow down in it. */
const USUAL_AIRSPEED_KMH = { least: 30, most: 37 }
/** A wing flies at least this much faster than it gets along the ridge. */
const CRAB = 1.1
/** A pivot on the spot does not show which side the wind is on. */
const LEAST_BULGE_KMH = 4
/** The turns at both ends must give winds this close. */
const AGREED_KMH = 14

/** The wind that one U-turn shows: which way it turned, and how the air moves. */
const windOfTurn = (
    from: Velocity,
    turn: readonly Velocity[],
    to: Velocity,
): { side: number; drift: Velocity } | null => {
    const along = from.east * to.east + from.north * to.north
    if (along >= REVERSED * airspeedKmh(from, STILL) * airspeedKmh(to, STILL))
        return null
    const middle = meanOf([from, to])
    const halfKmh = airspeedKmh(from, middle)
    const across = {
        east: (to.north - middle.north) / halfKmh,
        north: (middle.east - to.east) / halfKmh,
    }
    const bulges = turn.map(
        ({ east, north }) =>
            (east - middle.east) * across.east +
            (north - middle.north) * across.north,
    )
    const side = Math.sign(bulges.reduce((sum, each) => sum + each, 0))
    const bulgeKmh = Math.max(...bulges.map(each => each * side))
    // A turn that goes round by half a circle or more is for the circle fit.
    if (!(bulgeKmh > LEAST_BULGE_KMH && bulgeKmh < halfKmh)) return null
    const { least, most } = USUAL_AIRSPEED_KMH
    const fittedKmh = (halfKmh ** 2 + bulgeKmh ** 2) / (2 * bulgeKmh)
    const airKmh = Math.min(
        Math.max(least, fittedKmh),
        Math.max(most, CRAB * halfKmh),
    )
    const downwindKmh = -side * Math.sqrt(airKmh ** 2 - halfKmh ** 2)
    return {
        side,
        drift: {
            east: middle.east + across.east * downwindKmh,
            north: middle.north + across.north * downwindKmh,
        },
    }
}

/**
 * The wind from beats along a ridge. Their turns go through the wind, and are
 * too short an arc for a circle; but both ways are flown at one airspeed.
 */
export class Beats {
    private last: { t: number; side: number; drift: Velocity } | null = null

    /** Takes the steady velocities either side of a turn, and those in it. Gives the air's drift once a turn the other way agrees. */
    turned(
        t: number,
        from: Velocity,
        turn: readonly Velocity[],
        to: Velocity,
    ): Velocity | null {
        const found = windOfTurn(from, turn, to)
        if (!found) return null
        const { last } = this
        this.last = { t, ...found }
        return last &&
            last.side !== found.side &&
            Math.abs(t - last.t) < LONGEST_BEAT_MS &&
            airspeedKmh(last.drift, found.drift) < AGREED_KMH
            ? meanOf([last.drift, found.drift])
            : null
    }
}
