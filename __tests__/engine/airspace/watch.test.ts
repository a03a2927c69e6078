import { ACKNOWLEDGED_S } from '@vario/engine/airspace/approach'
import type { Airspace } from '@vario/types/aero'
import { AirspaceWatch } from '@vario/engine/airspace/watch'
import type { GroundSource } from '@vario/types/geo'
import { chartAirspaces } from '@vario/engine/airspace/chart'
import fc from 'fast-check'
import { finishJob } from '@vario/engine/job'
import { indexAirspaces } from '@vario/engine/airspace/airspace-index'
import {
    ORIGIN,
    airspaceFactory,
    flatGround,
    offset,
    square,
    stateAt,
    vertex,
} from '../../../fixtures/aero'
import { type Sky, zoneKey } from '@vario/engine/airspace/standing'
import { airspaceAbove, airspaceOnLeg } from '@vario/engine/airspace/ahead'
import { airspaceSlabs, airspacesAlong } from '@vario/engine/airspace/section'
import { boundsAround, travel } from '@vario/engine/geo/sphere'

const indexOf = (airspace: Partial<Airspace> = {}) =>
    finishJob(indexAirspaces([{ ...airspaceFactory.build(), ...airspace }]))
const watchOf = (airspace: Partial<Airspace> = {}, ground = flatGround(500)) =>
    new AirspaceWatch(ground, indexOf(airspace))
const MIDDLE = offset(1000)

it.each([
    [-201, 1500, undefined],
    [-199, 1500, 'near'],
    [1, 1500, 'inside'],
    [1000, 899, undefined],
    [1000, 901, 'near'],
    [1000, 2099, 'near'],
    [1000, 2101, undefined],
    [-199, 2099, 'near'],
])('%d m north of the edge at %d m is %s', (northM, altitudeM, level) =>
    expect(watchOf().update(stateAt(offset(northM), altitudeM))[0]?.level).toBe(
        level,
    ),
)

it('alerts at 200 m from any direction, anywhere on Earth, after a long way in', () =>
    fc.assert(
        fc.property(
            fc.integer({ min: -75, max: 75 }),
            fc.constantFrom(7, -120, 179.999, -179.999),
            fc.integer({ min: 0, max: 359 }),
            (lat, lon, bearing) => {
                const centre = { lat, lon }
                const polygon = Array.from({ length: 360 }, (_, deg) =>
                    travel(centre, deg, 3000),
                ).map((at): [number, number] => [at.lat, at.lon])
                const watch = watchOf({ polygon })
                let outM = 4005
                while (
                    outM > 0 &&
                    watch.update(
                        stateAt(travel(centre, bearing, 3000 + outM), 1500),
                    ).length === 0
                )
                    outM -= 10
                expect(outM).toBe(195)
            },
        ),
        { seed: 10, numRuns: 40 },
    ))

it('measures flight levels by pressure altitude, and others by height above sea level', () => {
    const state = stateAt(MIDDLE, 800, { baroAltM: 1010 })
    expect(watchOf({ floorRef: 'FL' }).update(state)).toMatchObject([
        { level: 'inside', doubt: null },
    ])
    expect(watchOf().update(state)).toEqual([])
    expect(
        watchOf({ floorRef: 'FL' }).update({ ...state, baroAltM: null }),
    ).toMatchObject([{ level: 'possible', doubt: { cause: 'barometer' } }])
})

it.each([
    ['surveyed', flatGround(2000), 2399, [{ level: 'near', doubt: null }]],
    ['surveyed', flatGround(2000), 2401, []],
    [
        'coarse',
        flatGround(2000, false),
        2899,
        [{ level: 'possible', doubt: { cause: 'coarse', tile: 'N46E007' } }],
    ],
    ['coarse', flatGround(2000, false), 2901, []],
    ['unknown', flatGround(null), 4000, [{ level: 'possible' }]],
    [
        'coarse',
        flatGround(2000, false),
        1850,
        [{ level: 'near', doubt: { cause: 'coarse' } }],
    ],
    [
        'coarse',
        flatGround(2000, false),
        1790,
        [{ level: 'inside', doubt: null }],
    ],
])(
    'takes a ceiling of 300 m AGL over %s ground, case %#',
    (_kind, ground, altitudeM, alerts) =>
        expect(
            watchOf(
                {
                    floorM: 0,
                    floorRef: 'AGL',
                    ceilingM: 300,
                    ceilingRef: 'AGL',
                },
                ground,
            ).update(stateAt(MIDDLE, altitudeM)),
        ).toMatchObject(alerts),
)

