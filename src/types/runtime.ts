import type { ElevationStore } from '@vario/engine/terrain/elevation-store'
import type { FlightIndex } from '@vario/services/local/flight-index'
import type { Geoid } from '@vario/engine/geo/geoid'
import type { InputFile } from './files'
import type { LatLon } from './geo'
import type { LiveBatch } from './live'
import type { LogStore } from './log-store'
import type { ToneEngine } from './sound'
import type { NearbyStation, StationQnh } from '@vario/formats/metar/messages'
import type { Phone, SensorSource } from './devices'
import type { VarioLink, VarioTransport } from './external'

/** Whether the pilot can see the app. */
export interface Visibility {
    /** True also for a moment at an ordinary start, when the bundle is quicker than the window. */
    isUnseen(): boolean
    watch(listener: () => void): void
    /** Resolves when the pilot next opens the app. */
    nextOpening(): Promise<void>
}

/** The app's own server, at an address that the pilot or the publisher sets. */
export interface Network {
    builtInServerUrl(): string | null
    watchOnline(listener: (isOnline: boolean) => void): void
    /** Gives the server's complaint about each fix that it dropped. */
    postBatch(serverUrl: string, batch: LiveBatch): Promise<string[]>
    getNearbyStations(serverUrl: string, near: LatLon): Promise<NearbyStation[]>
    getStationQnh(serverUrl: string, icao: string): Promise<StationQnh>
}

/** All that the runtime knows of the world: a phone's, a browser's, or a desk's stand-ins. */
export interface Devices {
    sensors: SensorSource
    phone: Phone
    visibility: Visibility
    network: Network
    varioLinks: Partial<Record<VarioTransport, VarioLink>>
    openToneEngine(): ToneEngine
    /** Why there may be no sound here, and what to do. */
    noSoundAdvice: string
    /** From the system's secure generator. */
    randomBytes(count: number): Uint8Array
    /** The publisher's key and maker's code, as typed. Without them, logs are unsigned. */
    signingSettings: { key?: string; maker?: string }
    /** Gives the way to send a fault to the publisher, where the build has one. */
    openCrashReports(): Promise<((fault: Error) => void) | null>
}

export interface TextStore {
    /** Null when there is none. */
    getItem(key: string): Promise<string | null>
    setItem(key: string, text: string): Promise<void>
}

export interface Stores {
    files: LogStore
    settings: TextStore
    /** The Keychain, or what the platform has in its place. */
    secrets: TextStore
    /** The terrain that is in memory. */
    ground: ElevationStore
    openFlightIndex(): Promise<FlightIndex>
    loadGeoid(): Promise<Geoid>
    /** Null where there are no town names. */
    openTowns(): Promise<InputFile | null>
    /** The terrain inside the app. The last file holds the coarse layer. With none, `ground` is all there is. */
    openBundledTerrain(): Promise<InputFile[]>
}
