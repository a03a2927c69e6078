import ActionButton from '@vario/components/atoms/ActionButton'
import ProgressLine from '@vario/components/atoms/ProgressLine'
import React from 'react'
import { useImportFiles } from '@vario/hooks/import-actions/use-import-files'
import { useImportStep } from '@vario/hooks/reads/imports'

interface ImportButtonProps {
    label: string
    kind?: 'solid' | 'outline'
}

/** For a screen's footer. It takes any kind of file, and shows the progress of whichever import is running. */
const ImportButton: React.FC<ImportButtonProps> = ({ label, kind }) => {
    const { mutate: importFiles } = useImportFiles()
    const [step, cancel] = useImportStep()
    return step ? (
        <>
            <ProgressLine fraction={step.share} label={step.label} />
            <ActionButton kind="outline" label="Stop" onPress={cancel} />
        </>
    ) : (
        <ActionButton
            kind={kind}
            icon="file-import-outline"
            label={label}
            onPress={() => importFiles()}
        />
    )
}

export default ImportButton
