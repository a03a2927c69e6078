import { FFVL } from '@vario/engine/scoring/rules'
import { bruteForce } from './brute-force'
import { describeWithData } from '../../support/shared-data'
import { distanceM } from '@vario/engine/geo/sphere'
import fc from 'fast-check'
import { finishJob } from '@vario/engine/job'
import { peerFfvlPoints } from '../../../fixtures/scoring/peer'
import { wanderings } from './wanderings'
import {
    FIGURES,
    expectedScores,
    fixesOf,
} from '../../../fixtures/scoring/corpus'
import type { FixColumns, RuleSet } from '@vario/types/score'
import {
    TIE_FIGURES,
    drawFigure,
    drawTrack,
    glides,
} from '../../../fixtures/scoring/drawn-tracks'
import { estimateScore, scoreFlight } from '@vario/engine/scoring/solve'

const scored = (fixes: FixColumns, rules?: RuleSet) =>
    finishJob(scoreFlight(fixes, rules))

/** Each figure to 5 cm. */
const near = (figures: Record<string, number>) =>
    Object.fromEntries(
        Object.entries(figures).map(([name, km]) => [
            name,
            expect.closeTo(km, 4),
        ]),
    )

describe('scoreFlight', () => {
    it('agrees with brute force, from a meadow to a continent', () => {
        fc.assert(
            fc.property(wanderings(70, [10, 300, 20_000, 900_000]), fixes => {
                expect(scored(fixes)).toMatchObject(near(bruteForce(fixes)))
            }),
            { seed: 5, numRuns: 600 },
        )
    })

    it("agrees with brute force under FFVL's rules, either side of their 3 km and 60 km", () => {
        fc.assert(
            fc.property(wanderings(70, [100, 1500, 6000, 20_000]), fixes => {
                expect(scored(fixes, FFVL)).toMatchObject(
                    near(bruteForce(fixes, 'ffvl')),
                )
            }),
            { seed: 5, numRuns: 600 },
        )
    })

    it.each([
        { sideM: 10_000, gapM: 2990, points: 42 },
        { sideM: 30_000, gapM: 2990, points: 126 },
        { sideM: 30_000, gapM: 4000, points: 120.4 },
    ])(
        'gives $points FFVL points for three sides of $sideM m with a gap of $gapM m',
        ({ sideM, gapM, points }) => {
            const { t, lat, lon } = drawTrack([
                [0, 0],
                [sideM, 0],
                [sideM / 2, sideM * 0.866],
                [gapM / 2, gapM * 0.866],
            ])
            expect(scored({ t, lat, lon }, FFVL)).toMatchObject({
                rules: 'ffvl',
                best: 'faiTriangle',
                points: expect.closeTo(points, 1),
            })
        },
    )

    it('agrees with brute force on tracks of 0 to 3 fixes', () => {
        fc.assert(
            fc.property(wanderings(3, [300]), fixes => {
                expect(scored(fixes)).toMatchObject(near(bruteForce(fixes)))
            }),
            { seed: 5 },
        )
        expect(scored(drawTrack([]))).toMatchObject({
            best: null,
            triangleType: 'none',
            points: 0,
        })
    })

    it.each(Object.entries(TIE_FIGURES))(
        'agrees with brute force on %s',
        (_, figure) => {
            const short = drawFigure(figure, 330)
            expect(scored(short)).toMatchObject(near(bruteForce(short)))
        },
    )

    it('comes to an end on hours of like circles, with a triangle as good as any', () => {
        const figure = TIE_FIGURES['circles in a wind']
        const job = scoreFlight(drawFigure(figure, 7200))
        let step = job.next()
        for (let steps = 0; !step.done && steps < 45_000; steps++)
            step = job.next()
        const { freeTriangleKm, faiTriangleKm } = bruteForce(
            drawFigure(figure, 330),
        )
        expect(step.value).toMatchObject({
            freeTriangleKm: expect.closeTo(freeTriangleKm, 2),
            faiTriangleKm: expect.closeTo(faiTriangleKm, 2),
        })
    })

    it('takes no more than twenty times the steps for ten identical laps', () => {
        const lap = glides([
            [0, 0],
            [9000, 2000],
            [3000, 7000],
            [0, 0],
        ])
        const stepsFor = (laps: number): number =>
            [...scoreFlight(drawTrack(Array(laps).fill(lap).flat()))].length
        expect(stepsFor(10)).toBeLessThan(20 * stepsFor(1))
    })

    it('gives routes in flight order whose legs and gap add up, as plain data', () => {
        fc.assert(
            fc.property(wanderings(70, [300, 20_000]), fixes => {
                const score = scored(fixes)
                expect(JSON.parse(JSON.stringify(score))).toEqual(score)
                for (const route of Object.values(score.routes)) {
                    if (!route) continue
                    const { points, closing, legsKm } = route
                    const times = (
                        closing
                            ? [closing.start, ...points, closing.finish]
                            : points
                    ).map(({ t }) => t)
                    expect(times).toEqual([...times].sort((p, q) => p - q))
                    legsKm.forEach((km, at) =>
                        expect(km * 1000).toBeCloseTo(
                            distanceM(
                                points[at],
                                points[(at + 1) % points.length],
                            ),
                            2,
                        ),
                    )
                    const gapKm = closing
                        ? distanceM(closing.start, closing.finish) / 1000
                        : 0
                    expect(route.distanceKm).toBeCloseTo(
                        legsKm.reduce((sum, km) => sum + km) - gapKm,
                        5,
                    )
                }
            }),
            { seed: 5 },
        )
    })

    it('counts the FAI triangle where it is shorter than the free one but worth more', () => {
        const score = scored(
            drawTrack(
                glides([
                    [0, 0],
                    [10_000, 0],
                    [11_500, 2500],
                    [5000, 4000],
                    [0, 0],
                ]),
            ),
        )
        expect(score.freeTriangleKm).toBeGreaterThan(score.faiTriangleKm + 1)
        expect(score).toMatchObject({
            best: 'faiTriangle',
            triangleType: 'fai',
            triangleKm: score.faiTriangleKm,
        })
    })

    it('drops the extra decimals that some loggers add, as leagues do', () => {
        const plain = drawTrack([
            [0, 0],
            [500, 500],
        ])
        const fine = {
            ...plain,
            lat: [plain.lat[0], plain.lat[1] + 0.9 / 60_000],
        }
        expect(scored(fine)).toEqual(scored(plain))
    })
})

