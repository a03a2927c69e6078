import type { MemoryFiles } from '../../../support/memory-files'
import { boundsAround } from '@vario/engine/geo/sphere'
import { namedFile } from '../../../../fixtures/files'
import { type App, BUNDLED_TERRAIN, Phone } from '../../../support/phone'
import { DEMO_LANDING, DEMO_LAUNCH } from '@vario/engine/simulator/demo-flight'
import { deleteTile, importTiles } from '@vario/services/data/terrain/tiles'
import { hgtBytes, makeTile } from '../../../../fixtures/terrain'

let app: App
let disk: MemoryFiles
const HERE = { lat: 45.55, lon: 6.55 }
const level = (heightM: number, size?: number) =>
    namedFile(
        'N45E006.hgt',
        hgtBytes(makeTile('N45E006', column => heightM + (column % 2), size)),
    )
const groundHere = async () => (await app.elevation.along([HERE]))[0]

const terrainItems = () =>
    app.notices.preflight.get().filter(({ id }) => id === 'terrain')

/** Gives fixes until `isDone`, as loading goes on between them. */
const hoverUntil = async (isDone: () => boolean) => {
    do {
        app.second({ position: HERE, altitudeM: 3000 })
        await new Promise(setImmediate)
    } while (!isDone())
}

beforeEach(async () => {
    const phone = new Phone()
    disk = phone.files
    app = await phone.launch({}, BUNDLED_TERRAIN)
})

describe('bundled terrain', () => {
    it('holds the demo flight in detail', async () => {
        const [launch, landing] = await app.elevation.along([
            DEMO_LAUNCH,
            DEMO_LANDING,
        ])
        expect([launch?.certain, landing?.certain]).toEqual([true, true])
        expect(Math.abs(launch!.elevM - 1066)).toBeLessThan(20)
        expect(Math.abs(landing!.elevM - 358)).toBeLessThan(20)
    })

    it.each([
        ['Lake Titicaca', -15.8, -69.4, 3810],
        ['Johannesburg', -26.2, 28.05, 1720],
        ['the date line', 0, 180, 0],
    ])('has %s, as a guess', async (_, lat, lon, elevM) => {
        await app.elevation.load(boundsAround({ lat, lon }, 1))
        expect(app.elevation.groundAt(lat, lon)?.certain).toBe(false)
        expect(
            Math.abs(app.elevation.groundAt(lat, lon)!.elevM - elevM),
        ).toBeLessThan(150)
    })
})

describe('importing tiles', () => {
    it('takes the good ones, names the bad ones, and reports progress', async () => {
        const shares: number[] = []
        const report = await importTiles(
            app.elevation,
            [namedFile('holiday.jpg', new Uint8Array(50)), level(700)],
            ({ share }) => shares.push(share),
        )
        expect(report).toEqual({
            imported: ['N45E006'],
            refusals: [expect.stringMatching(/^holiday.jpg: /)],
        })
        expect(shares).toEqual([...shares].sort((a, b) => a - b))
        expect(shares.at(-1)).toBe(1)
        const grid = await app.elevation.grid(
            { south: 45.5, north: 46.5, west: 6.2, east: 6.4 },
            3,
            101,
        )
        expect([grid.certain[0], grid.certain[302]]).toEqual([0, 1])
        expect(grid.heights[302]).toBeCloseTo(700)
    })

    it('replaces a tile, also by a finer one, and removes it whole', async () => {
        await importTiles(app.elevation, [level(700)], () => {})
        expect((await groundHere())?.elevM).toBeCloseTo(700)
        await importTiles(app.elevation, [level(900, 3601)], () => {})
        expect((await groundHere())?.elevM).toBeCloseTo(900)
        expect((await groundHere())?.resolutionM).toBeCloseTo(31, 0)
        expect(await disk.list('terrain/v2/N45E006-a')).toEqual([])
        await deleteTile(app.elevation, 'N45E006')
        expect((await groundHere())?.certain).toBe(false)
        expect(await disk.list('terrain/v2/N45E006-b')).toEqual([])
    })

    it('keeps the old tile when the disk fills', async () => {
        await importTiles(app.elevation, [level(700)], () => {})
        const before = app.settings.terrainTiles.get()
        let writes = 0
        disk.fault = () => (++writes > 50 ? 0 : null)
        const { refusals } = await importTiles(
            app.elevation,
            [level(900)],
            () => {},
        )
        expect(refusals).toEqual([
            'N45E006 could not be stored: No space left on device',
        ])
        expect(app.settings.terrainTiles.get()).toEqual(before)
        expect((await groundHere())?.elevM).toBeCloseTo(700)
        expect(await disk.list('terrain/v2/N45E006-b')).toEqual([])
    })

    it('treats a block with one wrong bit as coarse, says so, and mends it on import', async () => {
        await importTiles(app.elevation, [level(700)], () => {})
        disk.peek('terrain/v2/N45E006-a/45-0')![5000] ^= 1
        expect((await groundHere())?.certain).toBe(false)
        expect(app.bannerTexts()).toEqual([
            expect.stringMatching(/^Damaged terrain.*N45E006/),
        ])
        await importTiles(app.elevation, [level(700)], () => {})
        expect([(await groundHere())?.certain, app.bannerTexts()]).toEqual([
            true,
            [],
        ])
    })
})

it('names the missing tile before flight, until it is imported', async () => {
    await hoverUntil(() => terrainItems().length > 0)
    expect(terrainItems()).toMatchObject([
        { label: 'Coarse terrain (N45E006)', screen: 'TerrainData' },
    ])
    expect(app.groundBelow.readings.heightAboveGround.get()?.certain).toBe(
        false,
    )

    await importTiles(app.elevation, [level(700)], () => {})
    await hoverUntil(
        () =>
            app.elevation.store.bytes > 2_000_000 &&
            app.groundBelow.readings.heightAboveGround.get()?.certain === true,
    )
    expect(
        app.groundBelow.readings.heightAboveGround.get()?.heightM,
    ).toBeCloseTo(2300)
    expect(terrainItems()).toEqual([])
    app.computer.reset()
    expect(app.groundBelow.readings.heightAboveGround.get()).toBeNull()
})