it('needs no terrain for a floor at the surface, and assumes the worst without an altitude', () => {
    expect(
        watchOf({ floorM: 0, floorRef: 'AGL' }, flatGround(3000, false)).update(
            stateAt(MIDDLE, 900),
        ),
    ).toMatchObject([{ level: 'inside', doubt: null }])
    expect(watchOf().update(stateAt(MIDDLE, null))).toMatchObject([
        { level: 'possible', doubt: { cause: 'altitude' } },
    ])
})

it('sounds once while circling at the edge, once on entering, and again on a new approach', () => {
    const watch = watchOf()
    const circling = Array.from(
        { length: 200 },
        (_, s) => -230 + 50 * Math.sin(s / 4),
    )
    const sounds = [...circling, -10, 10, -10, 10, -500, -150].flatMap(
        (northM, clockS) =>
            watch
                .update(stateAt(offset(northM), 1500, { clockS }))
                .filter(alert => alert.sounds),
    )
    expect(sounds.map(({ level, began }) => [level, began])).toEqual([
        ['near', true],
        ['inside', false],
        ['near', true],
    ])
})

it('does not sound again after a gap in the fixes', () => {
    const watch = watchOf()
    watch.update(stateAt(MIDDLE, 1500))
    expect(watch.update(stateAt(null, 1500))).toEqual([])
    expect(watch.update(stateAt(MIDDLE, 1500))).toMatchObject([
        { sounds: false },
    ])
})

it('keeps an acknowledged airspace quiet for a while, unless it is entered', () => {
    const watch = watchOf()
    const at = (northM: number, clockS: number) =>
        watch.update(stateAt(offset(northM), 1500, { clockS }))
    watch.acknowledge(at(-100, 0)[0], 0)
    expect(at(-50, 1)).toEqual([])
    const [entered] = at(50, 2)
    expect(entered).toMatchObject({ level: 'inside', sounds: true })
    watch.acknowledge(entered, 2)
    expect(at(50, ACKNOWLEDGED_S + 1)).toEqual([])
    expect(at(50, ACKNOWLEDGED_S + 2)).toHaveLength(1)
})

it.each([
    ['a little way out', [-30]],
    ['just outside for a while', Array(12).fill(-5)],
    ['far away', [-150, -600, -150]],
])(
    'alerts on entering an acknowledged airspace again from %s',
    (_, outside) => {
        const watch = watchOf()
        let clockS = 0
        const at = (northM: number) =>
            watch.update(stateAt(offset(northM), 1500, { clockS: clockS++ }))
        watch.acknowledge(at(50)[0], 0)
        expect([-5, 5, ...outside].flatMap(at)).toEqual([])
        expect(at(5)).toMatchObject([
            { level: 'inside', sounds: true, rises: true },
        ])
    },
)

it('sounds again where the pilot may have entered, and tells when the level rises', () => {
    const watch = watchOf(
        { floorM: 0, ceilingM: 300, ceilingRef: 'AGL' },
        flatGround(2000, false),
    )
    const news = [
        [-150, 2500],
        [-50, 2500],
        [50, 2500],
        [60, 1850],
        [70, 1700],
    ].map(([northM, altitudeM], clockS) => {
        const [{ level, rises, sounds }] = watch.update(
            stateAt(offset(northM), altitudeM, { clockS }),
        )
        return [level, rises, sounds]
    })
    expect(news).toEqual([
        ['possible', true, true],
        ['possible', false, false],
        ['possible', false, true],
        ['near', true, false],
        ['inside', true, true],
    ])
})

