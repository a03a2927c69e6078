import { DAY_LAND } from '@vario/theme/land-colors'
import { ElevationStore } from '@vario/engine/terrain/elevation-store'
import { addTile } from '@vario/engine/terrain/tile-blocks'
import { blockKeyAt } from '@vario/engine/terrain/lattice'
import crc32 from 'crc-32'
import { findMissingTiles } from '@vario/engine/terrain/coverage'
import { finishJob } from '@vario/engine/job'
import { inflateSync } from 'node:zlib'
import { pngUri } from '@vario/formats/png'
import { renderAhead } from '@vario/engine/terrain/view-ahead'
import { emptyGrid, sampleGrid } from '@vario/engine/terrain/height-grid'
import { lensFor, project } from '@vario/engine/terrain/lens'
import { makeTile, storeOf } from '../../../fixtures/terrain'
import {
    paintRelief,
    paintedHeightM,
    shadeRelief,
} from '@vario/engine/terrain/relief'

const SUMMIT = { lat: 45.5, lon: 6.5 }
const cone = makeTile('N45E006', (column, row) =>
    Math.max(500, 2500 - Math.hypot(65 * (column - 600), 93 * (row - 600)) / 2),
)
const store = storeOf(cone)

describe('the view ahead', () => {
    const lens = lensFor(360, 420)
    const pilot = { lat: 45.43, lon: 6.48, altitudeM: 1500 }

    it.each([0, 25])(
        'shows a summit where it stands, facing %i°',
        facingDeg => {
            const { skyline } = finishJob(
                renderAhead(store, pilot, facingDeg, lens, DAY_LAND),
            )
            const ys = skyline.filter((_, at) => at % 2 === 1)
            const topY = Math.min(...ys)
            const expected = project(lens, pilot, facingDeg, SUMMIT, 2500)
            expect(topY).toBeLessThan(lens.horizonY)
            expect(Math.abs(topY - expected.y)).toBeLessThan(4)
            expect(
                Math.abs(skyline[2 * ys.indexOf(topY)] - expected.x),
            ).toBeLessThan(6)
        },
    )

    it('lays a distance line where that ground is', () => {
        const { ranges } = finishJob(
            renderAhead(store, pilot, 180, lens, DAY_LAND, [3000]),
        )
        const [line] = ranges[0]
        const middleY = line[2 * Math.floor(line.length / 4) + 1]
        expect(middleY).toBeCloseTo(lens.horizonY + lens.focal / 3, 0)
    })

    it('draws no land where none is known', () => {
        const { skyline } = finishJob(
            renderAhead(new ElevationStore(), pilot, 0, lens, DAY_LAND),
        )
        skyline
            .filter((_, at) => at % 2 === 1)
            .forEach(y => expect(y).toBeCloseTo(lens.height))
    })
})

describe('the map', () => {
    const bounds = { south: 45.45, north: 45.55, west: 6.45, east: 6.55 }
    const relief = finishJob(
        shadeRelief(finishJob(sampleGrid(store, emptyGrid(bounds, 101, 101)))),
    )
    const colorAt = (
        altitudeM: number,
        column: number,
        row: number,
        land = relief,
    ) => {
        const { pixels, palette } = finishJob(
            paintRelief(land, DAY_LAND, { altitudeM, marginM: 100 }),
        )
        const [red, green] = palette!.colors.subarray(
            3 * pixels[row * 101 + column],
        )
        return { red, green }
    }

    it('marks ground as above the pilot only where it is surveyed', () => {
        const unsure = {
            ...relief,
            grid: { ...relief.grid, certain: new Uint8Array(101 * 101) },
        }
        const within = colorAt(relief.grid.heights[31 * 101 + 50] + 50, 50, 31)
        expect(colorAt(4000, 50, 31).red).toBeLessThan(
            colorAt(4000, 50, 31).green,
        )
        expect(colorAt(600, 50, 31).green).toBeLessThan(within.green - 50)
        expect(colorAt(600, 50, 31, unsure)).toEqual(within)
    })

    it('is lit from the north-west', () => {
        expect(colorAt(4000, 35, 38).green).toBeGreaterThan(
            colorAt(4000, 65, 62).green + 30,
        )
    })

    it('becomes a PNG with every pixel and sound checksums', () => {
        const picture = finishJob(paintRelief(relief, DAY_LAND, null))
        const file = Buffer.from(
            finishJob(pngUri(picture)).split(',')[1],
            'base64',
        )
        const data: Buffer[] = []
        for (let at = 8; at < file.length; at += 12 + file.readUInt32BE(at)) {
            const end = at + 8 + file.readUInt32BE(at)
            expect(file.readInt32BE(end)).toBe(
                crc32.buf(file.subarray(at + 4, end)),
            )
            if (file.toString('latin1', at + 4, at + 8) === 'IDAT')
                data.push(file.subarray(at + 8, end))
        }
        const rows = inflateSync(Buffer.concat(data))
        expect([...rows.filter((_, at) => at % 102 > 0)]).toEqual([
            ...picture.pixels,
        ])
    })
})

