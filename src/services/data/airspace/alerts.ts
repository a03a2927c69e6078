import type { Base } from '@vario/services/data/base'
import type { Cues } from '@vario/services/data/sound/cues'
import type { Elevation } from '@vario/services/data/terrain/elevation'
import type { FlightState } from '@vario/types/flight'
import type { Library } from '@vario/services/data/imports/library'
import type { Unit } from '@vario/services/data/unit'
import { airspaceAlertWords } from '@vario/utils/alert-words'
import { observable } from '@vario/services/core/observable'
import { rulesOf } from './switches'
import { steadyTrack } from '@vario/engine/flight/steady-track'
import { unitsFor } from '@vario/utils/units'
import { type AirspaceAlert, AirspaceWatch } from '@vario/engine/airspace/watch'
import { type Sky, zoneKey } from '@vario/engine/airspace/standing'

/** A zone that two files hold has one banner. */
const bannerId = ({ airspace }: AirspaceAlert): string =>
    `airspace-${zoneKey(airspace)}`

/** Warns of airspace by sound and banner. */
export class AirspaceAlerts implements Unit {
    readonly name = 'The airspace warning'
    readonly isVital = true
    /** A new list each second. */
    readonly alerts = observable<readonly AirspaceAlert[]>([])
    private readonly watch: AirspaceWatch
    private raised = new Set<string>()

    constructor(
        private readonly base: Base,
        private readonly library: Library,
        private readonly elevation: Elevation,
        private readonly cues: Cues,
    ) {
        this.watch = new AirspaceWatch(elevation)
    }

    /** Each airspace has a banner of its own, so that being inside one does not hide the approach to the next. */
    update(state: FlightState): void {
        const { watch } = this
        const { settings, notices } = this.base
        watch.setIndex(this.library.contents.get().airspaces)
        Object.assign(watch, rulesOf(settings))
        const alerts = watch.update(state)
        const sounding = alerts.find(({ sounds }) => sounds)
        if (sounding)
            this.cues.play(
                sounding.level === 'inside' ? 'airspaceInside' : 'airspaceNear',
            )

        const raised = new Set<string>()
        // The most urgent is raised last, and so stands on top of those that begin with it.
        for (const alert of [...alerts].reverse()) {
            const id = bannerId(alert)
            raised.add(id)
            notices.raise(
                {
                    id,
                    level: alert.level === 'inside' ? 'danger' : 'warning',
                    ...airspaceAlertWords(
                        alert,
                        steadyTrack(state),
                        unitsFor(settings.units.get()),
                    ),
                    place:
                        alert.verticalM === 0 || alert.sidewaysM > 0
                            ? alert.edge?.at
                            : undefined,
                    actionLabel: 'Acknowledge',
                },
                () => {
                    for (const each of alerts)
                        if (bannerId(each) === id)
                            watch.acknowledge(each, state.clockS)
                    this.update(state)
                },
            )
        }
        for (const id of this.raised) if (!raised.has(id)) notices.clear(id)
        this.raised = raised
        this.alerts.set(alerts)
    }

    reset(): void {
        this.watch.reset()
        this.update(this.base.computer.state)
    }

    /** The airspace as it stands now. */
    sky(): Sky {
        const { t, altitudeM, baroAltM } = this.base.status.state.get()
        return {
            index: this.library.contents.get().airspaces,
            rules: rulesOf(this.base.settings),
            ground: this.elevation,
            t,
            pressureOffsetM:
                altitudeM === null || baroAltM === null
                    ? null
                    : altitudeM - baroAltM,
        }
    }
}
