import React from 'react'
import { SVG_FONT } from '@vario/theme/svg-font'
import { useFlightClock } from '@vario/hooks/book-queries/use-flight-clock'
import { usePalette } from '@vario/theme'
import { useUnits } from '@vario/hooks/reads/preferences'
import { type Axes, GRAPH_LEFT } from '@vario/utils/graph-axes'
import { G, Path, Text } from 'react-native-svg'

interface GraphAxesProps {
    axes: Axes
}

/** Half the width of a time label. */
const TIME_LABEL_REACH = 8

const GraphAxes: React.FC<GraphAxesProps> = ({
    axes: { ticks, right, bottom },
}) => {
    const palette = usePalette()
    const clock = useFlightClock()
    const { altitude, climb } = useUnits()
    const labels = [
        ...ticks.altitude.map(({ at, value }) => ({
            y: at,
            text: altitude.number(value),
        })),
        ...ticks.climb.map(({ at, value }) => ({
            y: at,
            text: climb.number(value, 0),
        })),
    ]
    const font = { fontSize: 11, fontFamily: SVG_FONT, fill: palette.inkSoft }
    const grid = [
        ...labels.map(({ y }) => `M${GRAPH_LEFT} ${y}H${right}`),
        ...ticks.time.map(({ at }) => `M${at} ${bottom}v4`),
    ]
    return (
        <G>
            <Path d={grid.join('')} stroke={palette.rule} strokeWidth={0.7} />
            {labels.map(({ y, text }) => (
                <Text
                    key={y}
                    {...font}
                    x={GRAPH_LEFT - 5}
                    y={y + 4}
                    textAnchor="end">
                    {text}
                </Text>
            ))}
            {ticks.time
                .filter(({ at }) => at < right - TIME_LABEL_REACH)
                .map(({ at, value }) => (
                    <Text
                        key={value}
                        {...font}
                        x={at}
                        y={bottom + 15}
                        textAnchor="middle">
                        {clock(value)}
                    </Text>
                ))}
        </G>
    )
}

export default React.memo(GraphAxes)
