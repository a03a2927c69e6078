import type { Base } from '@vario/services/data/base'
import type { FlightState } from '@vario/types/flight'
import type { Library } from '@vario/services/data/imports/library'
import type { Unit } from '@vario/services/data/unit'

const ID = 'alerts-paused'
/** At 10 m/s, the pilot has by then flown a quarter of the alert's margin unseen. */
const PAUSE_S = 5

/** Says so when alerts stop in flight for want of a position, since no banner would otherwise read as nothing near. */
export class AlertPause implements Unit {
    readonly name = 'The notice of paused alerts'
    private placedS = Infinity

    constructor(
        private readonly base: Base,
        private readonly library: Library,
    ) {}

    update({ position, doubtfulFix, clockS }: FlightState): void {
        const { notices, status } = this.base
        if (position) {
            this.placedS = clockS
            return notices.clear(ID)
        }
        const { classCounts, obstacleCount } = this.library.contents.get()
        if (
            clockS - this.placedS < PAUSE_S ||
            classCounts.size + obstacleCount === 0 ||
            !status.logging.get().airborne
        )
            return
        // Once for each gap, so that a dismissed banner stays away.
        this.placedS = Infinity
        notices.raise({
            id: ID,
            level: 'warning',
            headline: 'Alerts paused',
            text: `${doubtfulFix ? 'GNSS is doubtful' : 'No position'}, so airspace and obstacles are not watched.`,
            actionLabel: 'OK',
        })
    }

    reset(): void {
        this.placedS = Infinity
        this.base.notices.clear(ID)
    }
}
