import type { InputFile } from '@vario/types/files'
import type { Job } from '@vario/engine/job'
import type { NamedPlace } from '@vario/types/places'
import { decodeTextInSteps } from './text'
import { joinPieces } from './pieces'
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js'
import { wrap180 } from '@vario/engine/geo/sphere'
import type { Bounds, LatLon } from '@vario/types/geo'

/*
 * The towns inside the app, by cells of one degree, so that a region is read without the rest. First come the
 * offsets of the cells' texts, as little-endian 32-bit numbers. A cell has a line for each town, the largest first:
 * three digits each for thousandths of a degree north and east of its corner, a letter for its rank, and its name.
 */
const COLUMNS = 360
const CELLS = 180 * COLUMNS
const INDEX_BYTES = 4 * (CELLS + 1)
const TOWNS_PER_STEP = 200

const rowOf = (lat: number): number =>
    Math.max(0, Math.min(179, Math.floor(lat + 90)))

const cellOf = ({ lat, lon }: LatLon): number =>
    rowOf(lat) * COLUMNS + (Math.floor(wrap180(lon) + 180) % COLUMNS)

const cornerOf = (cell: number): LatLon => ({
    lat: Math.floor(cell / COLUMNS) - 90,
    lon: (cell % COLUMNS) - 180,
})

export const cellsIn = ({ south, west, north, east }: Bounds): number[] => {
    const cells = new Set<number>()
    for (let lat = Math.floor(south); lat <= north; lat++)
        for (let lon = Math.floor(west); lon <= east; lon++)
            cells.add(cellOf({ lat, lon }))
    return [...cells]
}

const thousandths = (deg: number): string =>
    String(Math.min(999, Math.round(1000 * (deg - Math.floor(deg))))).padStart(
        3,
        '0',
    )

export function* encodeTowns(towns: readonly NamedPlace[]): Job<Uint8Array> {
    const texts: string[] = Array(CELLS).fill('')
    for (const town of [...towns].sort((a, b) => b.rank - a.rank))
        texts[cellOf(town)] +=
            `${thousandths(town.lat)}${thousandths(town.lon)}${Math.round(town.rank).toString(36)}${town.name}\n`
    const pieces = texts.map(text => utf8fromStringLoose(text))
    const index = new DataView(new ArrayBuffer(INDEX_BYTES))
    let offset = INDEX_BYTES
    index.setUint32(0, offset, true)
    pieces.forEach(({ length }, cell) =>
        index.setUint32(4 * (cell + 1), (offset += length), true),
    )
    return yield* joinPieces([new Uint8Array(index.buffer), ...pieces])
}

export const readCell = async (
    file: InputFile,
    cell: number,
): Promise<Uint8Array> => {
    const { buffer, byteOffset } = await file.read(4 * cell, 4 * cell + 8)
    const index = new DataView(buffer, byteOffset)
    return file.read(index.getUint32(0, true), index.getUint32(4, true))
}

export function* decodeCell(
    bytes: Uint8Array,
    cell: number,
): Job<NamedPlace[]> {
    const corner = cornerOf(cell)
    const towns: NamedPlace[] = []
    for (const line of (yield* decodeTextInSteps(bytes))
        .split('\n')
        .slice(0, -1)) {
        towns.push({
            kind: 'town',
            lat: corner.lat + Number(line.slice(0, 3)) / 1000,
            lon: corner.lon + Number(line.slice(3, 6)) / 1000,
            rank: parseInt(line[6], 36),
            name: line.slice(7),
        })
        if (towns.length % TOWNS_PER_STEP === 0) yield
    }
    return towns
}
