import { GRAVITY } from '@vario/engine/geo/atmosphere'
import { Random } from '@vario/engine/simulator/random'
import fc from 'fast-check'
import {
    ATTITUDE_KINDS,
    AttitudeFilter,
} from '@vario/engine/simulator/physical/attitude-filter'
import {
    AT_TRIM,
    drawProgramme,
} from '@vario/engine/simulator/physical/programme'
import { Glider, STEP_S } from '@vario/engine/simulator/physical/glider'
import { Rotation, vector } from '@vario/engine/geo/rotation'

it('turns a vector there and back, and finds a small turn again', () => {
    const part = fc.double({ min: -1, max: 1, noNaN: true })
    const three = fc.tuple(part, part, part)
    fc.assert(
        fc.property(three, three, ([a, b, c], [x, y, z]) => {
            const before = new Rotation().turn(3 * a, 3 * b, 3 * c)
            const earth = before.toEarth(x, y, z, vector())
            const turn = new Rotation()
                .copy(before)
                .turn(x / 100, y / 100, z / 100)
                .since(before)
            const close = {
                x: expect.closeTo(x, 3),
                y: expect.closeTo(y, 3),
                z: expect.closeTo(z, 3),
            }
            expect(before.toBody(earth.x, earth.y, earth.z, vector())).toEqual(
                close,
            )
            expect(vector(100 * turn.x, 100 * turn.y, 100 * turn.z)).toEqual(
                close,
            )
        }),
        { seed: 1 },
    )
    expect(
        new Rotation().turn(0, 0, Math.PI / 2).toEarth(1, 0, 0, vector()).y,
    ).toBeCloseTo(1)
})

it.each([1, 2])(
    'flies as a paraglider does: sink in a glide, lift in a thermal, about 3 g in the spiral (seed %d)',
    seed => {
        const random = new Random(seed)
        const programme = drawProgramme(random)
        const glider = new Glider(random, 15)
        let timeS = 0
        const legs = programme.map(({ durationS, at }) => {
            const fromM = glider.heightM
            for (let inS = 0; inS < durationS; inS += STEP_S)
                glider.step((timeS += STEP_S), { ...AT_TRIM, ...at(inS) })
            const { x, y, z } = glider.force
            return {
                climbMs: (glider.heightM - fromM) / durationS,
                lastG: Math.hypot(x, y, z) / GRAVITY,
            }
        })
        const [, glide, thermal] = legs
        const spiral = legs[legs.length - 3]
        expect(glide.climbMs).toBeCloseTo(-1.3, 0)
        expect(thermal.climbMs).toBeGreaterThan(0)
        expect(spiral.climbMs).toBeLessThan(-6)
        expect(Math.abs(spiral.lastG - 3)).toBeLessThan(0.8)
    },
)

it.each(ATTITUDE_KINDS)(
    'a %s attitude filter leans towards a lasting force',
    kind => {
        const filter = new AttitudeFilter(kind, 5)
        const lean = (steps: number): number => {
            for (let step = 0; step < steps; step++)
                filter.update(vector(1.5, 0, 9.7), vector(), STEP_S)
            return filter.attitude.toBody(0, 0, 1, vector()).x
        }
        expect(lean(100)).toBeLessThan(0.04)
        expect(lean(3000)).toBeCloseTo(0.15, 1.5)
    },
)
