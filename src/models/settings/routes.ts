import type { Route } from '@vario/types/aero'
import { z } from 'zod'
import { joinById, setting } from './spec'

export const waypointNavigation = setting({
    title: 'choice of route',
    owner: 'pilot',
    schema: z.object({
        enabled: z.boolean(),
        activeRouteId: z.string().nullable(),
    }),
    initial: { enabled: false, activeRouteId: null },
})

/** The pilot's own routes. Those of imported files are in the library. */
export const routes = setting<Route[]>({
    title: 'routes',
    owner: 'pilot',
    schema: z.array(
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
    initial: [],
    merge: joinById,
})
