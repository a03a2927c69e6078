import { surprise } from './kalman'

const GRID_S = 0.2
/** The delays tried. Between them, three neighbours are interpolated. */
export const DELAYS_S = Array.from({ length: 23 }, (_, index) => index * GRID_S)

/** Android barometers' usual delay; the first guess. */
const USUAL_DELAY_S = 0.15
// The first costs are the surprise at each delay, given the guess or a remembered delay. Its tails are heavy:
// chance does not overturn it in a calm glide, and real changes of climb do.
const GUESS_SD_S = 0.07
const REMEMBERED_SD_S = 0.04
/** Samples closer than this share their errors, so each says less than it seems to. */
const UNRELATED_S = 0.7
/** A hypothesis with less is not worth the time. */
const LEAST_WEIGHT = 0.02
/** Old evidence fades once the delay is known this well, so that new evidence always counts. */
const FINEST_SD_S = 0.01
const LEARNED_SD_S = 0.07

const curvatureFor = (sdS: number): number => 2 * (GRID_S / sdS) ** 2

/** How well each possible delay of the barometer has agreed with the accelerometer. */
export class DelayScores {
    /** Twice the negative log-likelihood of each delay, less that of the best. */
    private readonly costs: number[]
    /** The best delay lies `offset` grid steps from index `centre`, within ±1. */
    private centre = 1
    private offset = 0
    private curvature = 0

    constructor(rememberedS: number | null) {
        const sdS = rememberedS === null ? GUESS_SD_S : REMEMBERED_SD_S
        this.costs = DELAYS_S.map(delayS => {
            const offS = delayS - (rememberedS ?? USUAL_DELAY_S)
            return surprise(offS, sdS ** 2)
        })
        this.findBest()
    }

    get delayS(): number {
        return (this.centre + this.offset) * GRID_S
    }

    get learned(): boolean {
        return this.curvature > curvatureFor(LEARNED_SD_S)
    }

    /** The value at the best delay of something that is known for each delay tried. */
    pick(values: Float64Array): number {
        const { centre, offset } = this
        const before = values[centre - 1]
        const after = values[centre + 1]
        const bend = before - 2 * values[centre] + after
        return values[centre] + (offset * (after - before + offset * bend)) / 2
    }

    /** Takes a sample's innovations under each hypothesis. A press counts too: it fits no delay, and so favours none. */
    score(
        hypotheses: readonly {
            innovations: Float64Array
            variance: number
            weight: number
        }[],
        sinceS: number,
    ): void {
        const { costs } = this
        const share = Math.min(1, sinceS / UNRELATED_S)
        for (const { innovations, variance, weight } of hypotheses)
            if (weight > LEAST_WEIGHT)
                for (let index = 0; index < costs.length; index++)
                    costs[index] +=
                        weight * share * surprise(innovations[index], variance)
        this.findBest()
    }

    private findBest(): void {
        const { costs } = this
        const least = Math.min(...costs)
        const best = costs.indexOf(least)
        const centre = Math.max(1, Math.min(costs.length - 2, best))
        const slope = (costs[centre + 1] - costs[centre - 1]) / 2
        this.centre = centre
        this.curvature =
            costs[centre + 1] - 2 * costs[centre] + costs[centre - 1]
        this.offset =
            this.curvature > 0
                ? Math.max(-1, Math.min(1, -slope / this.curvature))
                : best - centre

        const most = curvatureFor(FINEST_SD_S)
        const kept = this.curvature > most ? most / this.curvature : 1
        for (let index = 0; index < costs.length; index++)
            costs[index] = (costs[index] - least) * kept
    }
}
