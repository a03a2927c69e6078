import { CompassPath } from '@vario/engine/scoring/compass-path'
import type { FixColumns } from '@vario/types/score'
import { FixSpace } from '@vario/engine/scoring/fix-space'
import { bruteForcePaths } from './brute-force'
import fc from 'fast-check'
import { finishJob } from '@vario/engine/job'
import { longestPaths } from '@vario/engine/scoring/longest-path'
import { wanderings } from './wanderings'
import { TIE_FIGURES, drawFigure } from '../../../fixtures/scoring/drawn-tracks'

const spaceOf = (fixes: FixColumns): FixSpace => {
    const space = new FixSpace(fixes)
    finishJob(space.catchUp())
    return space
}

describe('longestPaths', () => {
    it.each(['standing still', 'circles in a wind', 'two spots in turn'])(
        'is within half a metre of brute force in the crowd of %s',
        name => {
            const fixes = drawFigure(TIE_FIGURES[name], 1800)
            const { open, threeTp } = finishJob(longestPaths(spaceOf(fixes)))
            expect(bruteForcePaths(fixes)).toMatchObject({
                openKm: expect.closeTo(open.metres / 1000, 3),
                threeTpKm: expect.closeTo(threeTp.metres / 1000, 3),
            })
        },
    )

    it.each(Object.entries(TIE_FIGURES))(
        'takes under a step a fix for three hours of %s',
        (_, figure) => {
            const space = spaceOf(drawFigure(figure, 10_800))
            finishJob(longestPaths(space))
            expect(space.pace.steps).toBeLessThan(10_800)
        },
    )
})

describe('CompassPath', () => {
    it('falls short of brute force by no more than its share', () => {
        fc.assert(
            fc.property(
                wanderings(70, [10, 1000, 50_000]),
                fc.boolean(),
                fc.constantFrom(0.02, 0.001),
                (fixes, isFromTakeOff, share) => {
                    const space = spaceOf(fixes)
                    const compass = new CompassPath(space, isFromTakeOff, share)
                    finishJob(compass.add(0, space.count - 1))
                    const longestM =
                        1000 *
                        bruteForcePaths(fixes)[
                            isFromTakeOff ? 'openKm' : 'threeTpKm'
                        ]
                    expect(compass.path.metres).toBeLessThan(longestM + 0.01)
                    expect(compass.path.metres).toBeGreaterThan(
                        (1 - share) * longestM - 0.01,
                    )
                },
            ),
            { seed: 5, numRuns: 300 },
        )
    })
})
