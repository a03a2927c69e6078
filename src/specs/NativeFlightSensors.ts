import {
    type CodegenTypes,
    type TurboModule,
    TurboModuleRegistry,
} from 'react-native'

/** What the sensors gave since the last batch, in the platform's own units and signs. */
export type SensorBatch = {
    /** Seconds since boot. A batch comes every 20 ms, also when it is empty. */
    nowS: number
    /** Eight numbers a sample: seconds, acceleration x y z with gravity, quaternion x y z w. */
    imu: number[]
    /** Four numbers a sample: seconds, and radians a second about x y z. */
    gyro?: number[]
    /** Two numbers a sample: seconds, pressure. */
    pressure: number[]
}

/** A fix straight from Android's GNSS receiver, or from Core Location. What it lacks is left out. */
export type ReceiverFix = {
    /** On the clock of `SensorBatch.nowS`. */
    clockS: number
    t: number
    lat: number
    lon: number
    ellM?: number
    speedMs?: number
    trackDeg?: number
    /** Android only. */
    satCount?: number
    /** Horizontal. On iOS a position may also come from cell towers, and this is negative when it is invalid. */
    accuracyM?: number
}

export type FoundSensors = {
    imu: boolean
    barometer: boolean
}

/** Passes samples on and keeps the process alive; everything else is TypeScript. */
export interface Spec extends TurboModule {
    /** Starts the sensors and GNSS, and on Android the foreground service. Calling it again takes up new permissions. */
    start(): Promise<FoundSensors>
    /** Registers the IMU and the barometer anew. */
    revive(): void
    stop(): Promise<void>
    /** Android: while set, swiping the app away leaves it running, and its notification has no "Switch off". */
    setLogging(logging: boolean): void
    /** Android: the two lines of the notification. */
    showStatus(title: string, detail: string): void
    /** Resolves once the file would survive a loss of power. It waits on a thread of its own. */
    syncFile(path: string): Promise<void>
    /** The media volume, from 0 to 1. */
    getVolume(): Promise<number>
    readonly onBatch: CodegenTypes.EventEmitter<SensorBatch>
    readonly onReceiverFix: CodegenTypes.EventEmitter<ReceiverFix>
    /** Android: the pilot pressed "Switch off" in the notification, or swiped the app away while not logging. */
    readonly onSwitchOff: CodegenTypes.EventEmitter<void>
}

export default TurboModuleRegistry.getEnforcing<Spec>('FlightSensors')
