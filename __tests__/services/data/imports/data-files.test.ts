import { Phone } from '../../../support/phone'
import { CUP_SAMPLE, OPENAIR_SAMPLE, fileOf } from '../../../../fixtures/aero'
import { activateRoute, saveRoute } from '@vario/services/data/waypoints/routes'

let phone: Phone

/** Starts the app anew on what is stored. */
const launch = async () => {
    const app = await phone.launch()
    return Object.assign(app, {
        classes: () => [...app.library.contents.get().classCounts.keys()],
    })
}
const OTHER = fileOf(OPENAIR_SAMPLE.replace('AC D', 'AC C'))

beforeEach(() => void (phone = new Phone()))

it('keeps imports through a restart, and replaces and removes them', async () => {
    const first = await (await launch()).dataFiles.add(fileOf(OPENAIR_SAMPLE))
    const app = await launch()
    expect(app.classes()).toEqual(['D', 'R'])
    const second = await app.dataFiles.add(OTHER, { replacing: first })
    expect([app.classes(), app.settings.importedFiles.get()]).toEqual([
        ['C', 'R'],
        [second],
    ])
    await app.dataFiles.remove(second)
    expect([app.classes(), await phone.files.list('imports')]).toEqual([[], []])
})

it('changes nothing when a replacement is refused, of another kind, cancelled, or finds the disk full', async () => {
    const app = await launch()
    const replacing = await app.dataFiles.add(fileOf(OPENAIR_SAMPLE))
    const stored = await phone.files.list('imports')
    await expect(
        app.dataFiles.add(fileOf('hello'), { replacing }),
    ).rejects.toThrow('not an airspace')
    await expect(
        app.dataFiles.add(fileOf(CUP_SAMPLE), { replacing }),
    ).rejects.toThrow('cannot replace')
    await expect(
        app.dataFiles.add(OTHER, { replacing, signal: AbortSignal.abort() }),
    ).rejects.toThrow()
    phone.files.fault = () => 20
    await expect(app.dataFiles.add(OTHER, { replacing })).rejects.toThrow(
        'No space',
    )
    expect([app.classes(), await phone.files.list('imports')]).toEqual([
        ['D', 'R'],
        stored,
    ])
    expect((await launch()).classes()).toEqual(['D', 'R'])
})

it('changes nothing when the app is killed in mid-write', async () => {
    const app = await launch()
    const replacing = await app.dataFiles.add(fileOf(OPENAIR_SAMPLE))
    await new Promise<void>(killed => {
        jest.spyOn(phone.files, 'append').mockImplementationOnce(
            async (path, bytes) => {
                await phone.files.write(path, bytes.subarray(0, 50))
                killed()
                return new Promise(() => {})
            },
        )
        void app.dataFiles.add(OTHER, { replacing })
    })
    expect((await launch()).classes()).toEqual(['D', 'R'])
})

it('says so when a stored file is damaged, and loads the others', async () => {
    const before = await launch()
    const { copy } = await before.dataFiles.add(
        fileOf(OPENAIR_SAMPLE, 'alps.txt'),
    )
    await before.dataFiles.add(fileOf(CUP_SAMPLE))
    const path = `imports/${copy}.data`
    await phone.files.write(path, phone.files.peek(path)!.slice(0, 300))
    const app = await launch()
    expect([
        app.bannerTexts(),
        app.library.contents.get().waypoints.length,
    ]).toEqual([[expect.stringContaining('alps.txt')], 4])
})

it.each<[string, (text: string) => string, string]>([
    ['a byte short', text => text.slice(0, -1), 'alps.txt'],
    ['empty', () => '', 'Recovered airspace'],
    ['garbage', () => '\0\x07{]', 'Recovered airspace'],
])(
    'keeps the airspace when the list of imports is %s',
    async (_name, damage, name) => {
        await (await launch()).dataFiles.add(fileOf(OPENAIR_SAMPLE, 'alps.txt'))
        const key = 'setting/importedFiles'
        await phone.settings.setItem(
            key,
            damage(phone.settings.texts.get(key)!),
        )
        const app = await launch()
        expect(app.bannerTexts()).toEqual([
            expect.stringContaining('list of imported files'),
        ])
        await app.dataFiles.add(fileOf(CUP_SAMPLE))
        const again = await launch()
        expect(again.classes()).toEqual(['D', 'R'])
        expect(again.settings.importedFiles.get()[1]).toMatchObject({
            name,
            count: 2,
        })
    },
)

it('sweeps nothing while the list of imports cannot be read, and loads once it can', async () => {
    await (await launch()).dataFiles.add(fileOf(OPENAIR_SAMPLE))
    const read = jest
        .spyOn(phone.settings, 'getItem')
        .mockRejectedValue(new Error('busy'))
    const app = await launch()
    await expect(app.dataFiles.add(fileOf(CUP_SAMPLE))).rejects.toThrow(
        'could not be read',
    )
    read.mockRestore()
    app.notices.act('settings unread')
    await new Promise(setImmediate)
    await app.dataFiles.add(fileOf(CUP_SAMPLE))
    expect(app.classes()).toEqual(['D', 'R'])
})

it('reports parse failures without the name or content of the file', async () => {
    const app = await launch()
    await expect(
        app.dataFiles.add(fileOf('<secret/>', 'secret.txt')),
    ).rejects.toThrow()
    const file = await app.dataFiles.add(
        fileOf(`${OPENAIR_SAMPLE}secret`, 'secret.txt'),
    )
    expect(await app.dataFiles.copies.readProblems(file.copy)).toMatchObject([
        { line: 17 },
    ])
    expect(app.faults()).toHaveLength(2)
    expect(String(app.faults())).not.toContain('secret')
})

it('keeps an edited task, and keeps it active, after its file is removed', async () => {
    const app = await launch()
    const file = await app.dataFiles.add(fileOf(CUP_SAMPLE))
    const [task] = app.library.contents.get().routes
    await activateRoute(app.settings, task.id)
    await saveRoute(app.settings, { ...task, id: 'own', name: 'Mine' }, task.id)
    await app.dataFiles.remove(file)
    const { routes, waypointNavigation } = (await launch()).settings
    expect(routes.get()).toMatchObject([
        { name: 'Mine', waypoints: task.waypoints },
    ])
    expect(waypointNavigation.get()).toEqual({
        enabled: true,
        activeRouteId: routes.get()[0].id,
    })
})
