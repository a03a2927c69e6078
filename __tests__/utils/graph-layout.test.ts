import { layOutGraphs } from '@vario/utils/graph-layout'
import { unitsFor } from '@vario/utils/units'
import {
    type Leg,
    TWO_THERMALS,
    profileOf,
    trackOfLegs,
} from '../../fixtures/profiles'

const units = unitsFor({
    altitude: 'ft',
    distance: 'mi',
    speed: 'mph',
    climb: 'ft/min',
})

const layoutOf = (legs: readonly Leg[], certain: (boolean | null)[] = []) => {
    const profile = profileOf(trackOfLegs(legs))
    const ground = certain.map((flag, i) => ({
        t: profile.t[i * 100],
        ground:
            flag === null
                ? null
                : { elevM: 500, resolutionM: 90, certain: flag },
    }))
    const range = [0, profile.t.length - 1] as const
    return {
        profile,
        ...layOutGraphs(
            profile,
            range,
            ground,
            { width: 360, height: 200 },
            units,
        ),
    }
}
const pieces = (path: string) => path.split('M').length - 1

describe('the graphs of a flight', () => {
    it("have round ticks in the pilot's unit", () => {
        const { ticks } = layoutOf(TWO_THERMALS)
        expect(
            ticks.altitude.map(({ value }) => units.altitude.number(value)),
        ).toEqual(['3000', '3500', '4000', '4500'])
        expect(
            ticks.climb.map(({ value }) => units.climb.number(value)),
        ).toEqual(['−500', '+500'])
    })

    it('hold the cursor inside the flight', () => {
        const { timeAt, xOf, profile } = layoutOf(TWO_THERMALS)
        expect(timeAt(xOf(profile.t[400]))).toBeCloseTo(profile.t[400], 0)
        expect([timeAt(-50), timeAt(900)]).toEqual([
            profile.t[0],
            profile.t[1020],
        ])
    })

    it('break the line at a gap', () => {
        const glide = { seconds: 100, climbMs: -1 }
        expect(
            pieces(
                layoutOf([glide, { ...glide, unlogged: true }, glide])
                    .altitudeLine,
            ),
        ).toBe(2)
    })

    it('keep coarse ground apart, and draw none where it is unknown', () => {
        const { ground } = layoutOf(TWO_THERMALS, [
            true,
            true,
            null,
            null,
            true,
            true,
            false,
            false,
        ])
        expect([pieces(ground.certain), pieces(ground.coarse)]).toEqual([2, 1])
        expect(ground.certain + ground.coarse).not.toContain('NaN')
    })

    it('never draw coarse ground above the pilot', () => {
        const profile = profileOf(trackOfLegs(TWO_THERMALS))
        const tooHigh = [0, 100].map(fix => ({
            t: profile.t[fix],
            ground: { elevM: 9000, resolutionM: 9000, certain: false },
        }))
        const { ground } = layOutGraphs(
            profile,
            [0, 100],
            tooHigh,
            { width: 360, height: 200 },
            units,
        )
        expect(ground.coarse + ground.coarseLine).toBe('')
    })
})
