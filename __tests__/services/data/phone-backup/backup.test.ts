import { NOON } from '../../../../fixtures/logs'
import { backedUp } from '@vario/models/setting-text'
import { backupFile } from '@vario/services/data/phone-backup/write'
import { everySetting } from '@vario/services/local/settings'
import { importFlights } from '@vario/services/data/logbook/import'
import { listFlights } from '@vario/services/data/logbook/flights'
import { namedFile } from '../../../../fixtures/files'
import { outcomeWords } from '@vario/utils/import-text'
import { readFileSync } from 'node:fs'
import { readKeys } from '@vario/services/local/live-keys'
import { restoreBackup } from '@vario/services/data/phone-backup/restore'
import { saveSite } from '@vario/services/data/altimeter/sites'
import { type App, Phone } from '../../../support/phone'
import { WholePhone, picked } from '../../../support/whole-phone'
import { strToU8, unzipSync, zipSync } from 'fflate'

const STORE = readFileSync('fixtures/stores/0.1.0.zip')
const NOTHING = {
    added: [],
    merged: [],
    repaired: [],
    kept: [],
    left: [],
    failed: [],
}

const pilotsSettings = (app: App) =>
    everySetting(app.settings)
        .filter(([, { spec }]) => spec.owner === 'pilot')
        .map(([name, setting]) => [name, backedUp(setting.spec, setting.get())])
const rows = async (app: App) => {
    await app.idle()
    return (await listFlights(app.book)).map(
        ({ id, state, notes, isRide, siteName, durationS }) => ({
            ...{ id, state, notes, isRide, siteName, durationS },
        }),
    )
}

let old: App
let backup: Awaited<ReturnType<typeof picked>>

beforeAll(async () => {
    jest.useFakeTimers({
        now: NOON,
        doNotFake: ['nextTick', 'setImmediate', 'performance'],
    })
    old = await (await WholePhone.from(STORE)).launch()
    backup = await picked(backupFile(old, { withImports: true }))
})

it('brings everything of the pilot’s to a new phone, through any import button, and only once', async () => {
    const phone = new Phone()
    const first = await phone.launch()
    await first.importer.take([backup])
    expect(outcomeWords(first.importer.outcomes.get()[0])).toMatchObject({
        headline: 'The backup is restored.',
        details: [
            expect.stringMatching(
                /^Added: 5 logs, .*sites \(1\).*valley\.txt.*terrain N45E006\.$/,
            ),
        ],
    })
    await first.idle()

    const app = await phone.launch()
    expect(await rows(app)).toEqual(await rows(old))
    expect((await rows(app))[1].siteName).toBe('Upper')
    expect(pilotsSettings(app)).toEqual(pilotsSettings(old))
    const { classCounts, obstacleCount, routes } = old.library.contents.get()
    expect(app.library.contents.get()).toMatchObject({
        classCounts,
        obstacleCount,
        routes,
    })
    expect(
        (await app.elevation.along([{ lat: 45.95, lon: 6.05 }]))[0]?.elevM,
    ).toBeCloseTo(960)
    expect(await restoreBackup(app, backup)).toMatchObject(NOTHING)
})

it('never holds the live code or its secret, and leaves imports out unless asked', async () => {
    const { shareCode, writeSecret } = (await readKeys(old.stores.secrets))!
    const texts = Object.values(unzipSync(backup.bytes)).map(bytes =>
        Buffer.from(bytes).toString(),
    )
    expect(
        texts.filter(
            text => text.includes(writeSecret) || text.includes(shareCode),
        ),
    ).toEqual([])
    const small = await picked(backupFile(old, { withImports: false }))
    expect(
        Object.keys(unzipSync(small.bytes)).filter(path =>
            /^(imports|terrain)/.test(path),
        ),
    ).toEqual([])
})

