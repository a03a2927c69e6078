import ActionButton from '@vario/components/atoms/ActionButton'
import Copy from '@vario/components/atoms/Copy'
import type { ImportOutcome } from '@vario/hooks/aero-actions/use-import-data'
import type { ImportedFile } from '@vario/types/aero'
import React from 'react'
import TitledCard from '@vario/components/atoms/TitledCard'
import { contentsText } from '@vario/utils/aero-text'

interface ImportOutcomeCardProps {
    outcome: ImportOutcome
    onShowProblems: (file: ImportedFile) => void
}

const ImportOutcomeCard: React.FC<ImportOutcomeCardProps> = ({
    outcome,
    onShowProblems,
}) => {
    if ('refusal' in outcome)
        return (
            <TitledCard>
                <Copy role="alert" tone="danger">
                    Not imported. {outcome.refusal}
                </Copy>
            </TitledCard>
        )
    const { file } = outcome
    return (
        <TitledCard>
            <Copy
                role="status"
                tone={file.problemCount > 0 ? 'caution' : 'lift'}>
                Imported {file.name}: {contentsText(file)}.
            </Copy>
            {file.problemCount > 0 ? (
                <ActionButton
                    kind="outline"
                    label="Show problems"
                    onPress={() => onShowProblems(file)}
                />
            ) : null}
        </TitledCard>
    )
}

export default ImportOutcomeCard
