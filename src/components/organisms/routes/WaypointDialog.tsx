import ActionButton from '@vario/components/atoms/ActionButton'
import Popup from '@vario/components/atoms/Popup'
import React from 'react'
import RouteStepper from './RouteStepper'
import WaypointRow from '@vario/components/molecules/routes/WaypointRow'
import WaypointSearch from './WaypointSearch'
import { isSamePlace } from '@vario/engine/navigation/route'
import { useAeroLibrary } from '@vario/hooks/reads/aero'
import { useFlightState } from '@vario/hooks/reads/flight'
import {
    aimAt,
    aimAtStop,
    useRoutes,
    useStop,
    useTarget,
} from '@vario/hooks/reads/waypoints'

interface WaypointDialogProps {
    onClose: () => void
}

/** Picks the target from the active route, or from all waypoints when no route is active. */
const WaypointDialog: React.FC<WaypointDialogProps> = ({ onClose }) => {
    const { active } = useRoutes()
    const { waypoints } = useAeroLibrary()
    const target = useTarget()
    const position = useFlightState(state => state.position)
    const stop = useStop()
    return (
        <Popup
            visible
            scroll={false}
            title={active?.name ?? 'Waypoints'}
            onClose={onClose}>
            {active ? <RouteStepper route={active} /> : null}
            <WaypointSearch
                waypoints={active?.waypoints ?? waypoints}
                near={active ? null : position}
                header={
                    target && (
                        <ActionButton
                            kind="outline"
                            size="flight"
                            label="Clear target"
                            onPress={() => {
                                aimAt(null)
                                onClose()
                            }}
                        />
                    )
                }
                renderRow={(waypoint, index) => (
                    <WaypointRow
                        waypoint={waypoint}
                        number={active ? index + 1 : undefined}
                        isTarget={
                            active
                                ? index === stop
                                : target?.name === waypoint.name &&
                                  isSamePlace(target, waypoint)
                        }
                        onPress={() => {
                            if (active) aimAtStop(index)
                            else aimAt(waypoint)
                            onClose()
                        }}
                    />
                )}
            />
        </Popup>
    )
}

export default WaypointDialog
