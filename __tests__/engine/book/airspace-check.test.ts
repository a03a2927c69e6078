import type { Airspace } from '@vario/types/aero'
import type { Track } from '@vario/types/flight'
import { finishJob } from '@vario/engine/job'
import { indexAirspaces } from '@vario/engine/airspace/airspace-index'
import { AirspaceCheck, heightsOfLog } from '@vario/engine/book/airspace-check'
import {
    LEGS_START_T,
    profileOf,
    trackOfLegs,
} from '../../../fixtures/profiles'
import { airspaceFactory, flatGround, offset } from '../../../fixtures/aero'

/** Eastwards at 10 m/s, rising from 1000 to 1200 m: over the 2 km square from 100 s to 300 s. */
const crossing = (northM = 1000) =>
    trackOfLegs([{ seconds: 400, climbMs: 0.5 }], offset(northM, -2000))

const check = (
    zone: Partial<Airspace>,
    track: Track = crossing(),
    ground = flatGround(500),
) => {
    const profile = profileOf(track)
    const checking = new AirspaceCheck(
        profile,
        finishJob(heightsOfLog(track, profile)),
        ground,
        finishJob(indexAirspaces([airspaceFactory.build(zone)])),
        ['G'],
    )
    finishJob(checking.follow(0, profile.t.length))
    return checking.encounters
}
const about = (value: number) => expect.closeTo(value, -0.7)

it('tells when an airspace was entered, for how long and how deep', () => {
    expect(check({ floorM: 1100 })).toMatchObject([
        {
            verdict: 'inside',
            from: about(80),
            to: about(320),
            span: { from: about(200), to: about(300), seconds: about(100) },
            worst: about(295),
            depth: { past: 'floor', metres: about(47) },
        },
    ])
    expect(check({ floorM: 0 }, crossing(150))).toMatchObject([
        { depth: { past: 'edge', metres: about(150) } },
    ])
})

it('gives the closest point of a near miss, and nothing beyond the margins', () => {
    expect(check({}, crossing(-120))).toMatchObject([
        { verdict: 'near', depth: null, alert: { sidewaysM: about(120) } },
    ])
    expect(check({ floorM: 1200 })).toMatchObject([
        { verdict: 'near', alert: { verticalM: about(50) } },
    ])
    expect(check({}, crossing(-220))).toEqual([])
    expect(check({ floorM: 1270 })).toEqual([])
})

it('measures a flight level by pressure', () =>
    // The barometer reads 80 m low.
    expect(check({ floorM: 1100, floorRef: 'FL' })).toMatchObject([
        { verdict: 'near', alert: { verticalM: about(30) } },
    ]))

it('has the doubts that the alert has in flight', () => {
    const without = (column: 'baroAltM' | 'gnssAltM') => ({
        ...crossing(),
        [column]: crossing()[column].fill(NaN),
    })
    const doubtful = (cause: string) => [
        { verdict: 'possiblyInside', depth: null, alert: { doubt: { cause } } },
    ]
    const overGround = { floorM: 0, ceilingM: 300, ceilingRef: 'AGL' } as const
    expect(check(overGround)).toEqual([])
    expect(
        check(overGround, crossing(150), flatGround(500, false))[0].alert.edge
            ?.distanceM,
    ).toBeCloseTo(150, -1.3)
    expect(check(overGround, crossing(), flatGround(500, false))).toMatchObject(
        doubtful('coarse'),
    )
    expect(check({ floorRef: 'FL' }, without('baroAltM'))).toMatchObject(
        doubtful('barometer'),
    )
    expect(check({}, without('gnssAltM'))).toMatchObject(doubtful('altitude'))
})

it('leaves out a class that is switched off, and a zone that was not active that day', () => {
    expect(check({ class: 'G' })).toEqual([])
    expect(
        check({ activeTimes: [{ fromT: null, toT: LEGS_START_T }] }),
    ).toEqual([])
})

it('lists a return as an encounter of its own', () => {
    const track = trackOfLegs(
        [
            { seconds: 100, climbMs: 3, circling: true },
            { seconds: 200, climbMs: -1.5, circling: true },
            { seconds: 100, climbMs: 3, circling: true },
        ],
        offset(1000),
    )
    expect(check({ floorM: 1250 }, track).map(each => each.verdict)).toEqual([
        'inside',
        'inside',
    ])
})
