import { z } from 'zod'
import { type Route, WAYPOINT_KINDS } from '@vario/types/aero'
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
                    kind: z.enum(WAYPOINT_KINDS).optional(),
                    radiusM: z.number().optional(),
                }),
            ),
        }),
    ),
    initial: [],
    merge: joinById,
})
