import { Icon } from 'react-native-paper'
import type { LatLon } from '@vario/types/geo'
import SceneMap from './SceneMap'
import { useAirspaceLayer } from '@vario/hooks/map-layers/use-airspace-layer'
import { useFlightState } from '@vario/hooks/reads/flight'
import { useMapColors } from '@vario/theme/map-colors'
import { useObstacleLayer } from '@vario/hooks/map-layers/use-obstacle-layer'
import { useRouteLayer } from '@vario/hooks/map-layers/use-route-layer'
import { useScoringLayer } from '@vario/hooks/map-layers/use-scoring-layer'
import { useSiteLayer } from '@vario/hooks/map-layers/use-site-layer'
import { useTerrainLayer } from '@vario/hooks/map-layers/use-terrain-layer'
import { useThermalCamera } from '@vario/hooks/map-layers/use-thermal-camera'
import { useThermalLayer } from '@vario/hooks/map-layers/use-thermal-layer'
import { useTrackLayer } from '@vario/hooks/map-layers/use-track-layer'
import type { MapShape, MapWindow } from '@vario/types/map'
import React, { useDeferredValue, useState } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import {
    useLastPosition,
    usePilotLayer,
} from '@vario/hooks/map-layers/use-pilot-layer'

interface FlightMapProps {
    interactive?: boolean
    onPress?: (at: LatLon) => void
    /** Drawn over the other layers, under the pilot. */
    extraShapes?: readonly MapShape[]
    /** Metres across the shorter side. */
    spanM?: number
    /** False keeps the view as it is while circling. */
    closesInOnThermals?: boolean
}

/** About three minutes of glide each way. */
const CRUISE_SPAN_M = 4000

/** The map that follows the pilot, with every layer of the flight. */
const FlightMap: React.FC<FlightMapProps> = ({
    extraShapes = [],
    spanM = CRUISE_SPAN_M,
    closesInOnThermals = true,
    ...mapProps
}) => {
    const { ground, ink } = useMapColors()
    const [window, setWindow] = useState<MapWindow | null>(null)
    const centre = useLastPosition()
    const hasFix = useFlightState(state => state.position !== null)
    const closeUp = useThermalCamera(closesInOnThermals)
    const scoring = useScoringLayer(window)
    const track = useTrackLayer()
    const thermal = useThermalLayer(window)
    // The thermal's trail drifts with the air, and lines fixed to the ground would cross it.
    const isTrailAlone = closeUp !== null && thermal.length > 0
    const shapes = [
        ...useTerrainLayer(window),
        ...useAirspaceLayer(window),
        ...useObstacleLayer(window),
        ...(isTrailAlone ? [] : scoring),
        ...useSiteLayer(),
        ...useRouteLayer(window),
        ...(isTrailAlone ? [] : track),
        ...thermal,
        ...extraShapes,
        ...usePilotLayer(),
    ]

    // Drawn after the numbers, in slices that let samples through.
    const map = useDeferredValue(
        centre && (
            <SceneMap
                {...mapProps}
                inFlight
                shapes={shapes}
                camera={closeUp ?? { centre, spanM }}
                onWindowChange={setWindow}
            />
        ),
    )

    return (
        <View style={[styles.map, { backgroundColor: ground }]}>
            {map}
            {!hasFix && (
                <View
                    style={[
                        styles.waiting,
                        { backgroundColor: `${ground}b0` },
                    ]}>
                    <Icon source="crosshairs-question" size={24} color={ink} />
                    <Text
                        maxFontSizeMultiplier={1.3}
                        style={[styles.waitingText, { color: ink }]}>
                        Waiting for a position
                    </Text>
                </View>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    map: { flex: 1, overflow: 'hidden' },
    waiting: {
        position: 'absolute',
        inset: 0,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 4,
        padding: 8,
        pointerEvents: 'none',
    },
    waitingText: { fontSize: 15, fontWeight: '600', textAlign: 'center' },
})

export default React.memo(FlightMap)
