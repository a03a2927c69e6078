import fc from 'fast-check'
import { finishJob } from '@vario/engine/job'
import { readLog } from '@vario/engine/book/log-contents'
import { NotAFlight, readIgc } from '@vario/formats/igc/read'
import { SHORT_FLIGHT, simulatedIgc } from '../../../fixtures/logs'

const read = (content: string | Buffer) =>
    finishJob(readIgc(Buffer.from(content)))
const fixAt = (time: string, rest = '4630000N00806000EA0150001550') =>
    `B${time}${rest}`
const file = (...lines: string[]) =>
    ['AXXX001', 'HFDTE311225', ...lines].join('\r\n')
const times = (text: string) =>
    Array.from(read(text).track.t, t => new Date(t).toISOString().slice(0, 19))

const SAMPLE = [
    'AXCT123',
    'HFPLTPILOTINCHARGE:Zoë Müller',
    'HOSITSite: Saint-André ',
    'HFGTY Glider type       :NKN',
    'HFALG:GEO',
    'HFDTEDATE:030619,01',
    'I033636LAD3737LOD3839SIU',
    'B0920494646627S01308992WA-0012018929112',
    'B0920504646630S01308990WV-0011000000000',
    '',
].join('\r\n')

describe('readIgc', () => {
    it('reads headers, fixes and their extensions', () => {
        const { header, track, problems } = read(SAMPLE)
        expect(header).toMatchObject({
            pilot: 'Zoë Müller',
            site: 'Saint-André',
            glider: '',
            isReplay: false,
        })
        expect(track.gnssDatum).toBe('geoid')
        expect(track.t[0]).toBe(Date.UTC(2019, 5, 3, 9, 20, 49))
        expect(track.lat[0]).toBeCloseTo(-(46 + 46.6279 / 60), 9)
        expect(track.lon[0]).toBeCloseTo(-(13 + 8.9921 / 60), 9)
        expect([...track.baroAltM, ...track.gnssAltM]).toEqual([
            -12,
            -11,
            1892,
            NaN,
        ])
        expect([...track.valid, track.satCount[0]]).toEqual([1, 0, 12])
        expect(problems).toEqual([])
    })

    it.each<[string, string | Buffer]>([
        ['LF line ends', SAMPLE.replaceAll('\r\n', '\n')],
        ['CR line ends', SAMPLE.replaceAll('\r\n', '\r')],
        ['doubled line ends', SAMPLE.replaceAll('\r\n', '\r\r\n')],
        [
            'blank lines and indents',
            `\n\n${SAMPLE.replaceAll('\r\n', ' \r\n\t\r\n  ')}`,
        ],
        ['no last line end', SAMPLE.trimEnd()],
        ['a title above it', `Best flight of the year\r\n${SAMPLE}`],
        ['a byte order mark', `\ufeff${SAMPLE}`],
        ['Windows-1252', Buffer.from(SAMPLE, 'latin1')],
        ['UTF-16', Buffer.from(`\ufeff${SAMPLE}`, 'utf16le')],
        [
            'big-endian UTF-16',
            Buffer.from(`\ufeff${SAMPLE}`, 'utf16le').swap16(),
        ],
        [
            'fixes in lower case',
            SAMPLE.replace(/^B.*/gm, line => line.toLowerCase()),
        ],
    ])('reads the same with %s', (_name, variant) => {
        const { header, track } = read(SAMPLE)
        expect(read(variant)).toMatchObject({ header, track })
    })

    it.each(['HFDTE030619', 'HFDTEDATE:030619', 'HFDTEDATE: 030619,02'])(
        'reads the date from %s',
        line =>
            expect(times(`${line}\n${fixAt('120000')}`)).toEqual([
                '2019-06-03T12:00:00',
            ]),
    )

    it('passes midnight, and takes a small step back for what it is', () => {
        expect(
            times(
                file(
                    ...['235958', '235954', '000001', '235959', '000002'].map(
                        time => fixAt(time),
                    ),
                ),
            ),
        ).toEqual([
            '2025-12-31T23:59:58',
            '2025-12-31T23:59:54',
            '2026-01-01T00:00:01',
            '2025-12-31T23:59:59',
            '2026-01-01T00:00:02',
        ])
    })

    it('does not change the day for the unset clock of a receiver without a fix', () => {
        const text = file(
            fixAt('235950', '0000000N00000000EV0150000000'),
            fixAt('090000'),
        )
        expect(times(text)[1]).toBe('2025-12-31T09:00:00')
    })

    it('takes 0 for a height beside the sea, and for none in the mountains', () => {
        const heights = (...metres: string[]) => [
            ...read(
                file(
                    ...metres.map((m, i) =>
                        fixAt(`12000${i}`, `4630000N00806000EA00000${m}`),
                    ),
                ),
            ).track.gnssAltM,
        ]
        expect(heights('00003', '00000', '00000')).toEqual([3, 0, 0])
        expect(heights('01500', '00000', '01502')).toEqual([1500, NaN, 1502])
    })

    it('skips a bad fix, and names its line and fault', () => {
        const { track, problems } = read(
            file(
                fixAt('120000'),
                fixAt('250000'),
                fixAt('120002', '9130000N00806000EA0150001550'),
                'B1200034630',
            ),
        )
        expect(track.t).toHaveLength(1)
        expect(problems).toEqual([
            { line: 4, message: expect.stringMatching(/time.*"B250000/) },
            { line: 5, message: expect.stringMatching(/position/) },
            { line: 6, message: expect.stringMatching(/cut short/) },
        ])
    })

    it.each([
        ['', /empty/],
        ['<html>\nBody\n</html>', /not a flight/],
        [file(), /no valid position fix/],
        [
            file(fixAt('120000', '0000000N00000000EA0150001550')),
            /no valid position fix/,
        ],
    ])('refuses %j', (text, cause) => expect(() => read(text)).toThrow(cause))

    it.each([
        '',
        'HFDTE310226',
        'HFDTE1510-208',
        'HFDTE010170',
        'HFDTE060180',
        'HFDTE010100',
        'HFDTE000000',
    ])('keeps the flight, and lists the date, for the date line %j', line => {
        const { header, track, problems } = read(`${line}\n${fixAt('120000')}`)
        expect([header.dateT, track.t[0]]).toEqual([null, 12 * 3_600_000])
        expect(problems).toEqual([
            { line: 1, message: expect.stringContaining('date') },
        ])
    })

    it.each([
        ['6548400005', -52, 5, 0],
        ['0001065500', 10, -36, 0],
        ['-0005200005', -52, 5, 0],
        ['00010-00052', 10, -52, 0],
        ['-00052-00047', -52, -47, 0],
        ['00-52  -47', -52, -47, 0],
        ['-0052-004708', -52, -47, 0],
        ['-0012018929', -12, 1892, 0],
        ['9999901500', NaN, 1500, 1],
        ['01500-9999', 1500, NaN, 1],
    ])('reads the heights %j', (heights, baroM, gnssM, listed) => {
        const { track, problems } = read(
            `HFDTE030619\nB1200004630000N00806000EA${heights}`,
        )
        expect([track.baroAltM[0], track.gnssAltM[0], problems.length]).toEqual(
            [baroM, gnssM, listed],
        )
    })

    it('takes moving V records for fixes where a log has no others', () => {
        const lines = [0, 1, 2].map(
            s => `B12000${s}463000${s}N00806000EV0150000000`,
        )
        expect([
            ...read(['HFDTE030619', ...lines].join('\n')).track.valid,
        ]).toEqual([0, 1, 1])
        expect([
            ...read(['HFDTE030619', fixAt('115959'), ...lines].join('\n')).track
                .valid,
        ]).toEqual([1, 0, 0, 0])
    })

    it('pauses inside a line that never ends', () => {
        const steps = [
            ...readIgc(
                Buffer.from(file(fixAt('120000'), 'L'.repeat(1_000_000))),
            ),
        ]
        expect(steps.length).toBeGreaterThan(200)
    })

    it('gives sound fixes or a clear refusal for any damage to a file', () => {
        const original = Buffer.from(simulatedIgc(SHORT_FLIGHT))
        const place = fc.nat(original.length - 1)
        const byte = fc.oneof(
            fc.nat(255),
            fc.integer({ min: 48, max: 57 }),
            fc.constantFrom(10, 13, 45, 66),
        )
        const damaged = fc
            .tuple(
                fc.array(fc.tuple(place, byte), {
                    maxLength: 400,
                    size: 'max',
                }),
                place,
            )
            .map(([edits, end]) => {
                const bytes = Buffer.from(original)
                for (const [at, value] of edits) bytes[at] = value
                return bytes.subarray(0, end + 1)
            })
        fc.assert(
            fc.property(
                fc.oneof(
                    { weight: 5, arbitrary: damaged },
                    fc.uint8Array({ maxLength: 2000 }),
                ),
                bytes => {
                    let log
                    try {
                        log = finishJob(readLog(bytes))
                    } catch (error) {
                        return error instanceof NotAFlight
                    }
                    const { t, lat, lon } = log.main.track
                    return (
                        t.length > 0 &&
                        t.every(
                            (time, i) =>
                                time > (t[i - 1] ?? 0) &&
                                Math.abs(lat[i]) <= 90 &&
                                Math.abs(lon[i]) <= 180,
                        )
                    )
                },
            ),
            { seed: 4, numRuns: 600 },
        )
    })
})
