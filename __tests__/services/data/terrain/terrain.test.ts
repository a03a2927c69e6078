import type { FlightState } from '@vario/types/flight'
import type { MemoryFiles } from '../../../support/memory-files'
import { boundsAround } from '@vario/engine/geo/sphere'
import { computer } from '@vario/services/data/cockpit/computer'
import { files } from '@vario/services/device/files'
import { importedTiles } from '@vario/services/local/terrain-tiles'
import { namedFile } from '../../../../fixtures/files'
import { preflightItems } from '@vario/services/data/cockpit/notices'
import { DEMO_LANDING, DEMO_LAUNCH } from '@vario/engine/simulator/demo-flight'
import { deleteTile, importTiles } from '@vario/services/data/terrain/tiles'
import { elevation, store } from '@vario/services/data/terrain/elevation'
import {
    heightAboveGround,
    startTerrain,
} from '@vario/services/data/terrain/start'
import { hgtBytes, makeTile } from '../../../../fixtures/terrain'

jest.mock('@vario/services/device/files', () => ({
    files: new (require('../../../support/memory-files').MemoryFiles)(),
}))
jest.mock('@vario/services/device/bundled-terrain', () => ({
    openBundledTerrain: () =>
        Promise.all(
            ['region', 'base'].map(name =>
                require('../../../../tools/cli/input-file').openInputFile(
                    `assets/terrain/${name}.bin`,
                ),
            ),
        ),
}))

const disk = files as unknown as MemoryFiles
const HERE = { lat: 45.55, lon: 6.55 }
const level = (heightM: number, size?: number) =>
    namedFile(
        'N45E006.hgt',
        hgtBytes(makeTile('N45E006', column => heightM + (column % 2), size)),
    )
const groundHere = async () => (await elevation.along([HERE]))[0]

/** Gives fixes until `isDone`, as loading goes on between them. */
const hoverUntil = async (isDone: () => boolean) => {
    do {
        computer.emit('second', {
            ...computer.state,
            position: HERE,
            altitudeM: 3000,
        } satisfies FlightState)
        await new Promise(setImmediate)
    } while (!isDone())
}

afterEach(async () => {
    disk.fault = () => null
    await deleteTile('N45E006')
})

describe('bundled terrain', () => {
    it('holds the demo flight in detail', async () => {
        const [launch, landing] = await elevation.along([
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
        await elevation.load(boundsAround({ lat, lon }, 1))
        expect(elevation.groundAt(lat, lon)?.certain).toBe(false)
        expect(
            Math.abs(elevation.groundAt(lat, lon)!.elevM - elevM),
        ).toBeLessThan(150)
    })
})

describe('importing tiles', () => {
    it('takes the good ones, names the bad ones, and reports progress', async () => {
        const shares: number[] = []
        const report = await importTiles(
            [namedFile('holiday.jpg', new Uint8Array(50)), level(700)],
            ({ share }) => shares.push(share),
        )
        expect(report).toEqual({
            imported: ['N45E006'],
            refusals: [expect.stringMatching(/^holiday.jpg: /)],
        })
        expect(shares).toEqual([...shares].sort((a, b) => a - b))
        expect(shares.at(-1)).toBe(1)
        const grid = await elevation.grid(
            { south: 45.5, north: 46.5, west: 6.2, east: 6.4 },
            3,
            101,
        )
        expect([grid.certain[0], grid.certain[302]]).toEqual([0, 1])
        expect(grid.heights[302]).toBeCloseTo(700)
    })

    it('replaces a tile, also by a finer one, and removes it whole', async () => {
        await importTiles([level(700)], () => {})
        expect((await groundHere())?.elevM).toBeCloseTo(700)
        await importTiles([level(900, 3601)], () => {})
        expect((await groundHere())?.elevM).toBeCloseTo(900)
        expect((await groundHere())?.resolutionM).toBeCloseTo(31, 0)
        expect(await disk.list('terrain/v1/N45E006-a')).toEqual([])
        await deleteTile('N45E006')
        expect((await groundHere())?.certain).toBe(false)
        expect(await disk.list('terrain/v1/N45E006-b')).toEqual([])
    })

    it('keeps the old tile when the disk fills', async () => {
        await importTiles([level(700)], () => {})
        const before = importedTiles.get()
        let writes = 0
        disk.fault = () => (++writes > 50 ? 0 : null)
        const { refusals } = await importTiles([level(900)], () => {})
        expect(refusals).toEqual([
            'N45E006 could not be stored: No space left on device',
        ])
        expect(importedTiles.get()).toEqual(before)
        expect((await groundHere())?.elevM).toBeCloseTo(700)
        expect(await disk.list('terrain/v1/N45E006-b')).toEqual([])
    })

    it('treats a damaged block as coarse', async () => {
        await importTiles([level(700)], () => {})
        await disk.write('terrain/v1/N45E006-a/45-0', new Uint8Array(10))
        expect((await groundHere())?.certain).toBe(false)
    })
})

it('names the missing tile before flight, until it is imported', async () => {
    await startTerrain()
    await hoverUntil(() => preflightItems.get().length > 0)
    expect(preflightItems.get()).toMatchObject([
        { label: 'Coarse terrain (N45E006)', screen: 'TerrainData' },
    ])
    expect(heightAboveGround.get()?.certain).toBe(false)

    await importTiles([level(700)], () => {})
    await hoverUntil(
        () =>
            store.bytes > 2_000_000 &&
            heightAboveGround.get()?.certain === true,
    )
    expect(heightAboveGround.get()?.heightM).toBeCloseTo(2300)
    expect(preflightItems.get()).toEqual([])
    computer.reset()
    expect(heightAboveGround.get()).toBeNull()
})
