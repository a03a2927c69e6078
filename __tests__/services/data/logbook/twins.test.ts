import { countsAsFlown } from '@vario/engine/book/totals'
import { flightFile } from '@vario/services/data/logbook/exports'
import { importFlights } from '@vario/services/data/logbook/import'
import { listFlights } from '@vario/services/data/logbook/flights'
import { namedFile } from '../../../../fixtures/files'
import { readFileSync } from 'node:fs'
import { type App, Phone } from '../../../support/phone'
import {
    NOON,
    SHORT_FLIGHT,
    everySecond,
    igcText,
    overGround,
    simulate,
    simulatedIgc,
    stand,
} from '../../../../fixtures/logs'
import {
    countLog,
    deleteFlight,
    editFlight,
    joinLogs,
    setApart,
    setFlightState,
} from '@vario/services/data/logbook/marks'
import { describeWithData, sharedData } from '../../../support/shared-data'
import { flightWithFile, flightsAtSameTime } from '@vario/engine/book/merge'

const DAY = [stand(20), ...SHORT_FLIGHT, stand(150)]
/** Another seed is another receiver on the same harness. */
const instrument = (pilot = 'Test Pilot', script = {}) =>
    igcText(everySecond(simulate(DAY, { seed: 2, ...script })), { pilot })
const MAIN = instrument()
const CUT = MAIN.slice(0, MAIN.indexOf('B120330'))

const add = (app: App, files: Record<string, string | Buffer>) =>
    importFlights(
        app.book,
        Object.entries(files).map(([name, text]) => namedFile(name, text)),
    )
const names = async ({ book }: App) =>
    (await listFlights(book))
        .map(flight =>
            [flight, ...flight.otherFiles]
                .map(file => file.fileName ?? 'own')
                .join('+'),
        )
        .sort()
const counted = async ({ book }: App) =>
    (await listFlights(book)).filter(countsAsFlown).length

describe('one flight in several logs', () => {
    it("joins the app's own log and the main instrument's, with the notes written before", async () => {
        const app = await new Phone().launch()
        await app.fly(simulate(DAY))
        const [own] = await listFlights(app.book)
        await editFlight(app.book, own, { notes: 'Low save', site: 'Home' })

        const report = await add(app, { main: MAIN })
        expect(report).toMatchObject({ joined: 1 })
        await countLog(app.book, report.added[0])
        expect(await names(app)).toEqual(['main+own'])
        expect(await listFlights(app.book)).toMatchObject([
            { notes: 'Low save', siteName: 'Home' },
        ])
        await countLog(app.book, own.id)
        expect(await names(app)).toEqual(['own+main'])
        const { bytes } = await flightFile(app.book, report.added[0], 'igc')
        expect(Buffer.from(bytes).toString()).toBe(MAIN)
    })

    it('counts the whole file and not its cut copy, until that is corrupt or parted', async () => {
        const phone = new Phone()
        let app = await phone.launch()
        const {
            added: [cut, main],
        } = await add(app, { cut: CUT, main: MAIN })
        expect(await names(app)).toEqual(['main+cut'])
        await setFlightState(app.logging, main, 'corrupt')
        expect(await names(app)).toEqual(['cut+main'])
        await setFlightState(app.logging, main, 'finished')

        await setApart(app.book, cut, true)
        app = await phone.launch()
        expect(await names(app)).toEqual(['cut', 'main'])
        expect(await counted(app)).toBe(2)
        await setApart(app.book, cut, false)
        expect(await counted(app)).toBe(1)
        await deleteFlight(app.logging, main)
        expect(await app.book.all()).toEqual([])
    })

    it('is found in a book from before there were twins', async () => {
        const phone = new Phone()
        const { added } = await add(await phone.launch(), {
            cut: CUT,
            main: MAIN,
        })
        for (const id of added) {
            const path = `flights/${id}.jsonl`
            const lines = Buffer.from((await phone.files.read(path))!)
                .toString()
                .split('\n')
            await phone.files.write(
                path,
                Buffer.from(
                    lines.filter(line => !line.includes('twins')).join('\n'),
                ),
            )
        }
        expect(await names(await phone.launch())).toEqual(['main+cut'])
    })

    it.each([18, -25])(
        "joins the app's own log and an instrument whose clock is %i s out",
        async seconds => {
            const app = await new Phone().launch()
            await app.fly(simulate(DAY))
            const main = instrument('', { startT: NOON + 1000 * seconds })
            expect(await add(app, { main })).toMatchObject({ joined: 1 })
        },
    )

    it('lets the pilot join logs of one time that were not matched, and part them again', async () => {
        const phone = new Phone()
        let app = await phone.launch()
        const {
            added: [main, late],
        } = await add(app, {
            main: MAIN,
            late: instrument('', { startT: NOON + 70_000 }),
            ben: instrument('Ben', { startT: NOON - 70_000 }),
            next: instrument('Test Pilot', { startT: NOON + 3_600_000 }),
        })
        const flights = await listFlights(app.book)
        expect(
            flightsAtSameTime(flights, flightWithFile(flights, main)!),
        ).toMatchObject([{ id: late }])
        await joinLogs(app.book, late, main)
        app = await phone.launch()
        expect(await counted(app)).toBe(3)
        await setApart(app.book, main, true)
        expect(await counted(app)).toBe(4)
        await joinLogs(app.book, late, main)
        expect(await counted(app)).toBe(3)
    })

    it('keeps two pilots of one gaggle apart', async () => {
        const app = await new Phone().launch()
        const report = await add(app, {
            main: MAIN,
            behind: instrument('Test Pilot', { startT: NOON + 8000 }),
        })
        expect(report).toMatchObject({ joined: 0 })
        expect(await names(app)).toEqual(['behind', 'main'])
    })
})

