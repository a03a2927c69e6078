import { airspaceStyle } from '@vario/utils/airspace-style'
import { chartAirspaces } from '@vario/engine/airspace/chart'
import { limitsText } from '@vario/utils/aero-text'
import { standingOf } from '@vario/engine/airspace/standing'
import { useFlightState } from '@vario/hooks/reads/flight'
import { useJobResult } from '@vario/hooks/use-job-result'
import { useMapColors } from '@vario/theme/map-colors'
import { useUnits } from '@vario/hooks/reads/preferences'
import type { MapShape, MapStroke, MapWindow } from '@vario/types/map'
import {
    useAeroLibrary,
    useHiddenClasses,
    useZonesOff,
} from '@vario/hooks/reads/aero'
import { useCallback, useMemo } from 'react'

const MINUTE_MS = 60_000

/** Each airspace as a chart has it: a line on a band, with its class and limits. A casing lifts it off any terrain, and one that gives no alert is only a thin line. */
export const useAirspaceLayer = (
    window: MapWindow | null,
): readonly MapShape[] => {
    const { airspaces } = useAeroLibrary()
    const hidden = useHiddenClasses()
    const zonesOff = useZonesOff()
    const minuteT = useFlightState(
        ({ t }) => t && MINUTE_MS * Math.floor(t / MINUTE_MS),
    )
    const { isDark, ground } = useMapColors()
    const units = useUnits()
    const charted = useJobResult(
        useCallback(
            function* () {
                return window
                    ? yield* chartAirspaces(airspaces, window, hidden)
                    : []
            },
            [airspaces, window, hidden],
        ),
    )
    const rules = {
        hiddenClasses: hidden,
        zonesOff: zonesOff.map(({ id }) => id),
    }
    // As text, so that the shapes are kept from minute to minute.
    const inForce = charted
        ?.map(({ airspace }) =>
            Number(standingOf(airspace, rules, minuteT) === 'inForce'),
        )
        .join('')
    return useMemo(
        () =>
            (charted ?? []).flatMap(({ airspace, ring, labelAt }, index) => {
                const { color, dash, fill } = airspaceStyle(
                    airspace.class,
                    isDark,
                )
                const id = `airspace-${index}`
                const border = (
                    part: string,
                    stroke: MapStroke,
                    tint?: string,
                ): MapShape => ({
                    id: `${id}-${part}`,
                    kind: 'area',
                    ring,
                    stroke,
                    fill: tint,
                })
                const shapes =
                    inForce?.[index] === '1'
                        ? [
                              border(
                                  'band',
                                  { color: `${color}48`, width: 12 },
                                  fill,
                              ),
                              border('casing', { color: ground, width: 5 }),
                              border('line', { color, width: 2.5, dash }),
                          ]
                        : [
                              border('casing', {
                                  color: `${ground}a0`,
                                  width: 3,
                              }),
                              border('line', { color, width: 1, dash }),
                          ]
                if (labelAt)
                    shapes.push({
                        id: `${id}-label`,
                        kind: 'marker',
                        at: labelAt,
                        symbol: 'none',
                        color,
                        label: `${airspace.class} ${limitsText(airspace, units)}`,
                    })
                return shapes
            }),
        [charted, inForce, isDark, ground, units],
    )
}
