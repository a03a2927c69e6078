import { aeroLibrary } from '@vario/services/data/airspace/library'
import { defineReading } from '@vario/services/data/cockpit/readings'
import { defineSetting } from '@vario/services/local/settings'
import { glideTarget } from '@vario/services/data/cockpit/status'
import { nanoid } from '@reduxjs/toolkit'
import { z } from 'zod'
import type { Route, Waypoint } from '@vario/types/aero'

export const navigationSetting = defineSetting(
    'waypointNavigation',
    z.object({ enabled: z.boolean(), activeRouteId: z.string().nullable() }),
    { enabled: false, activeRouteId: null },
)

/** The pilot's own routes. Those of imported files are in the library. */
export const ownRoutes = defineSetting<Route[]>(
    'routes',
    z.array(
        z.object({
            id: z.string(),
            name: z.string(),
            waypoints: z.array(
                z.object({
                    id: z.string(),
                    name: z.string(),
                    lat: z.number(),
                    lon: z.number(),
                    elevM: z.number().nullable(),
                    description: z.string(),
                }),
            ),
        }),
    ),
    [],
)

/** Kept outside the field, which is mounted anew when the phone is turned. */
export const waypointDialogOpen = defineReading('waypointDialogOpen', false)

const dropWaypointTarget = (): void => {
    if (glideTarget.get()?.kind === 'waypoint') glideTarget.set(null)
}

export const aimAt = (waypoint: Waypoint | null): void =>
    glideTarget.set(
        waypoint && {
            kind: 'waypoint',
            name: waypoint.name,
            lat: waypoint.lat,
            lon: waypoint.lon,
            elevM: waypoint.elevM,
        },
    )

export const enableWaypoints = async (enabled: boolean): Promise<void> => {
    await navigationSetting.set({ ...navigationSetting.get(), enabled })
    if (!enabled) dropWaypointTarget()
}

/** Choosing a route also enables waypoints. Null chooses none. */
export const activateRoute = async (id: string | null): Promise<void> => {
    const { enabled, activeRouteId } = navigationSetting.get()
    await navigationSetting.set({
        enabled: enabled || id !== null,
        activeRouteId: id,
    })
    if (id !== null && id !== activeRouteId) dropWaypointTarget()
}

/** An imported route is saved as a copy of the pilot's own, which takes over if the original was active. */
export const saveRoute = async ({
    id,
    ...draft
}: Omit<Route, 'id'> & { id?: string }): Promise<void> => {
    const routes = ownRoutes.get()
    if (routes.some(route => route.id === id))
        return ownRoutes.set(
            routes.map(route => (route.id === id ? { id, ...draft } : route)),
        )
    const added = { id: nanoid(), ...draft }
    await ownRoutes.set([added, ...routes])
    const navigation = navigationSetting.get()
    if (
        navigation.activeRouteId === id &&
        aeroLibrary().routes.some(route => route.id === id)
    )
        await navigationSetting.set({ ...navigation, activeRouteId: added.id })
}

export const deleteRoute = (id: string): Promise<void> =>
    ownRoutes.set(ownRoutes.get().filter(route => route.id !== id))
