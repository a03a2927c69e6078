import ActionButton from '@vario/components/atoms/ActionButton'
import Popup from '@vario/components/atoms/Popup'
import React from 'react'
import type { Waypoint } from '@vario/types/aero'
import WaypointRow from '@vario/components/molecules/routes/WaypointRow'
import WaypointSearch from './WaypointSearch'
import { useAeroLibrary } from '@vario/hooks/reads/aero'
import { useFlightState } from '@vario/hooks/reads/flight'
import { aimAt, useRoutes, useTarget } from '@vario/hooks/reads/waypoints'

interface WaypointDialogProps {
    onClose: () => void
}

/** Picks the target from the active route, or from all waypoints when no route is active. */
const WaypointDialog: React.FC<WaypointDialogProps> = ({ onClose }) => {
    const { active } = useRoutes()
    const { waypoints } = useAeroLibrary()
    const target = useTarget()
    const position = useFlightState(state => state.position)
    const choose = (waypoint: Waypoint | null): void => {
        aimAt(waypoint)
        onClose()
    }
    return (
        <Popup
            visible
            scroll={false}
            title={active?.name ?? 'Waypoints'}
            onClose={onClose}>
            <WaypointSearch
                waypoints={active?.waypoints ?? waypoints}
                near={active ? null : position}
                header={
                    target && (
                        <ActionButton
                            kind="outline"
                            size="flight"
                            label="Clear target"
                            onPress={() => choose(null)}
                        />
                    )
                }
                renderRow={(waypoint, index) => (
                    <WaypointRow
                        waypoint={waypoint}
                        number={active ? index + 1 : undefined}
                        isTarget={
                            target?.name === waypoint.name &&
                            target.lat === waypoint.lat &&
                            target.lon === waypoint.lon
                        }
                        onPress={() => choose(waypoint)}
                    />
                )}
            />
        </Popup>
    )
}

export default WaypointDialog
