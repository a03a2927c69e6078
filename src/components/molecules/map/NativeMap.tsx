import NativeMarker from './NativeMarker'
import NativeShape from './NativeShape'
import { StyleSheet } from 'react-native'
import { isInFrame } from '@vario/engine/map/paths'
import { useMapColors } from '@vario/theme/map-colors'
import BaseMap, { type Region } from 'react-native-maps'
import type {
    MapRendererProps,
    MapView,
    MarkerShape,
    Size,
} from '@vario/types/scene'
import React, { useEffect, useMemo, useRef, useState } from 'react'
import { markersInView, splitScene } from '@vario/engine/map/scene'
import { offsetOf, pointsPerDegree } from '@vario/engine/map/projection'

/** The base map names its own towns. */
const isLackedByBaseMap = ({ symbol }: MarkerShape): boolean =>
    symbol !== 'town'

const regionOf = (view: MapView, size: Size): Region => {
    const [east, north] = pointsPerDegree(view)
    return {
        latitude: view.centre.lat,
        longitude: view.centre.lon,
        latitudeDelta: Math.min(170, size.height / north),
        longitudeDelta: Math.min(360, size.width / east),
    }
}

const viewOfRegion = (region: Region, size: Size): MapView => {
    const centre = { lat: region.latitude, lon: region.longitude }
    const [east] = pointsPerDegree({ centre, metresPerPoint: 1 })
    return {
        centre,
        metresPerPoint: (region.longitudeDelta * east) / size.width,
    }
}

/** Within what a provider rounds a region by. */
const looksSame = (a: MapView, b: MapView): boolean =>
    Math.hypot(...offsetOf(a, b.centre)) < 4 &&
    Math.abs(Math.log(a.metresPerPoint / b.metresPerPoint)) < 0.05

/** The scene over the phone's own map, which does its own gestures and reports where they ended. */
const NativeMap: React.FC<MapRendererProps> = props => {
    const { shapes, view, frame, size, interactive, onMove, onPress } = props
    const { isDark } = useMapColors()
    const map = useRef<BaseMap>(null)
    const [isReady, setReady] = useState(false)
    // Only Google's map says whether a move came from a gesture.
    const isHandled = useRef(false)
    const { drawn, markers } = useMemo(() => splitScene(shapes), [shapes])

    const { lat, lon } = view.centre
    const { metresPerPoint } = view
    useEffect(() => {
        if (!isReady || isHandled.current) return
        const wanted = { centre: { lat, lon }, metresPerPoint }
        map.current?.animateToRegion(regionOf(wanted, size), 0)
    }, [isReady, lat, lon, metresPerPoint, size])

    const onGesture = (): void => {
        isHandled.current = interactive
    }
    const onRest = (region: Region): void => {
        const reached = viewOfRegion(region, size)
        if (isHandled.current && !looksSame(view, reached)) onMove(reached)
        isHandled.current = false
    }

    return (
        <BaseMap
            ref={map}
            style={StyleSheet.absoluteFill}
            initialRegion={regionOf(view, size)}
            userInterfaceStyle={isDark ? 'dark' : 'light'}
            scrollEnabled={interactive}
            zoomEnabled={interactive}
            zoomTapEnabled={false}
            rotateEnabled={false}
            pitchEnabled={false}
            toolbarEnabled={false}
            moveOnMarkerPress={false}
            onMapReady={() => setReady(true)}
            onPanDrag={onGesture}
            onTouchMove={onGesture}
            onRegionChangeStart={(_, { isGesture }) => isGesture && onGesture()}
            onRegionChangeComplete={onRest}
            onPress={({ nativeEvent: { coordinate } }) => {
                isHandled.current = false
                onPress?.({
                    lat: coordinate.latitude,
                    lon: coordinate.longitude,
                })
            }}>
            {drawn.map((shape, i) =>
                shape.kind === 'raster' || isInFrame(shape, frame) ? (
                    <NativeShape
                        key={shape.id}
                        shape={shape}
                        zIndex={2 * (i + 1)}
                    />
                ) : null,
            )}
            {markersInView(
                markers.filter(isLackedByBaseMap),
                view,
                size,
                props.hidden,
            ).map((marker, i) => (
                <NativeMarker key={marker.shape.id} {...marker} zIndex={i} />
            ))}
        </BaseMap>
    )
}

export default NativeMap
