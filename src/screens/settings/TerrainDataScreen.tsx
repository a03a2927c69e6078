import ActionButton from '@vario/components/atoms/ActionButton'
import Confirmation from '@vario/components/molecules/common/Confirmation'
import Copy from '@vario/components/atoms/Copy'
import CoverageMap from '@vario/components/organisms/terrain/CoverageMap'
import GlyphButton from '@vario/components/atoms/GlyphButton'
import ListRow from '@vario/components/atoms/ListRow'
import type { MissingTile } from '@vario/engine/terrain/coverage'
import Page from '@vario/components/atoms/Page'
import ProgressLine from '@vario/components/atoms/ProgressLine'
import type { TileInfo } from '@vario/types/terrain'
import TitledCard from '@vario/components/atoms/TitledCard'
import { blockBytes } from '@vario/engine/terrain/block'
import { useCoverage } from '@vario/hooks/terrain-view/use-coverage'
import { useImportTiles } from '@vario/hooks/terrain-actions/use-import-tiles'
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
    const {
        mutate: importTiles,
        data: report,
        progress,
        isPending,
    } = useImportTiles()
    const removal = useRemoveTile()
    const [doomed, setDoomed] = useState<string | null>(null)

    return (
        <Page
            footer={
                progress ? (
                    <ProgressLine
                        fraction={progress.share}
                        label={`Importing ${progress.name} (${progress.number} of ${progress.count})`}
                    />
                ) : (
                    <ActionButton
                        label="Import tiles"
                        icon="file-import"
                        busy={isPending}
                        onPress={() => importTiles()}
                    />
                )
            }>
            {report && (
                <TitledCard title="Last import">
                    {report.imported.length > 0 && (
                        <Copy
                            role="status"
                            tone="lift">{`Imported ${report.imported.join(', ')}`}</Copy>
                    )}
                    {report.refusals.map((refusal, index) => (
                        <Copy
                            key={index}
                            role="alert"
                            tone="danger">{`Refused ${refusal}`}</Copy>
                    ))}
                </TitledCard>
            )}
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
                                disabled={isPending || removal.isPending}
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
                    Tiles are free .hgt files of one degree, named after their
                    south-west corner. Viewfinder Panoramas
                    (viewfinderpanoramas.org/dem3.html) has them with the voids
                    in mountains filled. NASA publishes SRTM at
                    earthdata.nasa.gov.
                </Copy>
                <Copy>
                    Download them in your browser, then import them here as they
                    are: .hgt, .zip or .gz, at 1 or 3 arc seconds, several at
                    once.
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
