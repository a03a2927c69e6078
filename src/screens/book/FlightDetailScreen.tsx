import ActionButton from '@vario/components/atoms/ActionButton'
import type { BookRoutes } from '@vario/types/navigation'
import Confirmation from '@vario/components/molecules/common/Confirmation'
import CorruptNotice from '@vario/components/molecules/book/CorruptNotice'
import DamageNotice from '@vario/components/molecules/book/DamageNotice'
import ExportDialog from '@vario/components/organisms/book/ExportDialog'
import FailurePlacard from '@vario/components/molecules/common/FailurePlacard'
import type { Flight } from '@vario/types/book'
import FlightHeadline from '@vario/components/molecules/review/FlightHeadline'
import FlightPages from '@vario/components/organisms/review/FlightPages'
import GlyphButton from '@vario/components/atoms/GlyphButton'
import LogNotice from '@vario/components/organisms/review/LogNotice'
import NotesDialog from '@vario/components/organisms/book/NotesDialog'
import Page from '@vario/components/atoms/Page'
import PictureDialog from '@vario/components/organisms/book/PictureDialog'
import Placard from '@vario/components/molecules/common/Placard'
import RecordingActions from '@vario/components/molecules/book/RecordingActions'
import { ShownFlightContext } from '@vario/context/shown-flight-context'
import { flightWithFile } from '@vario/engine/book/merge'
import { messageOf } from '@vario/utils/errors'
import { useAppNavigation } from '@vario/hooks/use-app-navigation'
import { useDeleteFlight } from '@vario/hooks/book-actions/use-delete-flight'
import { useFlightReview } from '@vario/hooks/book-queries/use-flight-review'
import React, { useLayoutEffect, useState } from 'react'
import { type RouteProp, useRoute } from '@react-navigation/native'
import { dayText, placeText } from '@vario/utils/flight-text'
import {
    useFlights,
    useIsBeingLogged,
} from '@vario/hooks/book-queries/use-flights'

const deletionText = (flight: Flight, isLive: boolean): string => {
    const logs = flight.otherFiles.length + 1
    return [
        `${placeText(flight)}, ${dayText(flight)}.`,
        isLive && 'It is being logged now, and logging stops.',
        `${logs > 1 ? `All ${logs} of its logs` : 'Its track'} and notes are removed from this phone for good.`,
    ]
        .filter(Boolean)
        .join(' ')
}

const FlightDetailScreen: React.FC = () => {
    const { params } = useRoute<RouteProp<BookRoutes, 'FlightDetail'>>()
    const navigation = useAppNavigation()
    const book = useFlights()
    const listed = flightWithFile(book.flights ?? [], params.flightId)
    const flightId = listed?.id ?? params.flightId
    const { data: review, error, refetch } = useFlightReview(flightId)
    const isLive = useIsBeingLogged(flightId)
    // The book has the figures of an unfinished flight only as they once were.
    const flight =
        listed?.state === 'recording' && review ? review.flight : listed
    const remove = useDeleteFlight()
    const [dialog, setDialog] = useState<
        'export' | 'picture' | 'notes' | 'delete' | null
    >(null)
    const close = (): void => setDialog(null)
    const toBook = (): void => navigation.popTo('FlightBook')
    const hasTrack = (review?.profile.t.length ?? 0) > 1
    const title = flight && dayText(flight)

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
                <ShownFlightContext value={flight}>
                    <LogNotice flight={flight} faults={review.faults} />
                    <FlightPages
                        key={flightId}
                        {...{ flight, review }}
                        onEditNotes={() => setDialog('notes')}
                    />
                </ShownFlightContext>
            )
        if (error)
            return (
                <FailurePlacard
                    what="The track could not be read."
                    error={error}
                    onRetry={refetch}
                />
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
            {flight.state === 'corrupt' && (
                <CorruptNotice flightId={flightId} />
            )}
            <DamageNotice flight={flight} />
            {renderReview()}
            {dialog === 'export' && (
                <ExportDialog
                    flight={flight}
                    onPicture={
                        hasTrack ? () => setDialog('picture') : undefined
                    }
                    onClose={close}
                />
            )}
            {dialog === 'picture' && review && (
                <PictureDialog {...{ flight, review }} onClose={close} />
            )}
            {dialog === 'notes' && (
                <NotesDialog flight={flight} onClose={close} />
            )}
            <Confirmation
                visible={dialog === 'delete'}
                destructive
                title="Delete this flight?"
                message={deletionText(flight, isLive)}
                confirmLabel="Delete"
                onConfirm={() => remove.mutate(flightId, { onSuccess: toBook })}
                onClose={close}
            />
        </Page>
    )
}

export default FlightDetailScreen
