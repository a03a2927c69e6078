import { airspaceStyle } from '@vario/utils/airspace-style'
import { chartAirspaces } from '@vario/engine/airspace/chart'
import { limitsText } from '@vario/utils/aero-text'
import { useJobResult } from '@vario/hooks/use-job-result'
import { useMapColors } from '@vario/theme/map-colors'
import { useUnits } from '@vario/hooks/reads/preferences'
import type { MapShape, MapWindow } from '@vario/types/map'
import { useAeroLibrary, useHiddenClasses } from '@vario/hooks/reads/aero'
import { useCallback, useMemo } from 'react'

/** Each airspace as a chart has it: a line on a pale band, with its class and limits. */
export const useAirspaceLayer = (
    window: MapWindow | null,
): readonly MapShape[] => {
    const { airspaces } = useAeroLibrary()
    const hidden = useHiddenClasses()
    const { isDark } = useMapColors()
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
    return useMemo(
        () =>
            (charted ?? []).flatMap(({ airspace, ring, labelAt }, index) => {
                const { color, dash, fill } = airspaceStyle(
                    airspace.class,
                    isDark,
                )
                const id = `airspace-${index}`
                const shapes: MapShape[] = [
                    {
                        id: `${id}-band`,
                        kind: 'area',
                        ring,
                        fill,
                        stroke: { color: `${color}30`, width: 8 },
                    },
                    {
                        id,
                        kind: 'area',
                        ring,
                        stroke: { color, width: 1.5, dash },
                    },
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
        [charted, isDark, units],
    )
}
