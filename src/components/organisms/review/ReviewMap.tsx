import ClimbLegend from '@vario/components/molecules/map/ClimbLegend'
import type { FlightProfile } from '@vario/types/analysis'
import type { LatLon } from '@vario/types/geo'
import type { MapWindow } from '@vario/types/map'
import SceneMap from '@vario/components/organisms/map/SceneMap'
import type { SceneShape } from '@vario/types/scene'
import type { ScoredRoute } from '@vario/types/score'
import { ShownFlightContext } from '@vario/context/shown-flight-context'
import { boundsOf } from '@vario/engine/geo/bounds'
import { climbColor } from '@vario/utils/climb-colors'
import { endName } from '@vario/utils/flight-text'
import { motionAt } from '@vario/engine/analysis/moment'
import { routeShapes } from '@vario/utils/route-shapes'
import { useMapColors } from '@vario/theme/map-colors'
import { usePlaceLayer } from '@vario/hooks/map-layers/use-place-layer'
import { useReliefLayer } from '@vario/hooks/map-layers/use-relief-layer'
import React, { useContext, useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { positionOf, spreadIndices } from '@vario/engine/analysis/series'

interface ReviewMapProps {
    profile: FlightProfile
    /** The first and last fix to show. */
    range: readonly [number, number]
    route: ScoredRoute | null
    /** Drawn under the track. */
    beneath?: readonly SceneShape[]
    cursor?: number
    onPress?: (at: LatLon) => void
}

/** Every fix of a three-hour flight, and still five to a circle in the longest. */
const MAX_POINTS = 11_000

const styles = StyleSheet.create({ map: { flex: 1 } })

/** A recorded flight, coloured by climb, over shaded hills. */
const ReviewMap: React.FC<ReviewMapProps> = props => {
    const { profile, range, route, beneath = [], cursor, onPress } = props
    const end = endName(useContext(ShownFlightContext))
    const colors = useMapColors()
    const [window, setWindow] = useState<MapWindow | null>(null)
    const relief = useReliefLayer(window)
    const places = usePlaceLayer(window)

    const { ribbon, bounds } = useMemo(() => {
        const [from, to] = range
        const fixes = spreadIndices(to - from + 1, MAX_POINTS).map(
            i => from + i,
        )
        const points = fixes.map(fix => positionOf(profile, fix))
        const shape: SceneShape = {
            id: 'track',
            kind: 'ribbon',
            points,
            colors: fixes.map(fix => climbColor(profile.varioMs[fix])),
            width: 2.5,
            casing: `${colors.ground}c0`,
        }
        return { ribbon: shape, bounds: boundsOf(points) }
    }, [profile, range, colors])

    const overlays = useMemo(() => {
        const mark = (
            symbol: 'start' | 'landing',
            fix: number,
        ): SceneShape => ({
            id: symbol,
            kind: 'marker',
            at: positionOf(profile, fix),
            symbol,
            color: colors.site,
            label: symbol === 'start' ? 'Take-off' : end,
        })
        return [
            mark('landing', profile.t.length - 1),
            mark('start', 0),
            ...(route ? routeShapes(route, colors.route) : []),
        ]
    }, [profile, route, colors, end])

    const shapes = [...relief, ...places, ...beneath, ...overlays, ribbon]
    if (cursor !== undefined)
        shapes.push({
            id: 'cursor',
            kind: 'marker',
            at: positionOf(profile, cursor),
            symbol: 'pilot',
            color: colors.pilot,
            headingDeg: motionAt(profile, cursor)?.trackDeg,
        })

    return (
        bounds && (
            <View style={styles.map}>
                <SceneMap
                    interactive
                    shapes={shapes}
                    camera={{ fit: bounds }}
                    onPress={onPress}
                    onWindowChange={setWindow}
                />
                {cursor !== undefined && <ClimbLegend />}
            </View>
        )
    )
}

export default ReviewMap
