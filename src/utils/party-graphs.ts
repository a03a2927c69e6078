import type { FlightProfile } from '@vario/types/analysis'
import type { Size } from '@vario/types/scene'
import type { Timeline } from '@vario/engine/book/together'
import type { Units } from './units'
import { pathThrough } from '@vario/engine/map/paths'
import { type Axes, altitudeLines, layOutAxes, plotWidth } from './graph-axes'
import { graphColumns, splitRuns } from '@vario/engine/analysis/graph-columns'

/** Several climb lines can be told apart only if each is a mean over this many points of width. */
const CLIMB_COLUMN_WIDTH = 4

export interface PartyGraphs extends Axes {
    /** SVG paths, for each flight. */
    lines: { altitude: string; climb: string }[]
}

export const layOutPartyGraphs = (
    profiles: readonly FlightProfile[],
    { startT, endT, shiftsMs }: Timeline,
    size: Size,
    units: Units,
    utcOffsetMin: number | null,
): PartyGraphs => {
    const columnsOf = (width: number): ReturnType<typeof graphColumns>[] =>
        profiles.map((profile, i) => {
            const last = profile.t.length - 1
            const share = (profile.t[last] - profile.t[0]) / (endT - startT)
            return graphColumns(
                profile,
                0,
                last,
                (share * plotWidth(size)) / width,
            )
                .filter(column => !Number.isNaN(column.lowM))
                .map(column => ({ ...column, t: column.t - shiftsMs[i] }))
        })
    const heights = columnsOf(1)
    const climbs = columnsOf(CLIMB_COLUMN_WIDTH).map(columns =>
        columns.filter(column => !Number.isNaN(column.varioMs)),
    )
    const axes = layOutAxes(
        {
            times: [startT, endT],
            heights: heights
                .flat()
                .flatMap(column => [column.lowM, column.highM]),
            climbs: climbs.flat().map(column => column.varioMs),
            utcOffsetMin,
        },
        size,
        units,
    )
    return {
        ...axes,
        // Lines, unlike bars, do not show where zero is.
        ticks: {
            ...axes.ticks,
            climb: [...axes.ticks.climb, { value: 0, at: axes.climbY(0) }],
        },
        lines: profiles.map((_, i) => ({
            altitude: altitudeLines(heights[i], axes).map(pathThrough).join(''),
            climb: splitRuns(climbs[i], column => column.startsRun)
                .map(run =>
                    pathThrough(
                        run.map(({ t, varioMs }) => [
                            axes.xOf(t),
                            axes.climbY(varioMs),
                        ]),
                    ),
                )
                .join(''),
        })),
    }
}
