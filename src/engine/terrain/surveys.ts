import type { LatLon } from '@vario/types/geo'
import type { Survey } from '@vario/formats/globe/messages'
import type { TileInfo } from '@vario/types/terrain'
import { coveredBounds } from './coverage'
import { BLOCKS_PER_DEGREE, tileNameAt } from './lattice'

export const surveysOf = (tiles: readonly TileInfo[]): Survey[] =>
    tiles
        .filter(({ blocks }) => blocks.length > 0)
        .map(tile => ({
            bounds: coveredBounds(tile),
            perDegree: tile.cells * BLOCKS_PER_DEGREE,
        }))

export const isSurveyed = (
    surveys: readonly Survey[],
    lat: number,
    lon: number,
): boolean =>
    surveys.some(
        ({ bounds }) =>
            lat >= bounds.south &&
            lat <= bounds.north &&
            lon >= bounds.west &&
            lon <= bounds.east,
    )

/** The tiles that are missing under some places, in the places' order. */
export const unsurveyedTiles = (
    surveys: readonly Survey[],
    places: readonly LatLon[],
): string[] => [
    ...new Set(
        places
            .filter(({ lat, lon }) => !isSurveyed(surveys, lat, lon))
            .map(tileNameAt),
    ),
]