it('merges with a phone in use: it keeps both notes, and what the pilot has set there', async () => {
    const app = await new Phone().launch()
    const noted = (await listFlights(old.book)).find(({ notes }) => notes)!
    const [id] = (
        await importFlights(app.book, [
            namedFile('again.igc', await old.book.readIgc(noted.id)),
        ])
    ).added
    await app.book.change(id, { notes: 'From the new phone' })
    await app.settings.theme.set('light')
    await saveSite(app.settings, {
        ...old.settings.sites.get()[0],
        elevM: 2010,
    })
    await saveSite(app.settings, {
        name: 'Lower',
        lat: 46,
        lon: 8,
        elevM: 600,
        kind: 'landing',
    })

    expect(await restoreBackup(app, backup)).toMatchObject({
        added: expect.arrayContaining(['4 logs', 'units']),
        merged: ['1 log'],
        kept: ['sites (1)', 'theme'],
    })
    await restoreBackup(app, backup)
    expect((await app.book.require(id)).record.notes).toBe(
        `From the new phone\n\n${noted.notes}`,
    )
    expect(app.settings.sites.get().map(({ elevM }) => elevM)).toEqual([
        600, 2010,
    ])
    expect(app.settings.theme.get()).toBe('light')
})

it('adds the followed pilots to those that this phone follows', async () => {
    const app = await new Phone().launch()
    const here = { shareCode: 'HERE2345', nickname: 'Here', fix: null }
    await app.settings.followedPilots.set([here])
    await restoreBackup(app, backup)
    await restoreBackup(app, backup)
    const [restored] = old.settings.followedPilots.get()
    expect(app.settings.followedPilots.get()).toEqual([
        here,
        { ...restored, fix: null },
    ])
})

it('says so when a flight’s mark differs, and keeps this phone’s', async () => {
    const app = await new Phone().launch()
    await restoreBackup(app, backup)
    const [, { id }] = await listFlights(app.book)
    await app.book.change(id, { site: 'Before' })
    const earlier = await picked(backupFile(app, { withImports: false }))
    await app.book.change(id, { site: 'After' })
    expect(await restoreBackup(app, earlier)).toMatchObject({
        ...NOTHING,
        kept: ['1 log'],
    })
    expect((await app.book.require(id)).record.site).toBe('After')
})

it('says what it left when it is stopped, and takes that the next time', async () => {
    const app = await new Phone().launch()
    const stop = new AbortController()
    const report = await restoreBackup(app, backup, {
        signal: stop.signal,
        onProgress: share => share > 0 && stop.abort(),
    })
    expect(report.added[0]).toBe('2 logs')
    expect(report.left).toEqual([
        '3 logs',
        'masts.csv',
        'valley.cup',
        'valley.txt',
        'terrain N45E006',
    ])
    expect((await restoreBackup(app, backup)).added).toEqual(report.left)
})

it('names a damaged part, takes the rest, and refuses a newer backup whole', async () => {
    const zipWith = (path: string, text: string) =>
        namedFile(
            'b.zip',
            zipSync({ ...unzipSync(backup.bytes), [path]: strToU8(text) }),
        )
    const app = await new Phone().launch()
    await expect(
        restoreBackup(
            app,
            zipWith('backup.json', '{"version":2,"app":"9.0.0"}'),
        ),
    ).rejects.toThrow('update this app')
    expect(await rows(app)).toEqual([])
    expect(
        (await restoreBackup(app, zipWith('settings/wing.json', '{"vers')))
            .failed,
    ).toEqual(['wing: it is damaged, or from a newer version of the app'])
    expect(await rows(app)).toHaveLength(5)
})

it('opens a book that 0.1.0 exported, and reports notes that it adds', async () => {
    // Its zip held each flight's IGC file, and a record with the pilot's four fields.
    const flights = Object.entries(unzipSync(STORE)).filter(([path]) =>
        /\.(igc|jsonl)$/.test(path),
    )
    const zip = namedFile(
        'flight-book.zip',
        zipSync(
            Object.fromEntries(
                flights.map(([path, bytes]) => [
                    path.slice('files/'.length),
                    bytes,
                ]),
            ),
        ),
    )
    const app = await new Phone().launch()
    await app.settings.sites.set(old.settings.sites.get())
    await importFlights(app.book, [zip])
    expect(await rows(app)).toEqual(await rows(old))

    const { id } = (await rows(app)).find(({ notes }) => notes)!
    await app.book.change(id, { notes: '' })
    expect(await importFlights(app.book, [zip])).toMatchObject({
        added: [],
        merged: [`${id}.igc`],
        duplicates: { length: 4 },
    })
})

