import { computer } from '@vario/services/data/cockpit/computer'
import { distanceFlownKm } from '@vario/services/data/scoring/readings'
import { liveSettings } from '@vario/services/local/live'
import { replayStatus } from '@vario/services/data/cockpit/status'
import { reportError } from '@vario/services/device/crash-reports'
import { watchBackOnline } from '@vario/services/device/connectivity'
import {
    resumeTracking,
    retryNow,
    setReplaying,
    shareNextFix,
    track,
} from './tracking'

export const startLiveTracking = async (): Promise<void> => {
    computer.on('second', state => {
        try {
            track(state, distanceFlownKm.get())
        } catch (error) {
            reportError(error)
        }
    })
    computer.on('reset', shareNextFix)
    // Where the pilot landed is the fix that a retrieve needs most.
    computer.on('flightEnded', shareNextFix)
    replayStatus.watch(replay => setReplaying(replay !== null))
    setReplaying(replayStatus.get() !== null)
    liveSettings.watch(retryNow)
    watchBackOnline(retryNow)
    await resumeTracking()
}
