import type { App } from '../support/phone'
import { NOON } from '../../fixtures/logs'
import { backupFile } from '@vario/services/data/phone-backup/write'
import { createHash } from 'node:crypto'
import { everySetting } from '@vario/services/local/settings'
import { flightFile } from '@vario/services/data/logbook/exports'
import { importFlights } from '@vario/services/data/logbook/import'
import { listFlights } from '@vario/services/data/logbook/flights'
import { loadFlight } from '@vario/services/data/logbook/detail'
import { namedFile } from '../../fixtures/files'
import { readFileSync } from 'node:fs'
import { restoreBackup } from '@vario/services/data/phone-backup/restore'
import { WholePhone, picked } from '../support/whole-phone'

const RELEASED = readFileSync('fixtures/stores/0.1.0.zip')
const ON_THE_TILE = { lat: 45.95, lon: 6.05 }

const DAMAGES = Object.entries<(bytes: Uint8Array) => Uint8Array>({
    emptied: () => new Uint8Array(),
    halved: bytes => bytes.slice(0, bytes.length >> 1),
    garbage: bytes =>
        createHash('shake256', { outputLength: bytes.length }).digest(),
})

/** All that the pilot can see of the store, having opened every flight. */
const lookAt = async (app: App) => {
    for (const { id } of await app.book.all()) await loadFlight(app.book, id)
    await app.idle()
    const { classCounts, obstacleCount, waypoints } = app.library.contents.get()
    const [ground] = await app.elevation.along([ON_THE_TILE])
    return {
        flights: (await listFlights(app.book)).map(
            ({ id, state, notes, isRide, damage, durationS, openKm }) => ({
                ...{ id, state, notes, isRide, damage, durationS },
                openKm: openKm.toFixed(1),
            }),
        ),
        imported: {
            airspace: classCounts.size,
            obstacles: obstacleCount,
            waypoints: waypoints.length,
        },
        groundM: ground?.certain ? ground.elevM : null,
        told: app.bannerTexts().filter(text => !text.includes('beta')),
    }
}

let whole: Awaited<ReturnType<typeof lookAt>>
let backup: Awaited<ReturnType<typeof picked>>
let today: Uint8Array

beforeAll(async () => {
    jest.useFakeTimers({
        now: NOON,
        doNotFake: ['nextTick', 'setImmediate', 'performance'],
    })
    const phone = await WholePhone.from(RELEASED)
    const app = await phone.launch()
    whole = await lookAt(app)
    expect(whole).toMatchObject({
        told: [],
        groundM: expect.any(Number),
        flights: { length: 5 },
    })
    backup = await picked(backupFile(app, { withImports: true }))
    today = phone.pack()
})

const pathsIn = async (store: Uint8Array, pattern: RegExp) =>
    (await WholePhone.from(store)).files.paths.filter(path =>
        pattern.test(path),
    )

describe.each([
    ['as 0.1.0 left it', () => RELEASED],
    ['after today’s code has opened it', () => today],
])('a store %s', (_age, store) => {
    const damaged = async (
        path: string,
        damage: (bytes: Uint8Array) => Uint8Array,
    ) => {
        const phone = await WholePhone.from(store())
        const good = (await phone.files.read(path))!
        await phone.files.write(path, damage(good))
        const app = await phone.launch()
        return {
            app,
            good,
            seen: await lookAt(app),
            id: path.replace(/^.*\/|\..*$/g, ''),
        }
    }
    const expectBackupToMend = async (app: App) => {
        await restoreBackup(app, backup)
        expect(await lookAt(app)).toEqual(whole)
    }

    it.each(DAMAGES)(
        'marks a flight whose IGC file is %s, keeps its figures, and mends it from a copy',
        async (_name, damage) => {
            const closed = whole.flights.filter(
                ({ state }) => state !== 'recording',
            )
            for (const [turn, { id }] of closed.entries()) {
                const { app, good, seen } = await damaged(
                    `flights/${id}.igc`,
                    damage,
                )
                expect(seen).toMatchObject({
                    flights: whole.flights.map(flight => ({
                        id: flight.id,
                        notes: flight.notes,
                        openKm: flight.openKm,
                        damage: flight.id === id ? 'log' : null,
                    })),
                    told: [
                        expect.stringMatching(/^A stored flight is damaged/),
                    ],
                })
                expect((await flightFile(app.book, id, 'igc')).name).toMatch(
                    /-damaged\.igc$/,
                )
                if (turn % 2 === 0)
                    expect(
                        await importFlights(app.book, [
                            namedFile('good.igc', good),
                        ]),
                    ).toMatchObject({
                        added: [],
                        repaired: ['good.igc'],
                    })
                await expectBackupToMend(app)
                expect((await flightFile(app.book, id, 'igc')).bytes).toEqual(
                    good,
                )
            }
        },
    )

    it.each(DAMAGES)(
        'mends a record that is %s from the index, or says that notes may be lost',
        async (_name, damage) => {
            for (const path of await pathsIn(store(), /\.jsonl$/)) {
                const { app, seen, id } = await damaged(path, damage)
                if (store() === today) expect(seen).toEqual(whole)
                else {
                    // The index of 0.1.0 is made anew, so it holds no copy.
                    expect(
                        seen.flights.filter(flight => flight.damage),
                    ).toMatchObject([{ id, damage: 'marks' }])
                    expect(seen.told).toHaveLength(1)
                    await restoreBackup(app, backup)
                    expect(
                        (await listFlights(app.book)).map(
                            ({ notes, damage }) => [notes, damage],
                        ),
                    ).toEqual(whole.flights.map(({ notes }) => [notes, null]))
                }
            }
        },
    )

    it.each(DAMAGES)(
        'names an import or a tile that is %s, and loses nothing else',
        async (_name, damage) => {
            for (const path of await pathsIn(store(), /^terrain|\.data$/)) {
                const { app, seen } = await damaged(path, damage)
                const file = app.settings.importedFiles
                    .get()
                    .find(({ copy }) => path.includes(copy))
                expect(seen).toEqual({
                    ...whole,
                    ...(file
                        ? { imported: { ...whole.imported, [file.kind]: 0 } }
                        : { groundM: null }),
                    told: [expect.stringContaining(file?.name ?? 'N45E006')],
                })
                await expectBackupToMend(app)
            }
        },
    )
})

