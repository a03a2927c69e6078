import type { Base } from '@vario/services/data/base'
import type { Unit } from '@vario/services/data/unit'
import { clearQnh } from './setting'
import dayjs from 'dayjs'
import { observable } from '@vario/services/core/observable'
import { reportError } from '@vario/services/core/faults'
import { shownAltitude } from '@vario/engine/altimeter/altimeter'
import { unitsFor } from '@vario/utils/units'
import type { Qnh, ShownAltitude } from '@vario/types/altimeter'

/** It covers one flying day. By the next morning a QNH can be 10 hPa, or 80 m, off. */
const QNH_LIFETIME_H = 12

/** The altitude in the pilot's chosen mode, and the watch on its QNH. */
export class Altimeter implements Unit {
    readonly name = 'The altimeter'
    readonly readings = {
        shown: observable<ShownAltitude>({
            altitudeM: null,
            label: 'GNSS',
            gapM: null,
        }),
    }
    private lapsed: Qnh | null = null

    constructor(private readonly base: Base) {}

    start(): void {
        const { settings } = this.base
        settings.altimeter.watch(() => this.update())
        settings.sites.watch(() => this.update())
        this.update()
    }

    update(state = this.base.computer.state): void {
        const { settings, computer, notices } = this.base
        const { mode, qnh, qfeSiteId } = settings.altimeter.get()
        if (qnh && qnh !== this.lapsed && this.hasLapsed(qnh)) {
            this.lapsed = qnh
            clearQnh(settings).catch(reportError)
        }
        const site = settings.sites.get().find(({ id }) => id === qfeSiteId)
        const qnhHpa = qnh && qnh !== this.lapsed ? qnh.qnhHpa : null
        computer.trueAltitude.qnhHpa = qnhHpa
        const shown = shownAltitude(state, {
            mode,
            qnhHpa,
            qfeElevM: site?.elevM ?? null,
        })
        this.readings.shown.set(shown)

        const { gapM } = shown
        notices.setPreflight(
            'altimeter',
            gapM === null
                ? null
                : {
                      label: 'Check QNH',
                      detail: `The altimeter is about ${unitsFor(settings.units.get()).altitude.text(Math.abs(Math.round(gapM / 10) * 10))} ${gapM > 0 ? 'above' : 'below'} the GNSS altitude. Set it again.`,
                      screen: 'Altimeter',
                  },
        )
    }

    reset(): void {
        this.update()
    }

    /** Never in the air, where the altitude would jump. */
    private hasLapsed({ setAt, fromReplay }: Qnh): boolean {
        const { replay, logging } = this.base.status
        return (
            (fromReplay && replay.get() === null) ||
            (!logging.get().airborne &&
                Math.abs(dayjs().diff(setAt, 'hour')) >= QNH_LIFETIME_H)
        )
    }
}
