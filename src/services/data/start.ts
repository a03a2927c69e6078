import { ensureGeoid } from './cockpit/geoid'
import { isUnseen } from './cockpit/visibility'
import { loadSettings } from '@vario/services/local/settings'
import { loggingStatus } from './logbook/status'
import { messageOf } from '@vario/utils/errors'
import { publishStatus } from './cockpit/status'
import { raiseBanner } from './cockpit/notices'
import { reportError } from '@vario/services/device/crash-reports'
import { sensorSource } from '@vario/services/device/sensor-source'
import { startAeroData } from './airspace/start'
import { startAltimeter } from './altimeter/start'
import { startCrashReports } from '@vario/services/device/crashlytics'
import { startExternalVario } from './external/start'
import { startLiveTracking } from './live/start'
import { startLogbook } from './logbook/start'
import { startMap } from './map/start'
import { startScoring } from './scoring/start'
import { startSound } from './sound/start'
import { startTerrain } from './terrain/start'
import { startVario } from './vario/start'
import { switchOn } from './cockpit/source'
import { watchSensors } from './cockpit/watchdog'
import {
    askPermissionsOnce,
    checkPhone,
    watchReadiness,
} from './cockpit/readiness'

/** The tone comes first, so that it is the first to hear each sample; the logger follows those that listen to it. */
const FEATURES: Record<string, () => void | Promise<void>> = {
    Sound: startSound,
    'The vario': startVario,
    'The altimeter': startAltimeter,
    Scoring: startScoring,
    'The map': startMap,
    'Live tracking': startLiveTracking,
    'The logger': startLogbook,
    Terrain: startTerrain,
    'Airspace and obstacles': startAeroData,
    'The external vario': startExternalVario,
}

/** One part's failure is shown, and never keeps the others from starting. */
const attempt = async (name: string, start: () => unknown): Promise<void> => {
    try {
        await start()
    } catch (error) {
        reportError(error)
        raiseBanner({
            id: `start ${name}`,
            level: 'danger',
            text: `${name} did not start: ${messageOf(error)}`,
        })
    }
}

const startSensors = async (): Promise<void> => {
    loggingStatus.watch(({ flightId }) =>
        sensorSource.setLogging(flightId !== null),
    )
    watchSensors()
    watchReadiness()
    // The vario runs at once; it starts again with what the pilot then allows.
    await switchOn()
    await checkPhone()
    await askPermissionsOnce()
}

/** Starts everything that runs outside React. Resolves as soon as the first screen can be drawn. */
export const startServices = async (): Promise<void> => {
    startCrashReports().catch(reportError)
    await attempt('Settings', loadSettings)
    publishStatus()
    for (const [name, start] of Object.entries(FEATURES))
        void attempt(name, start)
    void attempt('The sensors', startSensors)
    // When Android restarts the app in flight, no screen will ask for it.
    if (isUnseen()) void warmUp()
}

/** What is too heavy to load before the first screen, and must be there before take-off. */
export const warmUp = (): Promise<void> => attempt('The geoid', ensureGeoid)
