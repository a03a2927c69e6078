import type { Companion } from '@vario/hooks/together/use-party'
import type { LineUp } from '@vario/formats/globe/messages'
import type { MapWindow } from '@vario/types/map'
import SceneMap from '@vario/components/organisms/map/SceneMap'
import type { SceneShape } from '@vario/types/scene'
import { boundsOf } from '@vario/engine/geo/bounds'
import { motionAt } from '@vario/engine/analysis/moment'
import { usePlaceLayer } from '@vario/hooks/map-layers/use-place-layer'
import { useReliefLayer } from '@vario/hooks/map-layers/use-relief-layer'
import { whereaboutsAt } from '@vario/engine/book/together'
import React, { useMemo, useState } from 'react'
import {
    indexAtTime,
    positionOf,
    spreadIndices,
} from '@vario/engine/analysis/series'

interface PartyMapProps {
    party: readonly Companion[]
    lineUp: LineUp
    t: number
    isFollowing: boolean
}

/** For each whole track. The tails have the detail. */
const TRACK_POINTS = 3000
const TAIL_MS = 300_000
const TAIL_POINTS = 150
const FOLLOW_SPAN_M = 2500

/** Every pilot's whole track, and each pilot at one moment, with a bold tail. */
const PartyMap: React.FC<PartyMapProps> = ({
    party,
    lineUp,
    t,
    isFollowing,
}) => {
    const [window, setWindow] = useState<MapWindow | null>(null)
    const relief = useReliefLayer(window)
    const places = usePlaceLayer(window)
    const { tracks, bounds } = useMemo(() => {
        const lines = party.map(({ profile, color }, i) => ({
            id: `track-${i}`,
            kind: 'line' as const,
            points: spreadIndices(profile.t.length, TRACK_POINTS).map(fix =>
                positionOf(profile, fix),
            ),
            stroke: { color, width: 1.3 },
        }))
        return {
            tracks: lines,
            bounds: boundsOf(lines.flatMap(line => line.points)),
        }
    }, [party])

    const fixes = party.map(({ profile }, i) =>
        whereaboutsAt(profile, t + lineUp.shiftsMs[i]),
    )
    const pilots = party.flatMap(
        ({ profile, name, color }, i): SceneShape[] => {
            const { fix, phase } = fixes[i]
            const from = indexAtTime(
                profile.t,
                t + lineUp.shiftsMs[i] - TAIL_MS,
            )
            const tail = spreadIndices(fix - from + 1, TAIL_POINTS).map(each =>
                positionOf(profile, from + each),
            )
            const isFlying = phase === 'flying'
            return [
                {
                    id: `tail-${i}`,
                    kind: 'line',
                    points: tail,
                    stroke: { color, width: 3.5 },
                },
                {
                    id: `pilot-${i}`,
                    kind: 'marker',
                    at: positionOf(profile, fix),
                    symbol: isFlying ? 'pilot' : 'dot',
                    color,
                    label: name,
                    headingDeg: isFlying
                        ? motionAt(profile, fix)?.trackDeg
                        : undefined,
                },
            ]
        },
    )
    const { leader } = lineUp
    return (
        bounds && (
            <SceneMap
                key={isFollowing ? leader : 'all'}
                interactive
                shapes={[...relief, ...places, ...tracks, ...pilots]}
                camera={
                    isFollowing
                        ? {
                              centre: positionOf(
                                  party[leader].profile,
                                  fixes[leader].fix,
                              ),
                              spanM: FOLLOW_SPAN_M,
                          }
                        : { fit: bounds }
                }
                onWindowChange={setWindow}
            />
        )
    )
}

export default React.memo(PartyMap)
