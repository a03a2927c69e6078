import { ElevationStore } from '@vario/engine/terrain/elevation-store'
import { GRAVITY } from '@vario/engine/geo/atmosphere'
import { MemoryFiles } from './memory-files'
import { MemoryTexts } from '../../tools/desk/memory'
import { Runtime } from '@vario/services/data/runtime'
import type { Devices, Stores } from '@vario/types/runtime'
import type { Fix, SampleFeed } from '@vario/types/samples'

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
            clear: () => listeners.clear(),
        },
    )
}

export const USUAL_PHONE = {
    platform: 'ios' as 'android' | 'ios',
    appState: 'active',
    location: true,
    /** Android's "Allow all the time". */
    backgroundLocation: true,
    /** The iPhone's permission for its barometer. */
    motion: true,
    batteryLevel: 0.9,
    lowPowerMode: false,
    volume: 0.8,
}

/** What the pilot has allowed, and the state of the phone. Tests change it. */
export const phoneState = { ...USUAL_PHONE }

const appStateChanges = emitter()

export const setAppState = (state: string) => {
    phoneState.appState = state
    appStateChanges.emit(state)
}

const isAllowed = (permission: string): boolean => {
    if (permission.includes('MOTION')) return phoneState.motion
    if (permission.includes('BACKGROUND')) return phoneState.backgroundLocation
    return !permission.includes('LOCATION') || phoneState.location
}

export const nativeSensors = {
    start: jest.fn(async () => ({ imu: true, barometer: phoneState.motion })),
    revive: jest.fn(),
    stop: jest.fn(async () => {}),
    setLogging: jest.fn(),
    showStatus: jest.fn(),
    syncFile: jest.fn(async (_path: string) => {}),
    getVolume: async () => phoneState.volume,
    onBatch: emitter(),
    onReceiverFix: emitter(),
    onSwitchOff: emitter(),
}

export const audio = {
    nowS: 0,
    /** When each level was asked for, in the flight's seconds. */
    levels: [] as { level: number; atS: number }[],
    /** A call stops the audio clock, which stays stopped until the app resumes it afterwards. */
    isInCall: false,
    isStopped: false,
    lostS: 0,
}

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
    resume = async () => {
        audio.isStopped &&= audio.isInCall
    }
    suspend = async () => {}
    close = async () => {}
    createPeriodicWave = () => ({})
    createGain = () => ({
        ...node(),
        gain: param((level, atS) =>
            audio.levels.push({ level, atS: atS + audio.lostS }),
        ),
    })
    createOscillator = () => ({
        ...node(),
        frequency: param(),
        setPeriodicWave: () => {},
        start: () => {},
        stop: () => {},
    })
}

/** Stands in for the phone's native side, so that all the TypeScript above it is the real thing. Call it before requiring the app. */
export const installFakePhone = () => {
    const { AppState, Platform } = require('react-native')
    Object.defineProperties(Platform, {
        OS: { get: () => phoneState.platform },
        Version: { value: 36 },
    })
    Object.defineProperty(AppState, 'currentState', {
        get: () => phoneState.appState,
    })
    AppState.addEventListener = (_name: string, listener: () => void) =>
        appStateChanges(listener)
    jest.doMock('@vario/specs/NativeFlightSensors', () => ({
        __esModule: true,
        default: nativeSensors,
    }))
    // The geoid's own file, as it ships.
    jest.doMock('@vario/services/device/bundled-geoid', () => ({
        readGeoidGrid: async () =>
            require('node:fs').readFileSync(
                `${__dirname}/../../assets/geoid/egm96.bin`,
            ),
    }))
    jest.doMock('@vario/services/device/bundled-towns', () => ({
        openBundledTowns: async () => null,
    }))
    jest.doMock('expo-location', () => ({
        hasServicesEnabledAsync: async () => true,
    }))
    jest.doMock('react-native-permissions', () => ({
        ...require('react-native-permissions/mock'),
        check: async (permission: string) =>
            isAllowed(permission) ? 'granted' : 'blocked',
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
            setAudioSessionActivity: async () => {
                if (audio.isInCall) throw new Error('A call holds the sound')
            },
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

/** A new run of the phone app's runtime, on its real devices over the fake native side. Give it the stores of an earlier run to follow a kill. */
export const newRun = (
    kept: Partial<Stores> = {},
    changed: Partial<Devices> = {},
): Runtime => {
    const { devices, stores } = require('@vario/services/data/instance').runtime
    appStateChanges.clear()
    return new Runtime(
        { ...devices, ...changed },
        {
            ...stores,
            files: new MemoryFiles(),
            settings: new MemoryTexts(),
            ground: new ElevationStore(),
            ...kept,
        },
    )
}

const UPTIME_S = 5000

/** Flies a simulated flight as the native side of `phoneState.platform` would report it. */
export class PhoneFlight {
    /** Set it to silence the IMU and the barometer. */
    sensorsDead = false
    gnssLost = false
    /** How long after its stamp a pressure sample, and a fix, is delivered. */
    pressureLateS = 0
    fixLateS = 0
    private batches = 0
    private readonly pressures: [stampS: number, pressure: number][] = []
    private readonly fixes: [stampS: number, fix: Fix][] = []

    constructor(
        private readonly feed: SampleFeed,
        private readonly startT: number,
        private readonly batchS = 0.02,
    ) {}

    async flyUntil(untilS: number) {
        const ios = phoneState.platform === 'ios'
        while (this.batches * this.batchS < untilS) {
            const clockS = ++this.batches * this.batchS
            const nowS = UPTIME_S + clockS
            const imu: number[] = []
            this.feed.advance(clockS, {
                imu: (s, ax, ay, az, ...quaternion) =>
                    imu.push(
                        UPTIME_S + s,
                        ...[ax, ay, az].map(a => (ios ? -a / GRAVITY : a)),
                        ...quaternion,
                    ),
                pressure: (s, hPa) =>
                    this.pressures.push([UPTIME_S + s, ios ? hPa / 10 : hPa]),
                fix: (s, fix) => this.fixes.push([UPTIME_S + s, fix]),
                tick: () => {},
            })
            const pressure = takeDue(this.pressures, nowS - this.pressureLateS)
            audio.isStopped ||= audio.isInCall
            if (audio.isStopped) audio.lostS += this.batchS
            else audio.nowS = clockS - audio.lostS
            jest.setSystemTime(this.startT + Math.round(clockS * 1000))
            nativeSensors.onBatch.emit({
                nowS,
                imu: this.sensorsDead ? [] : imu,
                pressure:
                    this.sensorsDead || !phoneState.motion
                        ? []
                        : pressure.flat(),
            })
            for (const fix of takeDue(this.fixes, nowS - this.fixLateS))
                if (phoneState.location && !this.gnssLost) report(...fix)
            // Lets file writes and scheduled jobs through, as the phone's event loop would.
            if (this.batches % 10 === 0) await new Promise(setImmediate)
        }
    }
}

const takeDue = <Sample extends [number, unknown]>(
    samples: Sample[],
    dueS: number,
): Sample[] =>
    samples.splice(0, samples.filter(([s]) => s <= dueS + 1e-6).length)

/** Native code leaves out what it does not know. */
const report = (clockS: number, fix: Fix) =>
    nativeSensors.onReceiverFix.emit({
        clockS,
        ...Object.fromEntries(
            Object.entries(fix).filter(([, value]) => value !== null),
        ),
        ...(phoneState.platform === 'ios' && {
            accuracyM: 5,
            satCount: undefined,
        }),
    })
