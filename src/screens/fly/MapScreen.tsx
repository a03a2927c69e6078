import Foreground from '@vario/components/atoms/Foreground'
import MapPage from '@vario/components/organisms/cockpit/MapPage'
import React from 'react'
import { useScreenAwake } from '@vario/hooks/use-screen-awake'

const MapScreen: React.FC = () => {
    useScreenAwake()
    return (
        <Foreground>
            <MapPage />
        </Foreground>
    )
}

export default MapScreen
