import type { LatLon } from '@vario/types/geo'
import type { TileInfo } from '@vario/types/terrain'
import { runtime } from '@vario/services/data/instance'
import { useMemo } from 'react'
import { useQuery } from '@tanstack/react-query'
import { useReading } from '@vario/hooks/use-reading'
import { useWatched } from '@vario/hooks/use-watched'
import {
    type MissingTile,
    findMissingTiles,
} from '@vario/engine/terrain/coverage'

export interface Coverage {
    imported: TileInfo[]
    bundled: TileInfo[]
    missing: MissingTile[]
    /** The pilot's position and the sites. */
    places: (LatLon & { name: string })[]
    /** Why the terrain inside the app could not be opened. */
    error: Error | null
}

/** To about a kilometre, so that the screen is not worked out anew with each fix. */
const roughly = (deg: number): number => (Math.floor(deg * 100) + 0.5) / 100

export const useCoverage = (): Coverage => {
    const own = useWatched(runtime.settings.terrainTiles)
    const sites = useWatched(runtime.settings.sites)
    const lat = useReading(
        ({ trail: { lastPosition } }) =>
            lastPosition && roughly(lastPosition.lat),
    )
    const lon = useReading(
        ({ trail: { lastPosition } }) =>
            lastPosition && roughly(lastPosition.lon),
    )
    const { data, error } = useQuery({
        queryKey: ['bundledTiles'],
        queryFn: () => runtime.elevation.bundledTiles(),
        staleTime: Infinity,
    })
    return useMemo(() => {
        const bundled = data ?? []
        const places = [
            ...(lat === null || lon === null
                ? []
                : [{ name: 'your position', lat, lon }]),
            ...sites,
        ]
        return {
            imported: [...own].sort((one, other) =>
                one.name.localeCompare(other.name),
            ),
            bundled,
            missing: findMissingTiles(own, bundled, places),
            places,
            error,
        }
    }, [own, sites, lat, lon, data, error])
}
