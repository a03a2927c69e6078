import { PositionJudge } from '@vario/engine/flight/position-judge'
import { indexFrom } from './track'
import { msOf } from '@vario/engine/geo/speed'
import type { Period, TrackPoint } from '@vario/types/flight'

/** The points of a flight that are believed, judged as the flight book will judge them. */
export class FlownPoints {
    private readonly judge = new PositionJudge()
    private readonly points: TrackPoint[] = []
    private readonly times: number[] = []
    private told: Period[] = []

    /** Takes every fix, doubtful ones too. */
    add(point: TrackPoint): void {
        const { t, lat, lon, gnssEllM, baroAltM, speedKmh } = point
        this.judge.push(
            t,
            lat,
            lon,
            gnssEllM ?? NaN,
            baroAltM ?? NaN,
            msOf(speedKmh ?? NaN),
        )
        this.points.push(point)
        this.times.push(t)
    }

    /** All that are believed from one time to another. */
    from(fromT: number, toT = Infinity): TrackPoint[] {
        this.told = this.judge.believed
        return this.within(this.told, fromT, toT)
    }

    /** Those that have come to be believed since the last call, or null if the verdict on earlier ones has changed. */
    news(): TrackPoint[] | null {
        const { told } = this
        const believed = (this.told = this.judge.believed)
        const last = told.length - 1
        const stands = told.every(
            ({ fromT, toT }, at) =>
                believed[at]?.toT >= toT &&
                (at === last || believed[at].toT === toT) &&
                (believed[at].fromT === fromT ||
                    this.indexAt(believed[at].fromT) === this.indexAt(fromT)),
        )
        if (!stands) return null
        const fresh = believed.slice(Math.max(0, last))
        return this.within(fresh, (told[last]?.toT ?? -Infinity) + 1)
    }

    private indexAt(t: number): number {
        return indexFrom(this.times, t)
    }

    private within(
        periods: readonly Period[],
        sinceT: number,
        untilT = Infinity,
    ): TrackPoint[] {
        return ([] as TrackPoint[]).concat(
            ...periods.map(({ fromT, toT }) =>
                this.points.slice(
                    this.indexAt(Math.max(fromT, sinceT)),
                    this.indexAt(Math.min(toT, untilT) + 1),
                ),
            ),
        )
    }
}
