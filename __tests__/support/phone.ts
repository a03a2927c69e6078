import * as sqlite from 'expo-sqlite'
import { Desk } from '../../tools/desk/desk'
import type { FlightState } from '@vario/types/flight'
import { MemoryFiles } from './memory-files'
import { MemoryTexts } from '../../tools/desk/memory'
import type { PhoneStatus } from '@vario/types/devices'
import type { SampleFeed } from '@vario/types/samples'
import { openFlightIndex } from '@vario/services/local/flight-index'
import { openInputFile } from '../../tools/cli/input-file'
import { studyUnfinished } from '@vario/services/data/logbook/recovery'
import type { Devices, Stores } from '@vario/types/runtime'

export const REPLAY = { name: 'Demo', speed: 1, progress: 0 }

/** The terrain that ships inside the app. Without it, a test's ground is unknown. */
export const BUNDLED_TERRAIN: Partial<Stores> = {
    openBundledTerrain: () =>
        Promise.all(
            ['region', 'base'].map(name =>
                openInputFile(`assets/terrain/${name}.bin`),
            ),
        ),
}

/** A phone in order, but for what is given. */
export const phoneWith = (status: Partial<PhoneStatus>): Devices['phone'] => {
    const { phone } = new Desk().runtime.devices
    return {
        ...phone,
        status: async () => ({ ...(await phone.status()), ...status }),
    }
}

/** What outlives a run of the app. */
export class Phone {
    readonly files = new MemoryFiles()
    readonly settings = new MemoryTexts()
    readonly secrets = new MemoryTexts()
    readonly sqlite =
        sqlite as unknown as typeof import('../../__mocks__/expo-sqlite')

    constructor() {
        this.sqlite.databases.clear()
    }

    /** Starts the app's real runtime afresh, as after a kill. */
    async launch(devices: Partial<Devices> = {}, stores: Partial<Stores> = {}) {
        const { files, settings, secrets } = this
        const desk = new Desk(
            {
                files,
                settings,
                secrets,
                openFlightIndex,
                loadGeoid: async () => () => 0,
                ...stores,
            },
            devices,
        )
        const { runtime } = desk
        const play = jest.spyOn(runtime.cues, 'play')
        const report = jest.spyOn(runtime.faultLog, 'add')
        await desk.start()

        /** Resolves when the writing and scoring in the background are done. */
        const idle = async () => {
            await runtime.logging.recorder.flush()
            await studyUnfinished(runtime.book)
        }
        await idle()
        return Object.assign(runtime, {
            idle,
            /** As the phone's own sensors would report it. */
            fly: async (feed: SampleFeed, untilS = feed.durationS) => {
                feed.advance(untilS, runtime.computer)
                await runtime.logging.recorder.flush()
                await idle()
            },
            /** Gives every unit one second with this state. */
            second: (state: Partial<FlightState> = {}) =>
                runtime.computer.emit('second', {
                    ...runtime.computer.state,
                    ...state,
                }),
            heard: () => play.mock.calls.map(([cue]) => cue),
            bannerTexts: () =>
                runtime.notices.banners.get().map(({ text }) => text),
            preflight: () =>
                runtime.notices.preflight.get().map(({ label }) => label),
            /** Those of this run. */
            faults: () =>
                report.mock.calls.map(
                    ([fault, part]) => `${part}: ${fault.stack}`,
                ),
        })
    }
}

export type App = Awaited<ReturnType<Phone['launch']>>
