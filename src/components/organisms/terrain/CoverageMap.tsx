import type { Bounds } from '@vario/types/geo'
import type { Coverage } from '@vario/hooks/terrain-view/use-coverage'
import SceneMap from '@vario/components/organisms/map/SceneMap'
import { View } from 'react-native'
import { boundsAround } from '@vario/engine/geo/sphere'
import { centreOf } from '@vario/engine/geo/bounds'
import { coveredBounds } from '@vario/engine/terrain/coverage'
import { tileBounds } from '@vario/engine/terrain/lattice'
import { useReliefLayer } from '@vario/hooks/map-layers/use-relief-layer'
import type { MapShape, MapWindow } from '@vario/types/map'
import React, { useMemo, useState } from 'react'
import { corner, themedStyles, usePalette } from '@vario/theme'

interface CoverageMapProps {
    coverage: Coverage
}

/** Shows a tile and its neighbours. */
const RADIUS_M = 110_000

const useStyles = themedStyles(() => ({
    map: { height: 220, borderRadius: corner.m, overflow: 'hidden' },
}))

const boxShapes = (
    id: string,
    label: string,
    bounds: Bounds,
    color: string,
    dash?: [number, number],
): MapShape[] => {
    const { south, west, north, east } = bounds
    const points = [
        [north, west],
        [north, east],
        [south, east],
        [south, west],
        [north, west],
    ].map(([lat, lon]) => ({ lat, lon }))
    return [
        {
            id: `${id}-box`,
            kind: 'line',
            points,
            stroke: { color, width: 2, dash },
        },
        {
            id: `${id}-name`,
            kind: 'marker',
            at: centreOf(bounds),
            symbol: 'none',
            color,
            label,
        },
    ]
}

/** The tiles that the app has, outlined, and the missing ones, dashed. */
const CoverageMap: React.FC<CoverageMapProps> = ({ coverage }) => {
    const styles = useStyles()
    const { lift, caution, ink } = usePalette()
    const [window, setWindow] = useState<MapWindow | null>(null)
    const relief = useReliefLayer(window)
    const { imported, bundled, missing, places } = coverage
    const shapes = useMemo(
        (): MapShape[] => [
            ...missing.flatMap(({ name }) =>
                boxShapes(
                    `missing-${name}`,
                    name,
                    tileBounds(name),
                    caution,
                    [6, 4],
                ),
            ),
            ...[...imported, ...bundled].flatMap((tile, index) =>
                boxShapes(
                    `tile-${index}`,
                    tile.name,
                    coveredBounds(tile),
                    lift,
                ),
            ),
            ...places.map((at, index): MapShape => ({
                id: `place-${index}`,
                kind: 'marker',
                at,
                symbol: 'dot',
                color: ink,
            })),
        ],
        [imported, bundled, missing, places, lift, caution, ink],
    )
    const [first] = [...imported, ...bundled]
    const centre = places[0] ?? (first && centreOf(coveredBounds(first)))
    if (!centre) return null
    return (
        <View style={styles.map}>
            <SceneMap
                shapes={[...relief, ...shapes]}
                camera={{ fit: boundsAround(centre, RADIUS_M) }}
                onWindowChange={setWindow}
            />
        </View>
    )
}

export default CoverageMap
