import ActionButton from '@vario/components/atoms/ActionButton'
import type { BookRoutes } from '@vario/types/navigation'
import Confirmation from '@vario/components/molecules/common/Confirmation'
import ExportDialog from '@vario/components/organisms/book/ExportDialog'
import FlightHeadline from '@vario/components/molecules/review/FlightHeadline'
import FlightPages from '@vario/components/organisms/review/FlightPages'
import GlyphButton from '@vario/components/atoms/GlyphButton'
import NotesDialog from '@vario/components/organisms/book/NotesDialog'
import Page from '@vario/components/atoms/Page'
import Placard from '@vario/components/molecules/common/Placard'
import RecordingActions from '@vario/components/molecules/book/RecordingActions'
import { dateText } from '@vario/utils/time-text'
import { messageOf } from '@vario/utils/errors'
import { placeText } from '@vario/utils/flight-text'
import { useAppNavigation } from '@vario/hooks/use-app-navigation'
import { useDeleteFlight } from '@vario/hooks/book-actions/use-delete-flight'
import { useFlightReview } from '@vario/hooks/book-queries/use-flight-review'
import { useFlights } from '@vario/hooks/book-queries/use-flights'
import React, { useLayoutEffect, useState } from 'react'
import { type RouteProp, useRoute } from '@react-navigation/native'

const FlightDetailScreen: React.FC = () => {
    const { flightId } =
        useRoute<RouteProp<BookRoutes, 'FlightDetail'>>().params
    const navigation = useAppNavigation()
    const book = useFlights()
    const flight = book.flights?.find(each => each.id === flightId)
    const { data: review, error, refetch } = useFlightReview(flightId)
    const remove = useDeleteFlight()
    const [dialog, setDialog] = useState<'export' | 'notes' | 'delete' | null>(
        null,
    )
    const close = (): void => setDialog(null)
    const toBook = (): void => navigation.popTo('FlightBook')
    const hasTrack = (review?.profile.t.length ?? 0) > 1
    const title = flight && dateText(flight.startedAt)

    useLayoutEffect(() => {
        navigation.setOptions({
            title: title ?? 'Flight',
            headerRight: () =>
                title && (
                    <>
                        <GlyphButton
                            icon="earth"
                            label="3D globe"
                            disabled={!hasTrack}
                            onPress={() =>
                                navigation.navigate('Globe', { flightId })
                            }
                        />
                        <GlyphButton
                            icon="share-variant"
                            label="Export and share"
                            onPress={() => setDialog('export')}
                        />
                        <GlyphButton
                            icon="delete-outline"
                            label="Delete flight"
                            onPress={() => setDialog('delete')}
                        />
                    </>
                ),
        })
    }, [navigation, title, hasTrack, flightId])

    if (!flight)
        return book.isFetching || !remove.isIdle ? (
            <Placard state="loading" message="Opening the flight…" />
        ) : (
            <Placard
                state="error"
                message={
                    book.error
                        ? messageOf(book.error)
                        : 'This flight is not in the book.'
                }>
                <ActionButton label="Open the flight book" onPress={toBook} />
            </Placard>
        )

    const renderReview = (): React.ReactElement => {
        if (review && hasTrack)
            return (
                <FlightPages
                    key={flightId}
                    {...{ flight, review }}
                    onEditNotes={() => setDialog('notes')}
                />
            )
        if (error)
            return (
                <Placard
                    state="error"
                    message={`The track could not be read. ${messageOf(error)}`}>
                    <ActionButton label="Try again" onPress={refetch} />
                </Placard>
            )
        return review ? (
            <Placard
                icon="map-marker-off-outline"
                message="This log has no track to show. Its IGC file can still be exported.">
                <ActionButton
                    kind="outline"
                    label="Notes"
                    onPress={() => setDialog('notes')}
                />
            </Placard>
        ) : (
            <Placard state="loading" message="Reading the track…" />
        )
    }

    return (
        <Page scroll={false}>
            <FlightHeadline flight={flight} />
            {flight.state === 'recording' && (
                <RecordingActions flightId={flightId} />
            )}
            {renderReview()}
            {dialog === 'export' && (
                <ExportDialog flight={flight} onClose={close} />
            )}
            {dialog === 'notes' && (
                <NotesDialog flight={flight} onClose={close} />
            )}
            <Confirmation
                visible={dialog === 'delete'}
                destructive
                title="Delete this flight?"
                message={`${placeText(flight)}, ${title}. Its track and notes are removed from this phone for good.`}
                confirmLabel="Delete"
                onConfirm={() => remove.mutate(flightId, { onSuccess: toBook })}
                onClose={close}
            />
        </Page>
    )
}

export default FlightDetailScreen
