import { glide } from '../../tools/cli/commands/glide'
import { join } from 'node:path'
import { openBundle } from '@vario/formats/hgt/bundle'
import { openInputFile } from '../../tools/cli/input-file'
import { tilesInFolder } from '../../tools/terrain/folder'
import { tmpdir } from 'node:os'
import { writeBundle } from '../../tools/terrain/write-bundle'
import { hgtBytes, makeTile } from '../../fixtures/terrain'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'

const terrain = mkdtempSync(join(tmpdir(), 'vario-terrain-'))
writeFileSync(
    join(terrain, 'S21W071.hgt'),
    hgtBytes(makeTile('S21W071', (_, row) => (row === 600 ? 1500 : 200))),
)
afterAll(() => rmSync(terrain, { recursive: true }))

const run = async (
    from: string,
    to: string,
    ratio = '10',
    folder = terrain,
) => {
    const log = jest.spyOn(console, 'log').mockImplementation()
    try {
        await glide({ terrain: folder, from, to, ratio })
        return JSON.parse(log.mock.calls[0][0])
    } finally {
        log.mockRestore()
    }
}

describe('vario glide', () => {
    it('gives the arrival, and the ridge in the way', async () => {
        expect(await run('-20.45,-70.5,2500', '-20.55,-70.5')).toEqual({
            groundM: 200,
            arrivalM: 1188.1,
            blockedAtKm: null,
            certain: true,
        })
        expect(
            (await run('-20.45,-70.5,2000', '-20.55,-70.5')).blockedAtKm,
        ).toBeCloseTo(5.556, 2)
    })

    it('gives no figure for ground without a tile', async () => {
        expect(await run('10,10,2000', '10.1,10')).toEqual({
            groundM: null,
            arrivalM: null,
            blockedAtKm: null,
            certain: false,
        })
    })

    it('names what is wrong with its arguments', async () => {
        await expect(run('1,2', '1,2')).rejects.toThrow(
            '--from takes latitude,longitude,altitude',
        )
        await expect(run('1,2,3', '91,2')).rejects.toThrow(
            '--to: latitude must be between',
        )
        await expect(run('1,2,3', '1,2', '0')).rejects.toThrow('--ratio')
        await expect(
            run('1,2,3', '1,2', '8', join(terrain, 'no')),
        ).rejects.toThrow('no such folder')
    })
})

it('packs a folder into a bundle that the app can read block by block', async () => {
    const path = join(terrain, 'region.bin')
    await writeBundle(path, await tilesInFolder(terrain))
    const { tiles } = await openBundle(await openInputFile(path))
    expect(tiles).toMatchObject([{ name: 'S21W071', cells: 120, voidShare: 0 }])
    const rows = new Int16Array(
        (await tiles[0].readBlock(53, 0, 4 * 121)).buffer,
    )
    expect([rows[0], rows[121]]).toEqual([1500, 200])
})
