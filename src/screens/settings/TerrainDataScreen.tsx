import Confirmation from '@vario/components/molecules/common/Confirmation'
import Copy from '@vario/components/atoms/Copy'
import CoverageMap from '@vario/components/organisms/terrain/CoverageMap'
import GlyphButton from '@vario/components/atoms/GlyphButton'
import ImportButton from '@vario/components/organisms/imports/ImportButton'
import ImportResults from '@vario/components/organisms/imports/ImportResults'
import ListRow from '@vario/components/atoms/ListRow'
import type { MissingTile } from '@vario/engine/terrain/coverage'
import Page from '@vario/components/atoms/Page'
import type { TileInfo } from '@vario/types/terrain'
import TitledCard from '@vario/components/atoms/TitledCard'
import { blockBytes } from '@vario/engine/terrain/block'
import { useCoverage } from '@vario/hooks/terrain-view/use-coverage'
import { useImportStep } from '@vario/hooks/reads/imports'
import { useRemoveTile } from '@vario/hooks/terrain-actions/use-remove-tile'
import React, { useState } from 'react'

const describe = ({ cells, blocks, voidShare }: TileInfo): string => {
    const megabytes = (blocks.length * blockBytes(cells)) / 1e6
    const surveyed = Math.floor(1000 * (1 - voidShare)) / 10
    return `${cells > 120 ? 30 : 90} m grid · ${surveyed} % of the tile · ${megabytes.toFixed(1)} MB`
}

const someOf = (names: string[]): string =>
    names.length > 2
        ? `${names[0]} and ${names.length - 1} more`
        : names.join(' and ')

const whyMissing = ({ under, near }: MissingTile): string =>
    under.length > 0
        ? `Under ${someOf(under)}`
        : `Within a glide of ${someOf(near)}`

const TerrainDataScreen: React.FC = () => {
    const coverage = useCoverage()
    const { imported, bundled, missing, places, error } = coverage
    const isImporting = useImportStep()[0] !== null
    const removal = useRemoveTile()
    const [doomed, setDoomed] = useState<string | null>(null)

    return (
        <Page footer={<ImportButton label="Import tiles" />}>
            <ImportResults />
            <CoverageMap coverage={coverage} />
            <TitledCard title="Missing" flush={missing.length > 0}>
                {missing.map(tile => (
                    <ListRow
                        key={tile.name}
                        icon="alert-outline"
                        title={tile.name}
                        detail={whyMissing(tile)}
                    />
                ))}
                {missing.length === 0 && (
                    <Copy>
                        {places.length > 0
                            ? 'None: the ground around you and your sites is covered.'
                            : 'Add a site or wait for a position, and the tiles that you need are named here.'}
                    </Copy>
                )}
            </TitledCard>
            <TitledCard title="On this phone" flush>
                {imported.map(tile => (
                    <ListRow
                        key={tile.name}
                        icon="terrain"
                        title={tile.name}
                        detail={describe(tile)}
                        end={
                            <GlyphButton
                                icon="delete-outline"
                                label={`Remove ${tile.name}`}
                                disabled={isImporting || removal.isPending}
                                onPress={() => setDoomed(tile.name)}
                            />
                        }
                    />
                ))}
                {bundled.map((tile, index) => (
                    <ListRow
                        key={index}
                        icon="package-variant-closed"
                        title={`${tile.name}, built in`}
                        detail={describe(tile)}
                    />
                ))}
                <ListRow
                    icon="earth"
                    title="The world, built in"
                    detail={
                        error
                            ? `It could not be opened: ${error.message}`
                            : '9 km grid: good for a picture, never for a glide'
                    }
                />
            </TitledCard>
            <TitledCard title="Where to get tiles">
                <Copy selectable>
                    Tiles are free files of one degree, named after their
                    south-west corner. Copernicus GLO-90 and GLO-30 have no
                    voids, and come as GeoTIFF
                    (registry.opendata.aws/copernicus-dem). Viewfinder Panoramas
                    (viewfinderpanoramas.org/dem3.html) and NASA
                    (earthdata.nasa.gov) have .hgt files.
                </Copy>
                <Copy>
                    Download them in your browser, then import them here as they
                    are: .tif, .hgt, .zip or .gz, on a 90 or 30 m grid, several
                    at once.
                </Copy>
            </TitledCard>
            <Confirmation
                visible={doomed !== null}
                destructive
                title={`Remove ${doomed ?? 'tile'}?`}
                message="Glides over it will no longer be checked for ridges, until you import it again."
                confirmLabel="Remove"
                onConfirm={() => doomed && removal.mutate(doomed)}
                onClose={() => setDoomed(null)}
            />
        </Page>
    )
}

export default TerrainDataScreen