it('keeps an acknowledged doubt quiet for its whole approach, until it is sure or the pilot comes back', () => {
    const watch = watchOf(
        { floorM: 0, ceilingM: 300, ceilingRef: 'AGL' },
        flatGround(2000, false),
    )
    let clockS = 0
    const after = (seconds: number, northM: number, altitudeM: number) =>
        watch.update(
            stateAt(offset(northM), altitudeM, { clockS: (clockS += seconds) }),
        )
    watch.acknowledge(after(0, 500, 2500)[0], clockS)
    expect(after(3 * ACKNOWLEDGED_S, 500, 2500)).toEqual([])
    expect(after(1, 500, 1850)).toMatchObject([{ level: 'near' }])
    expect(after(1, 500, 1700)).toMatchObject([
        { level: 'inside', sounds: true },
    ])

    watch.acknowledge(after(1, 500, 2500)[0], clockS)
    expect(after(1, -3000, 2500)).toEqual([])
    expect(after(1, 500, 2500)).toMatchObject([
        { level: 'possible', sounds: true },
    ])
})

it('is never sure of what the true ground does not bear out, and never silent where it alerts', () =>
    fc.assert(
        fc.property(
            fc.integer({ min: 1500, max: 2500 }),
            fc.integer({ min: 0, max: 2500 }),
            fc.constantFrom(0, 300, 900),
            fc.constantFrom(1000, 1500),
            (groundM, heightM, floorM, ceilingM) => {
                const [truth, told] = [
                    flatGround(groundM),
                    flatGround(2000, false),
                ].map(
                    ground =>
                        watchOf(
                            {
                                floorM,
                                floorRef: 'AGL',
                                ceilingM,
                                ceilingRef: 'AGL',
                            },
                            ground,
                        ).update(stateAt(MIDDLE, groundM + heightM))[0]?.level,
                )
                expect(
                    {
                        inside: ['inside', 'near', 'possible'],
                        near: ['near', 'possible'],
                        none: ['possible', undefined],
                    }[truth === 'inside' || truth === 'near' ? truth : 'none'],
                ).toContain(told)
            },
        ),
        { seed: 3, numRuns: 300 },
    ))

it('points to the nearest edge, from outside and from within', () => {
    const edgeFrom = (northM: number) =>
        watchOf().update(stateAt(offset(northM, 300), 1500))[0].edge!
    expect(edgeFrom(-150).distanceM).toBeCloseTo(150, 0)
    expect(Math.cos((edgeFrom(-150).bearingDeg * Math.PI) / 180)).toBeCloseTo(1)
    expect(edgeFrom(1000).distanceM).toBeCloseTo(700, 0)
    expect(edgeFrom(1000).bearingDeg).toBeCloseTo(90, 0)
})

it('is silent in a gliding sector, in a zone that is off, and outside the stated times', () => {
    const count = (watch: AirspaceWatch, t: number | null = 0) =>
        watch.update(stateAt(MIDDLE, 1500, { t })).length
    expect(count(watchOf({ class: 'GSEC' }))).toBe(0)

    const [off, namesake] = [1000, 1200].map(floorM =>
        airspaceFactory.build({
            name: 'Twin',
            floorM,
            floorText: `${floorM}m`,
        }),
    )
    const twins = new AirspaceWatch(
        flatGround(0),
        finishJob(indexAirspaces([off, namesake])),
    )
    twins.zonesOff = [zoneKey(off)]
    expect(twins.update(stateAt(MIDDLE, 1500))).toMatchObject([
        { airspace: namesake },
    ])

    const noon = Date.UTC(2026, 6, 1, 12)
    const timed = watchOf({
        activeTimes: [
            { fromT: noon + 10, toT: noon + 20 },
            { fromT: noon + 40, toT: null },
        ],
    })
    expect([9, 10, 20, 21, 1e12].map(t => count(timed, noon + t))).toEqual([
        0, 1, 1, 0, 1,
    ])
    // With no time, and with a log that has no date.
    expect([null, 43_200_000].map(t => count(timed, t))).toEqual([1, 1])
})

it('ignores a class that is switched off', () => {
    const watch = watchOf()
    watch.hiddenClasses = ['D']
    expect(watch.update(stateAt(MIDDLE, 1500))).toEqual([])
})

