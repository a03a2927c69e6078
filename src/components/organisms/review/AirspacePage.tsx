import ActionButton from '@vario/components/atoms/ActionButton'
import type { AirspaceReport } from '@vario/services/data/logbook/airspace-check'
import Copy from '@vario/components/atoms/Copy'
import type { Encounter } from '@vario/engine/book/airspace-check'
import FailurePlacard from '@vario/components/molecules/common/FailurePlacard'
import type { FlightProfile } from '@vario/types/analysis'
import Placard from '@vario/components/molecules/common/Placard'
import React from 'react'
import Tag from '@vario/components/atoms/Tag'
import Tappable from '@vario/components/atoms/Tappable'
import type { UseQueryResult } from '@tanstack/react-query'
import { limitsText } from '@vario/utils/aero-text'
import { useAppNavigation } from '@vario/hooks/use-app-navigation'
import { useFlightClock } from '@vario/hooks/book-queries/use-flight-clock'
import { useUnits } from '@vario/hooks/reads/preferences'
import { FlatList, View } from 'react-native'
import {
    VERDICT_NAMES,
    marginText,
    toneOfVerdict,
} from '@vario/utils/encounter-text'
import { durationText, minutesText } from '@vario/utils/time-text'
import { readableList, space, themedStyles } from '@vario/theme'

interface AirspacePageProps {
    profile: FlightProfile
    check: UseQueryResult<AirspaceReport>
    onShow: (encounter: Encounter) => void
}

const useStyles = themedStyles(palette => ({
    list: {
        ...readableList,
        padding: space.l,
    },
    row: {
        gap: 2,
        paddingVertical: space.s,
        borderBottomWidth: 1,
        borderBottomColor: palette.panel,
    },
    line: { flexDirection: 'row', alignItems: 'center', gap: space.s },
    name: { flex: 1 },
}))

const basisText = ({
    hiddenClasses,
    unloggedS,
    unreadFiles,
}: AirspaceReport): string =>
    [
        'Checked against the airspace files that are imported now, which may differ from what held that day.',
        unreadFiles > 0 && 'Some imported files could not be read.',
        hiddenClasses.length > 0 &&
            `Switched off, and not checked: ${hiddenClasses.join(', ')}.`,
        unloggedS > 0 &&
            `Gaps in the log leave ${durationText(unloggedS)} unchecked.`,
    ]
        .filter(Boolean)
        .join(' ')

/** Each airspace that the flight entered or neared. A tap shows one on the map. */
const AirspacePage: React.FC<AirspacePageProps> = ({
    profile,
    check,
    onShow,
}) => {
    const styles = useStyles()
    const units = useUnits()
    const navigation = useAppNavigation()
    const clock = useFlightClock('HH:mm:ss')
    const { data: report, error, refetch } = check
    if (error)
        return (
            <FailurePlacard
                what="The airspace could not be checked."
                error={error}
                onRetry={refetch}
            />
        )
    if (!report) return <Placard state="loading" message="Checking airspace…" />
    if (!report.isCovered)
        return (
            <Placard
                icon="layers-off-outline"
                message="Not checked: no airspace file that is imported now covers this flight.">
                <ActionButton
                    kind="outline"
                    label="Import airspace"
                    onPress={() => navigation.navigate('DataImport')}
                />
            </Placard>
        )

    const renderEncounter = (encounter: Encounter): React.ReactElement => {
        const { verdict, alert, span, worst } = encounter
        const { airspace } = alert
        const when =
            verdict === 'inside' || verdict === 'possiblyInside'
                ? `${clock(profile.t[span.from])} to ${clock(profile.t[span.to])}, ${minutesText(span.seconds)} min in all`
                : clock(profile.t[worst])
        return (
            <Tappable
                testID="encounter"
                style={styles.row}
                onPress={() => onShow(encounter)}>
                <View style={styles.line}>
                    <Copy
                        variant="strong"
                        numberOfLines={2}
                        style={styles.name}>
                        {airspace.name}
                    </Copy>
                    <Tag
                        label={VERDICT_NAMES[verdict]}
                        tone={toneOfVerdict(verdict)}
                    />
                </View>
                <Copy>{marginText(encounter, units)}</Copy>
                <Copy variant="caption">{`${when}\n${airspace.class}, ${limitsText(airspace, units)}`}</Copy>
            </Tappable>
        )
    }
    return (
        <FlatList
            tabIndex={0}
            data={report.encounters}
            contentContainerStyle={styles.list}
            ListHeaderComponent={
                <Copy variant="caption">{basisText(report)}</Copy>
            }
            ListEmptyComponent={
                <Placard
                    icon="check-circle-outline"
                    message="No airspace in these files was entered or neared."
                />
            }
            renderItem={({ item }) => renderEncounter(item)}
        />
    )
}

export default AirspacePage
