import type { Base } from '@vario/services/data/base'
import type { Cues } from '@vario/services/data/sound/cues'
import type { Elevation } from '@vario/services/data/terrain/elevation'
import type { FlightState } from '@vario/types/flight'
import type { Library } from '@vario/services/data/imports/library'
import { OBSTACLE_CAUTION } from '@vario/utils/aero-text'
import type { Unit } from '@vario/services/data/unit'
import { observable } from '@vario/services/core/observable'
import { obstacleAlertWords } from '@vario/utils/alert-words'
import { steadyTrack } from '@vario/engine/flight/steady-track'
import { unitsFor } from '@vario/utils/units'
import {
    type ObstacleAlert,
    ObstacleWatch,
} from '@vario/engine/obstacles/watch'

/** A power line is a mast and a span every few seconds; a sound for each would drown the vario. */
const CUE_GAP_S = 10

/** Warns of obstacles by sound and banner. */
export class ObstacleAlerts implements Unit {
    readonly name = 'The obstacle warning'
    readonly isVital = true
    /** A new list each second. */
    readonly alerts = observable<readonly ObstacleAlert[]>([])
    private readonly watch: ObstacleWatch
    private cueS = -Infinity
    private isCueOwed = false

    constructor(
        private readonly base: Base,
        private readonly library: Library,
        elevation: Elevation,
        private readonly cues: Cues,
    ) {
        this.watch = new ObstacleWatch(elevation)
    }

    /** The caution comes once for each change of the obstacles, so a dismissed one stays away. */
    start(): void {
        const { notices } = this.base
        let cautioned = this.library.contents.get().obstacles
        this.library.contents.watch(({ obstacles, obstacleCount }) => {
            if (obstacleCount === 0) notices.clear('obstacle-caution')
            else if (obstacles !== cautioned)
                notices.raise({
                    id: 'obstacle-caution',
                    level: 'info',
                    text: OBSTACLE_CAUTION,
                    actionLabel: 'OK',
                })
            cautioned = obstacles
        })
    }

    update(state: FlightState): void {
        const { settings, notices } = this.base
        this.watch.setIndex(this.library.contents.get().obstacles)
        const alerts = this.watch.update(state)
        this.alerts.set(alerts)
        this.isCueOwed =
            alerts.length > 0 &&
            (this.isCueOwed || alerts.some(({ began }) => began))
        if (alerts.length === 0) return notices.clear('obstacle')
        if (this.isCueOwed && state.clockS - this.cueS >= CUE_GAP_S) {
            this.isCueOwed = false
            this.cueS = state.clockS
            this.cues.play('obstacle')
            // All obstacles share a banner, which a new one brings back to the top.
            notices.clear('obstacle')
        }
        notices.raise(
            {
                id: 'obstacle',
                level: 'danger',
                ...obstacleAlertWords(
                    alerts,
                    steadyTrack(state),
                    unitsFor(settings.units.get()),
                ),
                place: alerts[0].at,
                actionLabel: 'Acknowledge',
            },
            () => {
                this.watch.acknowledge()
                this.update(state)
            },
        )
    }

    reset(): void {
        this.watch.reset()
        this.cueS = -Infinity
        this.update(this.base.computer.state)
    }
}
