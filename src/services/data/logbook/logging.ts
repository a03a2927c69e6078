import { FlightLogger } from '@vario/engine/logging/flight-logger'
import { Recorder } from './recorder'
import { elevation } from '@vario/services/data/terrain/elevation'
import { files } from '@vario/services/device/files'
import { igcHeading } from '@vario/formats/igc/write'
import { loggingStatus } from './status'
import { messageOf } from '@vario/utils/errors'
import { phone } from '@vario/services/device/phone'
import { pilotSetting } from '@vario/services/data/settings/general'
import { playCue } from '@vario/services/data/sound/cues'
import { putEntry } from './entries'
import { refineFlights } from './refine'
import { replayStatus } from '@vario/services/data/cockpit/status'
import { reportError } from '@vario/services/device/crash-reports'
import { studyFlight } from './study'
import { clearBanner, raiseBanner } from '@vario/services/data/cockpit/notices'
import { flightOfDay, newFlightId } from '@vario/models/flight-id'
import { switchOn, switchedOff } from '@vario/services/data/cockpit/source'

const FAILURE_BANNER = 'log failed'

/** The ids on disk at start-up and those made since, for numbering a day's flights without waiting for the book. */
export const knownIds: string[] = []

export const closeFlight = async (
    id: string,
    state: 'finished' | 'corrupt',
): Promise<void> => {
    await putEntry(id, { ...(await studyFlight(id)), state })
    void refineFlights()
}

export const logger = new FlightLogger(elevation)

export const recorder = new Recorder(logger, files, {
    begin: firstT => {
        const isReplay = replayStatus.get() !== null
        const id = newFlightId(isReplay ? 'replay' : 'logged', firstT)
        const { name, glider } = pilotSetting.get()
        const { appVersion, model } = phone.describe()
        knownIds.push(id)
        // If this fails, so does the log's own first write, which raises the banner.
        putEntry(id, { state: 'recording' }).catch(reportError)
        return {
            id,
            heading: igcHeading({
                firstT,
                flightOfDay: flightOfDay(id, knownIds),
                pilot: name,
                glider,
                appVersion,
                device: model,
                isReplay,
            }),
        }
    },
    conclude: id => closeFlight(id, 'finished'),
    failed: error => {
        reportError(error)
        playCue('logFailed')
        raiseBanner({
            id: FAILURE_BANNER,
            level: 'danger',
            text: `The flight log cannot be saved. Keep the app open and free some storage: nothing is lost yet. (${messageOf(error)})`,
        })
    },
    recovered: () => clearBanner(FAILURE_BANNER),
})

export const publishLogging = (): void => {
    const status = {
        flightId: recorder.openId,
        airborne: logger.flightSinceT !== null,
        since: logger.flightSinceT ?? logger.logSinceT,
        waitingForFix: logger.isWaiting,
    }
    if (JSON.stringify(status) !== JSON.stringify(loggingStatus.get()))
        loggingStatus.set(status)
}

/** Shows and saves whatever the logger has just decided. */
export const settle = (): void => {
    publishLogging()
    void recorder.flush()
}

/** The log opens with the next fix. */
export const startLogging = async (): Promise<void> => {
    if (switchedOff.get()) await switchOn()
    logger.start()
    settle()
}

/** Resolves when the log is in the flight book, with false if none had opened yet. */
export const stopLogging = async (): Promise<boolean> => {
    const id = recorder.openId
    logger.stop()
    settle()
    if (id !== null) await recorder.release(id)
    return id !== null
}
