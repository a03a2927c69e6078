import type { Base } from '@vario/services/data/base'
import type { Unit } from '@vario/services/data/unit'
import { observable } from '@vario/services/core/observable'
import type { FlightState, TrackPoint } from '@vario/types/flight'
import type { KnownPosition, Landing, Spot } from '@vario/types/whereabouts'

/** Where the pilot was last known to be, and where the last flight began and ended. Both outlast switching off. */
export class Whereabouts implements Unit {
    readonly name = 'Your position'
    readonly readings = {
        position: observable<KnownPosition | null>(null),
        /** Until it is dismissed, or the next log begins. */
        landing: observable<Landing | null>(null),
    }
    /** It returns when a replay ends. */
    private real: KnownPosition | null = null
    private log: Omit<Landing, 'at'> | null = null

    constructor(private readonly base: Base) {}

    start(): void {
        const { status } = this.base
        status.logging.watch(({ flightId }) => this.follow(flightId))
        status.replay.watch(replay => {
            if (replay?.progress === 0) this.dismissLanding()
        })
    }

    update({ position, hasNewFix, t, altitudeM }: FlightState): void {
        if (!position || !hasNewFix || t === null) return
        const isReplay = this.base.status.replay.get() !== null
        const known = {
            lat: position.lat,
            lon: position.lon,
            altM: altitudeM,
            t,
            isReplay,
        }
        if (!isReplay) this.real = known
        this.readings.position.set(known)
    }

    flightBegan([first]: readonly TrackPoint[]): void {
        if (this.log && first) this.log.takeoff = spotOf(first)
    }

    reset(): void {
        this.readings.position.set(this.real)
    }

    readonly dismissLanding = (): void => this.readings.landing.set(null)

    private follow(flightId: string | null): void {
        const { log } = this
        if (flightId === (log?.flightId ?? null)) return
        const at = this.readings.position.get()
        // A log that ends because its replay was closed has not landed anywhere.
        const hasLanded =
            flightId === null && this.base.computer.state.t !== null
        this.readings.landing.set(
            log && at && hasLanded ? { ...log, at } : null,
        )
        this.log = flightId === null ? null : { flightId, takeoff: null }
    }
}

const spotOf = ({ lat, lon, gnssMslM }: TrackPoint): Spot => ({
    lat,
    lon,
    altM: gnssMslM,
})
