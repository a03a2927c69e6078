/** The delays tried are 0, 0.2, ... 4.4 s. Between them, three neighbours are interpolated. */
export const DELAY_STEP_S = 0.2
export const DELAY_COUNT = 23

/** Android barometers' usual delay; the first guess. */
const USUAL_DELAY_S = 0.2
// Costs are sums of squared errors in standard deviations. These are the head
// starts of the first guess and of a remembered delay: chance does not overturn
// them in a calm glide, and one real change of climb does.
const GUESS_COST = 12
const REMEMBERED_COST = 40
/** A delay this far behind the best is no explanation for a surprising sample. */
const RULED_OUT_COST = 80
/** Until the delay is learned, one this close behind the best may well be the true one. */
export const RIVAL_COST = 20
/** Old evidence fades once the delay is known this well, so that new evidence always counts. */
const FINEST_SD_S = 0.004
const LEARNED_SD_S = 0.03

/** How well each possible delay of the barometer has agreed with the accelerometer. */
export class DelayScores {
    private readonly costs = new Float64Array(DELAY_COUNT)
    /** The best delay lies `offset` grid steps from index `centre`, within ±1. */
    private centre = 1
    private offset = 0
    private curvature = 0

    constructor(rememberedS: number | null) {
        const most = rememberedS === null ? GUESS_COST : REMEMBERED_COST
        this.costs.forEach((_, index) => {
            const off = index - (rememberedS ?? USUAL_DELAY_S) / DELAY_STEP_S
            this.costs[index] = most * Math.min(1, (off / 2) ** 2)
        })
        this.findBest()
    }

    get delayS(): number {
        return (this.centre + this.offset) * DELAY_STEP_S
    }

    get learned(): boolean {
        return this.curvature > curvatureFor(LEARNED_SD_S)
    }

    /** The value at the best delay of something that is known for each delay tried. */
    pick(valueAt: (index: number) => number): number {
        const { centre, offset } = this
        const before = valueAt(centre - 1)
        const middle = valueAt(centre)
        const after = valueAt(centre + 1)
        const bend = before - 2 * middle + after
        return middle + (offset * (after - before + offset * bend)) / 2
    }

    /** The miss nearest to zero among the delays that are less than `cost` behind the best. */
    leastMiss(misses: Float64Array, cost = RULED_OUT_COST): number {
        let least = this.pick(index => misses[index])
        for (let index = 0; index < DELAY_COUNT; index++) {
            const miss = misses[index]
            if (this.costs[index] < cost && miss * miss < least * least)
                least = miss
        }
        return least
    }

    score(misses: Float64Array, variance: number): void {
        const { costs } = this
        for (let index = 0; index < DELAY_COUNT; index++)
            costs[index] += (misses[index] * misses[index]) / variance
        this.findBest()
    }

    /** The filter has lost its way, and a wrong delay may be why. */
    doubt(): void {
        this.costs.forEach((cost, index) => (this.costs[index] = cost / 4))
        this.findBest()
    }

    private findBest(): void {
        const { costs } = this
        let best = 0
        for (let index = 1; index < DELAY_COUNT; index++)
            if (costs[index] < costs[best]) best = index
        const centre = Math.max(1, Math.min(DELAY_COUNT - 2, best))
        const slope = (costs[centre + 1] - costs[centre - 1]) / 2
        this.centre = centre
        this.curvature =
            costs[centre + 1] - 2 * costs[centre] + costs[centre - 1]
        this.offset =
            this.curvature > 0
                ? Math.max(-1, Math.min(1, -slope / this.curvature))
                : best - centre

        const least = costs[best]
        const most = curvatureFor(FINEST_SD_S)
        const kept = this.curvature > most ? most / this.curvature : 1
        for (let index = 0; index < DELAY_COUNT; index++)
            costs[index] = (costs[index] - least) * kept
    }
}

const curvatureFor = (sdS: number): number => 2 * (DELAY_STEP_S / sdS) ** 2
