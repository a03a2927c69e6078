import type { DataFile } from '@vario/types/aero'
import { distanceM } from '@vario/engine/geo/sphere'
import fc from 'fast-check'
import { readDataFile } from '@vario/formats/data-file/read'
import {
    CUP_SAMPLE,
    GPX_SAMPLE,
    OBSTACLE_CSV,
    OPENAIR_SAMPLE,
    SWISS_KML,
    fileOf,
} from '../../../fixtures/aero'
import { describeWithData, sharedData } from '../../support/shared-data'
import { readFileSync, readdirSync } from 'node:fs'
import { strToU8, zipSync } from 'fflate'

const read = (content: string | Uint8Array) => readDataFile(fileOf(content))
const SAMPLES = {
    OpenAir: OPENAIR_SAMPLE,
    CUP: CUP_SAMPLE,
    GPX: GPX_SAMPLE,
    CSV: OBSTACLE_CSV,
    KML: SWISS_KML,
}

describe.each(Object.entries(SAMPLES))(
    '%s as people save it',
    (_name, text) => {
        it.each<[string, string | Uint8Array]>([
            ['CRLF', text.replace(/\n/g, '\r\n')],
            ['CR', text.replace(/\n/g, '\r')],
            ['a byte order mark', `\ufeff${text}`],
            ['UTF-16', Buffer.from(`\ufeff${text}`, 'utf16le')],
            ['Windows-1252', Buffer.from(text, 'latin1')],
            ['blank lines', `\n${text.replace(/\n/g, ' \n\n')}`],
        ])('reads the same with %s', async (_variant, content) =>
            expect(await read(content)).toEqual(await read(text)),
        )

        it('reads the same wherever a piece of the file ends', async () => {
            const clean = await read(text)
            for (let padding = 2048 - text.length; padding < 2048; padding += 3)
                expect(
                    await read(
                        Buffer.from(
                            ' '.repeat(padding) + text,
                            padding % 2 ? 'latin1' : 'utf8',
                        ),
                    ),
                ).toEqual(clean)
        })
    },
)

it.each([
    ['', 'it is empty'],
    ['Dear pilot,\nhave fun', 'it is not an airspace'],
    ['<html><body>404</body></html>', 'not GPX or KML'],
    ['<gpx><trk/></gpx>', 'holds no waypoints'],
    ['{"type":"FeatureCollection"}', 'not an XCTrack task'],
    ['AC D\nAN Nothing', 'Line 1: Nothing: left out'],
])('refuses %j, naming the cause', (text, cause) =>
    expect(read(text)).rejects.toThrow(cause),
)

it.each([OPENAIR_SAMPLE, CUP_SAMPLE, GPX_SAMPLE, OBSTACLE_CSV])(
    'refuses a file of over 50 MB at its first piece',
    async text => {
        const piece = jest.fn(async () => strToU8(text.padEnd(60_000)))
        await expect(
            readDataFile({ name: 'big', size: 50_000_001, read: piece }),
        ).rejects.toThrow('is 50 MB')
        expect(piece.mock.calls.length).toBeLessThan(3)
    },
)

const isSound = ({ airspaces, waypoints, obstacles }: DataFile): boolean =>
    [
        ...airspaces.flatMap(({ polygon }) => polygon),
        ...[...waypoints, ...obstacles].map(({ lat, lon }) => [lat, lon]),
    ].every(([lat, lon]) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180) &&
    [
        ...airspaces.flatMap(({ floorM, ceilingM }) => [floorM, ceilingM]),
        ...waypoints.map(({ elevM }) => elevM ?? 0),
        ...obstacles.flatMap(({ heightAglM, topMslM }) => [
            heightAglM,
            topMslM ?? 0,
        ]),
    ].every(Number.isFinite)

