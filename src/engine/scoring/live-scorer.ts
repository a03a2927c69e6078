import { CompassPath } from './compass-path'
import type { Job } from '@vario/engine/job'
import { Prospector } from './prospector'
import type { Tolerance } from './pace'
import { TriangleOptimiser } from './triangle-optimiser'
import { XCONTEST } from './rules'
import { scoreOf } from './score-of'
import { FlownFixes, SPACING_M } from './flown-fixes'
import type { Prospect, RoutePoint, RuleSet, Score } from '@vario/types/score'

const UPDATE_INTERVAL_MS = 10_000
/** What a path may lose beside the thinning. It takes a compass of 71 directions. */
const PATH_SHARE = 0.001
/**
 * The work that an update may take on average, in steps of about half a
 * millisecond on the phone's engine. What it leaves is saved for a dear hour.
 */
const STEPS_PER_UPDATE = 35
const MOST_SAVED_STEPS = 10_000
/** With nothing saved, a search takes so many steps at a tolerance, and then doubles it. */
const DOUBLING_STEPS = 3

export interface LiveScore {
    score: Score
    prospect: Prospect | null
}

/** Scores one flight as it is flown. Run one `update` at a time; points may be added meanwhile. */
export class LiveScorer {
    private readonly fixes = new FlownFixes()
    private readonly space = this.fixes.space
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
    private readonly optimiser: TriangleOptimiser
    private readonly prospector: Prospector
    private unread: RoutePoint[]
    private updatedT = -Infinity
    private prospect: Prospect | null = null

    /** `flown` holds the points since take-off: many, after a resume. */
    constructor(
        flown: readonly RoutePoint[] = [],
        private readonly rules: RuleSet = XCONTEST,
    ) {
        const { fixes, space, tolerance, threeTp } = this
        this.unread = flown.slice()
        this.optimiser = new TriangleOptimiser(space, rules, tolerance)
        this.prospector = new Prospector(fixes, rules, this.optimiser, threeTp)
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
        const { optimiser, rules, space } = this
        const points = this.unread
        this.unread = []
        const { steps } = space.pace
        const savedSteps = Math.max(0, this.paidSteps - steps)
        this.paidSteps =
            steps + Math.min(MOST_SAVED_STEPS, savedSteps + STEPS_PER_UPDATE)
        this.updatedT = points[points.length - 1]?.t ?? this.updatedT
        const firstNew = space.count
        yield* this.fixes.add(points)
        yield* this.open.add(firstNew, space.count - 1)
        yield* this.threeTp.add(firstNew, space.count - 1)
        const open = this.open.path
        const threeTp =
            this.threeTp.path.metres > open.metres ? this.threeTp.path : open
        if (yield* optimiser.update())
            this.prospect = yield* this.prospector.find()
        return {
            score: scoreOf(
                space,
                rules,
                { open, threeTp },
                optimiser.best,
                false,
            ),
            prospect: this.prospect,
        }
    }
}
