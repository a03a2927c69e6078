import type { LatLon } from '@vario/types/geo'
import type { ClosingAdvice, ClosingGoal, Prospect } from '@vario/types/score'
import { RULE_SETS, closingCircles, trianglePoints } from './rules'
import { bearingDeg, distanceM } from '@vario/engine/geo/sphere'

/** A thermal on the edge of a closing circle must not sound at every turn. */
const REARM_KM = 0.3
/** On the very edge of a circle, rounding would decide its points. */
const INSIDE_KM = 1e-6

/** Follows the pilot towards the closing, fix by fix, between the scorer's updates. */
export class ClosingGuide {
    private prospect: Prospect | null = null
    private gapKm = Infinity
    /** The circles still to be announced. None at first, so that what was closed before we looked is not. */
    private unannounced = 0

    aimAt(prospect: Prospect | null): void {
        const isSame = prospect?.perimeterKm === this.prospect?.perimeterKm
        this.gapKm = Math.min(
            prospect?.gapKm ?? Infinity,
            isSame ? this.gapKm : Infinity,
        )
        this.prospect = prospect
    }

    /** `justClosed` is true once for each circle that the pilot reaches. */
    follow(
        position: LatLon,
    ): { advice: ClosingAdvice; justClosed: boolean } | null {
        if (!this.prospect) return null
        const { closeAt, faiTurn, isFai, perimeterKm } = this.prospect
        const rules = RULE_SETS[this.prospect.rules]
        const awayKm = distanceM(position, closeAt) / 1000
        const gapKm = (this.gapKm = Math.min(this.gapKm, awayKm))
        const circles = closingCircles(rules, perimeterKm)

        const outside = (km: number): number =>
            circles.filter(({ radiusKm }) => km > radiusKm).length
        const justClosed = outside(gapKm) < this.unannounced
        this.unannounced = Math.max(
            Math.min(this.unannounced, outside(gapKm)),
            outside(gapKm - REARM_KM),
        )

        const pointsAt = (km: number): number =>
            trianglePoints(rules, isFai, 1000 * perimeterKm, 1000 * km)
        const goals = circles.map((circle): ClosingGoal => ({
            ...circle,
            toGoKm: gapKm <= circle.radiusKm ? 0 : awayKm - circle.radiusKm,
            points: pointsAt(Math.min(gapKm, circle.radiusKm - INSIDE_KM)),
        }))
        const advice = {
            isFai,
            perimeterKm,
            gapKm,
            bearingDeg: bearingDeg(position, closeAt),
            goals,
            next: goals.find(({ toGoKm }) => toGoKm > 0) ?? null,
            points: pointsAt(gapKm),
            fullPoints: pointsAt(0),
            toFai: faiTurn && {
                toGoKm: distanceM(position, faiTurn.at) / 1000,
                bearingDeg: bearingDeg(position, faiTurn.at),
                points: faiTurn.points,
            },
        }
        return { advice, justClosed }
    }
}
