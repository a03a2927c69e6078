import type { MapRendererProps } from '@vario/types/scene'
import NativeMap from './NativeMap'
import React from 'react'
import SvgMap from './SvgMap'
import { useHasBaseMap } from '@vario/hooks/map-view/use-has-base-map'

/** The phone's own map lies under a scene that stays north up and has nothing to drag. */
const MapRenderer: React.FC<MapRendererProps> = props =>
    useHasBaseMap() && !props.onDrag && props.view.upDeg === undefined ? (
        <NativeMap {...props} />
    ) : (
        <SvgMap {...props} />
    )

export default MapRenderer
