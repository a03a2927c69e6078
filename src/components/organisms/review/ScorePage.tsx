import type { FlightProfile } from '@vario/types/analysis'
import MapSplit from '@vario/components/molecules/map/MapSplit'
import Placard from '@vario/components/molecules/common/Placard'
import ReviewMap from './ReviewMap'
import ScoreBreakdown from '@vario/components/organisms/scoring/ScoreBreakdown'
import { space } from '@vario/theme'
import React, { useMemo } from 'react'
import type { RouteKind, Score } from '@vario/types/score'
import { ScrollView, StyleSheet } from 'react-native'

interface ScorePageProps {
    profile: FlightProfile
    score: Score | null
    selected: RouteKind | null
    onSelect: (kind: RouteKind) => void
}

const styles = StyleSheet.create({ list: { padding: space.l } })

const ScorePage: React.FC<ScorePageProps> = props => {
    const { profile, score, selected, onSelect } = props
    const range = useMemo(() => [0, profile.t.length - 1] as const, [profile])
    if (!score || !selected)
        return (
            <Placard
                icon="ruler"
                message="This flight has no distance to score yet."
            />
        )
    const route = score.routes[selected]
    return (
        <MapSplit
            map={<ReviewMap {...{ profile, range, route }} />}
            share={0.42}>
            <ScrollView contentContainerStyle={styles.list}>
                <ScoreBreakdown {...{ score, selected, onSelect }} />
            </ScrollView>
        </MapSplit>
    )
}

export default ScorePage
