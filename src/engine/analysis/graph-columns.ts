import type { FlightProfile } from '@vario/types/analysis'
import { GAP_MS } from './series'

/** The fixes that fall on one point of a graph's width. */
export interface GraphColumn {
    t: number
    lowM: number
    highM: number
    /** Their mean; NaN when none is known. */
    varioMs: number
    /** True for the first column, and for one that follows a gap in the log. */
    startsRun: boolean
}

/** Sums up the fixes from `from` to `to` in at most `count` columns, keeping every peak. */
export const graphColumns = (
    { t, altM, varioMs }: FlightProfile,
    from: number,
    to: number,
    count: number,
): GraphColumn[] => {
    const columns: GraphColumn[] = []
    const widthMs = (t[to] - t[from]) / count
    for (let first = from, i = from; first <= to; first = i) {
        let lowM = altM[first]
        let highM = lowM
        let sum = 0
        let known = 0
        do {
            if (altM[i] < lowM) lowM = altM[i]
            if (altM[i] > highM) highM = altM[i]
            if (!Number.isNaN(varioMs[i])) {
                sum += varioMs[i]
                known++
            }
            i++
        } while (
            i <= to &&
            t[i] - t[first] <= widthMs &&
            t[i] - t[i - 1] <= GAP_MS
        )
        columns.push({
            t: (t[first] + t[i - 1]) / 2,
            lowM,
            highM,
            varioMs: sum / known,
            startsRun: first === from || t[first] - t[first - 1] > GAP_MS,
        })
    }
    return columns
}

/** Splits a list before each item that `startsAnew`. */
export const splitRuns = <Item>(
    items: readonly Item[],
    startsAnew: (item: Item, before: Item) => boolean,
): Item[][] => {
    const runs: Item[][] = []
    items.forEach((item, i) => {
        if (i === 0 || startsAnew(item, items[i - 1])) runs.push([item])
        else runs[runs.length - 1].push(item)
    })
    return runs
}
