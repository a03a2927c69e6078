import type { Offset } from '@vario/engine/map/projection'
import type { Size } from '@vario/types/scene'
import { phoneOffsetMin } from './time-text'
import {
    type GraphColumn,
    splitRuns,
} from '@vario/engine/analysis/graph-columns'
import type { Quantity, Units } from './units'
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

/** An altitude graph over a vario graph, on one time axis. */
export interface Axes {
    right: number
    bottom: number
    /** The foot of the altitude graph. */
    floor: number
    xOf(time: number): number
    timeAt(x: number): number
    altitudeY(metres: number): number
    climbY(climbMs: number): number
    /** Values are in stored units. */
    ticks: Record<'altitude' | 'climb' | 'time', GraphTick[]>
}

/** What the axes must hold. */
interface Extent {
    times: readonly [number, number]
    heights: readonly number[]
    climbs: readonly number[]
    /** The zone in which the time labels are round. */
    utcOffsetMin: number | null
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

const roundTimes = (
    { times: [start, end], utcOffsetMin }: Extent,
    count: number,
): number[] => {
    const zoneMs = Math.round((utcOffsetMin ?? phoneOffsetMin(start)) * 60_000)
    const leastMinutes = (end - start) / 60_000 / count
    const minutes =
        TIME_STEPS.find(step => step >= leastMinutes) ?? leastMinutes
    return multiplesWithin(start + zoneMs, end + zoneMs, minutes * 60_000).map(
        time => time - zoneMs,
    )
}

export const plotWidth = ({ width }: Size): number => width - RIGHT - GRAPH_LEFT

export const layOutAxes = (
    extent: Extent,
    size: Size,
    units: Pick<Units, 'altitude' | 'climb'>,
): Axes => {
    const [start, end] = extent.times
    const heights = extent.heights.length > 0 ? extent.heights : [0]
    const right = size.width - RIGHT
    const bottom = size.height - BOTTOM
    const floor = TOP + (bottom - TOP - BETWEEN) * ALTITUDE_SHARE
    const xOf = scale(start, end, GRAPH_LEFT, right)

    const spanM = Math.max(...heights) - Math.min(...heights)
    const lowM = Math.min(...heights) - Math.max(spanM, MIN_SPAN_M) * 0.06
    const highM = Math.max(...heights, lowM + MIN_SPAN_M)
    const altitudeY = scale(lowM, highM, floor, TOP)

    const reachMs = Math.max(MIN_CLIMB_MS, ...extent.climbs.map(Math.abs))
    const climbY = scale(-reachMs, reachMs, bottom, floor + BETWEEN)
    const climbMark = units.climb.toStored(
        roundStepBelow(units.climb.fromStored(reachMs)),
    )

    const ticksOf = (values: number[], place: typeof xOf): GraphTick[] =>
        values.map(value => ({ value, at: place(value) }))
    return {
        right,
        bottom,
        floor,
        xOf,
        timeAt: x =>
            Math.max(
                start,
                Math.min(end, scale(GRAPH_LEFT, right, start, end)(x)),
            ),
        altitudeY,
        climbY,
        ticks: {
            altitude: ticksOf(
                roundValues(units.altitude, lowM, highM, (floor - TOP) / 20),
                altitudeY,
            ),
            climb: ticksOf([-climbMark, climbMark], climbY),
            time: ticksOf(
                roundTimes(extent, plotWidth(size) / TIME_LABEL_WIDTH),
                xOf,
            ),
        },
    }
}

/** A line through every peak, for each run between the gaps of a log. */
export const altitudeLines = (
    columns: readonly GraphColumn[],
    { xOf, altitudeY }: Axes,
): Offset[][] =>
    splitRuns(columns, column => column.startsRun).map(run =>
        run.flatMap(({ t, lowM, highM, varioMs }) =>
            (varioMs > 0 ? [lowM, highM] : [highM, lowM]).map(
                (metres): Offset => [xOf(t), altitudeY(metres)],
            ),
        ),
    )
