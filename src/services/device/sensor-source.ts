import FlightSensors from '@vario/specs/NativeFlightSensors'
import type { SensorSource } from '@vario/types/devices'
import { batchReader } from './sample-batches'
import { fixReader } from './receiver-fixes'
import { AppRegistry, type EventSubscription, Platform } from 'react-native'

let subscriptions: EventSubscription[] = []
let endServiceTask = (): void => {}

// Android's FlightService runs this task, and JS timers keep firing for as long as it is unfinished.
if (Platform.OS === 'android') {
    AppRegistry.registerHeadlessTask(
        'FlightService',
        () => () => new Promise(resolve => (endServiceTask = resolve)),
    )
}

const unsubscribe = (): void =>
    subscriptions.splice(0).forEach(subscription => subscription.remove())

export const sensorSource: SensorSource = {
    start: async (sink, onSwitchOff) => {
        const readBatch = batchReader(
            Platform.OS === 'ios' ? 'ios' : 'android',
            sink,
        )
        const readFix = fixReader(sink)
        let nowS: number | null = null

        unsubscribe()
        subscriptions = [
            FlightSensors.onBatch(batch => {
                nowS = batch.nowS
                readBatch(batch)
            }),
            FlightSensors.onReceiverFix(fix => {
                if (nowS !== null) readFix(fix, nowS, Date.now())
            }),
            FlightSensors.onSwitchOff(onSwitchOff),
        ]
        return FlightSensors.start()
    },
    revive: () => FlightSensors.revive(),
    setLogging: logging => FlightSensors.setLogging(logging),
    showStatus: (title, detail) => FlightSensors.showStatus(title, detail),
    stop: async () => {
        unsubscribe()
        await FlightSensors.stop()
        endServiceTask()
    },
}
