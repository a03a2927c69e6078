import type { LatLon } from '@vario/types/geo'
import type { Waypoint } from '@vario/types/aero'
import { useWatched } from '@vario/hooks/use-watched'
import { type Observable, observable } from '@vario/services/core/observable'
import { useMemo, useState } from 'react'

interface Held {
    index: number
    at: LatLon
}

export interface Plan {
    /** Up to three. */
    turnpoints: readonly Waypoint[]
    /** The one that the next tap places or moves. */
    chosen: number
    isChanged: boolean
    /** The turnpoint under a finger. Only what follows the finger watches this. */
    held: Observable<Held | null>
    choose: (turnpoint: number) => void
    place: (turnpoint: number, at: LatLon | Waypoint) => void
    undo: () => void
}

/** A bare position is named after its place in the plan, and takes its elevation from the terrain. */
const withTurnpoint = (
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
    const [held] = useState(() => observable<Held | null>(null))
    return useMemo(() => {
        const turnpoints = steps[steps.length - 1]
        return {
            turnpoints,
            chosen: turnpoints.length < 3 ? turnpoints.length : picked,
            isChanged: steps.length > 1,
            held,
            choose,
            place: (index, at) => {
                setSteps([...steps, withTurnpoint(turnpoints, index, at)])
                choose(index)
            },
            undo: () => setSteps(steps.slice(0, Math.max(1, steps.length - 1))),
        }
    }, [steps, picked, held])
}

/** The plan as it would be if the finger let go now. */
export const useShownPlan = (
    plan: Plan,
): Pick<Plan, 'turnpoints' | 'chosen'> & { isHeld: boolean } => {
    const held = useWatched(plan.held)
    const { turnpoints, chosen } = plan
    return held
        ? {
              turnpoints: withTurnpoint(turnpoints, held.index, held.at),
              chosen: held.index,
              isHeld: true,
          }
        : { turnpoints, chosen, isHeld: false }
}
