import { LiveScorer } from '@vario/engine/scoring/live-scorer'
import { describeWithData } from '../../support/shared-data'
import fc from 'fast-check'
import { finishJob } from '@vario/engine/job'
import { fixesOf } from '../../../fixtures/scoring/corpus'
import { fly } from '../../../fixtures/scoring/fly'
import { wanderings } from './wanderings'
import { FFVL, XCONTEST } from '@vario/engine/scoring/rules'
import { type LiveError, liveError } from '../../../fixtures/scoring/live-error'
import {
    TIE_FIGURES,
    drawFigure,
    drawTrack,
    glides,
} from '../../../fixtures/scoring/drawn-tracks'

const expectInBounds = ({ ofAllowance, excessM }: LiveError): void => {
    expect(ofAllowance).toBeLessThanOrEqual(1)
    // The exact solver calls a centimetre a tie.
    expect(excessM).toBeLessThan(0.02)
}

describe('LiveScorer', () => {
    it.each([XCONTEST, FFVL])(
        "stays just under $name's exact score at every update",
        rules => {
            fc.assert(
                fc.property(wanderings(150, [100, 1000, 20_000]), fixes =>
                    expectInBounds(liveError(fixes, 1, rules)),
                ),
                { seed: 5, numRuns: 80 },
            )
        },
    )

    it.each(Object.entries(TIE_FIGURES))(
        'keeps an update cheap after an hour of %s',
        (_, figure) => {
            const steps: number[] = []
            fly(drawFigure(figure, 4200), scorer =>
                steps.push([...scorer.update()].length),
            )
            const lastTenMinutes = steps.slice(-60)
            expect(
                lastTenMinutes.reduce((sum, each) => sum + each) / 60,
            ).toBeLessThan(70)
        },
    )

    it('scores a triangle that is flown after an hour of circling has used up all saved work', () => {
        const circles = Array.from({ length: 3600 }, (_, second) =>
            TIE_FIGURES['circles in a breeze'](second),
        )
        const onward = glides([
            circles[3599],
            [4000, 500],
            [2000, 3500],
            [0, 0],
        ])
        expectInBounds(liveError(drawTrack([...circles, ...onward]), 460))
    })

    it('is due every 10 s', () => {
        const counts: number[] = []
        fly(
            drawTrack(
                glides([
                    [0, 0],
                    [350, 0],
                ]),
            ),
            (scorer, fixCount) => {
                counts.push(fixCount)
                finishJob(scorer.update())
            },
        )
        expect(counts).toEqual([1, 11, 21, 31])
    })

    it('goes on from the points of a resumed flight', () => {
        const { t, lat, lon } = drawTrack(
            glides([
                [0, 0],
                [4000, 0],
                [2000, 3464],
                [0, 0],
            ]),
        )
        const points = t.map((time, at) => ({
            t: time,
            lat: lat[at],
            lon: lon[at],
        }))
        const scorer = new LiveScorer(points.slice(0, 850))
        const resumed = finishJob(scorer.update())
        expect(resumed.score.openKm).toBeCloseTo(8.49, 1)
        expect(resumed.prospect).toMatchObject({
            isFai: true,
            perimeterKm: expect.closeTo(12, 1),
        })

        points.slice(850).forEach(point => scorer.add(point))
        expect(finishJob(scorer.update()).score).toMatchObject({
            triangleType: 'fai',
            triangleKm: expect.closeTo(12, 1),
        })
    })
})

describeWithData('LiveScorer on real flights', () => {
    it.each([
        'xctrack_flat_xcontest-8.01.igc',
        'flytec_element.igc',
        'unknown_2003_20s.igc',
        'oudie_n_china_wind.igc',
    ])('stays just under the exact score on %s', file =>
        expectInBounds(liveError(fixesOf(file), 12)),
    )
})
