import { ElevationStore } from '@vario/engine/terrain/elevation-store'
import type { LatLon } from '@vario/types/geo'
import { VOID } from '@vario/engine/terrain/block'
import { describeWithData } from '../../support/shared-data'
import fc from 'fast-check'
import { findReach } from '@vario/engine/terrain/reach/find'
import { finishJob } from '@vario/engine/job'
import { outlinesOf } from '@vario/engine/terrain/reach/outline'
import { RAD, travel } from '@vario/engine/geo/sphere'
import {
    type ReachTrial,
    SIDES,
    shareFound,
    tryReach,
} from '../../../fixtures/exhaustive-reach'
import {
    WING_PRESETS,
    ratioOverGround,
    sinkOf,
} from '@vario/engine/terrain/wing'
import { makeTile, mountains, storeOf } from '../../../fixtures/terrain'
import { realTile, storeAround } from '../../../fixtures/real-terrain'

const wing = WING_PRESETS.paraglider
const MIDDLE = { lat: 45.5, lon: 6.5 }
const plain = storeOf(makeTile('N45E006', () => 400))
const hills = makeTile('N45E006', mountains)
const hillStore = storeOf(hills)

const reachOf = (...args: Parameters<typeof findReach>) => {
    const search = finishJob(findReach(...args))
    return { search, has: (at: LatLon) => search.wayTo(at) !== null }
}

const expectAgreement = (trials: ReachTrial[]) => {
    expect(trials.filter(({ hopeful }) => hopeful > 0)).toEqual([])
    expect(shareFound(trials)).toBeGreaterThan(0.95)
}

describeWithData('reach over N45E006', () => {
    it('has 95 % of what an exhaustive search finds, and nothing else', async () => {
        const tile = await realTile('N45E006')
        expectAgreement(
            tryReach(await storeAround(tile.name, tile), tile, [300, 600], 6),
        )
    })
})

it('agrees with an exhaustive search over generated mountains', () =>
    expectAgreement(tryReach(hillStore, hills, [250, 400], 6)))

it('lies downwind over a plain, less the margin', () => {
    const { has } = reachOf(plain, { ...MIDDLE, altitudeM: 1500 }, wing, {
        dirDeg: 270,
        speedKmh: 18.5,
    })
    expect(
        [
            [90, 11_750],
            [90, 12_001],
            [270, 3900],
            [270, 4001],
        ].map(([bearing, awayM]) => has(travel(MIDDLE, bearing, awayM))),
    ).toEqual([true, false, true, false])
})

it('has only a wedge downwind in a wind that the wing cannot beat', () => {
    const { has } = reachOf(plain, { ...MIDDLE, altitudeM: 900 }, wing, {
        dirDeg: 0,
        speedKmh: 50,
    })
    expect(
        [180, 150, 120, 0].map(bearing => has(travel(MIDDLE, bearing, 1000))),
    ).toEqual([true, true, false, false])
})

it('goes around a wall one sample thick, and never through it', () => {
    const walled = (halfLength: number) =>
        storeOf(
            makeTile('N45E006', (column, row) =>
                column === 630 && Math.abs(row - 600) < halfLength ? 3000 : 400,
            ),
        )
    const behind = travel(MIDDLE, 90, 4000)
    expect(
        [20, 600].map(halfLength =>
            reachOf(
                walled(halfLength),
                { ...MIDDLE, altitudeM: 1400 },
                wing,
                null,
            ).has(behind),
        ),
    ).toEqual([true, false])
})

it('lets a pilot just above a slope glide out', () => {
    const slope = storeOf(
        makeTile('N45E006', column =>
            Math.max(500, Math.min(3000, 2000 - 40 * (column - 600))),
        ),
    )
    expect(
        reachOf(slope, { ...MIDDLE, altitudeM: 2020 }, wing, null).has(
            travel(MIDDLE, 90, 9000),
        ),
    ).toBe(true)
})

