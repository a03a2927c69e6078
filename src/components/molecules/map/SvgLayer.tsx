import React from 'react'
import SvgShape from './SvgShape'
import type { MapFrame, RasterShape, VectorShape } from '@vario/types/scene'

interface SvgLayerProps {
    drawn: readonly (RasterShape | VectorShape)[]
    frame: MapFrame
}

const SvgLayer: React.FC<SvgLayerProps> = ({ drawn, frame }) =>
    drawn.map(shape => <SvgShape key={shape.id} shape={shape} frame={frame} />)

export default React.memo(SvgLayer)
