import ActionButton from '@vario/components/atoms/ActionButton'
import Copy from '@vario/components/atoms/Copy'
import GlyphButton from '@vario/components/atoms/GlyphButton'
import type { Insets } from '@vario/types/scene'
import { View } from 'react-native'
import ZonesAtPlace from '@vario/components/organisms/airspace/ZonesAtPlace'
import { distanceM } from '@vario/engine/geo/sphere'
import { useFieldsAt } from '@vario/hooks/terrain-view/use-glides'
import { useGlideTarget } from '@vario/hooks/terrain-actions/use-glide-target'
import { useUnits } from '@vario/hooks/reads/preferences'
import type { LatLon, Target } from '@vario/types/geo'
import React, { useEffect, useMemo, useState } from 'react'
import { corner, space, themedStyles } from '@vario/theme'
import { courseText, glideText } from '@vario/utils/aero-text'
import { useCourse, useRoutes } from '@vario/hooks/reads/waypoints'

export interface TappedPlace {
    at: LatLon
    /** What a gloved finger covers at the map's scale. */
    reachM: number
    /** The tap was in the map's lower half. */
    isLow: boolean
}

interface PlaceCardProps {
    place: TappedPlace
    covered: Insets
    onClose: () => void
}

/** The card of a stray tap goes by itself. */
const UNTOUCHED_MS = 10_000

const useStyles = themedStyles(palette => ({
    room: {
        position: 'absolute',
        padding: space.xs,
        alignItems: 'center',
        pointerEvents: 'box-none',
    },
    low: { justifyContent: 'flex-end' },
    card: {
        width: '100%',
        maxWidth: 440,
        padding: space.xs,
        paddingLeft: space.m,
        borderRadius: corner.m,
        borderWidth: 1,
        borderColor: palette.inkSoft,
        backgroundColor: palette.panel,
    },
    head: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
    texts: { flex: 1, minWidth: 0 },
}))

/** The site or the route's waypoint under the finger, or else the bare point. */
const useTappedTarget = ({ at, reachM }: TappedPlace): Target => {
    const fields = useFieldsAt(at, reachM)
    const { enabled, active } = useRoutes()
    return useMemo(() => {
        const named: Target[] = [
            ...fields.map(({ target }) => target),
            ...(enabled && active ? active.waypoints : []).map(point => ({
                ...point,
                kind: 'waypoint' as const,
            })),
        ]
        const [nearest] = named
            .filter(each => distanceM(each, at) < reachM)
            .sort((one, other) => distanceM(one, at) - distanceM(other, at))
        return (
            nearest ?? { ...at, name: 'Map point', elevM: null, kind: 'point' }
        )
    }, [at, reachM, fields, enabled, active])
}

/** What is at a tapped place. Only its button makes that the target, and it opens away from the finger, so that no double tap can. */
const PlaceCard: React.FC<PlaceCardProps> = ({ place, covered, onClose }) => {
    const styles = useStyles()
    const units = useUnits()
    const target = useTappedTarget(place)
    const course = useCourse(target)
    const [, setTarget] = useGlideTarget()
    const [touched, setTouched] = useState<TappedPlace | null>(null)
    useEffect(() => {
        if (touched === place) return
        const timer = setTimeout(onClose, UNTOUCHED_MS)
        return () => clearTimeout(timer)
    }, [place, touched, onClose])

    return (
        <View style={[styles.room, covered, !place.isLow && styles.low]}>
            <View
                testID="place-card"
                style={styles.card}
                onStartShouldSetResponderCapture={() => {
                    setTouched(place)
                    return false
                }}>
                <View style={styles.head}>
                    <View style={styles.texts}>
                        <Copy
                            variant="strong"
                            numberOfLines={1}
                            maxFontSizeMultiplier={1.2}>
                            {target.name}
                        </Copy>
                        <Copy variant="caption" maxFontSizeMultiplier={1.2}>
                            {courseText(course, units)}
                        </Copy>
                        <Copy
                            variant="caption"
                            tone={course?.outOfReach ? 'danger' : 'inkSoft'}
                            maxFontSizeMultiplier={1.2}>
                            Glide needed {glideText(course)}
                        </Copy>
                    </View>
                    <ActionButton
                        label="Go here"
                        size="flight"
                        onPress={() => {
                            setTarget(target)
                            onClose()
                        }}
                    />
                    <GlyphButton
                        icon="close"
                        label="Close"
                        size="flight"
                        onPress={onClose}
                    />
                </View>
                <ZonesAtPlace at={place.at} reachM={place.reachM} />
            </View>
        </View>
    )
}

export default PlaceCard
