import type { Base } from '@vario/services/data/base'
import type { Cues } from '@vario/services/data/sound/cues'
import type { Elevation } from '@vario/services/data/terrain/elevation'
import type { FlightState } from '@vario/types/flight'
import type { Library } from '@vario/services/data/imports/library'
import type { Unit } from '@vario/services/data/unit'
import { airspaceAlertText } from '@vario/utils/aero-text'
import { observable } from '@vario/services/core/observable'
import { unitsFor } from '@vario/utils/units'
import { type AirspaceAlert, AirspaceWatch } from '@vario/engine/airspace/watch'

/** Warns of airspace by sound and banner. */
export class AirspaceAlerts implements Unit {
    readonly name = 'The airspace warning'
    readonly isVital = true
    /** A new list each second. */
    readonly alerts = observable<readonly AirspaceAlert[]>([])
    private readonly watch: AirspaceWatch

    constructor(
        private readonly base: Base,
        private readonly library: Library,
        elevation: Elevation,
        private readonly cues: Cues,
    ) {
        this.watch = new AirspaceWatch(elevation)
    }

    /** There is a banner for each level, so that being inside one airspace does not hide the approach to the next. */
    update(state: FlightState): void {
        const { watch } = this
        const { settings, notices } = this.base
        watch.setIndex(this.library.contents.get().airspaces)
        watch.hiddenClasses = settings.hiddenAirspaceClasses.get()
        const alerts = watch.update(state)
        const sounding = alerts.find(({ sounds }) => sounds)
        if (sounding)
            this.cues.play(
                sounding.level === 'inside' ? 'airspaceInside' : 'airspaceNear',
            )
        for (const level of ['inside', 'near']) {
            const id = `airspace-${level}`
            const [first, ...others] = alerts.filter(
                alert => (alert.level === 'inside') === (level === 'inside'),
            )
            if (!first) {
                notices.clear(id)
                continue
            }
            notices.raise(
                {
                    id,
                    level: level === 'inside' ? 'danger' : 'warning',
                    text: airspaceAlertText(
                        first,
                        others.length,
                        unitsFor(settings.units.get()),
                    ),
                    actionLabel: 'Acknowledge',
                },
                () => {
                    watch.acknowledge(first, state.clockS)
                    this.update(state)
                },
            )
        }
        this.alerts.set(alerts)
    }

    reset(): void {
        this.watch.reset()
        this.update(this.base.computer.state)
    }
}
