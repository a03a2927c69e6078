import { atOnce } from '@vario/engine/job'
import { deflateSync } from 'node:zlib'
import { findTiles } from '@vario/formats/hgt/read'
import { identify } from '@vario/formats/identify'
import { namedFile } from '../../fixtures/files'
import { readDataFile } from '@vario/formats/data-file/read'
import { zipSync } from 'fflate'
import { CUP_SAMPLE, OBSTACLE_CSV, OPENAIR_SAMPLE } from '../../fixtures/aero'
import { hgtBytes, makeTile } from '../../fixtures/terrain'

const zipOf = (files: Record<string, string | Uint8Array>) =>
    zipSync(
        Object.fromEntries(
            Object.entries(files).map(([name, content]) => [
                name,
                Buffer.from(content),
            ]),
        ),
        { level: 1 },
    )
const read = (content: string | Uint8Array, name = 'file') =>
    readDataFile(namedFile(name, content))

it.each([
    [
        'a lone file of any name',
        OPENAIR_SAMPLE,
        zipOf({ 'france.v2': OPENAIR_SAMPLE }),
    ],
    ['zipped OpenAir', OPENAIR_SAMPLE, zipOf({ 'fr/a.txt': OPENAIR_SAMPLE })],
    [
        'a zip with notes and pictures',
        CUP_SAMPLE,
        zipOf({
            'info.txt': 'Have fun',
            'a.png': 'x',
            'a.CUP': CUP_SAMPLE,
            '._a.CUP': 'x',
        }),
    ],
    [
        'a .cupx file',
        CUP_SAMPLE,
        Buffer.concat([
            zipOf({ 'pics/a.jpg': 'x' }),
            zipOf({ 'POINTS.CUP': CUP_SAMPLE }),
        ]),
    ],
    [
        "a .cupx file with SeeYou's header",
        CUP_SAMPLE,
        Buffer.concat([
            Buffer.from('CUPX'.padEnd(256, '\0')),
            zipOf({ 'POINTS.CUP': CUP_SAMPLE }),
        ]),
    ],
])('reads %s as the bare file', async (_form, bare, packed) =>
    expect(await read(packed)).toEqual(await read(bare)),
)

it('joins the files of one kind in a zip, and refuses to mix kinds', async () => {
    const { count } = await read(OPENAIR_SAMPLE)
    expect(
        await read(zipOf({ 'a.txt': OPENAIR_SAMPLE, 'b.air': OPENAIR_SAMPLE })),
    ).toMatchObject({ count: 2 * count })
    await expect(
        read(zipOf({ 'a.txt': OPENAIR_SAMPLE, 'b.cup': CUP_SAMPLE })),
    ).rejects.toThrow('both airspace and waypoints')
})

it('reads a packed task as the plain one', async () => {
    const json = '{"turnpoints":[{"radius":400,"waypoint":{"lat":46,"lon":7}}]}'
    const packed = `XCTSKZ:${deflateSync(json).toString('base64')}\n`
    expect(await read(packed)).toEqual(await read(json))
    await expect(read(packed.slice(0, -9))).rejects.toThrow('cut short')
})

it('finds the tiles in a zip of zips', async () => {
    const at = (heightM: number) => hgtBytes(makeTile('', () => heightM))
    const tiles = await findTiles(
        namedFile(
            'alps.zip',
            zipOf({
                'DTM/N46E008.zip': zipOf({ 'N46E008.hgt': at(8) }),
                'DTM/L32.zip': zipOf({ 'N46E009.hgt': at(9) }),
            }),
        ),
    )
    const found = []
    for (const tile of tiles)
        found.push([tile.name, (await tile.read()).heights[0]])
    expect(found).toEqual([
        ['N46E008', 8],
        ['N46E009', 9],
    ])
})

it.each([
    ['{\\rtf1\\ansi AC D}', 'formatted text (RTF)'],
    [zipOf({ 'xl/workbook.xml': '<x/>' }), 'a spreadsheet; save it as CSV'],
    [zipOf({ 'content.xml': '<x/>' }), 'an office document'],
    [Buffer.from('d0cf11e0a1b1', 'hex'), 'an Excel or Word file'],
    ['%PDF-1.7', 'a PDF document'],
    ['AXXX\nHFDTE010126', 'it holds a flight'],
])('tells what the wrong file is: %#', (content, what) =>
    expect(read(content)).rejects.toThrow(what),
)

it.each([
    ['tone=1,500,300,50', 'tones'],
    ['$LXWP0,N,,1457.0,1.50,,,,,,,,*6E', 'sentences'],
    ['II*\0', 'terrain'],
    [OBSTACLE_CSV, 'data'],
])('knows %j by its content', async (content, kind) =>
    expect(await identify(namedFile('x', content), atOnce)).toMatchObject([
        { kind },
    ]),
)
