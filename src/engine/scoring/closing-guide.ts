import type { LatLon } from '@vario/types/geo'
import { CLOSING_SHARE, TIGHT_CLOSING_SHARE, triangleMultiplier } from './rules'
import type {
    ClosingAdvice,
    ClosingGoal,
    ClosingStage,
    Prospect,
} from '@vario/types/score'
import { bearingDeg, distanceM } from '@vario/engine/geo/sphere'

/** A thermal on the edge of a closing circle must not sound at every turn. */
const REARM_KM = 0.3

const STAGES: readonly ClosingStage[] = ['open', 'closed', 'tight']

/** How many of the two limits a gap is within. */
const limitsMet = (gapKm: number, perimeterKm: number): number =>
    [CLOSING_SHARE, TIGHT_CLOSING_SHARE].filter(
        share => gapKm <= share * perimeterKm,
    ).length

/** Follows the pilot towards the closing, fix by fix, between the scorer's updates. */
export class ClosingGuide {
    private prospect: Prospect | null = null
    private gapKm = Infinity
    /** Starts at the top, so that what was closed before we looked is not announced. */
    private announced = STAGES.length - 1

    aimAt(prospect: Prospect | null): void {
        const isSame = prospect?.perimeterKm === this.prospect?.perimeterKm
        this.gapKm = Math.min(
            prospect?.gapKm ?? Infinity,
            isSame ? this.gapKm : Infinity,
        )
        this.prospect = prospect
    }

    /** `justClosed` is true once for each limit that the pilot reaches. */
    follow(
        position: LatLon,
    ): { advice: ClosingAdvice; justClosed: boolean } | null {
        if (!this.prospect) return null
        const { closeAt, isFai, perimeterKm } = this.prospect
        const awayKm = distanceM(position, closeAt) / 1000
        const gapKm = (this.gapKm = Math.min(this.gapKm, awayKm))

        const met = limitsMet(gapKm, perimeterKm)
        const justClosed = met > this.announced
        const nearlyMet = limitsMet(gapKm - REARM_KM, perimeterKm)
        this.announced = Math.min(Math.max(this.announced, met), nearlyMet)

        const goal = (share: number, isTight: boolean): ClosingGoal => {
            const limitKm = share * perimeterKm
            return {
                limitKm,
                toGoKm: gapKm <= limitKm ? 0 : awayKm - limitKm,
                xcontestPoints:
                    (perimeterKm - Math.min(gapKm, limitKm)) *
                    triangleMultiplier(isFai, isTight || met === 2),
            }
        }
        const advice = {
            stage: STAGES[met],
            isFai,
            perimeterKm,
            gapKm,
            bearingDeg: bearingDeg(position, closeAt),
            closed: goal(CLOSING_SHARE, false),
            tight: goal(TIGHT_CLOSING_SHARE, true),
            fullPoints: perimeterKm * triangleMultiplier(isFai, true),
        }
        return { advice, justClosed }
    }
}
