import type { Job } from '@vario/engine/job'
import { EARTH_RADIUS_M, RAD } from '@vario/engine/geo/sphere'
import type { FixColumns, RoutePoint } from '@vario/types/score'
import { Pace, RUN_LENGTH } from './pace'

export interface Vector {
    x: number
    y: number
    z: number
}

const { cos, sin, sqrt } = Math

const DIAMETER_M = 2 * EARTH_RADIUS_M
const CUBIC_TERM = 1 / (24 * EARTH_RADIUS_M ** 2)
const QUINTIC_TERM = 3 / (640 * EARTH_RADIUS_M ** 4)
/** Up to this chord, the series for the arc is good to 0.1 mm, and much faster than an arcsine. */
const SERIES_LIMIT_M = 500_000

/** The great-circle distance over a chord. It is convex, which all our bounds rest on. */
export const arcOver = (chordM: number): number => {
    if (chordM > SERIES_LIMIT_M)
        return DIAMETER_M * Math.asin(Math.min(1, chordM / DIAMETER_M))
    const square = chordM * chordM
    return chordM * (1 + square * (CUBIC_TERM + square * QUINTIC_TERM))
}

/** A B record holds thousandths of a minute. */
export const STEPS_PER_DEGREE = 60_000

/**
 * Some loggers add further decimals in an extension. Leagues score without
 * them, and one metre can decide whether a triangle is FAI, so we do the same.
 */
export const asLogged = (degrees: number): number => {
    const steps = degrees * STEPS_PER_DEGREE
    return ((steps < 0 ? steps - 1e-6 : steps + 1e-6) | 0) / STEPS_PER_DEGREE
}

/**
 * Fixes as points in space, in metres from the earth's centre. There the date
 * line and the poles are nothing special. A fix is named by its index.
 */
export class FixSpace {
    readonly pace = new Pace()
    x = new Float64Array(0)
    y = new Float64Array(0)
    z = new Float64Array(0)
    /** Each fix's chord from the first, and the longest of those up to it. */
    outM = new Float64Array(0)
    reachM = new Float64Array(0)
    count = 0
    /** The fix that is farthest from the first. */
    farthest = 0
    /** The most that a distance on this track grows for each metre of its chord. */
    arcGrowth = NaN

    /** The row of `columns` that each fix came from. */
    private rows = new Int32Array(0)
    private rowsRead = 0

    /** A fix within `spacingM` of the one kept before it is left out. `columns` may grow. */
    constructor(
        private readonly columns: FixColumns,
        private readonly spacingM = 0,
    ) {}

    /** Takes in the rows that the columns have gained. */
    *catchUp(): Job<void> {
        const rowCount = this.columns.t.length
        this.reserve(this.count + rowCount - this.rowsRead)
        while (this.rowsRead < rowCount) {
            const end = Math.min(rowCount, this.rowsRead + RUN_LENGTH / 2)
            const isDue = this.pace.spend(3 * (end - this.rowsRead))
            this.read(end)
            if (isDue) yield
        }
    }

    /** Returns a way to forget the fixes that are taken in from now on. The columns must lose their rows too. */
    mark(): () => void {
        const { count, farthest, arcGrowth, rowsRead } = this
        const kept = { count, farthest, arcGrowth, rowsRead }
        return () => void Object.assign(this, kept)
    }

    metres(from: number, to: number): number {
        return arcOver(this.chord(from, to))
    }

    chord(from: number, to: number): number {
        const dx = this.x[from] - this.x[to]
        const dy = this.y[from] - this.y[to]
        const dz = this.z[from] - this.z[to]
        return sqrt(dx * dx + dy * dy + dz * dz)
    }

    /** From a point on the earth's surface. */
    metresFrom(point: Vector, to: number): number {
        const dx = point.x - this.x[to]
        const dy = point.y - this.y[to]
        const dz = point.z - this.z[to]
        return arcOver(sqrt(dx * dx + dy * dy + dz * dz))
    }

    pointAt(fix: number): RoutePoint {
        const { t, lat, lon } = this.columns
        const row = this.rows[fix]
        return { lat: asLogged(lat[row]), lon: asLogged(lon[row]), t: t[row] }
    }

    private read(end: number): void {
        const { x, y, z, outM, reachM, rows } = this
        const { lat, lon } = this.columns
        const spacingSquare = this.spacingM * this.spacingM
        let count = this.count
        for (let row = this.rowsRead; row < end; row++) {
            if (!Number.isFinite(lat[row] + lon[row])) continue
            const north = asLogged(lat[row]) * RAD
            const east = asLogged(lon[row]) * RAD
            const fromAxis = EARTH_RADIUS_M * cos(north)
            const px = (x[count] = fromAxis * cos(east))
            const py = (y[count] = fromAxis * sin(east))
            const pz = (z[count] = EARTH_RADIUS_M * sin(north))
            if (count > 0) {
                let dx = px - x[count - 1]
                let dy = py - y[count - 1]
                let dz = pz - z[count - 1]
                if (dx * dx + dy * dy + dz * dz <= spacingSquare) continue
                dx = px - x[0]
                dy = py - y[0]
                dz = pz - z[0]
                const square = dx * dx + dy * dy + dz * dz
                const chordM = (outM[count] = sqrt(square))
                if (chordM > reachM[count - 1]) this.farthest = count
                reachM[count] = outM[this.farthest]
            }
            rows[count++] = row
        }
        this.count = count
        this.rowsRead = end
        // Capped just short of the antipodes, where it would be infinite.
        const sineSquare = ((outM[this.farthest] ?? 0) / EARTH_RADIUS_M) ** 2
        this.arcGrowth = 1 / sqrt(Math.max(1e-4, 1 - sineSquare))
    }

    private reserve(needed: number): void {
        if (needed <= this.rows.length) return
        const capacity = Math.max(needed, 2 * this.rows.length)
        for (const axis of ['x', 'y', 'z', 'outM', 'reachM'] as const) {
            const grown = new Float64Array(capacity)
            grown.set(this[axis])
            this[axis] = grown
        }
        const rows = new Int32Array(capacity)
        rows.set(this.rows)
        this.rows = rows
    }
}
