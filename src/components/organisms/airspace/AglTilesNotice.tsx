import React from 'react'
import TerrainDataLink from '@vario/components/molecules/terrain/TerrainDataLink'
import { useAeroLibrary } from '@vario/hooks/reads/aero'
import { useCoverage } from '@vario/hooks/terrain-view/use-coverage'

const MOST_NAMED = 6

/** Names the tiles that the imported airspace needs: those around the pilot first, then those with the most of it. */
const AglTilesNotice: React.FC = () => {
    const { aglTiles } = useAeroLibrary()
    const { imported, missing } = useCoverage()
    const near = missing
        .map(({ name }) => name)
        .filter(name => aglTiles.has(name))
    const others = [...aglTiles]
        .filter(
            ([name]) =>
                !near.includes(name) &&
                !imported.some(tile => tile.name === name),
        )
        .sort((one, other) => other[1] - one[1])
        .map(([name]) => name)
    const names = [...near, ...others]
    if (names.length === 0) return null
    const more =
        names.length > MOST_NAMED
            ? ` and ${names.length - MOST_NAMED} more`
            : ''
    return (
        <TerrainDataLink
            text={`Some airspace is measured from the ground, so its alerts are unsure without terrain. Of these tiles, import those where you fly: ${names.slice(0, MOST_NAMED).join(', ')}${more}.`}
        />
    )
}

export default AglTilesNotice
