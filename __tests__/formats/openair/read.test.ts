import { UNLIMITED_M } from '@vario/engine/airspace/limits'
import { readDataFile } from '@vario/formats/data-file/read'
import { readLimit } from '@vario/formats/openair/limit'
import { OPENAIR_SAMPLE, ORIGIN, fileOf } from '../../../fixtures/aero'
import { bearingDeg, distanceM } from '@vario/engine/geo/sphere'

const read = (text: string) => readDataFile(fileOf(text))
const HEAD = 'AC D\nAN Test\nAL GND\nAH FL95\n'
const CENTRE = 'V X=46:00:00 N 007:00:00 E\n'
const shape = async (lines: string) =>
    (await read(HEAD + lines)).airspaces[0].polygon.map(([lat, lon]) => ({
        lat,
        lon,
    }))

describe('limits', () => {
    it.each([
        ['FL95', 2895.6, 'FL'],
        ['fl 095', 2895.6, 'FL'],
        ['5000 STD', 1524, 'FL'],
        ['SFC', 0, 'AGL'],
        ['2500', 762, 'MSL'],
        ['2500MSL', 762, 'MSL'],
        ['2500FT AMSL', 762, 'MSL'],
        ['2500AMSL FT', 762, 'MSL'],
        ['2,500 ft', 762, 'MSL'],
        ['2 500 m', 2500, 'MSL'],
        ['2500m AMSL', 2500, 'MSL'],
        ['1000ft GND', 304.8, 'AGL'],
        ['1000 FT ASFC', 304.8, 'AGL'],
        ['300M AGL', 300, 'AGL'],
        ['1000ft (AGL)', 304.8, 'AGL'],
        ['300 (m) [GND]', 300, 'AGL'],
        ['1000 ft. a.g.l.', 304.8, 'AGL'],
        ['1000ft-AGL', 304.8, 'AGL'],
        ['1000 ft, AGL', 304.8, 'AGL'],
        ['300m/sol', 300, 'AGL'],
        ['300 m ü. Grund', 300, 'AGL'],
        ["2500' MSL", 762, 'MSL'],
        ['GND + 300 m', 300, 'AGL'],
        ['2500ft MSL (1000ft AGL on Sundays)', 762, 'MSL'],
        ['2500ft (GND if active)', 762, 'MSL'],
        ['FL65 or 1000ft AGL', 1981.2, 'FL'],
        ['UNLIM (Mon-Fri)', UNLIMITED_M, 'MSL'],
    ])('reads %s', (text, metres, ref) =>
        expect(readLimit(text)).toEqual({ metres, ref }),
    )

    it.each(['NOTAM', '', 'FL', 'Ask on 122.8', '1.500 ft', '2 km', 'FL1000'])(
        'does not guess at "%s"',
        text => expect(readLimit(text)).toBeNull(),
    )

    it.each([
        ['AL NOTAM\nAH see AIP\n', [3, 4]],
        ['AL FL200\nAH FL100\n', [3]],
        ['', [1, 1]],
    ])('takes %j the cautious way, and says so', async (limits, lines) => {
        const { airspaces, problems } = await read(
            `AC R\nAN Odd\n${limits}${CENTRE}DC 1`,
        )
        expect(airspaces[0]).toMatchObject({
            floorM: 0,
            floorRef: 'AGL',
            ceilingM: UNLIMITED_M,
        })
        expect(problems.map(({ line }) => line)).toEqual(lines)
    })
})

describe('shapes', () => {
    it('keeps every chord of a circle within 3 m of it', async () => {
        const ring = await shape(`${CENTRE}DC 5`)
        ring.slice(1).forEach((point, index) => {
            const middle = {
                lat: (point.lat + ring[index].lat) / 2,
                lon: (point.lon + ring[index].lon) / 2,
            }
            expect(Math.abs(distanceM(ORIGIN, middle) - 9260)).toBeLessThan(3)
        })
    })

    it.each([
        ['DA 1,0,90', 45],
        ['V D=-\nDA 1,0,90', 225],
        ['DB 46:01:00 N 007:00:00 E, 45:59:00 N 007:00:00 E', 90],
        ['V D=-\nDB 46:01:00 N 007:00:00 E, 45:59:00 N 007:00:00 E', 270],
    ])('turns %j the right way', async (lines, middleDeg) => {
        const ring = await shape(CENTRE + lines)
        expect(
            Math.abs(bearingDeg(ORIGIN, ring[ring.length >> 1]) - middleDeg),
        ).toBeLessThan(4)
    })

    it('turns clockwise again in the next airspace', async () => {
        const { airspaces } = await read(
            `${HEAD}${CENTRE}V D=-\nDA 1,0,90\n${HEAD}${CENTRE}DA 1,0,90`,
        )
        expect(
            airspaces[1].polygon.every(
                ([lat, lon]) => lat > 45.999 && lon >= 7,
            ),
        ).toBe(true)
    })

    it.each([
        '46:30:00 S 007:15:00 W',
        '46:30.0S 7:15.000w  c29',
        '463000.00S 0071500.00W',
        `46°30'00"S 7°15'00"W`,
        '46° 30.0′ S 007° 15.0′ W',
        '46 30 00 S 007 15 00 W',
        '46.5 S, 7.25 W * note',
    ])('reads the point %s', async text =>
        expect(
            (
                await shape(
                    `DP ${text}\nDP 46:00:00 S 007:00:00 W\nDP 46:00:00 S 008:00:00 W`,
                )
            )[0],
        ).toEqual({ lat: -46.5, lon: -7.25 }),
    )

    it('loads a cable of two points as a line', async () => {
        const { count, problems } = await read(
            `${HEAD}DP 46:00:00 N 007:00:00 E\nDP 46:00:10 N 007:00:00 E`,
        )
        expect([count, problems[0].message]).toEqual([
            1,
            expect.stringContaining('as a line'),
        ])
    })

    it('makes no airspace of the token circle in a block that only sets colours', async () => {
        const { count, problems } = await read(
            `${HEAD}${CENTRE}DC 1\nAC W\nSP 0,2,0,255,0\nSB -1,-1,-1\nDC 0.05`,
        )
        expect([count, problems]).toEqual([
            1,
            [
                {
                    line: 7,
                    message: expect.stringContaining('only sets colours'),
                },
            ],
        ])
    })

    it('keeps terrain drawings out of the airspace before them', async () => {
        const { airspaces } = await read(
            OPENAIR_SAMPLE.replace(
                '\nAC R',
                'TC Lake\nDP 10:00:00 N 010:00:00 E\nAC R',
            ),
        )
        expect(airspaces[0].polygon).toHaveLength(4)
    })
})

