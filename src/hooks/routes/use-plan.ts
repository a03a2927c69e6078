import type { LatLon } from '@vario/types/geo'
import type { Waypoint } from '@vario/types/aero'
import { useMemo, useState } from 'react'

export interface Plan {
    /** Up to three. */
    turnpoints: readonly Waypoint[]
    /** The one that the next tap places or moves. */
    chosen: number
    isChanged: boolean
    choose: (turnpoint: number) => void
    place: (turnpoint: number, at: LatLon | Waypoint) => void
    undo: () => void
}

/** A bare position is named after its place in the plan, and takes its elevation from the terrain. */
export const withTurnpoint = (
    turnpoints: readonly Waypoint[],
    index: number,
    at: LatLon | Waypoint,
): Waypoint[] => {
    const name = `TP${index + 1}`
    const placed = turnpoints.slice()
    placed[index] = { id: name, name, elevM: null, description: '', ...at }
    return placed
}

/** A triangle being planned, with every step kept for undoing. */
export const usePlan = (saved: readonly Waypoint[]): Plan => {
    const [steps, setSteps] = useState([saved])
    const [picked, choose] = useState(2)
    return useMemo(() => {
        const turnpoints = steps[steps.length - 1]
        return {
            turnpoints,
            chosen: turnpoints.length < 3 ? turnpoints.length : picked,
            isChanged: steps.length > 1,
            choose,
            place: (index, at) => {
                setSteps([...steps, withTurnpoint(turnpoints, index, at)])
                choose(index)
            },
            undo: () => setSteps(steps.slice(0, Math.max(1, steps.length - 1))),
        }
    }, [steps, picked])
}
