import Arrow from '@vario/components/atoms/Arrow'
import Copy from '@vario/components/atoms/Copy'
import MapButton from '@vario/components/atoms/MapButton'
import { useCircling } from '@vario/hooks/reads/flight'
import { useMapChoice } from '@vario/hooks/reads/cockpit'
import { useMapUp } from '@vario/hooks/map-view/use-map-up'
import React, { useEffect } from 'react'

interface MapModeButtonProps {
    /** Whether the map closes in on a thermal. */
    closesIn: boolean
    onClosesIn: (closesIn: boolean) => void
}

const LABEL = { fontSize: 11, lineHeight: 13 }

/** On a glide it switches between north up and track up. While circling, it switches between the thermal and the wider map. */
const MapModeButton: React.FC<MapModeButtonProps> = ({
    closesIn,
    onClosesIn,
}) => {
    const circling = useCircling()
    const [choice, choose] = useMapChoice()
    const { trackUp } = choice
    const upDeg = useMapUp() ?? 0
    // The next thermal is shown close again.
    useEffect(() => {
        if (!circling) onClosesIn(true)
    }, [circling, onClosesIn])

    return circling ? (
        <MapButton
            icon={closesIn ? 'map-outline' : 'rotate-right'}
            label={closesIn ? 'Show the wider map' : 'Show the thermal'}
            onPress={() => onClosesIn(!closesIn)}
        />
    ) : (
        <MapButton
            label={
                trackUp
                    ? 'Track up. Switch to north up'
                    : 'North up. Switch to track up'
            }
            onPress={() => choose({ ...choice, trackUp: !trackUp })}>
            <Arrow kind="north" deg={-upDeg} size={26} tone="ink" />
            <Copy
                variant="label"
                tone="ink"
                allowFontScaling={false}
                style={LABEL}>
                {trackUp ? 'Track' : 'North'}
            </Copy>
        </MapButton>
    )
}

export default MapModeButton
