import { Phone } from '../../../support/phone'
import { blankSummary } from '@vario/engine/book/summary'
import { importFlights } from '@vario/services/data/logbook/import'
import { namedFile } from '../../../../fixtures/files'
import { newFlightId } from '@vario/models/flight-id'
import { openInputFile } from '../../../../tools/cli/input-file'
import { placeText } from '@vario/utils/flight-text'
import { placesToLabel } from '@vario/services/data/places/labels'
import { boundsAround, distanceM } from '@vario/engine/geo/sphere'
import {
    glanceAtFlights,
    listFlights,
} from '@vario/services/data/logbook/flights'

const PATH = 'assets/towns/towns.bin'
const ANNECY = { lat: 45.85, lon: 6.22 }
const launch = (openTowns = () => openInputFile(PATH)) =>
    new Phone().launch({}, { openTowns })

it('reads nothing at start-up, and then only a region of a file under 4 MB', async () => {
    const file = await openInputFile(PATH)
    const read = jest.spyOn(file, 'read')
    const open = jest.fn(async () => file)
    const { towns } = await launch(open)
    expect(open).not.toHaveBeenCalled()
    await towns.learn([ANNECY])
    const bytes = read.mock.calls.reduce(
        (sum, [start, end]) => sum + end! - start!,
        0,
    )
    expect([bytes < 50_000, file.size < 4e6]).toEqual([true, true])
})

it.each([
    [45.85, 6.22, 'Talloires'],
    [46.683, 7.866, 'Interlaken'],
    [-36.73, 146.97, 'Bright'],
    [19.19, -100.13, 'Valle de Bravo'],
    [0, -30, null],
    [90, 180, null],
])('the town near %f, %f is %s', async (lat, lon, name) => {
    const { towns } = await launch()
    await towns.learn([{ lat, lon }])
    expect(towns.nameNear({ lat, lon })).toBe(name)
})

it.each([
    ['near Talloires', () => openInputFile(PATH)],
    ['45.85°N 6.22°E', () => Promise.reject(new Error('missing'))],
])('names a flight %s', async (name, openTowns) => {
    const app = await launch(openTowns)
    const fixes = [1, 2, 3, 4].map(
        minute =>
            `B120${minute}00455${minute}000N00613200EA0${1900 - 70 * minute}0${1900 - 70 * minute}`,
    )
    await importFlights(app.book, [
        namedFile('a.igc', `HFDTE200626\n${fixes.join('\n')}`),
    ])
    await app.idle()
    expect((await listFlights(app.book)).map(placeText)).toEqual([name])
})

it('shows a book before its older flights have their towns, which come as a change', async () => {
    const app = await launch()
    for (let day = 0; day < 12; day++) {
        const t = Date.UTC(2026, 5, 1 + day)
        await app.book.put(newFlightId('imported', t), {
            summary: {
                ...blankSummary(t),
                takeoff: { ...ANNECY, lon: ANNECY.lon + day / 50 },
            },
        })
    }
    const named = async () =>
        (await glanceAtFlights(app.book)).map(each => each.nearTown !== null)
    const changed = new Promise(resolve => app.book.revision.watch(resolve))
    expect(await named()).toEqual([...Array(10).fill(true), false, false])
    await changed
    expect(await named()).toEqual(Array(12).fill(true))
})

it('labels the largest towns and imported peaks, with room between them', async () => {
    const app = await launch()
    await app.dataFiles.add(
        namedFile(
            'a.cup',
            'name,lat,lon,elev,style\nTournette,45.827,6.286,2351,7\nField,45.78,6.4,500,21\nFar,47,8,2000,7',
        ),
    )
    const room = {
        bounds: boundsAround(ANNECY, 15_000),
        spacingM: 4000,
        limit: 30,
    }
    const places = await placesToLabel(app, { ...room, withoutSites: true })
    const names = places.map(({ name }) => name)
    expect(names[0]).toBe('Annecy')
    expect(
        ['Tournette', 'Field', 'Far'].filter(name => names.includes(name)),
    ).toEqual(['Tournette'])
    for (const place of places)
        expect(places.filter(other => distanceM(place, other) < 3990)).toEqual([
            place,
        ])
})
