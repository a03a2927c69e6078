import AglTilesNotice from '@vario/components/organisms/airspace/AglTilesNotice'
import Copy from '@vario/components/atoms/Copy'
import ImportButton from '@vario/components/organisms/imports/ImportButton'
import ImportResults from '@vario/components/organisms/imports/ImportResults'
import ImportedFileDialog from '@vario/components/organisms/imports/ImportedFileDialog'
import ListRow from '@vario/components/atoms/ListRow'
import Page from '@vario/components/atoms/Page'
import TitledCard from '@vario/components/atoms/TitledCard'
import dayjs from 'dayjs'
import type { DataKind, ImportedFile } from '@vario/types/aero'
import { OBSTACLE_CAUTION, contentsText } from '@vario/utils/aero-text'
import React, { useState } from 'react'
import { useAeroLibrary, useImportedFiles } from '@vario/hooks/reads/aero'

const SECTIONS: {
    kind: DataKind
    title: string
    icon: string
    formats: string
    hint?: string
}[] = [
    {
        kind: 'airspace',
        title: 'Airspace',
        icon: 'vector-polygon',
        formats: 'An OpenAir file (.txt or .openair)',
    },
    {
        kind: 'waypoints',
        title: 'Waypoints',
        icon: 'map-marker-outline',
        formats: 'CUP, CUPX, GPX, KML, WPT, DAT or XCTSK',
    },
    {
        kind: 'obstacles',
        title: 'Obstacles (beta)',
        icon: 'transmission-tower',
        formats: 'The Swiss KMZ or KML, or a CSV table',
        hint: OBSTACLE_CAUTION,
    },
]

const DataImportScreen: React.FC = () => {
    const files = useImportedFiles()
    const { faults } = useAeroLibrary()
    const [opened, setOpened] = useState<ImportedFile | null>(null)

    return (
        <Page footer={<ImportButton label="Import files" />}>
            <ImportResults />
            <AglTilesNotice />
            {SECTIONS.map(({ kind, title, icon, formats, hint }) => {
                const ofKind = files.filter(file => file.kind === kind)
                return (
                    <TitledCard key={kind} flush title={title} hint={hint}>
                        {ofKind.length === 0 ? (
                            <ListRow
                                icon={icon}
                                title="None imported"
                                detail={formats}
                            />
                        ) : null}
                        {ofKind.map(file => (
                            <ListRow
                                key={file.id}
                                icon={faults[file.id] ? 'alert' : icon}
                                title={file.name}
                                detail={
                                    faults[file.id]
                                        ? `Not loaded: ${faults[file.id]}. Replace it.`
                                        : `${contentsText(file)}\nImported ${dayjs(file.importedAt).format('D MMM YYYY')}`
                                }
                                onPress={() => setOpened(file)}
                            />
                        ))}
                    </TitledCard>
                )
            })}
            <Copy variant="caption">
                Files may be zipped. Terrain tiles, flights and tone files are
                taken here too.
            </Copy>
            {opened ? (
                <ImportedFileDialog
                    file={opened}
                    onClose={() => setOpened(null)}
                />
            ) : null}
        </Page>
    )
}

export default DataImportScreen
