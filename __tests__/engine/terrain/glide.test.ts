import { ElevationStore } from '@vario/engine/terrain/elevation-store'
import { VOID } from '@vario/engine/terrain/block'
import { cutSection } from '@vario/engine/terrain/outlook'
import fc from 'fast-check'
import { finishJob } from '@vario/engine/job'
import { sheetsIn } from '@vario/engine/terrain/coarse-layer'
import {
    WING_PRESETS,
    driftDeg,
    ratioOverGround,
} from '@vario/engine/terrain/wing'
import { checkGlide, marginFor, traceGlide } from '@vario/engine/terrain/glide'
import { distanceM, travel } from '@vario/engine/geo/sphere'
import { makeTile, storeOf } from '../../../fixtures/terrain'

const wing = WING_PRESETS.paraglider
const at = (column: number, row: number) => ({
    lat: 46 - row / 1200,
    lon: 6 + column / 1200,
})
const check = (
    store: ElevationStore,
    altitudeM: number,
    to: Parameters<typeof checkGlide>[2],
    marginM = 100,
) => {
    const pilot = { ...at(560, 600), altitudeM }
    return finishJob(
        checkGlide(store, pilot, to, 8, marginFor(store, pilot, marginM)),
    )
}

const plain = storeOf(makeTile('N45E006', () => 500))
const wall = storeOf(
    makeTile('N45E006', column => (column === 600 ? 1500 : 500)),
)
const holed = storeOf(
    makeTile('N45E006', (column, row) =>
        column === 600 && row === 600 ? VOID : 500,
    ),
)
const goal = at(640, 600)
const lossM = distanceM(at(560, 600), goal) / 8

describe('a glide to a target', () => {
    it('is clear only with the margin in hand', () => {
        expect(check(plain, 500 + lossM + 101, goal)).toMatchObject({
            verdict: 'clear',
            blockedAtM: null,
            certain: true,
        })
        expect(check(plain, 500 + lossM + 99, goal).verdict).toBe('tight')
        expect(check(plain, 500 + lossM + 99, goal).arrivalM).toBeCloseTo(99)
    })

    it('meets the ground where the height runs out', () => {
        const glide = check(plain, 900, goal)
        expect(glide.verdict).toBe('short')
        expect(glide.blockedAtM).toBeCloseTo(3200, 1)
    })

    it('tells a ridge in the way from one passed too closely', () => {
        expect(check(wall, 1500 + lossM / 2 - 1, goal).verdict).toBe('ridge')
        expect(check(wall, 1500 + lossM / 2 + 99, goal).verdict).toBe('tight')
        expect(check(wall, 1500 + lossM / 2 + 101, goal).verdict).toBe('clear')
    })

    it('lets a pilot just above the slope glide out', () => {
        const slope = storeOf(
            makeTile('N45E006', column =>
                Math.max(500, Math.min(2000, 2000 - 30 * (column - 560))),
            ),
        )
        expect(check(slope, 2030, goal).verdict).toBe('clear')
    })

    it('takes the ground over a waypoint whose elevation is too low', () => {
        expect(check(plain, 2000, { ...goal, elevM: 0 }).targetElevM).toBe(500)
        expect(check(plain, 2000, { ...goal, elevM: 520 }).targetElevM).toBe(
            520,
        )
    })

    it('is never clear over a single void, however high', () => {
        expect(check(holed, 8000, goal)).toMatchObject({
            verdict: 'unchecked',
            certain: false,
        })
        expect(check(holed, 8000, at(640, 640)).verdict).toBe('clear')
    })

    it('is never clear over coarse or unknown ground, and gives an arrival only at a known elevation', () => {
        const coarse = new ElevationStore()
        for (const sheet of sheetsIn({
            south: 45,
            north: 46,
            west: 6,
            east: 7,
        }))
            coarse.addSheet(sheet, new Uint8Array(121 * 121).fill(30))
        expect(coarse.groundAt(45.5, 6.5)).toMatchObject({
            elevM: 390,
            certain: false,
        })
        expect(new ElevationStore().groundAt(45.5, 6.5)).toBeNull()
        for (const store of [coarse, new ElevationStore()]) {
            expect(check(store, 4000, goal)).toMatchObject({
                verdict: 'unchecked',
                arrivalM: null,
            })
            const glide = check(store, 4000, { ...goal, elevM: 700 })
            expect(glide.verdict).toBe('unchecked')
            expect(glide.arrivalM).toBeCloseTo(3300 - lossM)
        }
    })

    it('is not clear where it leaves the tile', () => {
        expect(
            check(plain, 9000, { lat: 45.5, lon: 7.01, elevM: 500 }).verdict,
        ).toBe('unchecked')
    })

    it('tells of a surveyed ridge behind a void whose guess is in the way', () => {
        const hidden = storeOf(
            makeTile('N45E006', column =>
                column < 590 || column > 610 ? 500 : column < 600 ? VOID : 1500,
            ),
        )
        expect(check(hidden, 1400, goal)).toMatchObject({
            verdict: 'ridge',
            certain: false,
        })
    })

    it.each([
        ['along the east edge', at(1200, 560), at(1200, 640)],
        ['along the west edge', at(0, 640), at(0, 560)],
        ['to the south-east corner', at(1160, 1160), at(1200, 1200)],
        ['from the north edge', at(600, 0), at(620, 60)],
        ['from the south edge to it', at(500, 1200), at(560, 1200)],
    ])('is checked %s of a lone tile', (_way, from, to) => {
        const glide = (altitudeM: number) =>
            finishJob(checkGlide(plain, { ...from, altitudeM }, to, 8))
        expect(glide(3000)).toMatchObject({ verdict: 'clear', certain: true })
        expect(glide(600).blockedAtM).toBeCloseTo(800, 1)
    })

    it('crosses the date line and the equator', () => {
        const store = storeOf(
            ...['N00E179', 'S01E179', 'N00W180'].map(name =>
                makeTile(name, () => 100),
            ),
            makeTile('S01W180', column => (column === 20 ? 3000 : 100)),
        )
        for (const way of [1, -1]) {
            const from = { lat: 0.03 * way, lon: 179.96 * way, altitudeM: 2500 }
            const glide = finishJob(
                checkGlide(
                    store,
                    from,
                    { lat: -0.03 * way, lon: -179.96 * way },
                    8,
                ),
            )
            expect(glide).toMatchObject({ verdict: 'ridge', certain: true })
        }
    })
})

