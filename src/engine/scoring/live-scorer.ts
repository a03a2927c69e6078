import { CompassPath } from './compass-path'
import type { Job } from '@vario/engine/job'
import type { Tolerance } from './pace'
import type { Triangle } from './triangle-search'
import { TriangleOptimiser } from './triangle-optimiser'
import { scoreOf } from './score-of'
import { triangleMultiplier } from './rules'
import { FixSpace, STEPS_PER_DEGREE } from './fix-space'
import type { Prospect, RoutePoint, Score } from '@vario/types/score'

const UPDATE_INTERVAL_MS = 10_000
/** Thinning moves no point by more than this. A route has eight ends of legs, so it loses 8 m at most. */
const SPACING_M = 1
/** What a path may lose beside the thinning. It takes a compass of 71 directions. */
const PATH_SHARE = 0.001
/**
 * The work that an update may take on average, in steps of about half a
 * millisecond on the phone's engine. What it leaves is saved for a dear hour.
 */
const STEPS_PER_UPDATE = 30
const MOST_SAVED_STEPS = 10_000
/** With nothing saved, a search takes so many steps at a tolerance, and then doubles it. */
const DOUBLING_STEPS = 3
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
    private readonly space = new FixSpace(this.columns, SPACING_M)
    private readonly open = new CompassPath(this.space, true, PATH_SHARE)
    private readonly threeTp = new CompassPath(this.space, false, PATH_SHARE)
    /** The step up to which work is paid for. */
    private paidSteps = MOST_SAVED_STEPS
    /**
     * With the thinning, this keeps a triangle within 50 m or 0.3 % of the best. It
     * widens only after long on one spot, where countless triangles nearly tie.
     */
    private readonly tolerance: Tolerance = (metres, steps) => {
        const unpaid = Math.min(steps, this.space.pace.steps - this.paidSteps)
        const doublings = Math.max(0, Math.floor(unpaid / DOUBLING_STEPS))
        return (Math.max(50, 0.003 * metres) - 8 * SPACING_M) * 2 ** doublings
    }
    private readonly optimiser = new TriangleOptimiser(
        this.space,
        this.tolerance,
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
        const { columns, optimiser, space } = this
        const points = this.unread
        this.unread = []
        const { steps } = space.pace
        const savedSteps = Math.max(0, this.paidSteps - steps)
        this.paidSteps =
            steps + Math.min(MOST_SAVED_STEPS, savedSteps + STEPS_PER_UPDATE)
        for (const { t, lat, lon } of points) {
            columns.t.push((this.updatedT = t))
            columns.lat.push(rounded(lat))
            columns.lon.push(rounded(lon))
            if (space.pace.spend(5)) yield
        }
        const firstNew = space.count
        yield* space.catchUp()
        yield* this.open.add(firstNew, space.count - 1)
        yield* this.threeTp.add(firstNew, space.count - 1)
        const open = this.open.path
        const threeTp =
            this.threeTp.path.metres > open.metres ? this.threeTp.path : open
        if (yield* optimiser.update())
            this.prospect = yield* this.findProspect()
        return {
            score: scoreOf(space, { open, threeTp }, optimiser.best, false),
            prospect: this.prospect,
        }
    }

    private *findProspect(): Job<Prospect | null> {
        const { optimiser, space } = this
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
