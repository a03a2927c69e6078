import ActionButton from '@vario/components/atoms/ActionButton'
import type { LatLon } from '@vario/types/geo'
import ListRow from '@vario/components/atoms/ListRow'
import Popup from '@vario/components/atoms/Popup'
import React from 'react'
import type { Waypoint } from '@vario/types/aero'
import WaypointSearch from './WaypointSearch'
import { useAeroLibrary } from '@vario/hooks/reads/aero'
import { useUnits } from '@vario/hooks/reads/preferences'

interface WaypointPickerProps {
    visible: boolean
    title: string
    near: LatLon | null
    onPick: (waypoint: Waypoint) => void
    onClose: () => void
}

/** Picks one of the imported waypoints for a route. */
const WaypointPicker: React.FC<WaypointPickerProps> = props => {
    const { visible, title, near, onPick, onClose } = props
    const { altitude } = useUnits()
    const { waypoints } = useAeroLibrary()
    return (
        <Popup
            {...{ visible, title, onClose }}
            scroll={false}
            actions={
                <ActionButton kind="plain" label="Cancel" onPress={onClose} />
            }>
            <WaypointSearch
                waypoints={waypoints}
                near={near}
                renderRow={waypoint => (
                    <ListRow
                        title={waypoint.name}
                        detail={[
                            altitude.text(waypoint.elevM),
                            waypoint.description,
                        ]
                            .filter(Boolean)
                            .join(' · ')}
                        onPress={() => {
                            onPick(waypoint)
                            onClose()
                        }}
                    />
                )}
            />
        </Popup>
    )
}

export default WaypointPicker
