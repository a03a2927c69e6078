import type { LatLon } from '@vario/types/geo'
import React from 'react'
import { wrap180 } from '@vario/engine/geo/sphere'
import { type LatLng, Overlay, Polygon, Polyline } from 'react-native-maps'
import type { RasterShape, VectorShape } from '@vario/types/scene'
import { evenPieces, outlineOf } from '@vario/engine/map/paths'

interface NativeShapeProps {
    shape: VectorShape | RasterShape
    zIndex: number
}

export const toLatLng = ({ lat, lon }: LatLon): LatLng => ({
    latitude: lat,
    longitude: lon,
})

const NativeShape: React.FC<NativeShapeProps> = ({ shape, zIndex }) => {
    if (shape.kind === 'raster') {
        const { north, east, south, west } = shape.bounds
        return (
            <Overlay
                image={{ uri: shape.uri }}
                bounds={[
                    [north, wrap180(east)],
                    [south, west],
                ]}
            />
        )
    }
    const coordinates = outlineOf(shape).map(toLatLng)
    if (coordinates.length < 2) return null
    if (shape.kind === 'ribbon')
        return evenPieces(shape).map(({ from, to, width }, piece) => (
            <React.Fragment key={piece}>
                <Polyline
                    coordinates={coordinates.slice(from, to)}
                    strokeColor={shape.casing}
                    strokeWidth={width + 2}
                    zIndex={zIndex - 1}
                />
                <Polyline
                    coordinates={coordinates.slice(from, to)}
                    strokeColors={shape.colors.slice(from, to)}
                    strokeWidth={width}
                    zIndex={zIndex}
                />
            </React.Fragment>
        ))

    // A border is always a line of its own: a polygon's dashes never reach Android.
    const { stroke } = shape
    return (
        <>
            {shape.kind !== 'line' && shape.fill ? (
                <Polygon
                    coordinates={coordinates}
                    fillColor={shape.fill}
                    strokeColor="transparent"
                    strokeWidth={0}
                    zIndex={zIndex}
                />
            ) : null}
            {stroke && (
                <Polyline
                    coordinates={coordinates}
                    strokeColor={stroke.color}
                    strokeWidth={stroke.width}
                    lineDashPattern={stroke.dash}
                    lineCap={stroke.dash ? 'butt' : 'round'}
                    zIndex={zIndex}
                />
            )}
        </>
    )
}

export default React.memo(NativeShape)
