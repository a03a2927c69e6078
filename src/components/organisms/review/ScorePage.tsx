import type { FlightProfile } from '@vario/types/analysis'
import MapSplit from '@vario/components/molecules/map/MapSplit'
import Placard from '@vario/components/molecules/common/Placard'
import ReviewMap from './ReviewMap'
import RulesChoice from '@vario/components/molecules/scoring/RulesChoice'
import ScoreBreakdown from '@vario/components/organisms/scoring/ScoreBreakdown'
import { space } from '@vario/theme'
import React, { useMemo } from 'react'
import type { RouteKind, RuleSetId, Score } from '@vario/types/score'
import { ScrollView, StyleSheet } from 'react-native'

interface ScorePageProps {
    profile: FlightProfile
    rules: RuleSetId
    onRules: (rules: RuleSetId) => void
    /** Undefined while it is being worked out. */
    score: Score | null | undefined
    selected: RouteKind | null
    onSelect: (kind: RouteKind) => void
}

const styles = StyleSheet.create({ list: { padding: space.l, gap: space.s } })

const ScorePage: React.FC<ScorePageProps> = props => {
    const { profile, rules, onRules, score, selected, onSelect } = props
    const range = useMemo(() => [0, profile.t.length - 1] as const, [profile])
    if (score !== undefined && !selected)
        return (
            <Placard
                icon="ruler"
                message="This flight has no distance to score yet."
            />
        )
    const route = (selected && score?.routes[selected]) ?? null
    return (
        <MapSplit
            map={<ReviewMap {...{ profile, range, route }} />}
            share={0.42}>
            <ScrollView contentContainerStyle={styles.list}>
                <RulesChoice value={rules} onChange={onRules} />
                {score ? (
                    <ScoreBreakdown {...{ score, selected, onSelect }} />
                ) : (
                    <Placard state="loading" message="Scoring…" />
                )}
            </ScrollView>
        </MapSplit>
    )
}

export default ScorePage
