import type { GeoTIFFImage } from 'geotiff'
import type { InputFile } from '@vario/types/files'
import type { Job } from '@vario/engine/job'
import type { ReadOptions } from '@vario/formats/pieces'
import type { Tile } from '@vario/types/terrain'
import { inflateWhole } from '@vario/formats/zip/inflate'
import { tileNameAt } from '@vario/engine/terrain/lattice'
import { type Axis, onSquareGrid } from './grid'
import {
    HeightScreen,
    MAX_TILE_SIDE,
    TILE_SIDES,
} from '@vario/formats/hgt/decode'

/** 3601 samples a side of 4 bytes each, unpacked, with overviews and padding. */
export const MAX_GEOTIFF_BYTES = 100_000_000
const DEFLATE = [8, 32_946]
/** None, LZW and PackBits. The library's other codecs need WebAssembly, which a phone lacks. */
const PLAIN_CODECS = [1, 5, 32_773]
const GEOGRAPHIC = 2
const METRES = 9001
/** A millisecond or two on a phone. */
const STEP_BYTES = 8192

export interface GeoTiffTile {
    name: string
    read(options: ReadOptions): Promise<Tile>
}

const unreadable = (): never => {
    throw new Error('the GeoTIFF file is damaged or cut short')
}

/** Where the image lies. It must be one whole degree square, give or take its edge samples. */
const placeOf = (
    image: GeoTIFFImage,
): { name: string; across: Axis; down: Axis } => {
    const keys = image.getGeoKeys()
    if (!keys) throw new Error('it is a TIFF picture, not a GeoTIFF of terrain')
    if (keys.GTModelTypeGeoKey !== GEOGRAPHIC)
        throw new Error(
            'it is in a map projection; a tile must be in latitude and longitude (EPSG:4326)',
        )
    if ((keys.VerticalUnitsGeoKey ?? METRES) !== METRES)
        throw new Error('its heights are not in metres')
    const [originLon, originLat] = image.getOrigin()
    const [stepLon, stepLat] = image.getResolution()
    const toCentre = image.pixelIsArea() ? 0.5 : 0
    const [west, north] = [Math.round(originLon), Math.round(originLat)]
    const across: Axis = {
        count: image.getWidth(),
        firstDeg: originLon + toCentre * stepLon - west,
        stepDeg: stepLon,
    }
    const down: Axis = {
        count: image.getHeight(),
        firstDeg: north - originLat - toCentre * stepLat,
        stepDeg: -stepLat,
    }
    if (Math.max(across.count, down.count) > MAX_TILE_SIDE)
        throw new Error(
            `it has ${across.count} by ${down.count} samples; the limit for a tile is ${MAX_TILE_SIDE} a side`,
        )
    const spansDegree = ({ count, firstDeg, stepDeg }: Axis): boolean =>
        Math.abs(firstDeg) < 1.01 * stepDeg &&
        Math.abs(firstDeg + (count - 1) * stepDeg - 1) < 1.01 * stepDeg
    if (
        !spansDegree(across) ||
        !spansDegree(down) ||
        Math.abs(north - 0.5) > 90
    )
        throw new Error(
            'it does not cover one whole degree square; download the tiles themselves, not a cut-out',
        )
    if (down.count < TILE_SIDES[0] - 1 || across.count < down.count / 10)
        throw new Error('it is coarser than 3 arc seconds (90 m)')
    return { name: tileNameAt({ lat: north - 1, lon: west }), across, down }
}

const checkSamples = (image: GeoTIFFImage, compression: number): void => {
    if (image.getSamplesPerPixel() !== 1 || image.getBitsPerSample() < 16)
        throw new Error('it is a picture or a mask, not a grid of heights')
    if (
        !image.littleEndian ||
        ![...DEFLATE, ...PLAIN_CODECS].includes(compression)
    )
        throw new Error(
            'it is stored in a way that cannot be read here; save it little-endian, with Deflate or LZW',
        )
}