it('takes a void at the top of its range, and stops at coarse ground unless asked for an estimate', async () => {
    const holed = storeOf(
        makeTile('N45E006', (column, row) =>
            Math.hypot(column - 660, row - 600) < 5 ? VOID : 400,
        ),
    )
    const over = (altitudeM: number) =>
        reachOf(holed, { ...MIDDLE, altitudeM }, wing, null).has({
            lat: 45.5,
            lon: 6.55,
        })
    expect([over(1100), over(1500)]).toEqual([false, true])

    const beauce = { lat: 48.2, lon: 1.7, altitudeM: 1200 }
    const coarse = await storeAround('N48E001')
    const near = travel(beauce, 0, 5000)
    expect(reachOf(coarse, beauce, wing, null).search.grid.metUnsure).toBe(true)
    expect(reachOf(coarse, beauce, wing, null).has(near)).toBe(false)
    expect(
        reachOf(coarse, beauce, wing, null, { reading: 'estimate' }).has(near),
    ).toBe(true)
    expect(
        reachOf(new ElevationStore(), beauce, wing, null, {
            reading: 'estimate',
        }).has(near),
    ).toBe(false)
})

it('crosses the date line and the equator', () => {
    const store = storeOf(
        ...['N00E179', 'S01E179', 'N00W180', 'S01W180'].map(name =>
            makeTile(name, () => 100),
        ),
    )
    for (const way of [1, -1])
        expect(
            reachOf(
                store,
                { lat: 0.01 * way, lon: 179.99 * way, altitudeM: 900 },
                wing,
                null,
            ).has({ lat: -0.01 * way, lon: -179.99 * way }),
        ).toBe(true)
})

it('draws outlines that never leave the reach, and lose little of it', () => {
    const { search } = reachOf(
        hillStore,
        { ...MIDDLE, altitudeM: 2700 },
        wing,
        null,
        { finestM: 50 },
    )
    const { grid, ways } = search
    const outlines = finishJob(outlinesOf(search)).map(ring =>
        ring.map(at => grid.placeOf(at)),
    )
    let area = 0
    let strays = 0
    for (const ring of outlines) {
        ring.slice(1).forEach((to, index) => {
            const from = ring[index]
            const [dx, dy] = [to.x - from.x, to.y - from.y]
            area += (from.x * to.y - to.x * from.y) / 2
            for (let share = 0.037; share < 1; share += 0.1) {
                const [x, y] = [
                    from.x + share * dx - 1e-5 * dy,
                    from.y + share * dy + 1e-5 * dx,
                ]
                const cell = Math.floor(y) * grid.columns + Math.floor(x)
                const isInFringe = ([sideX, sideY]: number[]) => {
                    const beside = cell - sideY * grid.columns - sideX
                    const into =
                        0.5 + sideX * ((x % 1) - 0.5) + sideY * ((y % 1) - 0.5)
                    return (
                        ways[beside] &&
                        into <= search.fringeOf(beside, sideX, sideY)
                    )
                }
                if (!ways[cell] && !SIDES.some(isInFringe)) strays++
            }
        })
    }
    expect(outlines.length).toBeGreaterThan(1)
    expect(strays).toBe(0)
    expect(area / ways.filter(Boolean).length).toBeGreaterThan(0.96)
})

it('loses the same height over a stretch as the ratio over the ground says', () =>
    fc.assert(
        fc.property(
            fc.integer({ min: 0, max: 359 }),
            fc.integer({ min: 0, max: 60 }).filter(kmh => kmh !== 37),
            fc.integer({ min: 0, max: 359 }),
            (dirDeg, speedKmh, track) => {
                const wind = { dirDeg, speedKmh }
                expect(
                    1 /
                        sinkOf(wing, wind)(
                            Math.sin(track * RAD),
                            Math.cos(track * RAD),
                        ),
                ).toBeCloseTo(ratioOverGround(wing, wind, track))
            },
        ),
        { seed: 6 },
    ))
