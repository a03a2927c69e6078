import ActionButton from '@vario/components/atoms/ActionButton'
import ChipChoice from '@vario/components/molecules/common/ChipChoice'
import FlightGraphs from './FlightGraphs'
import type { FlightProfile } from '@vario/types/analysis'
import type { Period } from '@vario/types/flight'
import RangeSlider from '@vario/components/atoms/RangeSlider'
import { indexAtTime } from '@vario/engine/analysis/series'
import { space } from '@vario/theme'
import { useFlightClock } from '@vario/hooks/book-queries/use-flight-clock'
import React, { useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'

interface TrimGraphProps {
    log: FlightProfile
    period: Period
    onChange: (period: Period) => void
}

const NONE = [] as const
/** A finger covers minutes of a long log. */
const NUDGES = [
    ['−1 min', -60],
    ['−5 s', -5],
    ['+5 s', 5],
    ['+1 min', 60],
] as const

const styles = StyleSheet.create({
    graph: { height: 170 },
    nudges: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        gap: space.xs,
    },
})

/** A whole log, on which a touch moves the take-off or the landing. */
const TrimGraph: React.FC<TrimGraphProps> = ({ log, period, onChange }) => {
    const { t } = log
    const clock = useFlightClock('HH:mm:ss')
    const [end, setEnd] = useState<keyof Period>('fromT')
    const range = useMemo(() => [0, t.length - 1] as const, [t])
    const cursor = indexAtTime(t, period[end])
    const moveTo = (fix: number): void => {
        const [least, most] =
            end === 'fromT'
                ? [0, indexAtTime(t, period.toT) - 1]
                : [indexAtTime(t, period.fromT) + 1, t.length - 1]
        onChange({ ...period, [end]: t[Math.max(least, Math.min(most, fix))] })
    }
    const nudge = (seconds: number): void => {
        const fix = indexAtTime(t, period[end] + seconds * 1000)
        moveTo(fix === cursor ? cursor + Math.sign(seconds) : fix)
    }
    return (
        <>
            <ChipChoice
                label="What to move"
                chosenId={end}
                onChoose={id => setEnd(id as keyof Period)}
                options={[
                    { id: 'fromT', name: `Take-off ${clock(period.fromT)}` },
                    { id: 'toT', name: `Landing ${clock(period.toT)}` },
                ]}
            />
            {Number.isNaN(log.altM[0]) ? (
                <RangeSlider
                    label="Time"
                    valueText={clock(period[end])}
                    value={cursor}
                    min={0}
                    max={range[1]}
                    step={1}
                    onChange={moveTo}
                />
            ) : (
                <View style={styles.graph}>
                    <FlightGraphs
                        profile={log}
                        ground={NONE}
                        encounters={NONE}
                        counted={period}
                        onCursor={moveTo}
                        {...{ range, cursor }}
                    />
                </View>
            )}
            <View style={styles.nudges}>
                {NUDGES.map(([label, seconds]) => (
                    <ActionButton
                        key={label}
                        kind="plain"
                        label={label}
                        onPress={() => nudge(seconds)}
                    />
                ))}
            </View>
        </>
    )
}

export default TrimGraph