it('cuts a line where it passes through each arm of an airspace', () => {
    const polygon = [
        vertex(0, -500),
        vertex(3000, -500),
        vertex(3000, 500),
        vertex(2000, 500),
        vertex(2000, -200),
        vertex(1000, -200),
        vertex(1000, 500),
        vertex(0, 500),
    ]
    const cuts = finishJob(
        airspacesAlong(indexOf({ polygon }), offset(500), offset(5000)),
    )
    expect(
        cuts.map(({ fromM, toM }) => [Math.round(fromM), Math.round(toM)]),
    ).toEqual([
        [0, 500],
        [1500, 2500],
    ])
})

const skyOf = (airspace: Partial<Airspace>, ground = flatGround(500)): Sky => ({
    index: indexOf(airspace),
    rules: { hiddenClasses: [], zonesOff: [] },
    ground,
    t: 0,
    pressureOffsetM: 80,
})

it('lays an AGL floor along the ground in a side view, at its lowest where the ground is unsure', () => {
    const limits = { floorRef: 'AGL', ceilingRef: 'FL' } as const
    const slabOver = (ground: GroundSource) =>
        finishJob(
            airspaceSlabs(skyOf(limits, ground), offset(-1000), 0, 5000),
        )[0]
    const { floorsM, ceilingsM, isRough } = slabOver({
        groundAt: (lat, lon) =>
            flatGround(lat > MIDDLE.lat ? 1500 : 500).groundAt(lat, lon),
    })
    expect([floorsM[0], floorsM.at(-1), ceilingsM[0], isRough]).toEqual([
        1500,
        2500,
        2080,
        false,
    ])
    const rough = slabOver(flatGround(700, false))
    expect([rough.floorsM[0], rough.isRough]).toEqual([1200, true])
})

it('tells the height to the airspace above, and the distance to the one ahead', () => {
    const above = (
        altitudeM: number,
        limits: Partial<Airspace> = {},
        ground = flatGround(500),
    ) =>
        finishJob(
            airspaceAbove(skyOf(limits, ground), { ...MIDDLE, altitudeM }),
        )
    expect(above(700)).toMatchObject({ gapM: 300, isRough: false })
    expect(above(700, { floorRef: 'FL' })).toMatchObject({ gapM: 380 })
    expect(
        above(1200, { floorRef: 'AGL' }, flatGround(500, false)),
    ).toMatchObject({ gapM: 0, isRough: true })
    expect([above(1500), above(2500)]).toEqual([null, null])

    const ahead = (altitudeM: number) =>
        finishJob(
            airspaceOnLeg(skyOf({}), {
                from: { ...offset(-3000), altitudeM },
                bearingDeg: 0,
                lengthM: 10_000,
                ratio: Infinity,
            }),
        )?.gapM
    expect([900, 1500, 2100].map(ahead)).toEqual([
        undefined,
        expect.closeTo(3000, 0),
        undefined,
    ])
})

it('charts only what is in the window, with a label inside the border', () => {
    const index = finishJob(
        indexAirspaces([
            airspaceFactory.build({ name: 'Here' }),
            airspaceFactory.build({ polygon: square({ lat: 47, lon: 7 }) }),
        ]),
    )
    const window = {
        bounds: boundsAround(offset(-300), 2000),
        metresPerPoint: 5,
    }
    const [charted, ...others] = finishJob(chartAirspaces(index, window, []))
    expect([charted.airspace.name, charted.ring.length, others]).toEqual([
        'Here',
        4,
        [],
    ])
    expect(charted.labelAt!.lat).toBeGreaterThan(ORIGIN.lat)
    expect(finishJob(chartAirspaces(index, window, ['D']))).toEqual([])
})

it('gives no alert high over the airspace while the only height is missing for up to 10 s', () => {
    const watch = watchOf()
    const alertsAt = (clockS: number, altitudeM: number | null) =>
        watch.update({ ...stateAt(MIDDLE, altitudeM), clockS }).length
    expect([alertsAt(0, 3000), alertsAt(10, null), alertsAt(11, null)]).toEqual(
        [0, 0, 1],
    )
})
