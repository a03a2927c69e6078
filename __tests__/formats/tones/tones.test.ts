import { PRESETS } from '@vario/engine/tone/presets'
import type { TonePoint } from '@vario/types/sound'
import fc from 'fast-check'
import { mergeThresholds } from '@vario/formats/tones/imported'
import { pointAt } from '@vario/engine/tone/curve'
import { readFileSync } from 'node:fs'
import { readTones } from '@vario/formats/tones/read'
import { writeSkyDrop } from '@vario/formats/tones/skydrop'
import { writeXcTracer } from '@vario/formats/tones/xctracer'
import { describeWithData, sharedData } from '../../support/shared-data'

const [classic] = PRESETS
const read = (text: string) => readTones(Buffer.from(text))
const rows = (points: TonePoint[]) =>
    points.map(({ climbMs, freqHz, cycleMs, dutyPct }) => [
        climbMs,
        freqHz,
        cycleMs,
        dutyPct,
    ])

const CLEAN =
    'pilotName=A=B\nClimbToneOnThreshold=0.2\nSinkToneOnThreshold=-3\ntone=-2.5,300,500,100\ntone=1.5,700,400,50\n'

const curves = fc
    .uniqueArray(
        fc.record({
            climbMs: fc
                .integer({ min: -1000, max: 1000 })
                .map(value => value / 100),
            freqHz: fc.integer({ min: 100, max: 2000 }),
            cycleMs: fc.integer({ min: 10, max: 4000 }),
            dutyPct: fc.integer({ min: 0, max: 100 }),
        }),
        {
            minLength: 2,
            maxLength: 30,
            size: 'max',
            selector: point => point.climbMs,
        },
    )
    .map(points => ({
        ...classic,
        points: points.sort((a, b) => a.climbMs - b.climbMs),
    }))

describe('XC Tracer', () => {
    test.each<[string, Uint8Array | string]>([
        ['clean', CLEAN],
        ['CRLF and trailing spaces', CLEAN.replaceAll('\n', ' \r\n')],
        ['old Mac line ends', CLEAN.replaceAll('\n', '\r')],
        [
            'capitals and spaces',
            CLEAN.toUpperCase().replaceAll('=', ' = ').replaceAll(',', ', '),
        ],
        [
            'semicolons and decimal commas',
            CLEAN.replaceAll(',', ';').replaceAll('.', ','),
        ],
        [
            'a title, comments and empty lines',
            `My tones\n\n#tone=0,1,2,3\n${CLEAN.replaceAll('\n', ' # note\n\n')}`,
        ],
        ['lines in another order', CLEAN.split('\n').reverse().join('\n')],
        ['UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le')],
    ])('reads a file with %s', (_name, content) => {
        const file = readTones(Buffer.from(content))
        expect(file).toMatchObject({
            format: 'xctracer',
            liftMs: 0.2,
            sinkMs: -3,
            notes: [],
        })
        expect(rows(file.points)).toEqual([
            [-2.5, 300, 500, 100],
            [1.5, 700, 400, 50],
        ])
    })

    test('a repeated climb rate is a step', () => {
        const { points } = read(
            'tone=-10,200,100,100\ntone=-10,210,100,100\ntone=0,300,500,5\ntone=0,400,500,50\ntone=10,900,100,50\ntone=10,950,100,50',
        )
        expect(points.map(point => point.climbMs)).toEqual([
            -10, -9.99, -0.01, 0, 9.99, 10,
        ])
        expect(pointAt(points, 0).freqHz).toBe(400)
    })

    test('a value past its limit is brought within it, and that is said', () => {
        const file = read('tone=0,400,500,50\ntone=5,3000,200,50')
        expect(file.points[1].freqHz).toBe(2000)
        expect(file.notes).toEqual([
            'Line 2: the frequency of 3000 Hz became 2000 Hz',
        ])
    })

    test.each([
        ['', /No tones found/],
        ['AC D\nAN Some airspace', /No tones found/],
        ['\ntone=0,5,400,500,50', /Line 2: a tone has 4 values .* has 5/],
        ['tone=0,high,500,50', /Line 1: .*must be a number, not "high"/],
        [
            'tone=0,400,500,50\n"tone=1,500,400,50"',
            /Line 2: a tone is written as/,
        ],
        [
            'tone=50,400,500,50',
            /Line 1: the climb rate must be between -10 and 10/,
        ],
        [
            'SinkToneOnThreshold=low\ntone=0,400,500,50',
            /Line 1: the threshold must be a number/,
        ],
        ['tone=0,400,500,50\n'.repeat(65), /65 tones; the limit is 64/],
        ['{"freq":', /not valid JSON/],
        [`// mine\n${writeSkyDrop(classic)}`, /not valid JSON/],
        ['{"name":"x"}', /Not a SkyDrop audio profile: "freq" is missing/],
        [
            writeSkyDrop(classic).replace('"2 m/s":830,', ''),
            /"freq" at "2 m\/s" is missing/,
        ],
    ])('refusal %#', (text, message) =>
        expect(() => read(text)).toThrow(message),
    )

    test('an export has exactly 12 rising tones from −10 to +10, within the editor’s ranges', () => {
        fc.assert(
            fc.property(curves, rule => {
                const tones = [
                    ...writeXcTracer(rule).matchAll(
                        /^tone=(-?\d+\.\d\d),(\d+),(\d+),(\d+)\r$/gm,
                    ),
                ].map(match => match.slice(1).map(Number))
                expect(tones).toHaveLength(12)
                expect([tones[0][0], tones[11][0]]).toEqual([-10, 10])
                const accepted = tones.every(
                    ([climb, hz, ms, duty], index) =>
                        (index === 0 || climb > tones[index - 1][0]) &&
                        hz >= 200 &&
                        hz <= 2000 &&
                        ms >= 10 &&
                        ms <= 2000 &&
                        duty <= 100,
                )
                expect(accepted).toBe(true)
            }),
            { seed: 5 },
        )
    })

    test.each(PRESETS.map(preset => [preset.name, preset] as const))(
        '%s sounds the same in lift after either export',
        (_name, preset) => {
            expect(read(writeXcTracer(preset))).toMatchObject({
                liftMs: preset.liftMs,
                sinkMs: preset.sinkMs,
            })
            for (const write of [writeXcTracer, writeSkyDrop]) {
                const { points } = read(write(preset))
                for (let climbMs = 0; climbMs <= 10; climbMs += 0.3) {
                    const [got, wanted] = [
                        pointAt(points, climbMs),
                        pointAt(preset.points, climbMs),
                    ]
                    for (const key of ['freqHz', 'cycleMs', 'dutyPct'] as const)
                        expect(Math.abs(got[key] - wanted[key])).toBeLessThan(
                            1.1,
                        )
                }
            }
        },
    )

    test('imported thresholds always end up in order', () => {
        const threshold = fc.option(
            fc.integer({ min: -500, max: 500 }).map(value => value / 100),
        )
        fc.assert(
            fc.property(threshold, threshold, (liftMs, sinkMs) => {
                const merged = mergeThresholds(
                    { ...read(CLEAN), liftMs, sinkMs },
                    classic,
                )
                expect(
                    merged.sinkMs < merged.preLiftMs &&
                        merged.preLiftMs < merged.liftMs,
                ).toBe(true)
                if (liftMs !== null) expect(merged.liftMs).toBe(liftMs)
            }),
            { seed: 6, numRuns: 500 },
        )
    })
})

