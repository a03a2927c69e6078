import ActionButton from '@vario/components/atoms/ActionButton'
import Copy from '@vario/components/atoms/Copy'
import Popup from '@vario/components/atoms/Popup'
import React from 'react'
import dayjs from 'dayjs'
import { recordsText } from '@vario/utils/aero-text'
import type { ReplaceAnswer, ReplaceQuestion } from '@vario/types/imports'

interface ReplaceDialogProps {
    question: ReplaceQuestion
    onAnswer: (answer: ReplaceAnswer) => void
}

const ReplaceDialog: React.FC<ReplaceDialogProps> = ({
    question,
    onAnswer,
}) => {
    const { old, hasFarFewer } = question
    const choice = (
        label: string,
        answer: ReplaceAnswer,
        isAdvised: boolean,
    ) => (
        <ActionButton
            kind={isAdvised ? undefined : 'plain'}
            label={label}
            onPress={() => onAnswer(answer)}
        />
    )
    return (
        <Popup
            visible
            title={`Replace ${old.name}?`}
            onClose={() => onAnswer('keepOld')}
            actions={
                <>
                    {choice('Keep both', 'keepBoth', false)}
                    {choice('Keep the old', 'keepOld', hasFarFewer)}
                    {choice('Replace', 'replace', !hasFarFewer)}
                </>
            }>
            <Copy>
                {`The new file has ${recordsText(question)}. The one imported on ${dayjs(old.importedAt).format('D MMM YYYY')} has ${recordsText(old)}.`}
            </Copy>
            {hasFarFewer ? (
                <Copy role="alert" variant="strong" tone="caution">
                    That is far fewer. The download may have been cut short.
                </Copy>
            ) : null}
            {question.kind === 'waypoints' ? null : (
                <Copy variant="caption">
                    With both, the old edition stays in force, and alerts come
                    twice.
                </Copy>
            )}
        </Popup>
    )
}

export default ReplaceDialog
