import type { Encounter } from '@vario/engine/book/airspace-check'
import type { FlightProfile } from '@vario/types/analysis'
import type { MapShape } from '@vario/types/map'
import { airspaceStyle } from '@vario/utils/airspace-style'
import { toneOfVerdict } from '@vario/utils/encounter-text'
import { useMemo } from 'react'
import { usePalette } from '@vario/theme'
import { positionOf, spreadIndices } from '@vario/engine/analysis/series'

const MAX_POINTS = 500

/** The airspaces that a flight met, a band under the track where it did, and the worst point of each time. */
export const useEncounterLayer = (
    profile: FlightProfile,
    encounters: readonly Encounter[],
): MapShape[] => {
    const palette = usePalette()
    return useMemo(() => {
        const airspaces = new Set(encounters.map(each => each.alert.airspace))
        const outlines = [...airspaces].map((airspace, i): MapShape => {
            const { color, dash, fill } = airspaceStyle(
                airspace.class,
                palette.dark,
            )
            return {
                id: `met-${i}`,
                kind: 'area',
                ring: airspace.polygon.map(([lat, lon]) => ({ lat, lon })),
                fill,
                stroke: { color, width: 1.5, dash },
            }
        })
        const marks = encounters.flatMap(
            ({ span, worst, verdict, alert }, i): MapShape[] => {
                const color = palette[toneOfVerdict(verdict)]
                return [
                    {
                        id: `encounter-${i}`,
                        kind: 'line',
                        points: spreadIndices(
                            span.to - span.from + 1,
                            MAX_POINTS,
                        ).map(fix => positionOf(profile, span.from + fix)),
                        stroke: { color: `${color}a0`, width: 10 },
                    },
                    {
                        id: `encounter-${i}-worst`,
                        kind: 'marker',
                        at: positionOf(profile, worst),
                        symbol: 'dot',
                        color,
                        label: alert.airspace.name,
                    },
                ]
            },
        )
        return [...outlines, ...marks]
    }, [profile, encounters, palette])
}
