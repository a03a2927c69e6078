import { backupFile } from '@vario/services/data/phone-backup/write'
import { flightFile } from '@vario/services/data/logbook/exports'
import { importFlights } from '@vario/services/data/logbook/import'
import { listFlights } from '@vario/services/data/logbook/flights'
import { loadFlight } from '@vario/services/data/logbook/detail'
import { namedFile } from '../../../../fixtures/files'
import { picked } from '../../../support/whole-phone'
import { restoreBackup } from '@vario/services/data/phone-backup/restore'
import { type App, Phone } from '../../../support/phone'
import { SHORT_FLIGHT, simulatedIgc } from '../../../../fixtures/logs'

const LOG = simulatedIgc(SHORT_FLIGHT)
const MOST = LOG.slice(0, LOG.indexOf('\nB', LOG.length * 0.8) + 1)
const ALTERED = LOG.replace('Test Pilot', 'Test Pil0t')
const NO_INDEX = {
    openFlightIndex: async () => ({ entries: [], put() {}, remove() {} }),
}

const bookWith = async (log = LOG) => {
    const phone = new Phone()
    const app = await phone.launch()
    const [id] = (await importFlights(app.book, [namedFile('a.igc', log)]))
        .added
    await app.idle()
    const store = (text: string) =>
        phone.files.write(`flights/${id}.igc`, Buffer.from(text))
    return { phone, app, id, store }
}
const flightIn = async (app: App) => {
    await app.idle()
    return (await listFlights(app.book))[0]
}
const textOf = async (app: App, id: string) =>
    Buffer.from(await app.book.readIgc(id)).toString()
const backupOf = (app: App) => picked(backupFile(app, { withImports: false }))

describe('a damaged log', () => {
    it.each([
        ['cut short', MOST],
        ['altered', ALTERED],
    ])(
        'that is %s is mended by no export of itself, and no part of the flight',
        async (_how, damaged) => {
            const { app, id, store } = await bookWith()
            await store(damaged)
            const { name, bytes } = await flightFile(app.book, id, 'igc')
            expect(
                await importFlights(app.book, [
                    namedFile(name, bytes),
                    namedFile('part.igc', MOST.replace('Test', 'T')),
                ]),
            ).toMatchObject({ added: [], repaired: [], failed: { length: 2 } })
            expect([
                await textOf(app, id),
                (await flightIn(app)).damage,
            ]).toEqual([damaged, 'log'])

            await importFlights(app.book, [
                namedFile('saved.igc', LOG.replaceAll('\r', '')),
            ])
            expect((await flightIn(app)).damage).toBeNull()
        },
    )

    it('stays marked through a backup, until a good copy comes', async () => {
        const { app: from, id, store } = await bookWith()
        await store(MOST)
        const zip = await backupOf(from)
        const app = await new Phone().launch()
        await restoreBackup(app, zip)
        expect((await loadFlight(app.book, id)).flight.damage).toBe('log')
        await importFlights(app.book, [namedFile('a.igc', LOG)])
        expect([await textOf(app, id), (await flightIn(app)).damage]).toEqual([
            LOG,
            null,
        ])
    })

    it('that is gone altogether leaves its flight in the book, to be mended', async () => {
        const { phone, id } = await bookWith()
        await phone.files.remove(`flights/${id}.igc`)
        const app = await phone.launch()
        expect(await flightIn(app)).toMatchObject({ id, damage: 'log' })
        await importFlights(app.book, [namedFile('a.igc', LOG)])
        expect(await flightIn(app)).toMatchObject({ id, damage: null })
    })

    it('is not scored under other rules', async () => {
        const { app, id, store } = await bookWith()
        const { points } = await flightIn(app)
        await store(MOST)
        await app.book.readIgc(id)
        await app.settings.scoringRules.set('ffvl')
        expect(await flightIn(app)).toMatchObject({ rules: 'xcontest', points })
    })

    it('is known as such on a full disk, and cleared once it reads whole', async () => {
        const { phone, app, id, store } = await bookWith()
        await store(ALTERED)
        phone.files.fault = () => 0
        expect((await flightFile(app.book, id, 'igc')).name).toBe(
            'a-damaged.igc',
        )
        phone.files.fault = () => null
        await store(LOG)
        expect((await loadFlight(app.book, id)).flight.damage).toBeNull()
    })
})

describe('a longer log in a backup', () => {
    it.each([
        ['completes one that is its start', LOG, LOG],
        ['replaces no other', ALTERED, MOST],
    ])('%s', async (_what, longer, result) => {
        const { app: from, id } = await bookWith(MOST)
        const early = await backupOf(from)
        await from.book.putWithIgc(id, Buffer.from(longer), {})
        const late = await backupOf(from)
        const app = await new Phone().launch()
        await restoreBackup(app, early)
        await restoreBackup(app, late)
        expect(await textOf(app, id)).toBe(result)
    })
})

describe('notes', () => {
    it('outlive an index that missed them, and a torn line after them', async () => {
        const { phone, id } = await bookWith()
        const { book } = await phone.launch({}, NO_INDEX)
        await book.change(id, { notes: 'New' })
        phone.files.fault = () => 9
        await expect(book.change(id, { site: 'Lost' })).rejects.toThrow()
        phone.files.fault = () => null
        expect(await flightIn(await phone.launch())).toMatchObject({
            notes: 'New',
            damage: null,
        })
    })

    it('from another tab are taken up, not written over', async () => {
        const { phone, app, id } = await bookWith()
        await (
            await phone.launch({}, NO_INDEX)
        ).book.change(id, { notes: 'Other tab' })
        expect((await loadFlight(app.book, id)).flight.notes).toBe('Other tab')
        expect((await app.book.readRecord(id)).notes).toBe('Other tab')
    })

    it('are mended once there is room, if the disk was full when they were found cut', async () => {
        const { phone, app, id } = await bookWith()
        const path = `flights/${id}.jsonl`
        const before = (await phone.files.read(path))!
        await app.book.change(id, { notes: 'Kept' })
        await app.idle()
        await phone.files.write(path, before)
        phone.files.fault = () => 0
        const full = await phone.launch()
        expect((await loadFlight(full.book, id)).flight.notes).toBe('Kept')
        phone.files.fault = () => null
        expect((await (await phone.launch()).book.readRecord(id)).notes).toBe(
            'Kept',
        )
    })
})
