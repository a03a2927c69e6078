import Copy from '@vario/components/atoms/Copy'
import CorruptNotice from '@vario/components/molecules/book/CorruptNotice'
import type { Flight } from '@vario/types/book'
import FlightRow from '@vario/components/molecules/book/FlightRow'
import Glyph from '@vario/components/atoms/Glyph'
import Placard from '@vario/components/molecules/common/Placard'
import RecordingActions from '@vario/components/molecules/book/RecordingActions'
import RideActions from '@vario/components/molecules/book/RideActions'
import SearchField from '@vario/components/atoms/SearchField'
import Tappable from '@vario/components/atoms/Tappable'
import dayjs from 'dayjs'
import { durationText } from '@vario/utils/time-text'
import { isDated } from '@vario/engine/book/totals'
import { sortIntoMonths } from '@vario/engine/book/months'
import { useFlightSearch } from '@vario/hooks/book-queries/use-flight-search'
import { NO_DATE, countText } from '@vario/utils/flight-text'
import React, { useMemo, useState } from 'react'
import { SectionList, View } from 'react-native'
import { readableList, space, themedStyles, touch } from '@vario/theme'

interface FlightListProps {
    flights: readonly Flight[]
}

interface Group {
    key: string
    title: string
    detail: string
    data: Flight[]
}

const RIDES = 'rides'

const useStyles = themedStyles(palette => ({
    list: {
        ...readableList,
        paddingBottom: space.l,
    },
    search: { paddingHorizontal: space.l, paddingTop: space.m },
    heading: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        alignContent: 'center',
        columnGap: space.s,
        minHeight: touch.ground,
        paddingHorizontal: space.l,
        paddingTop: space.xs,
        backgroundColor: palette.ground,
    },
    title: { flexGrow: 1 },
}))

const groupsOf = (flights: readonly Flight[], showRides: boolean): Group[] => {
    const { open, rides, months } = sortIntoMonths(flights)
    const groups = months.map(month => ({
        key: String(month.index),
        title: !isDated(month.flights[0])
            ? NO_DATE
            : dayjs(
                  new Date(Math.floor(month.index / 12), month.index % 12),
              ).format('MMMM YYYY'),
        detail:
            month.flown > 0
                ? `${countText(month.flown, 'flight')} · ${durationText(month.durationS)}`
                : '',
        data: month.flights,
    }))
    if (rides.length > 0)
        groups.unshift({
            key: RIDES,
            title: countText(rides.length, 'ride'),
            detail: 'Not counted as flights',
            data: showRides ? rides : [],
        })
    if (open.length > 0)
        groups.unshift({
            key: 'open',
            title: 'Not finished',
            detail: '',
            data: open,
        })
    return groups
}

const renderFlight = ({ item }: { item: Flight }): React.ReactElement => (
    <View>
        <FlightRow flight={item} />
        {item.state === 'recording' ? (
            <RecordingActions flightId={item.id} />
        ) : item.state === 'corrupt' ? (
            <CorruptNotice flightId={item.id} />
        ) : (
            item.isRide && <RideActions flightId={item.id} />
        )}
    </View>
)

/** The book by month, under its search field. */
const FlightList: React.FC<FlightListProps> = ({ flights }) => {
    const styles = useStyles()
    const { typed, setTyped, wanted, found } = useFlightSearch(flights)
    const [showRides, setShowRides] = useState(false)
    const groups = useMemo(() => groupsOf(found, showRides), [found, showRides])

    const renderHeading = ({
        key,
        title,
        detail,
    }: Group): React.ReactElement => {
        const texts = (
            <>
                <Copy variant="heading" style={styles.title}>
                    {title}
                </Copy>
                <Copy variant="caption">{detail}</Copy>
            </>
        )
        return key === RIDES ? (
            <Tappable
                aria-expanded={showRides}
                style={styles.heading}
                onPress={() => setShowRides(!showRides)}>
                {texts}
                <Glyph name={showRides ? 'chevron-up' : 'chevron-down'} />
            </Tappable>
        ) : (
            <View style={styles.heading}>{texts}</View>
        )
    }

    return (
        <SectionList
            sections={groups}
            renderItem={renderFlight}
            renderSectionHeader={({ section }) => renderHeading(section)}
            stickySectionHeadersEnabled
            initialNumToRender={14}
            windowSize={7}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={styles.list}
            ListHeaderComponent={
                <View style={styles.search}>
                    <SearchField
                        label="Search flights"
                        value={typed}
                        onChange={setTyped}
                    />
                </View>
            }
            ListEmptyComponent={
                <Placard
                    icon="magnify"
                    message={`No flight matches “${wanted}”. Try a site, a date, a pilot or a word from your notes.`}
                />
            }
        />
    )
}

export default React.memo(FlightList)
