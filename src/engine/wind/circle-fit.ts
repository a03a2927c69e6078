import { LeastSquares } from './least-squares'
import { wrap360 } from '@vario/engine/geo/sphere'
import { type Velocity, airspeedKmh, headingDeg } from './velocity'

const SECTOR_DEG = 30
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

const fitWeighted = (
    velocities: readonly Velocity[],
    weights: readonly number[],
): Circle | null => {
    const fit = new LeastSquares(3)
    velocities.forEach(({ east, north }, index) =>
        fit.add([1, east, north], east * east + north * north, weights[index]),
    )
    const factors = fit.solve()
    if (!factors) return null
    const centre = { east: factors[1] / 2, north: factors[2] / 2 }
    const square = factors[0] + centre.east ** 2 + centre.north ** 2
    return { centre, radiusKmh: Math.sqrt(square) }
}

/** Gives every heading the same say, so that a long glide, perhaps on speed bar, cannot outvote a turn. */
const weigh = (velocities: readonly Velocity[], circle: Circle) => {
    const counts = new Array<number>(360 / SECTOR_DEG).fill(0)
    const sectorOf = velocities.map(each =>
        Math.floor(wrap360(headingDeg(each, circle.centre)) / SECTOR_DEG),
    )
    sectorOf.forEach(sector => counts[sector]++)
    const sectors = counts.filter(count => count > 0).length
    let miss = 0
    const weights = velocities.map((each, index) => {
        const off = airspeedKmh(each, circle.centre) / circle.radiusKmh - 1
        const share = 1 / counts[sectorOf[index]]
        miss += (Math.abs(off) * share) / sectors
        return share / (1 + (off / HALF_WEIGHT_MISS) ** 2)
    })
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
