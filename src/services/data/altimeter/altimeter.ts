import type { Base } from '@vario/services/data/base'
import type { StationQnh } from '@vario/formats/metar/messages'
import type { Unit } from '@vario/services/data/unit'
import dayjs from 'dayjs'
import { lookUpQnh } from './metar'
import { observable } from '@vario/services/core/observable'
import { reportError } from '@vario/services/core/faults'
import { shownAltitude } from '@vario/engine/altimeter/altimeter'
import { unitsFor } from '@vario/utils/units'
import type {
    AltimeterMode,
    AltimeterSetting,
    Qnh,
    ShownAltitude,
} from '@vario/types/altimeter'
import { type QnhInput, qnhFrom } from './qnh'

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
    /** What is in force. It differs from what is stored during a replay, and while the QFE site is gone. */
    readonly setting
    private lapsed: Qnh | null = null
    /** Worked out from a replay's pressure. It is never stored, and ends with that replay. */
    private replayQnh: Qnh | null = null
    /** Counts what the pilot has asked of the QNH, so that a slow answer cannot undo a later choice. */
    private choices = 0

    constructor(private readonly base: Base) {
        this.setting = observable(base.settings.altimeter.get())
    }

    start(): void {
        const { settings } = this.base
        settings.altimeter.watch(() => this.update())
        settings.sites.watch(() => this.update())
        this.update()
    }

    update(state = this.base.computer.state): void {
        const { settings, computer, notices } = this.base
        const { mode, qnh, qfeSiteId } = this.refresh()
        const site = settings.sites.get().find(({ id }) => id === qfeSiteId)
        const qnhHpa = qnh?.qnhHpa ?? null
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
        this.replayQnh = null
        this.update()
    }

    /** Resolves to the new QNH; a refusal keeps the old one. A site also becomes the zero of QFE, if there is none. */
    async setQnh(input: QnhInput): Promise<number> {
        const { computer, status } = this.base
        const qnh = qnhFrom(
            input,
            computer.state.baroAltM,
            status.replay.get() !== null,
        )
        const { mode, qfeSiteId } = this.setting.get()
        this.choices++
        this.replayQnh = qnh.fromReplay ? qnh : null
        await this.store({
            ...(!qnh.fromReplay && { qnh }),
            ...(input.source === 'site' &&
                qfeSiteId === null && { mode, qfeSiteId: input.site.id }),
        })
        return qnh.qnhHpa
    }

    /** Null when the pilot has made another choice before the answer came. */
    async takeStationQnh(icao: string): Promise<StationQnh | null> {
        const choice = ++this.choices
        const report = await lookUpQnh(this.base, icao)
        if (choice !== this.choices) return null
        await this.setQnh({
            source: 'metar',
            qnhHpa: report.qnhHpa,
            metarStation: report.icao,
        })
        return report
    }

    clearQnh(): Promise<void> {
        this.choices++
        this.replayQnh = null
        return this.store({ qnh: null })
    }

    setMode(mode: AltimeterMode): Promise<void> {
        return this.store({ mode })
    }

    chooseQfeSite(qfeSiteId: string): Promise<void> {
        return this.store({ mode: 'QFE', qfeSiteId })
    }

    private store(part: Partial<AltimeterSetting>): Promise<void> {
        const { altimeter } = this.base.settings
        return altimeter.set({ ...altimeter.get(), ...part })
    }

    private refresh(): AltimeterSetting {
        const { altimeter, sites } = this.base.settings
        const { mode, qnh, qfeSiteId } = altimeter.get()
        if (qnh && qnh !== this.lapsed && this.hasLapsed(qnh)) {
            this.lapsed = qnh
            this.store({ qnh: null }).catch(reportError)
        }
        const hasZero = sites.get().some(({ id }) => id === qfeSiteId)
        const inForce: AltimeterSetting = {
            mode: mode === 'QFE' && !hasZero ? 'QNH' : mode,
            qfeSiteId: hasZero ? qfeSiteId : null,
            qnh: this.replayQnh ?? (qnh === this.lapsed ? null : qnh),
        }
        const before = this.setting.get()
        if (
            inForce.mode !== before.mode ||
            inForce.qfeSiteId !== before.qfeSiteId ||
            inForce.qnh !== before.qnh
        )
            this.setting.set(inForce)
        return inForce
    }

    /** Never in the air, where the altitude would jump. Release 0.1.0 stored a replay's too. */
    private hasLapsed({ setAt, fromReplay }: Qnh): boolean {
        return (
            fromReplay ||
            (!this.base.status.logging.get().airborne &&
                Math.abs(dayjs().diff(setAt, 'hour')) >= QNH_LIFETIME_H)
        )
    }
}
