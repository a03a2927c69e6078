import { distanceM } from '@vario/engine/geo/sphere'
import fc from 'fast-check'
import { finishJob } from '@vario/engine/job'
import { scoreFlight } from '@vario/engine/scoring/solve'
import { FFVL, XCONTEST } from '@vario/engine/scoring/rules'
import { drawTrack, pointsOf } from '../../../fixtures/scoring/drawn-tracks'
import { measurePlan, sectorsFor } from '@vario/engine/scoring/plan'

const metres = fc.integer({ min: -60_000, max: 60_000 })
const triangles = fc
    .array(fc.tuple(metres, metres), { minLength: 3, maxLength: 3 })
    .map(corners => drawTrack([...corners, corners[0]]))
    .filter(track => {
        const points = pointsOf(track)
        return [0, 1, 2].every(
            at => distanceM(points[at], points[at + 1]) > 500,
        )
    })

it.each([XCONTEST, FFVL])(
    'a plan has the points that $name gives for flying it',
    rules => {
        fc.assert(
            fc.property(triangles, track => {
                const plan = measurePlan(pointsOf(track).slice(0, 3), rules)
                expect(finishJob(scoreFlight(track, rules))).toMatchObject({
                    points: expect.closeTo(plan!.points, 3),
                    triangleType: plan!.isFai ? 'fai' : 'flat',
                })
            }),
            { seed: 16 },
        )
    },
)

it("draws each turnpoint's sector on its own side, where it makes the plan FAI", () => {
    fc.assert(
        fc.property(triangles, fc.nat(2), (track, moved) => {
            const turnpoints = pointsOf(track).slice(0, 3)
            const [ring] = sectorsFor(turnpoints, moved)
            const [one, other] = sectorsFor(
                turnpoints.filter((_, at) => at !== moved),
                2,
            )
            const away = (outline: typeof ring) =>
                distanceM(outline[0], turnpoints[moved])
            expect(away(ring)).toBeCloseTo(Math.min(away(one), away(other)), 3)

            const mean = (axis: 'lat' | 'lon') =>
                ring.reduce((sum, corner) => sum + corner[axis], 0) /
                ring.length
            turnpoints[moved] = { lat: mean('lat'), lon: mean('lon'), t: 0 }
            expect(measurePlan(turnpoints, XCONTEST)?.isFai).toBe(true)
        }),
        { seed: 16 },
    )
})

it('has no figures and no sectors for turnpoints on one spot', () => {
    const spot = Array(3).fill({ lat: 46, lon: 8 })
    expect([measurePlan(spot, XCONTEST), sectorsFor(spot, 0)]).toEqual([
        null,
        [],
    ])
})
