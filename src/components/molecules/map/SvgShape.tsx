import React from 'react'
import { centreOf } from '@vario/engine/geo/bounds'
import { G, Image, Path } from 'react-native-svg'
import type { MapFrame, RasterShape, VectorShape } from '@vario/types/scene'
import {
    fillPath,
    isInFrame,
    outlineOf,
    project,
    ribbonPaths,
    strokePath,
} from '@vario/engine/map/paths'
import { offsetOf, pointsPerDegree } from '@vario/engine/map/projection'

interface SvgShapeProps {
    shape: VectorShape | RasterShape
    frame: MapFrame
}

const SvgShape: React.FC<SvgShapeProps> = ({ shape, frame }) => {
    if (shape.kind === 'raster') {
        const { bounds } = shape
        const [east, north] = pointsPerDegree(frame)
        const [x, y] = offsetOf(frame, centreOf(bounds))
        const width = (bounds.east - bounds.west) * east
        const height = (bounds.north - bounds.south) * north
        return (
            <Image
                href={{ uri: shape.uri }}
                x={x - width / 2}
                y={y - height / 2}
                width={width}
                height={height}
                preserveAspectRatio="none"
            />
        )
    }
    if (!isInFrame(shape, frame)) return null
    if (shape.kind === 'ribbon') {
        const paths = ribbonPaths(shape, frame)
        const widths = [...new Set(paths.map(({ width }) => width))]
        return (
            <G fill="none" strokeLinecap="round" strokeLinejoin="round">
                {widths.map(width => (
                    <Path
                        key={width}
                        d={paths
                            .map(each =>
                                each.width === width ? each.path : '',
                            )
                            .join('')}
                        stroke={shape.casing}
                        strokeWidth={width + 2}
                    />
                ))}
                {paths.map(({ color, width, path }) => (
                    <Path
                        key={color + width}
                        d={path}
                        stroke={color}
                        strokeWidth={width}
                    />
                ))}
            </G>
        )
    }

    const offsets = project(outlineOf(shape), frame)
    const { stroke } = shape
    return (
        <>
            {shape.kind !== 'line' && shape.fill ? (
                <Path d={fillPath(offsets, frame)} fill={shape.fill} />
            ) : null}
            {stroke && (
                <Path
                    d={strokePath(offsets, frame)}
                    fill="none"
                    stroke={stroke.color}
                    strokeWidth={stroke.width}
                    strokeDasharray={stroke.dash}
                    strokeLinecap={stroke.dash ? 'butt' : 'round'}
                    strokeLinejoin="round"
                />
            )}
        </>
    )
}

export default React.memo(SvgShape)
