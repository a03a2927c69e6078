import type { Base } from '@vario/services/data/base'
import type { Job } from '@vario/engine/job'
import type { LatLon } from '@vario/types/geo'
import type { Unit } from '@vario/services/data/unit'
import { observable } from '@vario/services/core/observable'
import { runJob } from '@vario/services/core/jobs'
import type { FlightState, TrackPoint } from '@vario/types/flight'
import { FlownTrack, type TrackChunk } from '@vario/engine/map/flown-track'

/** Where the pilot is and has been, for the map. */
export class Trail implements Unit {
    readonly name = 'The track on the map'
    readonly readings = {
        /** Of the present or the last flight. */
        track: observable<{
            chunks: readonly TrackChunk[]
            tail: readonly LatLon[]
        }>({ chunks: [], tail: [] }),
        /** It outlasts a loss of GNSS, so that the map stays in place. */
        lastPosition: observable<LatLon | null>(null),
        /** Null on the ground. */
        takeoff: observable<TrackPoint | null>(null),
    }
    private track = new FlownTrack()
    /** The points still to be added while a resumed flight's past is being worked through. */
    private backlog: LatLon[] | null = null

    constructor(private readonly base: Base) {}

    update({ position }: FlightState): void {
        if (position) this.readings.lastPosition.set(position)
    }

    flightBegan(points: readonly TrackPoint[]): void {
        this.clear()
        this.readings.takeoff.set(points[0] ?? null)
        const backlog = (this.backlog = points.slice())
        void this.base.guard.attempt(this, () =>
            runJob(this.addBacklog(backlog)),
        )
    }

    flightRevised(points: readonly TrackPoint[]): void {
        this.flightBegan(points)
    }

    flightPoint(point: TrackPoint): void {
        if (this.backlog) return void this.backlog.push(point)
        this.track.add(point)
        this.publish()
    }

    flightEnded(): void {
        this.readings.takeoff.set(null)
    }

    reset(): void {
        this.readings.takeoff.set(null)
        this.clear()
        this.readings.lastPosition.set(null)
    }

    private *addBacklog(points: LatLon[]): Job<void> {
        for (let i = 0; i < points.length; i++) {
            if (this.backlog !== points) return
            this.track.add(points[i])
            yield
        }
        if (this.backlog !== points) return
        this.backlog = null
        this.publish()
    }

    private clear(): void {
        this.track = new FlownTrack()
        this.backlog = null
        this.publish()
    }

    private publish(): void {
        const { chunks, tail } = this.track
        this.readings.track.set({ chunks, tail })
    }
}
