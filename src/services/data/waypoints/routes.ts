import type { Base } from '@vario/services/data/base'
import type { FlightStatus } from '@vario/services/data/status'
import type { Library } from '@vario/services/data/imports/library'
import type { Settings } from '@vario/services/local/settings'
import { nanoid } from '@reduxjs/toolkit'
import type { Route, Waypoint } from '@vario/types/aero'

const dropWaypointTarget = ({ target }: FlightStatus): void => {
    if (target.get()?.kind === 'waypoint') target.set(null)
}

export const aimAtWaypoint = (
    { target }: FlightStatus,
    waypoint: Waypoint | null,
): void =>
    target.set(
        waypoint && {
            kind: 'waypoint',
            name: waypoint.name,
            lat: waypoint.lat,
            lon: waypoint.lon,
            elevM: waypoint.elevM,
        },
    )

export const enableWaypoints = async (
    { settings, status }: Base,
    enabled: boolean,
): Promise<void> => {
    await settings.waypointNavigation.set({
        ...settings.waypointNavigation.get(),
        enabled,
    })
    if (!enabled) dropWaypointTarget(status)
}

/** Choosing a route also enables waypoints. Null chooses none. */
export const activateRoute = async (
    { settings, status }: Base,
    id: string | null,
): Promise<void> => {
    const { enabled, activeRouteId } = settings.waypointNavigation.get()
    await settings.waypointNavigation.set({
        enabled: enabled || id !== null,
        activeRouteId: id,
    })
    if (id !== null && id !== activeRouteId) dropWaypointTarget(status)
}

/** An imported route is saved as a copy of the pilot's own, which takes over if the original was active. */
export const saveRoute = async (
    { settings, library }: Base & { library: Library },
    { id, ...draft }: Omit<Route, 'id'> & { id?: string },
): Promise<void> => {
    const routes = settings.routes.get()
    if (routes.some(route => route.id === id))
        return settings.routes.set(
            routes.map(route => (route.id === id ? { id, ...draft } : route)),
        )
    const added = { id: nanoid(), ...draft }
    await settings.routes.set([added, ...routes])
    const navigation = settings.waypointNavigation.get()
    if (
        navigation.activeRouteId === id &&
        library.contents.get().routes.some(route => route.id === id)
    )
        await settings.waypointNavigation.set({
            ...navigation,
            activeRouteId: added.id,
        })
}

export const deleteRoute = (settings: Settings, id: string): Promise<void> =>
    settings.routes.set(settings.routes.get().filter(route => route.id !== id))