test('a SkyDrop export has 41 whole values within the editor’s range in each column', () => {
    fc.assert(
        fc.property(curves, rule => {
            const { freq, length, pause } = JSON.parse(writeSkyDrop(rule))
            for (const column of [freq, length, pause]) {
                const values = Object.values<number>(column)
                expect(values).toHaveLength(41)
                expect(
                    values.every(
                        value =>
                            Number.isInteger(value) &&
                            value >= 0 &&
                            value <= 2000,
                    ),
                ).toBe(true)
            }
        }),
        { seed: 7 },
    )
})

test('a damaged file gives a playable curve or a plain error', () => {
    const edits = fc.array(
        fc.tuple(
            fc.nat(),
            fc.constantFrom(...Buffer.from('019-.,;=#\n"{e\xff')),
        ),
        { maxLength: 6 },
    )
    fc.assert(
        fc.property(
            fc.constantFrom(writeXcTracer(classic), writeSkyDrop(classic)),
            edits,
            (text, changes) => {
                const bytes = Buffer.from(text)
                for (const [index, byte] of changes)
                    bytes[index % bytes.length] = byte
                let points: TonePoint[]
                try {
                    points = readTones(bytes).points
                } catch (error) {
                    return (error as Error).name === 'Error'
                }
                return points.every(
                    (point, index) =>
                        point.freqHz >= 100 &&
                        point.cycleMs >= 10 &&
                        (index === 0 ||
                            point.climbMs > points[index - 1].climbMs),
                )
            },
        ),
        { seed: 8, numRuns: 600 },
    )
})

describeWithData('real tone files', () => {
    const text = (name: string) =>
        readFileSync(sharedData(`tones/${name}`), 'utf8')

    test.each(['xctracer_editor_default.txt', 'xctracer_maxx_manual.txt'])(
        '%s survives a round trip',
        name => {
            const file = read(text(name))
            expect(file.points).toHaveLength(12)
            expect(
                read(
                    writeXcTracer({
                        ...mergeThresholds(file, classic),
                        points: file.points,
                    }),
                ),
            ).toEqual(file)
        },
    )

    test('the SkyDrop profile survives a round trip, and keeps its pitch as 12 tones', () => {
        const original = text('skydrop_audioprofile.json')
        const rule = { ...classic, points: read(original).points }
        expect(JSON.parse(writeSkyDrop(rule))).toEqual(JSON.parse(original))
        const { points } = read(writeXcTracer(rule))
        for (const wanted of rule.points.filter(point => point.climbMs >= 0))
            expect(
                Math.abs(
                    pointAt(points, wanted.climbMs).freqHz / wanted.freqHz - 1,
                ),
            ).toBeLessThan(0.04)
    })
})
