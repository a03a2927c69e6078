import { ActivityIndicator } from 'react-native-paper'
import Confirmation from '@vario/components/molecules/common/Confirmation'
import ListRow from '@vario/components/atoms/ListRow'
import TitledCard from '@vario/components/atoms/TitledCard'
import React, { useState } from 'react'
import {
    useDeleteSensorRecording,
    useSensorRecordings,
    useShareSensorRecording,
} from '@vario/hooks/book-actions/use-sensor-recording'

interface SensorRecordingProps {
    logId: string
}

/** Shows nothing for a log whose sensors were not recorded. */
const SensorRecording: React.FC<SensorRecordingProps> = ({ logId }) => {
    const bytes = useSensorRecordings().get(logId)
    const share = useShareSensorRecording()
    const remove = useDeleteSensorRecording()
    const [isAsking, setIsAsking] = useState(false)
    if (!bytes) return null
    return (
        <TitledCard
            title="Sensor recording"
            flush
            hint="It holds motion, pressure, time and height, and no position.">
            <ListRow
                icon="share-variant"
                title="Share the recording"
                detail={`${Math.max(0.1, bytes / 1e6).toFixed(1)} MB, as packed CSV`}
                end={
                    share.isPending && (
                        <ActivityIndicator aria-label="Exporting" />
                    )
                }
                onPress={() => share.isPending || share.mutate(logId)}
            />
            <ListRow
                icon="delete-outline"
                title="Delete the recording"
                detail="The flight stays"
                onPress={() => setIsAsking(true)}
            />
            <Confirmation
                visible={isAsking}
                destructive
                title="Delete this recording?"
                message="The raw sensor samples are removed from this phone for good. The flight and its log stay."
                confirmLabel="Delete"
                onConfirm={() => remove.mutate(logId)}
                onClose={() => setIsAsking(false)}
            />
        </TitledCard>
    )
}

export default SensorRecording
