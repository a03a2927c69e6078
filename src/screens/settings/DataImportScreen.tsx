import ActionButton from '@vario/components/atoms/ActionButton'
import Confirmation from '@vario/components/molecules/common/Confirmation'
import ImportOutcomeCard from '@vario/components/molecules/imports/ImportOutcomeCard'
import ImportedFileDialog from '@vario/components/organisms/imports/ImportedFileDialog'
import ListRow from '@vario/components/atoms/ListRow'
import Page from '@vario/components/atoms/Page'
import ProgressLine from '@vario/components/atoms/ProgressLine'
import TitledCard from '@vario/components/atoms/TitledCard'
import dayjs from 'dayjs'
import { useImportData } from '@vario/hooks/aero-actions/use-import-data'
import { useRemoveDataFile } from '@vario/hooks/aero-actions/use-remove-data-file'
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
        formats: 'CUP, GPX, KML, WPT, DAT or XCTSK',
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
    const { start, cancel, progress, outcomes } = useImportData()
    const { mutate: remove } = useRemoveDataFile()
    const [opened, setOpened] = useState<ImportedFile | null>(null)
    const [removing, setRemoving] = useState<ImportedFile | null>(null)

    const footer = progress ? (
        <>
            <ProgressLine
                fraction={progress.done}
                label={`${progress.done < 1 ? 'Reading' : 'Storing'} ${progress.name}`}
            />
            <ActionButton kind="outline" label="Cancel" onPress={cancel} />
        </>
    ) : (
        <ActionButton
            icon="file-import-outline"
            label="Import files"
            onPress={start}
        />
    )
    return (
        <Page footer={footer}>
            {outcomes
                .filter(
                    outcome =>
                        'refusal' in outcome ||
                        files.some(({ copy }) => copy === outcome.file.copy),
                )
                .map((outcome, index) => (
                    <ImportOutcomeCard
                        key={index}
                        outcome={outcome}
                        onShowProblems={setOpened}
                    />
                ))}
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
            {opened ? (
                <ImportedFileDialog
                    file={opened}
                    busy={progress !== null}
                    onReplace={() => {
                        start(opened)
                        setOpened(null)
                    }}
                    onRemove={() => {
                        setRemoving(opened)
                        setOpened(null)
                    }}
                    onClose={() => setOpened(null)}
                />
            ) : null}
            <Confirmation
                visible={removing !== null}
                title={`Remove ${removing?.name}?`}
                message={
                    removing?.kind === 'waypoints'
                        ? 'Its waypoints and tasks go. Routes that you saved stay.'
                        : 'It will no longer be drawn, and will give no alerts.'
                }
                confirmLabel="Remove"
                destructive
                onConfirm={() => removing && remove(removing)}
                onClose={() => setRemoving(null)}
            />
        </Page>
    )
}

export default DataImportScreen
