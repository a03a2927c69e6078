import type { Offset } from '@vario/engine/map/projection'
import type { Quantity } from './units'
import type { Size } from '@vario/types/scene'
import { climbColor } from './climb-colors'
import { indexAtTime } from '@vario/engine/analysis/series'
import { pathThrough } from '@vario/engine/map/paths'
import { type Axes, altitudeLines, layOutAxes, plotWidth } from './graph-axes'
import type { FlightProfile, GroundSample } from '@vario/types/analysis'
import { graphColumns, splitRuns } from '@vario/engine/analysis/graph-columns'

/** One flight's graphs. Paths are SVG data. */
export interface GraphLayout extends Axes {
    altitudeLine: string
    altitudeArea: string
    /** Coarse ground is apart, to be drawn as an estimate. */
    ground: { certain: string; coarse: string; coarseLine: string }
    varioBars: { color: string; path: string }[]
    barWidth: number
}

const areaUnder = (line: Offset[], floor: number): string =>
    pathThrough([
        [line[0][0], floor],
        ...line,
        [line[line.length - 1][0], floor],
    ])

export const layOutGraphs = (
    profile: FlightProfile,
    [from, to]: readonly [number, number],
    samples: readonly GroundSample[],
    size: Size,
    units: { altitude: Quantity; climb: Quantity },
    utcOffsetMin: number | null = null,
): GraphLayout => {
    const columns = graphColumns(profile, from, to, plotWidth(size))
    // Coarse ground can be a mountain's height out. Above the pilot it is plainly wrong, and counts as unknown.
    const ground = samples.map(sample =>
        sample.ground?.certain === false &&
        sample.ground.elevM > profile.altM[indexAtTime(profile.t, sample.t)]
            ? { ...sample, ground: null }
            : sample,
    )
    const heights = columns
        .flatMap(column => [column.lowM, column.highM])
        .concat(ground.flatMap(sample => sample.ground?.elevM ?? []))
    const rated = columns.filter(column => !Number.isNaN(column.varioMs))
    const axes = layOutAxes(
        {
            times: [profile.t[from], profile.t[to]],
            heights,
            climbs: rated.map(column => column.varioMs),
            utcOffsetMin,
        },
        size,
        units,
    )
    const { xOf, altitudeY, climbY, floor } = axes
    const lines = altitudeLines(columns, axes)
    const groundRuns = splitRuns(
        ground,
        (sample, before) => sample.ground?.certain !== before.ground?.certain,
    )
    const groundLines = (certain: boolean): Offset[][] =>
        groundRuns
            .filter(run => run[0].ground?.certain === certain)
            .map(run =>
                run.map(each => [
                    xOf(each.t),
                    altitudeY(each.ground?.elevM ?? NaN),
                ]),
            )
    const areas = (runs: Offset[][]): string =>
        runs.map(line => areaUnder(line, floor)).join('')

    const bars = new Map<string, string>()
    for (const { t, varioMs } of rated) {
        const color = climbColor(varioMs)
        const bar = pathThrough([
            [xOf(t), climbY(0)],
            [xOf(t), climbY(varioMs)],
        ])
        bars.set(color, (bars.get(color) ?? '') + bar)
    }

    return {
        ...axes,
        altitudeLine: lines.map(pathThrough).join(''),
        altitudeArea: areas(lines),
        ground: {
            certain: areas(groundLines(true)),
            coarse: areas(groundLines(false)),
            coarseLine: groundLines(false).map(pathThrough).join(''),
        },
        varioBars: Array.from(bars, ([color, path]) => ({ color, path })),
        barWidth: Math.min(6, plotWidth(size) / columns.length + 0.3),
    }
}
