import type { Encounter } from '@vario/engine/book/airspace-check'
import GraphDrawing from './GraphDrawing'
import GraphSurface from './GraphSurface'
import type { Period } from '@vario/types/flight'
import { ShownFlightContext } from '@vario/context/shown-flight-context'
import { indexAtTime } from '@vario/engine/analysis/series'
import { layOutGraphs } from '@vario/utils/graph-layout'
import { toneOfVerdict } from '@vario/utils/encounter-text'
import { useFlightClock } from '@vario/hooks/book-queries/use-flight-clock'
import { usePalette } from '@vario/theme'
import { useSize } from '@vario/hooks/use-size'
import { useUnits } from '@vario/hooks/reads/preferences'
import { Circle, G, Rect } from 'react-native-svg'
import type { FlightProfile, GroundSample } from '@vario/types/analysis'
import React, { useContext, useMemo } from 'react'

interface FlightGraphsProps {
    profile: FlightProfile
    /** The first and last fix to show. */
    range: readonly [number, number]
    ground: readonly GroundSample[]
    encounters: readonly Encounter[]
    /** What lies outside it is veiled. */
    counted?: Period
    cursor: number
    onCursor: (fix: number) => void
}

/** So that a few seconds in a long flight still show. */
const MIN_BAND_WIDTH = 3
/** A solid top tells a band from the ground. */
const CAP_HEIGHT = 6

/** Altitude and vario over time, with a band for each airspace met. A touch moves the cursor. */
const FlightGraphs: React.FC<FlightGraphsProps> = props => {
    const { profile, range, ground, encounters, counted, cursor, onCursor } =
        props
    const palette = usePalette()
    const units = useUnits()
    const clock = useFlightClock()
    const { utcOffsetMin } = useContext(ShownFlightContext)
    const [size, onLayout] = useSize()
    const layout = useMemo(
        () =>
            size.width > 0
                ? layOutGraphs(
                      profile,
                      range,
                      ground,
                      size,
                      units,
                      utcOffsetMin,
                  )
                : null,
        [profile, range, ground, size, units, utcOffsetMin],
    )
    const t = profile.t[cursor]
    const bands =
        layout &&
        encounters.map(({ span, verdict }, i) => {
            const [from, to] = [
                Math.max(span.from, range[0]),
                Math.min(span.to, range[1]),
            ]
            const x = layout.xOf(profile.t[from])
            const width = Math.max(
                MIN_BAND_WIDTH,
                layout.xOf(profile.t[to]) - x,
            )
            return (
                from <= to && (
                    <G
                        key={i}
                        testID="airspace-band"
                        fill={palette[toneOfVerdict(verdict)]}>
                        <Rect {...{ x, width }} height={CAP_HEIGHT} />
                        <Rect
                            {...{ x, width }}
                            height={layout.floor}
                            opacity={verdict === 'inside' ? 0.4 : 0.2}
                        />
                    </G>
                )
            )
        })
    return (
        <GraphSurface
            {...{ size, onLayout, t }}
            axes={layout}
            valueText={`${clock(t)}, ${units.altitude.text(profile.altM[cursor])}`}
            onSeek={time => onCursor(indexAtTime(profile.t, time))}>
            {layout && (
                <>
                    {bands}
                    <GraphDrawing layout={layout} />
                    {counted &&
                        [
                            [profile.t[range[0]], counted.fromT],
                            [counted.toT, profile.t[range[1]]],
                        ].map(([fromT, toT], side) => (
                            <Rect
                                key={side}
                                x={layout.xOf(fromT)}
                                width={Math.max(
                                    0,
                                    layout.xOf(toT) - layout.xOf(fromT),
                                )}
                                height={layout.bottom}
                                fill={palette.inkSoft}
                                opacity={0.35}
                            />
                        ))}
                    <Circle
                        cx={layout.xOf(t)}
                        cy={layout.altitudeY(profile.altM[cursor])}
                        r={4.5}
                        fill={palette.ink}
                        stroke={palette.ground}
                        strokeWidth={1.5}
                    />
                </>
            )}
        </GraphSurface>
    )
}

export default FlightGraphs