describe('the elevation store', () => {
    it('keeps within its budget, and keeps the pinned blocks longest', () => {
        const small = new ElevationStore(300_000)
        const first = { lat: 45.95, lon: 6.05 }
        small.pinned = new Set([blockKeyAt(first)])
        finishJob(addTile(small, cone))
        expect(small.bytes).toBeLessThanOrEqual(300_000)
        expect(small.groundAt(first.lat, first.lon)?.elevM).toBe(500)
        expect(small.groundAt(45.95, 6.15)).toBeNull()
    })

    it('knows all four corners of a tile, and nothing beyond', () => {
        for (const [lat, lon] of [
            [45, 6],
            [45, 7],
            [46, 6],
            [46, 7],
        ])
            expect(store.groundAt(lat, lon)).toMatchObject({
                elevM: 500,
                certain: true,
            })
        expect(store.groundAt(44.9999, 6.5)).toBeNull()
        expect(store.groundAt(NaN, 6.5)).toBeNull()
    })
})

it('names the missing tiles, the one under a place first', () => {
    const site = { name: 'Planfait', lat: 45.85, lon: 6.22 }
    expect(findMissingTiles([], [], [site]).map(tile => tile.name)).toEqual([
        'N45E006',
        'N45E005',
        'N46E005',
        'N46E006',
    ])
    const imported = [
        { name: 'N45E006', cells: 120, blocks: [0], voidShare: 0 },
    ]
    expect(
        findMissingTiles(imported, [], [{ ...site, lat: 45.5, lon: 6.5 }]),
    ).toEqual([])
    expect(
        findMissingTiles([], [], [{ name: 'Iquique', lat: -20.5, lon: -70.5 }]),
    ).toEqual([{ name: 'S21W071', under: ['Iquique'], near: [] }])
})

it('paints the same for every height that is clear of the ground, so that a high pilot needs no new picture', () => {
    const grid = emptyGrid(
        { south: 45.47, west: 6.47, north: 45.53, east: 6.53 },
        41,
        41,
    )
    const relief = finishJob(
        shadeRelief(finishJob(sampleGrid(storeOf(cone), grid))),
    )
    const marginM = 100
    const pixelsAt = (altitudeM: number) =>
        finishJob(paintRelief(relief, DAY_LAND, { altitudeM, marginM })).pixels
    const clearM = paintedHeightM(relief, { altitudeM: 8000, marginM })

    expect(paintedHeightM(relief, { altitudeM: 6000, marginM })).toBe(clearM)
    expect(pixelsAt(clearM)).toEqual(pixelsAt(8000))
    expect(pixelsAt(clearM - 20)).not.toEqual(pixelsAt(8000))
    expect(paintedHeightM(relief, { altitudeM: clearM - 1, marginM })).toBe(
        clearM - 10,
    )
})
