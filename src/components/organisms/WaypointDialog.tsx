import Copy from '@vario/components/atoms/Copy'
import Popup from '@vario/components/atoms/Popup'
import React from 'react'
import Tappable from '@vario/components/atoms/Tappable'
import type { Waypoint } from '@vario/types/aero'
import WaypointRow from '@vario/components/molecules/WaypointRow'
import WaypointSearch from './WaypointSearch'
import { useAeroLibrary } from '@vario/hooks/use-aero-data'
import { useFlightState } from '@vario/hooks/use-flight-state'
import { aimAt, useRoutes, useTarget } from '@vario/hooks/use-waypoints'
import { corner, themedStyles, touch } from '@vario/theme'

interface WaypointDialogProps {
    onClose: () => void
}

const useStyles = themedStyles(palette => ({
    action: {
        flex: 1,
        minHeight: touch.flight,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: corner.m,
        borderWidth: 1,
        borderColor: palette.accent,
    },
}))

/** Picks the target from the active route, or from all waypoints when no route is active. */
const WaypointDialog: React.FC<WaypointDialogProps> = ({ onClose }) => {
    const styles = useStyles()
    const { active } = useRoutes()
    const { waypoints } = useAeroLibrary()
    const target = useTarget()
    const position = useFlightState(state => state.position)
    const choose = (waypoint: Waypoint | null): void => {
        aimAt(waypoint)
        onClose()
    }
    const action = (label: string, onPress: () => void): React.ReactNode => (
        <Tappable style={styles.action} onPress={onPress}>
            <Copy variant="strong" tone="accent">
                {label}
            </Copy>
        </Tappable>
    )
    return (
        <Popup
            visible
            scroll={false}
            title={active?.name ?? 'Waypoints'}
            onClose={onClose}
            actions={
                <>
                    {target ? action('Clear target', () => choose(null)) : null}
                    {action('Close', onClose)}
                </>
            }>
            <WaypointSearch
                waypoints={active?.waypoints ?? waypoints}
                near={active ? null : position}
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
