import type { Offset } from '@vario/engine/map/projection'
import type { Quantity } from './units'
import type { Size } from '@vario/types/scene'
import { climbColor } from './climb-colors'
import { indexAtTime } from '@vario/engine/analysis/series'
import { pathThrough } from '@vario/engine/map/paths'
import type { FlightProfile, GroundSample } from '@vario/types/analysis'
import { graphColumns, splitRuns } from '@vario/engine/analysis/graph-columns'
import { multiplesWithin, roundStepBelow } from './round-steps'

/** Room for the labels of the axes. */
export const GRAPH_LEFT = 44
const RIGHT = 10
const TOP = 6
const BOTTOM = 18
const BETWEEN = 12
const ALTITUDE_SHARE = 0.68
/** The least that an axis spans, so that noise does not fill the graph. */
const MIN_SPAN_M = 60
const MIN_CLIMB_MS = 1
/** In minutes. */
const TIME_STEPS = [1, 2, 5, 10, 15, 30, 60, 120, 180, 360, 720, 1440]
const TIME_LABEL_WIDTH = 56

export interface GraphTick {
    at: number
    value: number
}

/** The altitude graph over the vario graph, on one time axis. Paths are SVG data. */
export interface GraphLayout {
    right: number
    bottom: number
    xOf(time: number): number
    timeAt(x: number): number
    altitudeY(metres: number): number
    altitudeLine: string
    altitudeArea: string
    /** Coarse ground is apart, to be drawn as an estimate. */
    ground: { certain: string; coarse: string; coarseLine: string }
    varioBars: { color: string; path: string }[]
    barWidth: number
    /** Values are in stored units. */
    ticks: Record<'altitude' | 'climb' | 'time', GraphTick[]>
}

const scale =
    (from: number, to: number, start: number, end: number) =>
    (value: number): number =>
        start + ((value - from) / (to - from)) * (end - start)

/** About `count` values that are round in the unit of the pilot. */
const roundValues = (
    quantity: Quantity,
    low: number,
    high: number,
    count: number,
): number[] => {
    const step = roundStepBelow(quantity.fromStored((2 * (high - low)) / count))
    return multiplesWithin(
        quantity.fromStored(low),
        quantity.fromStored(high),
        step,
    ).map(quantity.toStored)
}

/** Round times on the phone's clock. */
const roundTimes = (start: number, end: number, count: number): number[] => {
    const zoneMs = new Date(start).getTimezoneOffset() * 60_000
    const leastMinutes = (end - start) / 60_000 / count
    const minutes =
        TIME_STEPS.find(step => step >= leastMinutes) ?? leastMinutes
    return multiplesWithin(start - zoneMs, end - zoneMs, minutes * 60_000).map(
        time => time + zoneMs,
    )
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
): GraphLayout => {
    const [start, end] = [profile.t[from], profile.t[to]]
    const right = size.width - RIGHT
    const bottom = size.height - BOTTOM
    const floor = TOP + (bottom - TOP - BETWEEN) * ALTITUDE_SHARE
    const width = right - GRAPH_LEFT
    const columns = graphColumns(profile, from, to, width)
    const xOf = scale(start, end, GRAPH_LEFT, right)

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
    const spanM = Math.max(...heights) - Math.min(...heights)
    const lowM = Math.min(...heights) - Math.max(spanM, MIN_SPAN_M) * 0.06
    const highM = Math.max(...heights, lowM + MIN_SPAN_M)
    const altitudeY = scale(lowM, highM, floor, TOP)
    const lines = splitRuns(columns, column => column.startsRun).map(run =>
        run.flatMap(({ t, lowM: low, highM: high, varioMs }) =>
            (varioMs > 0 ? [low, high] : [high, low]).map((metres): Offset => [
                xOf(t),
                altitudeY(metres),
            ]),
        ),
    )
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

    const rated = columns.filter(column => !Number.isNaN(column.varioMs))
    const reachMs = Math.max(
        MIN_CLIMB_MS,
        ...rated.map(column => Math.abs(column.varioMs)),
    )
    const climbY = scale(-reachMs, reachMs, bottom, floor + BETWEEN)
    const bars = new Map<string, string>()
    for (const { t, varioMs } of rated) {
        const color = climbColor(varioMs)
        const bar = pathThrough([
            [xOf(t), climbY(0)],
            [xOf(t), climbY(varioMs)],
        ])
        bars.set(color, (bars.get(color) ?? '') + bar)
    }
    const climbMark = units.climb.toStored(
        roundStepBelow(units.climb.fromStored(reachMs)),
    )

    const ticksOf = (values: number[], place: typeof xOf): GraphTick[] =>
        values.map(value => ({ value, at: place(value) }))
    return {
        right,
        bottom,
        xOf,
        timeAt: x =>
            Math.max(
                start,
                Math.min(end, scale(GRAPH_LEFT, right, start, end)(x)),
            ),
        altitudeY,
        altitudeLine: lines.map(pathThrough).join(''),
        altitudeArea: areas(lines),
        ground: {
            certain: areas(groundLines(true)),
            coarse: areas(groundLines(false)),
            coarseLine: groundLines(false).map(pathThrough).join(''),
        },
        varioBars: Array.from(bars, ([color, path]) => ({ color, path })),
        barWidth: Math.min(6, width / columns.length + 0.3),
        ticks: {
            altitude: ticksOf(
                roundValues(units.altitude, lowM, highM, (floor - TOP) / 20),
                altitudeY,
            ),
            climb: ticksOf([-climbMark, climbMark], climbY),
            time: ticksOf(
                roundTimes(start, end, width / TIME_LABEL_WIDTH),
                xOf,
            ),
        },
    }
}
