import ActionButton from '@vario/components/atoms/ActionButton'
import Copy from '@vario/components/atoms/Copy'
import ImportButton from '@vario/components/organisms/imports/ImportButton'
import ImportResults from '@vario/components/organisms/imports/ImportResults'
import Page from '@vario/components/atoms/Page'
import ProgressLine from '@vario/components/atoms/ProgressLine'
import TitledCard from '@vario/components/atoms/TitledCard'
import ToggleRow from '@vario/components/atoms/ToggleRow'
import { useExportBackup } from '@vario/hooks/book-actions/use-export-backup'
import React, { useState } from 'react'

const PhoneBackupScreen: React.FC = () => {
    const [withImports, setWithImports] = useState(false)
    const { start, progress } = useExportBackup()
    return (
        <Page
            footer={
                progress ? (
                    <ProgressLine
                        fraction={progress.done / progress.total}
                        label="Packing the backup"
                    />
                ) : (
                    <ActionButton
                        icon="folder-zip-outline"
                        label="Make a backup"
                        onPress={() => start(withImports)}
                    />
                )
            }>
            <ImportResults />
            <TitledCard
                title="Back up"
                hint="Your live tracking code stays on this phone. A new phone gets its own.">
                <Copy>
                    One zip file with your flights, notes and marks, sites,
                    routes, sounds, wing and settings. Keep it somewhere other
                    than this phone.
                </Copy>
            </TitledCard>
            <TitledCard flush>
                <ToggleRow
                    icon="layers-triple"
                    title="With imports and terrain"
                    detail="Airspace, waypoints, obstacles and tiles. The file is much larger."
                    value={withImports}
                    onChange={setWithImports}
                />
            </TitledCard>
            <TitledCard title="Restore">
                <Copy>
                    It adds what this phone lacks, and mends damaged files.
                    Nothing that is here is deleted or replaced.
                </Copy>
                <ImportButton kind="outline" label="Restore a backup" />
            </TitledCard>
        </Page>
    )
}

export default PhoneBackupScreen
