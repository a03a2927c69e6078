import { GRAVITY } from '@vario/engine/geo/atmosphere'
import type { SampleFeed } from '@vario/types/samples'

const emitter = () => {
    const listeners = new Set<(value?: unknown) => void>()
    return Object.assign(
        (listener: (value?: unknown) => void) => {
            listeners.add(listener)
            return { remove: () => listeners.delete(listener) }
        },
        {
            emit: (value?: unknown) =>
                listeners.forEach(listener => listener(value)),
        },
    )
}

/** What the pilot has allowed, and the state of the phone. Tests change it. */
export const phoneState = {
    location: true,
    batteryLevel: 0.9,
    lowPowerMode: false,
    volume: 0.8,
}

export const nativeSensors = {
    start: jest.fn(async () => ({ imu: true, barometer: true })),
    revive: jest.fn(),
    stop: jest.fn(async () => {}),
    setLogging: jest.fn(),
    getVolume: async () => phoneState.volume,
    onBatch: emitter(),
    onReceiverFix: emitter(),
    onSwitchOff: emitter(),
}

/** When each level was asked of the vario's gain, on the audio clock. */
export const audio = { nowS: 0, levels: [] as { level: number; atS: number }[] }

let locationTask: (body: unknown) => unknown = () => {}

const param = (onTarget?: (level: number, atS: number) => void) => ({
    value: 0,
    setValueAtTime: () => {},
    linearRampToValueAtTime: () => {},
    cancelScheduledValues: () => {},
    setTargetAtTime: onTarget ?? (() => {}),
})
const node = () => ({ connect: (next: unknown) => next, disconnect: () => {} })

class FakeAudioContext {
    state = 'running'
    destination = node()
    get currentTime() {
        return audio.nowS
    }
    resume = async () => {}
    close = async () => {}
    createPeriodicWave = () => ({})
    createGain = () => ({
        ...node(),
        gain: param((level, atS) => audio.levels.push({ level, atS })),
    })
    createOscillator = () => ({
        ...node(),
        frequency: param(),
        setPeriodicWave: () => {},
        start: () => {},
        stop: () => {},
    })
}

/** Stands in for an iPhone's native side, so that all the TypeScript above it is the real thing. Call it before requiring the app. */
export const installFakePhone = () => {
    jest.doMock('@vario/specs/NativeFlightSensors', () => ({
        __esModule: true,
        default: nativeSensors,
    }))
    jest.doMock('expo-task-manager', () => ({
        defineTask: (_name: string, task: typeof locationTask) =>
            (locationTask = task),
    }))
    jest.doMock('expo-location', () => ({
        Accuracy: {},
        ActivityType: {},
        hasServicesEnabledAsync: async () => true,
        hasStartedLocationUpdatesAsync: async () => true,
        startLocationUpdatesAsync: jest.fn(async () => {}),
        stopLocationUpdatesAsync: jest.fn(async () => {}),
    }))
    jest.doMock('react-native-permissions', () => ({
        ...require('react-native-permissions/mock'),
        check: async (permission: string) =>
            permission.includes('LOCATION') && !phoneState.location
                ? 'blocked'
                : 'granted',
    }))
    jest.doMock('react-native-device-info', () => ({
        ...require('react-native-device-info/jest/react-native-device-info-mock'),
        getPowerState: async () => ({
            ...phoneState,
            batteryState: 'unplugged',
        }),
    }))
    jest.doMock('react-native-audio-api', () => ({
        AudioContext: FakeAudioContext,
        AudioManager: {
            setAudioSessionOptions: () => {},
            addSystemEventListener: () => {},
            setAudioSessionActivity: async () => {},
        },
    }))
    jest.doMock('@react-native-community/netinfo', () =>
        require('@react-native-community/netinfo/jest/netinfo-mock'),
    )
    jest.doMock('@react-native-clipboard/clipboard', () =>
        require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
    )
    jest.doMock('react-native-encrypted-storage', () =>
        require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
    )
    jest.doMock(
        'react-native-safe-area-context',
        () => require('react-native-safe-area-context/jest/mock').default,
    )
    jest.doMock('react-native-ble-plx', () => ({ State: {} }))
    jest.doMock('react-native-webview', () => ({
        __esModule: true,
        default: 'WebView',
        WebView: 'WebView',
    }))
}

const BATCH_S = 0.02
const UPTIME_S = 5000

/** Flies a simulated flight as Core Motion and Core Location would report it. */
export class IphoneFlight {
    /** Set it to silence the IMU and the barometer. */
    sensorsDead = false
    private batches = 0

    constructor(private readonly feed: SampleFeed) {}

    async flyUntil(untilS: number) {
        while (this.batches * BATCH_S < untilS) {
            const clockS = ++this.batches * BATCH_S
            const imu: number[] = []
            const pressure: number[] = []
            const fixes = []
            this.feed.advance(clockS, {
                imu: (s, ax, ay, az, ...quaternion) =>
                    imu.push(
                        UPTIME_S + s,
                        ...[ax, ay, az].map(a => -a / GRAVITY),
                        ...quaternion,
                    ),
                pressure: (s, hPa) => pressure.push(UPTIME_S + s, hPa / 10),
                fix: (_s, fix) => fixes.push(fix),
                tick: () => {},
            })
            audio.nowS = clockS
            nativeSensors.onBatch.emit({
                nowS: UPTIME_S + clockS,
                ...(this.sensorsDead
                    ? { imu: [], pressure: [] }
                    : { imu, pressure }),
            })
            for (const fix of phoneState.location ? fixes : []) this.report(fix)
            // Lets file writes and scheduled jobs through, as the phone's event loop would.
            if (this.batches % 10 === 0) await new Promise(setImmediate)
        }
    }

    private report({ t, lat, lon, ellM, speedMs, trackDeg }) {
        jest.setSystemTime(t)
        const coords = {
            latitude: lat,
            longitude: lon,
            altitude: ellM,
            accuracy: 5,
            altitudeAccuracy: 4,
            speed: speedMs ?? -1,
            heading: trackDeg ?? -1,
        }
        locationTask({ data: { locations: [{ timestamp: t, coords }] } })
    }
}
