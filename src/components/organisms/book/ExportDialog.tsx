import { ActivityIndicator } from 'react-native-paper'
import Copy from '@vario/components/atoms/Copy'
import type { Flight } from '@vario/types/book'
import ListRow from '@vario/components/atoms/ListRow'
import Popup from '@vario/components/atoms/Popup'
import React from 'react'
import { View } from 'react-native'
import { fileTitle } from '@vario/utils/flight-text'
import { messageOf } from '@vario/utils/errors'
import { useExportFlight } from '@vario/hooks/book-actions/use-export-flight'
import { useIgcText } from '@vario/hooks/book-queries/use-signing'
import { useShareSummary } from '@vario/hooks/book-actions/use-share-summary'

interface ExportDialogProps {
    flight: Flight
    /** Absent for a log with no track. */
    onPicture?: () => void
    onClose: () => void
}

/** It stays open until the share sheet is done: iOS cannot show one from a dialog that is closing. */
const ExportDialog: React.FC<ExportDialogProps> = ({
    flight,
    onPicture,
    onClose,
}) => {
    const file = useExportFlight(flight.id)
    const igcText = useIgcText(flight)
    const summary = useShareSummary()
    const error = file.error ?? summary.error
    const fileRow = (
        format: 'igc' | 'kml',
        icon: string,
        detail: string,
    ): React.ReactElement => (
        <ListRow
            icon={icon}
            title={`Export ${format.toUpperCase()}`}
            detail={detail}
            end={
                file.isPending &&
                file.variables === format && (
                    <ActivityIndicator aria-label="Exporting" />
                )
            }
            onPress={() =>
                file.isPending || file.mutate(format, { onSuccess: onClose })
            }
        />
    )
    return (
        <Popup visible title="Export and share" onClose={onClose}>
            <View>
                {fileRow(
                    'igc',
                    'file-document-outline',
                    flight.otherFiles.length > 0
                        ? `${fileTitle(flight)}: the log that counts. The others are under Stats.`
                        : igcText,
                )}
                {fileRow('kml', 'earth', 'For Google Earth, coloured by climb')}
                {onPicture && (
                    <ListRow
                        icon="image-outline"
                        title="Share a picture"
                        detail="The track and the figures on one card"
                        onPress={onPicture}
                    />
                )}
                <ListRow
                    icon="message-text-outline"
                    title="Share a summary"
                    detail="Site, distance and airtime as text"
                    onPress={() =>
                        summary.mutate(flight, { onSuccess: onClose })
                    }
                />
            </View>
            {error && (
                <Copy tone="danger" role="alert">
                    {messageOf(error)}
                </Copy>
            )}
        </Popup>
    )
}

export default ExportDialog
