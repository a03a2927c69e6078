/** A crest that hides the ground behind it, as seen on the screen. */
export interface RidgeLine {
    /** x and y by turns, from left to right. */
    points: number[]
    depthM: number
}

/** A crest goes on in the next column if it is about as far away, and no steeper than a cliff. */
const DEPTH_RATIO = 1.16
const STEEPEST = 1.6
/** Shorter lines flicker as the pilot moves. */
const FEWEST_COLUMNS = 5

/** Joins the crests of neighbouring columns into lines. */
export class RidgeLinker {
    private readonly lines: RidgeLine[] = []
    private before: RidgeLine[] = []
    private current: RidgeLine[] = []

    constructor(private readonly columnWidth: number) {}

    add(x: number, y: number, depthM: number): void {
        let best = -1
        let bestGap = STEEPEST * this.columnWidth
        for (let index = 0; index < this.before.length; index++) {
            const line = this.before[index]
            const gap = Math.abs(line.points[line.points.length - 1] - y)
            const ratio = depthM / line.depthM
            if (
                gap < bestGap &&
                ratio < DEPTH_RATIO &&
                ratio > 1 / DEPTH_RATIO
            ) {
                best = index
                bestGap = gap
            }
        }
        const line =
            best < 0 ? { points: [], depthM } : this.before.splice(best, 1)[0]
        if (best < 0) this.lines.push(line)
        line.points.push(x, y)
        line.depthM = depthM
        this.current.push(line)
    }

    nextColumn(): void {
        this.before = this.current
        this.current = []
    }

    finish(): RidgeLine[] {
        return this.lines.filter(
            line => line.points.length >= 2 * FEWEST_COLUMNS,
        )
    }
}

/** Adds a point to the last of `lines` if that ended in the column before, and else begins a new line. */
export const extend = (
    lines: number[][],
    x: number,
    y: number,
    columnWidth: number,
): void => {
    const line = lines[lines.length - 1]
    if (line && x - line[line.length - 2] < 1.5 * columnWidth) line.push(x, y)
    else lines.push([x, y])
}
