import { ClosingGuide } from '@vario/engine/scoring/closing-guide'
import { LiveScorer } from '@vario/engine/scoring/live-scorer'
import { describeWithData } from '../../support/shared-data'
import { distanceM } from '@vario/engine/geo/sphere'
import fc from 'fast-check'
import { finishJob } from '@vario/engine/job'
import { fixesOf } from '../../../fixtures/scoring/corpus'
import { scoreFlight } from '@vario/engine/scoring/solve'
import {
    type DrawnTrack,
    type EastNorth,
    drawTrack,
    glides,
    pointsOf,
} from '../../../fixtures/scoring/drawn-tracks'
import { FFVL, XCONTEST } from '@vario/engine/scoring/rules'
import {
    type KeptPromise,
    flyOn,
    followFaiGuide,
} from '../../../fixtures/scoring/fai-promise'

const expectKept = ({ shown, flown }: Pick<KeptPromise, 'shown' | 'flown'>) =>
    expect(Math.abs(flown.points / shown.points - 1)).toBeLessThan(0.01)

const guideAfter = (track: DrawnTrack, rules = XCONTEST) => {
    const points = pointsOf(track)
    const { prospect } = finishJob(new LiveScorer(points, rules).update())
    const guide = new ClosingGuide()
    guide.aimAt(prospect)
    const { advice } = guide.follow(points[points.length - 1])!
    return { prospect: prospect!, advice }
}

describe('the way to an FAI triangle', () => {
    it.each([XCONTEST, FFVL])(
        "gives the shown points under $name's rules, whatever was flown",
        rules => {
            const km = fc.integer({ min: -6000, max: 6000 })
            let checked = 0
            fc.assert(
                fc.property(
                    fc.array(fc.tuple(km, km), { minLength: 3, maxLength: 5 }),
                    corners => {
                        const track = drawTrack(glides(corners))
                        const { faiTurn, closeAt } = guideAfter(
                            track,
                            rules,
                        ).prospect
                        if (!faiTurn) return
                        checked++
                        const whole = flyOn(track, Infinity, [
                            faiTurn.at,
                            closeAt,
                        ])
                        expectKept({
                            shown: faiTurn,
                            flown: finishJob(scoreFlight(whole, rules)),
                        })
                    },
                ),
                { seed: 16, numRuns: 30 },
            )
            expect(checked).toBeGreaterThan(10)
        },
    )

    it('leads from the end of one leg to the corner of its sector', () => {
        const track = drawTrack(
            glides([
                [0, 0],
                [0, 22_000],
            ]),
        )
        const { toFai } = guideAfter(track).advice
        // Legs of 44, 28 and 28 %: 14 km on, and 50 km around. The margin adds a little.
        expect(toFai?.toGoKm).toBeCloseTo(14.2, 0)
        expect(toFai?.points).toBeGreaterThanOrEqual(50 * 1.6)
    })

    it('is not shown for a triangle that is FAI already', () => {
        const corners: EastNorth[] = [
            [0, 0],
            [4000, 0],
            [2000, 3464],
        ]
        expect(guideAfter(drawTrack(glides(corners))).advice).toMatchObject({
            isFai: true,
            toFai: null,
        })
    })

    it('leaves no trace of the way flown in thought in the score', () => {
        const track = drawTrack(
            glides([
                [0, 0],
                [0, 9000],
            ]),
        )
        const scorer = new LiveScorer()
        let result
        for (const point of pointsOf(track)) {
            scorer.add(point)
            if (scorer.isDue) result = finishJob(scorer.update())
        }
        expect(result?.prospect?.faiTurn).toBeTruthy()
        expect(result?.score.threeTpKm).toBeCloseTo(9, 1)
        expect(result?.score.straightKm).toBeCloseTo(9, 1)
    })
})

describe("the way to close under FFVL's rules", () => {
    const around = (sideM: number) =>
        guideAfter(
            drawTrack(
                glides([
                    [0, 0],
                    [sideM, 0],
                    [sideM / 2, sideM * 0.866],
                ]),
            ),
            FFVL,
        ).advice.goals
    /** The triangle in the making may be 0.3 % short. */
    const goal = (radiusKm: number, toGoKm: number, points: number) => ({
        radiusKm: expect.closeTo(radiusKm, 1),
        toGoKm: expect.closeTo(toGoKm, 0),
        points: expect.closeTo(points, 0),
    })

    it('has one circle, of 3 km, for a triangle under 60 km', () =>
        expect(around(10_000)).toMatchObject([goal(3, 7, 42)]))

    it('has the 5 % circle before that for a longer one', () =>
        expect(around(30_000)).toMatchObject([
            goal(4.5, 25.5, 119.7),
            goal(3, 27, 126),
        ]))
})

describeWithData('the way to an FAI triangle on real flights', () => {
    it('is shown 2:34 into the flight that became 189.65 points, beside the way home', () => {
        const track = fixesOf('xctrack_fai_xcontest-189.65.igc')
        const count = track.t.findIndex(t => t >= track.t[0] + 154 * 60_000)
        const soFar = flyOn(track, count, [])
        const { prospect, advice } = guideAfter(soFar)
        expect(advice.isFai).toBe(false)
        expect(advice.next?.points).toBeCloseTo(85, 0)
        expect(advice.toFai?.toGoKm).toBeLessThan(6.5)

        const shown = prospect.faiTurn!
        const flown = finishJob(
            scoreFlight(flyOn(track, count, [shown.at, prospect.closeAt])),
        )
        expect(flown.best).toBe('faiTriangle')
        expectKept({ shown, flown })
        expect(shown.points).toBeGreaterThan(150)
        expect(distanceM(shown.at, prospect.closeAt)).toBeGreaterThan(20_000)
    })

    it.each([
        { file: 'flytec_element.igc', nth: 60, rules: XCONTEST },
        { file: 'xctrack_flat_ffvl-26.37.igc', nth: 90, rules: FFVL },
    ])('gives the shown points all along $file', ({ file, nth, rules }) => {
        const promises = followFaiGuide(fixesOf(file), nth, rules)
        expect(promises.length).toBeGreaterThan(2)
        promises.forEach(expectKept)
    })
})
