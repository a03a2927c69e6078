import { LeastSquares } from '@vario/engine/wind/least-squares'

/** The climb at a place in the moving air, in metres from the pilot. */
export interface LiftSample {
    eastM: number
    northM: number
    climbMs: number
    ageS: number
}

/** A wing's sink in a turn; climb plus this is the air's own rise. */
const WING_SINK_MS = 1.15
/** The first pass takes logarithms, so it needs lift that stands out from gusts. */
const LEAST_LIFT_MS = 0.4
const REFITS = 3
/** How far the lift strays from a smooth bell; doubled, as a gust spoils several samples alike. */
const GUST_MS = 0.6
/** Thermals change, and errors in the drift add up, so older samples fade with this time constant. */
const MEMORY_S = 60

// The bell's radius, where the lift has fallen to 37 %. One steady circle shows
// which way the core lies but not how far, and then the usual radius decides.
const USUAL_RADIUS_M = 75
const LEAST_RADIUS_M = 30
const MOST_RADIUS_M = 160
/** The standard deviation of the bell's curvature, as a share of the usual one. */
const CURVATURE_SPREAD = 0.7
/** Pilots circle near the lift: the standard deviation of the core about the middle of the last turn. */
const OFF_CENTRE_M = 45
const TURN_S = 20
/** Further from the pilot than this, the mark would be a guess. */
const FARTHEST_M = 180

const curvatureOf = (radiusM: number): number => (USUAL_RADIUS_M / radiusM) ** 2

/** The logarithm of a bell is a paraboloid: these terms, times height, two slopes and curvature. */
const termsOf = ({ eastM, northM }: LiftSample): number[] => {
    const x = eastM / USUAL_RADIUS_M
    const y = northM / USUAL_RADIUS_M
    return [1, x, y, -(x * x + y * y)]
}

/** Where one circle fits a narrow bell nearby as well as a wide one far off, prefers the near one. */
const drawToCircle = (
    fit: LeastSquares,
    samples: readonly LiftSample[],
    last: readonly number[],
): void => {
    const turn = samples.filter(({ ageS }) => ageS <= TURN_S).map(termsOf)
    if (turn.length === 0) return
    for (const axis of [1, 2]) {
        const middle =
            turn.reduce((sum, terms) => sum + terms[axis], 0) / turn.length
        // The core is slope / (2 curvature); these terms are its change about the last bell.
        const core = last[axis] / (2 * last[3])
        const terms = [0, 0, 0, -core / last[3]]
        terms[axis] = 1 / (2 * last[3])
        fit.add(terms, middle - core, (USUAL_RADIUS_M / OFF_CENTRE_M) ** 2)
    }
}

/** One Gauss-Newton step from the last bell, or without one a fit to the logarithms of the clear lift. */
const fitBell = (
    samples: readonly LiftSample[],
    last: readonly number[] | null,
): number[] | null => {
    const fit = new LeastSquares(4)
    for (const sample of samples) {
        const liftMs = sample.climbMs + WING_SINK_MS
        if (!last && liftMs < LEAST_LIFT_MS) continue
        const terms = termsOf(sample)
        const log = last
            ? last[0] +
              last[1] * terms[1] +
              last[2] * terms[2] +
              last[3] * terms[3]
            : Math.log(liftMs)
        const bellMs = Math.exp(log)
        const weight =
            (bellMs / GUST_MS) ** 2 * Math.exp(-sample.ageS / MEMORY_S)
        if (weight > 0) fit.add(terms, log + liftMs / bellMs - 1, weight)
    }
    fit.add([0, 0, 0, 1], 1, 1 / CURVATURE_SPREAD ** 2)
    if (last) drawToCircle(fit, samples, last)
    const free = fit.solve()
    if (!free) return null
    const curvature = Math.max(
        curvatureOf(MOST_RADIUS_M),
        Math.min(curvatureOf(LEAST_RADIUS_M), free[3]),
    )
    if (curvature === free[3]) return free
    // Pins the curvature at its limit, and lets the slopes follow.
    fit.add([0, 0, 0, 1], curvature, 1e6)
    return fit.solve()
}

/** The middle of the bell-shaped thermal that fits the samples best, or null where none does. */
export const fitCore = (
    samples: readonly LiftSample[],
): { eastM: number; northM: number } | null => {
    let bell = fitBell(samples, null)
    for (let pass = 0; bell && pass < REFITS; pass++)
        bell = fitBell(samples, bell)
    if (!bell) return null
    const scaleM = USUAL_RADIUS_M / (2 * bell[3])
    const core = { eastM: bell[1] * scaleM, northM: bell[2] * scaleM }
    return Math.hypot(core.eastM, core.northM) <= FARTHEST_M ? core : null
}
