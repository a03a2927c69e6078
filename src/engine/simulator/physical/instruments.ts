import { STEP_S } from './glider'
import { GRAVITY, pressureAtAltitude } from '@vario/engine/geo/atmosphere'
import { type Random, Wander } from '@vario/engine/simulator/random'
import { type Vector, vector } from '@vario/engine/geo/rotation'

/** A sensor with three axes, each with its own bias, scale error, crosstalk and noise. */
export class Triad {
    private readonly axes: { bias: Wander; offset: number; gains: number[] }[]

    constructor(
        private readonly random: Random,
        mostBias: number,
        mostScaleError: number,
        private readonly noiseSd: number,
    ) {
        const within = (most: number): number => random.between(-most, most)
        this.axes = [0, 1, 2].map(axis => ({
            offset: within(mostBias),
            bias: new Wander(random, mostBias / 10, 200, STEP_S),
            gains: [0, 1, 2].map(other =>
                other === axis
                    ? 1 + within(mostScaleError)
                    : within(mostScaleError / 3),
            ),
        }))
    }

    read({ x, y, z }: Vector): Vector {
        return vector(
            ...this.axes.map(
                ({ offset, bias, gains }) =>
                    gains[0] * x +
                    gains[1] * y +
                    gains[2] * z +
                    offset +
                    bias.next() +
                    this.noiseSd * this.random.normal(),
            ),
        )
    }
}

/** A barometer in the airflow: noisy, smoothed and late. The slowest ones are the quietest and the latest. */
export class Barometer {
    readonly delayS: number
    /** The share of the dynamic pressure that it feels. */
    readonly airflowShare: number
    private readonly smoothingS: number
    private readonly eddies: Wander
    private readonly noise: Wander
    /** A ring of the heights that it felt, to be reported later. */
    private readonly felt: Float64Array
    private steps = 0

    constructor(random: Random, hz: number, heightM: number) {
        const between = random.between.bind(random)
        const slow = hz < 2
        this.delayS = slow ? between(0.3, 3.5) : between(0, 0.5)
        this.smoothingS = slow ? between(0, 1) : between(0, 0.2)
        this.airflowShare = between(-0.4, 0.4)
        this.eddies = new Wander(
            random,
            random.logBetween(0.005, 0.05),
            between(0.2, 1.5),
            STEP_S,
        )
        this.noise = new Wander(
            random,
            slow ? between(0.02, 0.1) : between(0.05, 0.3),
            random.logBetween(0.02, 0.25),
            1 / hz,
        )
        this.felt = new Float64Array(Math.round(this.delayS / STEP_S) + 1).fill(
            heightM,
        )
    }

    feel(heightM: number, airspeedMs: number): void {
        const { felt } = this
        const dynamicM = airspeedMs ** 2 / (2 * GRAVITY)
        const nowM =
            heightM - (this.airflowShare + this.eddies.next()) * dynamicM
        const lastM = felt[this.steps % felt.length]
        felt[++this.steps % felt.length] =
            lastM + ((nowM - lastM) * STEP_S) / (STEP_S + this.smoothingS)
    }

    read(): number {
        const { felt } = this
        return pressureAtAltitude(
            felt[(this.steps + 1) % felt.length] + this.noise.next(),
        )
    }
}
