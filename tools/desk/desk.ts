import { APP_VERSION } from '@vario/utils/version'
import { ElevationStore } from '@vario/engine/terrain/elevation-store'
import { Runtime } from '@vario/services/data/runtime'
import type { ToneEngine } from '@vario/types/sound'
import { loadGeoid } from '@vario/engine/geo/geoid'
import { randomBytes } from 'node:crypto'
import { refineFlights } from '@vario/services/data/logbook/refine'
import type { Devices, Stores } from '@vario/types/runtime'
import { MemoryDisk, MemoryTexts } from './memory'
import type { SampleFeed, SampleSink } from '@vario/types/samples'

const nothing = (): void => {}
const done = async (): Promise<void> => {}
const offline = (): Promise<never> =>
    Promise.reject(new Error('A desk has no server'))

const SILENCE: ToneEngine = {
    voice: { cancelFrom: nothing, level: nothing, pitch: nothing },
    nowS: 0,
    playNotes: () => 0,
    watch: () => true,
    sleep: nothing,
    wake: nothing,
}

/** For a desk that has no screen to draw for. */
export const UNSEEN: Devices['visibility'] = {
    isUnseen: () => true,
    watch: nothing,
    nextOpening: done,
}

const deskDevices = (onStart: (sink: SampleSink) => void): Devices => ({
    sensors: {
        start: async sink => {
            onStart(sink)
            return { imu: false, barometer: false }
        },
        revive: nothing,
        setLogging: nothing,
        showStatus: nothing,
        stop: done,
    },
    phone: {
        status: async () => ({
            batteryLevel: null,
            charging: false,
            batterySaver: false,
            volume: null,
            location: null,
            motionDenied: false,
        }),
        askPermissions: done,
        openSystemSettings: done,
        describe: () => ({ appVersion: APP_VERSION, model: 'command line' }),
    },
    visibility: { ...UNSEEN, isUnseen: () => false },
    network: {
        builtInServerUrl: () => null,
        watchOnline: nothing,
        postBatch: offline,
        getNearbyStations: offline,
        getStationQnh: offline,
    },
    varioLinks: {},
    openToneEngine: () => SILENCE,
    noSoundAdvice: '',
    randomBytes,
    signingSettings: {},
    openCrashReports: async () => null,
})

const deskStores = (): Stores => ({
    files: new MemoryDisk(),
    settings: new MemoryTexts(),
    secrets: new MemoryTexts(),
    ground: new ElevationStore(),
    openFlightIndex: async () => ({
        entries: [],
        put: nothing,
        remove: nothing,
    }),
    loadGeoid,
    openTowns: async () => null,
    openBundledTerrain: async () => [],
})

/** The app's runtime with no phone around it, for the command line and for tests. What is not given is silent, offline, or in memory. */
export class Desk {
    readonly runtime: Runtime
    private sink: SampleSink | null = null

    constructor(stores: Partial<Stores> = {}, devices: Partial<Devices> = {}) {
        this.runtime = new Runtime(
            { ...deskDevices(sink => (this.sink = sink)), ...devices },
            { ...deskStores(), ...stores },
        )
    }

    /** Resolves when every unit has started. */
    async start(): Promise<Runtime> {
        const { runtime } = this
        const { started } = await runtime.start()
        await Promise.all([started, runtime.warmUp()])
        return runtime
    }

    /** Replays all of `feed` as fast as it can be flown, until its logs are in the book and scored. Rejects if a unit fails. */
    async replay(feed: SampleFeed): Promise<void> {
        const { source, status, logging, book, notices } = this.runtime
        await source.beginReplay('Desk', feed, Number.MAX_SAFE_INTEGER)
        for (let realS = 0; status.replay.get(); realS++) this.sink?.tick(realS)
        await logging.recorder.flush()
        await refineFlights(book)
        const fault = notices.banners
            .get()
            .find(({ id }) => id.startsWith('fault'))
        if (fault) throw new Error(fault.text)
    }
}