describe("other pilots' flights", () => {
    it('are suggested by the name, which the mark overrules', async () => {
        const app = await new Phone().launch()
        const report = await add(app, {
            anna: instrument('MUSTER Anna', { startT: NOON + 600_000 }),
            ben: instrument('Ben Beispiel'),
        })
        expect(report).toMatchObject({ others: 0, namesSeveral: true })
        await app.settings.pilot.set({ name: 'Anna Muster', glider: '' })
        const [anna, ben] = await listFlights(app.book)
        expect([anna.isOthers, ben.isOthers]).toEqual([false, true])
        await editFlight(app.book, ben, { isOthers: false })
        expect(await counted(app)).toBe(2)
        await editFlight(app.book, anna, { isOthers: true })
        expect(await counted(app)).toBe(1)
    })

    it("joins a log under another name only once it is marked as the pilot's", async () => {
        const app = await new Phone().launch()
        await app.settings.pilot.set({ name: 'Hansi', glider: '' })
        await app.fly(simulate(DAY))
        expect(await add(app, { main: MAIN })).toMatchObject({
            others: 1,
            joined: 0,
        })
        expect(await counted(app)).toBe(1)
        const other = (await listFlights(app.book)).find(each => each.isOthers)!
        await editFlight(app.book, other, { isOthers: false })
        expect(await listFlights(app.book)).toMatchObject([
            { isOthers: false, otherFiles: [{}] },
        ])
    })
})

it('reports a ride as a ride', async () =>
    expect(
        await add(await new Phone().launch(), {
            car: simulatedIgc([overGround(200, 20)]),
        }),
    ).toMatchObject({ rides: 1, joined: 0 }))

describeWithData('real logs', () => {
    it('count a pair of instruments once, and keep the day of the take-off', async () => {
        const app = await new Phone().launch()
        const files = [
            'pair_naviter_omni_wind',
            'pair_xctracer_maxx2',
            'xctrack_colombia_2min_zerobaro',
        ]
        await add(
            app,
            Object.fromEntries(
                files.map(name => [
                    name,
                    readFileSync(sharedData('igc', `${name}.igc`)),
                ]),
            ),
        )
        const flights = await listFlights(app.book)
        expect(
            flights
                .map(each => [each.otherFiles.length, each.utcOffsetMin])
                .sort(),
        ).toEqual([
            [0, -300],
            [1, 120],
        ])
        await app.idle()
    })
})
