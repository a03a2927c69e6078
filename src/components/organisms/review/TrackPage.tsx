import Copy from '@vario/components/atoms/Copy'
import CursorReadout from '@vario/components/molecules/review/CursorReadout'
import FlightGraphs from '@vario/components/molecules/review/FlightGraphs'
import FocusBar from '@vario/components/molecules/review/FocusBar'
import MapSplit from '@vario/components/molecules/map/MapSplit'
import ReviewMap from './ReviewMap'
import type { ScoredRoute } from '@vario/types/score'
import { StyleSheet } from 'react-native'
import { nearestFix } from '@vario/engine/analysis/series'
import { useGroundProfile } from '@vario/hooks/book-queries/use-ground-profile'
import type {
    FlightProfile,
    Glide,
    GroundSample,
    Thermal,
} from '@vario/types/analysis'
import React, { useMemo, useState } from 'react'

interface TrackPageProps {
    profile: FlightProfile
    route: ScoredRoute | null
    /** A thermal or a glide to show in place of the whole flight. */
    focus: Thermal | Glide | null
    onShowAll: () => void
}

const NO_GROUND: GroundSample[] = []

const styles = StyleSheet.create({
    note: { fontSize: 11, textAlign: 'right', paddingRight: 10 },
})

/** The map and the graphs, with one cursor between them. */
const TrackPage: React.FC<TrackPageProps> = props => {
    const { profile, route, focus, onShowAll } = props
    const from = focus?.from ?? 0
    const to = focus?.to ?? profile.t.length - 1
    const range = useMemo(() => [from, to] as const, [from, to])
    const [chosen, setCursor] = useState(from)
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
                    {...{ profile, range, ground, cursor }}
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
