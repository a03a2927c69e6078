import { FixMerger } from './fix-merger'
import FlightSensors from '@vario/specs/NativeFlightSensors'
import type { SensorSource } from '@vario/types/devices'
import { batchReader } from './sample-batches'
import { mayRunLocationTask } from './location-access'
import { reportError } from './crash-reports'
import { AppRegistry, type EventSubscription, Platform } from 'react-native'
import { startLocationTask, stopLocationTask } from './location-task'

const platform = Platform.OS === 'ios' ? 'ios' : 'android'

let subscriptions: EventSubscription[] = []
let endServiceTask = (): void => {}

// Android's FlightService runs this task, and JS timers keep firing for as long as it is unfinished.
if (platform === 'android') {
    AppRegistry.registerHeadlessTask(
        'FlightService',
        () => () => new Promise(resolve => (endServiceTask = resolve)),
    )
}

const unsubscribe = (): void =>
    subscriptions.splice(0).forEach(subscription => subscription.remove())

export const sensorSource: SensorSource = {
    start: async (sink, onSwitchOff) => {
        const readBatch = batchReader(platform, sink)
        const fixes = new FixMerger(platform, sink)
        let nowS: number | null = null

        unsubscribe()
        subscriptions = [
            FlightSensors.onBatch(batch => {
                nowS = batch.nowS
                readBatch(batch)
            }),
            FlightSensors.onReceiverFix(fix =>
                fixes.fromReceiver(fix, Date.now()),
            ),
            FlightSensors.onSwitchOff(onSwitchOff),
        ]
        const found = await FlightSensors.start()

        // The vario needs no location, so a failure here must not stop it; the pre-flight line shows "No fix".
        await mayRunLocationTask()
            .then(async allowed => {
                if (!allowed) return
                await startLocationTask(locations => {
                    if (nowS !== null)
                        fixes.fromLocationTask(locations, nowS, Date.now())
                })
            })
            .catch(reportError)
        return found
    },
    revive: () => FlightSensors.revive(),
    setLogging: logging => FlightSensors.setLogging(logging),
    stop: async () => {
        unsubscribe()
        await FlightSensors.stop()
        endServiceTask()
        await stopLocationTask().catch(reportError)
    },
}
