import type { Banner } from '@vario/types/notices'
import type { Base } from '@vario/services/data/base'
import type { Cues } from '@vario/services/data/sound/cues'
import type { FlightState } from '@vario/types/flight'
import type { Unit } from '@vario/services/data/unit'
import {
    type SensorFault,
    SensorWatchdog,
} from '@vario/engine/flight/sensor-watchdog'

const ID = 'sensors'

const BANNERS: Record<SensorFault, Banner> = {
    imu: {
        id: ID,
        level: 'warning',
        text: 'Motion sensors lost: the vario is slower. Restarting them.',
    },
    barometer: {
        id: ID,
        level: 'danger',
        text: 'Barometer lost: climb is from GNSS. Restarting it.',
    },
    all: {
        id: ID,
        level: 'danger',
        text: 'Sensors lost: no vario. Restarting them.',
    },
}

/** Sounds an alarm when sensors are lost, and restarts them. */
export class SensorAlarm implements Unit {
    readonly name = 'The watch on the sensors'
    readonly isVital = true
    private readonly watchdog = new SensorWatchdog()
    private shown: SensorFault | null = null
    private isSilenced = false

    constructor(
        private readonly base: Base,
        private readonly cues: Cues,
    ) {}

    /** A barometer that has just been allowed needs its time to start, too. */
    start(): void {
        this.base.status.sensors.watch(() => this.reset())
    }

    update({ clockS, varioSource }: FlightState): void {
        const { status, devices } = this.base
        const inventory = status.sensors.get()
        if (!inventory || status.replay.get()) return
        const { fault, alarm, revive } = this.watchdog.update(
            clockS,
            varioSource,
            inventory,
            status.logging.get().airborne,
        )
        this.show(fault)
        if (alarm && !this.isSilenced) this.cues.play('sensorLost')
        if (revive) devices.sensors.revive()
    }

    reset(): void {
        this.watchdog.reset()
        this.show(null)
    }

    private show(fault: SensorFault | null): void {
        const { notices } = this.base
        if (fault === this.shown) return
        this.shown = fault
        this.isSilenced = false
        if (!fault) return notices.clear(ID)
        notices.raise(BANNERS[fault], () => {
            this.isSilenced = true
            notices.clear(ID)
        })
    }
}
