import type { MapRendererProps } from '@vario/types/scene'
import NativeMap from './NativeMap'
import React from 'react'
import SvgMap from './SvgMap'
import { useHasBaseMap } from '@vario/hooks/map-view/use-has-base-map'

const MapRenderer: React.FC<MapRendererProps> = props =>
    useHasBaseMap() ? <NativeMap {...props} /> : <SvgMap {...props} />

export default MapRenderer
