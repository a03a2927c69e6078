import { readDataFile } from '@vario/formats/data-file/read'
import {
    OBSTACLE_CSV,
    SWISS_KML,
    fileOf,
    swissPlacemark,
} from '../../../fixtures/aero'
import { strToU8, zipSync } from 'fflate'

const read = (content: string | Uint8Array) => readDataFile(fileOf(content))

it.each([
    ['KML', SWISS_KML],
    ['KML with prefixes', SWISS_KML.replace(/<(\/?)(?=\w)/g, '<$1kml:')],
    [
        'KMZ',
        zipSync({
            'icon.png': new Uint8Array(3000),
            'doc.kml': strToU8(SWISS_KML),
        }),
    ],
])('reads Swiss %s, with cables as spans', async (_form, content) => {
    const { kind, obstacles, problems } = await read(content)
    expect([kind, problems]).toEqual(['obstacles', []])
    expect(obstacles).toEqual([
        {
            id: 'mast-1',
            lat: 45.994,
            lon: 7.004,
            heightAglM: 42,
            type: 'POLE',
            topMslM: 1342,
        },
        {
            id: 'lift_0001',
            lat: 45.9925,
            lon: 6.987,
            heightAglM: 150,
            heightAssumed: true,
            type: 'CABLE_CAR',
            topMslM: 1300,
            span: [
                [45.99, 6.98],
                [45.995, 6.994],
            ],
        },
    ])
})

it('streams a KMZ in small reads, and reports progress', async () => {
    const placemarks = Array.from({ length: 3000 }, (_, i) =>
        swissPlacemark(
            `m${i}`,
            'POLE',
            '30',
            '900',
            `<Point><coordinates>7,${46 + i / 1e4}</coordinates></Point>`,
        ),
    )
    const file = fileOf(
        zipSync(
            { 'doc.kml': strToU8(`<kml>${placemarks.join('')}</kml>`) },
            { level: 0 },
        ),
    )
    const reads = jest.spyOn(file, 'read')
    const onProgress = jest.fn()
    expect((await readDataFile(file, { onProgress })).count).toBe(3000)
    expect(
        Math.max(...reads.mock.calls.map(([start, end]) => end! - start!)),
    ).toBeLessThan(file.size / 3)
    expect(onProgress).toHaveBeenLastCalledWith(1)
})

it('refuses a KMZ that is cut short, or that holds no KML', async () => {
    await expect(
        read(zipSync({ 'doc.kml': strToU8(SWISS_KML) }).slice(0, 200)),
    ).rejects.toThrow('cut short')
    await expect(
        read(zipSync({ 'a.png': strToU8('AC D'), 'b.png': strToU8('') })),
    ).rejects.toThrow('holds no airspace')
})

/** Sets the unpacked size that a zip's directory gives for its one file. */
const declaring = (archive: Uint8Array, bytes: number) => {
    const changed = Buffer.from(archive)
    changed.writeUInt32LE(bytes, changed.lastIndexOf('PK\x01\x02') + 24)
    return changed
}

it('refuses a KMZ that declares more than 1 GB', async () => {
    const archive = zipSync({ 'doc.kml': strToU8(SWISS_KML) })
    await expect(read(declaring(archive, 1_200_000_000))).rejects.toThrow(
        'it is 1200 MB; the limit is 50 MB, or 1 GB',
    )
})

it('reads a table the same from a spreadsheet with decimal commas', async () => {
    const { obstacles } = await read(OBSTACLE_CSV)
    expect(obstacles).toMatchObject([
        { id: 'M1', lat: 45.995, lon: 7.003, heightAglM: 45.5, topMslM: 1520 },
        { heightAglM: 150, heightAssumed: true },
    ])
    const saved = `Obstacles 2026\r\n\r\n${OBSTACLE_CSV.replace(/,/g, ';').replace(/\./g, ',').replace('heightAglM', 'HEIGHT_AGL_M').replace('1520', "1'520")};;;;;\r\n`
    expect(await read(saved)).toMatchObject({ obstacles, problems: [] })
})

it('makes no obstacle of a row of totals', async () => {
    expect(
        await read(
            'id,lat,lon,heightAglM\nA,4.1,7,30\nB,4.2,7,20\nTotal,8.3,14,50',
        ),
    ).toMatchObject({
        count: 2,
        problems: [{ line: 4, message: expect.stringContaining('totals') }],
    })
})

it('names each bad row, and keeps an obstacle whose height is unreadable', async () => {
    const { obstacles, problems } = await read(
        `${OBSTACLE_CSV}X,,7,30,pylon,900\nY,46,5,7,1,30,pylon,900\nZ,46,7,tall,pylon,high`,
    )
    expect(obstacles[2]).toMatchObject({
        id: 'Z',
        heightAglM: 150,
        topMslM: null,
    })
    expect(problems.map(({ line }) => line)).toEqual([4, 5, 6, 6])
})

it.each(['M,46.5,7.5,30,pylon,"1,184"', 'M,"46,5","7,5",30,pylon,1.184'])(
    'tells thousands from decimals by the latitude in %s',
    async row =>
        expect((await read(OBSTACLE_CSV + row)).obstacles[2].topMslM).toBe(
            1184,
        ),
)

it('takes feet from a heading, and the name where there is no id', async () =>
    expect(
        (await read('name,lat,lon,Height AGL (ft),topMslFt\nM,46,7,100,5000'))
            .obstacles,
    ).toMatchObject([{ id: 'M', heightAglM: 30.48, topMslM: 1524 }]))

it('gives the higher size limit to a file that opens with a legend', async () => {
    const legend = `<Placemark><Point><coordinates>7,46</coordinates></Point></Placemark>${' '.repeat(5000)}`
    const text = SWISS_KML.replace('<Placemark', `${legend}$&`)
    const archive = declaring(
        zipSync({ 'doc.kml': strToU8(text) }),
        400_000_000,
    )
    expect(await read(archive)).toMatchObject({ kind: 'obstacles', count: 2 })
})
