import type { FlightState } from '@vario/types/flight'
import type { Qnh } from '@vario/types/altimeter'
import { computer } from '@vario/services/data/cockpit/computer'
import { currentUnits } from '@vario/services/data/settings/general'
import dayjs from 'dayjs'
import { loggingStatus } from '@vario/services/data/logbook/status'
import { reportError } from '@vario/services/device/crash-reports'
import { setPreflightItem } from '@vario/services/data/cockpit/notices'
import { shownAltitude } from '@vario/engine/altimeter/altimeter'
import { shownAltitudeReading } from './shown'
import { sitesSetting } from './sites'
import { altimeterSetting, clearQnh } from './setting'
import { flightState, replayStatus } from '@vario/services/data/cockpit/status'

/** It covers one flying day. By the next morning a QNH can be 10 hPa, or 80 m, off. */
const QNH_LIFETIME_H = 12

/** Never in the air, where the altitude would jump. */
const hasLapsed = ({ setAt, fromReplay }: Qnh): boolean =>
    (fromReplay && replayStatus.get() === null) ||
    (!loggingStatus.get().airborne &&
        Math.abs(dayjs().diff(setAt, 'hour')) >= QNH_LIFETIME_H)

export const startAltimeter = async (): Promise<void> => {
    let lapsed: Qnh | null = null

    const show = (state: FlightState): void => {
        const { mode, qnh, qfeSiteId } = altimeterSetting.get()
        const site = sitesSetting.get().find(({ id }) => id === qfeSiteId)
        const qnhHpa = qnh && qnh !== lapsed ? qnh.qnhHpa : null
        computer.trueAltitude.qnhHpa = qnhHpa
        shownAltitudeReading.set(
            shownAltitude(state, {
                mode,
                qnhHpa,
                qfeElevM: site?.elevM ?? null,
            }),
        )
    }

    const review = (): void => {
        const { qnh } = altimeterSetting.get()
        if (qnh && qnh !== lapsed && hasLapsed(qnh)) {
            lapsed = qnh
            clearQnh().catch(reportError)
        }
        show(computer.state)
        const { gapM } = shownAltitudeReading.get()
        setPreflightItem(
            'altimeter',
            gapM === null
                ? null
                : {
                      label: 'Check QNH',
                      detail: `The altimeter is about ${currentUnits().altitude.text(Math.abs(Math.round(gapM / 10) * 10))} ${gapM > 0 ? 'above' : 'below'} the GNSS altitude. Set it again.`,
                      screen: 'Altimeter',
                  },
        )
    }

    flightState.watch(show)
    computer.on('second', review)
    altimeterSetting.watch(review)
    sitesSetting.watch(review)
    review()
}
