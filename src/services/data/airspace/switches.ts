import type { AirspaceRules } from '@vario/engine/airspace/standing'
import type { Settings } from '@vario/services/local/settings'
import type { ZoneOff } from '@vario/models/settings/airspace'
import dayjs from 'dayjs'

export const switchClass = (
    { hiddenAirspaceClasses: hidden }: Settings,
    airspaceClass: string,
    on: boolean,
): Promise<void> => {
    const others = hidden.get().filter(each => each !== airspaceClass)
    return hidden.set(on ? others : [...others, airspaceClass])
}

export type ZoneSwitch = 'on' | 'today' | 'always'

/** Those that are still off. The day is the pilot's own, also in a replay. */
export const stillOff = (zones: readonly ZoneOff[]): ZoneOff[] =>
    zones.filter(({ untilT }) => untilT === null || untilT >= Date.now())

export const switchZone = (
    { airspaceZonesOff: zones }: Settings,
    zone: Omit<ZoneOff, 'untilT'>,
    to: ZoneSwitch,
): Promise<void> => {
    const others = stillOff(zones.get()).filter(({ id }) => id !== zone.id)
    const untilT = to === 'today' ? dayjs().endOf('day').valueOf() : null
    return zones.set(
        to === 'on'
            ? others
            : [
                  ...others,
                  { id: zone.id, name: zone.name, class: zone.class, untilT },
              ],
    )
}

export const rulesOf = (settings: Settings): AirspaceRules => ({
    hiddenClasses: settings.hiddenAirspaceClasses.get(),
    zonesOff: stillOff(settings.airspaceZonesOff.get()).map(({ id }) => id),
})
