import { findTiles } from '@vario/formats/hgt/read'
import { namedFile } from '../../../fixtures/files'
import { readFileSync } from 'node:fs'
import { zipSync } from 'fflate'

const tiff = (name: string) => readFileSync(`fixtures/geotiff/${name}.tif`)
const read = async (name: string, content: Uint8Array) =>
    (await findTiles(namedFile(name, content)))[0].read()

it.each(['glo90-S34W071', 'glo90-N61E008', 'area-lzw-N45E006'])(
    'puts every height of %s in its place, whatever the file is called',
    async fixture => {
        const { name, size, heights } = await read('download', tiff(fixture))
        expect([name, size]).toEqual([fixture.slice(-7), 1201])
        let worstM = 0
        let sumM = 0
        heights.forEach((heightM, at) => {
            const trueM = 100 + (at % size) + Math.floor(at / size / 10)
            worstM = Math.max(worstM, Math.abs(heightM - trueM))
            sumM += heightM - trueM
        })
        // The edges that the file leaves out are a sample off.
        expect(worstM).toBeLessThanOrEqual(3)
        expect(Math.abs(sumM / heights.length)).toBeLessThan(
            fixture.startsWith('glo') ? 0.01 : 1,
        )
    },
)

it('finds the heights among the masks of a Copernicus zip', async () => {
    const stem = 'Copernicus_DSM_30_N61_00_E008_00'
    const tiles = await findTiles(
        namedFile(
            'order.zip',
            zipSync({
                [`AUXFILES/${stem}_HEM.tif`]: tiff('glo90-S34W071'),
                [`DEM/${stem}_DEM.tif`]: tiff('glo90-N61E008'),
            }),
        ),
    )
    expect(tiles.map(({ name }) => name)).toEqual(['N61E008'])
    expect((await tiles[0].read()).heights[600]).toBe(700)
})

const whole = tiff('glo90-N61E008')

it.each([
    ['a.tif', 'one whole degree square', tiff('cut-out')],
    ['a.tif', 'in a map projection', tiff('projected')],
    ['a_HEM.tif', 'a mask', whole],
    ['a.tif', 'cut short', whole.subarray(0, 100)],
    ['a.tif', 'cut short', whole.subarray(0, whole.length - 300)],
    ['a.tif', 'damaged', whole.map((byte, at) => (at === 2000 ? ~byte : byte))],
    ['a.tif', 'not the GeoTIFF', Buffer.from('<html>Log in</html>')],
])('refuses %s: %s', (name, cause, content) =>
    expect(read(name, content)).rejects.toThrow(cause),
)
