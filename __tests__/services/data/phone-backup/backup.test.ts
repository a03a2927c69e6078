import { NOON } from '../../../../fixtures/logs'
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
        .map(([name, setting]) => [name, setting.get()])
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
    expect(app.settings.followedPilots.get()).toEqual([here, restored])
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
