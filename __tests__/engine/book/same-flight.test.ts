import type { FlightProfile } from '@vario/types/analysis'
import { finishJob } from '@vario/engine/job'
import { namesConflict } from '@vario/engine/book/pilot-names'
import { readFileSync } from 'node:fs'
import { readIgc } from '@vario/formats/igc/read'
import { shifted } from '@vario/engine/geo/local-plane'
import {
    TWO_THERMALS,
    profileOf,
    trackOfLegs,
} from '../../../fixtures/profiles'
import { describeWithData, sharedData } from '../../support/shared-data'
import {
    isSameFlight,
    overlapsAmong,
    trailOf,
} from '@vario/engine/book/same-flight'

const isSame = (a: FlightProfile, b: FlightProfile) => {
    const [one, other] = [a, b].map(each => finishJob(trailOf(each)))
    const verdict = finishJob(isSameFlight(one, other))
    expect(finishJob(isSameFlight(other, one))).toBe(verdict)
    return verdict
}
const only = (profile: FlightProfile, keep: (i: number) => boolean) =>
    Object.fromEntries(
        Object.entries(profile).map(([name, column]) => [
            name,
            column.filter((_: number, i: number) => keep(i)),
        ]),
    ) as unknown as FlightProfile
const later = (profile: FlightProfile, seconds: number) => ({
    ...profile,
    t: profile.t.map(t => t + 1000 * seconds),
})
const beside = (profile: FlightProfile, northM: (i: number) => number) => ({
    ...profile,
    lat: profile.lat.map(
        (lat, i) => shifted({ lat, lon: 0 }, 0, northM(i)).lat,
    ),
})

const flight = profileOf(trackOfLegs(TWO_THERMALS, undefined, 3))

describe('one harness', () => {
    it.each<[string, FlightProfile]>([
        ['a copy cut short', only(flight, i => i < 100)],
        ['a copy of the middle', only(flight, i => i > 400 && i < 700)],
        ['a fix every 20 s', only(flight, i => i % 20 === 7)],
        ['a clock 2 s out', later(flight, 2)],
        ['a wandering receiver', beside(flight, i => 12 * Math.sin(i / 40))],
        [
            'a receiver lost for a while',
            beside(flight, i => (i < 150 ? 300 : 0)),
        ],
        ['another datum', { ...flight, altM: flight.altM.map(m => m + 50) }],
        ['no heights', { ...flight, altM: flight.altM.map(() => NaN) }],
    ])('%s is the same flight', (_, other) =>
        expect(isSame(flight, other)).toBe(true),
    )

    it('is found in two sparse logs', () =>
        expect(
            isSame(
                only(flight, i => i % 10 === 0),
                only(flight, i => i % 15 === 4),
            ),
        ).toBe(true))
})

describe('a gaggle', () => {
    it.each<[string, FlightProfile]>([
        ['5 s behind on the same line', later(flight, 5)],
        ['across the thermal', later(flight, 10)],
        ['a circle behind', later(flight, 20)],
        ['35 m to the side', beside(flight, () => 35)],
        [
            'together for half of the way',
            beside(flight, i => (i < 500 ? 0 : 200)),
        ],
        [
            'climbing better',
            { ...flight, altM: flight.altM.map((m, i) => m + i / 5) },
        ],
    ])('a pilot %s is another flight', (_, other) =>
        expect(isSame(flight, other)).toBe(false),
    )

    it('does not join two logs that only touch', () =>
        expect(
            isSame(
                only(flight, i => i < 540),
                only(flight, i => i > 480),
            ),
        ).toBe(false))
})

describeWithData('a real pair of instruments', () => {
    it('is joined, but not one of them 6 s behind', () => {
        const [omni, maxx] = [
            'pair_naviter_omni_wind',
            'pair_xctracer_maxx2',
        ].map(name =>
            profileOf(
                finishJob(
                    readIgc(readFileSync(sharedData('igc', `${name}.igc`))),
                ).track,
            ),
        )
        expect(isSame(omni, maxx)).toBe(true)
        expect(
            isSame(
                omni,
                only(maxx, i => i % 8 === 0),
            ),
        ).toBe(true)
        expect([-6, 6].map(s => isSame(omni, later(maxx, s)))).toEqual([
            false,
            false,
        ])
    })
})

it('finds the logs that share time', () => {
    const logs = ['15', '23', '48', '89']
    const overlaps = overlapsAmong(logs, ([startedAt, endedAt]) => ({
        startedAt,
        endedAt,
    }))
    expect(Object.fromEntries(overlaps)).toEqual({
        15: ['23', '48'],
        23: ['15'],
        48: ['15'],
    })
})

it.each([
    ['Anna Müller', 'MUELLER, Anna', false],
    ['Anna Müller', 'A. Muller', false],
    ['Anna Müller', 'anna', false],
    ['Anna Müller', 'annamuller', false],
    ['Anna Maria Müller', 'Anna Müller', false],
    ['Андрей', 'Andrey', false],
    ['Anna Müller', '', false],
    ['Anna Müller', 'Pilot name', false],
    ['Anna Müller', 'Anna Meier', true],
    ['Anna Müller', 'Ben Müller', true],
    ['Pilot A', 'Pilot B', true],
])('"%s" and "%s" are two pilots: %s', (one, other, conflict) => {
    expect(namesConflict(one, other)).toBe(conflict)
    expect(namesConflict(other, one)).toBe(conflict)
})
