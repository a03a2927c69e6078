import { describeIgc } from '../../tools/cli/describe-igc'
import { expectValidIgc } from '../support/igc-conformance'
import { join } from 'node:path'
import { replay } from '../../tools/cli/commands/replay'
import { tmpdir } from 'node:os'
import {
    NOON,
    SHORT_FLIGHT,
    overGround,
    simulatedIgc,
    stand,
} from '../../fixtures/logs'
import {
    existsSync,
    mkdtempSync,
    readFileSync,
    readdirSync,
    rmSync,
    writeFileSync,
} from 'node:fs'
import { gpsBabel, itWithGpsBabel } from '../support/gpsbabel'

const FLIGHT = simulatedIgc([stand(100), ...SHORT_FLIGHT, stand(30)], {
    wind: { dirDeg: 270, speedKmh: 12 },
})
const AIRSPACE =
    'AC D\nAN Ahead\nAL GND\nAH FL100\nV X=46:29:20 N 008:06:15 E\nDC 0.2\n'

let folder: string
const at = (...names: string[]) => join(folder, ...names)
const written = (name: string, text: string) => (
    writeFileSync(at(name), text),
    at(name)
)

beforeEach(() => (folder = mkdtempSync(join(tmpdir(), 'vario-replay-'))))
afterEach(() => {
    jest.restoreAllMocks()
    rmSync(folder, { recursive: true })
})

const run = async (text: string, options: object = {}) => {
    const write = jest
        .spyOn(process.stdout, 'write')
        .mockClear()
        .mockReturnValue(true)
    await replay(written('in.igc', text), { out: at('out'), ...options })
    return String(write.mock.calls[0][0])
        .trim()
        .split('\n')
        .map(line => JSON.parse(line))
}

describe('vario replay', () => {
    it.each([
        [60, []],
        [300, ['rides']],
    ])(
        'keeps the cable car and the drive home apart, %d s from the flight',
        async (pauseS, rides) => {
            const events = await run(
                simulatedIgc([
                    overGround(200, 6, 2.5),
                    stand(pauseS),
                    ...SHORT_FLIGHT,
                    stand(pauseS),
                    overGround(200, 20),
                ]),
            )
            expect(
                events
                    .filter(({ event }) => event !== 'wind')
                    .map(({ event, t }) => [
                        event,
                        (Date.parse(t) - NOON) / 1000 - pauseS,
                    ]),
            ).toEqual([
                ['takeoff', expect.closeTo(200, -1.3)],
                ['landing', expect.closeTo(500, -1.3)],
            ])
            expect(readdirSync(at('out')).slice(2)).toEqual(rides)
        },
    )

    it('prints the events in order, and writes the flight’s IGC and KML', async () => {
        const events = await run(FLIGHT, {
            airspace: written('air.txt', AIRSPACE),
        })
        const others = events.filter(({ event }) => event !== 'wind')
        expect(others).toMatchObject([
            { event: 'takeoff' },
            { event: 'airspace', name: 'Ahead', level: 'near' },
            { event: 'airspace', name: 'Ahead', level: 'inside' },
            { event: 'landing' },
        ])
        expect(
            [others[0], others[3]].map(
                ({ t }) => (Date.parse(t) - NOON) / 1000,
            ),
        ).toEqual([100, 400].map(s => expect.closeTo(s, -1.3)))
        expect(
            events.findLast(({ quality }) => quality === 'fullCircle'),
        ).toMatchObject({
            dirDeg: expect.closeTo(270, -1),
            speedKmh: expect.closeTo(12, -0.5),
        })
        expect(readdirSync(at('out'))).toEqual([
            '2026-06-20-XXX-VFL-01.igc',
            '2026-06-20-XXX-VFL-01.kml',
        ])
        expect(
            expectValidIgc(readFileSync(at('out', '2026-06-20-XXX-VFL-01.igc')))
                .pilot,
        ).toBe('Test Pilot')
    })

    itWithGpsBabel(
        'writes files in which GPSBabel finds every fix',
        async () => {
            await run(FLIGHT)
            const [igc, kml] = readdirSync(at('out')).map(name =>
                readFileSync(at('out', name), 'utf8'),
            )
            const rows = (text: string, format: string) =>
                gpsBabel(text, `-i ${format} -f - -o csv -F -`)
                    .stdout.trim()
                    .split('\n').length
            // It makes one track of the pressure altitudes and one of the GNSS heights.
            expect(rows(igc, 'igc')).toBe(2 * igc.match(/^B/gm)!.length)
            expect(rows(kml, 'kml')).toBeGreaterThan(290)
        },
    )

    it('measures AGL limits from the coarse terrain when given none', async () => {
        const events = await run(FLIGHT, {
            airspace: written(
                'air.txt',
                AIRSPACE.replace('AL GND\nAH FL100', 'AL 3000m AGL\nAH UNL') +
                    AIRSPACE.replace('Ahead', 'Low').replace(
                        'FL100',
                        '100m AGL',
                    ),
            ),
        })
        expect(
            events.filter(({ event }) => event === 'airspace'),
        ).toMatchObject([
            {
                name: 'Low',
                level: 'possible',
                why: 'ground unsure without tile N46E008',
            },
        ])
    })

    it('overwrites nothing', async () => {
        await run(FLIGHT)
        await run(FLIGHT)
        expect(readdirSync(at('out'))).toHaveLength(4)
    })

    it('names a file that is not what it should be, and writes nothing', async () => {
        await expect(run('Buy milk')).rejects.toThrow(/in\.igc: not a flight/)
        await expect(
            run(FLIGHT, { obstacles: written('air.txt', AIRSPACE) }),
        ).rejects.toThrow(/air\.txt: not an obstacle file/)
        expect(existsSync(at('out'))).toBe(false)
    })
})

describe('vario inspect on an IGC file', () => {
    it('gives the valid fixes with both GNSS heights, and the lines that it skipped', async () => {
        const text =
            'HFDTE200626\nHFALG:GEO\nB1200004630000N00806000EA0150001550\nB1200014630000N00806000EV0150001550\nB12'
        expect(await describeIgc(Buffer.from(text))).toMatchObject({
            kind: 'igc',
            count: 1,
            items: [
                {
                    t: NOON,
                    lat: 46.5,
                    lon: 8.1,
                    baroAltM: 1500,
                    gnssMslM: 1550,
                    gnssEllM: expect.closeTo(1600, -1),
                },
            ],
            problems: [{ line: 5 }],
        })
    })
})
