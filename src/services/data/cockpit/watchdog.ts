import type { Banner } from '@vario/types/notices'
import { computer } from './computer'
import { loggingStatus } from '@vario/services/data/logbook/status'
import { playCue } from '@vario/services/data/sound/cues'
import { replayStatus } from './status'
import { sensorInventory } from './source'
import { sensorSource } from '@vario/services/device/sensor-source'
import {
    type SensorFault,
    SensorWatchdog,
} from '@vario/engine/flight/sensor-watchdog'
import { clearBanner, raiseBanner } from './notices'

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
export const watchSensors = (): void => {
    const watchdog = new SensorWatchdog()
    let shown: SensorFault | null = null
    let silenced = false

    const show = (fault: SensorFault | null): void => {
        if (fault === shown) return
        shown = fault
        silenced = false
        if (!fault) return clearBanner(ID)
        raiseBanner(BANNERS[fault], () => {
            silenced = true
            clearBanner(ID)
        })
    }

    computer.on('second', ({ clockS, varioSource }) => {
        const inventory = sensorInventory.get()
        if (!inventory || replayStatus.get()) return
        const { fault, alarm, revive } = watchdog.update(
            clockS,
            varioSource,
            inventory,
            loggingStatus.get().airborne,
        )
        show(fault)
        if (alarm && !silenced) playCue('sensorLost')
        if (revive) sensorSource.revive()
    })
    const startAfresh = (): void => {
        watchdog.reset()
        show(null)
    }
    computer.on('reset', startAfresh)
    // A barometer that has just been allowed needs its time to start, too.
    sensorInventory.watch(startAfresh)
}
