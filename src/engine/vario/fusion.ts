import type { InertialPath } from './inertial-path'
import { Kalman } from './kalman'
import type { PhoneTraits } from './phone-traits'

/** Some phones smooth pressure before they report it: an iPhone hides a sway of 0.3 m every 3 s. */
const SMOOTHINGS_S = [0, 0.7, 1.3, 2, 2.9]
/** Another filter takes over once it has been less surprised by this much, which chance does not reach. */
const TAKEOVER_LEAD = 20
/** A filter never falls further behind than this, so that it can come back. */
const GREATEST_LAG = 60

/** Runs a Kalman filter for each way in which the barometer may be smoothed, and follows the one that foresees it best. */
export class Fusion {
    best: Kalman

    private readonly filters: Kalman[]
    /** How much more each filter has been surprised than the best. */
    private lags = SMOOTHINGS_S.map(() => 0)

    constructor(
        private readonly path: InertialPath,
        traits: PhoneTraits | null,
    ) {
        this.filters = SMOOTHINGS_S.map(each => new Kalman(path, each, traits))
        this.best =
            this.filters.find(
                ({ smoothingS }) => smoothingS === traits?.baroSmoothingS,
            ) ?? this.filters[0]
    }

    /** Starts at `step`, from a rough height and climb. What is known of the phone stays. */
    restart(step: number, heightM: number, climbMs: number): void {
        this.path.restart(step)
        this.filters.forEach(each => each.restart(step, heightM, climbMs))
    }

    record(step: number): void {
        const { filters } = this
        this.path.record(step)
        for (let index = 0; index < filters.length; index++)
            filters[index].record(step)
    }

    measure(timeS: number, heightM: number): void {
        const { filters } = this
        const totals = filters.map(
            (each, index) => this.lags[index] + each.measure(timeS, heightM),
        )
        const least = Math.min(...totals)
        if (least < totals[filters.indexOf(this.best)] - TAKEOVER_LEAD)
            this.best = filters[totals.indexOf(least)]
        const own = totals[filters.indexOf(this.best)]
        this.lags = totals.map(total => Math.min(GREATEST_LAG, total - own))
        this.path.restingAccel = this.best.bias
    }
}
