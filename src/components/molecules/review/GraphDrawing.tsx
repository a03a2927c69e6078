import GraphAxes from './GraphAxes'
import type { GraphLayout } from '@vario/utils/graph-layout'
import React from 'react'
import { usePalette } from '@vario/theme'
import { G, Path } from 'react-native-svg'

interface GraphDrawingProps {
    layout: GraphLayout
}

/** Earth, in a middle tone that suits both themes. */
const GROUND_COLOR = '#8f7b5e'

/** All of the graphs but the cursor, so that moving it redraws none of this. */
const GraphDrawing: React.FC<GraphDrawingProps> = ({ layout }) => {
    const palette = usePalette()
    const { ground } = layout
    return (
        <G>
            <GraphAxes axes={layout} />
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
        </G>
    )
}

export default React.memo(GraphDrawing)