it('leaves the QNH behind, and fills in what the checklist left blank', async () => {
    const from = await new Phone().launch()
    await from.altimeter.setQnh({ source: 'manual', qnhHpa: 1030 })
    await from.altimeter.setMode('QNE')
    await from.settings.pilot.set({ name: 'A. Pilot', glider: 'Wing 3' })
    const zip = await picked(backupFile(from, { withImports: false }))
    const app = await new Phone().launch()
    await app.settings.pilot.set({ name: 'Anna', glider: '' })
    expect(await restoreBackup(app, zip)).toMatchObject({
        added: ['altimeter setting', 'name and glider'],
    })
    expect(app.settings.altimeter.get()).toMatchObject({
        mode: 'QNE',
        qnh: null,
    })
    expect(app.settings.pilot.get()).toEqual({ name: 'Anna', glider: 'Wing 3' })
    await app.altimeter.setQnh({ source: 'manual', qnhHpa: 1001 })
    expect(await restoreBackup(app, zip)).toMatchObject({
        added: [],
        skipped: ['altimeter setting'],
    })
    expect(app.settings.altimeter.get().qnh?.qnhHpa).toBe(1001)
})

it.each([
    ['has lost its extension', () => namedFile('Document', backup.bytes)],
    [
        'was zipped once more',
        () => namedFile('mail.zip', zipSync({ [backup.name]: backup.bytes })),
    ],
])('restores a backup that %s', async (_how, file) => {
    const app = await new Phone().launch()
    await app.importer.take([file()])
    expect(outcomeWords(app.importer.outcomes.get()[0]).details).toEqual([
        expect.stringMatching(/^Added: 5 logs.*valley\.txt/),
    ])
})

it('takes the flights of a backup whose list of imports, or a record, is damaged', async () => {
    const { id } = (await rows(old)).find(({ notes }) => notes)!
    const app = await new Phone().launch()
    const zip = zipSync({
        ...unzipSync(backup.bytes),
        'backup.json': strToU8('{"vers'),
        [`flights/${id}.jsonl`]: strToU8('\n{"vers'),
    })
    expect(await restoreBackup(app, namedFile('b.zip', zip))).toMatchObject({
        added: expect.arrayContaining(['5 logs']),
        failed: ['list of imported files: it is damaged'],
    })
    const damaged = async () =>
        (await listFlights(app.book)).filter(({ damage }) => damage)
    await restoreBackup(app, namedFile('b.zip', zip))
    expect(await damaged()).toMatchObject([{ id, damage: 'marks' }])
    await restoreBackup(app, backup)
    expect(await damaged()).toEqual([])
})

describe('imports', () => {
    const zone = (name: string) =>
        namedFile(
            name,
            'AC R\nAN Zone\nAL GND\nAH FL95\nV X=46:00:00 N 008:00:00 E\nDC 2\n',
        )
    const names = (app: App) =>
        app.settings.importedFiles
            .get()
            .map(({ name }) => name)
            .sort()

    it('keeps two of one name apart, and adds no old edition beside a new one', async () => {
        const from = await new Phone().launch()
        await from.dataFiles.add(zone('alps.txt'))
        await from.dataFiles.add(zone('alps.txt'))
        await from.dataFiles.add(zone('jura.txt'))
        const zip = await picked(backupFile(from, { withImports: true }))
        const app = await new Phone().launch()
        jest.setSystemTime(NOON + 1000)
        await app.dataFiles.add(zone('Jura (1).txt'))
        expect((await restoreBackup(app, zip)).kept).toEqual(['jura.txt'])
        expect(names(app)).toEqual(['Jura (1).txt', 'alps.txt', 'alps.txt'])
    })

    it('gives recovered files their names back, and does not load them twice', async () => {
        const phone = await WholePhone.from(STORE)
        await phone.settings.setItem('setting/importedFiles', '')
        const app = await phone.launch()
        await restoreBackup(app, backup)
        expect(names(app)).toEqual(names(old))
    })
})
