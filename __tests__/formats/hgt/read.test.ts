import { VOID } from '@vario/engine/terrain/block'
import { findTiles } from '@vario/formats/hgt/read'
import { gzipSync } from 'node:zlib'
import { namedFile } from '../../../fixtures/files'
import { openInputFile } from '../../../tools/cli/input-file'
import { zipSync } from 'fflate'
import { describeWithData, sharedData } from '../../support/shared-data'
import {
    hgtBytes,
    makeTile,
    mountains,
    storeOf,
} from '../../../fixtures/terrain'

const tile = makeTile('N45E006', (column, row) =>
    column === 5 && row === 5 ? VOID : mountains(column, row),
)
const bytes = hgtBytes(tile)
const gzipped = gzipSync(bytes, { level: 1 })
const zipped = zipSync({ 'N45E006.hgt': bytes }, { level: 1 })
const stored = zipSync(
    {
        'L32/n45e006.HGT': bytes,
        '__MACOSX/L32/._n45e006.HGT': new Uint8Array(9),
    },
    { level: 0 },
)

const read = async (name: string, content: Uint8Array) =>
    Promise.all(
        (await findTiles(namedFile(name, content))).map(packed =>
            packed.read(),
        ),
    )

const flipped = (content: Uint8Array, at: number) =>
    content.map((byte, index) => (index === at ? byte ^ 1 : byte))

describe('an .hgt tile', () => {
    it.each([
        ['N45E006.hgt', bytes],
        ['n45e006 (1).HGT', bytes],
        ['N45E006.hgt.gz', gzipped],
        ['N45E006.hgt', gzipped],
        ['N45E006.SRTMGL3.hgt.zip', zipped],
        ['L32.zip', stored],
    ])('reads the same as %s', async (name, content) => {
        const [found, ...others] = await read(name, content)
        expect(others).toEqual([])
        expect(found.name).toBe('N45E006')
        expect(Buffer.compare(hgtBytes(found), bytes)).toBe(0)
    })

    it('may be one of many in a zip', async () => {
        const many = zipSync(
            { 'S01W072.hgt': bytes, 'N00E179.hgt': bytes },
            { level: 0 },
        )
        expect((await read('andes.zip', many)).map(each => each.name)).toEqual([
            'S01W072',
            'N00E179',
        ])
    })

    it('has the sea at its surface, and the Dead Sea at its depth', async () => {
        const low = hgtBytes(makeTile('', () => -400))
        expect((await read('N43E007.hgt', low))[0].heights[0]).toBe(0)
        expect((await read('N31E035.hgt', low))[0].heights[0]).toBe(-400)
    })

    it.each([
        ['N45E006.hgt', /it is empty/, () => new Uint8Array(0)],
        [
            'N45E006.hgt',
            /holds 1000 bytes, but an .hgt tile has 2884802/,
            () => bytes.subarray(0, 1000),
        ],
        ['N45E006.hgt.zip', /not the archive/, () => Buffer.from('<html>')],
        ['alps.hgt', /name does not say where/, () => bytes],
        ['N95E006.hgt', /name does not say where/, () => bytes],
        [
            'N45E006.hgt',
            /not heights on Earth/,
            () => Buffer.from(bytes).swap16(),
        ],
        ['N45E006.hgt', /only voids/, () => hgtBytes(makeTile('', () => VOID))],
        [
            'N45E006.hgt.gz',
            /damaged or cut short/,
            () => gzipped.subarray(0, gzipped.length - 5),
        ],
        [
            'N45E006.hgt.gz',
            /damaged or cut short/,
            () => flipped(gzipped, gzipped.length - 6),
        ],
        [
            'N45E006.hgt.gz',
            /more than its limit/,
            () => gzipSync(new Uint8Array(40_000_000), { level: 1 }),
        ],
        [
            'N45E006.zip',
            /damaged or cut short/,
            () => zipped.subarray(0, 50_000),
        ],
        ['N45E006.zip', /damaged/, () => flipped(stored, 100_001)],
        [
            'notes.zip',
            /holds no terrain/,
            () => zipSync({ 'notes.txt': new Uint8Array(5) }),
        ],
    ])('%s is refused: %s', async (name, cause, content) => {
        const reading = read(name, content())
        await expect(reading).rejects.toThrow(cause)
        await expect(reading).rejects.toThrow(name)
    })
})

describeWithData('published tiles', () => {
    const open = async (name: string) => {
        const [packed] = await findTiles(
            await openInputFile(sharedData('terrain', name)),
        )
        return packed.read()
    }

    it('put Lake Annecy at 447 m, and Mont Blanc in a void', async () => {
        const store = storeOf(await open('N45E006.hgt'))
        expect(store.groundAt(45.87, 6.168)).toMatchObject({
            elevM: 447,
            certain: true,
        })
        expect(store.groundAt(45.8326, 6.8652)?.certain).toBe(false)
    })

    it.each([
        ['N47E011.hgt.zip', 1201, 3461],
        ['S29W072.hgt.zip', 1201, 1899],
        ['N48W125.hgt.zip', 3601, 1095],
        ['S46W066.hgt.gz', 3601, 146],
    ])(
        '%s has %i samples a side and tops out at %i m',
        async (name, size, topM) => {
            const found = await open(name)
            expect(found.size).toBe(size)
            expect(
                found.heights.reduce((top, heightM) =>
                    heightM > top ? heightM : top,
                ),
            ).toBe(topM)
        },
    )
})
