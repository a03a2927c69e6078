import type { CompassPath } from './compass-path'
import type { FlownFixes } from './flown-fixes'
import type { Job } from '@vario/engine/job'
import type { Tolerance } from './pace'
import type { Triangle } from './triangle-search'
import type { TriangleOptimiser } from './triangle-optimiser'
import { trianglePoints } from './rules'
import type { FaiTurn, Prospect, RuleSet } from '@vario/types/score'
import { legsOf, sectorEntry } from './fai-sectors'

/** Anything smaller is a thermal or a beat of the ridge, which nobody sets out to close. */
const SMALLEST_PROSPECT_M = 2000
/** A detour is shown only where it gains this much. */
const LEAST_GAIN = 1.02
/** The way that is flown in thought has a fix every this share of the perimeter. */
const STRIDE_SHARE = 1 / 400

/** The points shown are to hold within 1 %. Only a search that drags on, among hours of like circles, settles for less. */
const promiseTolerance: Tolerance = (metres, steps) =>
    0.004 * metres * 2 ** Math.floor(steps / 20)

/** Finds the triangle in the making, and the turn that would make it FAI. */
export class Prospector {
    /** The greatest perimeters, closed or not. */
    private widest: Triangle | null = null
    private widestFai: Triangle | null = null
    private chosen: { triangle: Triangle; gapM: number } | null = null

    constructor(
        private readonly flown: FlownFixes,
        private readonly rules: RuleSet,
        private readonly optimiser: TriangleOptimiser,
        private readonly threeTp: CompassPath,
    ) {}

    /** After each update of the optimiser. */
    *find(): Job<Prospect | null> {
        const { optimiser } = this
        const { space } = this.flown
        const triangle = yield* this.richestIfClosed()
        if (!triangle) return null

        const [first, second, third] = triangle.fixes
        const known = this.chosen?.triangle === triangle ? this.chosen : null
        const gap = yield* optimiser.gap(
            first,
            known ? optimiser.firstNew : third,
        )
        const gapM = Math.min(gap.metres, known?.gapM ?? Infinity)
        this.chosen = { triangle, gapM }
        const nearest = yield* optimiser.gap(first, space.count - 1)
        const prospect: Prospect = {
            rules: this.rules.id,
            turnpoints: [
                space.pointAt(first),
                space.pointAt(second),
                space.pointAt(third),
            ],
            isFai: triangle.isFai,
            perimeterKm: triangle.perimeterM / 1000,
            gapKm: gapM / 1000,
            closeAt: space.pointAt(nearest.start),
            faiTurn: null,
        }
        if (triangle.isFai) return prospect
        const faiTurn = yield* this.faiTurn(prospect, this.fullWorth(triangle))
        return { ...prospect, faiTurn }
    }

    private fullWorth(triangle: Triangle | null): number {
        return triangle
            ? trianglePoints(this.rules, triangle.isFai, triangle.perimeterM)
            : 0
    }

    private faiPerimeterM(points: number): number {
        return points / trianglePoints(this.rules, true, 1)
    }

    private *richestIfClosed(): Job<Triangle | null> {
        const { optimiser } = this
        const widestM = this.widest?.metres ?? SMALLEST_PROSPECT_M
        const widest = (this.widest =
            (yield* optimiser.newTriangle(false, null, widestM)) ?? this.widest)
        if (!widest) return null
        if (widest.isFai) return (this.widestFai = widest)

        const toBeatM = this.faiPerimeterM(
            Math.max(this.fullWorth(widest), this.fullWorth(this.widestFai)),
        )
        this.widestFai =
            (yield* optimiser.newTriangle(true, null, toBeatM)) ??
            this.widestFai
        return this.fullWorth(this.widestFai) > this.fullWorth(widest)
            ? this.widestFai
            : widest
    }

    /** Of the sectors on the flat triangle's three legs, the nearest that pays. */
    private *faiTurn(
        { turnpoints, closeAt }: Prospect,
        flatPoints: number,
    ): Job<FaiTurn | null> {
        const { space } = this.flown
        const pilot = space.pointAt(space.count - 1)
        const leastM = this.faiPerimeterM(LEAST_GAIN * flatPoints)
        const entries = legsOf(turnpoints)
            .flatMap(leg => {
                const entry = sectorEntry(leg, pilot, leastM)
                return entry ? [{ ...entry, leg }] : []
            })
            .sort((p, q) => p.awayM - q.awayM)
        yield
        for (const { at, leg, perimeterM } of entries) {
            const points = yield* this.flown.imagine(
                [at, closeAt],
                STRIDE_SHARE * perimeterM,
                stops => this.faiPoints(stops, perimeterM),
            )
            if (points !== null) return { at, leg, points }
        }
        return null
    }

    /** The way to a sector and home can make a better route than the triangle aimed at. Null if that is not FAI. */
    private *faiPoints(
        stops: number[],
        perimeterM: number,
    ): Job<number | null> {
        const { optimiser, rules, threeTp } = this
        const aimedAt = trianglePoints(rules, true, perimeterM)
        const better = yield* optimiser.supposing(aimedAt, promiseTolerance)
        const points = Math.max(aimedAt, optimiser.worthOf(better))
        const asPath = (rules.path * threeTp.metresAfter(stops)) / 1000
        return better?.isFai === false || asPath > points ? null : points
    }
}
