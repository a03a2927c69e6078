import type { SampleSink } from './samples'

/** The sensors that the phone has and may use. */
export interface SensorInventory {
    imu: boolean
    barometer: boolean
}

/** The phone's IMU, barometer and GNSS on one clock, and what keeps them running with the screen off. */
export interface SensorSource {
    /** Starts, or starts again after the permissions have changed. `onSwitchOff` is the pilot's wish from outside the app. */
    start(sink: SampleSink, onSwitchOff: () => void): Promise<SensorInventory>
    /** Registers the IMU and the barometer anew, after they fell silent. */
    revive(): void
    /** While this is set, closing the app's window does not end it. */
    setLogging(logging: boolean): void
    /** What the system shows while the app has no window: Android's notification. */
    showStatus(title: string, detail: string): void
    stop(): Promise<void>
}

/** What is unknown, or does not apply to the platform, is null. */
export interface PhoneStatus {
    /** From 0 to 1. */
    batteryLevel: number | null
    charging: boolean
    batterySaver: boolean
    /** The system's media volume, from 0 to 1. */
    volume: number | null
    /** `granted` means that precise fixes will keep coming with the screen off. */
    location: 'granted' | 'approximate' | 'denied' | 'switchedOff' | null
    /** The iPhone's Motion permission, which its barometer needs. */
    motionDenied: boolean
}

export interface Phone {
    status(): Promise<PhoneStatus>
    /** Asks for what flying needs. */
    askPermissions(): Promise<void>
    openSystemSettings(): Promise<void>
    /** For the feedback mail. */
    describe(): { appVersion: string; model: string }
}
