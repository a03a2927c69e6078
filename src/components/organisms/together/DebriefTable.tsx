import type { Companion } from '@vario/hooks/together/use-party'
import Copy from '@vario/components/atoms/Copy'
import type { Debrief } from '@vario/engine/book/debrief'
import type { Flight } from '@vario/types/book'
import PilotName from '@vario/components/molecules/together/PilotName'
import Placard from '@vario/components/molecules/common/Placard'
import React from 'react'
import { durationText } from '@vario/utils/time-text'
import { messageOf } from '@vario/utils/errors'
import { ratioText } from '@vario/utils/flight-text'
import { useDebrief } from '@vario/hooks/together/use-debrief'
import { useFlights } from '@vario/hooks/book-queries/use-flights'
import { useUnits } from '@vario/hooks/reads/preferences'
import { DASH, type Quantity, type Units } from '@vario/utils/units'
import { ScrollView, View } from 'react-native'
import { readableList, space, themedStyles } from '@vario/theme'

interface DebriefTableProps {
    party: readonly Companion[]
}

interface Row {
    title: string
    unit?: string
    figure: (debrief: Debrief, flight: Flight) => number | null
    text: (value: number) => string
    /** For a figure of which more is not better. */
    hasNoBest?: true
}

const rowsOf = ({ altitude, climb, distance, speed }: Units): Row[] => {
    const measured = (
        title: string,
        { unit, number }: Quantity,
        figure: Row['figure'],
    ): Row => ({
        title,
        unit,
        figure,
        text: value => number(value),
    })
    return [
        {
            title: 'Points',
            figure: (_, flight) => flight.points,
            text: value => value.toFixed(1),
        },
        measured('Distance', distance, (_, flight) => flight.scoredKm),
        {
            title: 'Airtime',
            figure: each => each.durationS,
            text: durationText,
        },
        measured('Mean speed', speed, each => each.meanSpeedKmh),
        measured('Mean climb', climb, each => each.meanClimbMs),
        measured('Best thermal', climb, each => each.bestThermalMs),
        {
            title: 'Thermals',
            figure: each => each.thermals,
            text: String,
            hasNoBest: true,
        },
        {
            title: 'Time circling',
            figure: each => each.circlingS,
            text: durationText,
            hasNoBest: true,
        },
        {
            title: 'Circling',
            unit: '%',
            figure: ({ circlingS, durationS }) =>
                circlingS && (100 * circlingS) / durationS,
            text: value => value.toFixed(0),
            hasNoBest: true,
        },
        {
            title: 'Glide ratio',
            figure: each => each.meanRatio,
            text: ratioText,
        },
        measured('Glide speed', speed, each => each.glideKmh),
        measured('Longest glide', distance, each => each.longestGlideKm),
        measured('Highest', altitude, each => each.maxAltM),
    ]
}

const useStyles = themedStyles(palette => ({
    table: {
        ...readableList,
        paddingHorizontal: space.s,
    },
    head: { paddingTop: space.s, backgroundColor: palette.ground },
    row: {
        paddingVertical: space.xs,
        borderBottomWidth: 1,
        borderBottomColor: palette.panel,
    },
    cells: { flexDirection: 'row', columnGap: space.xs },
    cell: { flex: 1 },
    value: { flex: 1, fontSize: 15, textAlign: 'center' },
    title: { textAlign: 'center' },
}))

/** How each pilot flew, side by side. Each title has a line of its own, so that five columns fit a small phone. */
const DebriefTable: React.FC<DebriefTableProps> = ({ party }) => {
    const styles = useStyles()
    const units = useUnits()
    const { data: debriefs, error } = useDebrief(party)
    const { flights } = useFlights()
    if (error) return <Placard state="error" message={messageOf(error)} />
    if (!debriefs)
        return <Placard state="loading" message="Working out the figures…" />

    // A score may have become exact since the tracks were read.
    const current = party.map(
        ({ flight }) => flights?.find(({ id }) => id === flight.id) ?? flight,
    )
    return (
        <ScrollView
            tabIndex={0}
            stickyHeaderIndices={[0]}
            contentContainerStyle={styles.table}>
            <View aria-hidden style={styles.head}>
                <View style={styles.cells}>
                    {party.map(({ name, color }, i) => (
                        <View key={i} style={styles.cell}>
                            <PilotName {...{ name, color }} />
                        </View>
                    ))}
                </View>
            </View>
            {rowsOf(units).map(({ title, unit, figure, text, hasNoBest }) => {
                const values = debriefs.map((each, i) =>
                    figure(each, current[i]),
                )
                const texts = values.map(value =>
                    value === null ? DASH : text(value),
                )
                const best =
                    texts[
                        values.indexOf(
                            Math.max(
                                ...values.map(value => value ?? -Infinity),
                            ),
                        )
                    ]
                const isRanked = !hasNoBest && texts.some(each => each !== best)
                const heading = unit ? `${title}, ${unit}` : title
                return (
                    <View
                        key={title}
                        accessible
                        aria-label={`${heading}: ${party.map(({ name }, i) => `${name} ${texts[i]}`).join(', ')}`}
                        style={styles.row}>
                        <Copy variant="caption" style={styles.title}>
                            {heading}
                        </Copy>
                        <View style={styles.cells}>
                            {texts.map((value, i) => (
                                <Copy
                                    key={i}
                                    variant={
                                        isRanked && value === best
                                            ? 'strong'
                                            : 'body'
                                    }
                                    tone={
                                        isRanked && value === best
                                            ? 'accent'
                                            : 'ink'
                                    }
                                    maxFontSizeMultiplier={1.1}
                                    style={styles.value}>
                                    {value}
                                </Copy>
                            ))}
                        </View>
                    </View>
                )
            })}
        </ScrollView>
    )
}

export default React.memo(DebriefTable)
