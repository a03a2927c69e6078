import React from 'react'
import { SVG_FONT } from '@vario/theme/svg-font'
import { clockText } from '@vario/utils/time-text'
import { usePalette } from '@vario/theme'
import { useUnits } from '@vario/hooks/reads/preferences'
import { G, Path, Text } from 'react-native-svg'
import { GRAPH_LEFT, type GraphLayout } from '@vario/utils/graph-layout'

interface GraphDrawingProps {
    layout: GraphLayout
}

/** Earth, in a middle tone that suits both themes. */
const GROUND_COLOR = '#8f7b5e'
/** Half the width of a time label. */
const TIME_LABEL_REACH = 8

/** All of the graphs but the cursor, so that moving it redraws none of this. */
const GraphDrawing: React.FC<GraphDrawingProps> = ({ layout }) => {
    const palette = usePalette()
    const { altitude, climb } = useUnits()
    const { ticks, right, bottom, ground } = layout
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
            <Path d={layout.altitudeArea} fill={palette.sink} opacity={0.14} />
            <Path d={ground.certain} fill={GROUND_COLOR} />
            <Path d={ground.coarse} fill={GROUND_COLOR} opacity={0.35} />
            <Path
                d={ground.coarseLine}
                fill="none"
                stroke={GROUND_COLOR}
                strokeWidth={1.5}
                strokeDasharray={[4, 3]}
            />
            <Path
                d={layout.altitudeLine}
                fill="none"
                stroke={palette.accent}
                strokeWidth={1.6}
                strokeLinejoin="round"
            />
            {layout.varioBars.map(({ color, path }) => (
                <Path
                    key={color}
                    d={path}
                    stroke={color}
                    strokeWidth={layout.barWidth}
                />
            ))}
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
                        {clockText(value)}
                    </Text>
                ))}
        </G>
    )
}

export default React.memo(GraphDrawing)
