import type { Base } from '@vario/services/data/base'
import type { FlightState } from '@vario/types/flight'
import type { Unit } from '@vario/services/data/unit'
import { observable } from '@vario/services/core/observable'
import {
    NO_CLIMB_READINGS,
    ThermalAssistant,
    type ThermalPicture,
} from '@vario/engine/thermal/thermal-assistant'

/** Averages, the glide ratio, and the picture of a thermal. */
export class Thermals implements Unit {
    readonly name = 'The thermal assistant'
    readonly readings = {
        climb: observable(NO_CLIMB_READINGS),
        /** Null unless circling, and while nobody can see it. */
        picture: observable<ThermalPicture | null>(null),
    }
    private readonly assistant = new ThermalAssistant()

    constructor(private readonly base: Base) {}

    climb(climbMs: number | null): void {
        this.assistant.climb(climbMs)
    }

    update(state: FlightState): void {
        this.assistant.update(state, !this.base.devices.visibility.isUnseen())
        this.publish()
    }

    reset(): void {
        this.assistant.reset()
        this.publish()
    }

    private publish(): void {
        this.readings.climb.set(this.assistant.readings)
        this.readings.picture.set(this.assistant.picture)
    }
}
