import fc from 'fast-check'
import { finishJob } from '@vario/engine/job'
import {
    type Leg,
    TWO_THERMALS,
    profileOf,
    trackOfLegs,
} from '../../../fixtures/profiles'
import {
    findGlides,
    findThermals,
    summarisePhases,
} from '@vario/engine/analysis/phases'

const phasesOf = (legs: readonly Leg[]) => {
    const profile = profileOf(trackOfLegs(legs))
    const thermals = finishJob(findThermals(profile))
    return { thermals, glides: finishJob(findGlides(profile, thermals)) }
}

describe('thermals and glides', () => {
    it('finds each with its gain, climb, distance and ratio', () => {
        const { thermals, glides } = phasesOf(TWO_THERMALS)
        expect(thermals).toMatchObject([
            { from: 120, to: 320, gainM: 400, meanClimbMs: 2, topM: 1280 },
            { from: 620, to: 820, gainM: 600, meanClimbMs: 3, topM: 1505 },
        ])
        expect(
            glides.map(each => [
                each.distanceKm.toFixed(2),
                each.ratio?.toFixed(1),
            ]),
        ).toEqual([
            ['1.20', '10.0'],
            ['3.00', '8.0'],
            ['2.00', '5.0'],
        ])
        expect(summarisePhases(thermals, glides)).toMatchObject({
            meanClimbMs: 2.5,
            meanRatio: expect.closeTo(6200 / 895, 2),
        })
    })

    it('keeps a thermal whole when the pilot falls out of the core', () => {
        const { thermals } = phasesOf([
            { seconds: 60, climbMs: 2, circling: true },
            { seconds: 15, climbMs: -1, circling: true },
            { seconds: 60, climbMs: 2, circling: true },
        ])
        expect(thermals).toMatchObject([{ gainM: 225, durationS: 135 }])
    })

    it('takes neither a bump for a thermal nor a spiral for a glide', () => {
        expect(
            phasesOf([
                { seconds: 20, climbMs: 1, circling: true },
                { seconds: 100, climbMs: -8, circling: true },
            ]),
        ).toEqual({ thermals: [], glides: [] })
    })

    it('takes a tow for neither thermal nor glide, and finds the thermal after it', () => {
        const { thermals, glides } = phasesOf([
            { seconds: 120, climbMs: 3 },
            { seconds: 100, climbMs: 2, circling: true },
            { seconds: 100, climbMs: -1 },
        ])
        expect(thermals).toMatchObject([{ gainM: expect.closeTo(200, -1.6) }])
        expect(glides).toMatchObject([{ from: 220 }])
    })

    it('takes a straight climb later in the flight for lift', () =>
        expect(
            phasesOf([
                { seconds: 30, climbMs: -1 },
                { seconds: 120, climbMs: 3 },
            ]).thermals,
        ).toMatchObject([{ gainM: 360 }]))

    it('gives no ratio where no height was lost', () => {
        expect(phasesOf([{ seconds: 200, climbMs: 0 }]).glides).toMatchObject([
            { ratio: null },
        ])
    })

    it('measures nothing across a gap', () => {
        const { thermals, glides } = phasesOf([
            { seconds: 100, climbMs: -1 },
            { seconds: 300, climbMs: 2, unlogged: true },
            { seconds: 100, climbMs: -1 },
        ])
        expect(thermals).toEqual([])
        expect(glides.map(each => each.ratio?.toFixed(0))).toEqual(['10', '10'])
    })

    it('never lets two phases overlap', () => {
        const leg = fc.record({
            seconds: fc.integer({ min: 5, max: 150 }),
            climbMs: fc.integer({ min: -4, max: 4 }),
            circling: fc.boolean(),
            unlogged: fc.constantFrom(false, false, false, true),
        })
        fc.assert(
            fc.property(fc.array(leg, { maxLength: 12 }), legs => {
                const { thermals, glides } = phasesOf(legs)
                const all = [...thermals, ...glides].sort(
                    (a, b) => a.from - b.from,
                )
                all.forEach((each, i) => {
                    expect(each.to).toBeGreaterThan(each.from)
                    expect(each.from).toBeGreaterThanOrEqual(
                        all[i - 1]?.to ?? 0,
                    )
                })
            }),
            { seed: 2, numRuns: 150 },
        )
    })
})
