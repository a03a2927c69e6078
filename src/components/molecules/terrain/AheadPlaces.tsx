import type { AheadFrame } from '@vario/hooks/terrain-view/use-view-ahead'
import HaloPath from '@vario/components/atoms/HaloPath'
import HaloText from '@vario/components/atoms/HaloText'
import React from 'react'
import { usePalette } from '@vario/theme'
import { usePlacesAhead } from '@vario/hooks/terrain-view/use-places-ahead'
import { LABEL_SIZE, shortLabel } from '@vario/engine/map/labels'

interface AheadPlacesProps {
    frame: AheadFrame
}

const STEM = 8

/** The names of the towns, peaks and waypoints that are in sight. */
const AheadPlaces: React.FC<AheadPlacesProps> = ({ frame }) => {
    const { ink, ground } = usePalette()
    return usePlacesAhead(frame).map(({ place, x, y }) => (
        <React.Fragment key={`${place.lat} ${place.lon}`}>
            <HaloPath
                d={`M${x} ${y}v${-STEM}`}
                color={ink}
                halo={ground}
                width={1}
            />
            <HaloText
                x={x}
                y={y - STEM - 4}
                size={LABEL_SIZE}
                text={shortLabel(place.name)}
                color={ink}
                halo={ground}
            />
        </React.Fragment>
    ))
}

export default React.memo(AheadPlaces)