it.each<string | Uint8Array>([
    ...Object.values(SAMPLES),
    'AC A\nAN Way\nV W=2\nDY 46:00:00 N 007:00:00 E\nDY 46:10:00 N 007:00:00 E\nV X=46:00:00 N 007:00:00 E\nV D=-\nDA 1,10,90\nDB 46:01:00 N 007:00:00 E,45:59:00 N 007:00:00 E',
    'OziExplorer Waypoint File\nWGS 84\nR\nR\n1,A,-33.5,-70.25,,0,1,3,0,65535,,0,0,0,50',
    'G  WGS 84\nR  1,Way\nW  A A 33.5S 70.25W 27-MAR-62 00:00:00 15\nW  B 19H 383886 6292584\nW  C S3330.0 W07015.0',
    '$FormatGEO\nA S 33 30 00.00 W 070 15 00.00 15',
    '$FormatUTM\nA 19H 0383886 6292584 15',
    '1,33:30.000S,070:15:00W,5000F,T,A,\n2,33:30.000S,070:15:00W,5000F,T,B,',
    '{"turnpoints":[{"waypoint":{"name":"A","lat":-33.5,"lon":-70.25,"altSmoothed":15}}]}',
    zipSync({ 'doc.kml': strToU8(SWISS_KML) }, { mtime: '2026-01-01' }),
])(
    'gives sound items or a plain refusal for damaged copies of sample %#',
    async sample => {
        const scraps = fc.oneof(
            fc.constantFrom(
                '',
                '\n',
                ',',
                '"',
                '-',
                '.',
                ':',
                '9999999',
                '1e99',
                '<',
                '&',
                ' ',
            ),
            fc.string({ maxLength: 4, unit: 'binary' }),
        )
        await fc.assert(
            fc.asyncProperty(
                fc.array(fc.tuple(fc.nat(), fc.nat(6), scraps), {
                    minLength: 1,
                    maxLength: 5,
                }),
                async edits => {
                    let bytes = Buffer.from(sample)
                    for (const [place, cut, scrap] of edits) {
                        const at = place % (bytes.length + 1)
                        bytes = Buffer.concat([
                            bytes.subarray(0, at),
                            Buffer.from(scrap),
                            bytes.subarray(at + cut),
                        ])
                    }
                    const outcome = await read(bytes).catch(
                        (error: Error) => error.message,
                    )
                    if (typeof outcome === 'string')
                        expect(outcome).toMatch(
                            /^sample.txt: (it|its|nothing|the archive) /,
                        )
                    else expect(isSound(outcome)).toBe(true)
                },
            ),
            { seed: 7, numRuns: 400 },
        )
    },
)

describeWithData('real files', () => {
    const namesIn = (folder: string) =>
        readdirSync(sharedData(folder)).filter(name => name.includes('.'))
    const real = (folder: string, name: string) =>
        read(readFileSync(sharedData(folder, name)))

    it.each(namesIn('openair'))(
        'loads 99 percent of %s, and names the rest',
        async name => {
            const blocks = readFileSync(
                sharedData('openair', name),
                'latin1',
            ).match(/^AC\b/gm)!.length
            const { count, problems } = await real('openair', name)
            expect(
                count +
                    problems.filter(({ message }) =>
                        message.includes('left out'),
                    ).length,
            ).toBe(blocks)
            expect(count / blocks).toBeGreaterThanOrEqual(0.99)
        },
    )

    it('finds the prohibited areas of the French OpenAir 2 file', async () => {
        const { airspaces } = await real('openair', 'fr_planeur-net_2026.txt')
        const written = readFileSync(
            sharedData('openair', 'fr_planeur-net_2026.txt'),
            'utf8',
        ).match(/^AY P\s*$/gm)!
        expect(
            airspaces.filter(airspace => airspace.class === 'P'),
        ).toHaveLength(written.length)
    })

    it.each(namesIn('waypoints'))('reads %s', async name => {
        const { kind, problems } = await real('waypoints', name)
        expect([
            kind,
            problems.filter(
                ({ message }) => !message.includes('is not a point'),
            ),
        ]).toEqual(['waypoints', []])
    })

    it('reads the same points from the seven competition files', async () => {
        const names = namesIn('waypoints').filter(name =>
            name.startsWith('hgworlds2026'),
        )
        const [first, ...others] = await Promise.all(
            names.map(name => real('waypoints', name)),
        )
        expect(others.map(({ count }) => count)).toEqual(Array(6).fill(183))
        for (const { waypoints } of others)
            waypoints.forEach((point, index) => {
                expect(distanceM(point, first.waypoints[index])).toBeLessThan(2)
                expect(
                    Math.abs(point.elevM! - first.waypoints[index].elevM!),
                ).toBeLessThan(1)
            })
    })

    it('reads every Swiss obstacle', async () => {
        const { obstacles, problems } = await real('obstacles', 'ch_points.csv')
        expect([
            obstacles.length,
            obstacles.filter(({ heightAssumed }) => heightAssumed).length,
            problems,
        ]).toEqual([15_165, 1175, []])
    })
})