it.each(DAMAGES)(
    'loses nothing when a file that the app can do without is %s',
    async (_name, damage) => {
        const phone = await WholePhone.from(today)
        await phone.files.write(
            'faults.json',
            Buffer.from('{"version":1,"faults":[]}'),
        )
        for (const path of phone.files.paths.filter(each =>
            /\.(kml|problems|json)$/.test(each),
        ))
            await phone.files.write(path, damage(phone.files.peek(path)!))
        const { databases } = phone.sqlite
        databases.set(
            'flight-index.db',
            damage(databases.get('flight-index.db') as Uint8Array),
        )
        expect(await lookAt(await phone.launch())).toEqual(whole)
    },
)

it.each(DAMAGES)(
    'names each setting that is %s, sets it aside, and keeps the others',
    async (_name, damage) => {
        const valuesOf = (app: App) =>
            Object.fromEntries(
                everySetting(app.settings).map(([name, each]) => [
                    name,
                    each.get(),
                ]),
            )
        const before = await WholePhone.from(today)
        const values = valuesOf(await before.launch())
        for (const [key, text] of before.settings.texts) {
            const name = key.slice('setting/'.length)
            const phone = await WholePhone.from(today)
            const bad = Buffer.from(damage(Buffer.from(text))).toString()
            await phone.settings.setItem(key, bad)
            const app = await phone.launch()
            // The target follows from the routes.
            expect({ ...valuesOf(app), [name]: null, aim: null }).toEqual({
                ...values,
                [name]: null,
                aim: null,
            })
            expect(app.bannerTexts()).toContainEqual(
                expect.stringContaining(
                    app.settings[name as 'sites'].spec.title,
                ),
            )
            expect(phone.settings.texts.get(`unreadable/${key}`)).toBe(bad)
            expect(phone.files.paths).toEqual(
                expect.arrayContaining(before.files.paths),
            )
        }
    },
)

it('notices one changed digit in a stored import', async () => {
    const phone = new WholePhone()
    await restoreBackup(await phone.launch(), backup)
    const paths = phone.files.paths.filter(path => path.endsWith('.data'))
    for (const path of paths) {
        const text = Buffer.from(phone.files.peek(path)!).toString()
        await phone.files.write(
            path,
            Buffer.from(text.replace(/(?<=\n.*)4(?=\d\.\d)/, '3')),
        )
    }
    const { faults } = (await phone.launch()).library.contents.get()
    expect(Object.values(faults)).toEqual(
        Array(3).fill('its stored copy is damaged'),
    )
})

it('takes a setting’s notice down when a backup has mended it', async () => {
    const phone = await WholePhone.from(today)
    await phone.settings.setItem('setting/sites', '')
    const app = await phone.launch()
    expect((await lookAt(app)).told).toEqual([expect.stringContaining('sites')])
    await restoreBackup(app, backup)
    expect(await lookAt(app)).toEqual(whole)
})
