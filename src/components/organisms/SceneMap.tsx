// PLACEHOLDER
import type { LatLon } from '@vario/types/geo'
import type React from 'react'
import type { MapCamera, MapShape, MapWindow } from '@vario/types/map'

const SceneMap: React.FC<{
    shapes: readonly MapShape[]
    camera: MapCamera
    interactive?: boolean
    onPress?: (at: LatLon) => void
    onWindowChange?: (window: MapWindow) => void
}> = () => null

export default SceneMap
