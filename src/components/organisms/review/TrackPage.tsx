import Copy from '@vario/components/atoms/Copy'
import CursorReadout from '@vario/components/molecules/review/CursorReadout'
import type { Encounter } from '@vario/engine/book/airspace-check'
import FlightGraphs from '@vario/components/molecules/review/FlightGraphs'
import MapSplit from '@vario/components/molecules/map/MapSplit'
import ReviewMap from './ReviewMap'
import type { ScoredRoute } from '@vario/types/score'
import { StyleSheet } from 'react-native'
import { useEncounterLayer } from '@vario/hooks/map-layers/use-encounter-layer'
import { useGroundProfile } from '@vario/hooks/book-queries/use-ground-profile'
import type { FlightProfile, GroundSample } from '@vario/types/analysis'
import FocusBar, {
    type Focus,
} from '@vario/components/molecules/review/FocusBar'
import React, { useMemo, useState } from 'react'
import { indexAtTime, nearestFix } from '@vario/engine/analysis/series'

interface TrackPageProps {
    profile: FlightProfile
    route: ScoredRoute | null
    encounters: readonly Encounter[]
    /** What to show in place of the whole flight. */
    focus: Focus | null
    onShowAll: () => void
}

const NO_GROUND: GroundSample[] = []

const styles = StyleSheet.create({
    note: { fontSize: 11, textAlign: 'right', paddingRight: 10 },
})

/** An airspace may be met for a single fix, so the way to it and from it is shown too. */
const APPROACH_MS = 60_000

const rangeOf = ({ t }: FlightProfile, focus: Focus | null): number[] => {
    if (!focus) return [0, t.length - 1]
    return 'worst' in focus
        ? [t[focus.from] - APPROACH_MS, t[focus.to] + APPROACH_MS].map(time =>
              indexAtTime(t, time),
          )
        : [focus.from, focus.to]
}

/** The map and the graphs, with one cursor between them. */
const TrackPage: React.FC<TrackPageProps> = props => {
    const { profile, route, encounters, focus, onShowAll } = props
    const [from, to] = rangeOf(profile, focus)
    const met = useEncounterLayer(profile, encounters)
    const range = useMemo(() => [from, to] as const, [from, to])
    const [chosen, setCursor] = useState(
        focus && 'worst' in focus ? focus.worst : from,
    )
    const cursor = Math.min(chosen, to)
    const { data: ground = NO_GROUND, error } = useGroundProfile(
        profile,
        from,
        to,
    )
    const isCoarse = ground.some(sample => sample.ground?.certain === false)

    const map = (
        <>
            {focus && <FocusBar focus={focus} onClose={onShowAll} />}
            <ReviewMap
                profile={profile}
                range={range}
                route={focus ? null : route}
                beneath={met}
                cursor={cursor}
                onPress={at => setCursor(nearestFix(profile, at, from, to))}
            />
        </>
    )
    return (
        <MapSplit map={map} share={0.55}>
            <CursorReadout profile={profile} fix={cursor} />
            {Number.isNaN(profile.altM[from]) ? (
                <Copy variant="caption" style={styles.note}>
                    This log has no heights.
                </Copy>
            ) : (
                <FlightGraphs
                    {...{ profile, range, ground, encounters, cursor }}
                    onCursor={setCursor}
                />
            )}
            {(isCoarse || error) && (
                <Copy
                    variant="caption"
                    style={styles.note}
                    maxFontSizeMultiplier={1.2}>
                    {error
                        ? 'The ground could not be loaded'
                        : 'Dashed ground is a rough estimate'}
                </Copy>
            )}
        </MapSplit>
    )
}

export default TrackPage
