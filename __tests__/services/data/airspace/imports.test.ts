import { MemoryFiles } from '../../../support/memory-files'
import {
    CUP_SAMPLE,
    OBSTACLE_CSV,
    OPENAIR_SAMPLE,
    fileOf,
    offset,
    stateAt,
} from '../../../../fixtures/aero'

const mockFiles = new MemoryFiles()
const mockSettings = new Map<string, string>()
const mockReport = jest.fn()
const mockCue = jest.fn()
jest.mock('@vario/services/device/files', () => ({ files: mockFiles }))
jest.mock('@vario/services/device/crash-reports', () => ({
    reportError: mockReport,
}))
jest.mock('@vario/services/data/sound/cues', () => ({ playCue: mockCue }))
jest.mock('@vario/services/data/terrain/elevation', () => ({
    elevation: { groundAt: () => null },
}))
jest.mock('@react-native-async-storage/async-storage', () => ({
    getAllKeys: async () => [...mockSettings.keys()],
    multiGet: async () => [...mockSettings],
    setItem: async (key: string, value: string) =>
        void mockSettings.set(key, value),
}))

/** Starts the app anew on what is stored. */
const launch = async () => {
    jest.resetModules()
    await (await import('@vario/services/local/settings')).loadSettings()
    const app = {
        ...(await import('@vario/services/data/airspace/imports')),
        ...(await import('@vario/services/data/airspace/library')),
        ...(await import('@vario/services/data/airspace/start')),
        ...(await import('@vario/services/data/cockpit/computer')),
        ...(await import('@vario/services/data/cockpit/notices')),
        ...(await import('@vario/services/data/waypoints/routes')),
    }
    await app.startAeroData()
    while (!app.aeroLibrary().ready) await new Promise(setImmediate)
    return {
        ...app,
        classes: () => [...app.aeroLibrary().classCounts.keys()],
        texts: () => app.banners.get().map(({ text }) => text),
        fly: (northM: number, clockS = 0) =>
            app.computer.emit(
                'second',
                stateAt(offset(northM), 1500, { clockS }),
            ),
    }
}
const OTHER = fileOf(OPENAIR_SAMPLE.replace('AC D', 'AC C'))

beforeEach(() => {
    mockFiles.clear()
    mockSettings.clear()
    jest.clearAllMocks()
})

it('keeps imports through a restart, and replaces and removes them', async () => {
    const first = await (await launch()).importDataFile(fileOf(OPENAIR_SAMPLE))
    const app = await launch()
    expect(app.classes()).toEqual(['D', 'R'])
    const second = await app.importDataFile(OTHER, { replacing: first })
    expect([app.classes(), app.importedFiles.get()]).toEqual([
        ['C', 'R'],
        [second],
    ])
    await app.removeDataFile(second)
    expect([app.classes(), await mockFiles.list('imports')]).toEqual([[], []])
})

it('changes nothing when a replacement is refused, of another kind, cancelled, or finds the disk full', async () => {
    const app = await launch()
    const replacing = await app.importDataFile(fileOf(OPENAIR_SAMPLE))
    const stored = await mockFiles.list('imports')
    await expect(
        app.importDataFile(fileOf('hello'), { replacing }),
    ).rejects.toThrow('not an airspace')
    await expect(
        app.importDataFile(fileOf(CUP_SAMPLE), { replacing }),
    ).rejects.toThrow('cannot replace')
    await expect(
        app.importDataFile(OTHER, { replacing, signal: AbortSignal.abort() }),
    ).rejects.toThrow()
    mockFiles.fault = () => 20
    await expect(app.importDataFile(OTHER, { replacing })).rejects.toThrow(
        'No space',
    )
    expect([app.classes(), await mockFiles.list('imports')]).toEqual([
        ['D', 'R'],
        stored,
    ])
    expect((await launch()).classes()).toEqual(['D', 'R'])
})

it('changes nothing when the app is killed in mid-write', async () => {
    const app = await launch()
    const replacing = await app.importDataFile(fileOf(OPENAIR_SAMPLE))
    await new Promise<void>(killed => {
        jest.spyOn(mockFiles, 'append').mockImplementationOnce(
            async (path, bytes) => {
                await mockFiles.write(path, bytes.subarray(0, 50))
                killed()
                return new Promise(() => {})
            },
        )
        void app.importDataFile(OTHER, { replacing })
    })
    expect((await launch()).classes()).toEqual(['D', 'R'])
})

it('says so when a stored file is damaged, and loads the others', async () => {
    const before = await launch()
    const { copy } = await before.importDataFile(
        fileOf(OPENAIR_SAMPLE, 'alps.txt'),
    )
    await before.importDataFile(fileOf(CUP_SAMPLE))
    const path = `imports/${copy}.data`
    await mockFiles.write(path, mockFiles.peek(path)!.slice(0, 300))
    const app = await launch()
    expect([app.texts(), app.aeroLibrary().waypoints.length]).toEqual([
        [expect.stringContaining('alps.txt')],
        4,
    ])
})

it('reports parse failures without the name or content of the file', async () => {
    const app = await launch()
    await expect(
        app.importDataFile(fileOf('<secret/>', 'secret.txt')),
    ).rejects.toThrow()
    const file = await app.importDataFile(
        fileOf(`${OPENAIR_SAMPLE}secret`, 'secret.txt'),
    )
    expect(await app.problemsOf(file)).toMatchObject([{ line: 17 }])
    expect(mockReport).toHaveBeenCalledTimes(2)
    expect(String(mockReport.mock.calls)).not.toContain('secret')
})

it('raises banners and sounds for airspace, and takes an acknowledgement', async () => {
    const app = await launch()
    await app.importDataFile(fileOf(OPENAIR_SAMPLE))
    app.fly(-195)
    app.fly(-185)
    expect(app.texts()).toEqual([
        'Airspace 180 m away: Vallée CTR (D), GND–FL95',
    ])
    app.actOnBanner('airspace-near')
    expect(app.texts()).toEqual([])
    app.fly(10)
    expect(app.banners.get()).toMatchObject([
        { level: 'danger', text: expect.stringMatching(/^Inside airspace/) },
    ])
    expect(mockCue.mock.calls.flat()).toEqual([
        'airspaceNear',
        'airspaceInside',
    ])
    app.computer.reset()
    expect(app.texts()).toEqual([])
})

it('cautions that obstacles are beta, and alerts near one', async () => {
    const app = await launch()
    await app.importDataFile(fileOf(OBSTACLE_CSV))
    app.fly(-556)
    expect(app.texts()).toEqual([
        expect.stringContaining('beta and may contain errors'),
        'Obstacle 230 m E: pylon, top 1520 m (beta data)',
    ])
    expect(mockCue.mock.calls).toEqual([['obstacle']])
})

it('keeps an edited task, and keeps it active, after its file is removed', async () => {
    const app = await launch()
    const file = await app.importDataFile(fileOf(CUP_SAMPLE))
    const [task] = app.aeroLibrary().routes
    await app.activateRoute(task.id)
    await app.saveRoute({ ...task, name: 'Mine' })
    await app.removeDataFile(file)
    const { ownRoutes, navigationSetting } = await launch()
    expect(ownRoutes.get()).toMatchObject([
        { name: 'Mine', waypoints: task.waypoints },
    ])
    expect(navigationSetting.get()).toEqual({
        enabled: true,
        activeRouteId: ownRoutes.get()[0].id,
    })
})
