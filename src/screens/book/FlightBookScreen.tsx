import ActionButton from '@vario/components/atoms/ActionButton'
import BookTotals from '@vario/components/organisms/book/BookTotals'
import FailurePlacard from '@vario/components/molecules/common/FailurePlacard'
import FlightList from '@vario/components/organisms/book/FlightList'
import GlyphButton from '@vario/components/atoms/GlyphButton'
import ImportOutcome from '@vario/components/molecules/book/ImportOutcome'
import ListRow from '@vario/components/atoms/ListRow'
import Page from '@vario/components/atoms/Page'
import Placard from '@vario/components/molecules/common/Placard'
import Popup from '@vario/components/atoms/Popup'
import ProgressLine from '@vario/components/atoms/ProgressLine'
import TabPages from '@vario/components/molecules/common/TabPages'
import { space } from '@vario/theme'
import { useAppNavigation } from '@vario/hooks/use-app-navigation'
import { useExportCsv } from '@vario/hooks/book-actions/use-export-csv'
import { useFlights } from '@vario/hooks/book-queries/use-flights'
import { useImportFlights } from '@vario/hooks/book-actions/use-import-flights'
import { useIsFocused } from '@react-navigation/native'
import React, { useLayoutEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'

const styles = StyleSheet.create({
    task: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.s,
        paddingHorizontal: space.l,
        paddingVertical: space.xs,
    },
    progress: { flex: 1 },
})

const FlightBookScreen: React.FC = () => {
    const navigation = useAppNavigation()
    const { flights, error, refetch } = useFlights()
    const importing = useImportFlights()
    const [page, setPage] = useState<'flights' | 'totals'>('flights')
    const [isMenuOpen, setMenuOpen] = useState(false)
    const csv = useExportCsv()
    const hasCompany = (flights?.length ?? 0) > 1
    const isFocused = useIsFocused()
    const { done = 0, total = 0 } = importing.progress ?? {}
    const isBusy = importing.progress !== null

    useLayoutEffect(() => {
        navigation.setOptions({
            headerRight: () => (
                <>
                    {hasCompany && (
                        <GlyphButton
                            icon="account-multiple-outline"
                            label="Fly again together"
                            onPress={() => navigation.navigate('ChooseFlights')}
                        />
                    )}
                    <GlyphButton
                        icon="folder-swap-outline"
                        label="Import and export"
                        disabled={isBusy}
                        onPress={() => setMenuOpen(true)}
                    />
                </>
            ),
        })
    }, [navigation, isBusy, hasCompany])

    // The menu stays open under the system's picker: iOS cannot show one from a dialog that is closing.
    if (isMenuOpen && (!isFocused || isBusy || importing.report))
        setMenuOpen(false)

    const renderBook = (): React.ReactElement => {
        if (error)
            return (
                <FailurePlacard
                    what="The flight book could not be read."
                    error={error}
                    onRetry={refetch}
                />
            )
        if (!flights)
            return (
                <Placard state="loading" message="Opening the flight book…" />
            )
        if (flights.length === 0)
            return (
                <Placard
                    icon="paragliding"
                    message="No flights yet — your first logged flight appears here.">
                    <ActionButton
                        kind="outline"
                        icon="import"
                        label="Import flights"
                        disabled={isBusy}
                        onPress={importing.start}
                    />
                </Placard>
            )
        return (
            <TabPages
                current={page}
                onChange={setPage}
                pages={[
                    {
                        key: 'flights',
                        title: 'Flights',
                        content: <FlightList flights={flights} />,
                    },
                    {
                        key: 'totals',
                        title: 'Totals',
                        content: <BookTotals flights={flights} />,
                    },
                ]}
            />
        )
    }

    return (
        <Page scroll={false}>
            {importing.progress && (
                <View style={styles.task}>
                    <View style={styles.progress}>
                        <ProgressLine
                            fraction={done / Math.max(1, total)}
                            label={`Importing ${Math.min(done + 1, total)} of ${total}`}
                        />
                    </View>
                    <ActionButton
                        kind="plain"
                        label="Stop"
                        onPress={importing.stop}
                    />
                </View>
            )}
            {renderBook()}
            {importing.report && (
                <ImportOutcome
                    report={importing.report}
                    onClose={importing.dismissReport}
                />
            )}
            <Popup
                visible={isMenuOpen}
                title="Import and export"
                onClose={() => setMenuOpen(false)}>
                <View>
                    <ListRow
                        icon="import"
                        title="Import IGC files"
                        detail="From any instrument, many at once"
                        onPress={importing.start}
                    />
                    {!!flights?.length && (
                        <ListRow
                            icon="table"
                            title="Export as CSV"
                            detail="A row for each flight, for a spreadsheet"
                            onPress={() =>
                                csv.isPending ||
                                csv.mutate(flights, {
                                    onSettled: () => setMenuOpen(false),
                                })
                            }
                        />
                    )}
                    <ListRow
                        icon="backup-restore"
                        title="Back up and restore"
                        detail="Flights, notes and settings in one zip file"
                        onPress={() => navigation.navigate('PhoneBackup')}
                    />
                </View>
            </Popup>
        </Page>
    )
}

export default FlightBookScreen
