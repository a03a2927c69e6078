import Copy from '@vario/components/atoms/Copy'
import type { Flight } from '@vario/types/book'
import ListRow from '@vario/components/atoms/ListRow'
import Popup from '@vario/components/atoms/Popup'
import React from 'react'
import { View } from 'react-native'
import { fileTitle } from '@vario/utils/flight-text'
import { messageOf } from '@vario/utils/errors'
import { useArrangeFiles } from '@vario/hooks/book-actions/use-arrange-files'
import { useExportFlight } from '@vario/hooks/book-actions/use-export-flight'
import { useIgcText } from '@vario/hooks/book-queries/use-signing'

interface FileDialogProps {
    /** One of a flight's several logs. */
    file: Flight
    counts: boolean
    onClose: () => void
}

const FileDialog: React.FC<FileDialogProps> = ({ file, counts, onClose }) => {
    const arrange = useArrangeFiles()
    const exporting = useExportFlight(file.id)
    const igcText = useIgcText(file)
    const done = { onSuccess: onClose }
    return (
        <Popup visible title={fileTitle(file)} onClose={onClose}>
            <View>
                {!counts && (
                    <ListRow
                        icon="check-circle-outline"
                        title="Count this log"
                        detail="Its track and figures stand for the flight"
                        onPress={() =>
                            arrange.mutate({ id: file.id, how: 'count' }, done)
                        }
                    />
                )}
                <ListRow
                    icon="share-variant"
                    title="Export IGC"
                    detail={igcText}
                    onPress={() =>
                        exporting.isPending || exporting.mutate('igc', done)
                    }
                />
                <ListRow
                    icon="call-split"
                    title="Make it a flight of its own"
                    detail="It can then be counted, marked or deleted by itself"
                    onPress={() =>
                        arrange.mutate({ id: file.id, how: 'part' }, done)
                    }
                />
            </View>
            {exporting.error && (
                <Copy tone="danger" role="alert">
                    {messageOf(exporting.error)}
                </Copy>
            )}
        </Popup>
    )
}

export default FileDialog