describe.each([
    ['north to south', 1201, (column: number) => column === 600],
    ['east to west', 1201, (_: number, row: number) => row === 600],
    ['corner to corner', 1201, (column: number, row: number) => column === row],
    [
        'the other diagonal',
        1201,
        (column: number, row: number) => column + row === 1200,
    ],
    [
        'north to south at 1 arc second',
        3601,
        (column: number) => column === 1800,
    ],
])('a ridge one cell wide, %s,', (_, size, isRidge) => {
    it('is never stepped over, and is in the profile at its full height', () => {
        const store = storeOf(
            makeTile(
                'N45E006',
                (column, row) => (isRidge(column, row) ? 2000 : 0),
                size,
            ),
        )
        const centre = at(600, 600)
        fc.assert(
            fc.property(
                fc.integer({ min: 0, max: 3599 }),
                fc.integer({ min: 500, max: 15_000 }),
                fc.integer({ min: -40, max: 40 }),
                (tenths, awayM, offsetM) => {
                    // Lines that run almost along the ridge are left out: they may not cross it.
                    const bearing = tenths / 10
                    fc.pre(
                        [0, 35, 90, 145, 180].every(
                            along => Math.abs((bearing % 180) - along) > 8,
                        ),
                    )
                    const pilot = {
                        ...travel(
                            travel(centre, bearing + 90, offsetM),
                            bearing + 180,
                            awayM,
                        ),
                        altitudeM: 1999,
                    }
                    const target = {
                        ...travel(centre, bearing, 2000),
                        name: 'Goal',
                        elevM: null,
                        kind: 'point' as const,
                    }
                    const level = { ...wing, glideRatio: 1e9 }
                    const section = finishJob(
                        cutSection(
                            store,
                            {
                                pilot,
                                target,
                                wing: level,
                                wind: null,
                                trackDeg: null,
                                flownRatio: null,
                            },
                            'target',
                        ),
                    )
                    expect(section?.glide?.verdict).toBe('ridge')
                    expect(section?.ridge?.elevM).toBeCloseTo(2000, 0)
                    expect(Math.max(...(section?.elevM ?? []))).toBeCloseTo(
                        2000,
                        0,
                    )
                },
            ),
            { seed: 6, numRuns: 300 },
        )
    })
})

it('follows a glide that runs exactly along a grid line', () => {
    for (const bearing of [0, 90, 180, 270]) {
        const trace = finishJob(
            traceGlide(
                plain,
                { lat: 45.5, lon: 6.5, altitudeM: 2500 },
                bearing,
                8,
                50_000,
            ),
        )
        expect(trace.hitM).toBeCloseTo(16_000, 1)
        expect(trace.doubtM).toBeNull()
    }
})

describe('wind', () => {
    const north = (speedKmh: number) => ({ dirDeg: 0, speedKmh })

    it('shortens a glide into it or across it, and lengthens one with it', () => {
        expect(ratioOverGround(wing, north(18.5), 0)).toBeCloseTo(4)
        expect(ratioOverGround(wing, north(18.5), 180)).toBeCloseTo(12)
        expect(ratioOverGround(wing, north(18.5), 90)).toBeCloseTo(
            8 * Math.sqrt(0.75),
        )
    })

    it('forbids the tracks that the wing cannot hold', () => {
        expect(ratioOverGround(wing, north(40), 0)).toBe(0)
        expect(ratioOverGround(wing, north(40), 100)).toBe(0)
        expect(
            finishJob(
                checkGlide(
                    plain,
                    { ...at(560, 600), altitudeM: 5000 },
                    goal,
                    0,
                ),
            ),
        ).toMatchObject({ verdict: 'short', arrivalM: null })
    })

    it('from the left drifts the track to the right', () => {
        expect(driftDeg(north(10), 90, 10 * Math.sqrt(3))).toBeCloseTo(30)
        expect(driftDeg(north(10), 180, 40)).toBeCloseTo(0)
    })
})
