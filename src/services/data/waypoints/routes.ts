import type { Library } from '@vario/services/data/imports/library'
import type { Route } from '@vario/types/aero'
import type { Settings } from '@vario/services/local/settings'

/** Null while waypoints are off. */
export const activeRouteOf = (
    settings: Settings,
    library: Library,
): Route | null => {
    const { enabled, activeRouteId } = settings.waypointNavigation.get()
    const all = [...settings.routes.get(), ...library.contents.get().routes]
    return (enabled && all.find(({ id }) => id === activeRouteId)) || null
}

export const enableWaypoints = (
    { waypointNavigation }: Settings,
    enabled: boolean,
): Promise<void> =>
    waypointNavigation.set({ ...waypointNavigation.get(), enabled })

/** Choosing a route also enables waypoints. Null chooses none. */
export const activateRoute = (
    { waypointNavigation }: Settings,
    id: string | null,
): Promise<void> =>
    waypointNavigation.set({
        enabled: waypointNavigation.get().enabled || id !== null,
        activeRouteId: id,
    })

/** Saving twice saves once. A copy of an imported route takes over if the original was active. */
export const saveRoute = async (
    { routes, waypointNavigation }: Settings,
    route: Route,
    originalId?: string,
): Promise<void> => {
    const own = routes.get()
    await routes.set(
        own.some(({ id }) => id === route.id)
            ? own.map(each => (each.id === route.id ? route : each))
            : [route, ...own],
    )
    const navigation = waypointNavigation.get()
    if (navigation.activeRouteId === originalId && originalId !== route.id)
        await waypointNavigation.set({ ...navigation, activeRouteId: route.id })
}

export const deleteRoute = (settings: Settings, id: string): Promise<void> =>
    settings.routes.set(settings.routes.get().filter(route => route.id !== id))
