import ActionButton from '@vario/components/atoms/ActionButton'
import Copy from '@vario/components/atoms/Copy'
import type { ImportReport } from '@vario/types/book'
import Popup from '@vario/components/atoms/Popup'
import React from 'react'
import { View } from 'react-native'
import { countText } from '@vario/utils/flight-text'

interface ImportOutcomeProps {
    report: ImportReport
    onClose: () => void
}

/** A folder of the wrong files should not fill the dialog with a thousand lines. */
const MAX_LISTED = 50

const ImportOutcome: React.FC<ImportOutcomeProps> = ({ report, onClose }) => {
    const { added, duplicates, failed } = report
    return (
        <Popup
            visible
            title={
                added.length > 0
                    ? `${countText(added.length, 'flight')} imported`
                    : 'Nothing imported'
            }
            onClose={onClose}
            actions={<ActionButton label="Done" onPress={onClose} />}>
            {duplicates.length > 0 && (
                <Copy>{`Already in the book: ${countText(duplicates.length, 'file')}.`}</Copy>
            )}
            {failed.length > 0 && (
                <Copy tone="danger" role="alert">
                    {`${countText(failed.length, 'file')} could not be imported:`}
                </Copy>
            )}
            {failed.slice(0, MAX_LISTED).map(({ name, message }, i) => (
                <View key={i}>
                    <Copy variant="strong">{name}</Copy>
                    <Copy variant="caption">{message}</Copy>
                </View>
            ))}
            {failed.length > MAX_LISTED && (
                <Copy>{`And ${failed.length - MAX_LISTED} more.`}</Copy>
            )}
        </Popup>
    )
}

export default ImportOutcome
