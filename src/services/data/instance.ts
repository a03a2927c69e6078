import AsyncStorage from '@react-native-async-storage/async-storage'
import { ElevationStore } from '@vario/engine/terrain/elevation-store'
import { NO_SOUND_ADVICE } from '@vario/services/device/audio-session'
import { Runtime } from './runtime'
import { files } from '@vario/services/device/files'
import { geoidOfGrid } from '@vario/engine/geo/geoid-grid'
import { openBundledTerrain } from '@vario/services/device/bundled-terrain'
import { openBundledTowns } from '@vario/services/device/bundled-towns'
import { openCrashReports } from '@vario/services/device/crashlytics'
import { openFlightIndex } from '@vario/services/local/flight-index'
import { openToneEngine } from '@vario/services/device/tone-engine'
import { phone } from '@vario/services/device/phone'
import { postBatch } from '@vario/services/network/live'
import { readGeoidGrid } from '@vario/services/device/bundled-geoid'
import { sensorSource } from '@vario/services/device/sensor-source'
import { signingSettings } from '@vario/services/device/signing-settings'
import { varioLinks } from '@vario/services/device/vario-links'
import { visibility } from '@vario/services/device/visibility'
import {
    builtInServerUrl,
    watchOnline,
} from '@vario/services/device/connectivity'
import { getNearbyStations, getStationQnh } from '@vario/services/network/metar'
import {
    randomBytes,
    readSecret,
    writeSecret,
} from '@vario/services/device/secrets'

/** The app's one runtime, on the phone's or the browser's devices. It runs whether or not a screen is mounted. */
export const runtime = new Runtime(
    {
        sensors: sensorSource,
        phone,
        visibility,
        network: {
            builtInServerUrl,
            watchOnline,
            postBatch,
            getNearbyStations,
            getStationQnh,
        },
        varioLinks,
        openToneEngine,
        noSoundAdvice: NO_SOUND_ADVICE,
        randomBytes,
        signingSettings,
        openCrashReports,
    },
    {
        files,
        settings: AsyncStorage,
        secrets: { getItem: readSecret, setItem: writeSecret },
        ground: new ElevationStore(),
        openFlightIndex,
        loadGeoid: async () => geoidOfGrid(await readGeoidGrid()),
        openBundledTerrain,
        openTowns: openBundledTowns,
    },
)
