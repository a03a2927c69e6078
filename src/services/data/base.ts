import type { FlightComputer } from '@vario/engine/flight/computer'
import type { FlightStatus } from './status'
import type { Geoid } from '@vario/engine/geo/geoid'
import type { Guard } from '@vario/services/core/guard'
import type { Notices } from '@vario/services/core/notices'
import type { Settings } from '@vario/services/local/settings'
import type { Towns } from './places/towns'
import type { Devices, Stores } from '@vario/types/runtime'

/** What the runtime gives each of its features. Whatever else one needs is named in its constructor. */
export interface Base {
    readonly devices: Devices
    readonly stores: Stores
    readonly settings: Settings
    readonly computer: FlightComputer
    readonly status: FlightStatus
    readonly notices: Notices
    readonly guard: Guard
    readonly towns: Towns
    /** Loads it at the first call, and hands it to the computer. */
    readonly loadGeoid: () => Promise<Geoid>
}
