import Copy from '@vario/components/atoms/Copy'
import Glyph from '@vario/components/atoms/Glyph'
import { RULE_SETS } from '@vario/engine/scoring/rules'
import React from 'react'
import RouteLegs from '@vario/components/molecules/scoring/RouteLegs'
import Tag from '@vario/components/atoms/Tag'
import Tappable from '@vario/components/atoms/Tappable'
import { View } from 'react-native'
import { useUnits } from '@vario/hooks/reads/preferences'
import {
    KIND_NAMES,
    pointsText,
    routeName,
    rulesText,
} from '@vario/utils/route-names'
import type { RouteKind, Score } from '@vario/types/score'
import { corner, space, themedStyles, touch } from '@vario/theme'

interface ScoreBreakdownProps {
    score: Score
    selected: RouteKind | null
    onSelect: (kind: RouteKind) => void
}

const KINDS: readonly RouteKind[] = [
    'threeTp',
    'freeTriangle',
    'faiTriangle',
    'open',
    'straight',
    'closedTriangle',
]

const useStyles = themedStyles(palette => ({
    list: { gap: space.s },
    card: {
        borderRadius: corner.m,
        borderWidth: 2,
        borderColor: palette.panel,
        backgroundColor: palette.panel,
    },
    chosen: { borderColor: palette.accent },
    head: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.s,
        minHeight: touch.flight,
        paddingHorizontal: space.m,
        paddingVertical: space.s,
    },
    name: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: space.s,
    },
    figures: { alignItems: 'flex-end' },
}))

/** Each kind of route, the one that counts first. The selected one opens to show how it adds up. */
const ScoreBreakdown: React.FC<ScoreBreakdownProps> = ({
    score,
    selected,
    onSelect,
}) => {
    const styles = useStyles()
    const { distance } = useUnits()
    const { routes, best, exact } = score
    const rules = RULE_SETS[score.rules]
    const others = KINDS.filter(
        kind =>
            kind !== best &&
            (kind !== 'closedTriangle' || routes[kind]) &&
            // Where the longest triangle is FAI, it is listed once.
            (kind !== 'freeTriangle' || !routes[kind]?.isFai),
    )

    return (
        <View style={styles.list}>
            {exact ? null : (
                <Copy variant="caption" tone="caution">
                    Provisional: the exact distances are being worked out.
                </Copy>
            )}
            <View role="radiogroup" aria-label="Route" style={styles.list}>
                {(best ? [best, ...others] : others).map(kind => {
                    const route = routes[kind]
                    const isChosen = kind === selected && !!route
                    return (
                        <View
                            key={kind}
                            style={[styles.card, isChosen && styles.chosen]}>
                            <Tappable
                                role="radio"
                                aria-checked={isChosen}
                                disabled={!route}
                                style={styles.head}
                                onPress={() => onSelect(kind)}>
                                <Glyph
                                    name={
                                        isChosen
                                            ? 'radiobox-marked'
                                            : 'radiobox-blank'
                                    }
                                    tone={isChosen ? 'accent' : 'inkSoft'}
                                    size={20}
                                />
                                <View style={styles.name}>
                                    <Copy variant="strong">
                                        {route
                                            ? routeName(route)
                                            : KIND_NAMES[kind]}
                                    </Copy>
                                    {kind === best ? (
                                        <Tag label="Best" />
                                    ) : null}
                                </View>
                                <View style={styles.figures}>
                                    <Copy variant="strong">
                                        {distance.text(route?.distanceKm, 2)}
                                    </Copy>
                                    {route?.worth ? (
                                        <Copy variant="caption">
                                            {pointsText(route.worth)}
                                        </Copy>
                                    ) : null}
                                </View>
                            </Tappable>
                            {isChosen ? (
                                <RouteLegs route={route} rules={rules} />
                            ) : null}
                        </View>
                    )
                })}
            </View>
            <Copy variant="caption">{rulesText(rules)}</Copy>
        </View>
    )
}

export default ScoreBreakdown
