import ActionButton from '@vario/components/atoms/ActionButton'
import Copy from '@vario/components/atoms/Copy'
import type { ImportOutcome } from '@vario/types/imports'
import type { ImportedFile } from '@vario/types/aero'
import React from 'react'
import TitledCard from '@vario/components/atoms/TitledCard'
import { outcomeWords } from '@vario/utils/import-text'

interface ImportOutcomeCardProps {
    outcome: ImportOutcome
    onShowProblems: (file: ImportedFile) => void
}

const ImportOutcomeCard: React.FC<ImportOutcomeCardProps> = ({
    outcome,
    onShowProblems,
}) => {
    const { tone, headline, details } = outcomeWords(outcome)
    return (
        <TitledCard>
            <Copy role={tone === 'danger' ? 'alert' : 'status'} tone={tone}>
                {headline}
            </Copy>
            {details.map((detail, index) => (
                <Copy key={index} variant="caption">
                    {detail}
                </Copy>
            ))}
            {outcome.kind === 'data' && outcome.file.problemCount > 0 ? (
                <ActionButton
                    kind="outline"
                    label="Show problems"
                    onPress={() => onShowProblems(outcome.file)}
                />
            ) : null}
        </TitledCard>
    )
}

export default ImportOutcomeCard
