import type { Job } from '@vario/engine/job'
import type { LatLon } from '@vario/types/geo'
import type { RoutePoint } from '@vario/types/score'
import { FixSpace, STEPS_PER_DEGREE } from './fix-space'
import { bearingDeg, distanceM, travel } from '@vario/engine/geo/sphere'

/** Thinning moves no point by more than this. A route has eight ends of legs, so it loses 8 m at most. */
export const SPACING_M = 1

/** As the logger will write it, so that the score in flight never exceeds that of the log. */
const rounded = (degrees: number): number =>
    (Math.sign(degrees) * Math.round(Math.abs(degrees) * STEPS_PER_DEGREE)) /
    STEPS_PER_DEGREE

/** The fixes of a flight in progress, which can be flown on in thought. */
export class FlownFixes {
    private readonly columns = {
        t: [] as number[],
        lat: [] as number[],
        lon: [] as number[],
    }
    readonly space = new FixSpace(this.columns, SPACING_M);

    *add(points: readonly RoutePoint[]): Job<void> {
        for (const point of points) {
            this.push(point, point.t)
            if (this.space.pace.spend(5)) yield
        }
        yield* this.space.catchUp()
    }

    /** Adds straight glides through `stops`, a fix every `strideM`, for as long as `judge` runs. It is given each stop's fix. */
    *imagine<Result>(
        stops: readonly LatLon[],
        strideM: number,
        judge: (fixes: number[]) => Job<Result>,
    ): Job<Result> {
        const { columns, space } = this
        const rows = columns.t.length
        const forget = space.mark()
        const fixes: number[] = []
        for (const stop of stops) {
            const from = space.pointAt(space.count - 1)
            const bearing = bearingDeg(from, stop)
            const lengthM = distanceM(from, stop)
            for (let metres = strideM; metres < lengthM; metres += strideM) {
                this.push(travel(from, bearing, metres), from.t)
                if (space.pace.spend(15)) yield
            }
            this.push(stop, from.t)
            yield* space.catchUp()
            fixes.push(space.count - 1)
        }
        const result = yield* judge(fixes)
        columns.t.length = columns.lat.length = columns.lon.length = rows
        forget()
        return result
    }

    private push({ lat, lon }: LatLon, t: number): void {
        this.columns.t.push(t)
        this.columns.lat.push(rounded(lat))
        this.columns.lon.push(rounded(lon))
    }
}
