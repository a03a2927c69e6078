import { type Velocity, airspeedKmh, headingDeg } from './velocity'

const { abs, floor } = Math

const SECTOR_DEG = 30
const SECTORS = 360 / SECTOR_DEG
/** A velocity this far off the circle, as a share of its radius, counts half. */
const HALF_WEIGHT_MISS = 0.2
const REFITS = 3

/** The circle through ground velocities: its centre is the wind, and its radius the airspeed. */
export interface CircleFit {
    centre: Velocity
    radiusKmh: number
    /** The typical distance of a velocity from the circle, as a share of the radius. */
    miss: number
    /** In how many of twelve sectors around the centre there are velocities. */
    sectors: number
}

type Circle = Pick<CircleFit, 'centre' | 'radiusKmh'>

/** Least squares on the circle's equation. About the weighted mean, that leaves two equations for the centre. */
const fitWeighted = (
    velocities: readonly Velocity[],
    weights: readonly number[],
): Circle | null => {
    const { length } = velocities
    let total = 0
    let meanEast = 0
    let meanNorth = 0
    for (let at = 0; at < length; at++) {
        total += weights[at]
        meanEast += weights[at] * velocities[at].east
        meanNorth += weights[at] * velocities[at].north
    }
    meanEast /= total
    meanNorth /= total

    let [xx, xy, yy, xr, yr] = [0, 0, 0, 0, 0]
    for (let at = 0; at < length; at++) {
        const x = velocities[at].east - meanEast
        const y = velocities[at].north - meanNorth
        const wx = weights[at] * x
        const wy = weights[at] * y
        xx += wx * x
        xy += wx * y
        yy += wy * y
        xr += wx * (x * x + y * y)
        yr += wy * (x * x + y * y)
    }
    // Velocities on one line, or on one spot, fit no circle.
    const spread = xx * yy - xy * xy
    if (!(spread > 1e-9 * (xx + yy) ** 2 && xx + yy > 1e-9 * total)) return null
    const x = (xr * yy - yr * xy) / (2 * spread)
    const y = (yr * xx - xr * xy) / (2 * spread)
    return {
        centre: { east: meanEast + x, north: meanNorth + y },
        radiusKmh: Math.sqrt(x * x + y * y + (xx + yy) / total),
    }
}

/** Gives every heading the same say, so that a long glide, perhaps on speed bar, cannot outvote a turn. */
const weigh = (velocities: readonly Velocity[], circle: Circle) => {
    const { centre, radiusKmh } = circle
    const { length } = velocities
    const counts = new Array<number>(SECTORS).fill(0)
    const sectorOf = new Array<number>(length)
    let sectors = 0
    for (let at = 0; at < length; at++) {
        const sector =
            floor(headingDeg(velocities[at], centre) / SECTOR_DEG + SECTORS) %
            SECTORS
        sectorOf[at] = sector
        if (counts[sector]++ === 0) sectors++
    }
    const weights = new Array<number>(length)
    let miss = 0
    for (let at = 0; at < length; at++) {
        const off = airspeedKmh(velocities[at], centre) / radiusKmh - 1
        const share = 1 / counts[sectorOf[at]]
        miss += (abs(off) * share) / sectors
        weights[at] =
            share / (1 + (off * off) / (HALF_WEIGHT_MISS * HALF_WEIGHT_MISS))
    }
    return { weights, miss, sectors }
}

export const fitCircle = (
    velocities: readonly Velocity[],
): CircleFit | null => {
    // Before there is a centre, the change from the last velocity shows which ones belong to a turn.
    let weights = velocities.map((each, index) =>
        airspeedKmh(each, velocities[index - 1] ?? each),
    )
    for (let pass = 0; ; pass++) {
        const circle = fitWeighted(velocities, weights)
        if (!circle) return null
        const { miss, sectors, weights: better } = weigh(velocities, circle)
        if (pass === REFITS) return { ...circle, miss, sectors }
        weights = better
    }
}
