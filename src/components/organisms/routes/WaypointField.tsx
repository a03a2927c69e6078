import Instrument from '@vario/components/atoms/Instrument'
import React from 'react'
import WaypointDialog from './WaypointDialog'
import { useTurn } from '@vario/hooks/map-view/use-turn'
import { useUnits } from '@vario/hooks/reads/preferences'
import { courseText, glideText } from '@vario/utils/aero-text'
import {
    useCourse,
    useRoutes,
    useTarget,
    useWaypointDialog,
} from '@vario/hooks/reads/waypoints'

interface WaypointFieldProps {
    /** The map page's is narrower, and has the map at hand. */
    onMap?: boolean
}

/** Which way to turn, and the glide needed to reach the target, which the terrain view may also have set. */
const WaypointField: React.FC<WaypointFieldProps> = ({ onMap }) => {
    const { enabled } = useRoutes()
    const target = useTarget()
    const course = useCourse(target)
    const turnDeg = useTurn(course?.bearingDeg)
    const units = useUnits()
    const [choosing, setChoosing] = useWaypointDialog()
    const hint = enabled
        ? 'Tap to choose'
        : onMap
          ? 'Tap the map'
          : 'Waypoints are off'
    return (
        <>
            <Instrument
                testID="required-glide"
                label={target?.name ?? 'Waypoint'}
                value={glideText(course)}
                turnDeg={turnDeg}
                unit={target ? (onMap ? 'needs' : 'glide needed') : undefined}
                tone={course?.outOfReach ? 'danger' : 'ink'}
                note={target ? courseText(course, units) : hint}
                onPress={enabled ? () => setChoosing(true) : undefined}
            />
            {enabled && choosing ? (
                <WaypointDialog onClose={() => setChoosing(false)} />
            ) : null}
        </>
    )
}

export default WaypointField
