import { MemoryFiles } from './memory-files'
import type { SampleFeed } from '@vario/types/samples'

/** What outlives a run of the app. */
export class Phone {
    readonly files = new MemoryFiles()
    readonly sqlite: typeof import('../../__mocks__/expo-sqlite') =
        jest.requireActual('../../__mocks__/expo-sqlite')

    constructor() {
        this.sqlite.databases.clear()
    }

    /** Starts the logger and the flight book afresh, as after a kill. */
    async launch({ refining = true } = {}) {
        jest.resetModules()
        const errors: unknown[] = []
        const cues: string[] = []
        jest.doMock('zod', () => zod)
        jest.doMock('expo-sqlite', () => this.sqlite)
        jest.doMock('@vario/services/device/files', () => ({
            files: this.files,
        }))
        jest.doMock('@vario/services/device/bundled-geoid', () => ({}))
        jest.doMock('@vario/services/device/phone', () => ({
            phone: {
                describe: () => ({ appVersion: '1.0.0', model: 'Test phone' }),
            },
        }))
        jest.doMock('@vario/services/device/crash-reports', () => ({
            reportError: (error: unknown) => errors.push(error),
        }))
        jest.doMock('@vario/services/data/sound/cues', () => ({
            playCue: (cue: string) => cues.push(cue),
        }))
        jest.doMock('@vario/services/data/terrain/elevation', () => ({
            elevation: { groundAt: () => null },
            forgetTile: () => {},
        }))
        jest.doMock('@vario/services/data/cockpit/source', () => ({
            switchedOff: { get: () => false },
        }))
        if (!refining)
            jest.doMock('@vario/services/data/logbook/refine', () => ({
                refineFlights: async () => {},
            }))

        await (await import('@vario/services/local/settings')).loadSettings()
        const app = {
            ...(await import('@vario/services/data/cockpit/computer')),
            ...(await import('@vario/services/data/cockpit/notices')),
            ...(await import('@vario/services/data/cockpit/status')),
            ...(await import('@vario/services/data/altimeter/sites')),
            ...(await import('@vario/services/data/settings/general')),
            ...(await import('@vario/services/data/logbook/archive')),
            ...(await import('@vario/services/data/logbook/book')),
            ...(await import('@vario/services/data/logbook/detail')),
            ...(await import('@vario/services/data/logbook/exports')),
            ...(await import('@vario/services/data/logbook/import')),
            ...(await import('@vario/services/data/logbook/logging')),
            ...(await import('@vario/services/data/logbook/recovery')),
            ...(await import('@vario/services/data/logbook/start')),
            ...(await import('@vario/services/data/logbook/status')),
        }
        app.computer.geoid = () => 0
        await app.startLogbook()
        /** Resolves when the writing and scoring in the background are done. */
        const idle = async () => {
            await app.recorder.flush()
            await app.catchUp()
        }
        await idle()
        const fly = async (feed: SampleFeed, untilS = feed.durationS) => {
            feed.advance(untilS, app.computer)
            await app.recorder.flush()
            await idle()
        }
        return { ...app, errors, cues, idle, fly }
    }
}

// Loading it anew for each run would take most of the tests' time.
const zod = jest.requireActual('zod')
