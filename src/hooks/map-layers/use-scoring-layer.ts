import type { Prospect } from '@vario/types/score'
import { routeShapes } from '@vario/utils/route-shapes'
import { useMemo } from 'react'
import type { MapShape, MapWindow } from '@vario/types/map'
import { type Palette, usePalette } from '@vario/theme'
import { RULE_SETS, closingCircles } from '@vario/engine/scoring/rules'
import { faiSectors, sectorLeg } from '@vario/engine/scoring/fai-sectors'
import { useLiveScore, useProspect } from '@vario/hooks/reads/scoring'

const prospectShapes = (prospect: Prospect, palette: Palette): MapShape[] => {
    const { turnpoints, closeAt, perimeterKm, faiTurn } = prospect
    const circles = closingCircles(RULE_SETS[prospect.rules], perimeterKm)
    return [
        ...faiSectors(...sectorLeg(prospect)).map((ring, side): MapShape => ({
            id: `score-sector-${side}`,
            kind: 'area',
            ring,
            fill: `${palette.lift}22`,
            stroke: { color: palette.lift, width: 2 },
        })),
        {
            id: 'score-prospect',
            kind: 'line',
            points: [...turnpoints, turnpoints[0]],
            stroke: { color: palette.caution, width: 1, dash: [2, 4] },
        },
        ...circles.map(({ share, radiusKm }, at): MapShape => ({
            id: `score-circle-${share}`,
            kind: 'circle',
            centre: closeAt,
            radiusM: radiusKm * 1000,
            stroke: {
                color: palette.caution,
                width: 2,
                dash: at < circles.length - 1 ? [8, 5] : undefined,
            },
        })),
        ...(faiTurn ? [faiTurn.at] : []).map((at): MapShape => ({
            id: 'score-fai-turn',
            kind: 'marker',
            at,
            symbol: 'turnpoint',
            color: palette.lift,
            label: 'FAI',
        })),
    ]
}

/** The best route so far, and the FAI sectors and closing circles of the triangle in the making. */
export const useScoringLayer = (
    _window: MapWindow | null,
): readonly MapShape[] => {
    const palette = usePalette()
    const score = useLiveScore()
    const prospect = useProspect()
    return useMemo(() => {
        const route = score?.best && score.routes[score.best]
        // In the closing guide's colour, so that it is not taken for the outline of the reach.
        const best = route ? routeShapes(route, palette.caution) : []
        return [
            ...(prospect ? prospectShapes(prospect, palette) : []),
            // Names would crowd the small map, and the finish trails just behind the pilot.
            ...best.map((shape): MapShape =>
                shape.kind === 'marker'
                    ? { ...shape, symbol: 'dot', label: undefined }
                    : shape,
            ),
        ]
    }, [score, prospect, palette])
}
