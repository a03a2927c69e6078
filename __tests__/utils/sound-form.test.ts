import { CurvePlot } from '@vario/utils/curve-plot'
import { PRESETS } from '@vario/engine/tone/presets'
import fc from 'fast-check'
import { unitsFor } from '@vario/utils/units'
import {
    pointFields,
    soundFields,
    soundSchema,
    typedPoint,
} from '@vario/utils/sound-form'

const [classic] = PRESETS
const climbIn = (climb: 'm/s' | 'ft/min' | 'kt') =>
    unitsFor({ altitude: 'm', distance: 'km', speed: 'km/h', climb }).climb

test.each(['m/s', 'ft/min', 'kt'] as const)(
    'thresholds come back unchanged from a form in %s',
    unit => {
        const climb = climbIn(unit)
        for (let cms = -998; cms <= 1000; cms += 17) {
            const thresholds = {
                liftMs: cms / 100,
                preLiftMs: (cms - 1) / 100,
                sinkMs: -10,
            }
            const fields = soundFields(climb, { ...classic, ...thresholds })
            expect(soundSchema(climb, fields).parse(fields).thresholds).toEqual(
                thresholds,
            )
        }
    },
)

test.each([
    [{ preLiftMs: '0.1' }, 'Pre-lift must be below lift'],
    [{ sinkMs: '-0,2' }, 'Sink must be below pre-lift'],
    [{ liftMs: '' }, 'Lift is missing'],
    [{ sinkMs: '-20' }, 'Sink must be between -10 and 10'],
])('%j is refused', (typed, message) => {
    const climb = climbIn('m/s')
    const fields = soundFields(climb, classic)
    const { error } = soundSchema(climb, fields).safeParse({
        ...fields,
        thresholds: { ...fields.thresholds, ...typed },
    })
    expect(error?.issues.map(issue => issue.message)).toEqual([message])
})

test('any drag leaves a curve that the form accepts', () => {
    const climb = climbIn('m/s')
    const distance = fc.integer({ min: -600, max: 600 })
    const drag = fc.tuple(
        fc.nat(classic.points.length - 1),
        fc.constantFrom('freqHz', 'cycleMs', 'dutyPct'),
        distance,
        distance,
    )
    fc.assert(
        fc.property(fc.array(drag), drags => {
            let { points } = classic
            for (const [index, quantity, dx, dy] of drags) {
                points = new CurvePlot(points, quantity, 320).dragged(
                    index,
                    dx,
                    dy,
                )
                const fields = {
                    ...soundFields(climb, classic),
                    points,
                    selected: index,
                    point: pointFields(climb, points[index]),
                }
                expect(soundSchema(climb, fields).parse(fields).point).toEqual(
                    points[index],
                )
            }
        }),
        { seed: 9, numRuns: 40 },
    )
})

test.each([
    ['ft/min', 1, 400],
    ['kt', 100, 400],
] as const)(
    'what is typed in %s comes back as typed',
    (unit, divisor, count) => {
        const climb = climbIn(unit)
        const fields = soundFields(climb, classic)
        for (let step = 1; step <= count; step++) {
            fields.thresholds.liftMs = String(step / divisor)
            const { thresholds } = soundSchema(climb, fields).parse(fields)
            expect(
                soundFields(climb, { ...classic, ...thresholds }).thresholds,
            ).toEqual(fields.thresholds)
        }
    },
)

test('a valid edit of a point outlives an empty field beside it', () => {
    const climb = climbIn('m/s')
    const fields = soundFields(climb, classic)
    Object.assign(fields.point, { freqHz: '777', cycleMs: '' })
    expect(typedPoint(climb, fields)).toEqual({
        ...classic.points[fields.selected],
        freqHz: 777,
    })
})