/** The library unpacks a block of 4 MB in one go, so Deflate and the predictor are run here, a few rows at a time. */
const readSamples = async (
    image: GeoTIFFImage,
    compression: number,
    screen: HeightScreen,
    { run, onProgress }: ReadOptions,
): Promise<Int16Array> => {
    const { getDecoder } = await import('geotiff')
    const [width, height] = [image.getWidth(), image.getHeight()]
    const [tileWidth, tileHeight] = [
        image.getTileWidth(),
        image.getTileHeight(),
    ]
    const rowBytes = tileWidth * image.getBytesPerPixel()
    if (!(
        rowBytes * tileHeight > 0 && rowBytes * tileHeight < MAX_GEOTIFF_BYTES
    ))
        unreadable()
    const layout = {
        tileWidth,
        tileHeight,
        planarConfiguration: 1,
        bitsPerSample: image.getBitsPerSample(),
    }
    const predictor = (await image.fileDirectory.loadValue('Predictor')) ?? 1
    const predicted = await getDecoder(1, { ...layout, predictor })
    const codec = await getDecoder(compression, { ...layout, predictor: 1 })
    const unpack = async (packed: ArrayBufferLike): Promise<Uint8Array> =>
        DEFLATE.includes(compression)
            ? run(
                  inflateWhole(
                      'zlib',
                      new Uint8Array(packed),
                      rowBytes * tileHeight,
                  ),
              )
            : new Uint8Array(await codec.decode(packed))

    const samples = new Int16Array(width * height)
    const noData = image.getGDALNoData()
    const bandRows = Math.ceil(STEP_BYTES / rowBytes)
    const blocksAcross = Math.ceil(width / tileWidth)
    const blockCount = blocksAcross * Math.ceil(height / tileHeight)

    function* keep(
        band: ArrayBufferLike,
        left: number,
        top: number,
    ): Job<void> {
        const values = image.getArrayForSample(0, band)
        const count = Math.min(tileWidth, width - left)
        for (let row = 0; row * tileWidth < values.length; row++) {
            const line = values.subarray(
                row * tileWidth,
                row * tileWidth + count,
            )
            screen.copy(line, samples, (top + row) * width + left, noData)
        }
        yield
    }

    for (let block = 0; block < blockCount; block++) {
        const left = (block % blocksAcross) * tileWidth
        const top = Math.floor(block / blocksAcross) * tileHeight
        const rows = Math.min(tileHeight, height - top)
        let bytes: Uint8Array | undefined
        await image.getTileOrStrip(left / tileWidth, top / tileHeight, 0, {
            decode: async packed => (bytes = await unpack(packed)).buffer,
        })
        if (!bytes)
            throw new Error('it is a sparse GeoTIFF, with blocks left out')
        if (bytes.length < rows * rowBytes) unreadable()
        for (let row = 0; row < rows; row += bandRows) {
            const end = Math.min(rows, row + bandRows)
            const band = bytes.slice(row * rowBytes, end * rowBytes).buffer
            await run(keep(await predicted.decode(band), left, top + row))
        }
        onProgress?.((block + 1) / blockCount)
    }
    return samples
}

/** Reads the header of a one-degree GeoTIFF, such as a Copernicus tile. The library is loaded at the first one. */
export const openGeoTiff = async (file: InputFile): Promise<GeoTiffTile> => {
    const { GeoTIFF } = await import('geotiff')
    const fetchSlice = async ({
        offset,
        length,
    }: {
        offset: number
        length: number
    }) => {
        // The library reads ahead, also past the end of a small file.
        const end = Math.min(file.size, offset + length)
        if (!(offset < end)) unreadable()
        const data = new Uint8Array(await file.read(offset, end)).buffer
        return { offset, length: end - offset, data }
    }
    const image = await GeoTIFF.fromSource({
        fileSize: file.size,
        fetchSlice,
        fetch: slices =>
            Promise.all(
                slices.map(async slice => (await fetchSlice(slice)).data),
            ),
        close: async () => {},
    })
        .then(tiff => tiff.getImage())
        .catch(unreadable)
    const { name, across, down } = placeOf(image)
    const compression = image.fileDirectory.getValue('Compression') ?? 1
    checkSamples(image, compression)
    const size = down.count > TILE_SIDES[0] ? MAX_TILE_SIDE : TILE_SIDES[0]
    return {
        name,
        read: async options => {
            const screen = new HeightScreen(name)
            const samples = await readSamples(
                image,
                compression,
                screen,
                options,
            )
            screen.conclude(samples.length)
            const heights = await options.run(
                onSquareGrid(samples, across, down, size),
            )
            return { name, size, heights }
        },
    }
}