it.each([
    ['UNC', 'P', 'P'],
    ['G', 'R', 'R'],
    ['E', 'TMZ', 'TMZ'],
    ['E', 'TMA', 'E'],
    ['D', 'CTR', 'D'],
])('names AC %s with AY %s class %s', async (ac, ay, expected) => {
    const { airspaces } = await read(
        `AC ${ac}\nAY ${ay}\nAN X\nAL GND\nAH FL95\n${CENTRE}DC 1`,
    )
    expect(airspaces[0].class).toBe(expected)
})

it('does not merge two airspaces when an AC line is lost', async () => {
    const { airspaces, problems } = await read(
        OPENAIR_SAMPLE.replace('AC R\n', ''),
    )
    expect(airspaces.map(({ name }) => name)).toEqual(['Vallée CTR', 'Range'])
    expect(problems).toEqual([
        { line: 11, message: expect.stringContaining('no AC line') },
    ])
})

it('pitfall openair: a block with two circles is loaded and named, and so is the rest', async () => {
    const { airspaces, problems } = await read(
        `${HEAD}${CENTRE}DC 50.0\n${CENTRE}DC 60.0\n${OPENAIR_SAMPLE}`,
    )
    expect(airspaces.map(({ name }) => name)).toEqual([
        'Test',
        'Test',
        'Vallée CTR',
        'Range',
    ])
    expect(problems).toEqual([
        { line: 1, message: expect.stringMatching(/^Test: it has 2 shapes/) },
    ])
})

it.each([
    'DP 46:00:00 N 007:',
    'DP 46:75:00 N 007:00:00 E',
    'DP 96:00:00 N 007:00:00 E',
    'DC 5',
    'V X=here',
    'DY 46:00:00 N 007:00:00 E',
])(
    'pitfall openair: %s costs only its own airspace, which is named with the line',
    async line => {
        const { count, problems } = await read(
            `${HEAD}${line}\n${OPENAIR_SAMPLE}`,
        )
        expect(count).toBe(2)
        expect(problems).toEqual([
            { line: 5, message: expect.stringMatching(/^Test: left out/) },
        ])
    },
)

it('pitfall openair: 60 seconds pass, and three digits pass with a warning', async () => {
    const { airspaces, problems } = await read(
        `${HEAD}DP 42:40:60 N 001:26:20 E\nDP 42:00:00 N 012:11:022 E\nDP 43:00:00 N 002:00:00 E`,
    )
    expect(airspaces[0].polygon[0][0]).toBeCloseTo(42 + 41 / 60, 5)
    expect(airspaces[0].polygon[1][1]).toBeCloseTo(12 + 11 / 60 + 22 / 3600, 5)
    expect(problems.map(({ line }) => line)).toEqual([6])
})

describe('activation times', () => {
    const timesOf = async (...lines: string[]) => {
        const { airspaces, problems } = await read(
            `${HEAD}${lines.map(line => `AA ${line}\n`).join('')}${CENTRE}DC 1`,
        )
        return [airspaces[0].activeTimes, problems.length]
    }
    const noonT = Date.UTC(2026, 4, 5, 12)

    it.each([
        ['2026-05-05T12:00Z/2026-05-05T24:00Z', noonT, noonT + 43_200_000],
        ['2026-05-05t12:00:00z / none ; until further notice', noonT, null],
        ['NONE/2026-05-05T12:00:30Z * a remark', null, noonT + 30_000],
        ['NONE', null, null],
    ])('reads %s', async (line, fromT, toT) =>
        expect(await timesOf(line)).toEqual([[{ fromT, toT }], 0]),
    )

    it.each([
        'MON-FRI',
        '2026-05-05T12:00Z',
        '2026-05-05T12:00+02:00/NONE',
        '2026-02-30T12:00Z/NONE',
        '2026-05-05T25:00Z/NONE',
        '2026-05-05T12:00Z/2026-05-04T12:00Z',
    ])('is always active, with a problem, if one line is %s', async line =>
        expect(await timesOf('NONE/2020-01-01T00:00Z', line)).toEqual([
            undefined,
            1,
        ]),
    )
})
