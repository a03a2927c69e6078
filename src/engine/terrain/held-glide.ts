import type { FlightState } from '@vario/types/flight'
import type { Pilot } from './glide'
import { kmhOf } from '@vario/engine/geo/speed'
import { bearingDeg, distanceM, wrap180 } from '@vario/engine/geo/sphere'

/** What the pilot has made good on the present glide, leaving out its patches of sink and lift. */
export interface HeldGlide {
    trackDeg: number
    speedKmh: number
    /** Over the ground; Infinity while no height is lost. */
    ratio: number
}

const SLICE_S = 5
/** Longer than the sink around a thermal takes to cross. */
const FEWEST_SLICES = 6
const MOST_SLICES = 24
/** The way made good is this share of the way flown, which allows for weaving but not for a circle. */
const STRAIGHTNESS = 0.9
/** A glide is remembered through a few turns. */
const KEPT_S = 45
/** Smaller changes are not passed on, so that a verdict on its edge does not flicker. */
const LEAST_CHANGE = 0.1
const LEAST_TURN_DEG = 5

interface Mark extends Pilot {
    clockS: number
    /** From the mark before. */
    flownM: number
    sinkMs: number
}

const middleMean = (values: number[]): number => {
    const cut = values.length >> 2
    const middle = values.sort((a, b) => a - b).slice(cut, values.length - cut)
    return middle.reduce((sum, value) => sum + value) / middle.length
}

const isAlike = (one: number, other: number): boolean =>
    one === other || Math.abs(one / other - 1) < LEAST_CHANGE

export class GlideMeter {
    private marks: Mark[] = []
    private held: HeldGlide | null = null
    private measuredS = -Infinity

    reset(): void {
        this.marks = []
        this.held = null
    }

    /** The same object until the glide has really changed. */
    update({ position, altitudeM, clockS }: FlightState): HeldGlide | null {
        const last = this.marks.at(-1)
        const sinceS = clockS - (last?.clockS ?? -Infinity)
        if (position && altitudeM !== null && sinceS >= SLICE_S) {
            if (sinceS > KEPT_S) this.marks = []
            this.marks = [
                ...this.marks.slice(-MOST_SLICES),
                {
                    ...position,
                    altitudeM,
                    clockS,
                    flownM: last ? distanceM(last, position) : 0,
                    sinkMs: last ? (last.altitudeM - altitudeM) / sinceS : 0,
                },
            ]
            const measured = this.measure()
            if (measured) this.take(measured, clockS)
        }
        if (clockS - this.measuredS > KEPT_S) this.held = null
        return this.held
    }

    private measure(): HeldGlide | null {
        const { marks } = this
        const now = marks[marks.length - 1]
        let first = marks.length - 1
        for (let flownM = 0; first > 0; first--) {
            flownM += marks[first].flownM
            if (distanceM(marks[first - 1], now) <= STRAIGHTNESS * flownM) break
        }
        const slices = marks.slice(first + 1)
        if (slices.length < FEWEST_SLICES) return null
        const start = marks[first]
        const speedMs = distanceM(start, now) / (now.clockS - start.clockS)
        return {
            trackDeg: bearingDeg(start, now),
            speedKmh: kmhOf(speedMs),
            ratio:
                speedMs /
                Math.max(0, middleMean(slices.map(({ sinkMs }) => sinkMs))),
        }
    }

    private take(measured: HeldGlide, clockS: number): void {
        const { held } = this
        this.measuredS = clockS
        if (
            !held ||
            !isAlike(held.ratio, measured.ratio) ||
            !isAlike(held.speedKmh, measured.speedKmh)
        )
            this.held = measured
        else if (
            Math.abs(wrap180(held.trackDeg - measured.trackDeg)) >
            LEAST_TURN_DEG
        )
            this.held = { ...held, trackDeg: measured.trackDeg }
    }
}
