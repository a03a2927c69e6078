import { elevationOf } from '@vario/engine/terrain/ground'
import { observable } from '@vario/services/core/observable'
import { runtime } from '@vario/services/data/instance'
import { useAeroLibrary } from './aero'
import { useFlightState } from './flight'
import { useJobResult } from '@vario/hooks/use-job-result'
import { useReading } from '@vario/hooks/use-reading'
import { useWatched } from '@vario/hooks/use-watched'
import { type Course, courseTo } from '@vario/engine/navigation/course'
import type { LatLon, Target } from '@vario/types/geo'
import type { Route, Waypoint } from '@vario/types/aero'
import {
    type WaypointMatches,
    searchWaypoints,
} from '@vario/engine/navigation/search'
import { useCallback, useMemo } from 'react'

export const aimAt = (waypoint: Waypoint | null): void =>
    runtime.navigator.aimAt(waypoint)

export const aimAtStop = (stop: number): void =>
    runtime.navigator.aimAtStop(stop)

/** The target's place in the active route; null while it is elsewhere. */
export const useStop = (): number | null => useWatched(runtime.navigator.stop)

/** Kept outside the field, which is mounted anew when the phone is turned. */
const dialogOpen = observable(false)

/** More than anyone scrolls through; a search finds the rest. */
const MAX_LISTED = 100

export interface Routes {
    enabled: boolean
    own: readonly Route[]
    /** The pilot's own, then those of imported files. */
    all: readonly Route[]
    active: Route | null
}

export const useRoutes = (): Routes => {
    const { enabled, activeRouteId } = useWatched(
        runtime.settings.waypointNavigation,
    )
    const own = useWatched(runtime.settings.routes)
    const { routes } = useAeroLibrary()
    return useMemo(() => {
        const all = [...own, ...routes]
        return {
            enabled,
            own,
            all,
            active: all.find(({ id }) => id === activeRouteId) ?? null,
        }
    }, [enabled, activeRouteId, own, routes])
}

export const useWaypointDialog = (): [
    isOpen: boolean,
    setOpen: (open: boolean) => void,
] => [useWatched(dialogOpen), dialogOpen.set]

export const useTarget = (): Target | null =>
    useReading(({ flight }) => flight.target)

export const useWaypointSearch = (
    waypoints: readonly Waypoint[],
    query: string,
    near: LatLon | null,
): WaypointMatches | undefined =>
    useJobResult(
        useCallback(
            () => searchWaypoints(waypoints, query, near, MAX_LISTED),
            [waypoints, query, near],
        ),
    )

/** The way from the pilot to a place; null without a fix. Surveyed terrain stands in for a missing elevation. */
export const useCourse = (
    to: (LatLon & { elevM: number | null }) | null,
): Course | null => {
    const position = useFlightState(state => to && state.position)
    const altitudeM = useFlightState(state => to && state.altitudeM)
    if (!position || !to) return null
    const ground = runtime.elevation.groundAt(to.lat, to.lon)
    return courseTo(position, altitudeM, to, elevationOf(to, ground))
}
