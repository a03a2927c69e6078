import ImportOutcomeCard from '@vario/components/molecules/imports/ImportOutcomeCard'
import type { ImportedFile } from '@vario/types/aero'
import ImportedFileDialog from './ImportedFileDialog'
import ReplaceDialog from '@vario/components/molecules/imports/ReplaceDialog'
import { useImportedFiles } from '@vario/hooks/reads/aero'
import { useIsFocused } from '@react-navigation/native'
import React, { useState } from 'react'
import {
    useImportOutcomes,
    useReplaceQuestion,
} from '@vario/hooks/reads/imports'

/** What the last import did, and any question that it has. A question never shows over another screen. */
const ImportResults: React.FC = () => {
    const outcomes = useImportOutcomes()
    const files = useImportedFiles()
    const [question, answer] = useReplaceQuestion()
    const [opened, setOpened] = useState<ImportedFile | null>(null)
    if (!useIsFocused()) return null
    return (
        <>
            {outcomes
                .filter(
                    outcome =>
                        outcome.kind !== 'data' ||
                        files.some(({ copy }) => copy === outcome.file.copy),
                )
                .map((outcome, index) => (
                    <ImportOutcomeCard
                        key={index}
                        outcome={outcome}
                        onShowProblems={setOpened}
                    />
                ))}
            {opened ? (
                <ImportedFileDialog
                    file={opened}
                    onClose={() => setOpened(null)}
                />
            ) : null}
            {question ? (
                <ReplaceDialog question={question} onAnswer={answer} />
            ) : null}
        </>
    )
}

export default ImportResults
