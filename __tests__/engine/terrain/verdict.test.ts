import { BoxIndex } from '@vario/engine/geo/box-index'
import { DeskFlight } from '../../../fixtures/desk-flight'
import { GlideMeter } from '@vario/engine/terrain/held-glide'
import { WING_PRESETS } from '@vario/engine/terrain/wing'
import { findHazard } from '@vario/engine/terrain/hazards'
import { finishJob } from '@vario/engine/job'
import { indexAirspaces } from '@vario/engine/airspace/airspace-index'
import { indexObstacles } from '@vario/engine/obstacles/obstacle-index'
import { loadGeoid } from '@vario/engine/geo/geoid'
import { readFileSync } from 'node:fs'
import { readIgc } from '@vario/formats/igc/read'
import { trackFeed } from '@vario/engine/replay/track-feed'
import { travel } from '@vario/engine/geo/sphere'
import type { Airspace, Obstacle } from '@vario/types/aero'
import { type Conditions, judgeGlide } from '@vario/engine/terrain/verdict'
import { GlidePlanner, byPromise } from '@vario/engine/terrain/glide-planner'
import {
    airspaceFactory,
    obstacleFactory,
    offset,
    square,
    stateAt,
    vertex,
} from '../../../fixtures/aero'
import { describeWithData, sharedData } from '../../support/shared-data'
import { makeTile, storeOf } from '../../../fixtures/terrain'
import { realTile, storeAround } from '../../../fixtures/real-terrain'

const wing = WING_PRESETS.paraglider
const START = { lat: 45.5, lon: 6.5 }
const GOAL = offset(4000, 0, START)
const CALM = { dirDeg: 0, speedKmh: 0 }
const plain = storeOf(makeTile('N45E006', () => 500))
const from = (
    altitudeM: number,
    more: Partial<Conditions> = {},
): Conditions => ({
    pilot: { ...START, altitudeM },
    wing,
    wind: CALM,
    ...more,
})
const held = (ratio: number, speedKmh = 37, trackDeg = 10) => ({
    ratio,
    speedKmh,
    trackDeg,
})

it.each([
    ['in known calm', from(1200), 'clear', 'wind'],
    ['with no wind known', from(1200, { wind: null }), 'calmOnly', 'calm'],
    [
        'with no wind known, but height for a headwind',
        from(1700, { wind: null }),
        'clear',
        'calm',
    ],
    [
        'borne out by the glide flown',
        from(1200, { wind: null, held: held(8) }),
        'clear',
        'flown',
    ],
    [
        'flown well, but elsewhere',
        from(1200, { wind: null, held: held(8, 37, 60) }),
        'calmOnly',
        'calm',
    ],
    [
        'flown level, but slowly',
        from(1200, { wind: null, held: held(Infinity, 15) }),
        'short',
        'flown',
    ],
    [
        'flown short in a known wind',
        from(1200, { held: held(5) }),
        'short',
        'flown',
    ],
    [
        'flown better than the wing can',
        from(950, { held: held(20) }),
        'short',
        'wind',
    ],
])('judges a glide %s', (_, conditions, verdict, basis) =>
    expect(finishJob(judgeGlide(plain, conditions, GOAL))).toMatchObject({
        verdict,
        basis,
    }),
)

describe('the glide being held', () => {
    const fly = (
        seconds: number,
        sinkAt: (clockS: number) => number,
        trackAt = (_: number) => 0,
    ) => {
        const meter = new GlideMeter()
        let [at, altitudeM] = [START, 3000]
        return Array.from({ length: seconds }, (_, clockS) => {
            at = travel(at, trackAt(clockS), 10)
            altitudeM -= sinkAt(clockS)
            return meter.update(stateAt(at, altitudeM, { clockS }))?.ratio
        })
    }

    it('does not move with patches of sink, and follows sink that lasts', () => {
        const patchy = fly(600, clockS => (clockS % 70 >= 60 ? 4 : 1.25))
        expect(new Set(patchy.slice(30)).size).toBe(1)
        expect(patchy[30]).toBeCloseTo(8)
        expect(
            fly(300, clockS => (clockS > 200 ? 2.5 : 1.25))[299],
        ).toBeLessThan(4.5)
    })

    it('is unknown at first and in a thermal, but outlasts one turn', () => {
        const ratios = fly(
            220,
            () => 1.25,
            clockS => 18 * Math.max(0, clockS - 100),
        )
        expect(
            [20, 100, 125, 219].map(clockS => ratios[clockS] !== undefined),
        ).toEqual([false, true, true, false])
    })
})

