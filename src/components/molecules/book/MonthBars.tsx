import { BarChart } from 'react-native-gifted-charts'
import React from 'react'
import dayjs from 'dayjs'
import { roundStepBelow } from '@vario/utils/round-steps'
import { useSize } from '@vario/hooks/use-size'
import { Text, View } from 'react-native'
import { themedStyles, usePalette } from '@vario/theme'

interface MonthBarsProps {
    /** January first. */
    values: readonly number[]
    /** What the values are, for a screen reader. */
    unit: string
}

const AXIS_WIDTH = 36
const GAP = 6

const useStyles = themedStyles(palette => ({
    chart: { overflow: 'hidden' },
    label: { color: palette.inkSoft, fontSize: 12 },
    month: { textAlign: 'center' },
}))

const MonthBars: React.FC<MonthBarsProps> = ({ values, unit }) => {
    const palette = usePalette()
    const styles = useStyles()
    const [{ width }, onLayout] = useSize()
    const highest = Math.max(1, ...values)
    const step = Math.max(1, roundStepBelow(highest / 2))
    const steps = Math.ceil(highest / step)
    const months = values.map((value, month) => ({
        value,
        name: dayjs(new Date(2000, month)).format('MMMM'),
    }))
    const spoken = months
        .filter(({ value }) => value > 0)
        .map(({ name, value }) => `${name} ${Number(value.toFixed(1))} ${unit}`)
    return (
        <View
            role="img"
            aria-label={spoken.join(', ')}
            onLayout={onLayout}
            style={styles.chart}>
            {width > 0 && (
                <BarChart
                    data={months.map(({ value, name }) => ({
                        value,
                        labelComponent: () => (
                            <Text
                                allowFontScaling={false}
                                style={[styles.label, styles.month]}>
                                {name[0]}
                            </Text>
                        ),
                    }))}
                    width={width - AXIS_WIDTH}
                    height={110}
                    barWidth={(width - AXIS_WIDTH - GAP) / 12 - GAP}
                    spacing={GAP}
                    initialSpacing={GAP}
                    endSpacing={0}
                    barBorderTopLeftRadius={3}
                    barBorderTopRightRadius={3}
                    frontColor={palette.accent}
                    maxValue={steps * step}
                    noOfSections={steps}
                    rulesType="solid"
                    rulesColor={palette.rule}
                    xAxisColor={palette.rule}
                    yAxisThickness={0}
                    yAxisLabelTexts={Array.from({ length: steps + 1 }, (_, i) =>
                        String(i * step),
                    )}
                    allowFontScaling={false}
                    yAxisLabelWidth={AXIS_WIDTH}
                    yAxisTextStyle={styles.label}

                    disableScroll
                    disablePress
                />
            )}
        </View>
    )
}

export default MonthBars
