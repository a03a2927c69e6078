import ActionButton from '@vario/components/atoms/ActionButton'
import FileDialog from './FileDialog'
import type { Flight } from '@vario/types/book'
import ListRow from '@vario/components/atoms/ListRow'
import Tag from '@vario/components/atoms/Tag'
import Tappable from '@vario/components/atoms/Tappable'
import TitledCard from '@vario/components/atoms/TitledCard'
import { useArrangeFiles } from '@vario/hooks/book-actions/use-arrange-files'
import { useUnits } from '@vario/hooks/reads/preferences'
import React, { useState } from 'react'
import { figuresText, fileTitle } from '@vario/utils/flight-text'

interface FlightFilesProps {
    flight: Flight
}

/** The logs of a flight. A tap on one leads to what can be done with it. */
const FlightFiles: React.FC<FlightFilesProps> = ({ flight }) => {
    const units = useUnits()
    const arrange = useArrangeFiles()
    const [openId, setOpenId] = useState<string | null>(null)
    const files = [flight, ...flight.otherFiles]
    const open = files.find(({ id }) => id === openId)
    if (files.length === 1)
        return (
            <TitledCard
                title="Log"
                flush
                hint={
                    flight.isApart
                        ? 'You have parted this log from another of the same flight.'
                        : undefined
                }>
                <ListRow
                    icon="file-document-outline"
                    title={fileTitle(flight)}
                    end={
                        flight.isApart && (
                            <ActionButton
                                kind="plain"
                                label="Join again"
                                onPress={() =>
                                    arrange.mutate({
                                        id: flight.id,
                                        how: 'join',
                                    })
                                }
                            />
                        )
                    }
                />
            </TitledCard>
        )
    return (
        <TitledCard
            title="Logs"
            flush
            hint="These logs are of one flight, which is counted once.">
            {files.map(file => (
                <Tappable
                    key={file.id}
                    testID="flight-file"
                    onPress={() => setOpenId(file.id)}>
                    <ListRow
                        icon="file-document-outline"
                        title={fileTitle(file)}
                        detail={figuresText(file, units)}
                        end={file === flight && <Tag label="Counts" />}
                    />
                </Tappable>
            ))}
            {open && (
                <FileDialog
                    file={open}
                    counts={open === flight}
                    onClose={() => setOpenId(null)}
                />
            )}
        </TitledCard>
    )
}

export default FlightFiles
