import type { Job } from '@vario/engine/job'
import { Optimiser } from './optimiser'
import { scoreOf } from './score-of'
import { triangleMultiplier } from './rules'
import { FixSpace, STEPS_PER_DEGREE } from './fix-space'
import { OLD_GAP_TIE_M, type Triangle } from './triangle-search'
import type { Prospect, RoutePoint, Score } from '@vario/types/score'

const UPDATE_INTERVAL_MS = 10_000
/** Thinning moves no point by more than this. A route has eight ends of legs, so it loses 16 m at most. */
const SPACING_M = 2
/** With the thinning, this keeps a route within 50 m or 0.3 % of the best. */
const toleranceFor = (metres: number): number =>
    Math.max(50, 0.003 * metres) - 8 * SPACING_M - OLD_GAP_TIE_M
/** Anything smaller is a thermal or a beat of the ridge, which nobody sets out to close. */
const SMALLEST_PROSPECT_M = 2000

export interface LiveScore {
    score: Score
    prospect: Prospect | null
}

/** As the logger will write it, so that the score in flight never exceeds that of the log. */
const rounded = (degrees: number): number =>
    (Math.sign(degrees) * Math.round(Math.abs(degrees) * STEPS_PER_DEGREE)) /
    STEPS_PER_DEGREE

const fullWorthOf = (triangle: Triangle | null): number =>
    triangle
        ? triangle.perimeterM * triangleMultiplier(triangle.isFai, true)
        : 0

/** Scores one flight as it is flown. Run one `update` at a time; points may be added meanwhile. */
export class LiveScorer {
    private readonly columns = {
        t: [] as number[],
        lat: [] as number[],
        lon: [] as number[],
    }
    private readonly optimiser = new Optimiser(
        new FixSpace(this.columns, SPACING_M),
        toleranceFor,
    )
    private unread: RoutePoint[]
    private updatedT = -Infinity
    /** The greatest perimeters, closed or not. */
    private widest: Triangle | null = null
    private widestFai: Triangle | null = null
    private chosen: { triangle: Triangle; gapM: number } | null = null
    private prospect: Prospect | null = null

    /** `flown` holds the points since take-off: many, after a resume. */
    constructor(flown: readonly RoutePoint[] = []) {
        this.unread = flown.slice()
    }

    add(point: RoutePoint): void {
        this.unread.push(point)
    }

    get isDue(): boolean {
        const newest = this.unread[this.unread.length - 1]
        return (
            !!newest && Math.abs(newest.t - this.updatedT) >= UPDATE_INTERVAL_MS
        )
    }

    *update(): Job<LiveScore> {
        const { columns, optimiser } = this
        const points = this.unread
        this.unread = []
        for (const { t, lat, lon } of points) {
            columns.t.push((this.updatedT = t))
            columns.lat.push(rounded(lat))
            columns.lon.push(rounded(lon))
            if (optimiser.space.pace.spend(5)) yield
        }
        if (yield* optimiser.update())
            this.prospect = yield* this.findProspect()
        return {
            score: scoreOf(optimiser.space, optimiser.optimum, false),
            prospect: this.prospect,
        }
    }

    private *findProspect(): Job<Prospect | null> {
        const { optimiser } = this
        const { space } = optimiser
        const widestM = this.widest?.metres ?? SMALLEST_PROSPECT_M
        this.widest =
            (yield* optimiser.newTriangle(false, null, widestM)) ?? this.widest
        if (!this.widest) return null

        let triangle = this.widest
        if (!triangle.isFai) {
            const toBeatM =
                Math.max(fullWorthOf(triangle), fullWorthOf(this.widestFai)) /
                triangleMultiplier(true, true)
            this.widestFai =
                (yield* optimiser.newTriangle(true, null, toBeatM)) ??
                this.widestFai
        } else this.widestFai = triangle
        if (
            this.widestFai &&
            fullWorthOf(this.widestFai) > fullWorthOf(triangle)
        )
            triangle = this.widestFai

        const [first, second, third] = triangle.fixes
        const known = this.chosen?.triangle === triangle ? this.chosen : null
        const gap = yield* optimiser.gap(
            first,
            known ? optimiser.firstNew : third,
        )
        const gapM = Math.min(gap.metres, known?.gapM ?? Infinity)
        this.chosen = { triangle, gapM }
        const nearest = yield* optimiser.gap(first, space.count - 1)
        return {
            turnpoints: [
                space.pointAt(first),
                space.pointAt(second),
                space.pointAt(third),
            ],
            isFai: triangle.isFai,
            perimeterKm: triangle.perimeterM / 1000,
            gapKm: gapM / 1000,
            closeAt: space.pointAt(nearest.start),
        }
    }
}