describeWithData('scoring real flights', () => {
    it.each(expectedScores())('is within a metre on $file', expected => {
        const fixes = fixesOf(expected.file)
        const score = scored(fixes)
        const estimate = finishJob(estimateScore(fixes))
        for (const figure of FIGURES) {
            expect(Math.abs(score[figure] - expected[figure])).toBeLessThan(
                0.001,
            )
            expect(estimate[figure]).toBeLessThan(score[figure] + 1e-4)
        }
        expect(estimate.threeTpKm).toBeGreaterThan(0.95 * score.threeTpKm)
    })

    it.each([
        'unknown_2003_20s.igc',
        'syride_navxl_sled.igc',
        'flytec_element.igc',
    ])("agrees with igc-xc-score under FFVL's rules on %s", file => {
        const { points } = scored(fixesOf(file), FFVL)
        expect(peerFfvlPoints(fixesOf(file), Infinity)).toEqual({
            least: expect.closeTo(points, 2),
            most: expect.closeTo(points, 2),
        })
    })

    it("matches XContest's own points on ten flights", () => {
        const published = expectedScores().flatMap(({ file }) => {
            const points = /xcontest-(\d+\.\d+)/.exec(file)?.[1]
            return points ? [{ file, points: Number(points) }] : []
        })
        expect(published).toHaveLength(10)
        for (const { file, points } of published)
            expect(
                Math.abs(scored(fixesOf(file)).points - points),
            ).toBeLessThan(0.02)
    })
})