describeWithData('a glide into a headwind before any circle', () => {
    it('is never clear, and says that it falls short within a minute', async () => {
        const store = await storeAround('N45E006', await realTile('N45E006'))
        const geoid = await loadGeoid()
        const { track } = finishJob(
            readIgc(
                readFileSync(sharedData('cases/airspace/headwind-glide.igc')),
            ),
        )
        const talloires = { lat: 45.8488, lon: 6.2139, elevM: 550 }
        const desk = new DeskFlight(geoid, store)
        const meter = new GlideMeter()
        const verdicts: string[] = []
        desk.computer.on('second', state => {
            const { position, altitudeM, wind } = state
            const conditions = position &&
                altitudeM && {
                    pilot: { ...position, altitudeM },
                    wing,
                    wind,
                    held: meter.update(state),
                }
            if (conditions)
                verdicts.push(
                    finishJob(judgeGlide(store, conditions, talloires)).verdict,
                )
        })
        desk.fly(trackFeed(track, geoid))
        expect(verdicts).not.toContain('clear')
        expect(new Set(verdicts.slice(60))).toEqual(new Set(['short']))
    })
})

describe('a plan', () => {
    const planner = (
        store = plain,
        airspaces: Airspace[] = [],
        obstacles: Obstacle[] = [],
    ) =>
        new GlidePlanner(store, legs =>
            findHazard(
                {
                    index: finishJob(indexAirspaces(airspaces)),
                    rules: { hiddenClasses: [], zonesOff: [] },
                    ground: store,
                    t: 0,
                    pressureOffsetM: 0,
                },
                obstacles.length > 0
                    ? finishJob(indexObstacles(obstacles))
                    : new BoxIndex(),
                legs,
            ),
        )
    const peak = storeOf(
        makeTile('N45E006', (column, row) =>
            Math.max(500, 2500 - 130 * Math.hypot(column - 600, row - 578)),
        ),
    )

    it('goes around a peak, arrives lower for it, and gives up when that is too far', () => {
        const around = finishJob(planner(peak).plan(from(1400), GOAL))
        expect(around).toMatchObject({ verdict: 'clear', blockedAtM: null })
        expect(around.legs.length).toBeGreaterThan(1)
        expect(around.legs.length).toBeLessThan(5)
        expect(around.distanceM).toBeGreaterThan(4200)
        expect(around.arrivalM).toBeCloseTo(900 - around.distanceM / 8)
        const blocked = finishJob(planner(peak).plan(from(1110), GOAL))
        expect(blocked).toMatchObject({ verdict: 'ridge', legs: [{}] })
        expect([blocked, around].sort(byPromise)[0]).toBe(around)
    })

    const zone = (limits: Partial<Airspace>) =>
        airspaceFactory.build({
            name: 'Zone',
            polygon: square(offset(1000, 0, START)),
            ...limits,
        })
    const cable = (topMslM: number) =>
        obstacleFactory.build({
            type: 'CABLE',
            topMslM,
            span: [vertex(2500, -900, START), vertex(2500, 900, START)],
        })

    it.each([
        ['a zone entered from the side', [zone({})], [], ['Zone', 1000]],
        [
            'a zone sunk into from above',
            [zone({ floorM: 0, ceilingM: 1250 })],
            [],
            ['Zone', 2000],
        ],
        [
            'a ceiling over the ground',
            [zone({ floorM: 0, ceilingM: 755, ceilingRef: 'AGL' })],
            [],
            ['Zone', 2000],
        ],
        ['a zone passed over', [zone({ floorM: 0, ceilingM: 1100 })], [], null],
        ['a zone passed under', [zone({ floorM: 1400 })], [], null],
        ['a gliding sector', [zone({ class: 'GSEC' })], [], null],
        ['a cable', [], [cable(1200)], ['CABLE', 2450]],
        ['a cable far below', [], [cable(1000)], null],
        ['the nearer of two', [zone({})], [cable(1200)], ['Zone', 1000]],
    ])('names %s rightly', (_, airspaces, obstacles, expected) => {
        const { hazard } = finishJob(
            planner(plain, airspaces, obstacles).plan(from(1500), GOAL),
        )
        expect(hazard && [hazard.name, hazard.atM]).toEqual(
            expected && [
                expected[0],
                expect.closeTo(Number(expected[1]), -2.1),
            ],
        )
    })
})
