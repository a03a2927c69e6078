import { Relief } from '../../globe/land/relief'
import { ceilingUnder } from '../../globe/land/ceiling'
import { describeTile } from '@vario/engine/terrain/tile-blocks'
import fc from 'fast-check'
import { finishJob } from '@vario/engine/job'
import {
    SHEET_SIDE,
    decodeSheet,
    encodeSheet,
    sheetBounds,
} from '@vario/formats/globe/sheet'
import type { SheetAddress, Survey } from '@vario/formats/globe/messages'
import { emptyGrid, sampleGrid } from '@vario/engine/terrain/height-grid'
import { makeTile, mountains, storeOf } from '../../fixtures/terrain'
import { surveysOf, unsurveyedTiles } from '@vario/engine/terrain/surveys'

const tile = makeTile('N45E006', mountains)
const store = storeOf(tile)
const surveys = surveysOf([finishJob(describeTile(tile))])
const between = (min: number, max: number) =>
    fc.integer({ min: min * 1e5, max: max * 1e5 }).map(value => value / 1e5)

const reliefOf = (
    known: Survey[],
    fixes: { lat: number; lon: number; altM: number }[] = [],
) => {
    const asked: SheetAddress[] = []
    const ask = async (sheet: SheetAddress) => {
        asked.push(sheet)
        const grid = emptyGrid(sheetBounds(sheet), SHEET_SIDE, SHEET_SIDE)
        return decodeSheet(
            finishJob(encodeSheet(finishJob(sampleGrid(store, grid)))),
        )
    }
    return { asked, relief: new Relief(ask, known, fixes) }
}

it('gives each sample of a tile its own height, also beside the edges of sheets', async () => {
    const { relief } = reliefOf(surveys)
    const place = fc.oneof(
        fc.integer({ min: 3, max: 1197 }),
        fc.constantFrom(119, 120, 121),
    )
    await fc.assert(
        fc.asyncProperty(place, place, async (column, row) => {
            const at = { lat: 46 - row / 1200, lon: 6 + column / 1200 }
            const heightM = tile.heights[row * 1201 + column]
            expect(await relief.heightAt(at)).toBeCloseTo(heightM, 1)
            expect(relief.roughHeightAt(at)).toBe(heightM)
        }),
        { seed: 1, numRuns: 60 },
    )
})

it('joins neighbouring patches without a step', async () => {
    const { relief } = reliefOf(surveys)
    const box = (west: number) => ({
        west,
        east: west + 0.0625,
        south: 45.5,
        north: 45.5625,
    })
    const [left, right] = await Promise.all(
        [6.25, 6.3125].map(west => relief.patch(box(west), 9)),
    )
    for (let row = 0; row < 9; row++)
        expect(left.heights[9 * row + 8]).toBeCloseTo(right.heights[9 * row], 1)
})

it('asks only for coarse sheets where there is no tile, on both sides of the date line', async () => {
    const { relief, asked } = reliefOf(surveys)
    await relief.patch(
        { west: -180, east: -179.99, south: 45, north: 45.01 },
        9,
    )
    expect(asked).toEqual(
        [35, 0].map(column => ({ perDegree: 12, column, row: 4 })),
    )
})

it('never lowers surveyed ground, even over a fix', async () => {
    const fix = { lat: 45.5, lon: 6.999, altM: 0 }
    const { relief } = reliefOf(surveys, [fix, { ...fix, lon: 7.001 }])
    expect(await relief.heightAt({ lat: 45.5, lon: 6.99 })).toBeCloseTo(
        tile.heights[600 * 1201 + 1188],
        1,
    )
})

it('keeps coarse ground below every fix, and leaves it alone far away', () => {
    const fix = fc.record({
        lat: between(45, 46),
        lon: fc.oneof(between(179, 180), between(-180, -179)),
        altM: between(0, 4000),
    })
    fc.assert(
        fc.property(fc.array(fix, { minLength: 1 }), fixes => {
            const ceilingAt = ceilingUnder(fixes)
            for (const { lat, lon, altM } of fixes)
                expect(ceilingAt(lat, lon)).toBeLessThan(altM)
            expect(ceilingAt(47, 180)).toBeGreaterThan(8900)
        }),
        { seed: 1 },
    )
})

it('carries ground below sea level, water and unknown ground through a sheet', () => {
    const text = finishJob(
        encodeSheet({
            heights: Float32Array.of(-430, 8848.4, NaN),
            water: Uint8Array.of(1, 0, 0),
        }),
    )
    expect([...decodeSheet(text)]).toEqual([-859, 17696, 0])
})

it('names the missing tiles once each, in the order flown', () => {
    const places = [6.5, 7.5, 7.6, 5.5].map(lon => ({ lat: 45.5, lon }))
    expect(unsurveyedTiles(surveys, places)).toEqual(['N45E007', 'N45E005'])
})
