import ActionButton from '@vario/components/atoms/ActionButton'
import Copy from '@vario/components/atoms/Copy'
import type { ImportReport } from '@vario/types/book'
import Popup from '@vario/components/atoms/Popup'
import React from 'react'
import { View } from 'react-native'
import { countText } from '@vario/utils/flight-text'
import { flightsHeadline, otherFilesText } from '@vario/utils/import-text'

interface ImportOutcomeProps {
    report: ImportReport
    onClose: () => void
}

/** A folder of the wrong files should not fill the dialog with a thousand lines. */
const MAX_LISTED = 50

const ImportOutcome: React.FC<ImportOutcomeProps> = ({ report, onClose }) => {
    const { rides, joined, others, namesSeveral, failed } = report
    return (
        <Popup
            visible
            title={flightsHeadline(report)}
            onClose={onClose}
            actions={<ActionButton label="Done" onPress={onClose} />}>
            {rides > 0 && (
                <Copy>
                    A ride is not counted. If it was a flight, one tap at the
                    top of the book says so.
                </Copy>
            )}
            {joined > 0 && (
                <Copy>{`${countText(joined, 'log')} joined another of the same flight, which counts once.`}</Copy>
            )}
            {others > 0 && (
                <Copy>{`Other pilots', by the name in the file: ${countText(others, 'flight')}. These stay out of your totals; each flight's Stats can change that.`}</Copy>
            )}
            {namesSeveral && others === 0 && (
                <Copy>
                    The files name several pilots, and all count as yours. With
                    your name under Settings, Pilot, the others stay out of your
                    totals.
                </Copy>
            )}
            {otherFilesText(report).map(line => (
                <Copy key={line}>{line}</Copy>
            ))}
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
