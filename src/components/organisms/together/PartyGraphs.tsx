import type { Companion } from '@vario/hooks/together/use-party'
import GraphAxes from '@vario/components/molecules/review/GraphAxes'
import GraphSurface from '@vario/components/molecules/review/GraphSurface'
import { Path } from 'react-native-svg'
import { ShownFlightContext } from '@vario/context/shown-flight-context'
import type { Timeline } from '@vario/engine/book/together'
import { layOutPartyGraphs } from '@vario/utils/party-graphs'
import { useFlightClock } from '@vario/hooks/book-queries/use-flight-clock'
import { useSize } from '@vario/hooks/use-size'
import { useUnits } from '@vario/hooks/reads/preferences'
import React, { useContext, useMemo } from 'react'

interface PartyGraphsProps {
    party: readonly Companion[]
    timeline: Timeline
    t: number
    onSeek: (t: number) => void
}

/** Everyone's altitude and climb on one time axis. A touch moves the playback. */
const PartyGraphs: React.FC<PartyGraphsProps> = ({
    party,
    timeline,
    t,
    onSeek,
}) => {
    const units = useUnits()
    const clock = useFlightClock()
    const zone = useContext(ShownFlightContext).utcOffsetMin
    const [size, onLayout] = useSize()
    const layout = useMemo(
        () =>
            size.width > 0
                ? layOutPartyGraphs(
                      party.map(each => each.profile),
                      timeline,
                      size,
                      units,
                      zone,
                  )
                : null,
        [party, timeline, size, units, zone],
    )
    return (
        <GraphSurface
            {...{ size, onLayout, t, onSeek }}
            axes={layout}
            valueText={clock(t)}>
            {layout && <GraphAxes axes={layout} />}
            {layout?.lines.flatMap((lines, i) =>
                [lines.altitude, lines.climb].map((path, graph) => (
                    <Path
                        key={`${i}-${graph}`}
                        d={path}
                        fill="none"
                        stroke={party[i].color}
                        strokeWidth={graph === 0 ? 1.5 : 1}
                        strokeLinejoin="round"
                    />
                )),
            )}
        </GraphSurface>
    )
}

export default PartyGraphs
