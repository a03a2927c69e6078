import ActionButton from '@vario/components/atoms/ActionButton'
import type { LatLon } from '@vario/types/geo'
import Popup from '@vario/components/atoms/Popup'
import ZoneDetails from './ZoneDetails'
import { airspacesAt } from '@vario/engine/airspace/airspace-index'
import { counted } from '@vario/utils/aero-text'
import React, { useMemo, useState } from 'react'
import { useAeroLibrary, useHiddenClasses } from '@vario/hooks/reads/aero'

interface ZonesAtPlaceProps {
    at: LatLon
    /** What a finger covers, so that a thin zone can be tapped. */
    reachM: number
}

/** A button to the airspaces over a place, if there are any. */
const ZonesAtPlace: React.FC<ZonesAtPlaceProps> = ({ at, reachM }) => {
    const { airspaces } = useAeroLibrary()
    const hidden = useHiddenClasses()
    const [isOpen, setOpen] = useState(false)
    const zones = useMemo(
        () =>
            airspacesAt(airspaces, at, reachM).filter(
                zone => !hidden.includes(zone.class),
            ),
        [airspaces, at, reachM, hidden],
    )
    if (zones.length === 0) return null
    return (
        <>
            <ActionButton
                kind="plain"
                size="flight"
                icon="vector-polygon"
                label={
                    zones.length === 1
                        ? zones[0].name
                        : `${counted(zones.length, 'airspace')} here`
                }
                onPress={() => setOpen(true)}
            />
            <Popup
                visible={isOpen}
                title="Airspace here"
                onClose={() => setOpen(false)}>
                {zones.map((zone, index) => (
                    <ZoneDetails key={index} airspace={zone} />
                ))}
            </Popup>
        </>
    )
}

export default ZonesAtPlace
