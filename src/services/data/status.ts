import type { BatteryOutlook } from '@vario/engine/flight/battery-gauge'
import type { FlightState } from '@vario/types/flight'
import type { SensorInventory } from '@vario/types/devices'
import type { Target } from '@vario/types/geo'
import { type Observable, observable } from '@vario/services/core/observable'

export interface ReplayStatus {
    name: string
    speed: number
    /** From 0 to 1. */
    progress: number
}

export interface LoggingStatus {
    /** The flight being recorded, if any. */
    flightId: string | null
    airborne: boolean
    /** UTC in epoch ms: the take-off, or before it the start of the log. */
    since: number | null
    /** Start was pressed, and the log opens with the next fix. */
    waitingForFix?: boolean
    /** Some of a log could not be written yet. */
    isFailing?: boolean
}

/** What every unit may know of the flight, so that none has to ask another. */
export class FlightStatus {
    readonly state: Observable<FlightState>
    /** For the needle and the large number; fresher than the one in `state`. */
    readonly climbMs = observable<number | null>(null)
    /** Null while the phone's own sensors are the source. It changes just after the units are reset. */
    readonly replay = observable<ReplayStatus | null>(null)
    readonly logging = observable<LoggingStatus>({
        flightId: null,
        airborne: false,
        since: null,
    })
    /** The last log that has ended, once all of it is safe. */
    readonly savedFlightId = observable<string | null>(null)
    /** Null where the phone does not tell its level. */
    readonly battery = observable<BatteryOutlook | null>(null)
    /** The battery is nearly flat: whatever is not the tone, the log or an alert does as little as it can. */
    readonly sparing = observable(false)
    readonly switchedOff = observable(false)
    /** Null while the vario is switched off. */
    readonly sensors = observable<SensorInventory | null>(null)
    /** False when location is denied: the vario works, and logging is disabled. */
    readonly locationAllowed = observable(true)
    readonly target = observable<Target | null>(null)

    constructor(first: FlightState) {
        this.state = observable(first)
    }
}
