import React from 'react'
import { SVG_FONT } from '@vario/theme/svg-font'
import type { ToneRule } from '@vario/types/sound'
import { usePalette } from '@vario/theme'
import { useUnits } from '@vario/hooks/reads/preferences'
import { type CurvePlot, PLOT_HEIGHT } from '@vario/utils/curve-plot'
import { POINT_LIMITS, pointAt } from '@vario/engine/tone/curve'
import Svg, { Circle, G, Line, Polyline, Rect, Text } from 'react-native-svg'
import { multiplesWithin, roundStepBelow } from '@vario/utils/round-steps'

interface CurveDrawingProps {
    plot: CurvePlot
    width: number
    unit: string
    rule: ToneRule
    selected: number
    /** The climb that is being tested, if any. */
    markMs: number | null
}

const { min: MIN_MS, max: MAX_MS } = POINT_LIMITS.climbMs
const TICK_MULTIPLES = [-10, -5, -2, -1, 0, 1, 2, 5, 10]
/** Straight stretches of the curve bend on the uneven climb axis, so it is drawn in steps of this many points. */
const TRACE_STEP = 4

/** A tone curve over the bands in which the sink, pre-lift and lift tones sound. */
const CurveDrawing: React.FC<CurveDrawingProps> = ({
    plot,
    width,
    unit,
    rule,
    selected,
    markMs,
}) => {
    const palette = usePalette()
    const { climb } = useUnits()
    const { left, right, top, bottom, ceiling, quantity } = plot
    const { points } = rule

    const text = { fontFamily: SVG_FONT, fontSize: 11, fill: palette.inkSoft }
    const tickStep = roundStepBelow(1.2 * climb.fromStored(1))
    // Hundreds of feet a minute leave room for fewer labels.
    const ticks = TICK_MULTIPLES.filter(
        multiple => tickStep < 100 || Math.abs(multiple) !== 2,
    )
        .map(multiple => multiple * tickStep)
        .filter(shown => Math.abs(climb.toStored(shown)) <= MAX_MS)
    const trace = [
        ...multiplesWithin(left, right, TRACE_STEP).map(x => plot.climbAt(x)),
        ...points.map(point => point.climbMs),
    ]
        .sort((a, b) => a - b)
        .map(
            climbMs =>
                `${plot.x(climbMs)},${plot.y(pointAt(points, climbMs)[quantity])}`,
        )

    const band = (
        fromMs: number,
        toMs: number,
        fill: string,
        opacity: number,
    ): React.ReactNode => (
        <Rect
            x={plot.x(fromMs)}
            y={top}
            width={plot.x(toMs) - plot.x(fromMs)}
            height={bottom - top}
            fill={fill}
            opacity={opacity}
        />
    )
    const upright = (
        climbMs: number,
        stroke: string,
        strokeWidth: number,
    ): React.ReactNode => (
        <Line
            x1={plot.x(climbMs)}
            x2={plot.x(climbMs)}
            y1={top}
            y2={bottom}
            stroke={stroke}
            strokeWidth={strokeWidth}
        />
    )

    return (
        <Svg width={width} height={PLOT_HEIGHT}>
            {band(MIN_MS, rule.sinkMs, palette.sink, 0.16)}
            {band(rule.preLiftMs, rule.liftMs, palette.caution, 0.3)}
            {band(rule.liftMs, MAX_MS, palette.lift, 0.16)}
            <Text {...text} x={left - 12} y={11} textAnchor="end">
                {unit}
            </Text>
            <Text {...text} x={left} y={11} fill={palette.sink}>
                Sink
            </Text>
            <Text
                {...text}
                x={right}
                y={11}
                fill={palette.lift}
                textAnchor="end">
                Lift
            </Text>
            {multiplesWithin(0, ceiling, ceiling / 4).map(value => (
                <G key={value}>
                    <Line
                        x1={left}
                        x2={right}
                        y1={plot.y(value)}
                        y2={plot.y(value)}
                        stroke={palette.rule}
                    />
                    <Text
                        {...text}
                        x={left - 12}
                        y={plot.y(value) + 4}
                        textAnchor="end">
                        {String(value)}
                    </Text>
                </G>
            ))}
            {ticks.map(shown => (
                <G key={shown}>
                    {upright(climb.toStored(shown), palette.rule, 1)}
                    <Text
                        {...text}
                        x={plot.x(climb.toStored(shown))}
                        y={bottom + 18}
                        textAnchor="middle">
                        {climb.number(climb.toStored(shown), 0)}
                    </Text>
                </G>
            ))}
            <Text
                {...text}
                x={(left + right) / 2}
                y={PLOT_HEIGHT - 3}
                textAnchor="middle">{`Climb, ${climb.unit}`}</Text>
            {markMs !== null && upright(markMs, palette.ink, 2)}
            <Polyline
                points={trace.join(' ')}
                fill="none"
                stroke={palette.accent}
                strokeWidth={2.5}
                strokeLinejoin="round"
            />
            {points.map((point, index) => (
                <Circle
                    key={index}
                    cx={plot.x(point.climbMs)}
                    cy={plot.y(point[quantity])}
                    r={index === selected ? 9 : points.length > 16 ? 3 : 6}
                    fill={index === selected ? palette.accent : palette.panel}
                    stroke={index === selected ? palette.ink : palette.accent}
                    strokeWidth={2}
                />
            ))}
        </Svg>
    )
}

export default CurveDrawing
