import type { FlightState } from '@vario/types/flight'
import { autoStartSetting } from '@vario/services/data/settings/general'
import { bookChanged } from './entries'
import { computer } from '@vario/services/data/cockpit/computer'
import { reportError } from '@vario/services/device/crash-reports'
import { sitesSetting } from '@vario/services/data/altimeter/sites'
import { catchUp, prepareResume } from './recovery'
import {
    locationAllowed,
    replayStatus,
} from '@vario/services/data/cockpit/status'
import { logger, publishLogging, settle } from './logging'

/** The seconds that come while the last log is being read wait here, so that they can go into it. */
let waiting: FlightState[] | null = []

const log = (state: FlightState): void => {
    const isReplay = replayStatus.get() !== null
    if (waiting && !isReplay) return void waiting.push(state)
    logger.autoStart =
        isReplay || (autoStartSetting.get() && locationAllowed.get())
    logger.canResume = !isReplay
    logger.update(state)
    settle()
}

export const startLogbook = async (): Promise<void> => {
    // The status goes first, so that the computer's listeners find it up to date.
    logger.on('flightBegan', publishLogging).on('flightEnded', publishLogging)
    logger.on('flightBegan', points => computer.emit('flightBegan', points))
    logger.on('flightPoint', point => computer.emit('flightPoint', point))
    logger.on('flightEnded', () => computer.emit('flightEnded'))
    computer.on('second', log)
    computer.on('reset', () => {
        waiting &&= []
        logger.reset()
        settle()
    })
    sitesSetting.watch(bookChanged)

    try {
        await prepareResume()
    } finally {
        const states = waiting
        waiting = null
        states?.forEach(log)
    }
    catchUp().catch(reportError)
}
