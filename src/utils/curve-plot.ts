import {
    CLIMB_STEP_MS,
    POINT_LIMITS,
    hundredths,
    withinLimits,
} from '@vario/engine/tone/curve'
import type { Tone, TonePoint } from '@vario/types/sound'

export const PLOT_HEIGHT = 230
const MARGIN = { left: 52, right: 22, top: 22, bottom: 36 }

/** The climb axis is even up to about this, and tighter beyond: most of a flight is spent within 2 m/s of zero. */
const KNEE_MS = 1.5
const AXIS_END = Math.asinh(POINT_LIMITS.climbMs.max / KNEE_MS)

/** A finger that means to move a point up or down strays sideways by about this many points. */
const SIDEWAYS_SLACK = 10
const SNAP: Record<keyof TonePoint, number> = {
    climbMs: 0.05,
    freqHz: 10,
    cycleMs: 10,
    dutyPct: 1,
}

const snapped = (key: keyof TonePoint, value: number): number =>
    withinLimits(key, hundredths(Math.round(value / SNAP[key]) * SNAP[key]))

/** Where one quantity of a tone curve is drawn, and what a drag there means. */
export class CurvePlot {
    readonly left = MARGIN.left
    readonly right: number
    readonly top = MARGIN.top
    readonly bottom = PLOT_HEIGHT - MARGIN.bottom
    /** The value at the top edge. */
    readonly ceiling: number

    constructor(
        readonly points: readonly TonePoint[],
        readonly quantity: keyof Tone,
        width: number,
    ) {
        this.right = width - MARGIN.right
        const longestMs = Math.max(...points.map(point => point.cycleMs))
        const { max } = POINT_LIMITS[quantity]
        this.ceiling =
            quantity === 'cycleMs'
                ? ([1000, 2000].find(ms => longestMs < ms) ?? max)
                : max
    }

    x(climbMs: number): number {
        return (
            this.left +
            ((this.right - this.left) *
                (Math.asinh(climbMs / KNEE_MS) + AXIS_END)) /
                (2 * AXIS_END)
        )
    }

    y(value: number): number {
        return this.bottom - ((this.bottom - this.top) * value) / this.ceiling
    }

    climbAt(x: number): number {
        return (
            KNEE_MS *
            Math.sinh(
                (2 * AXIS_END * (x - this.left)) / (this.right - this.left) -
                    AXIS_END,
            )
        )
    }

    /** The index of the point that is drawn nearest. */
    nearest(x: number, y: number): number {
        const distances = this.points.map(point =>
            Math.hypot(
                this.x(point.climbMs) - x,
                this.y(point[this.quantity]) - y,
            ),
        )
        return distances.indexOf(Math.min(...distances))
    }

    /** The curve with one point moved by a drag. It cannot pass its neighbours or leave the plot. */
    dragged(index: number, dx: number, dy: number): TonePoint[] {
        const { points, quantity } = this
        const point = { ...points[index] }
        const value =
            point[quantity] - (dy * this.ceiling) / (this.bottom - this.top)
        point[quantity] = snapped(quantity, Math.min(value, this.ceiling))
        if (Math.abs(dx) > SIDEWAYS_SLACK) {
            const lowestMs =
                (points[index - 1]?.climbMs ?? -Infinity) + CLIMB_STEP_MS
            const highestMs =
                (points[index + 1]?.climbMs ?? Infinity) - CLIMB_STEP_MS
            const climbMs = snapped(
                'climbMs',
                this.climbAt(this.x(point.climbMs) + dx),
            )
            point.climbMs = hundredths(
                Math.min(Math.max(climbMs, lowestMs), highestMs),
            )
        }
        return points.map((old, each) => (each === index ? point : old))
    }
}
